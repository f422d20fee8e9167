import { checkEmailBody, checkOrderContent } from '@/domain/orders/sendChecks';
import { createLine, createOrder } from '@/test/domain/history/orderFixtures';
import { buildItem } from '@/test/durability/builders';

const NOW = new Date('2027-01-20T09:00:00.000Z');
const findItem = () => ({ ...buildItem(0), step: 10 });

function createOrderOf(qty: number, lineFields = {}) {
  return createOrder({ lines: [createLine({ qty, ...lineFields })] });
}

function listCheckKinds(content, orders = []): string[] {
  return checkOrderContent(content, orders, findItem, NOW).map((check) => check.kind);
}

describe('the quantity check', () => {
  it.each([
    [174, []],
    [175, ['aboveAverage']],
  ])('of %i m against an average of 35 m gives %j', (qty, expectedKinds) => {
    const orders = [createOrderOf(20), createOrderOf(50)];
    expect(listCheckKinds(createOrderOf(qty), orders)).toEqual(expectedKinds);
  });

  it('averages over the orders that hold the item', () => {
    const orders = [createOrderOf(20), createOrderOf(900, { itemId: 'other' })];
    expect(checkOrderContent(createOrderOf(100), orders, findItem, NOW)).toMatchObject([
      { kind: 'aboveAverage', averageQuantity: 20 },
    ]);
  });

  it.each([
    [500, []],
    [501, ['largeFirstOrder']],
  ])('of %i m in steps of 10 without history gives %j', (qty, expectedKinds) => {
    expect(listCheckKinds(createOrderOf(qty))).toEqual(expectedKinds);
  });

  it('accepts over 50 steps when that is usual', () => {
    expect(listCheckKinds(createOrderOf(900), [createOrderOf(800)])).toEqual([]);
  });

  it('ignores orders in another unit', () => {
    expect(listCheckKinds(createOrderOf(100), [createOrderOf(1, { unit: 'roll' })])).toEqual([]);
  });
});

describe('the repeat check', () => {
  const createdAt = '2027-01-19T09:01:00.000Z';

  it.each([
    ['within 24 hours', { createdAt }, ['recentlyOrdered']],
    [
      'with the site in another width',
      { createdAt, siteName: 'ＢＬＯＣＫ　Ａ' },
      ['recentlyOrdered'],
    ],
    ['over 24 hours ago', { createdAt: '2027-01-19T08:59:00.000Z' }, []],
    ['for another site', { createdAt, siteName: 'Block B' }, []],
    ['of another item', { createdAt, lines: [createLine({ itemId: 'other' })] }, []],
  ])('compares with an order %s', (_, fields, expectedKinds) => {
    expect(listCheckKinds(createOrder(), [createOrder(fields)])).toEqual(expectedKinds);
  });
});

it.each([
  ['2027-01-23', []],
  ['2027-01-24', ['sunday']],
  ['2027-01-25', []],
])('checks the delivery date %s as %j', (deliveryDate, expectedKinds) => {
  expect(listCheckKinds(createOrder({ deliveryDate }))).toEqual(expectedKinds);
});

describe('checkEmailBody', () => {
  it('accepts a body without = or &', () => {
    expect(checkEmailBody('5% × 2 #1 ＝ ＆', [createLine()])).toEqual([]);
  });

  it.each([
    { lineNote: 'L=3m' },
    { maker: 'B&D' },
    { cuts: [{ length: 100, count: 1, tag: 'A&B' }] },
  ])('names the line with %j', (fields) => {
    const line = createLine({ itemId: 'other', ...fields });
    expect(checkEmailBody('= &', [createLine(), line])).toEqual([
      { kind: 'unsafeCharacter', line },
    ]);
  });

  it('names no line for a character outside the items', () => {
    expect(checkEmailBody('Site: R&D', [createLine()])).toEqual([{ kind: 'unsafeCharacter' }]);
  });
});
