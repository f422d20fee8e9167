import type { Cart, CartHeader, CartLine } from '@/domain/cart/cart';
import { listPresetItems } from '@/domain/catalog/presets';
import type { Order, OrderLine } from '@/domain/orders/order';
import { addOrderToUsage } from '@/domain/orders/usage';
import type { Supplier } from '@/domain/suppliers/supplier';
import type { UserData } from '@/domain/userData';
import { createOrder } from '@/test/domain/history/orderFixtures';
import {
  buildCart,
  DEFAULT_SUPPLIER,
  OTHER_SUPPLIER,
  SENDER_SETTINGS,
} from '@/test/support/orderData';

/** Row labels of presets: part number, name and specification. */
export const VVF = 'VVF2.0-3C, VVF cable 3C, 2.0mm 3-core';
export const CVT60 = 'CVT60SQ, CVT cable, 600V 60sq';
export const OUTLET = 'WN1302, Double outlet, Full-Color';
export const SWITCH = 'WN5001, One-way switch, Full-Color';
export const BREAKER = 'BSH2202, Compact breaker, SH 2P2E 20A';

function getPreset(label: string) {
  const preset = listPresetItems('en').find(
    ({ partNumber, name, spec }) => `${partNumber}, ${name}, ${spec}` === label,
  );
  if (!preset) throw new Error(`No preset has the label ${label}`);
  return preset;
}

export function buildCartLine(
  label: string,
  qty: number,
  fields: Partial<CartLine> = {},
): CartLine {
  const { id, unit } = getPreset(label);
  return { itemId: id, unit, qty, lineNote: '', ...fields };
}

export function buildOrderLine(
  label: string,
  qty: number,
  fields: Partial<OrderLine> = {},
): OrderLine {
  const { name, partNumber, maker, spec } = getPreset(label);
  return { ...buildCartLine(label, qty), name, partNumber, maker, spec, ...fields };
}

/** By default, the cart meets every compose rule. */
export function buildCartFromLines(lines: CartLine[], header: Partial<CartHeader> = {}): Cart {
  return { ...buildCart([], header), lines };
}

/** `localTime` is `YYYY-MM-DDTHH:mm`. The order is delivered on the same date. */
export function buildOrderAt(
  localTime: string,
  lines: OrderLine[],
  { supplier = DEFAULT_SUPPLIER, ...fields }: Partial<Order> & { supplier?: Supplier } = {},
): Order {
  const { id: supplierId, company, branch, contactName, email, cc } = supplier;
  return createOrder({
    id: localTime,
    createdAt: new Date(localTime).toISOString(),
    deliveryDate: localTime.slice(0, 'YYYY-MM-DD'.length),
    supplierId,
    supplierSnapshot: { company, branch, contactName, email, cc },
    lines,
    ...fields,
  });
}

/** Adds a sender, two suppliers and the usage of `data.orders`, which is newest first. */
export function buildSiteData(data: Partial<UserData> = {}): Partial<UserData> {
  return {
    settings: SENDER_SETTINGS,
    suppliers: [DEFAULT_SUPPLIER, OTHER_SUPPLIER],
    usage: (data.orders ?? []).reduceRight((usage, order) => addOrderToUsage(usage, order), []),
    ...data,
  };
}

export const CUTS = [
  { length: 48, count: 1, tag: 'P-1' },
  { length: 35, count: 2, tag: '' },
];
export const CUTS_TEXT = '48m × 1 (P-1), 35m × 2';
export const CUT_LINE = buildCartLine(CVT60, 118, { cuts: CUTS, lineNote: 'on a drum' });
