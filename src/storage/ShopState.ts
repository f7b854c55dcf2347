import type { StoreApi } from 'zustand/vanilla';

import { AppError } from '../domain/AppError';
import type { Business } from '../domain/business';
import type { Category, Product } from '../domain/product';
import type { Sale } from '../domain/sale';
import type { Shift } from '../domain/shift';
import type { Staff } from '../domain/staff';
import type { Terminal } from '../domain/terminal';
import { createEmptyManifest, type Manifest } from './manifest';

/** Records that are each stored whole under one key. */
export interface ShopRecords {
  /** Null before Setup. */
  business: Business | null;
  staff: Staff[];
  terminals: Terminal[];
  categories: Category[];
}

export interface Session {
  staffId: string;
  /** Null when the user has not opened or joined a shift. */
  shiftId: string | null;
}

/** The working set. It never holds the sales history, so its size does not grow with it. */
export interface ShopState extends ShopRecords {
  manifest: Manifest;
  products: Product[];
  /** `products` as stored. Null stands for an unreadable chunk. */
  productChunks: (Product[] | null)[];
  openShifts: Shift[];
  /** The stored sales for which `isSaleActive` holds, oldest first. */
  activeSales: Sale[];
  /**
   * The sale at the till, including edits whose write is still queued.
   * A paid sale stays here until the cashier leaves its receipt, so a restart returns to it.
   */
  cart: Sale | null;
  /** Increases with each commit that changes history, totals or shifts. */
  historyRevision: number;
  /** Keys whose values failed validation. They are never overwritten. */
  unreadableKeys: string[];
  /** True from a failed write until the next successful one. */
  hasWriteFailure: boolean;
  /** From 0 to 1 while derived data is being rebuilt, otherwise null. */
  rebuildProgress: number | null;
  /** Null while the app is locked. */
  session: Session | null;
  isOnline: boolean;
}

export type ShopStore = StoreApi<ShopState>;

export function createEmptyShopState(): ShopState {
  return {
    business: null,
    staff: [],
    terminals: [],
    categories: [],
    manifest: createEmptyManifest(),
    products: [],
    productChunks: [],
    openShifts: [],
    activeSales: [],
    cart: null,
    historyRevision: 0,
    unreadableKeys: [],
    hasWriteFailure: false,
    rebuildProgress: null,
    session: null,
    isOnline: true,
  };
}

export function requireBusiness(state: ShopState): Business {
  if (!state.business) throw new AppError('conflict', 'Set up your shop first.');
  return state.business;
}
