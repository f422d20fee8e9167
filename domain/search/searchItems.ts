import type { CatalogItem } from '@/domain/catalog/catalogItem';

import { parseQuery } from './parseQuery';
import { rankItems } from './rankItems';
import { extendSearchIndex, type SearchIndex } from './searchIndex';
import { listUnfinishedVariants, removePendingRomaji } from './unfinishedInput';

export {
  buildSearchIndex,
  createSearchIndex,
  extendSearchIndex,
  type SearchIndex,
} from './searchIndex';

/** Longer than an item's name, part number and specification together. */
const MAX_QUERY_LENGTH = 300;

function findMatches(searchIndex: SearchIndex, query: string): CatalogItem[] {
  const { items } = searchIndex;
  const { clauses, hasDesignation } = parseQuery(searchIndex, query);
  if (clauses.length === 0) return items.slice();

  const results = rankItems(items, clauses, ['essential', 'descriptive']);
  return results.length === 0 && hasDesignation
    ? rankItems(items, clauses, ['essential'])
    : results;
}

/**
 * Returns the items that match `query`, best match first; for a blank `query`, all items in
 * order. Completes `searchIndex` if it is unfinished. `docs/search.md` states the rules.
 */
export function searchItems(searchIndex: SearchIndex, query: string): CatalogItem[] {
  const { items } = searchIndex;
  const text = query.trim().slice(0, MAX_QUERY_LENGTH);
  if (text === '') return items.slice();

  extendSearchIndex(searchIndex, items.length);
  const enteredText = removePendingRomaji(text);
  for (const variant of [enteredText, ...listUnfinishedVariants(enteredText)]) {
    const results = findMatches(searchIndex, variant);
    if (results.length > 0) return results;
  }
  return [];
}
