import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/form/ErrorText';
import { Input, WRAPPING_INPUT_PROPS, type InputProps } from '@/components/form/Input';
import type { TextFieldProps } from '@/components/form/TextField';
import { Icon, type IconName } from '@/components/Icon';

type InlineFieldProps = InputProps & Pick<TextFieldProps, 'label' | 'error'> & { icon?: IconName };

/** An unframed row of a card: a small label above a bold, editable value. */
export function InlineField({ icon, label, error, ...inputProps }: InlineFieldProps): ReactElement {
  return (
    <View className="flex-row gap-3 px-3">
      {icon && (
        <View className="pt-5">
          <Icon name={icon} color="primary" />
        </View>
      )}
      <View className="flex-1 pt-2.5">
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
        {/* The input reaches under the label, so that a tap on the label focuses it. */}
        <Input
          aria-label={label}
          {...WRAPPING_INPUT_PROPS}
          className={`-mt-5 px-0 pb-2.5 pt-[22px] text-[16px] ${inputProps.value ? 'font-bold' : 'font-normal'}`}
          {...inputProps}
        />
        {error && (
          <View className="pb-1.5">
            <ErrorText error={error} />
          </View>
        )}
      </View>
    </View>
  );
}
