import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

/** A read-only label and value. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 px-3 py-3">
      <AppText variant="message" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="label" className="shrink" selectable>
        {value}
      </AppText>
    </View>
  );
}
