import { screen, within } from '@testing-library/react-native';

import { buildItem, buildList } from '@/test/durability/builders';
import { advanceTime, launchApp, setAppState } from '@/test/support/launchApp';
import {
  enterQuantity,
  getCartTab,
  getQuantity,
  getStepButton,
  holdStepButton,
  launchOnTab,
  openItemDetail,
  pressStepButton,
  queryItemRow,
  sendTouchEvent,
} from '@/test/support/orderActions';
import { buildCart, CABLE, CABLE_ROLL } from '@/test/support/orderData';
import { openTab, pressButton, searchCatalog } from '@/test/support/userActions';

const getRollCount = () => parseInt(getQuantity(CABLE_ROLL), 10);

describe('a tap', () => {
  test('adds one step when the finger lifts', async () => {
    await launchApp();
    const button = await holdStepButton('Increase', CABLE, 100);
    expect(getQuantity(CABLE)).toBe('0 m');

    await sendTouchEvent(button, 'responderRelease');
    await advanceTime(1_000);

    expect(getQuantity(CABLE)).toBe('10 m');
  });

  test('that turns into a scroll adds nothing', async () => {
    await launchApp();
    const button = await holdStepButton('Increase', CABLE, 100);

    await sendTouchEvent(button, 'responderTerminate');
    await advanceTime(1_000);

    expect(getQuantity(CABLE)).toBe('0 m');
  });

  test('below 0 stops at 0, and removes the line and the badge', async () => {
    await launchApp({ cart: buildCart([[CABLE, 4]]) });

    await pressStepButton('Decrease', CABLE);

    expect(getQuantity(CABLE)).toBe('0 m');
    expect(getStepButton('Decrease', CABLE)).toBeDisabled();
    expect(within(getCartTab()).queryByText(/^\d+$/)).toBeNull();
  });

  test('past 9,999 stops there', async () => {
    await launchApp({ cart: buildCart([[CABLE, 9_995]]) });

    await pressStepButton('Increase', CABLE);

    expect(getQuantity(CABLE)).toBe('9,999 m');
  });

  test('that would add line 201 is refused', async () => {
    const items = buildList(200, buildItem);
    await launchApp({ items, cart: buildCart(items.map((item) => [item, 10])) });

    await pressStepButton('Increase', CABLE);

    expect(screen.getByText(/The cart holds at most 200 lines/)).toBeOnTheScreen();
    expect(getQuantity(CABLE)).toBe('0 m');
  });
});

describe('a hold', () => {
  test('repeats at 5 steps a second', async () => {
    await launchApp();
    await holdStepButton('Increase', CABLE_ROLL, 900);
    const startCount = getRollCount();

    await advanceTime(1_000);

    expect(getRollCount() - startCount).toBe(5);
  });

  test('repeats at 10 times the step after 2 s', async () => {
    await launchApp();
    await holdStepButton('Increase', CABLE_ROLL, 1_900);
    const startCount = getRollCount();

    await advanceTime(1_000);

    expect(getRollCount() - startCount).toBe(50);
  });

  test('starts at one step again after a release', async () => {
    await launchApp();
    await sendTouchEvent(await holdStepButton('Increase', CABLE_ROLL, 2_500), 'responderRelease');
    await holdStepButton('Increase', CABLE_ROLL, 900);
    const startCount = getRollCount();

    await advanceTime(1_000);

    expect(getRollCount() - startCount).toBe(5);
  });

  test.each([
    ['the finger lifts', (button) => sendTouchEvent(button, 'responderRelease')],
    ['a scroll takes the touch', (button) => sendTouchEvent(button, 'responderTerminate')],
    ['the app goes to the background', () => setAppState('background')],
    ['iOS reports the app as inactive', () => setAppState('inactive')],
    ['another tab opens', () => openTab('Cart')],
    ['a screen is pushed', () => openItemDetail(CABLE_ROLL)],
  ])('stops when %s', async (_description, interruptHold) => {
    await launchApp();
    const button = await holdStepButton('Increase', CABLE_ROLL, 850);
    const heldCount = getRollCount();

    await interruptHold(button);
    await advanceTime(3_000);

    expect(heldCount).toBeGreaterThan(1);
    expect(getRollCount()).toBe(heldCount);
  });

  test.each([
    ['the list reuses the row for another item', 'outlet'],
    ['the row unmounts', 'zzzzzz'],
  ])('stops when %s', async (_description, query) => {
    await launchApp();
    await holdStepButton('Increase', CABLE_ROLL, 850);
    const heldCount = getRollCount();

    await searchCatalog(query);
    expect(queryItemRow(CABLE_ROLL)).toBeNull();
    await advanceTime(3_000);

    await openTab('Cart');
    expect(getRollCount()).toBe(heldCount);
    expect(within(getCartTab()).getByText('1')).toBeOnTheScreen();
  });

  test.each([
    ['0', 'Decrease', 20, 'Increase', '10 m'],
    ['9,999', 'Increase', 9_980, 'Decrease', '9,989 m'],
  ])('ends at %s', async (_limit, direction, quantity, oppositeDirection, expectedQuantity) => {
    await launchApp({ cart: buildCart([[CABLE, quantity]]) });
    await holdStepButton(direction, CABLE, 1_500);

    await pressStepButton(oppositeDirection, CABLE);
    await advanceTime(1_000);

    expect(getQuantity(CABLE)).toBe(expectedQuantity);
  });

  test('of minus in the Cart stops at the last step and keeps the row', async () => {
    await launchOnTab('Cart', { cart: buildCart([[CABLE, 200]]) });

    await sendTouchEvent(await holdStepButton('Decrease', CABLE, 4_000), 'responderRelease');

    expect(getQuantity(CABLE)).toBe('10 m');
  });
});

describe('direct entry', () => {
  beforeEach(() => launchApp({ cart: buildCart([[CABLE, 30]]) }));

  test.each([
    ['1,000', '1,000 m'],
    ['１２', '12 m'],
  ])('case 9: "%s" sets %s', async (text, expectedQuantity) => {
    await enterQuantity(CABLE, text);

    expect(getQuantity(CABLE)).toBe(expectedQuantity);
  });

  test.each(['1.5', ''])('case 9: "%s" shows an error and keeps the old value', async (text) => {
    await enterQuantity(CABLE, text);

    expect(screen.getByText('Enter whole metres up to 9,999.')).toBeOnTheScreen();
    await pressButton('Close');
    expect(getQuantity(CABLE)).toBe('30 m');
  });

  test('of a counted item refuses 10000', async () => {
    await enterQuantity(CABLE_ROLL, '10000');

    expect(screen.getByText('Enter a whole number up to 9,999.')).toBeOnTheScreen();
  });

  test('of 0 removes the line', async () => {
    await enterQuantity(CABLE, '0');

    await openTab('Cart');
    expect(screen.getByText('Cart is empty')).toBeOnTheScreen();
  });
});
