import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/AppText';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { countUserData, DATA_COUNT_NAMES, type UserData } from '@/domain/userData';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { formatNumber } from '@/locales/formatNumber';

interface BackupImportSheetProps {
  data: UserData;
  exportedAt: string;
  onConfirm(): void;
}

export function BackupImportSheet({
  data,
  exportedAt,
  onConfirm,
}: BackupImportSheetProps): ReactElement {
  const { backup: text, dates } = useText();
  const phoneCounts = useAppSelector(countUserData, shallowEqual);
  const fileCounts = countUserData(data);

  return (
    <ConfirmSheet
      icon="swap-horizontal"
      title={text.confirmTitle}
      message={text.formatConfirmMessage(dates.formatFullDate(new Date(exportedAt)))}
      confirmLabel={text.replaceAll}
      onConfirm={onConfirm}
    >
      <View className="mb-2 gap-2 rounded-control bg-inputBackground p-3">
        <View aria-hidden className="flex-row justify-end">
          <AppText variant="caption" color="textSecondary" className="w-[28%] text-right">
            {text.onPhone}
          </AppText>
          <AppText variant="caption" color="textSecondary" className="w-[28%] text-right">
            {text.inFile}
          </AppText>
        </View>
        {DATA_COUNT_NAMES.map((name) => (
          <View
            key={name}
            accessible
            aria-label={`${text.counts[name]}: ${text.onPhone} ${phoneCounts[name]}, ${text.inFile} ${fileCounts[name]}`}
            className="flex-row"
          >
            <AppText variant="message" className="flex-1">
              {text.counts[name]}
            </AppText>
            <AppText variant="message" className="w-[28%] text-right">
              {formatNumber(phoneCounts[name])}
            </AppText>
            <AppText
              variant="label"
              color={fileCounts[name] < phoneCounts[name] ? 'error' : 'textPrimary'}
              className="w-[28%] text-right"
            >
              {formatNumber(fileCounts[name])}
            </AppText>
          </View>
        ))}
      </View>
    </ConfirmSheet>
  );
}
