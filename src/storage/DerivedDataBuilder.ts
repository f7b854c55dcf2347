import type { Sale } from '../domain/sale';
import { calculateDerivedEntries } from './derivedData';
import type { JsonStore } from './JsonStore';

/** Builds derived data from nothing, one batch of sales at a time, replacing what is stored. */
export class DerivedDataBuilder {
  private readonly writtenKeys = new Set<string>();

  constructor(private readonly jsonStore: JsonStore) {}

  async addSales(sales: readonly Sale[]): Promise<void> {
    const changes = sales.map((sale) => ({ previous: null, next: sale }));
    const entries = await calculateDerivedEntries(changes, (keys) => this.readWrittenValues(keys));
    await this.jsonStore.writeInBatches(entries);
    for (const key of entries.keys()) this.writtenKeys.add(key);
  }

  private async readWrittenValues(keys: string[]): Promise<unknown[]> {
    const writtenKeys = keys.filter((key) => this.writtenKeys.has(key));
    const values = await this.jsonStore.readDerived(writtenKeys);
    const valuesByKey = new Map(writtenKeys.map((key, index) => [key, values[index]]));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  }
}
