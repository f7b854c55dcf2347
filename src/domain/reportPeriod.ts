import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { countDays, getMonthRange, shiftDay, type DayRange } from './dayRange';
import { getDay, getMonth, getTimeOfDay, type Day, type Timestamp } from './timestamp';

/** `week`, `month` and `year` run from their first day to today. A week begins on Monday. */
export type NamedPeriod = 'today' | 'yesterday' | 'week' | 'month' | 'year';
export type ReportPeriod = NamedPeriod | DayRange;

/** The part of the previous period that a report is compared with. */
export interface Baseline extends DayRange {
  /** The last minute of `lastDay` that counts, such as "14:30". Null if the whole day counts. */
  lastMinute: string | null;
}

const DAYS_PER_WEEK = 7;

export function getPeriodRange(period: ReportPeriod, today: Day): DayRange {
  switch (period) {
    case 'today':
      return { firstDay: today, lastDay: today };
    case 'yesterday':
      return getPeriodRange('today', shiftDay(today, -1));
    case 'week':
      return { firstDay: shiftDay(today, 1 - getISODay(parseISO(today))), lastDay: today };
    case 'month':
      return { firstDay: `${getMonth(today)}-01`, lastDay: today };
    case 'year':
      return { firstDay: `${getYear(today)}-01-01`, lastDay: today };
    default:
      return period;
  }
}

/** A period that is still running is compared with the previous one up to the same point. */
export function getBaseline(period: ReportPeriod, now: Timestamp): Baseline {
  const today = getDay(now);
  const range = getPeriodRange(period, today);
  if (period === 'month') {
    const previousMonth = getMonthRange(shiftDay(range.firstDay, -1));
    return { firstDay: previousMonth.firstDay, ...findSamePoint(previousMonth, now) };
  }
  if (period === 'year') {
    const previousYear = getYear(shiftDay(range.firstDay, -1));
    const sameMonth = getMonthRange(`${previousYear}-${today.slice(5, 7)}-01`);
    return { firstDay: `${previousYear}-01-01`, ...findSamePoint(sameMonth, now) };
  }
  const dayCount = countDays(range);
  const offsetDayCount = period === 'week' || dayCount === 1 ? DAYS_PER_WEEK : dayCount;
  return {
    firstDay: shiftDay(range.firstDay, -offsetDayCount),
    lastDay: shiftDay(range.lastDay, -offsetDayCount),
    lastMinute: range.lastDay === today ? getTimeOfDay(now) : null,
  };
}

/** The day of the month and the time of `now`, or the end of `month` if it is too short. */
function findSamePoint(month: DayRange, now: Timestamp): Omit<Baseline, 'firstDay'> {
  const sameDay = `${getMonth(month.firstDay)}-${now.slice(8, 10)}`;
  return sameDay <= month.lastDay
    ? { lastDay: sameDay, lastMinute: getTimeOfDay(now) }
    : { lastDay: month.lastDay, lastMinute: null };
}

function getYear(day: Day): string {
  return day.slice(0, 4);
}
