import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { dismissDamageReport } from '@/redux/slices/storageStatusSlice';
import { retryFailedWrites } from '@/redux/thunks/storageThunks';
import { listDataAreas } from '@/storage/keys';

export function StorageBanners(): ReactElement | null {
  const { app: text, common } = useText();
  const dispatch = useAppDispatch();
  const hasWriteFailure = useAppSelector((state) => state.storageStatus.hasWriteFailure);
  const damagedKeys = useAppSelector((state) => state.storageStatus.damagedKeys);
  if (!hasWriteFailure && damagedKeys.length === 0) return null;

  return (
    <View className="z-10 gap-2 px-3 py-1">
      {hasWriteFailure && (
        <Notice
          tone="error"
          title={text.notSavedTitle}
          message={text.notSavedMessage}
          action={{ label: common.retry, onPress: () => void dispatch(retryFailedWrites()) }}
        />
      )}
      {damagedKeys.length > 0 && (
        <Notice
          title={text.damagedTitle}
          message={text.formatDamagedMessage(
            listDataAreas(damagedKeys).map((area) => text.dataAreas[area]),
          )}
          action={{ label: common.ok, onPress: () => dispatch(dismissDamageReport()) }}
        />
      )}
    </View>
  );
}
