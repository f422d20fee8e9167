import type { Language } from '@/constants/languages';
import { MAX_QUANTITY } from '@/constants/limits';
import { EMPTY_CART, type CartLine } from '@/domain/cart/cart';
import { resolveDelivery } from '@/domain/cart/resolveDelivery';
import { createOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { listPresetItems } from '@/domain/catalog/presets';
import { formatLocalDate } from '@/domain/dates/localDate';
import { buildOrderEmail } from '@/domain/email/buildOrderEmail';
import { buildOrder, buildOrderContent, type CartEntry } from '@/domain/orders/buildOrder';
import type { Order } from '@/domain/orders/order';
import { addOrderToUsage, type UsageStat } from '@/domain/orders/usage';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { Supplier } from '@/domain/suppliers/supplier';
import type { UserData } from '@/domain/userData';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const SAMPLE_NAMES = {
  en: {
    language: 'en',
    sites: ['Block A', 'Riverside clinic', 'Station shop'],
    destinations: ['North gate', 'Loading bay B1', 'Our yard'],
    companies: ['Minato Denzai', 'Kita Supply'],
    branch: 'Shinagawa',
    contact: 'Sato',
    sender: 'K. Mori',
    senderCompany: 'Mori Electric',
    ownItem: {
      name: 'Hole saw',
      partNumber: 'HS-65',
      maker: 'Sample Tools',
      spec: '65 mm, bi-metal',
    },
    lineNote: 'grey sheath',
    cableQuantity: 200,
  },
  ja: {
    language: 'ja',
    sites: ['A棟新築', '川沿いクリニック', '駅前店舗'],
    destinations: ['北ゲート', '地下1階 搬入口', '自社倉庫'],
    companies: ['港電材', '北電機商会'],
    branch: '品川営業所',
    contact: '佐藤',
    sender: '森 健一',
    senderCompany: '森電気',
    ownItem: {
      name: 'ホールソー',
      partNumber: 'HS-65',
      maker: 'サンプル工具',
      spec: '65mm バイメタル',
    },
    lineNote: 'シース灰色',
    cableQuantity: 200,
  },
  long: {
    language: 'en',
    sites: [
      'Shinagawa waterfront redevelopment, east tower, phase two',
      'Riverside general hospital annex refurbishment',
      'Station shop',
    ],
    destinations: [
      'Temporary loading bay behind the east tower, second basement, call the gatehouse first',
      'Loading bay B1',
      'Our yard',
    ],
    companies: ['Minato Electrical Materials and Equipment Wholesale Corporation', 'Kita Supply'],
    branch: 'Shinagawa waterfront branch',
    contact: 'Higashikokubaru',
    sender: 'Kenichiro Morinomiya',
    senderCompany: 'Morinomiya Electrical Construction and Maintenance',
    ownItem: {
      name: 'Carbide-tipped hole saw for stainless steel enclosures, with arbor',
      partNumber: 'HS-65-TCT-SUS304-ARBOR-13MM-LONG-REACH-0001',
      maker: 'Sample Tools International',
      spec: '65 mm diameter, 25 mm depth of cut',
    },
    lineNote: 'grey sheath, on one drum, with the test certificate',
    cableQuantity: MAX_QUANTITY,
  },
} as const;

export type SampleName = keyof typeof SAMPLE_NAMES;

export function findPreset(partNumber: string, language: Language): CatalogItem {
  const item = listPresetItems(language).find((preset) => preset.partNumber === partNumber);
  if (!item) throw new Error(`No preset has partNumber "${partNumber}"`);
  return item;
}

function buildEntry(item: CatalogItem, qty: number, extras: Partial<CartLine> = {}): CartEntry {
  return { item, line: { itemId: item.id, unit: item.unit, qty, lineNote: '', ...extras } };
}

/** A few weeks of use: two suppliers, five orders, one own item, one edited preset and a full cart. */
export function buildSampleData(sampleName: SampleName, now: Date): UserData {
  const names = SAMPLE_NAMES[sampleName];
  const { language } = names;
  const createdAt = now.toISOString();
  const buildPresetEntry = (
    partNumber: string,
    qty: number,
    extras?: Partial<CartLine>,
  ): CartEntry => buildEntry(findPreset(partNumber, language), qty, extras);

  const settings = {
    ...DEFAULT_SETTINGS,
    senderName: names.sender,
    senderCompany: names.senderCompany,
    senderPhone: '090-0000-0000',
    destinationHistory: [...names.destinations],
  };
  const mainSupplier: Supplier = {
    id: 'minato',
    company: names.companies[0],
    branch: names.branch,
    contactName: names.contact,
    email: 'orders@example.com',
    cc: [],
    isDefault: true,
    createdAt,
  };
  const otherSupplier: Supplier = {
    id: 'kita',
    company: names.companies[1],
    branch: '',
    contactName: '',
    email: 'sales@example.org',
    cc: ['office@example.net'],
    isDefault: false,
    createdAt,
  };
  const ownItem = createOwnItem(
    { ...names.ownItem, category: 'other', unit: 'pcs', step: 1, isCutLength: false, note: '' },
    'hole-saw',
    createdAt,
  );
  const editedPreset = {
    ...findPreset('WN1001', language),
    note: names.lineNote,
    editedFromPreset: true,
  };

  function buildPastOrder(
    ageInDays: number,
    siteIndex: 0 | 1 | 2,
    supplier: Supplier,
    entries: CartEntry[],
  ): Order {
    const orderedAt = new Date(now.getTime() - ageInDays * MS_PER_DAY);
    const header = { ...EMPTY_CART.header, siteName: names.sites[siteIndex] };
    const delivery = resolveDelivery(
      header,
      [],
      names.destinations[siteIndex],
      formatLocalDate(orderedAt),
    );
    const content = buildOrderContent(entries, header, delivery, supplier);
    return buildOrder(
      content,
      buildOrderEmail(content, settings, language),
      `order-${ageInDays}`,
      orderedAt,
    );
  }

  const orders = [
    buildPastOrder(2, 0, mainSupplier, [
      buildPresetEntry('VVF1.6-2C', names.cableQuantity),
      buildPresetEntry('CVT38SQ', 60),
      buildEntry(ownItem, 1),
    ]),
    buildPastOrder(3, 1, otherSupplier, [
      buildPresetEntry('PF16', 2),
      buildPresetEntry('PF22', 1),
      buildPresetEntry('E19', 20),
      buildPresetEntry('WN1302', 12),
    ]),
    buildPastOrder(5, 0, mainSupplier, [
      buildPresetEntry('VVF1.6-2C', 100),
      buildPresetEntry('VVF2.0-3C', 100),
      buildPresetEntry('WT5001', 8),
      buildPresetEntry('PF16', 1),
    ]),
    buildPastOrder(18, 2, otherSupplier, [
      buildPresetEntry('LGD1108LLE1', 14),
      buildPresetEntry('BSH2202', 4),
    ]),
    buildPastOrder(24, 0, mainSupplier, [
      buildPresetEntry('VVF1.6-2C', 300),
      buildPresetEntry('WN1302', 6),
    ]),
  ];
  const cuts = [
    { length: 30, count: 2, tag: 'P-1' },
    { length: 15, count: 1, tag: '' },
  ];
  const cartEntries = [
    buildPresetEntry('VVF1.6-2C', names.cableQuantity, { lineNote: names.lineNote }),
    buildPresetEntry('CVT38SQ', 75, { cuts }),
  ];

  return {
    settings,
    suppliers: [mainSupplier, otherSupplier],
    items: [ownItem, editedPreset],
    orders,
    usage: orders.reduceRight<UsageStat[]>((usage, order) => addOrderToUsage(usage, order), []),
    cart: {
      lines: cartEntries.map(({ line }) => line),
      header: {
        ...EMPTY_CART.header,
        siteName: names.sites[0],
        destination: names.destinations[0],
      },
    },
  };
}
