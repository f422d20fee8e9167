import type { ReactElement } from 'react';
import { View } from 'react-native';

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

export function ErrorText({
  error,
}: {
  error: FieldError | string | undefined;
}): ReactElement | null {
  const text = useText();
  if (error === undefined) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5 py-1">
      <Icon name="alert-circle" color="error" size={18} />
      <AppText variant="label" color="error" className="flex-1">
        {typeof error === 'string' ? error : formatFieldError(error, text.fieldErrors)}
      </AppText>
    </View>
  );
}
