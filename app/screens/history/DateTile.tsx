import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useText } from '@/hooks/useLanguage';

export function DateTile({ date }: { date: Date }): ReactElement {
  const { dates } = useText();
  return (
    <View className="min-h-12 min-w-12 items-center justify-center rounded-xl bg-secondaryTint px-1">
      <AppText
        variant="caption"
        color="secondary"
        className="uppercase"
        maxFontSizeMultiplier={1.5}
      >
        {dates.formatWeekday(date)}
      </AppText>
      <AppText variant="quantity" color="secondary" maxFontSizeMultiplier={1.5}>
        {date.getDate()}
      </AppText>
    </View>
  );
}
