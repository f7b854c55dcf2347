import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { createRange } from './collections';
import { formatDay } from './dateLabels';
import { DAY_MS, getDay, getMonth, type Day } from './timestamp';

/** Both days are included. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}

const RANGE_MESSAGE = 'Choose a first day, and a last day that is not before it.';

export const dayRangeSchema: z.ZodType<DayRange> = z
  .object({ firstDay: z.iso.date(RANGE_MESSAGE), lastDay: z.iso.date(RANGE_MESSAGE) })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, RANGE_MESSAGE);

/** A day parses as midnight UTC, so daylight saving does not affect this arithmetic. */
export function shiftDay(day: Day, dayCount: number): Day {
  return getDay(new Date(Date.parse(day) + dayCount * DAY_MS).toISOString());
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS + 1;
}

export function isSameRange(a: DayRange | null, b: DayRange | null): boolean {
  return a?.firstDay === b?.firstDay && a?.lastDay === b?.lastDay;
}

export function listDays(range: DayRange): Day[] {
  return createRange(0, countDays(range)).map((index) => shiftDay(range.firstDay, index));
}

/** Splits `range` at each month boundary. */
export function splitByMonth(range: DayRange): DayRange[] {
  const parts: DayRange[] = [];
  let { firstDay } = range;
  while (firstDay <= range.lastDay) {
    const monthEnd = getMonthRange(firstDay).lastDay;
    parts.push({ firstDay, lastDay: monthEnd < range.lastDay ? monthEnd : range.lastDay });
    firstDay = shiftDay(monthEnd, 1);
  }
  return parts;
}

/** The calendar months that `range` covers entirely, such as "2027-01", and its other days. */
export function splitIntoMonthsAndDays(range: DayRange): { months: string[]; days: Day[] } {
  const months: string[] = [];
  const days: Day[] = [];
  for (const part of splitByMonth(range)) {
    const month = getMonthRange(part.firstDay);
    if (part.firstDay === month.firstDay && part.lastDay === month.lastDay)
      months.push(getMonth(part.firstDay));
    else days.push(...listDays(part));
  }
  return { months, days };
}

/** The calendar month that contains `day`. */
export function getMonthRange(day: Day): DayRange {
  const month = getMonth(day);
  const dayCount = lastDayOfMonth(parseISO(day)).getDate();
  return { firstDay: `${month}-01`, lastDay: `${month}-${dayCount}` };
}

/** Examples: "15 Jan 2027", "4 – 15 Jan 2027", "4 Jan – 2 Feb 2027", "28 Dec 2026 – 3 Jan 2027". */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const lastLabel = formatDay(lastDay);
  if (firstDay === lastDay) return lastLabel;
  const [dayOfMonth, month, year] = formatDay(firstDay).split(' ');
  if (getMonth(firstDay) === getMonth(lastDay)) return `${dayOfMonth} – ${lastLabel}`;
  if (lastDay.startsWith(`${year}-`)) return `${dayOfMonth} ${month} – ${lastLabel}`;
  return `${formatDay(firstDay)} – ${lastLabel}`;
}
