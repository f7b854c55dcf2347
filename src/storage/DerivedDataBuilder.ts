import type { Sale } from '../domain/sale';
import { calculateDerivedEntries } from './derivedData';
import type { JsonStore, RecordEntries } from './JsonStore';

/**
 * Builds derived data from nothing, one batch of sales at a time, replacing what is stored.
 * A value stays in memory for as long as each batch changes it, so most are written only once.
 */
export class DerivedDataBuilder {
  private unwrittenEntries: RecordEntries = new Map();
  /** Tells this builder's values from outdated ones. Null if the store had no derived data. */
  private readonly writtenKeys: Set<string> | null;

  constructor(
    private readonly jsonStore: JsonStore,
    { hasOutdatedData }: { hasOutdatedData: boolean },
  ) {
    this.writtenKeys = hasOutdatedData ? new Set() : null;
  }

  async addSales(sales: readonly Sale[]): Promise<void> {
    const changes = sales.map((sale) => ({ previous: null, next: sale }));
    const entries = await calculateDerivedEntries(changes, (keys) => this.readValues(keys));
    for (const key of entries.keys()) this.unwrittenEntries.delete(key);
    await this.flushEntries();
    this.unwrittenEntries = entries;
  }

  /** The stored data is complete only if this follows the last batch. */
  async flushEntries(): Promise<void> {
    await this.jsonStore.writeInBatches(this.unwrittenEntries);
    for (const key of this.unwrittenEntries.keys()) this.writtenKeys?.add(key);
    this.unwrittenEntries = new Map();
  }

  private async readValues(keys: string[]): Promise<unknown[]> {
    const { unwrittenEntries, writtenKeys } = this;
    const storedKeys = keys.filter(
      (key) => !unwrittenEntries.has(key) && (writtenKeys === null || writtenKeys.has(key)),
    );
    const values = await this.jsonStore.readDerived(storedKeys);
    const storedEntries = new Map(storedKeys.map((key, index) => [key, values[index]]));
    return keys.map((key) => unwrittenEntries.get(key) ?? storedEntries.get(key) ?? null);
  }
}
