import { screen } from '@testing-library/react-native';

import { advanceTime, relaunchApp } from '@/test/support/launchApp';
import { OTHER_SUPPLIER } from '@/test/support/orderData';
import { launchWithSuppliers } from '@/test/support/siteActions';
import {
  buildCartFromLines,
  buildCartLine,
  buildOrderAt,
  buildOrderLine,
  CUT_LINE,
  CUTS_TEXT,
  CVT60,
  OUTLET,
  SWITCH,
  VVF,
} from '@/test/support/siteData';
import { listItemRows } from '@/test/support/treeQueries';
import { openTab, pressButton } from '@/test/support/userActions';

describe('Undo', () => {
  const cart = buildCartFromLines([buildCartLine(VVF, 50), CUT_LINE, buildCartLine(OUTLET, 4)], {
    siteName: 'Ota Factory',
    timeOfDay: 'morning',
  });
  const orders = [
    buildOrderAt('2027-01-08T10:00', [buildOrderLine(SWITCH, 6), buildOrderLine(VVF, 30)], {
      siteName: 'Sakura Heights',
      supplier: OTHER_SUPPLIER,
    }),
    buildOrderAt('2027-01-06T10:00', [buildOrderLine(SWITCH, 1)], { siteName: 'Clinic' }),
    buildOrderAt('2027-01-04T10:00', [buildOrderLine(SWITCH, 2)]),
  ];

  function expectOriginalCart(): void {
    expect(listItemRows()).toEqual([
      [VVF, '50 m'],
      [CVT60, '118 m'],
      [OUTLET, '4 pcs'],
    ]);
    expect(screen.getByText(CUTS_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Note for ${CVT60}`)).toHaveDisplayValue('on a drum');
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Ota Factory');
    expect(screen.getByRole('button', { name: /^Supplier, Minato/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Morning' })).toBeSelected();
  }

  it('restores a removed line at its index, with its note and cuts', async () => {
    await launchWithSuppliers('Cart', { cart });
    await pressButton(`Remove ${CVT60}`);
    expect(listItemRows()).toHaveLength(2);

    await pressButton('Undo');

    expectOriginalCart();
  });

  it('restores both lines after a double tap removed the next one too', async () => {
    await launchWithSuppliers('Cart', { cart });
    await pressButton(`Remove ${CVT60}`);
    await pressButton(`Remove ${OUTLET}`);
    await pressButton('Undo');

    expectOriginalCart();
  });

  it('restores a cleared cart', async () => {
    await launchWithSuppliers('Cart', { cart });
    await pressButton('Clear the cart');
    expect(screen.getByText('Cart is empty')).toBeOnTheScreen();

    await pressButton('Undo');

    expectOriginalCart();
  });

  it('keeps a line that was added after the cart was cleared', async () => {
    await launchWithSuppliers('Cart', { cart, orders });
    await pressButton('Clear the cart');
    await openTab('Frequent');
    await pressButton(`Increase ${SWITCH}`);
    await pressButton('Undo');
    await openTab('Cart');

    expect(listItemRows().map(([item]) => item)).toEqual([VVF, CVT60, OUTLET, SWITCH]);
  });

  it('restores the cart that Reorder replaced', async () => {
    await launchWithSuppliers('History', { cart, orders });
    await pressButton(/^Reorder, Sakura Heights/);
    await pressButton('Replace');
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue('Sakura Heights');

    await pressButton('Undo');

    expectOriginalCart();
  });

  it('restores a deleted order at its index, also in storage', async () => {
    const services = await launchWithSuppliers('History', { orders });
    await pressButton(/^Clinic/);
    await pressButton('Delete order');
    await pressButton('Delete');
    expect(screen.queryByText('Clinic')).toBeNull();

    await pressButton('Undo');
    await relaunchApp(services);
    await openTab('History');

    const siteNames = screen.getAllByText(/^(Sakura Heights|Clinic|Block A)$/);
    expect(siteNames.map((element) => element.children[0])).toEqual(
      orders.map((order) => order.siteName),
    );
  });

  it('is withdrawn once the email is composed', async () => {
    await launchWithSuppliers('Cart', { cart });
    await pressButton(`Remove ${CVT60}`);
    await pressButton('Create order email');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('expires', async () => {
    await launchWithSuppliers('Cart', { cart });
    await pressButton('Clear the cart');
    await advanceTime(10_000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('the cart absorbs touches briefly after a line is removed', async () => {
  const cart = buildCartFromLines([buildCartLine(OUTLET, 2), buildCartLine(SWITCH, 3)]);
  await launchWithSuppliers('Cart', { cart });
  await advanceTime(400);
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();

  await pressButton(`Remove ${OUTLET}`);

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});
