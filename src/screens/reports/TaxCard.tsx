import { Fragment, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SummaryRow } from '../../components/SummaryRow';
import { sumBy } from '../../domain/arithmetic';
import { listNetTax } from '../../domain/report';
import type { Totals } from '../../domain/totals';
import { useFormatMoney } from '../../state/useShop';

export function TaxCard({ totals }: { totals: Totals }): ReactElement | null {
  const formatMoney = useFormatMoney();
  const taxes = listNetTax(totals);
  if (taxes.length === 0) return null;
  return (
    <Card title="Tax by rate" trailingText="Included in prices">
      {taxes.map((tax) => (
        <Fragment key={tax.taxRatePct}>
          <SummaryRow
            label={`Tax at ${tax.taxRatePct}%`}
            value={formatMoney(tax.netTaxMinor)}
            emphasis="strong"
          />
          <SummaryRow
            label={`In sales of ${formatMoney(tax.salesMinor)}`}
            value={formatMoney(tax.taxMinor)}
            emphasis="small"
          />
          {(tax.refundedMinor !== 0 || tax.refundedTaxMinor !== 0) && (
            <SummaryRow
              label={`In refunds of ${formatMoney(tax.refundedMinor)}`}
              value={formatMoney(-tax.refundedTaxMinor)}
              emphasis="small"
            />
          )}
          <Divider />
        </Fragment>
      ))}
      <SummaryRow
        label="Total tax"
        value={formatMoney(sumBy(taxes, (tax) => tax.netTaxMinor))}
        emphasis="total"
      />
    </Card>
  );
}
