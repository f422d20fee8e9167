import type { CatalogItem } from '@/domain/catalog/catalogItem';

import { InvertedIndex, SubstringIndex } from './invertedIndex';
import { getItemTerms } from './itemTerms';
import { FIELD_SCORE } from './scores';

export interface SearchIndex {
  readonly items: readonly CatalogItem[];
  /** The length of the prefix of `items` that is indexed. */
  indexedCount: number;
  readonly terms: SubstringIndex;
  readonly headNouns: SubstringIndex;
  readonly dimensions: InvertedIndex;
  readonly partNumberSequences: InvertedIndex;
  readonly compactPartNumbers: InvertedIndex;
  readonly partNumberFragments: SubstringIndex;
}

/** Returns an index over `items` with nothing indexed yet; see `extendSearchIndex`. */
export function createSearchIndex(items: readonly CatalogItem[]): SearchIndex {
  return {
    items,
    indexedCount: 0,
    terms: new SubstringIndex(),
    headNouns: new SubstringIndex(),
    dimensions: new InvertedIndex(),
    partNumberSequences: new InvertedIndex(),
    compactPartNumbers: new InvertedIndex(),
    partNumberFragments: new SubstringIndex(),
  };
}

function addItem(searchIndex: SearchIndex, item: CatalogItem, itemIndex: number): void {
  const itemTerms = getItemTerms(item);
  const { terms, headNouns, dimensions } = searchIndex;
  for (const term of itemTerms.nameTerms) terms.addPosting(term, itemIndex, FIELD_SCORE.name);
  for (const term of itemTerms.aliasTerms) terms.addPosting(term, itemIndex, FIELD_SCORE.alias);
  for (const term of itemTerms.specTerms) terms.addPosting(term, itemIndex, FIELD_SCORE.spec);
  for (const noun of itemTerms.headNouns) headNouns.addPosting(noun, itemIndex);
  for (const key of itemTerms.dimensionKeys) dimensions.addPosting(key, itemIndex);
  searchIndex.partNumberSequences.addPosting(itemTerms.partNumberSequenceKey, itemIndex);
  searchIndex.compactPartNumbers.addPosting(itemTerms.compactPartNumber, itemIndex);
  if (itemTerms.isFoundByFragment) {
    searchIndex.partNumberFragments.addPosting(itemTerms.compactPartNumber, itemIndex);
  }
}

/** Indexes up to `itemCount` more items. Returns true once every item is indexed. */
export function extendSearchIndex(searchIndex: SearchIndex, itemCount: number): boolean {
  const { items, indexedCount } = searchIndex;
  for (const item of items.slice(indexedCount, indexedCount + itemCount)) {
    addItem(searchIndex, item, searchIndex.indexedCount);
    searchIndex.indexedCount += 1;
  }
  return searchIndex.indexedCount === items.length;
}

export function buildSearchIndex(items: readonly CatalogItem[]): SearchIndex {
  const searchIndex = createSearchIndex(items);
  extendSearchIndex(searchIndex, items.length);
  return searchIndex;
}
