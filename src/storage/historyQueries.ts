import { createRange } from '../domain/collections';
import type { DayRange } from '../domain/dayRange';
import { createRowMatcher, type HistoryFilter } from '../domain/historyFilter';
import type { HistoryRow } from '../domain/historyRow';
import type { Day } from '../domain/timestamp';
import type { Tally } from '../domain/totals';
import { HISTORY_PAGE_SIZE, type DayRecord, type HistoryPage } from './derivedData';
import { listFilterTerms, type HistoryIndexEntry } from './historyIndex';
import type { JsonStore } from './JsonStore';
import { getDayKey, getHistoryIndexKey, getHistoryPageKey } from './keys';
import { readRangeTotals } from './reportQueries';

/** The indexes of the pages that can hold a match, newest first. */
export async function readCandidatePages(
  jsonStore: JsonStore,
  filter: HistoryFilter,
  rowCount: number,
): Promise<number[]> {
  let pageIndexes = await readPagesInRange(jsonStore, filter.range, rowCount);
  for (const terms of listFilterTerms(filter)) {
    const entries = await jsonStore.readDerived<HistoryIndexEntry>(terms.map(getHistoryIndexKey));
    const pagesWithTerm = new Set(entries.flatMap((entry) => entry ?? []));
    pageIndexes = pageIndexes.filter((pageIndex) => pagesWithTerm.has(pageIndex));
  }
  return pageIndexes.reverse();
}

async function readPagesInRange(
  jsonStore: JsonStore,
  range: DayRange | null,
  rowCount: number,
): Promise<number[]> {
  const sequenceRange = range
    ? (await readRangeTotals(jsonStore, range)).sequenceRange
    : { first: 0, last: rowCount - 1 };
  if (!sequenceRange) return [];
  return createRange(
    Math.floor(sequenceRange.first / HISTORY_PAGE_SIZE),
    Math.floor(sequenceRange.last / HISTORY_PAGE_SIZE) + 1,
  );
}

/** Returns the matching rows of each page in turn, newest first within a page. */
export async function readMatchingRows(
  jsonStore: JsonStore,
  filter: HistoryFilter,
  pageIndexes: readonly number[],
): Promise<HistoryRow[]> {
  const pages = await jsonStore.readDerived<HistoryPage>(pageIndexes.map(getHistoryPageKey));
  const matchesRow = createRowMatcher(filter);
  return pages.flatMap((page) =>
    (page ?? []).filter((row): row is HistoryRow => row !== null && matchesRow(row)).reverse(),
  );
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
