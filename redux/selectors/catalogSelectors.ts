import { createSelector } from '@reduxjs/toolkit';

import type { Language } from '@/constants/languages';
import { isOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { createItemFinder, listCatalogItems } from '@/domain/catalog/catalogOverlay';
import { rankFrequentUsage } from '@/domain/orders/usage';
import type { UserData } from '@/domain/userData';

// The root reducer uses these selectors, so their state type cannot be derived from it.
type CatalogState = Pick<UserData, 'items' | 'usage'>;

const selectStoredItems = (state: CatalogState): CatalogItem[] => state.items;
const selectLanguageArgument = (_state: CatalogState, language: Language): Language => language;

const selectStoredItemsById = createSelector([selectStoredItems], (items) => {
  const itemsById = new Map<string, CatalogItem>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
});

export const selectItemFinder = createSelector(
  [selectStoredItemsById, selectLanguageArgument],
  createItemFinder,
);

export const selectCatalogItems = createSelector(
  [selectStoredItemsById, selectLanguageArgument],
  listCatalogItems,
);

export const selectOwnItems = createSelector([selectStoredItems], (items) =>
  items.filter(isOwnItem),
);

export const selectFrequentEntries = createSelector(
  [(state: CatalogState) => state.usage, selectItemFinder],
  (usage, findItem) =>
    rankFrequentUsage(usage).flatMap(({ itemId, orderCount }) => {
      const item = findItem(itemId);
      return item ? [{ item, orderCount }] : [];
    }),
);
