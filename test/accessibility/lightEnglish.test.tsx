import { themeColors } from '@/constants/theme';
import { describeItem } from '@/domain/catalog/describeItem';
import { launchOnTab } from '@/test/support/orderActions';
import { buildCart, buildUsageStat, OUTLET } from '@/test/support/orderData';
import { getStepper } from '@/test/support/userActions';

import { collectViolations, configurePhone } from './harness';
import {
  checkContrast,
  checkRoleAndLabel,
  checkTargetSize,
  computeContrastRatio,
  getStyle,
} from './rules';
import { SCREEN_TRAVERSALS } from './screenTraversals';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

it.each(Object.entries(SCREEN_TRAVERSALS))(
  'finds roles, labels, 48 × 48 targets and 4.5:1 contrast on %s',
  async (_, runTraversal) => {
    await configurePhone({});
    const violations = await collectViolations(runTraversal, 'en', (element) => [
      ...checkRoleAndLabel(element),
      ...checkTargetSize(element),
      ...checkContrast(element, themeColors.light),
    ]);

    expect(violations).toEqual([]);
  },
);

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#FF0000', '#FFFFFF', 4],
])('computes the contrast of %s and %s as %d', (first, second, expectedRatio) => {
  expect(computeContrastRatio(first, second)).toBeCloseTo(expectedRatio, 2);
});

describe.each(['Frequent', 'Cart'])('a row in %s', (tab) => {
  const data = { cart: buildCart([[OUTLET, 9999]]), usage: [buildUsageStat(OUTLET)] };

  it.each([
    ['beside its text at 100%', {}, 'row'],
    ['below its text at 200%', { fontScale: 2 }, 'column'],
    ['below its text on a 320-point screen', { width: 320 }, 'column'],
  ])('has its stepper %s', async (_, phoneSettings, expectedDirection) => {
    await configurePhone(phoneSettings);
    await launchOnTab(tab, data);

    const row = getStepper(describeItem(OUTLET)).parent;
    expect(getStyle(row).flexDirection).toBe(expectedDirection);
  });
});
