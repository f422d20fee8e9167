import { getSiteKey } from '@/domain/history/siteKey';
import type { Order } from '@/domain/orders/order';

/** A month heading holds the first day of its month. */
export type HistoryRow = Order | Date;

export interface SiteSummary {
  siteName: string;
  orderCount: number;
}

/** `start` (inclusive) and `end` (exclusive) are timestamps. */
interface MonthGroup {
  start: string;
  end: string;
  orders: Order[];
}

function createMonthGroup(timestamp: string): MonthGroup {
  const date = new Date(timestamp);
  return {
    start: new Date(date.getFullYear(), date.getMonth(), 1).toISOString(),
    end: new Date(date.getFullYear(), date.getMonth() + 1, 1).toISOString(),
    orders: [],
  };
}

/**
 * Puts a heading before the orders of each local month. `orders` is last sent first, which differs
 * from the order of `createdAt` after the phone's clock was corrected.
 */
export function insertMonthHeadings(orders: readonly Order[]): HistoryRow[] {
  const groupsByStart = new Map<string, MonthGroup>();
  let group: MonthGroup | undefined;
  for (const order of orders) {
    // Timestamps compare as text, so a Date is created only when the month changes.
    if (!group || order.createdAt < group.start || order.createdAt >= group.end) {
      const newGroup = createMonthGroup(order.createdAt);
      group = groupsByStart.get(newGroup.start) ?? newGroup;
      groupsByStart.set(group.start, group);
    }
    group.orders.push(order);
  }
  return [...groupsByStart.values()].flatMap((month) => [new Date(month.start), ...month.orders]);
}

/** Returns each site once, most recently ordered first. `orders` is newest first. */
export function listSites(orders: readonly Order[]): SiteSummary[] {
  const countsByName = new Map<string, number>();
  for (const { siteName } of orders)
    countsByName.set(siteName, (countsByName.get(siteName) ?? 0) + 1);

  const sitesByKey = new Map<string, SiteSummary>();
  for (const [siteName, orderCount] of countsByName) {
    const key = getSiteKey(siteName);
    const site = sitesByKey.get(key) ?? { siteName, orderCount: 0 };
    sitesByKey.set(key, { ...site, orderCount: site.orderCount + orderCount });
  }
  return [...sitesByKey.values()];
}
