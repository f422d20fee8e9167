import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

export const TINT_CLASSES = {
  primary: 'bg-primaryTint',
  secondary: 'bg-secondaryTint',
  warning: 'bg-warningTint',
  error: 'bg-errorTint',
  textSecondary: 'bg-inputBackground',
};

export type Tone = keyof typeof TINT_CLASSES;

export function Pill({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TINT_CLASSES[tone]}`}>
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={2}>
        {label}
      </AppText>
    </View>
  );
}
