import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SummaryRow } from '../../components/SummaryRow';
import { calculateLineAmount } from '../../domain/pricing';
import type { Sale, SaleLine } from '../../domain/sale';
import { formatLineDiscount, formatLineLabel } from '../../domain/saleLabels';
import { useCurrency, useFormatMoney } from '../../state/useShop';
import { DiscountRow, TaxRows } from './SaleSummaryRows';

export function SaleLinesCard({ sale, title }: { sale: Sale; title?: string }): ReactElement {
  const currency = useCurrency();
  const formatMoney = useFormatMoney();

  function describeLine(line: SaleLine): string {
    if (line.lineDiscountMinor === 0) return formatLineLabel(line);
    return `${formatLineLabel(line)}, ${formatLineDiscount(line, currency)} off`;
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
          <DiscountRow sale={sale} />
        </>
      )}
      <SummaryRow label="Total" value={formatMoney(sale.totalMinor)} emphasis="total" />
      <TaxRows sale={sale} emphasis="small" />
    </Card>
  );
}
