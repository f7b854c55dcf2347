import { mergeUnsavedEdits } from '../domain/cart';
import { setMembership } from '../domain/collections';
import { isSaleActive, type Sale } from '../domain/sale';
import { calculateDerivedEntries, type SaleChange } from './derivedData';
import type { JsonStore, RecordEntries } from './JsonStore';
import { getProductChunkKey, getSaleKey, getShiftKey } from './keys';
import type { Manifest } from './manifest';
import { flattenProductChunks } from './productChunks';
import type { ShopState } from './ShopState';
import type { StagedChanges } from './Transaction';

/** Returns the primary records that `changes` alter. A deleted draft is written as null. */
export function listRecordEntries(state: ShopState, changes: StagedChanges): RecordEntries {
  // The field names of `ShopRecords` are their storage keys.
  const entries: RecordEntries = new Map(Object.entries(changes.records));
  changes.productChunks.forEach((chunk, index) => {
    if (chunk !== state.productChunks[index]) entries.set(getProductChunkKey(index), chunk);
  });
  for (const [saleId, sale] of changes.sales) entries.set(getSaleKey(saleId), sale);
  for (const [shiftId, shift] of changes.shifts) entries.set(getShiftKey(shiftId), shift);
  return entries;
}

export function listDerivedEntries(
  changes: StagedChanges,
  jsonStore: JsonStore,
): Promise<RecordEntries> {
  const saleChanges: SaleChange[] = [];
  for (const [saleId, next] of changes.sales) {
    if (next) saleChanges.push({ previous: changes.previousSales.get(saleId) ?? null, next });
  }
  return calculateDerivedEntries(saleChanges, (keys) => jsonStore.readDerived(keys));
}

export function getNextManifest(state: ShopState, changes: StagedChanges): Manifest {
  let { activeSaleIds, openShiftIds, nextSaleId } = changes.manifest;
  for (const [saleId, sale] of changes.sales) {
    activeSaleIds = setMembership(activeSaleIds, saleId, sale !== null && isSaleActive(sale));
    nextSaleId = Math.max(nextSaleId, Number(saleId) + 1);
  }
  for (const [shiftId, shift] of changes.shifts) {
    openShiftIds = setMembership(openShiftIds, shiftId, shift.status === 'open');
  }
  return {
    ...changes.manifest,
    nextSaleId,
    productChunkCount: changes.productChunks.length,
    cartSaleId: getNextCart(state, changes)?.id ?? null,
    activeSaleIds,
    openShiftIds,
  };
}

/** Returns the part of the working set that changes once `changes` are stored. */
export function getNextState(state: ShopState, changes: StagedChanges): Partial<ShopState> {
  const { productChunks } = changes;
  const openShifts = applyReplacements(
    state.openShifts,
    changes.shifts,
    ({ status }) => status === 'open',
  );
  const { session } = state;
  const hasSessionShiftClosed =
    session?.shiftId && !openShifts.some(({ id }) => id === session.shiftId);
  return {
    ...changes.records,
    productChunks,
    products:
      productChunks === state.productChunks ? state.products : flattenProductChunks(productChunks),
    activeSales: applyReplacements(state.activeSales, changes.sales, isSaleActive),
    openShifts,
    session: hasSessionShiftClosed ? { ...session, shiftId: null } : session,
    cart: getNextCart(state, changes),
  };
}

function getNextCart(state: ShopState, changes: StagedChanges): Sale | null {
  if (changes.cart !== undefined) return changes.cart;
  const savedSale = state.cart ? changes.sales.get(state.cart.id) : undefined;
  if (savedSale === undefined) return state.cart;
  if (savedSale === null || savedSale.status === 'voided') return null;
  // An unsent draft has no state besides its edits, so the cart in memory is already the latest.
  if (savedSale.status === 'draft') return state.cart;
  return mergeUnsavedEdits(savedSale, state.cart);
}

function applyReplacements<Item extends { id: string }>(
  items: Item[],
  replacements: ReadonlyMap<string, Item | null>,
  isKept: (item: Item) => boolean,
): Item[] {
  if (replacements.size === 0) return items;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const [id, replacement] of replacements) {
    if (replacement && isKept(replacement)) itemsById.set(id, replacement);
    else itemsById.delete(id);
  }
  return [...itemsById.values()];
}
