import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SummaryRow } from '../../components/SummaryRow';
import type { ReportLine, ReportSection } from '../../documents/shiftReportSections';
import { createStyles } from '../../theme/createStyles';

const ROW_EMPHASES = { row: 'normal', detail: 'small', total: 'total' } as const;

export function ReportSectionCard({ section }: { section: ReportSection }): ReactElement | null {
  if (section.lines.length === 0) return null;
  return (
    <Card title={section.title} tone={section.needsAttention ? 'warning' : undefined}>
      {section.lines.map((line, index) => (
        <ReportLineView key={index} line={line} />
      ))}
    </Card>
  );
}

function ReportLineView({ line }: { line: ReportLine }): ReactElement {
  const styles = useStyles();
  if (line.kind === 'note') {
    return (
      <AppText variant="meta" tone="secondary" style={styles.note}>
        {line.text}
      </AppText>
    );
  }
  return (
    <>
      {line.kind === 'total' && <Divider />}
      <SummaryRow label={line.label} value={line.value} emphasis={ROW_EMPHASES[line.kind]} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ note: { marginTop: -spacing.xs } }));
