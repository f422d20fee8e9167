import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { isOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { deleteItem, replaceUserData } from '@/redux/actions';

// These reducers read `original(items)`: iterating the draft would create a proxy per item.

function upsertItems(items: CatalogItem[], changedItems: readonly CatalogItem[]): CatalogItem[] {
  const itemsById = new Map<string, CatalogItem>();
  for (const item of original(items).concat(changedItems)) itemsById.set(item.id, item);
  return [...itemsById.values()];
}

function omitItem(items: CatalogItem[], itemId: string): CatalogItem[] {
  return original(items).filter((item) => item.id !== itemId);
}

export const itemsSlice = createSlice({
  name: 'items',
  initialState: [] as CatalogItem[],
  reducers: {
    saveItem(items, { payload }: PayloadAction<{ item: CatalogItem; addsToCart?: boolean }>) {
      return upsertItems(items, [payload.item]);
    },
    importItems(items, { payload: importedItems }: PayloadAction<CatalogItem[]>) {
      return upsertItems(items, importedItems);
    },
    restorePreset(items, { payload: editedItem }: PayloadAction<CatalogItem>) {
      return omitItem(items, editedItem.id);
    },
    resetPresets(items) {
      return original(items).filter(isOwnItem);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(replaceUserData, (_items, { payload }) => payload.items)
      .addCase(deleteItem, (items, { payload: item }) =>
        isOwnItem(item)
          ? omitItem(items, item.id)
          : upsertItems(items, [{ ...item, hidden: true }]),
      ),
});

export const { saveItem, importItems, restorePreset, resetPresets } = itemsSlice.actions;
