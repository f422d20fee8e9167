/** The background that goes with each text color of a tinted element. */
export const TINT_CLASSES = {
  primary: 'bg-primaryTint',
  secondary: 'bg-secondaryTint',
  warning: 'bg-warningTint',
  error: 'bg-errorTint',
  textSecondary: 'bg-inputBackground',
};

export type Tone = keyof typeof TINT_CLASSES;
