import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import type { LineNotice } from '@/domain/cart/lineNotice';
import { resolveSupplier } from '@/domain/cart/resolveDelivery';
import type { Supplier } from '@/domain/suppliers/supplier';
import { checkCartLines } from '@/redux/actions';
import { selectItemFinder } from '@/redux/selectors/catalogSelectors';
import { cartSlice } from '@/redux/slices/cartSlice';
import { itemsSlice } from '@/redux/slices/itemsSlice';
import { lineNoticesSlice } from '@/redux/slices/lineNoticesSlice';
import { ordersSlice } from '@/redux/slices/ordersSlice';
import { pendingOrderSlice } from '@/redux/slices/pendingOrderSlice';
import { sentPromptSlice } from '@/redux/slices/sentPromptSlice';
import { settingsSlice } from '@/redux/slices/settingsSlice';
import { storageStatusSlice } from '@/redux/slices/storageStatusSlice';
import { saveSupplier, suppliersSlice } from '@/redux/slices/suppliersSlice';
import { toastSlice } from '@/redux/slices/toastSlice';
import { usageSlice } from '@/redux/slices/usageSlice';

const reduceSlices = combineSlices(
  cartSlice,
  itemsSlice,
  lineNoticesSlice,
  ordersSlice,
  pendingOrderSlice,
  sentPromptSlice,
  settingsSlice,
  storageStatusSlice,
  suppliersSlice,
  toastSlice,
  usageSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Removes and reports each cart line whose item is gone or is now sold in another unit. */
function removeStaleCartLines(state: RootState): RootState {
  // An item's unit and part number are the same in both languages.
  const findItem = selectItemFinder(state, 'en');
  const staleLines = state.cart.lines.filter((line) => findItem(line.itemId)?.unit !== line.unit);
  if (staleLines.length === 0) return state;

  const notices = staleLines.map(({ itemId }): LineNotice => {
    const item = findItem(itemId);
    return { partNumber: item?.partNumber ?? '', reason: item ? 'unitChanged' : 'itemDeleted' };
  });
  return {
    ...state,
    cart: { ...state.cart, lines: state.cart.lines.filter((line) => !staleLines.includes(line)) },
    lineNotices: [...state.lineNotices, ...notices],
    toast: { key: 'staleLinesRemoved', count: staleLines.length, isWarning: true },
  };
}

/** Keeps the recipient of an order in progress when another supplier becomes the default. */
function keepCartSupplier(state: RootState, previousSuppliers: Supplier[]): RootState {
  const { lines, header } = state.cart;
  const supplierId = resolveSupplier(header, previousSuppliers)?.id;
  const hasChanged = supplierId !== resolveSupplier(header, state.suppliers)?.id;
  if (lines.length === 0 || supplierId === undefined || !hasChanged) return state;
  return {
    ...state,
    cart: { lines, header: { ...header, prefill: { supplierId, destination: '' } } },
  };
}

/** Keeps the cart consistent with the catalog and the suppliers, within the action that changes them. */
export function rootReducer(
  previousState: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  if (saveSupplier.match(action)) return keepCartSupplier(state, previousState?.suppliers ?? []);
  const needsCheck =
    checkCartLines.match(action) ||
    state.items !== previousState?.items ||
    state.cart.lines !== previousState.cart?.lines;
  return needsCheck ? removeStaleCartLines(state) : state;
}
