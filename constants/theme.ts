/** Design tokens. `tailwind.config.ts` turns them into class names such as `bg-surface`. */

const lightColors = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  inputBackground: '#F4F1EC',
  textPrimary: '#23242F',
  textSecondary: '#62636F',
  divider: '#E8E2D9',
  primary: '#C2410C',
  onPrimary: '#FFFFFF',
  primaryTint: '#FFEDDF',
  secondary: '#0F766E',
  secondaryTint: '#DDF3EF',
  warning: '#8A5300',
  warningTint: '#FFF3D6',
  error: '#B42318',
  errorTint: '#FEECEA',
  selectedSurface: '#FFF8F2',
  backdrop: '#FFC94D',
  backdropLine: '#F2AE24',
  backdropHighlight: '#FFE19A',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  background: '#15161C',
  surface: '#22242D',
  inputBackground: '#2D303B',
  textPrimary: '#F4F2EE',
  textSecondary: '#ABADB9',
  divider: '#353845',
  primary: '#FF9A5C',
  onPrimary: '#23140A',
  primaryTint: '#43301F',
  secondary: '#5ED4C4',
  secondaryTint: '#1B3D3A',
  warning: '#FFD37A',
  warningTint: '#40330F',
  error: '#FF9C94',
  errorTint: '#472422',
  selectedSurface: '#2C2622',
  backdrop: '#4A3710',
  backdropLine: '#6E5214',
  backdropHighlight: '#8A681C',
};

export const themeColors = { light: lightColors, dark: darkColors };

export const radii = { chip: 10, control: 14, card: 16, header: 20, sheet: 24 };

export const typeScale = {
  title: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 20, lineHeight: 26 },
  quantity: { fontSize: 19, lineHeight: 23 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const ANIMATION_DURATION_MS = 180;

/** Plain styles, since NativeWind's shadow classes give every row its own set of CSS variables. */
export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(60, 40, 10, 0.07)' },
  floating: { boxShadow: '0 4px 14px rgba(60, 40, 10, 0.14)' },
};

const HEADER_OVERLAP = 26;

export const listStyles = {
  /** Lets a list slide under the header card's rounded corners instead of ending in a hard edge. */
  underHeader: { marginTop: -HEADER_OVERLAP },
  underHeaderContent: { paddingHorizontal: 12, paddingTop: HEADER_OVERLAP + 6, paddingBottom: 64 },
  content: { paddingHorizontal: 12, paddingTop: 6, paddingBottom: 64 },
};
