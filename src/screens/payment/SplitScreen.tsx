import { useState, type ReactElement } from 'react';

import { AmountEntry } from '../../components/AmountEntry';
import { Card } from '../../components/Card';
import { HeaderAction } from '../../components/HeaderAction';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { MAX_SALE_TOTAL_MINOR } from '../../domain/limits';
import { getDueMinor, type Sale } from '../../domain/sale';
import { calculateEqualShare } from '../../domain/tenderAmounts';
import { formatCount } from '../../domain/text';
import { useCurrency } from '../../state/useShop';
import { PaymentRow } from '../shared/PaymentRow';
import { useBackButton } from '../shared/useBackButton';
import { AmountShortcuts } from './AmountShortcuts';
import { LateApprovalNotice } from './LateApprovalNotice';
import { SplitActions } from './SplitActions';
import { SplitSummary } from './SplitSummary';
import { useAmountInput } from './useAmountInput';
import { usePayableSale } from './usePayableSale';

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
