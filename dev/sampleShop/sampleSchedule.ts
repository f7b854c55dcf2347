import { createRange } from '../../src/domain/collections';
import {
  createTimestamp,
  DAY_MS,
  getDay,
  HOUR_MS,
  MINUTE_MS,
  type Timestamp,
} from '../../src/domain/timestamp';
import type { Clock } from '../../src/platform/interfaces';
import type { SeededRandom } from './SeededRandom';

export interface TradingDay {
  openedAt: Timestamp;
  /** Null for today. */
  closedAt: Timestamp | null;
  saleTimes: Timestamp[];
}

const OPENING_MS = 6 * HOUR_MS + 55 * MINUTE_MS;
const CLOSING_MS = 18 * HOUR_MS + 10 * MINUTE_MS;
/** Repeats make the morning and lunch peaks. */
const SALE_HOURS = [
  7, 8, 8, 8, 9, 9, 9, 9, 10, 10, 10, 11, 11, 12, 12, 12, 12, 12, 13, 13, 13, 13, 14, 14, 15, 15,
  16, 17,
];
/** Sunday first. The mean is 1. */
const WEEKDAY_FACTORS = [0.85, 0.8, 0.9, 0.95, 1, 1.2, 1.3];

/** Returns the days, oldest first, that hold exactly `saleCount` sales and end now. */
export function createTradingDays(
  options: { saleCount: number; salesPerDay: number; clock: Clock },
  random: SeededRandom,
): TradingDay[] {
  const { clock, salesPerDay } = options;
  const nowMs = clock.getEpochMs();
  const tradingDays: TradingDay[] = [];
  let remainingCount = options.saleCount;

  for (let daysAgo = 0; daysAgo === 0 || remainingCount > 0; daysAgo += 1) {
    const offsetMinutes = clock.getUtcOffsetMinutes(nowMs - daysAgo * DAY_MS);
    const toTimestamp = (epochMs: number): Timestamp => createTimestamp(epochMs, offsetMinutes);
    const todayUtcMidnightMs = Date.parse(
      getDay(createTimestamp(nowMs, clock.getUtcOffsetMinutes(nowMs))),
    );
    const utcMidnightMs = todayUtcMidnightMs - daysAgo * DAY_MS;
    const midnightMs = utcMidnightMs - offsetMinutes * MINUTE_MS;

    const factor =
      (WEEKDAY_FACTORS[new Date(utcMidnightMs).getUTCDay()] ?? 1) *
      (random.getInteger(90, 110) / 100);
    const saleTimesMs = createRange(0, Math.ceil(salesPerDay * factor))
      .map(
        () =>
          midnightMs + random.pickItem(SALE_HOURS) * HOUR_MS + random.getInteger(0, HOUR_MS - 1),
      )
      .filter((epochMs) => epochMs < nowMs)
      .slice(0, remainingCount)
      .sort((a, b) => a - b);
    remainingCount -= saleTimesMs.length;
    tradingDays.push({
      openedAt: toTimestamp(Math.min(nowMs, midnightMs + OPENING_MS)),
      closedAt: daysAgo === 0 ? null : toTimestamp(midnightMs + CLOSING_MS),
      saleTimes: saleTimesMs.map(toTimestamp),
    });
  }
  return tradingDays.reverse();
}
