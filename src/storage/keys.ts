import type { Day } from '../domain/timestamp';

/** Raise it, and add a migration, when the format of a primary record changes. */
export const STORAGE_VERSION = 1;

/** Raise it when the format of derived data changes. That data is rebuilt, never migrated. */
export const DERIVED_DATA_VERSION = 1;

export const BUSINESS_KEY = 'business';
export const MANIFEST_KEY = 'manifest';
export const STAFF_KEY = 'staff';
export const TERMINALS_KEY = 'terminals';
export const CATEGORIES_KEY = 'categories';
const SALE_KEY_PREFIX = 'sale/';

export const getProductChunkKey = (chunkIndex: number): string => `products/${chunkIndex}`;
export const getSaleKey = (saleId: string): string => SALE_KEY_PREFIX + saleId;
export const listSaleIds = (keys: readonly string[]): string[] =>
  keys
    .filter((key) => key.startsWith(SALE_KEY_PREFIX))
    .map((key) => key.slice(SALE_KEY_PREFIX.length));
export const getShiftKey = (shiftId: string): string => `shift/${shiftId}`;

export const getHistoryPageKey = (pageIndex: number): string => `derived/history/${pageIndex}`;
export const getHistoryIndexKey = (term: string): string => `derived/index/${term}`;
export const getDayKey = (day: Day): string => `derived/day/${day}`;
export const getMonthKey = (month: string): string => `derived/month/${month}`;
export const getLedgerKey = (ledgerId: string): string => `derived/ledger/${ledgerId}`;

/** `period` is a day or a month. */
export const getProductTotalsKey = (period: string, shardIndex: number): string =>
  `derived/products/${period}/${shardIndex}`;
