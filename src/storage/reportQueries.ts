import { sumBy } from '../domain/arithmetic';
import { createRange } from '../domain/collections';
import { listDays, splitByMonth, splitIntoMonthsAndDays, type DayRange } from '../domain/dayRange';
import type { ProductTally } from '../domain/productTotals';
import type { Baseline } from '../domain/reportPeriod';
import { getMonth, type Day } from '../domain/timestamp';
import { getNetMinor, sumTotals, type Totals } from '../domain/totals';
import type { DayRecord } from './derivedData';
import type { JsonStore } from './JsonStore';
import { getDayKey, getMonthKey, getProductTotalsKey } from './keys';
import { PRODUCT_SHARD_COUNT, sumShards, type ProductShard } from './productShard';

/** Returns the days of `range` that have a ledger entry, in ascending order. */
export async function readDayRecords(
  jsonStore: JsonStore,
  range: DayRange,
): Promise<Map<Day, DayRecord>> {
  const days = listDays(range);
  const records = await jsonStore.readDerived<DayRecord>(days.map(getDayKey));
  const recordsByDay = new Map<Day, DayRecord>();
  days.forEach((day, index) => {
    const record = records[index];
    if (record) recordsByDay.set(day, record);
  });
  return recordsByDay;
}

/** Reads one value for each whole month of `range`, and one for each remaining day. */
export async function readRangeTotals(jsonStore: JsonStore, range: DayRange): Promise<Totals> {
  return sumTotals(await readRangeAddends(jsonStore, range));
}

export async function readBaselineNetMinor(
  jsonStore: JsonStore,
  baseline: Baseline,
): Promise<number> {
  const { lastDay, lastMinute } = baseline;
  const wholeDaysNetMinor = sumBy(await readRangeAddends(jsonStore, baseline), getNetMinor);
  if (lastMinute === null) return wholeDaysNetMinor;
  const [record] = await jsonStore.readDerived<DayRecord>([getDayKey(lastDay)]);
  const laterMinutes = Object.entries(record?.netByMinute ?? {}).filter(
    ([minute]) => minute > lastMinute,
  );
  return wholeDaysNetMinor - sumBy(laterMinutes, ([, netMinor]) => netMinor);
}

async function readRangeAddends(jsonStore: JsonStore, range: DayRange): Promise<Totals[]> {
  const { months, days } = splitIntoMonthsAndDays(range);
  const monthTotals = await jsonStore.readDerived<Totals>(months.map(getMonthKey));
  const dayRecords = await jsonStore.readDerived<DayRecord>(days.map(getDayKey));
  const addends = [...monthTotals, ...dayRecords.map((record) => record?.totals ?? null)];
  return addends.filter((totals) => totals !== null);
}

/**
 * The months and days whose product totals add up to those of `range`. A month stands in for its
 * days when the range holds all of its sales, as "this month" does.
 */
export async function readSalePeriods(jsonStore: JsonStore, range: DayRange): Promise<string[]> {
  const months = splitByMonth(range).map(({ firstDay }) => getMonth(firstDay));
  const monthTotals = await jsonStore.readDerived<Totals>(months.map(getMonthKey));
  return months.flatMap((month, index) => {
    const saleDays = Object.keys(monthTotals[index]?.salesByDay ?? {});
    const daysInRange = saleDays.filter((day) => range.firstDay <= day && day <= range.lastDay);
    return daysInRange.length > 0 && daysInRange.length === saleDays.length ? month : daysInRange;
  });
}

/** A product is always in the same shard, so each shard can be summed and ranked on its own. */
export const PRODUCT_SHARD_INDEXES: readonly number[] = createRange(0, PRODUCT_SHARD_COUNT);

/** `periods` holds months and days that do not overlap. */
export async function readProductShard(
  jsonStore: JsonStore,
  periods: readonly string[],
  shardIndex: number,
): Promise<ProductTally[]> {
  const keys = periods.map((period) => getProductTotalsKey(period, shardIndex));
  const shards = await jsonStore.readDerived<ProductShard>(keys);
  return sumShards(shards.filter((shard) => shard !== null));
}
