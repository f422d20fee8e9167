import type { CatalogItem } from '@/domain/catalog/catalogItem';

import { parseQuery } from './parseQuery';
import { rankItems } from './rankItems';
import { extendSearchIndex, type SearchIndex } from './searchIndex';

export {
  buildSearchIndex,
  createSearchIndex,
  extendSearchIndex,
  type SearchIndex,
} from './searchIndex';

/**
 * Returns the items that match `query`, best match first; for a blank `query`, all items in
 * order. Completes `searchIndex` if it is unfinished. `docs/search.md` states the rules.
 */
export function searchItems(searchIndex: SearchIndex, query: string): CatalogItem[] {
  const { items } = searchIndex;
  if (query.trim() === '') return items.slice();

  extendSearchIndex(searchIndex, items.length);
  const { clauses, hasDesignation } = parseQuery(searchIndex, query);
  if (clauses.length === 0) return items.slice();

  const results = rankItems(items, clauses, ['essential', 'descriptive']);
  return results.length === 0 && hasDesignation
    ? rankItems(items, clauses, ['essential'])
    : results;
}
