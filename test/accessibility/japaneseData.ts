import { findPresetItem } from '@/domain/catalog/presets';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import {
  buildCart,
  buildPastOrder,
  buildUsageStat,
  CABLE,
  DEFAULT_SUPPLIER,
  OUTLET,
  OWN_ITEM,
} from '@/test/support/orderData';

/** What the user typed is Japanese, so that any English word comes from the app. */
export function buildJapaneseData() {
  const supplier = { ...DEFAULT_SUPPLIER, company: '港電材', branch: '品川', contactName: '佐藤' };
  const item = { ...OWN_ITEM, name: 'グランド' };
  const cart = buildCart([[OUTLET, 60]], { siteName: '太田工場', destination: '北門' });
  const cuts = [{ length: 24, count: 2, tag: '動力' }];
  cart.lines.push({ itemId: CABLE.id, unit: 'm', qty: 48, lineNote: '', cuts });
  const order = buildPastOrder(
    [
      [findPresetItem(OUTLET.id, 'ja'), 4],
      [{ ...item, id: 'deleted' }, 2],
    ],
    {
      supplierId: supplier.id,
      supplierSnapshot: { ...supplier, cc: ['office@example.com'] },
      siteName: '桜ハイツ',
      destination: '搬入口',
      subject: '注文',
      body: '本文',
    },
  );
  return {
    settings: { ...DEFAULT_SETTINGS, destinationHistory: ['搬入口'] },
    suppliers: [supplier],
    usage: [buildUsageStat(OUTLET)],
    items: [item],
    orders: [order],
    cart,
  };
}
