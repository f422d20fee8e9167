import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { themeColors } from '@/constants/theme';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { OTHER_SUPPLIER, DEFAULT_SUPPLIER } from '@/test/support/orderData';
import { launchWithSuppliers, selectSegment, sendCart } from '@/test/support/siteActions';
import {
  buildCartFromLines,
  buildCartLine,
  buildOrderAt,
  buildOrderLine,
  OUTLET,
  SWITCH,
  VVF,
} from '@/test/support/siteData';
import { findAncestor } from '@/test/support/treeQueries';
import { enterText, getSentEmail, getStepper, pressButton } from '@/test/support/userActions';

const LINES = [buildCartLine(VVF, 50)];

describe('pick-up', () => {
  it('needs no destination', async () => {
    await launchWithSuppliers('Cart', { cart: buildCartFromLines(LINES, { destination: null }) });
    expect(screen.getByRole('button', { name: 'Create order email' })).toBeDisabled();

    await selectSegment('Pick up');

    expect(screen.getByRole('button', { name: 'Create order email' })).toBeEnabled();
  });

  it('leaves a destination typed earlier out of the email', async () => {
    const services = await launchWithSuppliers('Cart', { cart: buildCartFromLines(LINES) });
    await selectSegment('Pick up');

    expect((await sendCart(services)).body).not.toContain('North gate');
  });

  it('keeps the destination for a switch back to delivery', async () => {
    await launchWithSuppliers('Cart', { cart: buildCartFromLines(LINES) });
    await selectSegment('Pick up');
    await selectSegment('Deliver');

    expect(screen.getByLabelText('Delivery destination')).toHaveDisplayValue('North gate');
  });

  it('is 引取 in a Japanese subject', async () => {
    const services = await launchWithSuppliers('Cart', {
      cart: buildCartFromLines(LINES, { fulfillment: 'pickup' }),
      settings: { ...DEFAULT_SETTINGS, emailLanguage: 'ja' },
    });

    expect((await sendCart(services)).subject).toBe('【注文】Block A / 引取 2027-01-12');
  });
});

describe('date and time chips', () => {
  it('move the date to tomorrow', async () => {
    const cart = buildCartFromLines(LINES, { deliveryDate: '2027-01-20' });
    const services = await launchWithSuppliers('Cart', { cart });
    await pressButton('Tomorrow');

    expect((await sendCart(services)).subject).toBe('[Order] Block A / delivery 2027-01-12');
  });

  it('print the time that was chosen last', async () => {
    const services = await launchWithSuppliers('Cart', { cart: buildCartFromLines(LINES) });
    await pressButton('First thing');
    await pressButton('Afternoon');

    expect((await sendCart(services)).body).toContain('(Tue)\nDelivery time: afternoon\nDeliver');
  });

  it('print no time after a second tap on the chosen one', async () => {
    const services = await launchWithSuppliers('Cart', { cart: buildCartFromLines(LINES) });
    await pressButton('Morning');
    await pressButton('Morning');

    expect((await sendCart(services)).body).toContain('(Tue)\nDeliver to');
  });
});

