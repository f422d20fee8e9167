import * as fc from 'fast-check';

import type { CatalogItem } from '@/domain/catalog/catalogItem';
import type { Order } from '@/domain/orders/order';
import { deleteItem } from '@/redux/actions';
import { setHeaderText, setLineCuts, setLineNote } from '@/redux/slices/cartSlice';
import { importItems, resetPresets, saveItem } from '@/redux/slices/itemsSlice';
import { restoreOrder } from '@/redux/slices/ordersSlice';
import { setPendingOrder } from '@/redux/slices/pendingOrderSlice';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { deleteSupplier, saveSupplier } from '@/redux/slices/suppliersSlice';
import { hideFromFrequent } from '@/redux/slices/usageSlice';
import { discardCart, reorderIntoCart, stepQuantity } from '@/redux/thunks/cartThunks';
import { confirmPendingOrder, removeOrder } from '@/redux/thunks/orderThunks';
import { PAGE_SIZE } from '@/storage/namedValues';
import {
  buildEditedPreset,
  buildItem,
  buildList,
  buildOrder,
  buildSupplier,
  buildUserData,
} from '@/test/durability/builders';
import { DurabilityModel } from '@/test/durability/DurabilityModel';

const RUN_COUNT = 100;
const COMMANDS_PER_RUN = 200;

type Run = (model: DurabilityModel, value: number) => unknown;

function pickItem(value: number): CatalogItem {
  return value % 8 < 6 ? buildItem(value % 8) : buildEditedPreset(value % 2);
}

function pickLoadedOrder({ app }: DurabilityModel, value: number): Order | undefined {
  return app.state.orders[value % app.state.orders.length];
}

/** Reaches past the length limit of a draft. */
function buildText(value: number): string {
  return '現場 "A" 🔌\n'.repeat(value);
}

const USER_ACTIONS = {
  stepUp: ({ app }, value) => app.dispatch(stepQuantity(pickItem(value), value)),
  stepDown: ({ app }, value) => app.dispatch(stepQuantity(pickItem(value), -value)),
  setCuts: ({ app }, value) =>
    app.dispatch(
      setLineCuts({ itemId: pickItem(value).id, cuts: [{ length: value + 1, count: 2, tag: '' }] }),
    ),
  typeLineNote: ({ app }, value) =>
    app.dispatch(setLineNote({ itemId: pickItem(value).id, lineNote: buildText(value) })),
  typeSiteName: ({ app }, value) =>
    app.dispatch(setHeaderText({ field: 'siteName', text: buildText(value) })),
  discardCart: ({ app }) => app.dispatch(discardCart()),
  saveItem: ({ app }, value) =>
    app.dispatch(saveItem({ item: { ...pickItem(value), note: `Note ${value}` } })),
  importCsv: ({ app }, value) =>
    app.dispatch(importItems(buildList(value % 16 ? 6 : PAGE_SIZE.items + 1, buildItem))),
  resetPresets: ({ app }) => app.dispatch(resetPresets()),
  saveSupplier: ({ app }, value) =>
    app.dispatch(saveSupplier({ supplier: buildSupplier(value % 3) })),
  deleteSupplier: ({ app }, value) => app.dispatch(deleteSupplier(buildSupplier(value % 3).id)),
  saveSettings: ({ app }, value) => app.dispatch(updateSettings({ senderName: `Mori ${value}` })),
  hideFromFrequent: ({ app }, value) => app.dispatch(hideFromFrequent(pickItem(value).id)),
  answerNo: ({ app }) => app.dispatch(setPendingOrder(null)),

  handOff(model, value) {
    const order = buildOrder(model.takeOrderIndex(), [pickItem(value), pickItem(value + 1)]);
    model.app.dispatch(setPendingOrder(order));
  },
  answerYes(model) {
    const { pendingOrder } = model.app.state;
    if (pendingOrder) model.addOrder(pendingOrder);
    model.app.dispatch(confirmPendingOrder());
  },
  deleteItem(model, value) {
    model.orderCountByItemId.delete(pickItem(value).id);
    model.app.dispatch(deleteItem(pickItem(value)));
  },
  reorder(model, value) {
    const order = pickLoadedOrder(model, value);
    if (order) model.app.dispatch(reorderIntoCart(order, value % 2 ? 'add' : 'replace', 1));
  },
  deleteOrder(model, value) {
    const order = pickLoadedOrder(model, value);
    if (!order) return;
    model.orders = model.orders.filter(({ id }) => id !== order.id);
    model.app.dispatch(removeOrder(order));
  },
  undo(model) {
    const undoAction = model.app.state.toast?.undoAction;
    if (!undoAction) return;
    if (restoreOrder.match(undoAction)) {
      model.orders = model.orders.toSpliced(undoAction.payload.index, 0, undoAction.payload.order);
    }
    model.app.dispatch(undoAction);
  },
} satisfies Record<string, Run>;

const SYSTEM_EVENTS = {
  importBackup: (model, value) => model.importBackup(buildUserData({ orderCount: value % 5 })),
  loadOrders: ({ app }) => app.persistence.waitForOrders(),
  waitForWrites: (model) => model.waitForWrites(),
  leaveForeground: (model) => model.flush(),
  killAndRestart: (model) => model.killAndRestart(),
  failWritesSoon({ app }, value) {
    app.storage.remainingChangeCount = value % 8;
    app.storage.applyFailedChanges = value % 3 > 0;
    app.storage.reverseKeyOrder = value % 5 > 2;
  },
  repairStorage({ app }) {
    app.storage.remainingChangeCount = Infinity;
  },
} satisfies Record<string, Run>;

const COMMANDS = { ...USER_ACTIONS, ...SYSTEM_EVENTS };

type CommandName = keyof typeof COMMANDS;

const FREQUENT_COMMANDS: CommandName[] = ['handOff', 'answerYes', 'deleteOrder', 'undo'];

const commandArbitrary = fc.record({
  name: fc.noBias(
    fc.constantFrom(...(Object.keys(COMMANDS) as CommandName[]), ...FREQUENT_COMMANDS),
  ),
  value: fc.nat(255),
  /** How far the write in flight proceeds before the next command. */
  microtaskCount: fc.nat(20),
});

test('after any actions, failures and kills, a restart finds the last saved state or a later one', async () => {
  let userActionCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: COMMANDS_PER_RUN, maxLength: COMMANDS_PER_RUN }),
      async (commands) => {
        const model = await DurabilityModel.create();
        for (const { name, value, microtaskCount } of commands) {
          await (COMMANDS[name] as Run)(model, value);
          model.recordState();
          if (name in USER_ACTIONS) userActionCount += 1;
          for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
        }
        await model.waitForWrites();
        await model.killAndRestart();
        await model.app.persistence.waitForOrders();
      },
    ),
    { seed: 20_270_110, numRuns: RUN_COUNT, endOnFailure: true },
  );

  expect(userActionCount).toBeGreaterThanOrEqual(10_000);
}, 120_000);
