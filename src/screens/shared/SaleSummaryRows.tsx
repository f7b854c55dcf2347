import type { ReactElement } from 'react';

import { SummaryRow } from '../../components/SummaryRow';
import { listTaxByRate, type Sale } from '../../domain/sale';
import { formatDiscountLabel } from '../../domain/saleLabels';
import { useFormatMoney } from '../../state/useShop';

export function DiscountRow({ sale }: { sale: Sale }): ReactElement {
  const formatMoney = useFormatMoney();
  return (
    <SummaryRow
      label={formatDiscountLabel(sale.discount)}
      value={formatMoney(-sale.discountMinor)}
      tone="success"
    />
  );
}

/** One row for each tax rate above zero. */
export function TaxRows({ sale, emphasis }: { sale: Sale; emphasis?: 'small' }): ReactElement[] {
  const formatMoney = useFormatMoney();
  return listTaxByRate(sale)
    .filter(({ taxRatePct }) => taxRatePct > 0)
    .map(({ taxRatePct, taxMinor }) => (
      <SummaryRow
        key={taxRatePct}
        label={`Includes ${taxRatePct}% tax`}
        value={formatMoney(taxMinor)}
        emphasis={emphasis}
      />
    ));
}
