import { z } from 'zod';

import { AppError } from '../domain/AppError';
import { businessSchema } from '../domain/business';
import { createRange } from '../domain/collections';
import { categorySchema, productSchema } from '../domain/product';
import { isSaleActive, saleSchema, type Sale } from '../domain/sale';
import { shiftSchema, type Shift } from '../domain/shift';
import { staffSchema } from '../domain/staff';
import { terminalSchema } from '../domain/terminal';
import type { JsonStore } from './JsonStore';
import {
  BUSINESS_KEY,
  CATEGORIES_KEY,
  getProductChunkKey,
  getSaleKey,
  getShiftKey,
  MANIFEST_KEY,
  STAFF_KEY,
  STORAGE_VERSION,
  TERMINALS_KEY,
} from './keys';
import { manifestSchema, type Manifest } from './manifest';
import { flattenProductChunks } from './productChunks';
import type { ShopState } from './ShopState';

const versionSchema = manifestSchema.pick({ storageVersion: true });
const staffListSchema = z.array(staffSchema);
const terminalListSchema = z.array(terminalSchema);
const categoryListSchema = z.array(categorySchema);
const productListSchema = z.array(productSchema);

/** Reads the working set. Returns null if the store holds no shop. */
export async function loadShop(jsonStore: JsonStore): Promise<Partial<ShopState> | null> {
  const [
    businessText = null,
    manifestText = null,
    staffText = null,
    terminalsText = null,
    categoriesText = null,
  ] = await jsonStore.readTexts([
    BUSINESS_KEY,
    MANIFEST_KEY,
    STAFF_KEY,
    TERMINALS_KEY,
    CATEGORIES_KEY,
  ]);
  if (businessText === null) return null;

  const version = jsonStore.parseRecord(MANIFEST_KEY, manifestText, versionSchema);
  if (version && version.storageVersion > STORAGE_VERSION) {
    throw new AppError(
      'conflict',
      'This shop was saved by a newer version of Tillway. Update the app to open it.',
    );
  }
  const manifest = jsonStore.parseRecord(MANIFEST_KEY, manifestText, manifestSchema);
  const business = jsonStore.parseRecord(BUSINESS_KEY, businessText, businessSchema);
  const staff = jsonStore.parseRecord(STAFF_KEY, staffText, staffListSchema);
  if (!manifest) throw createUnreadableError('list of sales');
  if (!business) throw createUnreadableError('business record');
  if (!staff) throw createUnreadableError('staff list');

  return {
    manifest,
    business,
    staff,
    terminals: jsonStore.parseRecord(TERMINALS_KEY, terminalsText, terminalListSchema) ?? [],
    categories: jsonStore.parseRecord(CATEGORIES_KEY, categoriesText, categoryListSchema) ?? [],
    ...(await loadListedRecords(jsonStore, manifest)),
  };
}

async function loadListedRecords(
  jsonStore: JsonStore,
  manifest: Manifest,
): Promise<Partial<ShopState>> {
  const { activeSaleIds, omittedSaleIds, cartSaleId, openShiftIds, productChunkCount } = manifest;
  // Reading an omitted sale reports it again, so that the totals keep their warning.
  const saleIds = new Set([...activeSaleIds, ...omittedSaleIds]);
  if (cartSaleId !== null) saleIds.add(cartSaleId);
  const [productChunks, sales, openShifts] = await Promise.all([
    jsonStore.readRecords(
      createRange(0, productChunkCount).map(getProductChunkKey),
      productListSchema,
    ),
    readSales(jsonStore, [...saleIds]),
    readShifts(jsonStore, openShiftIds),
  ]);
  return {
    productChunks,
    products: flattenProductChunks(productChunks),
    activeSales: sales.filter(isSaleActive),
    cart: sales.find(({ id }) => id === cartSaleId) ?? null,
    openShifts,
  };
}

/** Omits deleted and unreadable sales. */
export async function readSales(jsonStore: JsonStore, saleIds: readonly string[]): Promise<Sale[]> {
  const sales = await jsonStore.readRecords(saleIds.map(getSaleKey), saleSchema);
  return sales.filter((sale) => sale !== null);
}

/** Omits unreadable shifts. */
export async function readShifts(
  jsonStore: JsonStore,
  shiftIds: readonly string[],
): Promise<Shift[]> {
  const shifts = await jsonStore.readRecords(shiftIds.map(getShiftKey), shiftSchema);
  return shifts.filter((shift) => shift !== null);
}

function createUnreadableError(recordName: string): AppError {
  return new AppError(
    'unreadable_data',
    `The ${recordName} on this device can’t be read. Nothing has been changed or deleted.`,
  );
}
