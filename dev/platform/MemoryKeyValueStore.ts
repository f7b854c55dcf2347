import { MAX_BATCH_KEY_COUNT, type KeyValueStore } from '../../src/platform/interfaces';

function assertBatchSize(keyCount: number): void {
  if (keyCount > MAX_BATCH_KEY_COUNT) {
    throw new Error(`A batch of ${keyCount} keys exceeds the limit of ${MAX_BATCH_KEY_COUNT}.`);
  }
}

export class MemoryKeyValueStore implements KeyValueStore {
  /** The raw contents. Tests read, replace and corrupt entries through this map. */
  readonly values: Map<string, string>;
  /** While true, `setMany`, `removeMany` and `clear` reject and change nothing. */
  shouldFailWrites = false;
  /** While true, `getMany` rejects. */
  shouldFailReads = false;

  constructor(initialValues: Iterable<[string, string]> = []) {
    this.values = new Map(initialValues);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertBatchSize(keys.length);
    if (this.shouldFailReads) throw new Error('Simulated storage read failure.');
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const pairs = Object.entries(entries);
    assertBatchSize(pairs.length);
    this.assertWritable();
    for (const [key, value] of pairs) this.values.set(key, value);
  }

  async removeMany(keys: string[]): Promise<void> {
    assertBatchSize(keys.length);
    this.assertWritable();
    for (const key of keys) this.values.delete(key);
  }

  async clear(): Promise<void> {
    this.assertWritable();
    this.values.clear();
  }

  private assertWritable(): void {
    if (this.shouldFailWrites) throw new Error('Simulated storage write failure.');
  }
}
