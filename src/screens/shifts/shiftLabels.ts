import type { BadgeProps } from '../../components/Badge';
import { getCashDifferenceLabel } from '../../documents/shiftReportLabels';
import { formatDateTime, formatRelativeDateTime } from '../../domain/dateLabels';
import type { ShiftReport } from '../../domain/shiftReport';
import { getDay, getTimeOfDay, type Day, type Timestamp } from '../../domain/timestamp';

/** Examples: "06:55" for today, and "Yesterday, 06:55". */
export function formatShiftTime(timestamp: Timestamp, today: Day): string {
  return getDay(timestamp) === today
    ? getTimeOfDay(timestamp)
    : formatRelativeDateTime(timestamp, today);
}

export function getCashDifferenceBadge(differenceMinor: number): BadgeProps {
  return {
    label: getCashDifferenceLabel(differenceMinor),
    tone: differenceMinor === 0 ? 'success' : 'warning',
  };
}

/** Examples: "06:55–18:10", "22:00 to 16 Jan 2027, 02:00", and "Open since 06:55". */
export function formatShiftPeriod({ openedAt, createdAt, closing }: ShiftReport): string {
  const startTime = getTimeOfDay(openedAt);
  if (!closing) return `Open since ${startTime}`;
  return getDay(createdAt) === getDay(openedAt)
    ? `${startTime}–${getTimeOfDay(createdAt)}`
    : `${startTime} to ${formatDateTime(createdAt)}`;
}
