import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { MAX_COUNT } from '@/constants/limits';
import { useText } from '@/hooks/useLanguage';

interface MultiplierControlProps {
  multiplier: number;
  onChange(multiplier: number): void;
}

export function MultiplierControl({ multiplier, onChange }: MultiplierControlProps): ReactElement {
  const { history: text } = useText();
  return (
    <View className="flex-row items-center py-2 pl-3 pr-2">
      <View className="flex-1 pr-2">
        <AppText variant="label">{text.repeat}</AppText>
        <AppText variant="detail" color="textSecondary">
          {text.repeatHint}
        </AppText>
      </View>
      <IconButton
        isTinted
        icon="remove"
        label={text.repeatFewer}
        onPress={() => onChange(Math.max(multiplier - 1, 1))}
      />
      <AppText
        variant="quantity"
        aria-live="polite"
        className="min-w-[54px] text-center"
        maxFontSizeMultiplier={1.5}
      >{`× ${multiplier}`}</AppText>
      <IconButton
        isTinted
        icon="add"
        label={text.repeatMore}
        onPress={() => onChange(Math.min(multiplier + 1, MAX_COUNT.reorderMultiplier))}
      />
    </View>
  );
}
