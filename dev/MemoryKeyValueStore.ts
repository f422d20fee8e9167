import type { KeyValueStore } from '@/services/types';

export type StorageEntries = [key: string, value: string][];

/** Does no I/O, so a benchmark on it measures only the app's JavaScript. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly readKeys: string[] = [];
  readonly writtenKeys: string[] = [];
  readonly values: Map<string, string>;

  constructor(entries: StorageEntries) {
    this.values = new Map(entries);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async readValues(keys: readonly string[]): Promise<(string | null)[]> {
    this.readKeys.push(...keys);
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async writeValues(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) {
      this.writtenKeys.push(key);
      this.values.set(key, value);
    }
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }
}
