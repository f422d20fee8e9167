import { EMPTY_CART, type Cart, type CartHeader } from '@/domain/cart/cart';
import { createOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { findPresetItem } from '@/domain/catalog/presets';
import type { Order } from '@/domain/orders/order';
import type { UsageStat } from '@/domain/orders/usage';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { Supplier } from '@/domain/suppliers/supplier';
import { TIMESTAMP } from '@/test/durability/builders';

type ItemQuantity = [item: CatalogItem, qty: number];

/** A cut-length preset with a step of 10. It is on the catalogue's first screen. */
export const CABLE = findPresetItem('p-0412', 'en');
/** A preset with a step of 1. It is on the catalogue's first screen. */
export const CABLE_ROLL = findPresetItem('p-0007', 'en');
export const OUTLET = findPresetItem('p-0540', 'en');

export const OWN_ITEM = createOwnItem(
  {
    name: 'Gland',
    partNumber: 'ZG-20',
    maker: '',
    spec: 'M20',
    category: 'other',
    unit: 'pcs',
    step: 1,
    isCutLength: false,
    note: '',
  },
  'own-gland',
  TIMESTAMP,
);

export const DEFAULT_SUPPLIER: Supplier = {
  id: 'minato',
  company: 'Minato Denzai',
  branch: 'Shinagawa',
  contactName: 'Sato',
  email: 'sato@example.com',
  cc: [],
  isDefault: true,
  createdAt: TIMESTAMP,
};

export const OTHER_SUPPLIER: Supplier = {
  id: 'kita',
  company: 'Kita Supply',
  branch: '',
  contactName: '',
  email: 'sales@example.org',
  cc: ['office@example.org'],
  isDefault: false,
  createdAt: TIMESTAMP,
};

export const SENDER_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  senderName: 'K. Mori',
  senderCompany: 'Mori Electric',
  senderPhone: '090-0000-0000',
};

/** The site name and the destination are filled in unless `header` overrides them. */
export function buildCart(quantities: ItemQuantity[], header: Partial<CartHeader> = {}): Cart {
  return {
    lines: quantities.map(([{ id, unit }, qty]) => ({ itemId: id, qty, unit, lineNote: '' })),
    header: { ...EMPTY_CART.header, siteName: 'Block A', destination: 'North gate', ...header },
  };
}

/** Meets every compose rule: 200 m of `CABLE` and 12 of `OUTLET`, for `DEFAULT_SUPPLIER`. */
export function buildComposableData(header: Partial<CartHeader> = {}) {
  return {
    settings: SENDER_SETTINGS,
    suppliers: [DEFAULT_SUPPLIER, OTHER_SUPPLIER],
    cart: buildCart(
      [
        [CABLE, 200],
        [OUTLET, 12],
      ],
      header,
    ),
  };
}

/** An order for the site "Depot", sent to `OTHER_SUPPLIER` on Tuesday 5 January 2027. */
export function buildPastOrder(quantities: ItemQuantity[], fields: Partial<Order> = {}): Order {
  const { id: supplierId, company, branch, contactName, email, cc } = OTHER_SUPPLIER;
  return {
    id: 'past-order',
    createdAt: new Date(2027, 0, 5, 10).toISOString(),
    supplierId,
    supplierSnapshot: { company, branch, contactName, email, cc },
    siteName: 'Depot',
    deliveryDate: '2027-01-06',
    destination: 'Loading bay',
    note: '',
    lines: quantities.map(([{ id, name, partNumber, maker, spec, unit }, qty]) => ({
      itemId: id,
      name,
      partNumber,
      maker,
      spec,
      unit,
      qty,
      lineNote: '',
    })),
    subject: '[Order] Depot / delivery 2027-01-06',
    body: 'The body as it was sent.',
    status: 'sent',
    ...fields,
  };
}

export function buildUsageStat(item: CatalogItem, fields: Partial<UsageStat> = {}): UsageStat {
  return {
    itemId: item.id,
    orderCount: 1,
    totalQty: 10,
    unit: item.unit,
    lastOrderedAt: TIMESTAMP,
    hiddenFromFrequent: false,
    ...fields,
  };
}
