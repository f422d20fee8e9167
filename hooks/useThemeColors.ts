import { useColorScheme } from 'react-native';

import { themeColors, type ThemeColors } from '@/constants/theme';

/** For props that take a color value; views and text use class names. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? themeColors.dark : themeColors.light;
}
