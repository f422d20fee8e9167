import { screen } from '@testing-library/react-native';

import { relaunchApp } from '@/test/support/launchApp';
import { enterCut, launchWithSuppliers, sendCart } from '@/test/support/siteActions';
import {
  buildCartFromLines,
  buildCartLine,
  buildOrderAt,
  buildOrderLine,
  CUT_LINE,
  CUTS,
  CUTS_TEXT,
  CVT60,
  OUTLET,
} from '@/test/support/siteData';
import { listItemRows } from '@/test/support/treeQueries';
import { leaveAppAndReturn, openTab, pressButton } from '@/test/support/userActions';

describe('the cut editor', () => {
  async function openEditor(line = CUT_LINE) {
    const services = await launchWithSuppliers('Cart', { cart: buildCartFromLines([line]) });
    await pressButton(`Cuts of ${CVT60}`);
    return services;
  }

  it('is offered for cut-length items only', async () => {
    await launchWithSuppliers('Cart', { cart: buildCartFromLines([buildCartLine(OUTLET, 2)]) });

    expect(screen.queryByRole('button', { name: /^Cuts of/ })).toBeNull();
  });

  it.each(['Increase', 'Decrease', 'Enter quantity of'])(
    'opens from "%s" on a line with cuts, which stays as it is',
    async (action) => {
      await launchWithSuppliers('Cart', { cart: buildCartFromLines([CUT_LINE]) });
      await pressButton(`${action} ${CVT60}`);
      expect(screen.getByLabelText('Cut 1, Tag')).toHaveDisplayValue('P-1');

      await pressButton('Back');

      expect(listItemRows()).toEqual([[CVT60, '118 m']]);
    },
  );

  it('removes the chosen cut and keeps the others', async () => {
    await openEditor();
    await pressButton('Remove cut 1');
    await pressButton('Save');

    expect(screen.getByText('35m × 2')).toBeOnTheScreen();
    expect(listItemRows()).toEqual([[CVT60, '70 m']]);
  });

  it('keeps a single cut without a tag as a cut', async () => {
    await openEditor(buildCartLine(CVT60, 48));
    await pressButton('Save');

    expect(screen.getByText('48m × 1')).toBeOnTheScreen();
  });

  it('leaves the total as a plain quantity when every cut is removed', async () => {
    await openEditor();
    await pressButton('Remove cut 2');
    await pressButton('Remove cut 1');
    await pressButton('Save');
    await pressButton(`Increase ${CVT60}`);

    expect(listItemRows()).toEqual([[CVT60, '128 m']]);
  });

  it('saves a total of 9,999 m and refuses more', async () => {
    await openEditor();
    await enterCut(1, '9930', '1');
    await pressButton('Save');
    expect(screen.getByText('The total can be at most 9,999 m.')).toBeOnTheScreen();

    await enterCut(1, '9929', '1');
    await pressButton('Save');

    expect(listItemRows()).toEqual([[CVT60, '9,999 m']]);
  });

  it('shows an error at each invalid field instead of saving', async () => {
    await openEditor();
    await enterCut(1, '4.5', '0', 'x'.repeat(21));
    await pressButton('Save');

    expect(screen.getAllByText('Enter a whole number from 1 to 9,999.')).toHaveLength(2);
    expect(screen.getByText('Use at most 20 characters.')).toBeOnTheScreen();
  });

  it('stops at 20 cuts', async () => {
    const cuts = Array.from({ length: 19 }, (_, index) => ({
      length: 10,
      count: 1,
      tag: `L${index}`,
    }));
    await openEditor(buildCartLine(CVT60, 190, { cuts }));
    await pressButton('Add a cut');

    expect(screen.getByText('A line holds at most 20 cuts.')).toBeOnTheScreen();
    expect(screen.queryByText('Add a cut')).toBeNull();
  });

  it('asks before it discards an edit', async () => {
    await openEditor();
    await enterCut(1, '50', '1');
    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText(CUTS_TEXT)).toBeOnTheScreen();
  });
});

describe('cuts in a past order', () => {
  const orders = [buildOrderAt('2027-01-04T10:00', [buildOrderLine(CVT60, 118, { cuts: CUTS })])];

  async function addOrderToCart(line): Promise<void> {
    await launchWithSuppliers('History', { orders, cart: buildCartFromLines([line]) });
    await pressButton(/^Reorder/);
    await pressButton('Add to cart');
  }

  it('survive sending, a restart and Reorder', async () => {
    const services = await launchWithSuppliers('Cart', { cart: buildCartFromLines([CUT_LINE]) });
    await sendCart(services);
    await leaveAppAndReturn();
    await pressButton('Yes');
    await relaunchApp(services);
    await openTab('History');
    await pressButton(/^Reorder/);

    expect(screen.getByText(CUTS_TEXT)).toBeOnTheScreen();
  });

  it('merge with a plain quantity, which becomes one more cut', async () => {
    await addOrderToCart(buildCartLine(CVT60, 20));

    expect(screen.getByText(`20m × 1, ${CUTS_TEXT}`)).toBeOnTheScreen();
    expect(listItemRows()).toEqual([[CVT60, '138 m']]);
  });

  it('are skipped and reported when the merged line would pass 9,999 m', async () => {
    await addOrderToCart(buildCartLine(CVT60, 9900));

    expect(screen.getByText(/^CVT60SQ: not added/)).toBeOnTheScreen();
    expect(listItemRows()).toEqual([[CVT60, '9,900 m']]);
  });
});
