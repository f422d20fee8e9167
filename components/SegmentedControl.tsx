import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';

interface SegmentedControlProps<Value extends string> {
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  values,
  labels,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row rounded-control bg-inputBackground">
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            className="min-h-12 flex-1 p-1 active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-chip px-1 ${isSelected ? 'bg-textPrimary' : 'bg-transparent'}`}
            >
              <AppText
                variant="label"
                color={isSelected ? 'surface' : 'textSecondary'}
                className="text-center"
                maxFontSizeMultiplier={2}
              >
                {labels[value]}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
