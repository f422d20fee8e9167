import { checkCartLines } from '@/redux/actions';
import { startPersistence, type Persistence } from '@/redux/persistence';
import { createAppStore, type AppStore } from '@/redux/store';

import type { Services } from '@/services/types';
import { joinNamedValues } from '@/storage/namedValues';
import { readStorage, type LoadFailure } from '@/storage/readStorage';

export type OpenStoreResult = { status: 'opened'; store: AppStore } | { status: LoadFailure };

/** Resolves before any order is read. When loading fails, nothing is written. It never rejects. */
export async function openStore(services: Services): Promise<OpenStoreResult> {
  const content = await readStorage(services.keyValueStore);
  if (typeof content === 'string') return { status: content };

  // The store and its persistence each need the other, so thunks get a delegate.
  const persistence: Persistence = {
    flush: (onProgress) => startedPersistence.flush(onProgress),
    waitForOrders: () => startedPersistence.waitForOrders(),
  };
  const store = createAppStore({ services, persistence }, joinNamedValues(content.values));
  const startedPersistence = startPersistence(store, services.keyValueStore, content);
  store.dispatch(checkCartLines());
  return { status: 'opened', store };
}
