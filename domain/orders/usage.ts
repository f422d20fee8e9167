import { z } from 'zod';

import { idSchema, timestampSchema, unitSchema } from '@/domain/fieldSchemas';
import type { Order } from '@/domain/orders/order';
import { compareText } from '@/domain/text/compareText';

export const usageStatSchema = z.object({
  itemId: idSchema,
  orderCount: z.int().min(1),
  /** Total in `unit`. It restarts when the item is ordered in another unit. */
  totalQty: z.int().min(1),
  unit: unitSchema,
  lastOrderedAt: timestampSchema,
  hiddenFromFrequent: z.boolean(),
});

export type UsageStat = z.infer<typeof usageStatSchema>;

export function addOrderToUsage(usage: readonly UsageStat[], order: Order): UsageStat[] {
  const statsByItemId = new Map(usage.map((stat) => [stat.itemId, stat]));
  for (const { itemId, qty, unit } of order.lines) {
    const previous = statsByItemId.get(itemId);
    statsByItemId.set(itemId, {
      itemId,
      orderCount: (previous?.orderCount ?? 0) + 1,
      totalQty: (previous?.unit === unit ? previous.totalQty : 0) + qty,
      unit,
      lastOrderedAt: order.createdAt,
      hiddenFromFrequent: previous?.hiddenFromFrequent ?? false,
    });
  }
  return [...statsByItemId.values()];
}

/** Returns the visible statistics by order count, then by last order, both descending. */
export function rankFrequentUsage(usage: readonly UsageStat[]): UsageStat[] {
  return usage
    .filter((stat) => !stat.hiddenFromFrequent)
    .sort(
      (first, second) =>
        second.orderCount - first.orderCount ||
        compareText(second.lastOrderedAt, first.lastOrderedAt),
    );
}
