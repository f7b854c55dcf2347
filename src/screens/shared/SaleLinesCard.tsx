import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SummaryRow } from '../../components/SummaryRow';
import { calculateLineAmount } from '../../domain/pricing';
import { listTaxByRate, type Sale, type SaleLine } from '../../domain/sale';
import { formatDiscountLabel, formatLineLabel } from '../../domain/saleLabels';
import { useFormatMoney } from '../../state/useShop';

export function SaleLinesCard({ sale, title }: { sale: Sale; title?: string }): ReactElement {
  const formatMoney = useFormatMoney();

  function describeLine(line: SaleLine): string {
    const { discount, lineDiscountMinor } = line;
    if (lineDiscountMinor === 0) return formatLineLabel(line);
    const size =
      discount?.kind === 'percent' ? `${discount.percent}%` : formatMoney(lineDiscountMinor);
    return `${formatLineLabel(line)}, ${size} off`;
  }

  return (
    <Card title={title}>
      {sale.lines.map((line) => (
        <SummaryRow
          key={line.id}
          label={describeLine(line)}
          value={formatMoney(calculateLineAmount(line))}
        />
      ))}
      <Divider />
      {sale.discountMinor > 0 && (
        <>
          <SummaryRow label="Subtotal" value={formatMoney(sale.subtotalMinor)} />
          <SummaryRow
            label={formatDiscountLabel(sale.discount)}
            value={formatMoney(-sale.discountMinor)}
            tone="success"
          />
        </>
      )}
      <SummaryRow label="Total" value={formatMoney(sale.totalMinor)} emphasis="total" />
      {listTaxByRate(sale)
        .filter(({ taxRatePct }) => taxRatePct > 0)
        .map(({ taxRatePct, taxMinor }) => (
          <SummaryRow
            key={taxRatePct}
            label={`Includes ${taxRatePct}% tax`}
            value={formatMoney(taxMinor)}
            emphasis="small"
          />
        ))}
    </Card>
  );
}
