import { screen } from '@testing-library/react-native';

import { launchApp } from '@/test/support/launchApp';
import { launchWithSuppliers } from '@/test/support/siteActions';
import { buildOrderAt, buildOrderLine, OUTLET, SWITCH, VVF } from '@/test/support/siteData';
import { listItemLabels, listItemRows } from '@/test/support/treeQueries';
import { getStepper, openTab, pressButton, searchCatalog } from '@/test/support/userActions';

describe('family chips', () => {
  it('appear for the chosen category only', async () => {
    await launchApp();
    expect(screen.queryByRole('button', { name: 'CVT' })).toBeNull();

    await pressButton('Cable');

    expect(screen.getByRole('button', { name: 'CVT' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'PF' })).toBeNull();
  });

  it('list one family in ascending size', async () => {
    await launchApp();
    await pressButton('Cable');
    await pressButton('CVT');

    expect(listItemLabels().slice(0, 5)).toEqual(
      [14, 22, 38, 60, 100].map((size) => `CVT${size}SQ, CVT cable, 600V ${size}sq`),
    );
  });

  it('stop filtering when another category is chosen', async () => {
    await launchApp();
    await pressButton('Cable');
    await pressButton('CVT');
    await pressButton('Conduit');

    expect(listItemLabels()[0]).toMatch(/^PF/);
  });
});

describe('matches that the selected chip hides', () => {
  it('are counted when no match is left, and "Search all" shows them', async () => {
    await launchApp();
    await pressButton('Cable');
    await searchCatalog('WN5001');
    expect(screen.getByText('1 match outside this filter')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add as my item' })).toBeNull();

    await pressButton('Search all');

    expect(listItemLabels()).toEqual([SWITCH]);
  });

  it('are counted beside the visible matches', async () => {
    await launchApp();
    await searchCatalog('G54');
    const matchCount = listItemLabels().length;

    await pressButton('Conduit');
    await pressButton('Thick steel');

    expect(listItemLabels()).toEqual(['G54, Thick steel conduit, 3.66m long']);
    expect(screen.getByText(`${matchCount - 1} matches outside this filter`)).toBeOnTheScreen();
  });
});

describe('an unlisted item', () => {
  beforeEach(async () => {
    await launchApp();
    await searchCatalog(' HS-65X ');
    await pressButton('Add as my item');
  });

  it('is pre-filled with the typed text', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('HS-65X');
    expect(screen.getByLabelText('Part number')).toHaveDisplayValue('HS-65X');
  });

  it('goes into the cart on save, in the chosen unit', async () => {
    await pressButton('Box');
    await pressButton('Save and add to cart');
    await openTab('Cart');

    expect(listItemRows()).toEqual([[expect.stringContaining('HS-65X'), '1 box']]);
  });

  it('is not created when the user goes back', async () => {
    await pressButton('Back');

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });
});

it('keeps the search results in position when a quantity changes', async () => {
  await launchApp();
  await searchCatalog('VVF 2.0');
  const labels = listItemLabels();

  await pressButton(`Increase ${labels[2]}`);

  expect(listItemLabels()).toEqual(labels);
});

describe('the quantity sheet', () => {
  const orders = [
    buildOrderAt('2027-01-08T10:00', [buildOrderLine(VVF, 135)]),
    buildOrderAt('2027-01-04T10:00', [buildOrderLine(VVF, 70), buildOrderLine(OUTLET, 3)]),
  ];

  it('sets the last ordered quantity in one tap', async () => {
    await launchWithSuppliers('Frequent', { orders });
    await pressButton(`Enter quantity of ${VVF}`);
    await pressButton('Last: 135 m');

    expect(getStepper(VVF)).toHaveAccessibilityValue({ text: '135 m' });
  });

  it('offers only round quantities for an item that was never ordered', async () => {
    await launchWithSuppliers('Catalogue', { orders });
    await searchCatalog('WN5001');
    await pressButton(`Enter quantity of ${SWITCH}`);
    expect(screen.queryByText(/^Last/)).toBeNull();

    await pressButton('10 pcs');

    expect(getStepper(SWITCH)).toHaveAccessibilityValue({ text: '10 pcs' });
  });
});
