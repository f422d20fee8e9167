import type { UserData } from '@/domain/userData';
import type { KeyValueStore } from '@/services/types';
import { readStorage } from '@/storage/readStorage';
import { StateWriter } from '@/storage/StateWriter';

/** Returns the keys and values that the app's own storage code writes for `data`. */
export async function buildStorageEntries(data: UserData): Promise<[string, string][]> {
  const values = new Map<string, string>();
  const store: KeyValueStore = {
    getAllKeys: async () => [...values.keys()],
    readValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    writeValues: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeValues: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  const content = await readStorage(store);
  if (typeof content === 'string') throw new Error(`readStorage failed: ${content}`);
  await new StateWriter(store, content).save({ ...data, pendingOrder: null }, () => undefined);
  return [...values];
}
