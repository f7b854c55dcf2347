import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { formatCurrencyName } from '../../domain/shopCurrencies';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { CurrencyChangeEffects } from './CurrencyChangeEffects';
import { CurrencyList } from './CurrencyList';

export function CurrencyScreen({ navigation }: ScreenProps<'Currency'>): ReactElement {
  const { settings } = useServices();
  const { currency, isCurrencyLocked } = useBusiness();
  const [newCurrency, setNewCurrency] = useState(currency);
  const change = useAction(async () => {
    await settings.changeCurrency(newCurrency);
    navigation.goBack();
  });

  function cancelChange(): void {
    change.clearError();
    setNewCurrency(currency);
  }

  return (
    <Screen title="Currency" leading={useBackButton()} isScrollable={isCurrencyLocked}>
      {isCurrencyLocked ? (
        <EmptyState
          icon={Lock}
          title={`Fixed as ${formatCurrencyName(currency)}`}
          text="Your sales are recorded in this currency, so it can’t be changed. To trade in another, back up, delete all local data and set up again."
        />
      ) : (
        <CurrencyList selectedCode={currency} onSelect={setNewCurrency} />
      )}
      {newCurrency !== currency && (
        <ConfirmDialog
          isVisible
          title={`Change to ${formatCurrencyName(newCurrency)}?`}
          confirmLabel="Change currency"
          isLoading={change.isRunning}
          error={change.errorMessage}
          onConfirm={() => change.run()}
          onCancel={cancelChange}
        >
          <CurrencyChangeEffects newCurrency={newCurrency} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}
