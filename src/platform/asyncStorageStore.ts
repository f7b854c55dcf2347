import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './interfaces';

/**
 * A named database is SQLite on both platforms, with atomic batches and no size cap.
 * The package's default export has neither guarantee.
 */
export function createAsyncStorageStore(databaseName: string): KeyValueStore {
  return createAsyncStorage(databaseName);
}
