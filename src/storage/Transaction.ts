import { AppError } from '../domain/AppError';
import type { Business } from '../domain/business';
import { mergeUnsavedEdits } from '../domain/cart';
import type { Posting } from '../domain/fields';
import type { Product } from '../domain/product';
import type { Sale } from '../domain/sale';
import type { SaleNumbering } from '../domain/settlement';
import type { Shift } from '../domain/shift';
import type { Timestamp } from '../domain/timestamp';
import type { JsonStore } from './JsonStore';
import { getSaleKey } from './keys';
import { readSales } from './loadShop';
import type { Manifest } from './manifest';
import { removeProduct, upsertProducts, type ProductChunks } from './productChunks';
import { requireBusiness, type ShopRecords, type ShopState, type ShopStore } from './ShopState';

/** What a transaction will write. */
export interface StagedChanges {
  manifest: Manifest;
  records: Partial<ShopRecords>;
  productChunks: ProductChunks;
  /** Null stands for a deleted draft. */
  sales: Map<string, Sale | null>;
  /** The stored version of each sale that was read. */
  previousSales: Map<string, Sale>;
  shifts: Map<string, Shift>;
  /** Undefined leaves the same sale at the till. */
  cart: Sale | null | undefined;
}

/** Stages the changes of one use case. Nothing is stored or shown until `Database` commits them. */
export class Transaction implements SaleNumbering {
  readonly changes: StagedChanges;

  constructor(
    private readonly store: ShopStore,
    /** For reads that must not interleave with a commit. It does not see staged changes. */
    readonly jsonStore: JsonStore,
  ) {
    const { manifest, productChunks } = store.getState();
    this.changes = {
      manifest: { ...manifest },
      records: {},
      productChunks,
      sales: new Map(),
      previousSales: new Map(),
      shifts: new Map(),
      cart: undefined,
    };
  }

  /** The working set, with the staged business, staff, terminals and categories. */
  get state(): ShopState {
    return { ...this.store.getState(), ...this.changes.records };
  }

  get business(): Business {
    return requireBusiness(this.state);
  }

  saveRecords(records: Partial<ShopRecords>): void {
    Object.assign(this.changes.records, records);
  }

  updateBusiness(fields: Partial<Business>): void {
    this.saveRecords({ business: { ...this.business, ...fields } });
  }

  saveProducts(products: readonly Product[]): void {
    this.changes.productChunks = upsertProducts(this.changes.productChunks, products);
  }

  deleteProduct(productId: string): void {
    this.changes.productChunks = removeProduct(this.changes.productChunks, productId);
  }

  /** Includes cart edits whose own write is still queued or has failed. */
  async getSale(saleId: string): Promise<Sale> {
    const stagedSale = this.changes.sales.get(saleId);
    if (stagedSale) return stagedSale;

    const activeSale = this.store.getState().activeSales.find(({ id }) => id === saleId);
    const storedSale = activeSale ?? (await readSales(this.jsonStore, [saleId]))[0];
    const { cart, unreadableKeys } = this.store.getState();
    if (storedSale) {
      this.changes.previousSales.set(saleId, storedSale);
      return mergeUnsavedEdits(storedSale, cart);
    }
    if (cart?.id === saleId) return cart;
    throw createMissingSaleError(saleId, unreadableKeys);
  }

  /** A sale that is already stored must come from `getSale`, so that no entry is counted twice. */
  saveSale(sale: Sale): void {
    this.changes.sales.set(sale.id, sale);
  }

  deleteDraft(sale: Sale): void {
    if (sale.status !== 'draft')
      throw new Error(`Cannot delete sale ${sale.id} with status ${sale.status}.`);
    this.changes.sales.set(sale.id, null);
  }

  setCart(sale: Sale | null): void {
    this.changes.cart = sale;
  }

  saveShift(shift: Shift): void {
    this.changes.shifts.set(shift.id, shift);
  }

  /** Posts to the shift with `shiftId` if it is open, otherwise to the next Z-report. */
  createPosting(at: Timestamp, shiftId: string | null): Posting {
    const openShift = this.store.getState().openShifts.find(({ id }) => id === shiftId);
    return { at, ledgerId: openShift?.id ?? this.business.carryOverLedgerId };
  }

  takeReceiptNo(): number {
    const { nextReceiptNo } = this.business;
    this.updateBusiness({ nextReceiptNo: nextReceiptNo + 1, isCurrencyLocked: true });
    return nextReceiptNo;
  }

  takeSequenceNo(): number {
    return this.changes.manifest.nextSequenceNo++;
  }

  takeShiftId(): string {
    return String(this.changes.manifest.nextShiftId++);
  }
}

export function createMissingSaleError(
  saleId: string,
  unreadableKeys: readonly string[],
): AppError {
  return unreadableKeys.includes(getSaleKey(saleId))
    ? new AppError('unreadable_data', 'This sale’s record is damaged and can’t be opened.')
    : new AppError('not_found', 'This sale no longer exists.');
}
