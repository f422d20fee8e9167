import { screen, within } from '@testing-library/react-native';

import { launchApp, relaunchApp } from '@/test/support/launchApp';
import {
  getCartTab,
  getFieldValue,
  getQuantity,
  launchOnTab,
  openItemDetail,
  pressStepButton,
  pressTwice,
  queryItemRow,
} from '@/test/support/orderActions';
import {
  buildCart,
  buildPastOrder,
  buildUsageStat,
  CABLE,
  CABLE_ROLL,
  OWN_ITEM,
} from '@/test/support/orderData';
import { enterText, openTab, pressButton, pressElement } from '@/test/support/userActions';

const EDITED_CABLE = { ...CABLE, spec: 'Grey sheath', editedFromPreset: true };

async function fillNewItem({ name, partNumber, spec }): Promise<void> {
  await pressButton('New item');
  await enterText('Name', name);
  await enterText('Part number', partNumber);
  await enterText('Specification', spec);
}

describe('a new item', () => {
  test('is stored with every field and listed under "My items"', async () => {
    const services = await launchApp();
    await fillNewItem(OWN_ITEM);
    await enterText('Maker', 'Mirai');
    await pressButton('Conduit');
    await pressButton('Bag');
    await enterText('Step', '5');
    await enterText('Note', 'Shelf 3');
    await pressButton('Save');

    await relaunchApp(services);

    await pressButton('My items');
    expect(queryItemRow(CABLE)).toBeNull();
    await openItemDetail(OWN_ITEM);
    for (const value of ['Mirai', 'Conduit', 'Bag', '5 bags', 'Shelf 3']) {
      expect(screen.getByText(value)).toBeOnTheScreen();
    }
  });

  test('needs a name and a part number', async () => {
    await launchApp();
    await pressButton('New item');

    await pressButton('Save');

    expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
  });

  test('sold by cut length is ordered in metres with a step of 10', async () => {
    await launchApp();
    await fillNewItem(OWN_ITEM);
    await pressElement(screen.getByRole('switch', { name: 'Cut length' }));
    await pressButton('Save');

    await pressButton('My items');
    await pressStepButton('Increase', OWN_ITEM);

    expect(getQuantity(OWN_ITEM)).toBe('10 m');
  });

  test('with the part number of an own item shows a warning and is still saved', async () => {
    const duplicate = { ...OWN_ITEM, name: 'Second gland', partNumber: 'zg-20' };
    await launchApp({ items: [OWN_ITEM] });
    await fillNewItem(duplicate);
    expect(screen.getByText(/Your item “Gland” has the same part number/)).toBeOnTheScreen();

    await pressButton('Save');

    await pressButton('My items');
    expect(queryItemRow(duplicate)).toBeOnTheScreen();
    expect(queryItemRow(OWN_ITEM)).toBeOnTheScreen();
  });

  test('is saved once on a double tap', async () => {
    await launchApp();
    await fillNewItem(OWN_ITEM);

    await pressTwice('Save');

    await pressButton('My items');
    expect(screen.getAllByText('ZG-20')).toHaveLength(1);
  });
});

describe('leaving the editor', () => {
  beforeEach(async () => {
    await launchApp();
    await openItemDetail(CABLE);
    await pressButton('Edit item');
  });

  test('without a change asks nothing', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Item' })).toBeOnTheScreen();
  });

  test('with "Keep editing" keeps the typed text', async () => {
    await enterText('Specification', 'Grey sheath');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getFieldValue('Specification')).toBe('Grey sheath');
  });

  test('with "Discard" keeps the item', async () => {
    await enterText('Specification', 'Grey sheath');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('2.0mm 2-core')).toBeOnTheScreen();
  });
});

describe('a change of unit', () => {
  test('by an edit removes the cart line and says so', async () => {
    await launchApp({ cart: buildCart([[CABLE, 200]]) });
    await openItemDetail(CABLE);
    await pressButton('Edit item');
    await pressButton('Roll');
    expect(screen.getByText(/Changing the unit removes this item/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(screen.getByText(/^1 line removed from the cart/)).toBeOnTheScreen();
    expect(getQuantity(CABLE)).toMatch(/^0 roll/);
  });

  test('by "Restore preset" removes the cart line and says so', async () => {
    const editedRoll = { ...CABLE_ROLL, unit: 'm', editedFromPreset: true };
    await launchApp({ items: [editedRoll], cart: buildCart([[editedRoll, 200]]) });
    await openItemDetail(editedRoll);

    await pressButton('Restore preset');

    expect(screen.getByText(/^1 line removed from the cart/)).toBeOnTheScreen();
    expect(getQuantity(CABLE_ROLL)).toMatch(/^0 roll/);
  });
});

describe('deleting', () => {
  test('a preset can be canceled', async () => {
    await launchApp();
    await openItemDetail(CABLE);

    await pressButton('Delete item');
    await pressButton('Cancel');

    await pressButton('Back');
    expect(queryItemRow(CABLE)).toBeOnTheScreen();
  });

  test('a preset hides it, also after a restart', async () => {
    const services = await launchApp();
    await openItemDetail(CABLE);
    await pressButton('Delete item');
    await pressButton('Delete');

    await relaunchApp(services);

    expect(queryItemRow(CABLE)).toBeNull();
    expect(queryItemRow(CABLE_ROLL)).toBeOnTheScreen();
  });

  test('case 11: an item that is in the cart, Frequent and History', async () => {
    const quantities = [
      [CABLE, 50],
      [OWN_ITEM, 4],
    ];
    await launchOnTab('Frequent', {
      items: [OWN_ITEM],
      cart: buildCart(quantities),
      usage: [buildUsageStat(CABLE), buildUsageStat(OWN_ITEM)],
      orders: [buildPastOrder(quantities)],
    });
    await openItemDetail(OWN_ITEM);
    await pressButton('Delete item');
    expect(screen.getByText(/It is also removed from the cart/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(within(getCartTab()).getByText('1')).toBeOnTheScreen();
    for (const tab of ['Frequent', 'Catalogue', 'Cart']) {
      await openTab(tab);
      expect(queryItemRow(CABLE)).toBeOnTheScreen();
      expect(queryItemRow(OWN_ITEM)).toBeNull();
    }
    await openTab('History');
    expect(screen.getByText('VVF2.0-2C, ZG-20')).toBeOnTheScreen();
    await pressButton(/^Reorder, Depot/);
    await pressButton('Replace');
    expect(screen.getByText('1 item no longer in catalogue')).toBeOnTheScreen();
  });
});

test('"Reset catalogue presets" restores edited and deleted presets and keeps own items', async () => {
  await launchOnTab('Settings', {
    items: [OWN_ITEM, EDITED_CABLE, { ...CABLE_ROLL, hidden: true }],
  });

  await pressButton(/^Reset catalogue presets/);
  await pressButton('Reset');

  await openTab('Catalogue');
  expect(queryItemRow(CABLE)).toBeOnTheScreen();
  expect(queryItemRow(CABLE_ROLL)).toBeOnTheScreen();
  await pressButton('My items');
  expect(queryItemRow(OWN_ITEM)).toBeOnTheScreen();
});

test('the bundled presets are added to stored data without overwriting an edit', async () => {
  await launchApp({ items: [EDITED_CABLE] });

  expect(queryItemRow(CABLE_ROLL)).toBeOnTheScreen();
  expect(queryItemRow(EDITED_CABLE)).toBeOnTheScreen();
  expect(queryItemRow(CABLE)).toBeNull();
});
