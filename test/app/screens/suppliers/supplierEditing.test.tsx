import { screen } from '@testing-library/react-native';

import { buildList, buildSupplier } from '@/test/durability/builders';
import { relaunchApp } from '@/test/support/launchApp';
import { getFieldValue, launchOnTab, pressTwice } from '@/test/support/orderActions';
import { buildCart, buildComposableData, OTHER_SUPPLIER } from '@/test/support/orderData';
import { enterText, openTab, pressButton, pressElement } from '@/test/support/userActions';

async function launchOnSuppliers(data?) {
  const services = await launchOnTab('Settings', data);
  await pressButton(/^Suppliers/);
  return services;
}

async function askToDelete(name: RegExp): Promise<void> {
  await pressButton(name);
  await pressButton('Delete supplier');
}

describe('a new supplier', () => {
  let services;

  beforeEach(async () => {
    services = await launchOnSuppliers();
    await pressButton('Add a supplier');
    await enterText('Company name', 'Nishi Cable');
    await enterText('Email', 'nishi@example.net');
  });

  test('is stored with its pasted addresses cleaned up', async () => {
    await enterText('Branch', 'Ota');
    await enterText('Contact name', 'Ito');
    await enterText('Email', '　ｉｔｏ＠ｅｘａｍｐｌｅ．ｎｅｔ ');
    await enterText('CC addresses', 'a@example.net、b@example.net; c@example.net d@example.net,');
    await pressButton('Save');

    await relaunchApp(services);

    await openTab('Settings');
    await pressButton(/^Suppliers/);
    await pressButton(/^Nishi Cable Ota, Ito · ito@example\.net/);
    expect(getFieldValue('CC addresses')).toBe(
      'a@example.net, b@example.net, c@example.net, d@example.net',
    );
  });

  test('needs a company name and an email', async () => {
    await enterText('Company name', ' ');
    await enterText('Email', '');

    await pressButton('Save');

    expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
  });

  test('with an invalid CC address names it', async () => {
    await enterText('CC addresses', 'a@example.net, b.example.net');

    await pressButton('Save');

    expect(screen.getByText('“b.example.net” is not a valid email address.')).toBeOnTheScreen();
  });

  test('is saved once on a double tap', async () => {
    await pressTwice('Save');

    expect(screen.getAllByText('Nishi Cable')).toHaveLength(1);
  });

  test('is not discarded without a question', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('supplier 201 is refused', async () => {
  await launchOnSuppliers({ suppliers: buildList(200, buildSupplier) });

  await pressButton('Add a supplier');

  expect(screen.getByText('The supplier list is full')).toBeOnTheScreen();
});

test('a new default replaces the old one', async () => {
  await launchOnSuppliers(buildComposableData());
  await pressButton(/^Kita Supply/);

  await pressElement(screen.getByRole('switch', { name: 'Default supplier' }));
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /, Default$/ })).toHaveTextContent(/Kita Supply/);
});

test('a new default does not change the supplier of the order in progress', async () => {
  await launchOnSuppliers(buildComposableData());
  await pressButton(/^Kita Supply/);
  await pressElement(screen.getByRole('switch', { name: 'Default supplier' }));
  await pressButton('Save');

  await pressButton('Back');
  await openTab('Cart');

  expect(screen.getByRole('button', { name: /^Supplier, Minato Denzai/ })).toBeOnTheScreen();
});

describe('deleting a supplier', () => {
  test.each([
    ['chosen in the cart', { supplierId: OTHER_SUPPLIER.id }, /^Kita Supply/],
    ['pre-filled as the default', {}, /^Minato Denzai/],
  ])('is blocked while it is %s', async (_description, header, name) => {
    await launchOnSuppliers(buildComposableData(header));

    await askToDelete(name);

    expect(screen.getByText('The cart uses this supplier')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test.each([
    ['the cart uses another', buildComposableData().cart],
    ['the cart has no lines', buildCart([], { supplierId: OTHER_SUPPLIER.id })],
  ])('works when %s', async (_description, cart) => {
    await launchOnSuppliers({ ...buildComposableData(), cart });

    await askToDelete(/^Kita Supply/);
    await pressButton('Delete');

    expect(screen.getByText('Minato Denzai Shinagawa')).toBeOnTheScreen();
    expect(screen.queryByText('Kita Supply')).toBeNull();
  });
});
