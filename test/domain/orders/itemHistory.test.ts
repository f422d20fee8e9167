import { findLastQuantity, listItemOrders } from '@/domain/orders/itemHistory';
import { createLine, createOrder } from '@/test/domain/history/orderFixtures';
import { buildItem } from '@/test/durability/builders';

const CABLE = { ...buildItem(0), id: 'cable' };
const ORDERS = [
  createOrder({ id: 'd', lines: [createLine({ itemId: 'other' })] }),
  createOrder({ id: 'c', lines: [createLine({ itemId: 'other' }), createLine({ qty: 30 })] }),
  createOrder({ id: 'b', lines: [createLine({ qty: 20 })] }),
  createOrder({ id: 'a', lines: [createLine({ qty: 10 })] }),
];

it('lists the newest orders that hold the item, each with its line', () => {
  expect(listItemOrders(ORDERS, 'cable', 2)).toMatchObject([
    { order: { id: 'c' }, line: { qty: 30 } },
    { order: { id: 'b' }, line: { qty: 20 } },
  ]);
});

describe('findLastQuantity', () => {
  it('returns the quantity of the newest order that holds the item', () => {
    expect(findLastQuantity(ORDERS, CABLE)).toBe(30);
  });

  it('returns nothing for an item that was never ordered', () => {
    expect(findLastQuantity(ORDERS, { ...CABLE, id: 'new' })).toBeUndefined();
  });

  it('does not offer a quantity in meters as rolls', () => {
    expect(findLastQuantity(ORDERS, { ...CABLE, unit: 'roll' })).toBeUndefined();
  });
});
