import { act, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { colorScheme } from 'nativewind';
import { Dimensions, useColorScheme } from 'react-native';

import type { Language } from '@/constants/languages';
import { translations } from '@/locales/translations';

interface PhoneSettings {
  language?: Language;
  scheme?: 'light' | 'dark';
  width?: number;
  fontScale?: number;
}

/**
 * The test file must mock `expo-localization` and keep to one `scheme`: NativeWind keeps the
 * subscriptions of a render that an error discarded, and React warns when a change reaches them.
 */
export async function configurePhone({
  language = 'en',
  scheme = 'light',
  width = 390,
  fontScale = 1,
}: PhoneSettings): Promise<void> {
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language }]);
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  await act(() => {
    colorScheme.set(scheme);
    Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  });
}

export async function collectViolations(
  runTraversal,
  language: Language,
  checkElement,
): Promise<string[]> {
  const violations = new Set<string>();
  function checkScreen(expectedText: string): void {
    expect(screen.getAllByText(expectedText)).not.toEqual([]);
    const elements = screen.container.queryAll(() => true);
    for (const violation of elements.flatMap(checkElement)) violations.add(violation);
  }
  await runTraversal({ language, text: translations[language], checkScreen });
  return [...violations];
}