describe('a recent site', () => {
  const lines = [buildOrderLine(OUTLET, 4)];
  const orders = [
    buildOrderAt('2027-01-08T10:00', lines, {
      siteName: 'Clinic',
      destination: 'Rear door',
      supplier: OTHER_SUPPLIER,
    }),
    buildOrderAt('2027-01-04T10:00', lines, { siteName: 'School', destination: 'Gym' }),
  ];
  const cart = buildCartFromLines(LINES, { siteName: '', destination: null });

  function expectDelivery(siteName: string, destination: string, supplier: string): void {
    expect(screen.getByLabelText('Site name')).toHaveDisplayValue(siteName);
    expect(screen.getByLabelText('Delivery destination')).toHaveDisplayValue(destination);
    expect(screen.getByRole('button', { name: /^Supplier,/ })).toHaveTextContent(supplier, {
      exact: false,
    });
  }

  it('fills its name, destination and supplier over the defaults', async () => {
    const settings = { ...DEFAULT_SETTINGS, defaultDestination: 'Workshop' };
    await launchWithSuppliers('Cart', { cart, orders, settings });
    await pressButton('Clinic');

    expectDelivery('Clinic', 'Rear door', 'Kita Supply');
  });

  it('replaces what another recent site filled', async () => {
    await launchWithSuppliers('Cart', { cart, orders });
    await pressButton('Clinic');
    await pressButton('School');

    expectDelivery('School', 'Gym', 'Minato Denzai');
  });

  it('keeps the destination and supplier that the user set', async () => {
    await launchWithSuppliers('Cart', { cart, orders });
    await enterText('Delivery destination', 'Roof');
    await pressButton(/^Supplier,/);
    await pressButton(/^Minato Denzai/);
    await pressButton('Clinic');

    expectDelivery('Clinic', 'Roof', 'Minato Denzai');
  });

  it('does not fall back to another supplier when its own was deleted', async () => {
    await launchWithSuppliers('Cart', { cart, orders, suppliers: [DEFAULT_SUPPLIER] });
    await pressButton('Clinic');

    expectDelivery('Clinic', 'Rear door', 'Choose a supplier');
  });
});

describe('checks before sending', () => {
  const orders = [
    buildOrderAt('2027-01-10T15:00', [buildOrderLine(SWITCH, 4)]),
    buildOrderAt('2027-01-04T10:00', [buildOrderLine(OUTLET, 4)]),
  ];

  async function openPreview(cart) {
    const services = await launchWithSuppliers('Cart', { cart, orders });
    await pressButton('Create order email');
    return services;
  }

  function isHighlighted(item: string): boolean {
    const getBorderColor = ({ props }) => StyleSheet.flatten(props.style)?.borderColor;
    const card = findAncestor(getStepper(item), getBorderColor);
    return getBorderColor(card).toUpperCase() === themeColors.light.primary;
  }

  it('show nothing for an ordinary order', async () => {
    await openPreview(buildCartFromLines([...LINES, buildCartLine(OUTLET, 19)]));

    expect(screen.queryByRole('button', { name: 'Check' })).toBeNull();
  });

  it.each([
    ['5 times the average', OUTLET, 20, '', '20 pcs is far more than your usual 4 pcs.'],
    ['over 50 steps', VVF, 510, '', '510 m is a lot for a first order.'],
    ['a repeat', SWITCH, 4, '', 'Already ordered for this site in the last 24 hours.'],
    ['= in a note', OUTLET, 4, 'L=3m', /^Some mail apps cut the text/],
  ])('report %s and lead to the line', async (_, item, qty, lineNote, message) => {
    const otherItem = 'CVT22SQ, CVT cable, 600V 22sq';
    await openPreview(
      buildCartFromLines([buildCartLine(otherItem, 10), buildCartLine(item, qty, { lineNote })]),
    );
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Check');

    expect([otherItem, item].filter(isHighlighted)).toEqual([item]);
  });

  it('report a Sunday and lead to the date', async () => {
    await openPreview(buildCartFromLines(LINES, { deliveryDate: '2027-01-17' }));
    expect(screen.getByText(/is a Sunday/)).toBeOnTheScreen();

    await pressButton('Check');

    expect(screen.getByRole('button', { name: /^Delivery date, Sun 17 Jan/ })).toBeOnTheScreen();
  });

  it('report an & typed into the body', async () => {
    await openPreview(buildCartFromLines(LINES));
    await enterText('Message', 'Nuts & bolts');

    expect(screen.getByText(/^Some mail apps cut the text/)).toBeOnTheScreen();
  });

  it('never block the hand-off', async () => {
    const line = buildCartLine(SWITCH, 400, { lineNote: 'A&B' });
    const services = await openPreview(buildCartFromLines([line], { deliveryDate: '2027-01-17' }));
    expect(screen.getAllByRole('button', { name: 'Check' })).toHaveLength(4);

    await pressButton('Open in mail app');

    expect(getSentEmail(services).body).toContain('× 400pcs (A&B)');
  });
});
