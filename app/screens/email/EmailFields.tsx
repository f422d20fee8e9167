import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/Card';
import { ErrorText } from '@/components/form/ErrorText';
import { InlineField } from '@/components/form/InlineField';
import { ADDRESS_INPUT_PROPS, Input, NEXT_FIELD_PROPS } from '@/components/form/Input';
import type { EmailForm, EmailMessage } from '@/domain/email/emailMessage';
import type { Form } from '@/hooks/useForm';
import { useText } from '@/hooks/useLanguage';

export function EmailFields({ form }: { form: Form<EmailForm, EmailMessage> }): ReactElement {
  const { preview: text } = useText();
  const { error: bodyError, ...bodyProps } = form.getFieldProps('body');
  return (
    <ListCard>
      <InlineField
        label={text.fields.to}
        {...ADDRESS_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        {...form.getFieldProps('to', 'cc')}
      />
      <InlineField
        label={text.fields.cc}
        placeholder={text.ccPlaceholder}
        {...ADDRESS_INPUT_PROPS}
        {...NEXT_FIELD_PROPS}
        {...form.getFieldProps('cc', 'subject')}
      />
      <InlineField
        label={text.fields.subject}
        autoCorrect={false}
        {...NEXT_FIELD_PROPS}
        {...form.getFieldProps('subject', 'body')}
      />
      <View className="px-3">
        <ErrorText error={bodyError} />
        <Input
          aria-label={text.fields.body}
          multiline
          autoCorrect={false}
          textAlignVertical="top"
          className="px-0 py-3 text-[15px] leading-[22px]"
          {...bodyProps}
        />
      </View>
    </ListCard>
  );
}
