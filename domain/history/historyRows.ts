import { getSiteKey } from '@/domain/history/siteKey';
import type { Order } from '@/domain/orders/order';

/** A month heading holds the first day of its month. */
export type HistoryRow = Order | Date;

export interface SiteSummary {
  siteName: string;
  orderCount: number;
}

/** Puts a heading before the orders of each local month. `orders` is newest first. */
export function insertMonthHeadings(orders: readonly Order[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  // Timestamps compare as text, so a Date is created only when the month changes.
  let monthStart: string | null = null;
  for (const order of orders) {
    if (monthStart === null || order.createdAt < monthStart) {
      const createdAt = new Date(order.createdAt);
      const heading = new Date(createdAt.getFullYear(), createdAt.getMonth(), 1);
      monthStart = heading.toISOString();
      rows.push(heading);
    }
    rows.push(order);
  }
  return rows;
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
