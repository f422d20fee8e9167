import type { Dispatch } from '@reduxjs/toolkit';

import { appendLoadedOrders } from '@/redux/actions';
import {
  failOrderLoad,
  finishOrderLoad,
  reportDamagedKeys,
  reportWriteFailure,
  reportWriteSuccess,
} from '@/redux/slices/storageStatusSlice';
import type { KeyValueStore } from '@/services/types';
import { splitIntoBatches, yieldToEventLoop, type ProgressListener } from '@/storage/batches';
import type { StoredState } from '@/storage/namedValues';
import { readOrders, type DamagedValue, type StorageContent } from '@/storage/readStorage';
import { StateWriter } from '@/storage/StateWriter';
import { createWriteQueue } from '@/storage/writeQueue';

const ORDER_BATCH_SIZE = 100;

const STORED_SLICES: readonly (keyof StoredState)[] = [
  'settings',
  'suppliers',
  'usage',
  'cart',
  'items',
  'orders',
  'pendingOrder',
];

export interface Persistence {
  /** Stores all unsaved changes. Resolves with false when a write fails; never rejects. */
  flush(onProgress?: ProgressListener): Promise<boolean>;
  /** Resolves with true when all orders are in the state, or with false when a read failed. */
  waitForOrders(): Promise<boolean>;
}

interface PersistedStore {
  getState(): StoredState & { storageStatus: { hasWriteFailure: boolean } };
  dispatch: Dispatch;
  subscribe(listener: () => void): unknown;
}

/** Saves every later change of `store`, which must hold `content`, and loads the orders into it. */
export function startPersistence(
  store: PersistedStore,
  keyValueStore: KeyValueStore,
  content: StorageContent,
): Persistence {
  const writer = new StateWriter(keyValueStore, content);
  const progressListeners = new Set<ProgressListener>();

  const requestSave = createWriteQueue(async () => {
    try {
      await writer.save(store.getState(), (fraction) =>
        progressListeners.forEach((listener) => listener(fraction)),
      );
    } catch {
      store.dispatch(reportWriteFailure());
      return false;
    }
    if (store.getState().storageStatus.hasWriteFailure) store.dispatch(reportWriteSuccess());
    return true;
  });

  function reportDamage(damagedValues: readonly DamagedValue[]): void {
    if (damagedValues.length === 0) return;
    store.dispatch(reportDamagedKeys(damagedValues.map(({ key }) => key)));
    void requestSave();
  }

  async function loadOrders(): Promise<boolean> {
    const newestFirst = [...content.manifest.orderSequences].reverse();
    for (const sequences of splitIntoBatches(newestFirst, ORDER_BATCH_SIZE)) {
      await yieldToEventLoop();
      const batch = await readOrders(keyValueStore, sequences).catch(() => null);
      if (batch === null) {
        store.dispatch(failOrderLoad());
        return false;
      }
      // No save may start between these two calls: it would treat the batch as deleted.
      writer.registerLoadedOrders(batch);
      store.dispatch(
        appendLoadedOrders([...batch.orderBySequence.values()].filter((order) => order !== null)),
      );
      reportDamage(batch.damagedValues);
    }
    store.dispatch(finishOrderLoad());
    return true;
  }

  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChange = STORED_SLICES.some((name) => state[name] !== previousState[name]);
    previousState = state;
    if (hasChange) void requestSave();
  });

  reportDamage(content.damagedValues);
  // A fresh install creates its keys now, so that the first stepper tap also writes one key.
  void requestSave();
  const orderLoad = loadOrders();

  return {
    async flush(onProgress) {
      if (onProgress) progressListeners.add(onProgress);
      const isSaved = await requestSave();
      if (onProgress) progressListeners.delete(onProgress);
      return isSaved;
    },
    waitForOrders: () => orderLoad,
  };
}
