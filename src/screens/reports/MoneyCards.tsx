import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SummaryRow } from '../../components/SummaryRow';
import { getCarriedPaymentsMinor, sumBreakdown } from '../../domain/report';
import type { Totals } from '../../domain/totals';
import { useFormatMoney } from '../../state/useShop';

/** The arithmetic from sales before discounts to the total of the payment methods. */
export function MoneyTakenCard({ totals }: { totals: Totals }): ReactElement {
  const formatMoney = useFormatMoney();
  const { sales, discountMinor, overpayments, voidedSales, paymentsByMethod } = totals;
  const carriedMinor = getCarriedPaymentsMinor(totals);
  return (
    <Card title="Money taken">
      <SummaryRow label="Before discounts" value={formatMoney(sales.amountMinor + discountMinor)} />
      <SummaryRow label="Discounts" value={formatMoney(-discountMinor)} />
      <Divider />
      <SummaryRow label="Gross sales" value={formatMoney(sales.amountMinor)} />
      <NonZeroRow label="Overpayments" amountMinor={overpayments.amountMinor} />
      <NonZeroRow label="Taken on voided sales" amountMinor={voidedSales.amountMinor} />
      <NonZeroRow
        label={carriedMinor > 0 ? 'Taken on unfinished sales' : 'Taken before this period'}
        amountMinor={carriedMinor}
      />
      <SummaryRow
        label="Total taken"
        value={formatMoney(sumBreakdown(paymentsByMethod))}
        emphasis="total"
      />
    </Card>
  );
}

/** Renders nothing for a period without a refund, a repayment or a failure of either. */
export function MoneyReturnedCard({ totals }: { totals: Totals }): ReactElement | null {
  const formatMoney = useFormatMoney();
  const { refunds, repayments, refundsByMethod } = totals;
  if (Object.keys(refundsByMethod).length === 0) return null;
  return (
    <Card title="Money returned">
      <SummaryRow label="Refunds" value={formatMoney(refunds.amountMinor)} />
      <NonZeroRow
        label="Overpayments and voided sales repaid"
        amountMinor={repayments.amountMinor}
      />
      <Divider />
      <SummaryRow
        label="Total returned"
        value={formatMoney(sumBreakdown(refundsByMethod))}
        emphasis="total"
      />
      <SummaryRow
        label="To cards"
        value={formatMoney(refundsByMethod.card?.amountMinor ?? 0)}
        emphasis="small"
      />
      <SummaryRow
        label="In cash"
        value={formatMoney(refundsByMethod.cash?.amountMinor ?? 0)}
        emphasis="small"
      />
      {Math.min(refunds.amountMinor, repayments.amountMinor) < 0 && (
        <AppText variant="caption" tone="secondary">
          A minus means that an earlier card refund failed in this period.
        </AppText>
      )}
    </Card>
  );
}

function NonZeroRow({
  label,
  amountMinor,
}: {
  label: string;
  amountMinor: number;
}): ReactElement | null {
  const formatMoney = useFormatMoney();
  return amountMinor === 0 ? null : <SummaryRow label={label} value={formatMoney(amountMinor)} />;
}
