import type { ReactElement } from 'react';

import { SummaryRow } from '../../components/SummaryRow';
import type { PlannedRefund } from '../../domain/refundPlan';
import { useFormatMoney } from '../../state/useShop';
import { formatDestination } from './refundLabels';

export function PlanRows({ plan }: { plan: readonly PlannedRefund[] }): ReactElement[] {
  const formatMoney = useFormatMoney();
  return plan.map(({ payment, amountMinor }) => (
    <SummaryRow
      key={payment.id}
      label={formatDestination(payment)}
      value={formatMoney(amountMinor)}
      emphasis="strong"
    />
  ));
}
