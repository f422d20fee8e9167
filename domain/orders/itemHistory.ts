import type { CatalogItem } from '@/domain/catalog/catalogItem';
import type { Order, OrderLine } from '@/domain/orders/order';

export interface ItemOrder {
  order: Order;
  line: OrderLine;
}

/** Returns up to `maxCount` orders that hold the item, in the sequence of `orders`. */
export function listItemOrders(
  orders: readonly Order[],
  itemId: string,
  maxCount: number,
): ItemOrder[] {
  const itemOrders: ItemOrder[] = [];
  for (const order of orders) {
    if (itemOrders.length >= maxCount) break;
    const line = order.lines.find((candidate) => candidate.itemId === itemId);
    if (line) itemOrders.push({ order, line });
  }
  return itemOrders;
}

/** Returns the item's quantity in its newest order, unless that was in another unit. */
export function findLastQuantity(orders: readonly Order[], item: CatalogItem): number | undefined {
  const line = listItemOrders(orders, item.id, 1)[0]?.line;
  return line?.unit === item.unit ? line.qty : undefined;
}
