import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: ColorToken;
  size?: number;
}

export function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useThemeColors()[color]} aria-hidden />;
}
