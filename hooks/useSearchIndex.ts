import { useEffect, useMemo } from 'react';

import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { indexOrders } from '@/domain/history/searchOrders';
import type { Order } from '@/domain/orders/order';
import {
  createSearchIndex,
  extendSearchIndex,
  type SearchIndex,
} from '@/domain/search/searchItems';

const RECORDS_PER_TASK = 25;

/** Calls `runStep` in separate tasks until it returns true. Returns a function that cancels it. */
function runInSteps(runStep: (stepIndex: number) => boolean): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleStep(stepIndex: number): void {
    timeout = setTimeout(() => runStep(stepIndex) || scheduleStep(stepIndex + 1));
  }
  scheduleStep(0);
  return () => clearTimeout(timeout);
}

/** Indexes `items` in the background. A search that comes earlier completes the index itself. */
export function useSearchIndex(items: CatalogItem[]): SearchIndex {
  const searchIndex = useMemo(() => createSearchIndex(items), [items]);
  useEffect(
    () => runInSteps(() => extendSearchIndex(searchIndex, RECORDS_PER_TASK)),
    [searchIndex],
  );
  return searchIndex;
}

/** Indexes `orders` in the background, so that the first History keystroke is fast. */
export function useOrderIndexing(orders: readonly Order[]): void {
  useEffect(
    () =>
      runInSteps((stepIndex) => {
        const endIndex = (stepIndex + 1) * RECORDS_PER_TASK;
        indexOrders(orders.slice(endIndex - RECORDS_PER_TASK, endIndex));
        return endIndex >= orders.length;
      }),
    [orders],
  );
}
