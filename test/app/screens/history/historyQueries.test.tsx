import { screen } from '@testing-library/react-native';

import { OTHER_SUPPLIER } from '@/test/support/orderData';
import { getSharedFile, launchWithSuppliers, selectSegment } from '@/test/support/siteActions';
import { BREAKER, buildOrderAt, buildOrderLine, CVT60, OUTLET, VVF } from '@/test/support/siteData';
import { getLabel, listItemRows, sortByRowIndex } from '@/test/support/treeQueries';
import { enterText, pressButton } from '@/test/support/userActions';

const orders = [
  buildOrderAt('2027-01-08T10:00', [buildOrderLine(VVF, 50), buildOrderLine(OUTLET, 4)]),
  buildOrderAt('2027-01-06T10:00', [buildOrderLine(BREAKER, 2)], {
    siteName: 'クリニック',
    supplier: OTHER_SUPPLIER,
  }),
  buildOrderAt('2027-01-04T10:00', [buildOrderLine(VVF, 70)]),
  buildOrderAt('2026-12-21T10:00', [buildOrderLine(VVF, 200)]),
  buildOrderAt('2026-11-02T10:00', [buildOrderLine(VVF, 2, { unit: 'roll' })]),
];

function listTexts(pattern: RegExp): string[] {
  return sortByRowIndex(screen.queryAllByText(pattern)).map(({ children }) => children.join(''));
}

function listOrderDates(): string[] {
  return sortByRowIndex(screen.queryAllByRole('button', { name: /^Reorder, / })).map(
    (button) => /\d+ \w{3}/.exec(getLabel(button))[0],
  );
}

describe('History', () => {
  beforeEach(() => launchWithSuppliers('History', { orders }));

  it('puts a heading before the orders of each month', () => {
    expect(listTexts(/^(\w+ 202\d|Block A|クリニック)$/)).toEqual([
      'January 2027',
      'Block A',
      'クリニック',
      'Block A',
      'December 2026',
      'Block A',
      'November 2026',
      'Block A',
    ]);
  });

  it.each([
    ['site, in hiragana', 'くりにっく', ['6 Jan']],
    ['supplier', 'kita', ['6 Jan']],
    ['part number, in full width', 'ｖｖｆ２．０×３', ['8 Jan', '4 Jan', '21 Dec', '2 Nov']],
    ['item name', 'outlet', ['8 Jan']],
  ])('is searched by %s', async (_, query, expectedDates) => {
    await enterText('Search History', query);

    expect(listOrderDates()).toEqual(expectedDates);
  });

  it('offers every order again after a search without a match', async () => {
    await enterText('Search History', 'stadium');
    await pressButton('Show all orders');

    expect(listOrderDates()).toHaveLength(orders.length);
  });
});

describe('site totals', () => {
  const QUANTITY = /^[\d,]+ (m|pcs|rolls)$/;

  async function openTotals() {
    const services = await launchWithSuppliers('History', { orders });
    await pressButton('Site totals');
    await pressButton('Block A, 4 orders');
    return services;
  }

  it.each([
    ['This month', ['120 m', '4 pcs'], ['8 Jan', '4 Jan']],
    ['Last month', ['200 m'], ['21 Dec']],
    ['All', ['320 m', '2 rolls', '4 pcs'], ['8 Jan', '4 Jan', '21 Dec', '2 Nov']],
  ])('of "%s" add up by unit, above their orders', async (period, totals, orderDates) => {
    await openTotals();
    await selectSegment(period);

    expect(listTexts(QUANTITY)).toEqual(totals);
    expect(listOrderDates()).toEqual(orderDates);
  });

  it('are shared as CSV with a byte order mark, for the chosen period', async () => {
    const services = await openTotals();
    await selectSegment('Last month');
    await pressButton('Share as CSV');

    expect(getSharedFile(services).text.trimEnd().split('\r\n')).toEqual([
      '\uFEFFSite,Name,Part number,Maker,Specification,Total quantity,Unit,Orders',
      'Block A,VVF cable 3C,VVF2.0-3C,,2.0mm 3-core,200,m,1',
    ]);
  });

  it('are shared under a valid file name that holds the site and the month', async () => {
    const order = buildOrderAt('2026-12-21T10:00', [buildOrderLine(VVF, 10)], {
      siteName: 'Ota 1/2',
    });
    const services = await launchWithSuppliers('History', { orders: [order] });
    await pressButton(/^Ota/);
    await pressButton('Site totals');
    await selectSegment('Last month');
    await pressButton('Share as CSV');

    expect(getSharedFile(services).name).toMatch(/2026-12-Ota-1-2.*\.csv$/);
  });

  it('offer all time when the period is empty', async () => {
    await launchWithSuppliers('History', { orders });
    await pressButton(/^クリニック/);
    await pressButton('Site totals');
    await selectSegment('Last month');
    await pressButton('Show all time');

    expect(listTexts(QUANTITY)).toEqual(['2 pcs']);
  });
});

describe('an item’s recent orders', () => {
  beforeEach(async () => {
    await launchWithSuppliers('Frequent', { orders });
    await pressButton(VVF);
  });

  it('are listed newest first, each in its own unit', () => {
    expect(screen.getAllByRole('button', { name: /^Block A/ }).map(getLabel)).toEqual([
      'Block A, Fri 8 Jan 2027, 50 m',
      'Block A, Mon 4 Jan 2027, 70 m',
      'Block A, Mon 21 Dec 2026, 200 m',
      'Block A, Mon 2 Nov 2026, 2 rolls',
    ]);
  });

  it('lead to an order that can be reordered', async () => {
    await pressButton(/21 Dec/);
    await pressButton('Reorder');

    expect(listItemRows()).toEqual([[VVF, '200 m']]);
  });
});

describe('Repeat × N', () => {
  async function openOrder(lines): Promise<void> {
    await launchWithSuppliers('History', { orders: [buildOrderAt('2027-01-04T10:00', lines)] });
    await pressButton(/^Block A/);
  }

  it('does not go below 1', async () => {
    await openOrder([buildOrderLine(OUTLET, 4)]);
    await pressButton('Repeat fewer times');
    await pressButton('Reorder');

    expect(listItemRows()).toEqual([[OUTLET, '4 pcs']]);
  });

  it('caps a plain quantity, skips a cut list over the limit and reports both', async () => {
    const cuts = [{ length: 3000, count: 2, tag: '' }];
    await openOrder([buildOrderLine(VVF, 6000), buildOrderLine(CVT60, 6000, { cuts })]);
    await pressButton('Repeat more times');
    await pressButton('Reorder × 2');

    expect(listItemRows()).toEqual([[VVF, '9,999 m']]);
    expect(screen.getByText(/^VVF2.0-3C: stopped at .* CVT60SQ: not added/)).toBeOnTheScreen();
  });
});
