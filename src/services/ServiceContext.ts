import type { Mutex } from 'async-mutex';

import { createTimestamp, type Timestamp } from '../domain/timestamp';
import type { Clock } from '../platform/interfaces';
import type { Database } from '../storage/Database';
import type { ShopStore } from '../storage/ShopState';
import type { AppDependencies } from './AppDependencies';
import type { IdleLock } from './auth/IdleLock';

/** What every service is constructed with. */
export interface ServiceContext extends AppDependencies {
  database: Database;
  store: ShopStore;
  /** Held by `runTillOperation`. */
  tillMutex: Mutex;
  idleLock: IdleLock;
}

export function getCurrentTimestamp(clock: Clock): Timestamp {
  return createLocalTimestamp(clock, clock.getEpochMs());
}

export function createLocalTimestamp(clock: Clock, epochMs: number): Timestamp {
  return createTimestamp(epochMs, clock.getUtcOffsetMinutes(epochMs));
}
