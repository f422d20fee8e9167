import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import type { LineNotice } from '@/domain/cart/lineNotice';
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
import { suppliersSlice } from '@/redux/slices/suppliersSlice';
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

/** Keeps the cart consistent with the catalogue within the action that changes either. */
export function rootReducer(
  previousState: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  const state = reduceSlices(previousState, action);
  const needsCheck =
    checkCartLines.match(action) ||
    state.items !== previousState?.items ||
    state.cart.lines !== previousState.cart?.lines;
  return needsCheck ? removeStaleCartLines(state) : state;
}
