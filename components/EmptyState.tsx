import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { shadows } from '@/constants/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center px-5 pb-6 pt-14"
    >
      <View style={shadows.floating} className="rounded-sheet bg-surface px-5 pb-5">
        <View
          style={shadows.floating}
          className="-mt-11 h-[88px] w-[88px] items-center justify-center self-center rounded-full border-4 border-surface bg-backdrop"
        >
          <Icon name={icon} color="textPrimary" size={40} />
        </View>
        <AppText role="heading" variant="heading" className="mt-3 text-center">
          {title}
        </AppText>
        <AppText color="textSecondary" className="mt-1 text-center">
          {message}
        </AppText>
        {children ? (
          <View className="mt-4 gap-2 border-t border-divider pt-4">{children}</View>
        ) : null}
      </View>
    </ScrollView>
  );
}
