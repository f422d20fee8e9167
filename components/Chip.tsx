import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';

const VARIANTS = {
  large: {
    classes: 'min-h-10 rounded-full px-4',
    selectedClasses: 'border-textPrimary bg-textPrimary',
    selectedColor: 'surface',
  },
  small: {
    classes: 'min-h-9 rounded-chip px-3',
    selectedClasses: 'border-primary bg-primaryTint',
    selectedColor: 'primary',
  },
} as const;

interface ChipProps {
  label: string;
  onPress(): void;
  /** Omitted for a chip that acts once instead of staying selected. */
  isSelected?: boolean;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  variant = 'small',
  icon,
}: ChipProps): ReactElement {
  const { classes, selectedClasses, selectedColor } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 justify-center active:opacity-70"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 border ${classes} ${isSelected ? selectedClasses : 'border-divider bg-surface'}`}
      >
        {icon && (
          <Icon name={icon} size={15} color={isSelected ? selectedColor : 'textSecondary'} />
        )}
        <AppText
          variant="label"
          color={isSelected ? selectedColor : 'textPrimary'}
          maxFontSizeMultiplier={2}
          numberOfLines={1}
          ellipsizeMode="middle"
          className="max-w-60"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls sideways. In a card, it aligns with the text of a field row. */
export function ChipRow({
  children,
  isInCard = false,
}: {
  children: ReactNode;
  isInCard?: boolean;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={`items-center gap-2 pr-3 ${isInCard ? 'pb-1.5 pl-[46px]' : 'pl-3'}`}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
