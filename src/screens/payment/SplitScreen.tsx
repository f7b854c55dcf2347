import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';

import { AmountEntry } from '../../components/AmountEntry';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { HeaderAction } from '../../components/HeaderAction';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { hasErrorCode } from '../../domain/AppError';
import { MAX_SALE_TOTAL_MINOR } from '../../domain/limits';
import { getDueMinor, type Sale } from '../../domain/sale';
import { calculateEqualShare } from '../../domain/tenderAmounts';
import { formatCount } from '../../domain/text';
import { findCartChargeRefusal } from '../../services/payments/TenderService';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useCurrency, useFormatMoney, useShop } from '../../state/useShop';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { PaymentRow } from '../shared/PaymentRow';
import { TerminalSheet } from '../shared/TerminalSheet';
import { useBackButton } from '../shared/useBackButton';
import { AmountShortcuts } from './AmountShortcuts';
import { LateApprovalNotice } from './LateApprovalNotice';
import { SplitSummary } from './SplitSummary';
import { TenderError } from './TenderError';
import { useAmountInput } from './useAmountInput';
import { usePayableSale } from './usePayableSale';
import { useTillNavigation } from './useTillNavigation';

const SHARES = [
  { label: 'All', shareCount: 1 },
  { label: 'Half', shareCount: 2 },
  { label: 'Third', shareCount: 3 },
  { label: 'Quarter', shareCount: 4 },
];

export function SplitScreen(): ReactElement | null {
  const { sale, hasLateApproval } = usePayableSale();
  // The key discards the entered amount after each payment.
  return (
    sale && <SplitForm key={getDueMinor(sale)} sale={sale} hasLateApproval={hasLateApproval} />
  );
}

function SplitForm({
  sale,
  hasLateApproval,
}: {
  sale: Sale;
  hasLateApproval: boolean;
}): ReactElement {
  const backButton = useBackButton();
  const currency = useCurrency();
  const [isPaymentListVisible, setIsPaymentListVisible] = useState(false);
  const dueMinor = getDueMinor(sale);
  const payments = sale.payments.filter(({ status }) => status === 'approved');
  const input = useAmountInput(payments.length > 0 ? dueMinor : calculateEqualShare(dueMinor, 2));

  return (
    <Screen
      title="Split payment"
      leading={backButton}
      actions={
        payments.length > 0 && (
          <HeaderAction
            label={formatCount(payments.length, 'payment')}
            onPress={() => setIsPaymentListVisible(true)}
          />
        )
      }
      footer={<SplitActions amountMinor={input.valueMinor} dueMinor={dueMinor} />}
    >
      {hasLateApproval && <LateApprovalNotice />}
      <SplitSummary sale={sale} />
      <AmountEntry
        caption="Amount to take now"
        currency={currency}
        valueMinor={input.valueMinor}
        isPreset={input.isPreset}
        maxMinor={MAX_SALE_TOTAL_MINOR}
        onChange={input.setTypedAmount}
      >
        <AmountShortcuts
          shortcuts={SHARES.map(({ label, shareCount }) => ({
            label,
            amountMinor: calculateEqualShare(dueMinor, shareCount),
          }))}
          valueMinor={input.valueMinor}
          onSelect={input.setPresetAmount}
        />
      </AmountEntry>
      <Sheet
        isVisible={isPaymentListVisible}
        title="Paid so far"
        onClose={() => setIsPaymentListVisible(false)}
      >
        <Card isDivided>
          {payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </Card>
      </Sheet>
    </Screen>
  );
}

function SplitActions({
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
