import { saveItem } from '@/redux/slices/itemsSlice';
import { restoreOrder } from '@/redux/slices/ordersSlice';
import { dismissToast } from '@/redux/slices/toastSlice';
import { importBackup } from '@/redux/thunks/backupThunks';
import { stepQuantity } from '@/redux/thunks/cartThunks';
import { removeOrder } from '@/redux/thunks/orderThunks';
import { PAGE_SIZE } from '@/storage/namedValues';
import { buildItem, buildOrder, buildUserData } from '@/test/durability/builders';
import { ignoreProgress, TestApp } from '@/test/durability/TestApp';

const CART_KEY = expect.stringMatching(/^cart@\d+$/);

async function tapStepper(app: TestApp): Promise<void> {
  app.dispatch(stepQuantity(buildItem(0), 1));
  await app.waitForWrites();
}

describe('with working storage', () => {
  test('a launch writes nothing', async () => {
    const app = await TestApp.launchWith(buildUserData({ orderCount: 250 }));

    expect(app.storage.changedKeys).toEqual([]);
  });

  test('a stepper tap writes the cart key only', async () => {
    const app = await TestApp.launchWith(buildUserData());

    await tapStepper(app);

    expect(app.storage.changedKeys).toEqual([CART_KEY]);
  });

  test('a saved stepper tap notifies subscribers once', async () => {
    const app = await TestApp.launchWith(buildUserData());
    const listener = jest.fn();
    app.store.subscribe(listener);

    await tapStepper(app);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('taps during a write share the next write', async () => {
    const app = await TestApp.launchWith(buildUserData());

    await Promise.all([tapStepper(app), tapStepper(app), tapStepper(app), tapStepper(app)]);

    expect(app.storage.changedKeys).toEqual([CART_KEY, CART_KEY]);
    expect((await app.restart()).state.cart.lines[0]?.qty).toBe(60);
  });

  test('editing an item writes its page only', async () => {
    const app = await TestApp.launchWith(buildUserData({ itemCount: PAGE_SIZE.items * 3 }));

    app.dispatch(saveItem({ item: { ...buildItem(PAGE_SIZE.items), note: 'Edited' } }));
    await app.waitForWrites();

    expect(app.storage.changedKeys).toEqual([expect.stringMatching(/^items:1@/)]);
  });

  test('confirming an order writes no earlier order', async () => {
    const app = await TestApp.launchWith(buildUserData({ orderCount: 3 }));

    app.confirmOrder(buildOrder(100, [buildItem(0)]));
    await app.waitForWrites();

    expect(app.storage.changedKeys.filter((key) => key.startsWith('order:'))).toEqual(['order:3']);
  });

  test('a deleted order leaves the storage', async () => {
    const app = await TestApp.launchWith(buildUserData());

    app.dispatch(removeOrder(app.state.orders[1]!));
    await app.waitForWrites();

    expect([...app.storage.values.values()].join()).not.toContain('order-1');
  });

  test('Undo returns a deleted order to its index under its old key', async () => {
    const app = await TestApp.launchWith(buildUserData());
    const { orders } = app.state;
    app.dispatch(removeOrder(orders[1]!));
    await app.waitForWrites();

    app.dispatch(app.state.toast!.undoAction!);
    await app.waitForWrites();

    expect((await app.restart()).state.orders).toEqual(orders);
    expect(app.storage.values.get('order:1')).toContain('order-1');
  });

  test('an order restored at another index is at that index after a restart', async () => {
    const app = await TestApp.launchWith(buildUserData());

    app.dispatch(restoreOrder({ order: app.state.orders[2]!, index: 0 }));
    await app.waitForWrites();

    const { orders } = (await app.restart()).state;
    expect(orders.map((order) => order.id)).toEqual(['order-0', 'order-2', 'order-1']);
  });

  test('an order confirmed after the clock went back is still the newest', async () => {
    const app = await TestApp.launchWith(buildUserData());

    app.confirmOrder(buildOrder(-100, [buildItem(0)]));
    await app.waitForWrites();

    expect((await app.restart()).state.orders[0]?.id).toBe('order--100');
  });

  test('a commit keeps keys that are not data keys', async () => {
    const app = await TestApp.launchWith(buildUserData());
    app.storage.values.set('libraryPreference', '1');

    app.confirmOrder(buildOrder(100, [buildItem(0)]));
    await app.waitForWrites();

    expect(app.storage.values.get('libraryPreference')).toBe('1');
  });
});

describe('after a failed write', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await TestApp.launchWith(buildUserData());
    app.storage.failWrites = true;
    await tapStepper(app);
  });

  test('the failure is reported and the state is kept', () => {
    expect(app.state.storageStatus.hasWriteFailure).toBe(true);
    expect(app.state.toast?.key).toBe('writeFailed');
    expect(app.state.cart.lines[0]?.qty).toBe(30);
  });

  test('flush resolves with false while writes fail', async () => {
    expect(await app.persistence.flush()).toBe(false);
  });

  test('flush retries the write and clears the failure', async () => {
    app.storage.failWrites = false;

    expect(await app.persistence.flush()).toBe(true);

    expect(app.state.storageStatus.hasWriteFailure).toBe(false);
    expect((await app.restart()).state.cart.lines[0]?.qty).toBe(30);
  });

  test('a change to another value retries the write', async () => {
    app.storage.failWrites = false;

    app.dispatch(saveItem({ item: buildItem(50) }));
    await app.waitForWrites();

    expect((await app.restart()).storedState).toEqual(app.storedState);
  });

  test('an action that changes no stored value starts no retry', async () => {
    app.dispatch(dismissToast());
    await app.waitForWrites();

    expect(app.state.toast).toBeNull();
  });
});

describe('on a full disk', () => {
  const backup = buildUserData({ itemCount: 300, orderCount: 100 });
  let app: TestApp;
  let initialLength: number;

  beforeEach(async () => {
    app = await TestApp.launchWith(buildUserData());
    initialLength = app.storage.measureTotalLength();
    app.storage.capacity = initialLength + 100_000;
  });

  test('an import that does not fit keeps the old data and frees its space', async () => {
    const oldState = app.storedState;

    expect(await app.dispatch(importBackup(backup, ignoreProgress))).toBe('notSaved');

    expect(app.storage.measureTotalLength()).toBe(initialLength);
    expect((await app.restart()).storedState).toEqual(oldState);
  });

  test('the import is saved once there is space', async () => {
    await app.dispatch(importBackup(backup, ignoreProgress));
    app.storage.capacity = Infinity;

    expect(await app.persistence.flush()).toBe(true);

    expect((await app.restart()).userData).toEqual(backup);
  });
});
