import type { Order } from '@/domain/orders/order';
import { foldText, tokenizeText, type Token } from '@/domain/search/tokenizeText';

import { getIndexedOrder, matchEntries, type IndexedOrder } from './orderIndex';
import { getSiteKey } from './siteKey';

/** Each token takes one bit of a 32-bit mask. */
const MAX_TOKEN_COUNT = 30;

function filterBySitePrefix(orders: readonly IndexedOrder[], query: string): IndexedOrder[] {
  const prefix = getSiteKey(query);
  return orders.filter(({ siteKey }) => siteKey.startsWith(prefix));
}

function filterByTokens(
  orders: readonly IndexedOrder[],
  tokens: readonly Token[],
  isUnfinished: boolean,
): IndexedOrder[] {
  const masks = matchEntries(tokens, isUnfinished);
  const fullMask = (1 << tokens.length) - 1;
  return orders.filter(({ headerId, lineIds }) => {
    const headerMask = masks[headerId] ?? 0;
    return lineIds.some((lineId) => (headerMask | (masks[lineId] ?? 0)) === fullMask);
  });
}

/** Prepares `orders` for `searchOrders`, which otherwise does so on the first keystroke. */
export function indexOrders(orders: readonly Order[]): void {
  orders.forEach(getIndexedOrder);
}

/**
 * Returns the orders whose site or supplier, together with one line, matches every token. Lines do
 * not combine, so `VVF 2.0` does not match an order for VVF1.6 and IV2.0.
 */
export function searchOrders(orders: readonly Order[], query: string): Order[] {
  const tokens = tokenizeText(foldText(query)).slice(0, MAX_TOKEN_COUNT);
  if (tokens.length === 0) return orders.slice();
  const indexedOrders = orders.map(getIndexedOrder);

  // Word by word, `Block A` would also match an order for Block B that holds an adapter.
  let results = tokens.length > 1 ? filterBySitePrefix(indexedOrders, query) : [];
  if (results.length === 0) results = filterByTokens(indexedOrders, tokens, false);
  if (results.length === 0 && tokens[tokens.length - 1]?.kind === 'number') {
    results = filterByTokens(indexedOrders, tokens, true);
  }
  return results.map(({ order }) => order);
}
