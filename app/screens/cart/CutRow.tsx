import { useRef, type ReactElement } from 'react';
import { View, type TextInputInstance } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorText } from '@/components/form/ErrorText';
import { LITERAL_INPUT_PROPS, NUMBER_INPUT_PROPS } from '@/components/form/Input';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import type { CutForm } from '@/domain/cart/cuts';
import type { FieldErrors } from '@/domain/text/fieldError';
import { useText } from '@/hooks/useLanguage';

const FIELD_NAMES = ['length', 'count', 'tag'] as const;

interface CutRowProps {
  rowNumber: number;
  form: CutForm;
  errors: FieldErrors<keyof CutForm>;
  onChange(form: CutForm): void;
  onRemove(): void;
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
      showsErrorText: false,
      onChangeText: (value) => onChange({ ...form, [name]: value }),
    };
  }

  return (
    <Card className="px-3 pb-3">
      <View className="-mr-2 min-h-12 flex-row items-center justify-between">
        <AppText variant="section" color="secondary" className="px-1">
          {rowTitle}
        </AppText>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={text.formatRemoveLabel(rowNumber)}
          onPress={onRemove}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-[88px]">
          <TextField
            {...getFieldProps('length')}
            {...NUMBER_INPUT_PROPS}
            autoFocus={form.length === ''}
            onSubmitEditing={() => countRef.current?.focus()}
          />
        </View>
        <View className="grow basis-16">
          <TextField
            {...getFieldProps('count')}
            {...NUMBER_INPUT_PROPS}
            ref={countRef}
            onSubmitEditing={() => tagRef.current?.focus()}
          />
        </View>
        <View className="grow basis-[88px]">
          <TextField
            {...getFieldProps('tag')}
            {...LITERAL_INPUT_PROPS}
            ref={tagRef}
            placeholder={text.tagPlaceholder}
            returnKeyType="done"
          />
        </View>
      </View>
      {FIELD_NAMES.filter((name) => errors[name]).map((name) => (
        <View key={name} className="px-1 pt-2">
          <AppText variant="caption" color="error">
            {text.fields[name]}
          </AppText>
          <ErrorText error={errors[name]} />
        </View>
      ))}
    </Card>
  );
}
