import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDays } from './dayRange';
import type { Baseline, ReportPeriod } from './reportPeriod';
import { formatCount } from './text';

/** Follows an amount. Examples: "by 14:30 last Friday", "at this point last month". */
export function describeBaseline(period: ReportPeriod, baseline: Baseline): string {
  const { lastDay, lastMinute } = baseline;
  if (period === 'week' || period === 'month' || period === 'year')
    return `at this point last ${period}`;
  const dayCount = countDays(baseline);
  if (dayCount > 1) return `in the ${formatCount(dayCount, 'day')} before`;
  const weekday = format(parseISO(lastDay), 'EEEE');
  return lastMinute === null ? `the ${weekday} before` : `by ${lastMinute} last ${weekday}`;
}
