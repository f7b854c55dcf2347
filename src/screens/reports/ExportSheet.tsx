import CreditCard from 'lucide-react-native/icons/credit-card';
import Percent from 'lucide-react-native/icons/percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { formatDayRange, type DayRange } from '../../domain/dayRange';
import { formatCount } from '../../domain/text';
import { REPORT_CSV_TITLES, type ReportCsvKind } from '../../services/reports/ReportExportService';
import { useServices } from '../../state/ServicesProvider';
import { ProgressCard } from '../shared/ProgressCard';
import { useLongTask } from '../shared/useLongTask';

interface ExportSheetProps {
  isVisible: boolean;
  range: DayRange;
  onClose: () => void;
}

const EXPORT_OPTIONS = [
  { kind: 'payments', icon: CreditCard, subtitle: 'Every card and cash payment' },
  { kind: 'refunds', icon: Undo2, subtitle: 'Every refund, with its reason' },
  { kind: 'tax', icon: Percent, subtitle: 'Totals for your tax return' },
] as const;

export function ExportSheet({ isVisible, range, onClose }: ExportSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Export CSV" onClose={onClose}>
      <AppText tone="secondary">{formatDayRange(range)}</AppText>
      <ExportOptions range={range} />
    </Sheet>
  );
}

/** Closing the sheet unmounts this, which cancels an export in progress. */
function ExportOptions({ range }: { range: DayRange }): ReactElement {
  const { reportExports } = useServices();
  const [unreadableSaleCount, setUnreadableSaleCount] = useState(0);
  const exportCsv = useLongTask(async (options, kind: ReportCsvKind) => {
    setUnreadableSaleCount(0);
    const result = await reportExports.shareCsv(kind, range, options);
    if (result.status === 'shared') setUnreadableSaleCount(result.unreadableSaleCount);
  });

  if (exportCsv.isRunning) {
    return (
      <>
        <ProgressCard title="Preparing your file…" fraction={exportCsv.progress ?? 0} />
        <Button label="Cancel" variant="secondary" onPress={exportCsv.cancel} />
      </>
    );
  }
  return (
    <>
      {exportCsv.errorMessage && <Notice tone="danger" text={exportCsv.errorMessage} />}
      {unreadableSaleCount > 0 && (
        <Notice
          tone="warning"
          title="That file is incomplete"
          text={`${formatCount(unreadableSaleCount, 'damaged sale')} couldn’t be read. The file marks each gap, so tell your accountant.`}
        />
      )}
      <Card isDivided>
        {EXPORT_OPTIONS.map(({ kind, icon, subtitle }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={REPORT_CSV_TITLES[kind]}
            subtitle={subtitle}
            hasChevron
            onPress={() => exportCsv.run(kind)}
          />
        ))}
      </Card>
    </>
  );
}
