import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/form/EditorScreen';
import { TextField } from '@/components/form/TextField';
import { SectionLabel } from '@/components/SectionLabel';
import { validateSenderForm } from '@/domain/settings/settingsForms';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useLanguage';
import { updateSettings } from '@/redux/slices/settingsSlice';

export function SenderEditorScreen(): ReactElement {
  const { settings: text, cart } = useText();
  const dispatch = useAppDispatch();
  const { senderName, senderCompany, senderPhone, defaultDestination } = useAppSelector(
    (state) => state.settings,
  );
  const form = useForm(
    { senderName, senderCompany, senderPhone, defaultDestination },
    validateSenderForm,
  );

  return (
    <EditorScreen
      title={text.senderTitle}
      form={form}
      onSave={(fields) => dispatch(updateSettings(fields))}
    >
      <SectionLabel label={text.signatureSection} />
      <Card className="gap-3 p-3">
        <TextField
          label={text.fields.senderName}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getFieldProps('senderName', 'senderCompany')}
        />
        <TextField
          label={text.fields.senderCompany}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.getFieldProps('senderCompany', 'senderPhone')}
        />
        <TextField
          label={text.fields.senderPhone}
          autoComplete="tel"
          inputMode="tel"
          returnKeyType="done"
          {...form.getFieldProps('senderPhone', 'defaultDestination')}
        />
      </Card>
      <SectionLabel label={cart.deliverySection} />
      <Card className="p-3">
        <TextField
          label={text.fields.defaultDestination}
          hint={text.defaultDestinationHint}
          placeholder={cart.destinationPlaceholder}
          returnKeyType="done"
          {...form.getFieldProps('defaultDestination')}
        />
      </Card>
    </EditorScreen>
  );
}
