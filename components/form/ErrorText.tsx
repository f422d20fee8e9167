import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MAX_QUANTITY } from '@/constants/limits';
import type { FieldError } from '@/domain/text/fieldError';
import { useText } from '@/hooks/useLanguage';
import type { Translation } from '@/locales/translations';

function formatFieldError(error: FieldError, text: Translation['fieldErrors']): string {
  switch (error.kind) {
    case 'required':
      return text.required;
    case 'tooLong':
      return text.formatTooLong(error.maxLength);
    case 'invalidNumber':
      return text.formatInvalidNumber(MAX_QUANTITY);
    case 'invalidAddress':
      return text.formatInvalidAddress(error.address);
    case 'tooManyAddresses':
      return text.formatTooManyAddresses(error.maxCount);
  }
}

function ErrorMessage({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" className="flex-row gap-1.5 py-1">
      <Icon name="alert-circle" color="error" size={18} />
      <AppText variant="label" color="error" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}

export function ErrorText({
  error,
}: {
  error: FieldError | string | undefined;
}): ReactElement | null {
  const text = useText();
  if (error === undefined) return null;
  return (
    <ErrorMessage
      message={typeof error === 'string' ? error : formatFieldError(error, text.fieldErrors)}
    />
  );
}
