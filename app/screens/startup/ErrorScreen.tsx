import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/Backdrop';
import { EmptyState } from '@/components/EmptyState';

/** Fills the display, and needs neither the navigator nor the store. */
export function ErrorScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <Backdrop />
      <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
        <EmptyState {...props} />
      </View>
    </View>
  );
}
