import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { radii, shadows } from '@/constants/theme';
import { useText } from '@/hooks/useLanguage';
import { useThemeColors } from '@/hooks/useThemeColors';

interface HeaderCardProps {
  title: string;
  onBack?(): void;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function HeaderCard({ title, onBack, accessory, children }: HeaderCardProps): ReactElement {
  const colors = useThemeColors();
  const text = useText();
  return (
    <View
      className="z-10 mx-3 mb-1.5 mt-1.5 rounded-header border border-divider bg-surface"
      style={shadows.floating}
    >
      <LinearGradient
        colors={[colors.surface, colors.selectedSurface]}
        style={{ borderRadius: radii.header - 1, padding: 7, gap: 6 }}
      >
        <View className="min-h-12 flex-row items-center gap-1">
          {onBack && <IconButton icon="arrow-back" label={text.common.back} onPress={onBack} />}
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            className={`flex-1 ${onBack ? '' : 'pl-2'}`}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {accessory}
        </View>
        {children}
      </LinearGradient>
    </View>
  );
}
