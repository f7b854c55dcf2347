import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { sumBy } from './arithmetic';
import { createRange } from './collections';
import { countDays, listDays, splitByMonth, type DayRange } from './dayRange';
import type { Breakdown, Tally } from './totals';

/** The gross sales of one hour, day or month. */
export interface SeriesPoint extends Tally {
  /** Unique within a series. Example: "Fri 15 Jan". */
  label: string;
  /** Example: "15". */
  axisLabel: string;
}

export interface DateSeries {
  unit: 'day' | 'month';
  points: SeriesPoint[];
}

const HOURS_PER_DAY = 24;
const MIN_HOUR_COUNT = 8;
const MAX_WEEKDAY_COUNT = 7;
const MAX_DAY_COUNT = 45;
const NO_SALES: Tally = { count: 0, amountMinor: 0 };

/** From the first hour with a sale to the last, widened so that a few sales still form a chart. */
export function createHourSeries(salesByHour: Breakdown): SeriesPoint[] {
  const hours = Object.keys(salesByHour).map(Number);
  if (hours.length === 0) return [];
  const startHour = Math.min(...hours, HOURS_PER_DAY - MIN_HOUR_COUNT);
  const endHour = Math.max(Math.max(...hours) + 1, startHour + MIN_HOUR_COUNT);
  return createRange(startHour, endHour).map((hour) => ({
    ...(salesByHour[hour] ?? NO_SALES),
    label: `${String(hour).padStart(2, '0')}:00`,
    axisLabel: String(hour),
  }));
}

/** One point a day, or one a month when the days would not fit on a phone. */
export function createDateSeries(salesByDay: Breakdown, range: DayRange): DateSeries {
  const dayCount = countDays(range);
  if (dayCount > MAX_DAY_COUNT) {
    const points = splitByMonth(range).map((part) => {
      const tallies = listDays(part).map((day) => salesByDay[day] ?? NO_SALES);
      return {
        count: sumBy(tallies, (tally) => tally.count),
        amountMinor: sumBy(tallies, (tally) => tally.amountMinor),
        label: format(parseISO(part.firstDay), 'MMM yyyy'),
        axisLabel: format(parseISO(part.firstDay), 'MMM'),
      };
    });
    return { unit: 'month', points };
  }
  const points = listDays(range).map((day) => ({
    ...(salesByDay[day] ?? NO_SALES),
    label: format(parseISO(day), 'EEE d MMM'),
    axisLabel: format(parseISO(day), dayCount > MAX_WEEKDAY_COUNT ? 'd' : 'EEE'),
  }));
  return { unit: 'day', points };
}
