import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../domain/AppError';
import { createRange, setMembership } from '../domain/collections';
import type { Sale } from '../domain/sale';
import type { KeyValueStore } from '../platform/interfaces';
import { getNextManifest, getNextState, listDerivedEntries, listRecordEntries } from './commit';
import { DerivedDataBuilder } from './DerivedDataBuilder';
import { CorruptDerivedDataError, JsonStore, type RecordEntries } from './JsonStore';
import { DERIVED_DATA_VERSION, getSaleKey, listSaleIds, MANIFEST_KEY } from './keys';
import { loadShop, readSales } from './loadShop';
import type { Manifest } from './manifest';
import { createEmptyShopState, type ShopStore } from './ShopState';
import { ShopWriter, type CompleteShopRecords } from './ShopWriter';
import { createMissingSaleError, Transaction, type StagedChanges } from './Transaction';

const SALES_PER_BATCH = 200;

/** The shop's data: a working set in memory, and serialised atomic commits to the device. */
export class Database {
  readonly store: ShopStore = createStore(createEmptyShopState);
  private readonly jsonStore: JsonStore;
  private readonly mutex = new Mutex();
  private lastAllocatedSaleId = 0;

  constructor(keyValueStore: KeyValueStore) {
    this.jsonStore = new JsonStore(keyValueStore, (key) => this.reportUnreadableKey(key));
  }

  /** Loads the working set, and rebuilds derived data that is outdated or incomplete. */
  async open(): Promise<void> {
    await this.mutex.runExclusive(() => this.loadWorkingSet());
    await this.read(() => Promise.resolve());
  }

  /**
   * Runs `work` and commits what it staged in one atomic write. `work` must not call the network,
   * `transact` or `read`, and must have no effect besides staging, because it can run twice.
   */
  transact<Result>(work: (transaction: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.read(async () => {
      const transaction = new Transaction(this.store, this.jsonStore);
      const result = await work(transaction);
      await this.commit(transaction.changes);
      return result;
    });
  }

  /** Runs `query` between commits, with intact derived data. Keep it short: it delays writes. */
  read<Result>(query: (jsonStore: JsonStore) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().manifest.derivedDataVersion !== DERIVED_DATA_VERSION) {
        await this.rebuildDerivedData();
      }
      try {
        return await query(this.jsonStore);
      } catch (error) {
        if (!(error instanceof CorruptDerivedDataError)) throw error;
        await this.rebuildDerivedData(error.keys);
        return query(this.jsonStore);
      }
    });
  }

  async getSale(saleId: string): Promise<Sale> {
    const [sale] = await this.read((jsonStore) => readSales(jsonStore, [saleId]));
    if (!sale) throw createMissingSaleError(saleId, this.store.getState().unreadableKeys);
    return sale;
  }

  /** Synchronous, so that a new cart can render before its first write. */
  allocateSaleId(): string {
    const { nextSaleId } = this.store.getState().manifest;
    this.lastAllocatedSaleId = Math.max(this.lastAllocatedSaleId + 1, nextSaleId);
    return String(this.lastAllocatedSaleId);
  }

  /**
   * Fills a store that holds no shop. `write` adds the bulk records and returns the rest, which
   * are stored last, so an interruption leaves no usable shop.
   */
  createShop(write: (writer: ShopWriter) => Promise<CompleteShopRecords>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (await loadShop(this.jsonStore))
        throw new AppError('conflict', 'This device already has a shop.');
      await this.jsonStore.clear();
      const writer = new ShopWriter(this.jsonStore);
      await writer.finish(await write(writer));
      await this.loadWorkingSet();
    });
  }

  deleteShop(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.jsonStore.clear();
      this.resetWorkingSet();
    });
  }

  private resetWorkingSet(): void {
    this.lastAllocatedSaleId = 0;
    this.store.setState(({ isOnline, historyRevision }) => ({
      ...createEmptyShopState(),
      isOnline,
      historyRevision: historyRevision + 1,
    }));
  }

  private async loadWorkingSet(): Promise<void> {
    this.resetWorkingSet();
    const shop = await loadShop(this.jsonStore);
    if (shop) this.store.setState(shop);
  }

  private async commit(changes: StagedChanges): Promise<void> {
    const state = this.store.getState();
    const entries = listRecordEntries(state, changes);
    if (state.unreadableKeys.some((key) => entries.has(key))) {
      throw new AppError(
        'unreadable_data',
        'This can’t be saved, because the data that it would replace is damaged.',
      );
    }
    const derivedEntries = await listDerivedEntries(changes, this.jsonStore);
    const manifest = getNextManifest(state, changes);
    if (!shallow(manifest, state.manifest)) entries.set(MANIFEST_KEY, manifest);
    if (entries.size > 0) await this.writeEntries(new Map([...entries, ...derivedEntries]));

    const hasHistoryChanged = derivedEntries.size > 0 || changes.shifts.size > 0;
    this.store.setState((currentState) => ({
      ...getNextState(currentState, changes),
      manifest,
      historyRevision: currentState.historyRevision + (hasHistoryChanged ? 1 : 0),
    }));
    await this.removeDeletedDrafts(changes);
  }

  private async writeEntries(entries: RecordEntries): Promise<void> {
    try {
      await this.jsonStore.writeAtomically(entries);
      this.store.setState({ hasWriteFailure: false });
    } catch (error) {
      this.store.setState({ hasWriteFailure: true });
      throw error;
    }
  }

  private async removeDeletedDrafts({ sales }: StagedChanges): Promise<void> {
    const keys = [...sales]
      .filter(([, sale]) => sale === null)
      .map(([saleId]) => getSaleKey(saleId));
    // The commit already replaced each value with null, so a failed removal is harmless.
    await this.jsonStore.removeKeys(keys).catch(() => undefined);
  }

  private async rebuildDerivedData(corruptKeys: readonly string[] = []): Promise<void> {
    const { nextSaleId } = this.store.getState().manifest;
    const builder = new DerivedDataBuilder(this.jsonStore, { hasOutdatedData: true });
    try {
      await this.updateManifest({ derivedDataVersion: null });
      // The rebuild does not overwrite a value that only unreadable sales contributed to.
      await this.jsonStore.removeKeys(corruptKeys);
      for (let firstId = 1; firstId < nextSaleId; firstId += SALES_PER_BATCH) {
        this.store.setState({ rebuildProgress: firstId / nextSaleId });
        const saleIds = createRange(firstId, firstId + SALES_PER_BATCH).map(String);
        await builder.addSales(await readSales(this.jsonStore, saleIds));
      }
      await builder.flushEntries();
      await this.updateManifest({
        derivedDataVersion: DERIVED_DATA_VERSION,
        omittedSaleIds: listSaleIds(this.store.getState().unreadableKeys),
      });
    } finally {
      this.store.setState({ rebuildProgress: null });
    }
  }

  private async updateManifest(fields: Partial<Manifest>): Promise<void> {
    const manifest = { ...this.store.getState().manifest, ...fields };
    await this.writeEntries(new Map([[MANIFEST_KEY, manifest]]));
    this.store.setState({ manifest });
  }

  private reportUnreadableKey(key: string): void {
    this.store.setState(({ unreadableKeys }) => ({
      unreadableKeys: setMembership(unreadableKeys, key, true),
    }));
  }
}
