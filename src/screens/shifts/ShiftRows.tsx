import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import type { BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { getShiftReportTitle } from '../../documents/shiftReportLabels';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import type { Shift } from '../../domain/shift';
import type { ShiftReport } from '../../domain/shiftReport';
import { getFirstName } from '../../domain/text';
import { getNetMinor } from '../../domain/totals';
import { useFormatMoney, useToday } from '../../state/useShop';
import { useStaffFirstName } from '../shared/useStaffFirstName';
import { formatShiftTime, getCashDifferenceBadge } from './shiftLabels';
import { useShiftReport } from './useShiftReport';

export function OpenShiftRow({
  shift,
  onPress,
}: {
  shift: Shift;
  onPress: () => void;
}): ReactElement {
  const formatMoney = useFormatMoney();
  const today = useToday();
  const name = useStaffFirstName(shift.staffId);
  const { data: report } = useShiftReport(shift.id);
  return (
    <ListRow
      icon={Clock}
      iconTone="success"
      title={`${name}’s shift`}
      subtitle={`Since ${formatShiftTime(shift.openedAt, today)}`}
      value={report && formatMoney(getNetMinor(report.totals))}
      badge={{ label: 'X-report', tone: 'success' }}
      onPress={onPress}
    />
  );
}

export function ClosedShiftRow({
  report,
  onPress,
}: {
  report: ShiftReport;
  onPress: () => void;
}): ReactElement {
  const formatMoney = useFormatMoney();
  const today = useToday();
  return (
    <ListRow
      icon={FileText}
      title={formatRelativeDateTime(report.createdAt, today)}
      subtitle={`${getShiftReportTitle(report)} · ${getFirstName(report.openedByName)}`}
      value={formatMoney(getNetMinor(report.totals))}
      badge={getWarningBadge(report, formatMoney)}
      onPress={onPress}
    />
  );
}

function getWarningBadge(
  { closing }: ShiftReport,
  formatMoney: (amountMinor: number) => string,
): BadgeProps | undefined {
  if (closing?.reconciliation?.differenceCount) return { label: 'Cards differ', tone: 'warning' };
  if (!closing?.differenceMinor) return undefined;
  const badge = getCashDifferenceBadge(closing.differenceMinor);
  return { ...badge, label: `${badge.label} ${formatMoney(Math.abs(closing.differenceMinor))}` };
}
