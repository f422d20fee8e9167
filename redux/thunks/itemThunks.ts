import { nanoid } from '@reduxjs/toolkit';

import {
  createOwnItem,
  isOwnItem,
  type CatalogItem,
  type ItemFields,
} from '@/domain/catalog/catalogItem';
import { saveItem } from '@/redux/slices/itemsSlice';
import type { AppThunk } from '@/redux/store';

export function addOwnItem(fields: ItemFields, addsToCart: boolean): AppThunk {
  return (dispatch) => {
    dispatch(
      saveItem({ item: createOwnItem(fields, nanoid(), new Date().toISOString()), addsToCart }),
    );
  };
}

/** An edited preset is stored as a whole copy, which no later bundled catalog changes. */
export function updateItem(item: CatalogItem, fields: ItemFields): AppThunk {
  return (dispatch) => {
    const updatedAt = new Date().toISOString();
    dispatch(
      saveItem({ item: { ...item, ...fields, editedFromPreset: !isOwnItem(item), updatedAt } }),
    );
  };
}
