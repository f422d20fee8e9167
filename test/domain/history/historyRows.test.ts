import * as fc from 'fast-check';

import { insertMonthHeadings, listSites } from '@/domain/history/historyRows';

import { createOrder } from './orderFixtures';

const createOrderAt = (date: Date) => createOrder({ createdAt: date.toISOString() });
const getMonthStart = (date: Date) => new Date(date.getFullYear(), date.getMonth(), 1);

describe('insertMonthHeadings', () => {
  it('changes the month at local midnight', () => {
    const january = createOrderAt(new Date(2027, 0, 1));
    const december = createOrderAt(new Date(2026, 11, 31, 23, 59, 59));

    expect(insertMonthHeadings([january, december])).toEqual([
      new Date(2027, 0, 1),
      january,
      new Date(2026, 11, 1),
      december,
    ]);
  });

  // Orders are stored in the sequence of sending, which a corrected clock takes out of date order.
  it('puts every order once under the only heading of its month, in any input sequence', async () => {
    const dateArbitrary = fc.date({
      min: new Date(2026, 9, 1),
      max: new Date(2027, 2, 1),
      noInvalidDate: true,
    });
    await fc.assert(
      fc.property(fc.array(dateArbitrary), (dates) => {
        const orders = dates.map(createOrderAt);
        const rows = insertMonthHeadings(orders);

        for (const order of orders) {
          const heading = rows.slice(0, rows.indexOf(order)).findLast((row) => row instanceof Date);
          expect(heading).toEqual(getMonthStart(new Date(order.createdAt)));
        }
        const monthCount = new Set(dates.map((date) => getMonthStart(date).getTime())).size;
        expect(rows).toHaveLength(orders.length + monthCount);
      }),
      { seed: 5 },
    );
  });
});

it('lists each site once under its newest spelling, with its order count', () => {
  const siteNames = ['Block A', 'Clinic', 'ＢＬＯＣＫ　Ａ', 'Block A'];

  expect(listSites(siteNames.map((siteName) => createOrder({ siteName })))).toEqual([
    { siteName: 'Block A', orderCount: 3 },
    { siteName: 'Clinic', orderCount: 1 },
  ]);
});
