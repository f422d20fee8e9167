import type { FindItem } from '@/domain/catalog/catalogOverlay';
import { isSunday } from '@/domain/dates/localDate';
import { formatOrderLine } from '@/domain/email/buildOrderEmail';
import { getSiteKey } from '@/domain/history/siteKey';
import type { Order, OrderContent, OrderLine } from '@/domain/orders/order';

export type SendCheck =
  | { kind: 'aboveAverage'; line: OrderLine; averageQuantity: number }
  | { kind: 'largeFirstOrder' | 'recentlyOrdered'; line: OrderLine }
  | { kind: 'unsafeCharacter'; line?: OrderLine }
  | { kind: 'sunday'; line?: undefined };

const AVERAGE_MULTIPLE_THRESHOLD = 5;
const FIRST_ORDER_STEP_THRESHOLD = 50;
const REPEAT_WINDOW_MS = 24 * 60 * 60 * 1000;
/** Some mail apps cut the body at these characters. */
const UNSAFE_CHARACTER = /[=&]/;

function checkQuantities(
  lines: readonly OrderLine[],
  orders: readonly Order[],
  findItem: FindItem,
): SendCheck[] {
  const totals = new Map(lines.map((line) => [line.itemId, { line, quantity: 0, orderCount: 0 }]));
  for (const order of orders) {
    for (const { itemId, unit, qty } of order.lines) {
      const total = totals.get(itemId);
      if (total?.line.unit !== unit) continue;
      total.quantity += qty;
      total.orderCount += 1;
    }
  }
  return [...totals.values()].flatMap(({ line, quantity, orderCount }): SendCheck[] => {
    if (orderCount === 0) {
      const stepCount = line.qty / (findItem(line.itemId)?.step ?? 1);
      return stepCount > FIRST_ORDER_STEP_THRESHOLD ? [{ kind: 'largeFirstOrder', line }] : [];
    }
    return line.qty * orderCount >= AVERAGE_MULTIPLE_THRESHOLD * quantity
      ? [{ kind: 'aboveAverage', line, averageQuantity: Math.round(quantity / orderCount) }]
      : [];
  });
}

function checkRepeats(content: OrderContent, orders: readonly Order[], now: Date): SendCheck[] {
  const windowStart = new Date(now.getTime() - REPEAT_WINDOW_MS).toISOString();
  const siteKey = getSiteKey(content.siteName);
  const recentItemIds = new Set(
    orders
      .filter((order) => order.createdAt >= windowStart && getSiteKey(order.siteName) === siteKey)
      .flatMap((order) => order.lines.map((line) => line.itemId)),
  );
  return content.lines
    .filter((line) => recentItemIds.has(line.itemId))
    .map((line) => ({ kind: 'recentlyOrdered', line }));
}

/** Returns the likely mistakes in an order. None of them blocks sending. */
export function checkOrderContent(
  content: OrderContent,
  orders: readonly Order[],
  findItem: FindItem,
  now: Date,
): SendCheck[] {
  return [
    ...checkQuantities(content.lines, orders, findItem),
    ...checkRepeats(content, orders, now),
    ...(isSunday(content.deliveryDate) ? [{ kind: 'sunday' } as const] : []),
  ];
}

export function checkEmailBody(body: string, lines: readonly OrderLine[]): SendCheck[] {
  if (!UNSAFE_CHARACTER.test(body)) return [];
  const unsafeLines = lines.filter((line) => UNSAFE_CHARACTER.test(formatOrderLine(line, 1, 'en')));
  if (unsafeLines.length === 0) return [{ kind: 'unsafeCharacter' }];
  return unsafeLines.map((line) => ({ kind: 'unsafeCharacter', line }));
}

/** An unsafe character can also come from the wording, the signature or an edit of the body. */
export function isCausedByCart({ kind, line }: SendCheck, content: OrderContent): boolean {
  const headerText = content.siteName + content.destination + content.note;
  return kind === 'sunday' || line !== undefined || UNSAFE_CHARACTER.test(headerText);
}
