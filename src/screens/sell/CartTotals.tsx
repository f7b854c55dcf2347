import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SummaryRow } from '../../components/SummaryRow';
import { getDueMinor, getPaidMinor, listTaxByRate, type Sale } from '../../domain/sale';
import { formatDiscountLabel } from '../../domain/saleLabels';
import { useFormatMoney } from '../../state/useShop';

export function CartTotals({ sale }: { sale: Sale }): ReactElement {
  const formatMoney = useFormatMoney();
  const paidMinor = getPaidMinor(sale);

  return (
    <Card>
      <SummaryRow label="Subtotal" value={formatMoney(sale.subtotalMinor)} />
      {sale.discount && (
        <SummaryRow
          label={formatDiscountLabel(sale.discount)}
          value={formatMoney(-sale.discountMinor)}
          tone="success"
        />
      )}
      {listTaxByRate(sale)
        .filter(({ taxRatePct }) => taxRatePct > 0)
        .map(({ taxRatePct, taxMinor }) => (
          <SummaryRow
            key={taxRatePct}
            label={`Includes ${taxRatePct}% tax`}
            value={formatMoney(taxMinor)}
          />
        ))}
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
