import { addOrderToUsage, rankFrequentUsage } from '@/domain/orders/usage';
import { createLine, createOrder } from '@/test/domain/history/orderFixtures';

const [STAT] = addOrderToUsage([], createOrder({ lines: [createLine({ qty: 100 })] }));
const LATER = '2027-02-01T00:00:00.000Z';

describe('addOrderToUsage', () => {
  it('counts the order and adds its quantity', () => {
    const order = createOrder({ createdAt: LATER, lines: [createLine({ qty: 30 })] });
    expect(addOrderToUsage([STAT], order)).toMatchObject([
      { orderCount: 2, totalQty: 130, lastOrderedAt: LATER },
    ]);
  });

  it('never adds different units', () => {
    const order = createOrder({ lines: [createLine({ qty: 2, unit: 'roll' })] });
    expect(addOrderToUsage([STAT], order)).toMatchObject([{ totalQty: 2, unit: 'roll' }]);
  });

  it('keeps a hidden item hidden', () => {
    const usage = addOrderToUsage([{ ...STAT, hiddenFromFrequent: true }], createOrder());
    expect(rankFrequentUsage(usage)).toEqual([]);
  });
});

it('ranks by order count, then by last order', () => {
  const usage = [
    { ...STAT, itemId: 'older' },
    { ...STAT, itemId: 'newer', lastOrderedAt: LATER },
    { ...STAT, itemId: 'often', orderCount: 2 },
  ];
  expect(rankFrequentUsage(usage).map((stat) => stat.itemId)).toEqual(['often', 'newer', 'older']);
});
