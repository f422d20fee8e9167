import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Says that a list of orders, or a total over them, is incomplete. */
export function OrderLoadNotice(): ReactElement | null {
  const { history: text } = useText();
  const colors = useThemeColors();
  const status = useAppSelector((state) => state.storageStatus.orderLoadStatus);
  if (status === 'loaded') return null;

  return (
    <View className="z-10 px-3 py-1.5">
      {status === 'failed' ? (
        <Notice tone="error" message={text.loadFailed} />
      ) : (
        <Card className="flex-row items-center justify-center gap-3 p-4">
          <ActivityIndicator color={colors.secondary} />
          <AppText variant="label" color="textSecondary">
            {text.loading}
          </AppText>
        </Card>
      )}
    </View>
  );
}
