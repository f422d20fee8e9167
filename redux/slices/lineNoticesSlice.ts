import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { LineNotice } from '@/domain/cart/lineNotice';
import { confirmOrder, loadOrderIntoCart, replaceUserData } from '@/redux/actions';
import { clearCart, restoreCart } from '@/redux/slices/cartSlice';

/** Shown in the Cart until dismissed, since a toast is too brief to name the lines. */
export const lineNoticesSlice = createSlice({
  name: 'lineNotices',
  initialState: [] as LineNotice[],
  reducers: {
    dismissLineNotices: () => [],
  },
  extraReducers: (builder) =>
    builder
      .addCase(loadOrderIntoCart, (_notices, { payload }) => payload.notices)
      .addMatcher(isAnyOf(confirmOrder, replaceUserData, clearCart, restoreCart), () => []),
});

export const { dismissLineNotices } = lineNoticesSlice.actions;
