import type { Business } from '../domain/business';
import type { Product } from '../domain/product';
import { isSaleActive, type Sale } from '../domain/sale';
import type { Shift } from '../domain/shift';
import { DerivedDataBuilder } from './DerivedDataBuilder';
import type { JsonStore, RecordEntries } from './JsonStore';
import { getProductChunkKey, getSaleKey, getShiftKey, MANIFEST_KEY } from './keys';
import { createEmptyManifest, type Manifest } from './manifest';
import { upsertProducts } from './productChunks';
import type { ShopRecords } from './ShopState';

export type CompleteShopRecords = ShopRecords & { business: Business };

/** Writes a whole shop into an empty store. The store holds no usable shop until `finish`. */
export class ShopWriter {
  private readonly manifest = createEmptyManifest();
  private readonly derivedDataBuilder: DerivedDataBuilder;

  constructor(private readonly jsonStore: JsonStore) {
    this.derivedDataBuilder = new DerivedDataBuilder(jsonStore, { hasOutdatedData: false });
  }

  /** Keeps the ids below these from being issued again, even if their records are never added. */
  reserveIds({ nextSaleId, nextShiftId }: Pick<Manifest, 'nextSaleId' | 'nextShiftId'>): void {
    this.manifest.nextSaleId = Math.max(this.manifest.nextSaleId, nextSaleId);
    this.manifest.nextShiftId = Math.max(this.manifest.nextShiftId, nextShiftId);
  }

  async addProducts(products: readonly Product[]): Promise<void> {
    const entries: RecordEntries = new Map();
    for (const chunk of upsertProducts([], products)) {
      entries.set(getProductChunkKey(this.manifest.productChunkCount++), chunk);
    }
    await this.jsonStore.writeInBatches(entries);
  }

  async addSales(sales: readonly Sale[]): Promise<void> {
    const { manifest } = this;
    for (const sale of sales) {
      manifest.nextSaleId = Math.max(manifest.nextSaleId, Number(sale.id) + 1);
      manifest.nextSequenceNo = Math.max(
        manifest.nextSequenceNo,
        (sale.closure?.sequenceNo ?? -1) + 1,
      );
      if (isSaleActive(sale)) manifest.activeSaleIds.push(sale.id);
    }
    await this.jsonStore.writeInBatches(new Map(sales.map((sale) => [getSaleKey(sale.id), sale])));
    await this.derivedDataBuilder.addSales(sales);
  }

  async addShifts(shifts: readonly Shift[]): Promise<void> {
    const { manifest } = this;
    for (const shift of shifts) {
      manifest.nextShiftId = Math.max(manifest.nextShiftId, Number(shift.id) + 1);
      if (shift.status === 'open') manifest.openShiftIds.push(shift.id);
    }
    await this.jsonStore.writeInBatches(
      new Map(shifts.map((shift) => [getShiftKey(shift.id), shift])),
    );
  }

  async finish(records: CompleteShopRecords): Promise<void> {
    await this.derivedDataBuilder.flushEntries();
    await this.jsonStore.writeAtomically([
      ...Object.entries(records),
      [MANIFEST_KEY, this.manifest],
    ]);
  }
}
