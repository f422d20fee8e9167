import { screen, within } from '@testing-library/react-native';

import { advanceTime, launchApp, relaunchApp } from '@/test/support/launchApp';
import {
  enterQuantity,
  getCartTab,
  getFieldValue,
  getQuantity,
  holdStepButton,
  launchOnPreview,
  launchOnTab,
  openItemDetail,
  openMailAppAndAnswer,
  pressStepButton,
  queryItemRow,
} from '@/test/support/orderActions';
import {
  buildCart,
  buildPastOrder,
  CABLE,
  CABLE_ROLL,
  DEFAULT_SUPPLIER,
  OTHER_SUPPLIER,
  OUTLET,
  OWN_ITEM,
} from '@/test/support/orderData';
import { enterText, openTab, pressButton, searchCatalog } from '@/test/support/userActions';

test('check 1: a fresh install has an empty Frequent tab and preset cables', async () => {
  await launchOnTab('Frequent');
  expect(screen.getByText('Items you order will appear here.')).toBeOnTheScreen();

  await openTab('Catalogue');
  expect(screen.getByLabelText('VVF2.0-2C, VVF cable 2C, 2.0mm 2-core')).toBeOnTheScreen();
});

test('check 2: without a supplier, the email cannot be created', async () => {
  await launchOnTab('Cart', { cart: buildCart([[CABLE, 10]]) });

  await pressButton('Create order email');

  expect(screen.getByRole('button', { name: 'Create order email' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Supplier, Add a supplier' })).toBeOnTheScreen();
});

test('check 3: two taps on a cut-length cable give 20 m and a badge of 1', async () => {
  await launchApp();

  await pressStepButton('Increase', CABLE);
  await pressStepButton('Increase', CABLE);

  expect(getQuantity(CABLE)).toBe('20 m');
  expect(within(getCartTab()).getByText('1')).toBeOnTheScreen();
});

test('check 4: holding + for 3 s raises the quantity continuously to over 15', async () => {
  await launchApp();
  await holdStepButton('Increase', CABLE_ROLL, 0);

  let previousQuantity = 0;
  for (let heldMs = 500; heldMs <= 3_000; heldMs += 500) {
    await advanceTime(500);
    const quantity = parseInt(getQuantity(CABLE_ROLL), 10);
    expect(quantity).toBeGreaterThan(previousQuantity);
    previousQuantity = quantity;
  }
  expect(previousQuantity).toBeGreaterThan(15);
});

test('check 5: entering 12000 shows an error and keeps the quantity', async () => {
  await launchApp();

  await enterQuantity(CABLE, '12000');

  expect(screen.getByText('Enter whole metres up to 9,999.')).toBeOnTheScreen();
  await pressButton('Close');
  expect(getQuantity(CABLE)).toBe('0 m');
});

test('check 6: the preview names the contact, the site, the date and both lines', async () => {
  await launchOnPreview();

  expect(getFieldValue('Subject')).toBe('[Order] Block A / delivery 2027-01-12');
  const body = getFieldValue('Message');
  expect(body).toContain('Dear Sato-san,');
  expect(body).toContain('1. VVF cable 2C VVF2.0-2C 2.0mm 2-core × 200m');
  expect(body).toContain('2. Double outlet WN1302 Full-Color × 12pcs');
});

test('check 7: "Yes" saves the order, empties the cart and counts both items', async () => {
  await launchOnPreview();

  await openMailAppAndAnswer('Yes');

  await openTab('History');
  expect(
    screen.getByRole('button', { name: 'Block A, Mon 11 Jan 2027, Minato Denzai · 2 lines' }),
  ).toBeOnTheScreen();
  await openTab('Cart');
  expect(screen.getByText('Cart is empty')).toBeOnTheScreen();
  await openTab('Frequent');
  expect(within(queryItemRow(CABLE)).getByText('Ordered once')).toBeOnTheScreen();
  expect(within(queryItemRow(OUTLET)).getByText('Ordered once')).toBeOnTheScreen();
});

test('check 8: "No" keeps the cart and saves nothing', async () => {
  await launchOnPreview();

  await openMailAppAndAnswer('No');

  await pressButton('Back');
  expect([getQuantity(CABLE), getQuantity(OUTLET)]).toEqual(['200 m', '12 pcs']);
  await openTab('History');
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  await openTab('Frequent');
  expect(screen.getByText('Items you order will appear here.')).toBeOnTheScreen();
});

test('check 9: Reorder loads the lines, supplier and site, dated tomorrow', async () => {
  const order = buildPastOrder([
    [CABLE, 50],
    [OUTLET, 4],
  ]);
  await launchOnTab('History', { suppliers: [DEFAULT_SUPPLIER, OTHER_SUPPLIER], orders: [order] });

  await pressButton(/^Reorder, Depot/);

  expect([getQuantity(CABLE), getQuantity(OUTLET)]).toEqual(['50 m', '4 pcs']);
  expect(screen.getByLabelText('Supplier, Kita Supply')).toBeOnTheScreen();
  expect(getFieldValue('Site name')).toBe('Depot');
  expect(screen.getByLabelText('Delivery date, Tomorrow · Tue 12 Jan')).toBeOnTheScreen();
});

test('check 10: Reorder skips a deleted item and reports it', async () => {
  const order = buildPastOrder([
    [CABLE, 50],
    [OWN_ITEM, 4],
  ]);
  await launchOnTab('History', { suppliers: [OTHER_SUPPLIER], orders: [order] });

  await pressButton(/^Reorder, Depot/);

  expect(screen.getByText('1 item no longer in catalogue')).toBeOnTheScreen();
  expect(getQuantity(CABLE)).toBe('50 m');
  expect(queryItemRow(OWN_ITEM)).toBeNull();
});

test('check 11: an item added offline is in the cart after a force-quit', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const services = await launchApp();
  await searchCatalog('WN1302');
  await pressStepButton('Increase', OUTLET);

  await relaunchApp(services);

  await openTab('Cart');
  expect(getQuantity(OUTLET)).toBe('1 pcs');
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

test('check 12: "Restore preset" brings back the original specification', async () => {
  await launchApp();
  await openItemDetail(CABLE);
  await pressButton('Edit item');
  await enterText('Specification', 'Grey sheath');
  await pressButton('Save');
  expect(screen.getByText('Grey sheath')).toBeOnTheScreen();

  await pressButton('Restore preset');

  expect(screen.getByText('2.0mm 2-core')).toBeOnTheScreen();
  expect(screen.queryByText('Grey sheath')).toBeNull();
});
