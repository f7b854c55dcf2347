import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SummaryRow } from '../../components/SummaryRow';
import { getDueMinor, getPaidMinor, type Sale } from '../../domain/sale';
import { useFormatMoney } from '../../state/useShop';
import { DiscountRow, TaxRows } from '../shared/SaleSummaryRows';

export function CartTotals({ sale }: { sale: Sale }): ReactElement {
  const formatMoney = useFormatMoney();
  const paidMinor = getPaidMinor(sale);

  return (
    <Card>
      <SummaryRow label="Subtotal" value={formatMoney(sale.subtotalMinor)} />
      {sale.discount && <DiscountRow sale={sale} />}
      <TaxRows sale={sale} />
      <Divider />
      <SummaryRow
        label="Total"
        value={formatMoney(sale.totalMinor)}
        emphasis={paidMinor > 0 ? 'normal' : 'total'}
      />
      {paidMinor > 0 && (
        <>
          <SummaryRow label="Paid so far" value={formatMoney(paidMinor)} tone="success" />
          <SummaryRow label="Remaining" value={formatMoney(getDueMinor(sale))} emphasis="total" />
        </>
      )}
    </Card>
  );
}
