import { MemoryKeyValueStore } from '../../dev/platform/MemoryKeyValueStore';
import { MemorySecureStorage } from '../../dev/platform/MemorySecureStorage';
import type { Sale } from '../../src/domain/sale';
import type { KeyValueStore, SecureStorage } from '../../src/platform/interfaces';
import { parseRecords } from './oracle/evidence';
import type { SimulatedProcess } from './SimulatedProcess';
import type { World } from './World';

const WRITE_FAULTS = [
  [3, 'failed_write'],
  [2, 'slow_write'],
  [1, 'kill_before_write'],
  [1, 'kill_after_write'],
] as const;

function describeSale({ id, status, totalMinor, payments, refunds }: Sale) {
  const parts = [
    ...payments.map(
      (payment) =>
        `${payment.method} ${payment.id} ${payment.amountMinor} ${payment.status}/${payment.resolution}`,
    ),
    ...refunds.map((refund) => `refund ${refund.id} ${refund.amountMinor} ${refund.status}`),
  ];
  return `sale ${id} ${status} ${totalMinor} [${parts.join('; ')}]`;
}

/** The device's two stores. Their contents outlive each process. */
export class SimulatedStorage {
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly secureStorage = new MemorySecureStorage();
  fullUntilMs = 0;

  constructor(private readonly world: World) {}

  openKeyValueStore(appProcess: SimulatedProcess): KeyValueStore {
    const { keyValueStore } = this;
    return {
      getMany: (keys) => this.runRead(appProcess, 0.01, 'store', () => keyValueStore.getMany(keys)),
      setMany: (entries) => this.runWrite(appProcess, 'store', () => this.applyEntries(entries)),
      removeMany: (keys) =>
        this.runWrite(appProcess, 'store', () => keyValueStore.removeMany(keys)),
      clear: () => this.runWrite(appProcess, 'store', () => keyValueStore.clear()),
    };
  }

  openSecureStorage(appProcess: SimulatedProcess): SecureStorage {
    const { secureStorage } = this;
    return {
      getItem: (key) => this.runRead(appProcess, 0.2, 'tokens', () => secureStorage.getItem(key)),
      setItem: (key, value) =>
        this.runWrite(appProcess, 'tokens', () => secureStorage.setItem(key, value)),
      removeItem: (key) => this.runWrite(appProcess, 'tokens', () => secureStorage.removeItem(key)),
    };
  }

  private applyEntries(entries: Record<string, string>) {
    this.world.observations.writes.push({ atMs: this.world.nowMs, entries });
    for (const sale of parseRecords<Sale>(Object.entries(entries), 'sale/')) {
      this.world.logEvent(`stored: ${describeSale(sale)}`);
    }
    return this.keyValueStore.setMany(entries);
  }

  private runRead<Value>(
    appProcess: SimulatedProcess,
    faultProbability: number,
    target: string,
    read: () => Promise<Value>,
  ) {
    return appProcess.guardCall(async () => {
      if (this.world.drawFault(faultProbability, [[1, 'failed_read']], target))
        throw new Error('Simulated read failure.');
      return read();
    });
  }

  private runWrite(appProcess: SimulatedProcess, target: string, write: () => Promise<void>) {
    const { world } = this;
    return appProcess.guardCall(async () => {
      const fault = world.drawFault(0.08, WRITE_FAULTS, target);
      await world.waitBetween(1, fault === 'slow_write' ? 4_000 : 20);
      if (fault === 'kill_before_write') appProcess.kill();
      if (!appProcess.isAlive) return;
      if (fault === 'failed_write' || world.nowMs < this.fullUntilMs)
        throw new Error('Simulated write failure.');
      await write();
      if (fault === 'kill_after_write') appProcess.kill();
    });
  }
}
