import type { Clock, KeyValueStore } from '../../src/platform/interfaces';
import type { AppDependencies } from '../../src/services/AppDependencies';

export interface StorageFaults {
  shouldFailReads?: boolean;
  shouldFailWrites?: boolean;
  readDelayMs?: number;
  writeDelayMs?: number;
}

/** One run of the app, from start to kill. */
export interface AppProcess {
  id: string;
  dependencies: AppDependencies;
  /** Afterwards no timer of this run fires and no storage call settles, as in a killed process. */
  kill(): void;
}

function guardClock(clock: Clock, isAlive: () => boolean): Clock {
  return {
    getEpochMs: () => clock.getEpochMs(),
    getMonotonicMs: () => clock.getMonotonicMs(),
    getUtcOffsetMinutes: (epochMs) => clock.getUtcOffsetMinutes(epochMs),
    startTimer: (delayMs, callback) =>
      clock.startTimer(delayMs, () => {
        if (isAlive()) callback();
      }),
  };
}

function guardStore(
  store: KeyValueStore,
  isAlive: () => boolean,
  getFaults: () => StorageFaults,
): KeyValueStore {
  async function runCall<Result>(kind: 'read' | 'write', call: () => Promise<Result>) {
    const faults = getFaults();
    const delayMs = kind === 'read' ? faults.readDelayMs : faults.writeDelayMs;
    const shouldFail = kind === 'read' ? faults.shouldFailReads : faults.shouldFailWrites;
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (!isAlive()) return new Promise<never>(() => undefined);
    if (shouldFail) throw new Error(`Simulated storage ${kind} failure.`);
    return call();
  }

  return {
    getMany: (keys) => runCall('read', () => store.getMany(keys)),
    setMany: (entries) => runCall('write', () => store.setMany(entries)),
    removeMany: (keys) => runCall('write', () => store.removeMany(keys)),
    clear: () => runCall('write', () => store.clear()),
  };
}

export function createAppProcess(
  dependencies: AppDependencies,
  getFaults: () => StorageFaults,
): AppProcess {
  let isAlive = true;
  return {
    id: dependencies.crypto.createUuid(),
    dependencies: {
      ...dependencies,
      clock: guardClock(dependencies.clock, () => isAlive),
      keyValueStore: guardStore(dependencies.keyValueStore, () => isAlive, getFaults),
    },
    kill() {
      isAlive = false;
    },
  };
}
