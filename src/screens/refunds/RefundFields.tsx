import type { ReactElement } from 'react';

import { MoneyField } from '../../components/MoneyField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Sale } from '../../domain/sale';
import { useCurrency } from '../../state/useShop';
import { RefundDestination } from './RefundDestination';
import { RefundReasonField } from './RefundReasonField';
import { ReturnedItemsCard } from './ReturnedItemsCard';
import type { RefundForm } from './useRefundForm';

const MODE_OPTIONS = [
  { value: 'full', label: 'Full' },
  { value: 'amount', label: 'Amount' },
  { value: 'items', label: 'Items' },
] as const;

export function RefundFields({ sale, form }: { sale: Sale; form: RefundForm }): ReactElement {
  const currency = useCurrency();
  const { values, setValues } = form;
  return (
    <>
      <SegmentedControl
        label="What to refund"
        options={MODE_OPTIONS}
        value={values.mode}
        onChange={(mode) => setValues({ mode })}
      />
      {values.mode === 'amount' && (
        <MoneyField
          label="Amount to refund"
          currency={currency}
          valueMinor={values.amountMinor}
          onChange={(amountMinor) => setValues({ amountMinor })}
          error={form.selectionError}
          isLarge
          autoFocus
        />
      )}
      {values.mode === 'items' && (
        <ReturnedItemsCard
          sale={sale}
          quantities={values.quantities}
          onChange={(quantities) => setValues({ quantities })}
        />
      )}
      <RefundReasonField reason={values.reason} onChange={(reason) => setValues({ reason })} />
      <RefundDestination sale={sale} form={form} />
    </>
  );
}
