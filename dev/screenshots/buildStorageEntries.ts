import { MemoryKeyValueStore, type StorageEntries } from '@/dev/MemoryKeyValueStore';
import type { UserData } from '@/domain/userData';
import { readStorage } from '@/storage/readStorage';
import { StateWriter } from '@/storage/StateWriter';

/** Returns the keys and values that the app's own storage code writes for `data`. */
export async function buildStorageEntries(data: UserData): Promise<StorageEntries> {
  const store = new MemoryKeyValueStore([]);
  const content = await readStorage(store);
  if (typeof content === 'string') throw new Error(`readStorage failed: ${content}`);
  await new StateWriter(store, content).save({ ...data, pendingOrder: null }, () => undefined);
  return [...store.values];
}
