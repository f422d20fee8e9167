import { act, fireEvent, screen, within } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { advanceTime, relaunchApp } from '@/test/support/launchApp';
import {
  getQuantity,
  launchOnPreview,
  launchOnTab,
  openItemDetail,
  openMailAppAndAnswer,
  pressStepButton,
  queryItemRow,
} from '@/test/support/orderActions';
import { buildUsageStat, CABLE, CABLE_ROLL, OUTLET } from '@/test/support/orderData';
import { openTab, pressButton } from '@/test/support/userActions';

// A swipe needs native layout measurements, so the test calls the callback that ends it.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('react-native-gesture-handler/ReanimatedSwipeable').default),
}));

async function finishSwipe(item): Promise<void> {
  const [{ onSwipeableOpen }] = Swipeable.mock.calls.findLast(
    ([{ children }]) => children.props.item.id === item.id,
  );
  await act(() => onSwipeableOpen('left'));
  await advanceTime();
}

const HIDDEN_CABLE_STAT = buildUsageStat(CABLE, { hiddenFromFrequent: true });

test('items are sorted by order count, then by last order', async () => {
  await launchOnTab('Frequent', {
    usage: [
      buildUsageStat(CABLE, { orderCount: 2, lastOrderedAt: '2027-01-04T00:00:00.000Z' }),
      buildUsageStat(CABLE_ROLL, { orderCount: 2, lastOrderedAt: '2027-01-08T00:00:00.000Z' }),
      buildUsageStat(OUTLET, { orderCount: 10, lastOrderedAt: '2026-12-01T00:00:00.000Z' }),
    ],
  });

  const partNumbers = screen.getAllByText(/^(VVF\d|WN)/).map((text) => text.children.join(''));
  expect(partNumbers).toEqual(['WN1302', 'VVF1.6-2C', 'VVF2.0-2C']);
});

test('the stepper fills the cart', async () => {
  await launchOnTab('Frequent', { usage: [buildUsageStat(CABLE)] });

  await pressStepButton('Increase', CABLE);

  await openTab('Cart');
  expect(getQuantity(CABLE)).toBe('10 m');
});

test('a sent order adds 1 to the count and the line quantity to the total', async () => {
  const { fileSharer } = await launchOnPreview({
    usage: [buildUsageStat(CABLE, { orderCount: 2, totalQty: 150 })],
  });

  await openMailAppAndAnswer('Yes');

  await openTab('Frequent');
  expect(within(queryItemRow(CABLE)).getByText('Ordered 3 times')).toBeOnTheScreen();
  await openTab('Settings');
  await pressButton(/^Export backup/);
  expect(JSON.parse(fileSharer.share.mock.lastCall[0].text).data.usage).toMatchObject([
    { itemId: CABLE.id, totalQty: 350 },
    { itemId: OUTLET.id, totalQty: 12 },
  ]);
});

describe('hiding', () => {
  let services;

  beforeEach(async () => {
    services = await launchOnTab('Frequent', {
      usage: [buildUsageStat(CABLE, { orderCount: 2 }), buildUsageStat(OUTLET)],
    });
  });

  test('by a swipe removes that row only, also after a restart', async () => {
    await finishSwipe(CABLE);

    await relaunchApp(services);

    await openTab('Frequent');
    expect(queryItemRow(CABLE)).toBeNull();
    expect(queryItemRow(OUTLET)).toBeOnTheScreen();
  });

  test('by the accessibility action can be undone', async () => {
    const [{ name: actionName }] = queryItemRow(CABLE).props.accessibilityActions;
    await fireEvent(queryItemRow(CABLE), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(queryItemRow(CABLE)).toBeNull();

    await pressButton('Undo');

    expect(queryItemRow(CABLE)).toBeOnTheScreen();
  });
});

test('a hidden item stays hidden when it is ordered again', async () => {
  await launchOnPreview({ usage: [HIDDEN_CABLE_STAT] });

  await openMailAppAndAnswer('Yes');

  await openTab('Frequent');
  expect(queryItemRow(CABLE)).toBeNull();
  expect(queryItemRow(OUTLET)).toBeOnTheScreen();
});

test('"Show in Frequent" brings a hidden item back', async () => {
  await launchOnTab('Catalogue', { usage: [HIDDEN_CABLE_STAT] });
  await openItemDetail(CABLE);

  await pressButton('Show in Frequent');

  await pressButton('Back');
  await openTab('Frequent');
  expect(queryItemRow(CABLE)).toBeOnTheScreen();
});
