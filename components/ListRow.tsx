import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { TINT_CLASSES, type Tone } from '@/components/tones';
import { joinText } from '@/domain/text/joinText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ListRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** Shown at the end of the row, or below the title in the narrow layout. */
  value?: string;
  tone?: Tone;
  /** Replaces the chevron. */
  accessory?: ReactNode;
  isSelected?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function ListRow({
  icon,
  title,
  detail = '',
  value,
  tone = 'primary',
  accessory,
  isSelected,
  isLoading = false,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useThemeColors();
  const isNarrow = useIsNarrowLayout();
  const valueText = value !== undefined && (
    <AppText variant="label" color="secondary" maxFontSizeMultiplier={1.5}>
      {value}
    </AppText>
  );
  return (
    <Pressable
      role="button"
      aria-label={joinText([title, detail, value], ', ')}
      aria-selected={isSelected}
      aria-busy={isLoading}
      onPress={() => onPress()}
      className="min-h-[60px] flex-row items-center gap-3 px-3 py-2.5 active:opacity-60"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-xl ${TINT_CLASSES[tone]}`}>
        {isLoading ? (
          <ActivityIndicator color={colors[tone]} />
        ) : (
          <Icon name={icon} color={tone} size={20} />
        )}
      </View>
      <View className="flex-1">
        <AppText variant="strong" color={tone === 'error' ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {detail !== '' && (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        )}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {accessory === undefined ? (
        <Icon name="chevron-forward" color="textSecondary" size={18} />
      ) : (
        accessory
      )}
    </Pressable>
  );
}
