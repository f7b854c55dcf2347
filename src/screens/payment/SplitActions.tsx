import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { hasErrorCode } from '../../domain/AppError';
import { findCartChargeRefusal } from '../../services/payments/TenderService';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useFormatMoney, useShop } from '../../state/useShop';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { TerminalSheet } from '../shared/TerminalSheet';
import { TenderError } from './TenderError';
import { useTillNavigation } from './useTillNavigation';

export function SplitActions({
  amountMinor,
  dueMinor,
}: {
  amountMinor: number;
  dueMinor: number;
}): ReactElement {
  const navigation = useNavigation();
  const till = useTillNavigation();
  const { tender } = useServices();
  const formatMoney = useFormatMoney();
  const chargeRefusal = useShop((state) => findCartChargeRefusal(state, amountMinor)?.message);
  const charge = useAction(async (terminalId?: string) => {
    await tender.chargeCard({ amountMinor, terminalId });
    till.showScreen('Payment');
  });
  const isTerminalInUse = hasErrorCode(charge.error, 'terminal_in_use');
  const isAmountValid = amountMinor > 0 && amountMinor <= dueMinor;
  const disabledReason = isAmountValid
    ? chargeRefusal
    : `Enter an amount up to ${formatMoney(dueMinor)}`;

  return (
    <>
      {!isTerminalInUse && <TenderError error={charge.error} />}
      {disabledReason && (
        <AppText variant="meta" tone="secondary" align="center">
          {disabledReason}
        </AppText>
      )}
      <ButtonRow layout="wideLast">
        <Button
          variant="secondary"
          icon={Banknote}
          label="Cash"
          isDisabled={!isAmountValid || charge.isRunning}
          onPress={() => navigation.navigate('Cash', { amountMinor })}
        />
        <Button
          icon={CreditCard}
          label={`Charge ${formatMoney(amountMinor)}`}
          isDisabled={disabledReason !== undefined}
          isLoading={charge.isRunning}
          onPress={() => charge.run()}
        />
      </ButtonRow>
      <TerminalSheet
        isVisible={isTerminalInUse}
        selectedTerminalId={null}
        message={charge.errorMessage}
        onSelect={charge.run}
        onClose={charge.clearError}
      />
      <DoubleTapGuard />
    </>
  );
}
