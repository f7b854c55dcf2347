import Coins from 'lucide-react-native/icons/coins';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { formatCurrencyName } from '../../domain/shopCurrencies';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness } from '../../state/useShop';
import type { AccountLocation } from '../../terminal/TerminalService';
import { useIsInSetup } from '../setup/useIsInSetup';
import { CurrencyChangeEffects } from '../settings/CurrencyChangeEffects';
import { LinkFrame } from './LinkFrame';
import { LocationList } from './LocationList';
import { StatusMessage } from './StatusMessage';
import type { AccountLinkFlow } from './useAccountLink';

interface FollowUpProps {
  flow: AccountLinkFlow;
}

export function LocationChoice({
  flow,
  locations,
}: FollowUpProps & { locations: AccountLocation[] }): ReactElement {
  const { account } = useServices();
  const [location, setLocation] = useState<AccountLocation | null>(null);

  function confirmLocation(): void {
    if (!location) return;
    flow.runStep(async () => {
      await account.selectLocation(location);
      return { kind: 'linked' };
    });
  }

  return (
    <LinkFrame
      headline="Where is this till?"
      errorMessage={flow.errorMessage}
      footer={
        <Button
          label="Use this location"
          isLoading={flow.isRunning}
          disabledReason={location ? null : 'Choose a location'}
          onPress={confirmLocation}
        />
      }
    >
      <LocationList
        locations={locations}
        selectedId={location?.id ?? null}
        onSelect={setLocation}
      />
    </LinkFrame>
  );
}

export function NoLocation({ flow }: FollowUpProps): ReactElement {
  const { account } = useServices();
  const { accountName } = useBusiness();
  return (
    <LinkFrame
      errorMessage={flow.errorMessage}
      footer={
        <>
          <Button
            label="Check again"
            isLoading={flow.isRunning}
            onPress={() => flow.runStep(() => account.continueLink())}
          />
          <Button
            variant="text"
            label="Use another account"
            onPress={() => flow.restart('different')}
          />
        </>
      }
    >
      <StatusMessage
        icon={MapPinOff}
        tone="warning"
        title="This account can’t take cards yet"
        text={`${accountName} has no active location that takes cards. Finish activating it in your Square Dashboard, then check again.`}
      />
    </LinkFrame>
  );
}

export function CurrencyMismatch({
  flow,
  accountCurrency,
}: FollowUpProps & { accountCurrency: string }): ReactElement {
  const { account } = useServices();
  const { accountName, currency, isCurrencyLocked } = useBusiness();
  const isInSetup = useIsInSetup();
  const difference = `${accountName} takes ${formatCurrencyName(accountCurrency)}, but your shop uses ${formatCurrencyName(currency)}.`;
  const remedy = isCurrencyLocked
    ? `Your first sale fixed the shop’s currency, so link an account that takes ${currency}.`
    : 'They must match to take cards.';

  return (
    <LinkFrame
      errorMessage={flow.errorMessage}
      footer={
        <>
          {!isCurrencyLocked && (
            <Button
              label={`Change my shop to ${accountCurrency}`}
              isLoading={flow.isRunning}
              onPress={() => flow.runStep(() => account.adoptAccountCurrency(accountCurrency))}
            />
          )}
          <Button
            variant={isCurrencyLocked ? 'primary' : 'text'}
            label="Use another account"
            onPress={() => flow.restart('different')}
          />
        </>
      }
    >
      <StatusMessage
        icon={Coins}
        tone="warning"
        title="The currencies don’t match"
        text={`${difference} ${remedy}`}
      />
      {!isCurrencyLocked && !isInSetup && <CurrencyChangeEffects newCurrency={accountCurrency} />}
    </LinkFrame>
  );
}
