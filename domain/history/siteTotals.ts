import { formatLocalDate } from '@/domain/dates/localDate';
import type { Order, OrderLine } from '@/domain/orders/order';
import { compareText } from '@/domain/text/compareText';

import { getSiteKey } from './siteKey';

export const TOTALS_PERIODS = ['thisMonth', 'lastMonth', 'all'] as const;

export type TotalsPeriod = (typeof TOTALS_PERIODS)[number];

export interface SiteTotal extends Pick<
  OrderLine,
  'itemId' | 'name' | 'partNumber' | 'maker' | 'spec' | 'unit'
> {
  /** Unique among the totals of one result. */
  key: string;
  totalQty: number;
  orderCount: number;
}

export interface SiteTotals {
  /** Sorted by part number. */
  totals: SiteTotal[];
  /** The orders behind the totals, in their input sequence. */
  orders: Order[];
}

/** Returns the prefix that every local date of `period` has. */
export function getDatePrefix(period: TotalsPeriod, now: Date): string {
  if (period === 'all') return '';
  const month = now.getMonth() - (period === 'lastMonth' ? 1 : 0);
  return formatLocalDate(new Date(now.getFullYear(), month, 1)).slice(0, 'YYYY-MM'.length);
}

function filterBySite(orders: readonly Order[], siteName: string): Order[] {
  const siteKey = getSiteKey(siteName);
  const distinctNames = [...new Set(orders.map((order) => order.siteName))];
  const matchingNames = new Set(distinctNames.filter((name) => getSiteKey(name) === siteKey));
  return orders.filter((order) => matchingNames.has(order.siteName));
}

/** Lines add up only within one item, part number and unit. The newest line gives the wording. */
function sumLines(orders: readonly Order[]): SiteTotal[] {
  const newestFirst = [...orders].sort((a, b) => compareText(b.createdAt, a.createdAt));
  const totalsByKey = new Map<string, SiteTotal>();
  for (const order of newestFirst) {
    // An order has at most one line for each item, so each line counts one order.
    for (const line of order.lines) {
      const key = `${line.partNumber}\t${line.unit}\t${line.itemId}`;
      const total = totalsByKey.get(key);
      if (total) {
        total.totalQty += line.qty;
        total.orderCount += 1;
      } else {
        const { itemId, name, partNumber, maker, spec, unit, qty: totalQty } = line;
        const orderCount = 1;
        totalsByKey.set(key, {
          key,
          itemId,
          name,
          partNumber,
          maker,
          spec,
          unit,
          totalQty,
          orderCount,
        });
      }
    }
  }
  // A key starts with the part number. The default sort needs no comparator call.
  return [...totalsByKey.keys()].sort().flatMap((key) => totalsByKey.get(key) ?? []);
}

/** Totals what was delivered to a site. `period` applies to the delivery date, in local time. */
export function computeSiteTotals(
  orders: readonly Order[],
  siteName: string,
  period: TotalsPeriod,
  now: Date,
): SiteTotals {
  const datePrefix = getDatePrefix(period, now);
  const siteOrders = filterBySite(orders, siteName).filter((order) =>
    order.deliveryDate.startsWith(datePrefix),
  );
  return { totals: sumLines(siteOrders), orders: siteOrders };
}
