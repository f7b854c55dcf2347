import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getDay, getTimeOfDay, type Day, type Timestamp } from './timestamp';

/** Example: "15 Jan 2027". */
export function formatDay(day: Day): string {
  return format(parseISO(day), 'd MMM yyyy');
}

/** Examples: "Today", "Yesterday", "Fri 15 Jan", and "15 Jan 2026" in another year. */
export function formatRelativeDay(day: Day, today: Day): string {
  const date = parseISO(day);
  const todayDate = parseISO(today);
  const dayCount = differenceInCalendarDays(todayDate, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return date.getFullYear() === todayDate.getFullYear()
    ? format(date, 'EEE d MMM')
    : formatDay(day);
}

/** Example: "15 Jan 2027, 10:24". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDay(getDay(timestamp))}, ${getTimeOfDay(timestamp)}`;
}

/** Example: "Today, 10:24". */
export function formatRelativeDateTime(timestamp: Timestamp, today: Day): string {
  return `${formatRelativeDay(getDay(timestamp), today)}, ${getTimeOfDay(timestamp)}`;
}
