import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectField } from '../../components/SelectField';
import { SummaryRow } from '../../components/SummaryRow';
import { getPaymentRefundableMinor, type PlannedRefund } from '../../domain/refundPlan';
import type { Sale } from '../../domain/sale';
import { getStaffName } from '../../domain/staff';
import { useFormatMoney, useShop, useToday } from '../../state/useShop';
import { formatShiftTime } from '../shifts/shiftLabels';
import { formatDestination } from './refundLabels';
import type { RefundForm } from './useRefundForm';

const METHOD_ORDER_OPTIONS = [
  { value: 'card', label: 'Card first' },
  { value: 'cash', label: 'Cash first' },
] as const;

/** Where the money goes, with the choices that a split sale or a cash refund needs. */
export function RefundDestination({ sale, form }: { sale: Sale; form: RefundForm }): ReactElement {
  const { values, setValues, plan } = form;
  const refundableMethods = new Set(
    sale.payments
      .filter((payment) => getPaymentRefundableMinor(sale, payment) > 0)
      .map(({ method }) => method),
  );
  return (
    <>
      {plan.length > 0 && (
        <Card title="Goes back to">
          <PlanRows plan={plan} />
          {refundableMethods.size > 1 && values.mode !== 'full' && (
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

/** Renders nothing when the user's own drawer is the only one open. */
function DrawerField({
  shiftId,
  onChange,
}: {
  shiftId: string | null;
  onChange: (shiftId: string) => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const staff = useShop((state) => state.staff);
  const openShifts = useShop((state) => state.openShifts);
  const hasOwnShift = useShop(({ session }) => Boolean(session?.shiftId));
  const [isChoosing, setIsChoosing] = useState(false);

  if (openShifts.length === 0) {
    return (
      <Notice
        tone="warning"
        text="Cash is paid from a shift’s drawer, and no shift is open."
        action={{ label: 'Open a shift', onPress: () => navigation.navigate('OpenShift') }}
      />
    );
  }
  if (hasOwnShift && openShifts.length === 1) return null;

  const options = openShifts.map(({ id, staffId, openedAt }) => ({
    value: id,
    label: `${getStaffName(staff, staffId)}’s drawer`,
    subtitle: `Open since ${formatShiftTime(openedAt, today)}`,
  }));
  return (
    <>
      <SelectField
        label="Pay the cash from"
        placeholder="Choose a drawer"
        value={options.find(({ value }) => value === shiftId)?.label ?? null}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title="Pay the cash from"
        options={options}
        selectedValue={shiftId ?? undefined}
        onSelect={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
