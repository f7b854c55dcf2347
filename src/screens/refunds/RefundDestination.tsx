import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listRefundableMethods } from '../../domain/refundPlan';
import type { Sale } from '../../domain/sale';
import { DrawerField } from './DrawerField';
import { PlanRows } from './PlanRows';
import type { RefundForm } from './useRefundForm';

const METHOD_ORDER_OPTIONS = [
  { value: 'card', label: 'Card first' },
  { value: 'cash', label: 'Cash first' },
] as const;

/** Where the money goes, with the choices that a split sale or a cash refund needs. */
export function RefundDestination({ sale, form }: { sale: Sale; form: RefundForm }): ReactElement {
  const { values, setValues, plan } = form;
  return (
    <>
      {plan.length > 0 && (
        <Card title="Goes back to">
          <PlanRows plan={plan} />
          {listRefundableMethods(sale).length > 1 && values.mode !== 'full' && (
            <SegmentedControl
              label="Refund order"
              options={METHOD_ORDER_OPTIONS}
              value={values.firstMethod}
              onChange={(firstMethod) => setValues({ firstMethod })}
            />
          )}
        </Card>
      )}
      {plan.some(({ payment }) => payment.method === 'cash') && (
        <DrawerField shiftId={values.shiftId} onChange={(shiftId) => setValues({ shiftId })} />
      )}
    </>
  );
}
