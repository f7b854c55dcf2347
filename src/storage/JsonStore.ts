import type { z } from 'zod';

import { AppError } from '../domain/AppError';
import { splitIntoChunks } from '../domain/collections';
import { parseJson } from '../domain/json';
import { MAX_BATCH_KEY_COUNT, type KeyValueStore } from '../platform/interfaces';

/** Derived data that is not valid JSON. `Database` responds by rebuilding it. */
export class CorruptDerivedDataError extends Error {
  constructor(readonly keys: string[]) {
    super(`The derived values under these keys are not valid JSON: ${keys.join(', ')}`);
  }
}

export type RecordEntries = Map<string, unknown>;

/** JSON values over a `KeyValueStore`. It reports a failure of that store as `storage_failure`. */
export class JsonStore {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly reportUnreadableKey: (key: string) => void,
  ) {}

  /** Returns the stored text of each key, in order. */
  async readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    const texts: (string | null)[] = [];
    for (const batch of splitIntoChunks(keys, MAX_BATCH_KEY_COUNT)) {
      const values = await this.keyValueStore.getMany(batch).catch((cause: unknown) => {
        throw new AppError('storage_failure', 'Couldn’t read this device’s storage. Try again.', {
          cause,
        });
      });
      for (const key of batch) texts.push(values[key] ?? null);
    }
    return texts;
  }

  /** Returns null for a missing or deleted record, and for an unreadable one, which it reports. */
  async readRecords<Value>(
    keys: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | null)[]> {
    const texts = await this.readTexts(keys);
    return keys.map((key, index) => this.parseRecord(key, texts[index] ?? null, schema));
  }

  parseRecord<Value>(key: string, text: string | null, schema: z.ZodType<Value>): Value | null {
    if (text === null) return null;
    try {
      const value: unknown = JSON.parse(text);
      return value === null ? null : schema.parse(value);
    } catch {
      this.reportUnreadableKey(key);
      return null;
    }
  }

  /** Derived data is not validated: it is read in bulk, and it can be rebuilt. */
  async readDerived<Value>(keys: readonly string[]): Promise<(Value | null)[]> {
    const texts = await this.readTexts(keys);
    const values = texts.map((text) => (text === null ? null : parseJson(text)));
    const corruptKeys = keys.filter((_, index) => values[index] === undefined);
    if (corruptKeys.length > 0) throw new CorruptDerivedDataError(corruptKeys);
    return values as (Value | null)[];
  }

  /** Writes all entries or none. */
  async writeAtomically(entries: Iterable<[string, unknown]>): Promise<void> {
    const texts: Record<string, string> = {};
    for (const [key, value] of entries) texts[key] = JSON.stringify(value);
    await this.keyValueStore.setMany(texts).catch(throwWriteFailure);
  }

  /** Accepts any number of entries. An interruption can leave some of them unwritten. */
  async writeInBatches(entries: RecordEntries): Promise<void> {
    for (const batch of splitIntoChunks([...entries], MAX_BATCH_KEY_COUNT))
      await this.writeAtomically(batch);
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    for (const batch of splitIntoChunks(keys, MAX_BATCH_KEY_COUNT))
      await this.keyValueStore.removeMany(batch).catch(throwWriteFailure);
  }

  async clear(): Promise<void> {
    await this.keyValueStore.clear().catch(throwWriteFailure);
  }
}

function throwWriteFailure(cause: unknown): never {
  throw new AppError(
    'storage_failure',
    'Couldn’t save. Check that this device has free space, then try again.',
    { cause },
  );
}
