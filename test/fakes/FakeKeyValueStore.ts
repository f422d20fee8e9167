import type { KeyValueStore } from '@/services/types';
import { countUtf8Bytes } from '@/domain/text/countUtf8Bytes';

/** Android writes a larger value, but fails every read that includes it. */
export const MAX_READABLE_BYTES = 2_000_000;

/** An in-memory store with the faults of both platforms. It changes one key at a time, as iOS does. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  /** Every key passed to `readValues`, in call order. */
  readonly readKeys: string[] = [];
  /** Every key that was written or removed, in the order of the changes. */
  readonly changedKeys: string[] = [];

  failReads = false;
  /** Fails every write and removal. */
  failWrites = false;
  /** The number of key changes that succeed before all further ones fail. */
  remainingChangeCount = Infinity;
  /** A change that reports failure is applied nevertheless. */
  applyFailedChanges = false;
  /** The keys of one call are changed last to first. */
  reverseKeyOrder = false;
  /** The disk size: a write that takes the total length of the values past it fails. */
  capacity = Infinity;
  /** Runs after each key change. `clone()` then returns what a kill at that point leaves. */
  onChange: (() => void) | null = null;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.values = new Map(entries);
  }

  /** Returns a store with the same values and no faults, as the next launch finds it. */
  clone(): FakeKeyValueStore {
    return new FakeKeyValueStore(this.values);
  }

  measureTotalLength(): number {
    return [...this.values.values()].reduce((total, value) => total + value.length, 0);
  }

  async getAllKeys(): Promise<string[]> {
    if (this.failReads) throw new Error('Injected read failure');
    return [...this.values.keys()];
  }

  async readValues(keys: readonly string[]): Promise<(string | null)[]> {
    this.readKeys.push(...keys);
    if (this.failReads) throw new Error('Injected read failure');
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (value !== null && countUtf8Bytes(value) >= MAX_READABLE_BYTES) {
        throw new Error(`The value of ${key} exceeds MAX_READABLE_BYTES`);
      }
      return value;
    });
  }

  writeValues(entries: readonly (readonly [key: string, value: string])[]): Promise<void> {
    return this.changeValues([...entries]);
  }

  removeValues(keys: readonly string[]): Promise<void> {
    return this.changeValues(keys.map((key) => [key, null]));
  }

  private async changeValues(changes: (readonly [string, string | null])[]): Promise<void> {
    for (const [key, value] of this.reverseKeyOrder ? changes.reverse() : changes) {
      await Promise.resolve();
      if (value !== null && this.exceedsCapacity(key, value)) throw new Error('Disk full');
      const isFailing = this.failWrites || this.remainingChangeCount <= 0;
      this.remainingChangeCount -= 1;
      if (!isFailing || this.applyFailedChanges) this.applyChange(key, value);
      if (isFailing) throw new Error(`Injected write failure for ${key}`);
    }
  }

  private exceedsCapacity(key: string, value: string): boolean {
    if (this.capacity === Infinity) return false;
    const growth = value.length - (this.values.get(key)?.length ?? 0);
    return this.measureTotalLength() + growth > this.capacity;
  }

  private applyChange(key: string, value: string | null): void {
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
    this.changedKeys.push(key);
    this.onChange?.();
  }
}
