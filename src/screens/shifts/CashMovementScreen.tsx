import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MoneyField } from '../../components/MoneyField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { createCashMovementSection } from '../../documents/shiftReportSections';
import { MAX_REASON_LENGTH } from '../../domain/limits';
import {
  cashMovementInputSchema,
  exceedsExpectedCash,
  type CashMovementInput,
} from '../../domain/shift';
import type { ShiftReport } from '../../domain/shiftReport';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useFormatMoney } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { ReportSectionCard } from './ReportSectionCard';
import { ShiftReportLoader } from './ShiftReportLoader';

const TITLE = 'Cash in / out';
const DIRECTION_OPTIONS = [
  { value: 'out', label: 'Pay out' },
  { value: 'in', label: 'Pay in' },
] as const;
const REASON_EXAMPLES = { out: 'Milk, bank deposit…', in: 'Extra change…' };

type FormValues = Omit<CashMovementInput, 'amountMinor'> & { amountMinor: number | null };
const INITIAL_VALUES: FormValues = { direction: 'out', amountMinor: null, reason: '' };

export function CashMovementScreen({ route }: ScreenProps<'CashMovement'>): ReactElement {
  const { shiftId } = route.params;
  const [savedMovements, setSavedMovements] = useState<CashMovementInput[]>([]);
  return (
    <ShiftReportLoader shiftId={shiftId} title={TITLE}>
      {(report, staleNotice) => (
        <CashMovementForm
          // A new key empties the form after each save.
          key={savedMovements.length}
          shiftId={shiftId}
          report={report}
          staleNotice={staleNotice}
          savedMovement={savedMovements.at(-1)}
          onSaved={(movement) => setSavedMovements([...savedMovements, movement])}
        />
      )}
    </ShiftReportLoader>
  );
}

interface CashMovementFormProps {
  shiftId: string;
  report: ShiftReport;
  staleNotice: ReactElement | null;
  savedMovement: CashMovementInput | undefined;
  onSaved: (movement: CashMovementInput) => void;
}

function CashMovementForm({
  shiftId,
  report,
  staleNotice,
  savedMovement,
  onSaved,
}: CashMovementFormProps): ReactElement {
  const { shifts } = useServices();
  const backButton = useBackButton();
  const formatMoney = useFormatMoney();
  const form = useForm(cashMovementInputSchema, INITIAL_VALUES);
  const { direction, amountMinor, reason } = form.values;
  const hasInput = amountMinor !== null || reason !== '';
  const guard = useUnsavedChangesGuard(hasInput);
  const [unconfirmedPayOut, setUnconfirmedPayOut] = useState<CashMovementInput | null>(null);
  const expectedCash = formatMoney(report.drawer.expectedMinor);
  const save = useAction(async (movement: CashMovementInput) => {
    setUnconfirmedPayOut(null);
    await shifts.recordCashMovement(shiftId, movement);
    onSaved(movement);
  });

  function requestSave(): void {
    const movement = form.validate();
    if (!movement) return;
    if (exceedsExpectedCash(movement, report.drawer)) setUnconfirmedPayOut(movement);
    else save.run(movement);
  }

  return (
    <Screen
      title={TITLE}
      leading={backButton}
      footer={
        <>
          {save.errorMessage && <Notice tone="danger" text={save.errorMessage} />}
          {savedMovement && !hasInput && (
            <Notice
              tone="success"
              text={`${formatMoney(savedMovement.amountMinor)} paid ${savedMovement.direction}.`}
            />
          )}
          <Button
            label={`Record cash ${direction}`}
            isLoading={save.isRunning}
            onPress={requestSave}
          />
        </>
      }
    >
      {staleNotice}
      <SegmentedControl
        label="Pay in or out"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={(value) => form.setValue('direction', value)}
      />
      <MoneyField
        isLarge
        label="Amount"
        hint={`The drawer should hold ${expectedCash}.`}
        error={form.errors.amountMinor}
        currency={report.business.currency}
        valueMinor={amountMinor}
        onChange={(value) => form.setValue('amountMinor', value)}
      />
      <TextField
        label="Reason"
        placeholder={REASON_EXAMPLES[direction]}
        error={form.errors.reason}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        value={reason}
        onChangeText={(value) => form.setValue('reason', value)}
      />
      <ReportSectionCard section={createCashMovementSection(report)} />
      {unconfirmedPayOut && (
        <ConfirmDialog
          isVisible
          title={`Pay out ${formatMoney(unconfirmedPayOut.amountMinor)}?`}
          message={`The drawer should hold only ${expectedCash}. A pay-out can’t be removed. To correct a mistake, pay the same amount back in.`}
          confirmLabel="Pay out anyway"
          cancelLabel="Change amount"
          onConfirm={() => save.run(unconfirmedPayOut)}
          onCancel={() => setUnconfirmedPayOut(null)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
