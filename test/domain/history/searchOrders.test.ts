import { indexOrders, searchOrders } from '@/domain/history/searchOrders';

import { createLine, createOrder } from './orderFixtures';

const ORDERS = [
  createOrder({ id: 'blockA', siteName: 'Block A' }),
  createOrder({
    id: 'blockB',
    siteName: 'Block B',
    lines: [
      createLine({ name: 'VVF cable 2C', partNumber: 'VVF1.6-2C', spec: '1.6mm 2-core' }),
      createLine({ name: 'IV wire', partNumber: 'IV2.0', spec: '2.0mm' }),
      createLine({ name: 'Adapter', partNumber: 'PF16-A', spec: '' }),
    ],
  }),
  createOrder({
    id: 'yamada',
    siteName: '山田邸 新築',
    supplierSnapshot: {
      company: '大和電材',
      branch: '横浜営業所',
      contactName: '鈴木',
      email: 'order@example.com',
      cc: [],
    },
    lines: [
      createLine({ name: '埋込スイッチ', partNumber: 'WT5001', maker: 'Panasonic', spec: '15A' }),
      createLine({ name: 'VVFケーブル', partNumber: 'VVF2.0-2C', spec: '2.0mm 2心' }),
    ],
  }),
];

function searchIds(query: string): string[] {
  return searchOrders(ORDERS, query).map((order) => order.id);
}

describe('searchOrders', () => {
  it.each([
    ['site', '新築', ['yamada']],
    ['site without its space', '山田邸新築', ['yamada']],
    ['supplier', 'MINATO', ['blockA', 'blockB']],
    ['branch', '横浜', ['yamada']],
    ['contact', '鈴木', ['yamada']],
    ['name', 'adap', ['blockB']],
    ['name in hiragana', 'すいっち', ['yamada']],
    ['name in half-width kana', 'ｹｰﾌﾞﾙ', ['yamada']],
    ['maker', 'panasonic', ['yamada']],
  ])('finds an order by %s', (_field, query, expectedIds) => {
    expect(searchIds(query)).toEqual(expectedIds);
  });

  it.each([
    ['vvf 2.0x3', 'blockA'],
    ['ＶＶＦ２．０－３Ｃ', 'blockA'],
    ['3芯 2.0 vvf', 'blockA'],
    ['vvf 2.0x2', 'yamada'],
    ['wt 5001', 'yamada'],
    ['5001', 'yamada'],
    ['wt50', 'yamada'],
  ])('finds the part number written as %s', (query, expectedId) => {
    expect(searchIds(query)).toEqual([expectedId]);
  });

  it.each(['山田 vvf', 'vvf 山田'])('combines a site and an item in %s', (query) => {
    expect(searchIds(query)).toEqual(['yamada']);
  });

  it('does not combine words from two lines', () => {
    expect(searchIds('vvf 2.0')).toEqual(['blockA', 'yamada']);
  });

  it('does not take the letter of a site name as the start of an item', () => {
    expect(searchIds('block a')).toEqual(['blockA']);
  });

  it('returns nothing when one word is absent', () => {
    expect(searchIds('vvf conduit')).toEqual([]);
  });

  it.each(['', ' ', '(', '\\'])('returns every order for %j, which holds no word', (query) => {
    expect(searchOrders(ORDERS, query)).toEqual(ORDERS);
  });

  it('searches indexed and new orders together', () => {
    const indexedOrder = createOrder({ id: 'indexed' });
    const newOrder = createOrder({ id: 'new' });
    indexOrders([indexedOrder]);
    expect(searchOrders([newOrder, indexedOrder], 'vvf')).toEqual([newOrder, indexedOrder]);
  });
});
