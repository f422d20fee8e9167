import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { TINT_CLASSES } from '@/components/tones';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

const ICONS = {
  secondary: 'information-circle',
  warning: 'warning',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

const BORDER_CLASSES = {
  secondary: 'border-secondary',
  warning: 'border-warning',
  error: 'border-error',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, title, tone = 'warning', action }: NoticeProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      aria-live="polite"
      className={`rounded-control border ${BORDER_CLASSES[tone]} ${TINT_CLASSES[tone]} ${isNarrow ? 'items-end' : 'flex-row items-center'}`}
    >
      <View
        className={`flex-row gap-2 px-3 pt-3 ${isNarrow ? 'self-stretch' : 'flex-1'} ${isNarrow && action ? 'pb-0' : 'pb-3'}`}
      >
        <Icon name={ICONS[tone]} color={tone} size={18} />
        <View className="flex-1">
          {title !== undefined && (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="message">{message}</AppText>
        </View>
      </View>
      {action && <Button variant="text" tone="textPrimary" {...action} />}
    </View>
  );
}
