import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useThemeColors } from '@/hooks/useThemeColors';

interface SwitchFieldProps {
  label: string;
  hint: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the touch target and the accessibility element. */
export function SwitchField({ label, hint, value, onValueChange }: SwitchFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onValueChange(!value)}
      className="min-h-12 flex-row items-center gap-3 px-1 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={value}
          trackColor={{ true: colors.secondary, false: colors.textSecondary }}
        />
      </View>
    </Pressable>
  );
}
