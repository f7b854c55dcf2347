import { createRange } from '../domain/collections';
import type { DayRange } from '../domain/dayRange';
import { createRowMatcher, getSearchTerm, type HistoryFilter } from '../domain/historyFilter';
import type { HistoryRow } from '../domain/historyRow';
import type { Day } from '../domain/timestamp';
import type { NumberRange, Tally } from '../domain/totals';
import { HISTORY_PAGE_SIZE, type DayRecord, type HistoryPage } from './derivedData';
import { parseDerivedText, type JsonStore } from './JsonStore';
import { getDayKey, getHistoryPageKey } from './keys';
import { readRangeTotals } from './reportQueries';

/** The indexes of the pages that can hold a sale from `range`, or null if there are none. */
export async function readPageRange(
  jsonStore: JsonStore,
  range: DayRange | null,
  rowCount: number,
): Promise<NumberRange> {
  const sequenceRange = range
    ? (await readRangeTotals(jsonStore, range)).sequenceRange
    : { first: 0, last: rowCount - 1 };
  if (!sequenceRange || rowCount === 0) return null;
  return {
    first: Math.floor(sequenceRange.first / HISTORY_PAGE_SIZE),
    last: Math.floor(sequenceRange.last / HISTORY_PAGE_SIZE),
  };
}

/** Returns the matching rows of the pages from `firstIndex` to `lastIndex`, newest first. */
export async function readMatchingRows(
  jsonStore: JsonStore,
  filter: HistoryFilter,
  firstIndex: number,
  lastIndex: number,
): Promise<HistoryRow[]> {
  const keys = createRange(firstIndex, lastIndex + 1).map(getHistoryPageKey);
  const conditions = listTextConditions(filter);
  const matchesRow = createRowMatcher(filter);
  const rows: HistoryRow[] = [];
  for (const text of await jsonStore.readTexts(keys)) {
    if (text === null) continue;
    const canMatch = conditions.every((fragments) => fragments.some((part) => text.includes(part)));
    if (!canMatch) continue;
    for (const row of parseDerivedText(text) as HistoryPage) {
      if (row && matchesRow(row)) rows.push(row);
    }
  }
  return rows.reverse();
}

/** The count and gross of each day's paid sales. */
export async function readSalesByDay(
  jsonStore: JsonStore,
  days: readonly Day[],
): Promise<Record<Day, Tally>> {
  const records = await jsonStore.readDerived<DayRecord>(days.map(getDayKey));
  const salesByDay: Record<Day, Tally> = {};
  days.forEach((day, index) => {
    const record = records[index];
    if (record) salesByDay[day] = record.totals.sales;
  });
  return salesByDay;
}

/**
 * A page can hold a match only if its JSON contains one fragment from each condition. Searching
 * the text is much cheaper than parsing it.
 */
function listTextConditions(filter: HistoryFilter): string[][] {
  const { status, staffId, method } = filter;
  const searchTerm = getSearchTerm(filter);
  const conditions: string[][] = [];
  if (searchTerm !== '') {
    conditions.push([
      `${serialiseField('receiptNo', Number(searchTerm))},`,
      serialiseField('last4', searchTerm),
    ]);
  }
  if (status) conditions.push([serialiseField('status', status)]);
  if (staffId) conditions.push([serialiseField('staffId', staffId)]);
  if (method) conditions.push([method === 'cash' ? serialiseField('hasCash', true) : '"cards":[{']);
  return conditions;
}

function serialiseField(name: keyof HistoryRow | 'last4', value: unknown): string {
  return `"${name}":${JSON.stringify(value)}`;
}
