/** Events that more than one slice handles. */

import { createAction } from '@reduxjs/toolkit';

import type { Cart } from '@/domain/cart/cart';
import type { LineNotice } from '@/domain/cart/lineNotice';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import type { Order } from '@/domain/orders/order';
import type { UserData } from '@/domain/userData';

export const confirmOrder = createAction<Order>('confirmOrder');
export const appendLoadedOrders = createAction<Order[]>('appendLoadedOrders');
export const replaceUserData = createAction<UserData>('replaceUserData');

/** Hides a preset or removes an own item. */
export const deleteItem = createAction<CatalogItem>('deleteItem');

export const loadOrderIntoCart = createAction<{
  cart: Cart;
  notices: LineNotice[];
  /** For Undo; null when the cart had no lines. */
  previousCart: Cart | null;
}>('loadOrderIntoCart');

/** Runs the check of `removeStaleCartLines` on a state that came from storage. */
export const checkCartLines = createAction('checkCartLines');
