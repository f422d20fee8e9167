import type { Cart } from '@/domain/cart/cart';
import { isOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import type { Order } from '@/domain/orders/order';
import type { UsageStat } from '@/domain/orders/usage';
import type { Settings } from '@/domain/settings/settings';
import type { Supplier } from '@/domain/suppliers/supplier';

/** Everything that a backup holds. Each key is also the name of a Redux slice. */
export interface UserData {
  settings: Settings;
  suppliers: Supplier[];
  usage: UsageStat[];
  cart: Cart;
  /** Own items, and presets that the user edited or hid. */
  items: CatalogItem[];
  /** In the order of confirmation, newest first. */
  orders: Order[];
}

export const DATA_COUNT_NAMES = [
  'orders',
  'ownItems',
  'changedPresets',
  'suppliers',
  'cartLines',
] as const;

export function countUserData(data: UserData): Record<(typeof DATA_COUNT_NAMES)[number], number> {
  const ownItems = data.items.filter(isOwnItem).length;
  return {
    orders: data.orders.length,
    ownItems,
    changedPresets: data.items.length - ownItems,
    suppliers: data.suppliers.length,
    cartLines: data.cart.lines.length,
  };
}
