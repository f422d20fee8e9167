import { screen } from '@testing-library/react-native';

import { describeItem } from '@/domain/catalog/describeItem';
import { relaunchApp } from '@/test/support/launchApp';
import {
  getFieldValue,
  getQuantity,
  launchOnTab,
  pressTwice,
  queryItemRow,
} from '@/test/support/orderActions';
import {
  buildCart,
  buildComposableData,
  buildPastOrder,
  buildUsageStat,
  CABLE,
  DEFAULT_SUPPLIER,
  OTHER_SUPPLIER,
  OUTLET,
  OWN_ITEM,
} from '@/test/support/orderData';
import { getSentEmail, leaveAppAndReturn, openTab, pressButton } from '@/test/support/userActions';

const PAST_ORDER = buildPastOrder([[CABLE, 2_000]]);

/** The cart holds 200 m of `CABLE` and 12 of `OUTLET` unless `data` replaces it. */
function launchOnHistory(data = {}) {
  return launchOnTab('History', {
    ...buildComposableData({ deliveryDate: '2027-02-01' }),
    orders: [PAST_ORDER],
    usage: [buildUsageStat(CABLE)],
    ...data,
  });
}

test('History lists the orders newest first, by month', async () => {
  const decemberOrder = buildPastOrder([[OUTLET, 1]], {
    id: 'december-order',
    siteName: 'Annex',
    createdAt: new Date(2026, 11, 31, 23, 30).toISOString(),
  });

  await launchOnHistory({ orders: [PAST_ORDER, decemberOrder] });

  const texts = screen.getAllByText(/^(January 2027|December 2026|Depot|Annex)$/);
  expect(texts.map((text) => text.children.join(''))).toEqual([
    'January 2027',
    'Depot',
    'December 2026',
    'Annex',
  ]);
});

describe('Reorder into a cart with lines', () => {
  test('"Replace" leaves only the lines of the order', async () => {
    await launchOnHistory();
    await pressButton(/^Reorder, Depot/);

    await pressButton('Replace');

    expect(getQuantity(CABLE)).toBe('2,000 m');
    expect(queryItemRow(OUTLET)).toBeNull();
  });

  test('"Add to cart" adds the quantities once, even on a double tap', async () => {
    await launchOnHistory();
    await pressButton(/^Reorder, Depot/);

    await pressTwice('Add to cart');

    expect([getQuantity(CABLE), getQuantity(OUTLET)]).toEqual(['2,200 m', '12 pcs']);
  });

  test.each(['Replace', 'Add to cart'])(
    '"%s" takes the supplier, site and destination, and resets the date',
    async (choice) => {
      await launchOnHistory();
      await pressButton(/^Reorder, Depot/);

      await pressButton(choice);

      await pressButton('Create order email');
      expect(getFieldValue('To')).toBe('sales@example.org');
      expect(getFieldValue('Subject')).toBe('[Order] Depot / delivery 2027-01-12');
      expect(getFieldValue('Message')).toContain('Deliver to: Loading bay');
    },
  );

  test('"Cancel" changes nothing', async () => {
    await launchOnHistory();
    await pressButton(/^Reorder, Depot/);

    await pressButton('Cancel');

    await openTab('Cart');
    expect(getQuantity(CABLE)).toBe('200 m');
    expect(getFieldValue('Site name')).toBe('Block A');
  });

  test('case 10: 9,000 plus 2,000 gives 9,999 with a notice', async () => {
    await launchOnHistory({ cart: buildCart([[CABLE, 9_000]]) });
    await pressButton(/^Reorder, Depot/);

    await pressButton('Add to cart');

    expect(getQuantity(CABLE)).toBe('9,999 m');
    expect(screen.getByText('VVF2.0-2C: stopped at the maximum of 9,999')).toBeOnTheScreen();
  });
});

describe('Reorder into an empty cart', () => {
  const cart = buildCart([]);

  test('takes one tap from the detail, and keeps the line notes', async () => {
    const lines = [{ ...PAST_ORDER.lines[0], lineNote: 'grey sheath' }];
    await launchOnHistory({ cart, orders: [{ ...PAST_ORDER, lines }] });
    await pressButton(/^Depot,/);

    await pressButton('Reorder');

    expect(screen.getByRole('tab', { name: 'Cart' })).toBeSelected();
    expect(getFieldValue(`Note for ${describeItem(CABLE)}`)).toBe('grey sheath');
  });

  test('never falls back to the default supplier', async () => {
    await launchOnHistory({ cart, suppliers: [DEFAULT_SUPPLIER] });

    await pressButton(/^Reorder, Depot/);

    expect(screen.getByLabelText('Supplier, Choose a supplier')).toBeOnTheScreen();
    expect(screen.getByText(/The supplier of that order was deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create order email' })).toBeDisabled();
  });

  test("goes to the supplier's current address", async () => {
    await launchOnHistory({ cart, suppliers: [{ ...OTHER_SUPPLIER, email: 'new@example.org' }] });

    await pressButton(/^Reorder, Depot/);

    await pressButton('Create order email');
    expect(getFieldValue('To')).toBe('new@example.org');
  });

  test('skips and reports a line whose unit has changed', async () => {
    const orders = [buildPastOrder([[OWN_ITEM, 50]])];
    await launchOnHistory({ cart, orders, items: [{ ...OWN_ITEM, unit: 'box' }] });

    await pressButton(/^Reorder, Depot/);

    expect(screen.getByText('ZG-20: left out, because its unit has changed')).toBeOnTheScreen();
    expect(screen.getByText('Cart is empty')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  let services;

  beforeEach(async () => {
    services = await launchOnHistory({ suppliers: [DEFAULT_SUPPLIER] });
    await pressButton(/^Depot,/);
  });

  test('shows the frozen email, although its supplier is deleted', () => {
    expect(screen.getByText('sales@example.org')).toBeOnTheScreen();
    expect(screen.getByText('[Order] Depot / delivery 2027-01-06')).toBeOnTheScreen();
    expect(screen.getByText('The body as it was sent.')).toBeOnTheScreen();
  });

  test('"Resend email" hands off the frozen email with a subject prefix', async () => {
    await pressButton('Resend email');
    await pressButton('Open in mail app');

    expect(getSentEmail(services)).toEqual({
      to: 'sales@example.org',
      cc: 'office@example.org',
      subject: '[Resend] [Order] Depot / delivery 2027-01-06',
      body: 'The body as it was sent.',
    });
  });

  test('"Resend email" asks no question and stores nothing', async () => {
    const storedValues = new Map(services.keyValueStore.values);

    await pressButton('Resend email');
    await pressButton('Open in mail app');
    await leaveAppAndReturn();

    expect(screen.queryByText('Did you send it?')).toBeNull();
    expect(services.keyValueStore.values).toEqual(storedValues);
  });

  test('Delete removes the order and keeps the usage counts', async () => {
    await pressButton('Delete order');
    await pressButton('Delete');

    await relaunchApp(services);

    await openTab('History');
    expect(screen.getByText('No orders yet')).toBeOnTheScreen();
    await openTab('Frequent');
    expect(screen.getByText('Ordered once')).toBeOnTheScreen();
  });
});
