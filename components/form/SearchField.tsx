import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Input, LITERAL_INPUT_PROPS } from '@/components/form/Input';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useText } from '@/hooks/useLanguage';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const text = useText();
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-inputBackground pl-3">
      <Icon name="search" color="textSecondary" size={20} />
      <Input
        accessibilityRole="search"
        aria-label={label}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        className="flex-1 text-[16px]"
        {...LITERAL_INPUT_PROPS}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={text.common.clearSearch}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
