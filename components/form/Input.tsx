import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

export type InputProps = TextInputProps & { ref?: Ref<TextInputInstance> };

/** For part numbers and other text that autocorrect would damage. */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} satisfies InputProps;
export const ADDRESS_INPUT_PROPS = {
  ...LITERAL_INPUT_PROPS,
  inputMode: 'email',
} satisfies InputProps;
/** The iOS number pad has no Done key without `returnKeyType`. */
export const NUMBER_INPUT_PROPS = {
  inputMode: 'numeric',
  returnKeyType: 'done',
  selectTextOnFocus: true,
} satisfies InputProps;
/** One line of text that wraps when it is long; Return ends the input. */
export const WRAPPING_INPUT_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} satisfies InputProps;

/** Return keeps the keyboard open for the next field. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies InputProps;

/** An unframed text input in the theme's colors. */
export function Input({ className = '', ...inputProps }: InputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      scrollEnabled={!inputProps.multiline}
      className={`min-h-12 min-w-0 text-textPrimary ${className}`}
      {...inputProps}
    />
  );
}
