import type { Cart, CartLine } from '@/domain/cart/cart';
import type { Delivery } from '@/domain/cart/resolveDelivery';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import type { EmailMessage } from '@/domain/email/emailMessage';
import type { Order, OrderContent, OrderLine } from '@/domain/orders/order';
import type { Supplier } from '@/domain/suppliers/supplier';
import { joinText } from '@/domain/text/joinText';

export interface CartEntry {
  line: CartLine;
  item: CatalogItem;
}

function buildOrderLine({ line, item }: CartEntry): OrderLine {
  const { name, partNumber, maker, spec } = item;
  return { ...line, name, partNumber, maker, spec, lineNote: line.lineNote.trim() };
}

export function buildOrderContent(
  entries: readonly CartEntry[],
  header: Cart['header'],
  delivery: Delivery,
  supplier: Supplier,
): OrderContent {
  const { company, branch, contactName, email, cc } = supplier;
  return {
    supplierId: supplier.id,
    supplierSnapshot: { company, branch, contactName, email, cc },
    // A pasted line break would split the subject and the site's totals.
    siteName: joinText(header.siteName.split(/[\r\n]/), ' '),
    deliveryDate: delivery.date,
    destination: delivery.isPickup ? '' : delivery.destination.trim(),
    note: header.note.trim(),
    lines: entries.map(buildOrderLine),
    ...(delivery.isPickup && { fulfillment: 'pickup' }),
    ...(header.timeOfDay && { timeOfDay: header.timeOfDay }),
  };
}

/** Freezes `content` together with the email as the user edited it. */
export function buildOrder(
  content: OrderContent,
  { to, cc, subject, body }: EmailMessage,
  id: string,
  now: Date,
): Order {
  return {
    ...content,
    id,
    createdAt: now.toISOString(),
    supplierSnapshot: { ...content.supplierSnapshot, email: to, cc },
    subject,
    body,
    status: 'sent',
  };
}
