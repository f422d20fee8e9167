import { EMPTY_CART } from '@/domain/cart/cart';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { UserData } from '@/domain/userData';
import { PAGE_SIZE } from '@/storage/namedValues';
import { buildItem, buildOrder, buildUserData } from '@/test/durability/builders';
import { TestApp } from '@/test/durability/TestApp';
import type { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';

const DATA = buildUserData({ itemCount: PAGE_SIZE.items * 2 + 1 });

/** The key's prefix, and the slices that differ once its value is lost. */
const LOSSES: [keyPrefix: string, loss: Partial<UserData>][] = [
  ['manifest', {}],
  ['settings@', { settings: DEFAULT_SETTINGS }],
  ['cart@', { cart: EMPTY_CART }],
  ['pendingOrder@', {}],
  ['suppliers:0@', { suppliers: [] }],
  ['usage:0@', { usage: [] }],
  ['items:1@', { items: DATA.items.toSpliced(PAGE_SIZE.items, PAGE_SIZE.items) }],
  ['order:1', { orders: DATA.orders.toSpliced(1, 1) }],
];

let initialStorage: FakeKeyValueStore;

beforeAll(async () => {
  initialStorage = (await TestApp.launchWith(DATA)).storage;
});

function findKey(keyPrefix: string): string {
  return [...initialStorage.values.keys()].find((key) => key.startsWith(keyPrefix))!;
}

function cloneWithValue(key: string, text: string): FakeKeyValueStore {
  const storage = initialStorage.clone();
  storage.values.set(key, text);
  return storage;
}

describe.each(LOSSES)('a damaged %s', (keyPrefix, loss) => {
  const expectedData = { ...DATA, ...loss };

  test.each(['{"truncat', '[{"id":7}]', ''])(
    'holding %j costs only that value, is reported and is kept',
    async (damagedText) => {
      const key = findKey(keyPrefix);

      const app = await TestApp.launch(cloneWithValue(key, damagedText));

      expect(app.userData).toEqual(expectedData);
      expect(app.state.storageStatus.damagedKeys).toEqual([key]);
      expect(app.storage.values.get(`quarantine:${key}`)).toBe(damagedText);
    },
  );

  test('is not reported again at the next launch', async () => {
    const app = await TestApp.launch(cloneWithValue(findKey(keyPrefix), 'damaged'));

    const restartedApp = await app.restart();

    expect(restartedApp.state.storageStatus.damagedKeys).toEqual([]);
    expect(restartedApp.userData).toEqual(expectedData);
  });

  test('is kept, with all other data, after a kill at any key of the repair', async () => {
    const key = findKey(keyPrefix);
    const storage = cloneWithValue(key, 'damaged');
    const killedStorages: FakeKeyValueStore[] = [];
    storage.onChange = () => killedStorages.push(storage.clone());

    await TestApp.launch(storage);

    expect(killedStorages.length).toBeGreaterThan(1);
    for (const killedStorage of killedStorages) {
      expect((await TestApp.launch(killedStorage)).userData).toEqual(expectedData);
      expect(killedStorage.values.get(`quarantine:${key}`)).toBe('damaged');
    }
  });
});

test('a missing value is reported and costs only that value', async () => {
  const storage = initialStorage.clone();
  storage.values.delete('order:0');

  const app = await TestApp.launch(storage);

  expect(app.state.storageStatus.damagedKeys).toEqual(['order:0']);
  expect(app.userData).toEqual({ ...DATA, orders: DATA.orders.slice(0, -1) });
});

test('a damaged page also removes the cart lines of its items', async () => {
  const app = await TestApp.launch(cloneWithValue(findKey('items:0@'), 'damaged'));

  expect(app.state.cart.lines).toEqual(DATA.cart.lines.slice(1));
});

test('a manifest with an impossible sequence range is rebuilt', async () => {
  const manifest = JSON.parse(initialStorage.values.get('manifest')!);
  manifest.orders.end = Number.MAX_SAFE_INTEGER;

  const app = await TestApp.launch(cloneWithValue('manifest', JSON.stringify(manifest)));

  expect(app.userData).toEqual(DATA);
});

test('a quarantine write that fails is retried before the damaged key is removed', async () => {
  const storage = cloneWithValue('order:1', 'damaged');
  storage.failWrites = true;
  const app = await TestApp.launch(storage);
  storage.failWrites = false;

  app.confirmOrder(buildOrder(100, [buildItem(0)]));
  await app.waitForWrites();

  expect(storage.values.get('quarantine:order:1')).toBe('damaged');
  expect(storage.values.has('order:1')).toBe(false);
});
