import { listRecentSites } from '@/domain/orders/recentSites';
import { createOrder } from '@/test/domain/history/orderFixtures';
import { buildList } from '@/test/durability/builders';

it('lists each site once, with the spelling, supplier and destination of its newest order', () => {
  const newest = { siteName: 'Block A', supplierId: 'kita', destination: 'Roof' };
  const other = { siteName: 'Clinic', supplierId: 'minato', destination: 'Rear door' };
  const orders = [newest, other, { siteName: 'ｂｌｏｃｋ ａ' }].map(createOrder);

  expect(listRecentSites(orders)).toEqual([newest, other]);
});

it('takes the destination from the last delivery when the newest order was a pick-up', () => {
  const orders = [
    createOrder({ supplierId: 'kita', destination: '', fulfillment: 'pickup' }),
    createOrder({ destination: 'Roof' }),
    createOrder({ destination: 'North gate' }),
  ];

  expect(listRecentSites(orders)).toEqual([
    { siteName: 'Block A', supplierId: 'kita', destination: 'Roof' },
  ]);
});

it('keeps the eight most recent sites', () => {
  const siteNames = buildList(12, (index) => `Site ${index}`);
  const sites = listRecentSites(siteNames.map((siteName) => createOrder({ siteName })));

  expect(sites.map((site) => site.siteName)).toEqual(siteNames.slice(0, 8));
});
