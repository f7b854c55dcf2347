import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Stat } from '../../components/Stat';
import { StatRow } from '../../components/StatRow';
import { SummaryRow } from '../../components/SummaryRow';
import {
  createOutstandingSection,
  listFigureSections,
  listShiftDetailLines,
} from '../../documents/shiftReportSections';
import { formatRelativeDay } from '../../domain/dateLabels';
import { formatMoney } from '../../domain/money';
import { getClosingFigures, type ShiftReport } from '../../domain/shiftReport';
import { formatInteger } from '../../domain/text';
import { getDay } from '../../domain/timestamp';
import { getNetMinor } from '../../domain/totals';
import { useToday } from '../../state/useShop';
import { ReconciliationCard } from './ReconciliationCard';
import { ReportSectionCard } from './ReportSectionCard';
import { formatShiftPeriod, getCashDifferenceBadge } from './shiftLabels';

export function ShiftReportBody({ report }: { report: ShiftReport }): ReactElement {
  const reconciliation = report.closing?.reconciliation;
  return (
    <>
      <SummaryCard report={report} />
      {reconciliation && <ReconciliationCard report={report} reconciliation={reconciliation} />}
      <ReportSectionCard section={createOutstandingSection(report)} />
      {listFigureSections(report).map((section) => (
        <ReportSectionCard key={section.title} section={section} />
      ))}
      <ReportSectionCard section={{ title: 'Shift', lines: listShiftDetailLines(report) }} />
    </>
  );
}

function SummaryCard({ report }: { report: ShiftReport }): ReactElement {
  const today = useToday();
  const { totals, drawer, closing } = report;
  const { currency } = report.business;
  return (
    <Card
      title={formatRelativeDay(getDay(report.openedAt), today)}
      trailingText={formatShiftPeriod(report)}
    >
      <Stat
        variant="display"
        label={closing ? 'Net sales' : 'Net sales so far'}
        value={formatMoney(getNetMinor(totals), currency)}
      />
      <StatRow>
        <Stat label="Sales" value={formatInteger(totals.sales.count)} />
        <Stat
          label="Card taken"
          value={formatMoney(getClosingFigures(report).cardMinor, currency)}
        />
        <Stat label="Cash taken" value={formatMoney(drawer.takenMinor, currency)} />
      </StatRow>
      {closing && (
        <>
          <Divider />
          <SummaryRow
            label="Cash difference"
            emphasis="strong"
            value={formatMoney(closing.differenceMinor, currency)}
            badge={getCashDifferenceBadge(closing.differenceMinor)}
          />
        </>
      )}
    </Card>
  );
}
