import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Order } from '@/domain/orders/order';
import { appendLoadedOrders, confirmOrder, replaceUserData } from '@/redux/actions';

// These reducers read `original(orders)`: iterating the draft would create a proxy per order.

type IndexedOrder = { order: Order; index: number };

function insertOrder(orders: Order[], { order, index }: IndexedOrder): Order[] {
  const otherOrders = original(orders).filter(({ id }) => id !== order.id);
  otherOrders.splice(index, 0, order);
  return otherOrders;
}

export const ordersSlice = createSlice({
  name: 'orders',
  initialState: [] as Order[],
  reducers: {
    deleteOrder(orders, { payload }: PayloadAction<IndexedOrder>) {
      return original(orders).filter(({ id }) => id !== payload.order.id);
    },
    restoreOrder(orders, { payload }: PayloadAction<IndexedOrder>) {
      return insertOrder(orders, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(confirmOrder, (orders, { payload: order }) =>
        insertOrder(orders, { order, index: 0 }),
      )
      .addCase(appendLoadedOrders, (orders, { payload }) => original(orders).concat(payload))
      .addCase(replaceUserData, (_orders, { payload }) => payload.orders),
});

export const { deleteOrder, restoreOrder } = ordersSlice.actions;
