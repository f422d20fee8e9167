import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';

interface PickerFieldProps {
  icon: IconName;
  label: string;
  value: string;
  /** `value` asks for a choice instead of showing one. */
  isPrompt?: boolean;
  onPress(): void;
}

export function PickerField({
  icon,
  label,
  value,
  isPrompt = false,
  onPress,
}: PickerFieldProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      className="min-h-[60px] flex-row items-center gap-3 px-3 py-2.5 active:opacity-60"
    >
      <Icon name={icon} color="primary" />
      <View className="flex-1">
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="strong" color={isPrompt ? 'primary' : 'textPrimary'}>
          {value}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="textSecondary" size={18} />
    </Pressable>
  );
}
