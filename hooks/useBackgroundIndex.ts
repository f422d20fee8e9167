import { useEffect, useState } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { indexOrders } from '@/domain/history/searchOrders';
import type { Order } from '@/domain/orders/order';
import {
  createSearchIndex,
  extendSearchIndex,
  type SearchIndex,
} from '@/domain/search/searchItems';

/** Half a frame. A phone runs timers once a frame, so smaller tasks would only delay the index. */
const TASK_DURATION_MS = 8;
const RECORDS_PER_STEP = 10;

/**
 * Calls `runStep` in short tasks until it returns true, then calls `onComplete`. Returns a function
 * that cancels both.
 */
function runInSteps(runStep: (stepIndex: number) => boolean, onComplete: () => void): () => void {
  let stepIndex = 0;
  let timeout = setTimeout(runTask);

  function runTask(): void {
    const deadline = performance.now() + TASK_DURATION_MS;
    do {
      if (runStep(stepIndex++)) return onComplete();
    } while (performance.now() < deadline);
    timeout = setTimeout(runTask);
  }

  return () => clearTimeout(timeout);
}

/**
 * Indexes `items` in the background, and returns the latest complete index, or null before the
 * first. Searching an incomplete index would block input until it is complete.
 */
export function useSearchIndex(items: CatalogItem[]): SearchIndex | null {
  const [completeIndex, setCompleteIndex] = useState<SearchIndex | null>(null);
  useEffect(() => {
    const searchIndex = createSearchIndex(items);
    return runInSteps(
      () => extendSearchIndex(searchIndex, RECORDS_PER_STEP),
      () => setCompleteIndex(searchIndex),
    );
  }, [items]);
  return completeIndex;
}

/** Indexes `orders` in the background, and returns the latest list that is completely indexed. */
export function useIndexedOrders(orders: readonly Order[]): readonly Order[] {
  const [indexedOrders, setIndexedOrders] = useState<readonly Order[]>([]);
  useEffect(() => {
    function indexStep(stepIndex: number): boolean {
      const endIndex = (stepIndex + 1) * RECORDS_PER_STEP;
      indexOrders(orders.slice(endIndex - RECORDS_PER_STEP, endIndex));
      return endIndex >= orders.length;
    }
    return runInSteps(indexStep, () => setIndexedOrders(orders));
  }, [orders]);
  return indexedOrders;
}
