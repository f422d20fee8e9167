import { EMPTY_CART } from '@/domain/cart/cart';
import { createOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { listPresetItems } from '@/domain/catalog/presets';
import type { Order } from '@/domain/orders/order';
import { addOrderToUsage } from '@/domain/orders/usage';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { Supplier } from '@/domain/suppliers/supplier';
import type { UserData } from '@/domain/userData';

export const TIMESTAMP = '2027-01-10T03:00:00.000Z';

export function buildList<T>(length: number, buildElement: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => buildElement(index));
}

export function buildItem(index: number): CatalogItem {
  return createOwnItem(
    {
      name: `ケーブル ${index}`,
      partNumber: `CV-${index}`,
      maker: 'Fujikura',
      spec: '600V 5.5mm² 3-core',
      category: 'cable',
      unit: 'm',
      step: 10,
      isCutLength: true,
      note: '',
    },
    `item-${index}`,
    TIMESTAMP,
  );
}

export function buildEditedPreset(index: number): CatalogItem {
  const preset = listPresetItems('en')[index];
  if (!preset) throw new Error(`No preset at index ${index}`);
  return { ...preset, spec: 'Edited', editedFromPreset: true, updatedAt: TIMESTAMP };
}

export function buildSupplier(index: number): Supplier {
  return {
    id: `supplier-${index}`,
    company: `港電材 ${index}`,
    branch: 'Shinagawa',
    contactName: 'Sato',
    email: `orders${index}@example.com`,
    cc: ['office@example.com'],
    isDefault: index === 0,
    createdAt: TIMESTAMP,
  };
}

export function buildOrder(index: number, items: readonly CatalogItem[]): Order {
  const { id: supplierId, company, branch, contactName, email, cc } = buildSupplier(0);
  const lines = items.map(({ id, name, partNumber, maker, spec, unit }) => ({
    itemId: id,
    name,
    partNumber,
    maker,
    spec,
    unit,
    qty: 30,
    lineNote: '',
  }));
  return {
    id: `order-${index}`,
    createdAt: new Date(Date.parse(TIMESTAMP) + index * 60_000).toISOString(),
    supplierId,
    supplierSnapshot: { company, branch, contactName, email, cc },
    siteName: `Block ${index}`,
    deliveryDate: '2027-01-12',
    destination: 'North gate',
    note: '',
    lines,
    subject: `[Order] Block ${index} / delivery 2027-01-12`,
    body: lines
      .map(
        (line) => `${line.name} ${line.partNumber} ${line.spec} × 30m\n   メーカー: ${line.maker}`,
      )
      .join('\n'),
    status: 'sent',
  };
}

interface UserDataSize {
  itemCount?: number;
  orderCount?: number;
  linesPerOrder?: number;
}

/** Fills every collection. `items` holds the own items, then an edited and a hidden preset. */
export function buildUserData({
  itemCount = 3,
  orderCount = 3,
  linesPerOrder = 2,
}: UserDataSize = {}): UserData {
  const orders = buildList(orderCount, (orderIndex) =>
    buildOrder(
      orderIndex,
      buildList(linesPerOrder, (lineIndex) =>
        buildItem((orderIndex * linesPerOrder + lineIndex) % itemCount),
      ),
    ),
  ).reverse();
  const usage = addOrderToUsage([], {
    ...buildOrder(0, []),
    lines: orders.flatMap((order) => order.lines),
  });
  const editedPreset = buildEditedPreset(0);
  return {
    settings: { ...DEFAULT_SETTINGS, senderName: 'K. Mori', destinationHistory: ['North gate'] },
    suppliers: buildList(2, buildSupplier),
    usage: usage.map((stat, index) => ({ ...stat, hiddenFromFrequent: index === 1 })),
    cart: {
      lines: [
        { itemId: 'item-0', qty: 20, unit: 'm', lineNote: 'grey sheath' },
        { itemId: editedPreset.id, qty: 5, unit: editedPreset.unit, lineNote: '' },
      ],
      header: { ...EMPTY_CART.header, siteName: 'Block A', destination: 'North gate' },
    },
    items: [
      ...buildList(itemCount, buildItem),
      editedPreset,
      { ...buildEditedPreset(1), hidden: true },
    ],
    orders,
  };
}

/** Unlike `serializeBackup`, this does not validate `data`. */
export function buildBackupText(data: unknown): string {
  return JSON.stringify({ app: 'sparkslip', formatVersion: 1, exportedAt: TIMESTAMP, data });
}
