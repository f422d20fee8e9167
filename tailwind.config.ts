import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { radii, themeColors, typeScale, type ThemeColors } from './constants/theme';

function mapValues<Value, Result>(
  record: Record<string, Value>,
  transform: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, transform(value, key)]),
  );
}

function buildCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value]));
}

export default {
  content: {
    relative: true,
    files: ['./{app,components}/**/*.{ts,tsx}', './dev/standIns/**/*.tsx'],
  },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapValues(themeColors.light, (_, token) => `var(--${token})`),
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      fontSize: mapValues(typeScale, ({ fontSize, lineHeight }): [string, string] => [
        `${fontSize}px`,
        `${lineHeight}px`,
      ]),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': buildCssVariables(themeColors.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildCssVariables(themeColors.dark) },
      }),
    ),
  ],
} satisfies Config;
