import { computeSiteTotals, type SiteTotal, type TotalsPeriod } from '@/domain/history/siteTotals';
import type { Order, OrderLine } from '@/domain/orders/order';

import { createLine, createOrder } from './orderFixtures';

const NOW = new Date(2027, 0, 15);

/** Totals one order for each line. */
function sumOrders(...lines: Partial<OrderLine>[]): SiteTotal[] {
  const orders = lines.map((line) => createOrder({ lines: [createLine(line)] }));
  return computeSiteTotals(orders, 'Block A', 'all', NOW).totals;
}

function listDeliveryDates(dates: string[], period: TotalsPeriod, now: Date): string[] {
  const orders = dates.map((deliveryDate) => createOrder({ deliveryDate }));
  const result = computeSiteTotals(orders, 'Block A', period, now);
  return result.orders.map((order) => order.deliveryDate);
}

describe('computeSiteTotals', () => {
  it('adds the quantities of one item and counts its orders', () => {
    expect(sumOrders({ qty: 9_000 }, { qty: 2_000 })).toMatchObject([
      { itemId: 'cable', partNumber: 'VVF2.0-3C', unit: 'm', totalQty: 11_000, orderCount: 2 },
    ]);
  });

  it.each<[string, Partial<OrderLine>]>([
    ['units', { unit: 'roll' }],
    ['part numbers of an edited item', { partNumber: 'VVF1.6-3C' }],
    ['items that share a part number', { itemId: 'white-cable' }],
  ])('keeps different %s apart', (_difference, line) => {
    const totals = sumOrders({}, line);
    expect(totals.map((total) => total.totalQty)).toEqual([100, 100]);
    expect(totals[0]?.key).not.toBe(totals[1]?.key);
  });

  it('merges an item ordered in two languages under its newest wording', () => {
    const orders: Order[] = [
      createOrder({ createdAt: '2027-01-04T00:00:00.000Z' }),
      createOrder({ lines: [createLine({ name: 'VVFケーブル 3心', spec: '2.0mm 3心' })] }),
    ];
    expect(computeSiteTotals(orders, 'Block A', 'all', NOW).totals).toMatchObject([
      { name: 'VVFケーブル 3心', spec: '2.0mm 3心', totalQty: 200 },
    ]);
  });

  it('sorts the totals by part number', () => {
    const totals = sumOrders({ partNumber: 'WN1302' }, { partNumber: 'CVT38SQ' });
    expect(totals.map((total) => total.partNumber)).toEqual(['CVT38SQ', 'WN1302']);
  });

  it('includes other spellings of the site, and no other site', () => {
    const siteNames = ['Block A', 'Block AB', 'ＢＬＯＣＫ　Ａ', 'Block B'];
    const orders = siteNames.map((siteName) => createOrder({ siteName }));
    expect(computeSiteTotals(orders, 'blocka', 'all', NOW).orders).toEqual([orders[0], orders[2]]);
  });

  it.each<[TotalsPeriod, string[]]>([
    ['thisMonth', ['2027-01-31', '2027-01-01']],
    ['lastMonth', ['2026-12-31']],
    ['all', ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31', '2026-01-15']],
  ])('selects %s by delivery date', (period, expectedDates) => {
    const dates = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31', '2026-01-15'];
    expect(listDeliveryDates(dates, period, new Date(2027, 0, 1, 0, 5))).toEqual(expectedDates);
  });

  it('takes February as last month on 31 March', () => {
    const now = new Date(2027, 2, 31, 23, 55);
    expect(listDeliveryDates(['2027-03-03', '2027-02-28'], 'lastMonth', now)).toEqual([
      '2027-02-28',
    ]);
  });
});
