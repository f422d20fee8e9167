import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Order } from '@/domain/orders/order';
import { confirmOrder, replaceUserData } from '@/redux/actions';

/** The order that awaits an answer to "Did you send it?". */
export const pendingOrderSlice = createSlice({
  name: 'pendingOrder',
  initialState: null as Order | null,
  reducers: {
    setPendingOrder(_pendingOrder, { payload }: PayloadAction<Order | null>) {
      return payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(confirmOrder, replaceUserData), () => null),
});

export const { setPendingOrder } = pendingOrderSlice.actions;
