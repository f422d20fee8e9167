import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { openStore } from '@/redux/openStore';
import { exportBackup, importBackup } from '@/redux/thunks/backupThunks';
import { removeOrder } from '@/redux/thunks/orderThunks';
import { buildItem, buildOrder, buildUserData } from '@/test/durability/builders';
import { ignoreProgress, TestApp } from '@/test/durability/TestApp';
import type { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';
import { createFakeServices } from '@/test/fakes/fakeServices';

const DATA = buildUserData({ orderCount: 250 });
const NEW_ORDER = buildOrder(1_000, [buildItem(0)]);

let storage: FakeKeyValueStore;

beforeEach(async () => {
  storage = (await TestApp.launchWith(DATA)).storage.clone();
});

function waitForFirstBatch(app: TestApp): Promise<void> {
  return new Promise((resolve) =>
    app.store.subscribe(() => {
      if (app.state.orders.length > 0) resolve();
    }),
  );
}

test('a fresh install opens with the defaults and no report', async () => {
  const { state } = await TestApp.launch();

  expect(state).toMatchObject({
    settings: DEFAULT_SETTINGS,
    suppliers: [],
    items: [],
    orders: [],
    storageStatus: { orderLoadStatus: 'loaded', hasWriteFailure: false, damagedKeys: [] },
  });
});

describe('a load that fails writes nothing', () => {
  async function expectFailure(status: string): Promise<void> {
    expect(await openStore(createFakeServices(storage))).toEqual({ status });
    await new Promise(setImmediate);
    expect(storage.changedKeys).toEqual([]);
  }

  test('when the manifest cannot be read', async () => {
    storage.failReads = true;

    await expectFailure('readFailed');
  });

  test('when a named value cannot be read', async () => {
    const cartKey = [...storage.values.keys()].find((key) => key.startsWith('cart@'))!;
    storage.values.set(cartKey, 'x'.repeat(3_000_000));

    await expectFailure('readFailed');
  });

  test('when the manifest is missing beside data keys', async () => {
    storage.values.delete('manifest');

    await expectFailure('missingManifest');
  });

  test('when the manifest is damaged and a value has two revisions', async () => {
    storage.values.set('manifest', '{"formatVers');
    storage.values.set('cart@99', JSON.stringify(DATA.cart));

    await expectFailure('missingManifest');
  });

  test('when the format is newer', async () => {
    storage.values.set('manifest', '{"formatVersion":2,"tables":[]}');

    await expectFailure('newerFormat');
  });
});

describe('order loading', () => {
  test('the store opens before any order is read', async () => {
    const app = await TestApp.open(storage);

    expect(storage.readKeys.filter((key) => key.startsWith('order:'))).toEqual([]);
    expect(app.state.storageStatus.orderLoadStatus).toBe('loading');
    await app.persistence.waitForOrders();
  });

  test('orders arrive in batches of 100, newest first', async () => {
    const app = await TestApp.open(storage);
    const orderCounts = new Set<number>();
    app.store.subscribe(() => orderCounts.add(app.state.orders.length));

    await app.persistence.waitForOrders();

    expect([...orderCounts]).toEqual([100, 200, 250]);
    expect(app.state.orders).toEqual(DATA.orders);
  });

  test('confirming an order keeps the orders that are not loaded yet', async () => {
    const app = await TestApp.open(storage);

    app.confirmOrder(NEW_ORDER);
    await app.persistence.flush();

    expect(app.state.orders).toEqual([NEW_ORDER]);
    expect((await app.restart()).state.orders).toEqual([NEW_ORDER, ...DATA.orders]);
    await app.persistence.waitForOrders();
    expect(app.state.orders).toEqual([NEW_ORDER, ...DATA.orders]);
  });

  test('deleting an order keeps the orders that are not loaded yet', async () => {
    const app = await TestApp.open(storage);
    await waitForFirstBatch(app);

    app.dispatch(removeOrder(app.state.orders[99]!));
    await app.persistence.flush();

    expect(app.state.orders).toHaveLength(99);
    expect((await app.restart()).state.orders).toEqual(DATA.orders.toSpliced(99, 1));
    await app.persistence.waitForOrders();
  });

  test('an export waits for all orders', async () => {
    const app = await TestApp.open(storage);

    const { text } = await app.exportFile();

    expect(JSON.parse(text).data.orders).toHaveLength(250);
  });

  test('an import waits for all orders, so that none is appended to the imported ones', async () => {
    const app = await TestApp.open(storage);
    const backup = buildUserData({ orderCount: 1 });

    await app.dispatch(importBackup(backup, ignoreProgress));

    expect((await app.restart()).state.orders).toEqual(backup.orders);
  });
});

describe('after a failed read of orders', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await TestApp.open(storage);
    await waitForFirstBatch(app);
    storage.failReads = true;
    await app.persistence.waitForOrders();
    storage.failReads = false;
  });

  test('the failure is reported and nothing is written', () => {
    expect(app.state.storageStatus.orderLoadStatus).toBe('failed');
    expect(storage.changedKeys).toEqual([]);
  });

  test('a new order is saved beside the unread ones', async () => {
    app.confirmOrder(NEW_ORDER);
    await app.waitForWrites();

    expect((await app.restart()).state.orders).toEqual([NEW_ORDER, ...DATA.orders]);
  });

  test('an export is refused, since it would lack orders', async () => {
    expect(await app.dispatch(exportBackup())).toBe('ordersUnavailable');
  });

  test('an import is refused with no change', async () => {
    const { storedState } = app;

    const result = await app.dispatch(importBackup(buildUserData(), ignoreProgress));

    expect(result).toBe('ordersUnavailable');
    expect(app.storedState).toEqual(storedState);
  });
});
