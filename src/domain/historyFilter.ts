import type { DayRange } from './dayRange';
import type { HistoryRow } from './historyRow';
import type { PaymentMethod } from './payment';
import type { SaleStatus } from './sale';
import { getDay } from './timestamp';

/** `open` stands for both draft and pending. */
export type HistoryStatus = Exclude<SaleStatus, 'draft' | 'pending'> | 'open';

/** A row must meet every condition that is set. */
export interface HistoryFilter {
  status: HistoryStatus | null;
  staffId: string | null;
  method: PaymentMethod | null;
  range: DayRange | null;
  /** A whole receipt number, or the last 4 digits of a card. */
  searchText: string;
}

export const EMPTY_HISTORY_FILTER: HistoryFilter = {
  status: null,
  staffId: null,
  method: null,
  range: null,
  searchText: '',
};

function getHistoryStatus(status: SaleStatus): HistoryStatus {
  return status === 'draft' || status === 'pending' ? 'open' : status;
}

/** Accepts a number as the app shows it, such as "#1042" or "•••• 4242". */
export function getSearchTerm({ searchText }: HistoryFilter): string {
  return searchText.replace(/[#•\s]/g, '');
}

/** True if the filter keeps every sale of each day that it keeps, so that day totals apply. */
export function selectsWholeDays(filter: HistoryFilter): boolean {
  return !filter.status && !filter.staffId && !filter.method && getSearchTerm(filter) === '';
}

export function isFilterEmpty(filter: HistoryFilter): boolean {
  return selectsWholeDays(filter) && filter.range === null;
}

export function createRowMatcher(filter: HistoryFilter): (row: HistoryRow) => boolean {
  const { status, staffId, method, range } = filter;
  const searchTerm = getSearchTerm(filter);
  return (row) =>
    (status === null || getHistoryStatus(row.status) === status) &&
    (staffId === null || row.staffId === staffId) &&
    (method === null || (method === 'cash' ? row.hasCash : row.cards.length > 0)) &&
    (range === null || (range.firstDay <= getDay(row.at) && getDay(row.at) <= range.lastDay)) &&
    (searchTerm === '' ||
      row.receiptNo === Number(searchTerm) ||
      row.cards.some(({ last4 }) => last4 === searchTerm));
}
