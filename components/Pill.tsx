import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TINT_CLASSES, type Tone } from '@/components/tones';

export function Pill({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TINT_CLASSES[tone]}`}>
      <AppText variant="caption" color={tone} maxFontSizeMultiplier={2}>
        {label}
      </AppText>
    </View>
  );
}
