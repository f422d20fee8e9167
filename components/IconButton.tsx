import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import type { ColorToken } from '@/constants/theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  isTinted?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  isTinted = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-control active:opacity-60 ${isTinted ? 'bg-primaryTint' : 'bg-transparent'}`}
    >
      <Icon name={icon} color={color} size={color === 'primary' ? 24 : 20} />
    </Pressable>
  );
}
