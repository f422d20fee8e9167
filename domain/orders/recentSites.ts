import { getSiteKey } from '@/domain/history/siteKey';
import type { Order } from '@/domain/orders/order';

export type RecentSite = Pick<Order, 'siteName' | 'supplierId' | 'destination'>;

const SCANNED_ORDER_COUNT = 100;
const MAX_RECENT_SITES = 8;

/** `orders` is newest first. A pick-up has no destination, so an older delivery supplies it. */
export function listRecentSites(orders: readonly Order[]): RecentSite[] {
  const sitesByKey = new Map<string, RecentSite>();
  for (const { siteName, supplierId, destination } of orders.slice(0, SCANNED_ORDER_COUNT)) {
    const key = getSiteKey(siteName);
    const site = sitesByKey.get(key) ?? { siteName, supplierId, destination };
    sitesByKey.set(key, { ...site, destination: site.destination || destination });
  }
  return [...sitesByKey.values()].slice(0, MAX_RECENT_SITES);
}
