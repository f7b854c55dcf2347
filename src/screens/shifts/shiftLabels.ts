import { formatRelativeDateTime } from '../../domain/dateLabels';
import { getDay, getTimeOfDay, type Day, type Timestamp } from '../../domain/timestamp';

/** Examples: "06:55" for today, and "Yesterday, 06:55". */
export function formatShiftTime(timestamp: Timestamp, today: Day): string {
  return getDay(timestamp) === today
    ? getTimeOfDay(timestamp)
    : formatRelativeDateTime(timestamp, today);
}
