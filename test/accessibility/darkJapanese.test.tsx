import { themeColors } from '@/constants/theme';

import { collectViolations, configurePhone } from './harness';
import { checkContrast, checkTargetSize, checkTranslation } from './rules';
import { SCREEN_TRAVERSALS } from './screenTraversals';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

it.each(Object.entries(SCREEN_TRAVERSALS))(
  'finds no English, 48 × 48 targets and 4.5:1 contrast at 200%% text on %s',
  async (_, runTraversal) => {
    await configurePhone({ language: 'ja', scheme: 'dark', fontScale: 2 });
    const violations = await collectViolations(runTraversal, 'ja', (element) => [
      ...checkTranslation(element),
      ...checkTargetSize(element),
      ...checkContrast(element, themeColors.dark),
    ]);

    expect(violations).toEqual([]);
  },
);
