import { useRef, type ReactElement } from 'react';
import { View, type TextInputInstance } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LITERAL_INPUT_PROPS, NUMBER_INPUT_PROPS } from '@/components/form/Input';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import type { CutForm } from '@/domain/cart/cuts';
import type { FieldErrors } from '@/domain/text/fieldError';
import { useText } from '@/hooks/useLanguage';

interface CutRowProps {
  rowNumber: number;
  form: CutForm;
  errors: FieldErrors<keyof CutForm>;
  onChange(form: CutForm): void;
  /** Omitted for the only cut. */
  onRemove?(): void;
}

export function CutRow({ rowNumber, form, errors, onChange, onRemove }: CutRowProps): ReactElement {
  const { cuts: text } = useText();
  const countRef = useRef<TextInputInstance>(null);
  const tagRef = useRef<TextInputInstance>(null);
  const rowTitle = text.formatRowTitle(rowNumber);

  function getFieldProps(name: keyof CutForm): TextFieldProps {
    return {
      label: text.fields[name],
      'aria-label': `${rowTitle}, ${text.fields[name]}`,
      value: form[name],
      error: errors[name],
      onChangeText: (value) => onChange({ ...form, [name]: value }),
    };
  }

  return (
    <Card className="px-3 pb-3">
      <View className="-mr-2 min-h-12 flex-row items-center justify-between">
        <AppText variant="section" color="secondary" className="px-1">
          {rowTitle}
        </AppText>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={text.formatRemoveLabel(rowNumber)}
            onPress={onRemove}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-24">
          <TextField
            {...getFieldProps('length')}
            {...NUMBER_INPUT_PROPS}
            autoFocus={form.length === ''}
            onSubmitEditing={() => countRef.current?.focus()}
          />
        </View>
        <View className="grow basis-20">
          <TextField
            {...getFieldProps('count')}
            {...NUMBER_INPUT_PROPS}
            ref={countRef}
            onSubmitEditing={() => tagRef.current?.focus()}
          />
        </View>
        <View className="grow basis-32">
          <TextField
            {...getFieldProps('tag')}
            {...LITERAL_INPUT_PROPS}
            ref={tagRef}
            placeholder={text.tagPlaceholder}
            returnKeyType="done"
          />
        </View>
      </View>
    </Card>
  );
}
