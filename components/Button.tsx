import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { AppText, type TextColor } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';

const TONE_CLASSES = {
  primary: { filled: 'border-primary bg-primary', outlined: 'border-primary bg-surface' },
  secondary: { filled: 'border-secondary bg-secondary', outlined: 'border-secondary bg-surface' },
  error: { filled: 'border-error bg-error', outlined: 'border-error bg-surface' },
  textPrimary: {
    filled: 'border-textPrimary bg-textPrimary',
    outlined: 'border-divider bg-surface',
  },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: keyof typeof TONE_CLASSES;
  accessibilityLabel?: string;
  disabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  accessibilityLabel = label,
  disabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const enabledColor: TextColor = variant === 'filled' ? 'onPrimary' : tone;
  const color = disabled ? 'textSecondary' : enabledColor;
  const boxClasses =
    variant === 'text'
      ? 'min-h-12 min-w-12 gap-1.5 px-3'
      : `min-h-[52px] gap-2 rounded-control border px-4 py-2 ${disabled ? 'border-divider bg-inputBackground' : TONE_CLASSES[tone][variant]}`;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center active:opacity-70 ${boxClasses}`}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={variant === 'text' ? 17 : 20} />
      )}
      <AppText
        variant={variant === 'text' ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
        maxFontSizeMultiplier={2}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
