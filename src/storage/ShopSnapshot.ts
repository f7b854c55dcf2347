import type { Sale } from '../domain/sale';
import type { Shift } from '../domain/shift';
import type { Database } from './Database';
import { readSales, readShifts } from './loadShop';
import type { ShopState } from './ShopState';

/**
 * The shop as of one commit, read in batches without delaying later commits. Lookups change only
 * the working set, which is immutable and is captured here. A stored sale outside the working set
 * changes only when a manager refunds it, and that moves no counter.
 */
export class ShopSnapshot {
  private constructor(
    private readonly database: Database,
    readonly state: ShopState,
  ) {}

  static capture(database: Database): Promise<ShopSnapshot> {
    return database.read(async () => new ShopSnapshot(database, database.store.getState()));
  }

  /** Omits deleted and unreadable sales. */
  async readSales(saleIds: readonly string[]): Promise<Sale[]> {
    const storedSales = await this.database.read((jsonStore) => readSales(jsonStore, saleIds));
    return selectById(saleIds, [...storedSales, ...this.state.activeSales]);
  }

  /** Omits unreadable shifts. */
  async readShifts(shiftIds: readonly string[]): Promise<Shift[]> {
    const storedShifts = await this.database.read((jsonStore) => readShifts(jsonStore, shiftIds));
    return selectById(shiftIds, [...storedShifts, ...this.state.openShifts]);
  }
}

/** Of two records with one id, the later is selected. */
function selectById<Item extends { id: string }>(ids: readonly string[], records: Item[]): Item[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return ids.flatMap((id) => recordsById.get(id) ?? []);
}
