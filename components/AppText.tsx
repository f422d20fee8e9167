import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'text-title font-extrabold',
  heading: 'text-heading font-extrabold',
  quantity: 'text-quantity font-extrabold',
  rowTitle: 'text-body font-extrabold',
  strong: 'text-body font-bold',
  body: 'text-body',
  label: 'text-label font-bold',
  message: 'text-label',
  detail: 'text-detail',
  caption: 'text-caption font-bold',
  section: 'text-caption font-bold uppercase tracking-wide',
};

const COLOR_CLASSES = {
  textPrimary: 'text-textPrimary',
  textSecondary: 'text-textSecondary',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  secondary: 'text-secondary',
  warning: 'text-warning',
  error: 'text-error',
  surface: 'text-surface',
  primaryTint: 'text-primaryTint',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
