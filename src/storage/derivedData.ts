import { getEntryTotals } from '../domain/entryTotals';
import { createHistoryRow, type HistoryRow } from '../domain/historyRow';
import { listLedgerEntries, type LedgerEntry } from '../domain/ledger';
import { listProductTallies } from '../domain/productTotals';
import type { Sale } from '../domain/sale';
import { getDay, getMonth, getTimeOfDay } from '../domain/timestamp';
import { addTotals, createEmptyTotals, getNetMinor, type Totals } from '../domain/totals';
import { listSaleTerms, type HistoryIndexEntry } from './historyIndex';
import type { RecordEntries } from './JsonStore';
import {
  getDayKey,
  getHistoryIndexKey,
  getHistoryPageKey,
  getLedgerKey,
  getMonthKey,
  getProductTotalsKey,
} from './keys';
import { addToShard, getShardIndex, type ProductShard } from './productShard';

export const HISTORY_PAGE_SIZE = 200;

/** Indexed by `sequenceNo` modulo the page size. Null stands for a sale that is unreadable. */
export type HistoryPage = (HistoryRow | null)[];

export interface DayRecord {
  totals: Totals;
  /** Keyed by local time, such as "10:24". It lets a report compare part of a day. */
  netByMinute: Record<string, number>;
  /** The sales that have a ledger entry on this day, in ascending order. */
  saleIds: number[];
}

export interface SaleChange {
  previous: Sale | null;
  next: Sale;
}

type ReadValues = (keys: string[]) => Promise<unknown[]>;

/** An in-place update of the derived value under `key`. */
interface Update<Value = unknown> {
  key: string;
  createEmpty(): Value;
  /** True if `value` already reflects this update, so that it need not be written again. */
  isApplied?(value: Value): boolean;
  applyTo(value: Value): void;
}

/** Returns the derived values that `changes` alter. Commits and rebuilds both use it. */
export async function calculateDerivedEntries(
  changes: readonly SaleChange[],
  readValues: ReadValues,
): Promise<RecordEntries> {
  const updates = changes.flatMap(listSaleUpdates);
  const keys = [...new Set(updates.map(({ key }) => key))];
  const values = await readValues(keys);
  const storedEntries = new Map(keys.map((key, index) => [key, values[index]]));
  const entries: RecordEntries = new Map();
  for (const update of updates) {
    const value = entries.get(update.key) ?? storedEntries.get(update.key) ?? update.createEmpty();
    if (update.isApplied?.(value)) continue;
    update.applyTo(value);
    entries.set(update.key, value);
  }
  return entries;
}

function listSaleUpdates({ previous, next }: SaleChange): Update[] {
  const previousIds = new Set(previous ? listLedgerEntries(previous).map(({ id }) => id) : []);
  const newEntries = listLedgerEntries(next).filter(({ id }) => !previousIds.has(id));
  const updates = newEntries.flatMap(listEntryUpdates);
  if (next.closure) updates.push(...listHistoryUpdates(next, next.closure.sequenceNo));
  return updates;
}

function listHistoryUpdates(sale: Sale, sequenceNo: number): Update[] {
  const pageIndex = Math.floor(sequenceNo / HISTORY_PAGE_SIZE);
  const pageUpdate = createUpdate<HistoryPage>(
    getHistoryPageKey(pageIndex),
    () => [],
    (page) => {
      page[sequenceNo % HISTORY_PAGE_SIZE] = createHistoryRow(sale);
    },
  );
  const indexUpdate: Omit<Update<HistoryIndexEntry>, 'key'> = {
    createEmpty: () => [],
    // The newest page is last, so a search from the end stops at once.
    isApplied: (pageIndexes) => pageIndexes.lastIndexOf(pageIndex) >= 0,
    applyTo: (pageIndexes) => insertSorted(pageIndexes, pageIndex),
  };
  return [
    pageUpdate,
    ...listSaleTerms(sale).map((term) => ({ key: getHistoryIndexKey(term), ...indexUpdate })),
  ];
}

function listEntryUpdates(entry: LedgerEntry): Update[] {
  const entryTotals = getEntryTotals(entry);
  const addEntry = (totals: Totals): void => addTotals(totals, entryTotals);
  const updates = [
    createUpdate(getLedgerKey(entry.ledgerId), createEmptyTotals, addEntry),
    createUpdate(getMonthKey(getMonth(entry.at)), createEmptyTotals, addEntry),
    createUpdate(getDayKey(getDay(entry.at)), createEmptyDayRecord, (day) => {
      addEntry(day.totals);
      const netMinor = getNetMinor(entryTotals);
      const minute = getTimeOfDay(entry.at);
      if (netMinor !== 0) day.netByMinute[minute] = (day.netByMinute[minute] ?? 0) + netMinor;
      insertSorted(day.saleIds, Number(entry.sale.id));
    }),
  ];
  return entry.kind === 'sale' ? [...updates, ...listProductUpdates(entry)] : updates;
}

function listProductUpdates({ sale, at }: LedgerEntry): Update[] {
  return listProductTallies(sale).flatMap(([productKey, tally]) => {
    const shardIndex = getShardIndex(productKey);
    return [getDay(at), getMonth(at)].map((period) =>
      createUpdate<ProductShard>(
        getProductTotalsKey(period, shardIndex),
        () => ({}),
        (shard) => addToShard(shard, productKey, tally),
      ),
    );
  });
}

function createUpdate<Value>(
  key: string,
  createEmpty: () => Value,
  applyTo: (value: Value) => void,
): Update<Value> {
  return { key, createEmpty, applyTo };
}

function createEmptyDayRecord(): DayRecord {
  return { totals: createEmptyTotals(), netByMinute: {}, saleIds: [] };
}

function insertSorted(values: number[], value: number): void {
  const index = values.findLastIndex((other) => other <= value);
  if (values[index] !== value) values.splice(index + 1, 0, value);
}
