import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MoneyField } from '../../components/MoneyField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Stat } from '../../components/Stat';
import { SummaryRow } from '../../components/SummaryRow';
import { getCashDifferenceLabel } from '../../documents/shiftReportLabels';
import {
  createCarryOverSection,
  createDrawerSection,
  createExcludedMoneySection,
  createOutstandingSection,
} from '../../documents/shiftReportSections';
import { MAX_SALE_TOTAL_MINOR } from '../../domain/limits';
import {
  getCashDifferenceMinor,
  getClosingFigures,
  type ShiftReport,
} from '../../domain/shiftReport';
import { formatCount, getFirstName } from '../../domain/text';
import { getClosingRefusal } from '../../services/shifts/shiftAccess';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useFormatMoney, useShop, useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useBackButton } from '../shared/useBackButton';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { CardCheck } from './CardCheck';
import { ReportSectionCard } from './ReportSectionCard';
import { formatShiftTime, getCashDifferenceBadge } from './shiftLabels';
import { UnpaidCartNotice } from './UnpaidCartNotice';
import { useCashCountDraft } from './useCashCountDraft';

interface CloseShiftFormProps {
  shiftId: string;
  report: ShiftReport;
  staleNotice: ReactElement | null;
}

export function CloseShiftForm({
  shiftId,
  report,
  staleNotice,
}: CloseShiftFormProps): ReactElement {
  const { session, shifts } = useServices();
  const backButton = useBackButton();
  const formatMoney = useFormatMoney();
  const refusal = useShop((state) => getClosingRefusal(state, shiftId));
  const { countedMinor, setCountedMinor, isRestored } = useCashCountDraft(shiftId, report.openedAt);
  // The report as it was when the confirmation opened, since the dialog hides later changes.
  const [reviewedReport, setReviewedReport] = useState(report);
  const [isConfirming, setIsConfirming] = useState(false);
  const guard = useUnsavedChangesGuard(countedMinor !== null);
  const countedCashMinor = countedMinor ?? 0;
  const differenceMinor = getCashDifferenceMinor(report.drawer, countedCashMinor);

  const close = useAction((shownReport: ShiftReport) => {
    setIsConfirming(false);
    const reviewedFigures = getClosingFigures(shownReport);
    return shifts.closeShift({ shiftId, countedCashMinor, reviewedFigures });
  });

  function requestClose(): void {
    if (differenceMinor === 0) return close.run(report);
    setReviewedReport(report);
    setIsConfirming(true);
  }

  const footer = refusal ? (
    <>
      <Notice tone="warning" text={refusal} />
      <Button label="Switch user" onPress={() => session.lock()} />
    </>
  ) : (
    <>
      {close.errorMessage && <Notice tone="danger" text={close.errorMessage} />}
      <Button
        label="Close shift"
        isLoading={close.isRunning}
        disabledReason={countedMinor === null ? 'Enter the counted cash.' : null}
        onPress={requestClose}
      />
    </>
  );

  return (
    <Screen title="Close shift" leading={backButton} footer={footer}>
      {staleNotice}
      <UnpaidCartNotice />
      <ShiftOverview report={report} />
      <ReportSectionCard section={createOutstandingSection(report)} />
      <ReportSectionCard section={createDrawerSection(report)} />
      <Card title="Counted cash">
        <MoneyField
          isLarge
          isLabelHidden
          label="Counted cash"
          placeholder="Count the drawer"
          hint={isRestored ? 'Typed before the till locked. Check it’s still right.' : undefined}
          currency={report.business.currency}
          maxMinor={MAX_SALE_TOTAL_MINOR}
          readOnly={close.isRunning}
          valueMinor={countedMinor}
          onChange={setCountedMinor}
        />
        {countedMinor !== null && (
          <SummaryRow
            label="Difference"
            emphasis="strong"
            value={formatMoney(differenceMinor)}
            badge={getCashDifferenceBadge(differenceMinor)}
          />
        )}
      </Card>
      <CardCheck shiftId={shiftId} report={report} />
      <ReportSectionCard section={createExcludedMoneySection(report)} />
      <ReportSectionCard section={createCarryOverSection(report)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`The drawer is ${formatMoney(Math.abs(differenceMinor))} ${getCashDifferenceLabel(differenceMinor).toLowerCase()}`}
        message="The difference goes on the Z-report, which can’t be changed afterwards."
        confirmLabel="Close anyway"
        cancelLabel="Count again"
        onConfirm={() => close.run(reviewedReport)}
        onCancel={() => setIsConfirming(false)}
      />
      {guard.dialog}
    </Screen>
  );
}

function ShiftOverview({ report }: { report: ShiftReport }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const { cardMinor, refundMinor } = getClosingFigures(report);
  const repaidMinor = report.totals.repayments.amountMinor;
  const details = [
    getFirstName(report.openedByName),
    `since ${formatShiftTime(report.openedAt, today)}`,
    formatCount(report.totals.sales.count, 'sale'),
  ];
  return (
    <>
      <AppText tone="secondary">{details.join(' · ')}</AppText>
      <View style={styles.figures}>
        <Card style={styles.figure}>
          <Stat variant="figure" label="Card total" value={formatMoney(cardMinor)} />
        </Card>
        <Card style={styles.figure}>
          <Stat variant="figure" label="Refund total" value={formatMoney(refundMinor)} />
        </Card>
      </View>
      {repaidMinor > 0 && (
        <AppText variant="meta" tone="secondary">
          {`${formatMoney(repaidMinor)} was paid back for overpayments or voided sales. It isn’t in the refund total, or taken off the card total.`}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  figures: { flexDirection: 'row', gap: spacing.grid },
  figure: { flex: 1 },
}));
