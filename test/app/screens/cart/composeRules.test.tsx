import { act, screen } from '@testing-library/react-native';

import { describeItem } from '@/domain/catalog/describeItem';
import { advanceTime, relaunchApp, setAppState } from '@/test/support/launchApp';
import {
  getFieldValue,
  getQuantity,
  launchOnTab,
  openMailAppAndAnswer,
  pressStepButton,
  queryItemRow,
} from '@/test/support/orderActions';
import {
  buildCart,
  buildComposableData,
  CABLE,
  OUTLET,
  SENDER_SETTINGS,
} from '@/test/support/orderData';
import { enterText, openTab, pressButton } from '@/test/support/userActions';

const getCreateButton = () => screen.getByRole('button', { name: 'Create order email' });
const launchOnCart = (header?) => launchOnTab('Cart', buildComposableData(header));

async function pickDate({ DatePicker }, date: Date): Promise<void> {
  await pressButton(/^Delivery date/);
  const [{ onSelect, onClose }] = DatePicker.mock.lastCall;
  await act(() => onSelect(date));
  await act(() => onClose());
}

describe('the lines', () => {
  test('an empty cart leads to the catalogue', async () => {
    await launchOnTab('Cart');
    expect(screen.getByText('Cart is empty')).toBeOnTheScreen();

    await pressButton('Browse the catalogue');

    expect(screen.getByRole('tab', { name: 'Catalogue' })).toBeSelected();
  });

  test('Remove takes out one line', async () => {
    await launchOnCart();

    await pressButton(`Remove ${describeItem(CABLE)}`);

    expect(queryItemRow(CABLE)).toBeNull();
    expect(getQuantity(OUTLET)).toBe('12 pcs');
  });

  test('text survives a kill without the field losing focus', async () => {
    const services = await launchOnCart();
    await enterText(`Note for ${describeItem(CABLE)}`, 'grey sheath');
    await enterText('Site name', '品川 3F ');

    await relaunchApp(services);

    await openTab('Cart');
    expect(getFieldValue(`Note for ${describeItem(CABLE)}`)).toBe('grey sheath');
    expect(getFieldValue('Site name')).toBe('品川 3F ');
  });
});

describe('the compose rules', () => {
  test('the screen lists what is missing', async () => {
    await launchOnTab('Cart', {
      cart: buildCart([[CABLE, 10]], { siteName: ' ', destination: '' }),
    });

    expect(screen.getByText('Still needed: supplier, site name, destination')).toBeOnTheScreen();
    expect(getCreateButton()).toBeDisabled();
  });

  test('a site name holds at most 60 characters', async () => {
    await launchOnCart({ siteName: '𠮷'.repeat(60) });
    expect(getCreateButton()).toBeEnabled();

    await enterText('Site name', '𠮷'.repeat(61));

    expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
    expect(getCreateButton()).toBeDisabled();
  });
});

describe('the delivery date', () => {
  test('the picker opens on tomorrow at local noon', async () => {
    const { DatePicker } = await launchOnCart();

    await pressButton('Delivery date, Tomorrow · Tue 12 Jan');

    expect(DatePicker.mock.lastCall[0].initialDate).toEqual(new Date(2027, 0, 12, 12));
  });

  test('a picked date goes into the subject', async () => {
    await pickDate(await launchOnCart(), new Date(2027, 0, 15));

    await pressButton('Create order email');

    expect(getFieldValue('Subject')).toBe('[Order] Block A / delivery 2027-01-15');
  });

  test('today needs no override', async () => {
    await launchOnCart({ deliveryDate: '2027-01-11' });

    expect(getCreateButton()).toBeEnabled();
  });

  test('a past date blocks the email until "Use anyway"', async () => {
    await launchOnCart({ deliveryDate: '2027-01-08' });
    expect(screen.getByText('This date is in the past.')).toBeOnTheScreen();
    expect(getCreateButton()).toBeDisabled();

    await pressButton('Use anyway');
    await pressButton('Create order email');

    expect(getFieldValue('Subject')).toBe('[Order] Block A / delivery 2027-01-08');
  });

  test('"Use anyway" does not cover another past date', async () => {
    const services = await launchOnCart({ deliveryDate: '2027-01-08' });
    await pressButton('Use anyway');

    await pickDate(services, new Date(2027, 0, 7));

    expect(getCreateButton()).toBeDisabled();
  });

  test('the default is tomorrow even just after midnight', async () => {
    await launchOnCart();
    jest.setSystemTime(new Date(2027, 0, 12, 0, 0, 1));

    await pressButton('Create order email');

    expect(getFieldValue('Subject')).toBe('[Order] Block A / delivery 2027-01-13');
  });

  test('a picked date that passed in the background shows the warning on return', async () => {
    await launchOnCart({ deliveryDate: '2027-01-11' });
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 12, 7));

    await setAppState('active');

    expect(screen.getByText('This date is in the past.')).toBeOnTheScreen();
  });

  test('a picked date that passes while the Cart is open shows the warning', async () => {
    await launchOnCart({ deliveryDate: '2027-01-11' });
    jest.setSystemTime(new Date(2027, 0, 11, 23, 59, 59));

    await advanceTime(60_000);

    expect(screen.getByText('This date is in the past.')).toBeOnTheScreen();
  });
});

describe('the supplier and the destination', () => {
  test('the defaults are pre-filled', async () => {
    await launchOnTab('Cart', {
      ...buildComposableData({ destination: null }),
      settings: { ...SENDER_SETTINGS, defaultDestination: 'Yard' },
    });

    expect(screen.getByLabelText('Supplier, Minato Denzai Shinagawa · Sato')).toBeOnTheScreen();
    expect(getFieldValue('Delivery destination')).toBe('Yard');
  });

  test('the chosen supplier receives the email', async () => {
    await launchOnCart();
    await pressButton(/^Supplier,/);
    await pressButton(/^Kita Supply/);

    await pressButton('Create order email');

    expect(getFieldValue('To')).toBe('sales@example.org');
    expect(getFieldValue('CC')).toBe('office@example.org');
    expect(getFieldValue('Message')).toMatch(/^Kita Supply\nDear sales team,\n/);
  });

  test('a supplier added from the picker is chosen over the default', async () => {
    await launchOnCart();
    await pressButton(/^Supplier,/);
    await pressButton('Add a supplier');
    await enterText('Company name', 'Nishi Cable');
    await enterText('Email', 'nishi@example.net');
    await pressButton('Save');

    await pressButton('Create order email');

    expect(getFieldValue('To')).toBe('nishi@example.net');
  });

  test('the destination of a sent order is suggested for the next one', async () => {
    await launchOnCart();
    await pressButton('Create order email');
    await openMailAppAndAnswer('Yes');
    await openTab('Catalogue');
    await pressStepButton('Increase', CABLE);
    await openTab('Cart');
    expect(getFieldValue('Delivery destination')).toBe('');

    await pressButton('North gate');

    expect(getFieldValue('Delivery destination')).toBe('North gate');
  });
});
