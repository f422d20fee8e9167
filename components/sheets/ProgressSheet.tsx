import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Sheet, SheetHeading } from '@/components/sheets/Sheet';
import { useText } from '@/hooks/useLanguage';

export function ProgressSheet({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}): ReactElement {
  const text = useText();
  const percent = Math.round(fraction * 100);
  return (
    <Sheet>
      <SheetHeading
        icon="hourglass-outline"
        tone="secondary"
        title={title}
        message={text.common.keepAppOpen}
      />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2.5 overflow-hidden rounded-full bg-inputBackground"
      >
        <View className="h-full rounded-full bg-secondary" style={{ width: `${percent}%` }} />
      </View>
      <AppText
        variant="label"
        color="secondary"
        className="pb-2 text-center"
      >{`${percent}%`}</AppText>
    </Sheet>
  );
}
