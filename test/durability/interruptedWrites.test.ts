import { isDeepStrictEqual } from 'node:util';

import { deleteItem } from '@/redux/actions';
import { importItems, resetPresets } from '@/redux/slices/itemsSlice';
import { setPendingOrder } from '@/redux/slices/pendingOrderSlice';
import { importBackup } from '@/redux/thunks/backupThunks';
import { stepQuantity } from '@/redux/thunks/cartThunks';
import { confirmPendingOrder, removeOrder } from '@/redux/thunks/orderThunks';
import { PAGE_SIZE, type StoredState } from '@/storage/namedValues';
import { buildItem, buildList, buildOrder, buildUserData } from '@/test/durability/builders';
import { ignoreProgress, TestApp } from '@/test/durability/TestApp';
import { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';

/** One user event. */
type Step = (app: TestApp) => unknown;

const INITIAL_DATA = buildUserData();
const BACKUP_DATA = { ...buildUserData({ itemCount: 2, orderCount: 4 }), suppliers: [] };
const CSV_ITEMS = buildList(PAGE_SIZE.items * 2, buildItem);
const FIRST_ORDER = buildOrder(100, [buildItem(0)]);
const SECOND_ORDER = buildOrder(101, [buildItem(0), buildItem(2)]);

const handOffFirstOrder: Step = (app) => app.dispatch(setPendingOrder(FIRST_ORDER));
const handOffSecondOrder: Step = (app) => app.dispatch(setPendingOrder(SECOND_ORDER));
const answerYes: Step = (app) => app.dispatch(confirmPendingOrder());
const importBackupData: Step = (app) => app.dispatch(importBackup(BACKUP_DATA, ignoreProgress));
const deleteNewestOrder: Step = (app) => app.dispatch(removeOrder(app.state.orders[0]!));
const deleteMiddleOrder: Step = (app) => app.dispatch(removeOrder(app.state.orders[1]!));

const SCENARIOS: [name: string, steps: Step[]][] = [
  ['tapping a stepper', [(app) => app.dispatch(stepQuantity(buildItem(0), 1))]],
  ['confirming an order', [handOffFirstOrder, answerYes]],
  ['confirming two orders in a row', [handOffFirstOrder, answerYes, handOffSecondOrder, answerYes]],
  [
    'confirming an order, deleting it and confirming another',
    [handOffFirstOrder, answerYes, deleteNewestOrder, handOffSecondOrder, answerYes],
  ],
  ['answering "No"', [handOffFirstOrder, (app) => app.dispatch(setPendingOrder(null))]],
  ['importing a backup', [importBackupData]],
  ['importing a CSV file', [(app) => app.dispatch(importItems(CSV_ITEMS))]],
  ['deleting an order', [deleteMiddleOrder]],
  [
    'deleting an order and undoing it',
    [deleteMiddleOrder, (app) => app.dispatch(app.state.toast!.undoAction!)],
  ],
  ['deleting an item that is in the cart', [(app) => app.dispatch(deleteItem(buildItem(0)))]],
  [
    'deleting an item from the first of three pages',
    [
      (app) => app.dispatch(importItems(CSV_ITEMS)),
      (app) => app.dispatch(deleteItem(buildItem(0))),
    ],
  ],
  ['resetting presets', [(app) => app.dispatch(resetPresets())]],
];

interface KillPoint {
  storage: FakeKeyValueStore;
  /** The last state that was reported as saved, and every later one. */
  allowedStates: StoredState[];
}

/** Runs `steps`, then repairs the store and flushes. Records a kill point after every key change. */
async function recordKillPoints(app: TestApp, steps: readonly Step[]): Promise<KillPoint[]> {
  const killPoints: KillPoint[] = [];
  let earlierStates = [app.storedState];
  const recordKillPoint = (): void => {
    const allowedStates = [...earlierStates, app.storedState];
    killPoints.push({ storage: app.storage.clone(), allowedStates });
  };

  app.storage.onChange = recordKillPoint;
  for (const step of steps) {
    await step(app);
    await app.waitForWrites();
    const unsavedStates = app.state.storageStatus.hasWriteFailure ? earlierStates : [];
    earlierStates = [...unsavedStates, app.storedState];
  }
  app.storage.remainingChangeCount = Infinity;
  expect(await app.persistence.flush()).toBe(true);
  earlierStates = [];
  recordKillPoint();
  return killPoints;
}

async function expectAllowedStates(killPoints: readonly KillPoint[]): Promise<void> {
  for (const { storage, allowedStates } of killPoints) {
    const { storedState, state } = await TestApp.launch(storage.clone());
    const matchingState = allowedStates.find((allowed) => isDeepStrictEqual(allowed, storedState));
    if (!matchingState) expect(storedState).toStrictEqual(allowedStates.at(-1));
    expect(state.storageStatus.damagedKeys).toEqual([]);
  }
}

let initialStorage: FakeKeyValueStore;

beforeAll(async () => {
  initialStorage = (await TestApp.launchWith(INITIAL_DATA)).storage;
});

describe.each(SCENARIOS)('%s', (_name, steps) => {
  test.each([false, true])(
    'a kill after any key leaves the old or the new state (reverseKeyOrder: %s)',
    async (reverseKeyOrder) => {
      const app = await TestApp.launch(initialStorage.clone());
      app.storage.reverseKeyOrder = reverseKeyOrder;

      const killPoints = await recordKillPoints(app, steps);

      expect(killPoints.length).toBeGreaterThan(steps.length);
      await expectAllowedStates(killPoints);
    },
  );

  test.each([false, true])(
    'writes that fail from any key on, then a kill, leave no mixed state (applyFailedChanges: %s)',
    async (applyFailedChanges) => {
      const faultlessApp = await TestApp.launch(initialStorage.clone());
      await recordKillPoints(faultlessApp, steps);

      for (const changeIndex of faultlessApp.storage.changedKeys.keys()) {
        const app = await TestApp.launch(initialStorage.clone());
        app.storage.remainingChangeCount = changeIndex;
        app.storage.applyFailedChanges = applyFailedChanges;

        await expectAllowedStates(await recordKillPoints(app, steps));

        expect(app.storedState).toStrictEqual(faultlessApp.storedState);
      }
    },
    60_000,
  );
});

test('an import after an import that was killed at any key also survives a kill at any key', async () => {
  const secondBackup = { ...buildUserData({ orderCount: 2, linesPerOrder: 1 }), usage: [] };
  const firstApp = await TestApp.launchWith(buildUserData());

  for (const { storage } of await recordKillPoints(firstApp, [importBackupData])) {
    const secondApp = await TestApp.launch(storage);
    const killPoints = await recordKillPoints(secondApp, [
      (app) => app.dispatch(importBackup(secondBackup, ignoreProgress)),
    ]);

    await expectAllowedStates(killPoints);
    // The manifest, settings, cart, pending order, two list pages and two orders.
    expect(secondApp.storage.values.size).toBe(8);
  }
}, 60_000);

test('a kill at any key of the first launch leaves a fresh install', async () => {
  const storage = new FakeKeyValueStore();
  const killedStorages: FakeKeyValueStore[] = [];
  storage.onChange = () => killedStorages.push(storage.clone());

  const { storedState } = await TestApp.launch(storage);

  expect(killedStorages.length).toBeGreaterThan(1);
  await expectAllowedStates(
    killedStorages.map((killedStorage) => ({
      storage: killedStorage,
      allowedStates: [storedState],
    })),
  );
});

describe('case 13: one order is saved and each count rises by 1', () => {
  async function launchWithPendingOrder(): Promise<TestApp> {
    const app = await TestApp.launchWith(buildUserData({ orderCount: 0 }));
    handOffSecondOrder(app);
    await app.waitForWrites();
    return app;
  }

  async function expectOneOrder(app: TestApp): Promise<void> {
    await app.waitForWrites();
    const { orders, usage } = (await app.restart()).state;
    expect(orders).toEqual([SECOND_ORDER]);
    expect(usage.map((stat) => stat.orderCount)).toEqual([1, 1]);
  }

  test('case 13: "Yes" is tapped twice', async () => {
    const app = await launchWithPendingOrder();

    answerYes(app);
    answerYes(app);

    await expectOneOrder(app);
  });

  test('case 13: the app is killed while saving, and "Yes" is tapped after the restart', async () => {
    for (const { storage } of await recordKillPoints(await launchWithPendingOrder(), [answerYes])) {
      const app = await TestApp.launch(storage);

      answerYes(app);

      await expectOneOrder(app);
    }
  });
});
