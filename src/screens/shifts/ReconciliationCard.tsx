import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { describeReconciliationMatch } from '../../documents/shiftReportLabels';
import { createReconciliationSection } from '../../documents/shiftReportSections';
import type { Reconciliation } from '../../domain/reconciliation';
import type { ShiftReport } from '../../domain/shiftReport';
import { ReportSectionCard } from './ReportSectionCard';

interface ReconciliationCardProps {
  report: ShiftReport;
  reconciliation: Reconciliation;
}

export function ReconciliationCard({
  report,
  reconciliation,
}: ReconciliationCardProps): ReactElement {
  const section = createReconciliationSection(report, reconciliation);
  if (section.needsAttention) return <ReportSectionCard section={section} />;
  return (
    <Card isDivided>
      <ListRow
        icon={CircleCheck}
        iconTone="success"
        title={section.title}
        subtitle={describeReconciliationMatch(report)}
      />
    </Card>
  );
}
