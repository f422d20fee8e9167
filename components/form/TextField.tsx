import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/form/ErrorText';
import { Input, NEXT_FIELD_PROPS, type InputProps } from '@/components/form/Input';
import type { FieldError } from '@/domain/text/fieldError';
import { useText } from '@/hooks/useLanguage';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: FieldError;
  hint?: string;
  isRequired?: boolean;
  /** False when the parent shows the message, because this field is too narrow for it. */
  showsErrorText?: boolean;
}

export function FieldLabel({
  label,
  isRequired,
}: Pick<TextFieldProps, 'label' | 'isRequired'>): ReactElement {
  const text = useText();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1">
      <AppText variant="label">{label}</AppText>
      {isRequired && (
        <AppText variant="caption" color="primary">
          {text.common.required}
        </AppText>
      )}
    </View>
  );
}

/** A framed input for editor screens. */
export function TextField({
  label,
  error,
  hint,
  isRequired,
  showsErrorText = true,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-inputBackground';
  const movesToNextField = inputProps.onSubmitEditing !== undefined;
  return (
    <View className="gap-1">
      <FieldLabel label={label} isRequired={isRequired} />
      <Input
        aria-label={label}
        {...(movesToNextField && NEXT_FIELD_PROPS)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`rounded-control border-2 bg-inputBackground px-3 py-3 text-[16px] ${error ? 'border-error' : validBorderClass}`}
        {...inputProps}
      />
      {showsErrorText && <ErrorText error={error} />}
      {hint !== undefined && !error && (
        <AppText variant="detail" color="textSecondary" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
