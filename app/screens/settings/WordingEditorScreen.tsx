import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/form/EditorScreen';
import { LITERAL_INPUT_PROPS } from '@/components/form/Input';
import { TextField } from '@/components/form/TextField';
import { SectionLabel } from '@/components/SectionLabel';
import { buildSalutation, buildSignature, resolveWording } from '@/domain/email/emailWording';
import { validateWordingForm } from '@/domain/settings/settingsForms';
import { joinText } from '@/domain/text/joinText';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useEmailLanguage, useText } from '@/hooks/useLanguage';
import { translations } from '@/locales/translations';
import { updateSettings } from '@/redux/slices/settingsSlice';

export function WordingEditorScreen(): ReactElement {
  const { settings: text } = useText();
  const language = useEmailLanguage();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const form = useForm(resolveWording(settings, language), (values) =>
    validateWordingForm(values, language),
  );
  const { greeting, closing, honorific } = form.values;
  const emailText = translations[language];
  const previewParagraphs = [
    buildSalutation(emailText.settings.previewContactName, honorific.trim(), language),
    greeting,
    emailText.settings.previewOrderDetails,
    closing,
    buildSignature(settings, language),
  ];

  return (
    <EditorScreen
      title={text.wordingTitle}
      form={form}
      onSave={(fields) => dispatch(updateSettings(fields))}
    >
      <Card className="gap-3 px-3 pt-3">
        <TextField
          label={text.fields.honorific}
          {...LITERAL_INPUT_PROPS}
          {...form.getFieldProps('honorific', 'greeting')}
        />
        <TextField label={text.fields.greeting} multiline {...form.getFieldProps('greeting')} />
        <TextField label={text.fields.closing} multiline {...form.getFieldProps('closing')} />
        <Button
          variant="text"
          icon="refresh"
          label={text.useStandardWording}
          onPress={() => form.updateValues(emailText.email.defaultWording)}
        />
      </Card>
      <SectionLabel label={text.previewSection} />
      <Card className="p-3">
        <AppText variant="message">{joinText(previewParagraphs, '\n\n')}</AppText>
      </Card>
    </EditorScreen>
  );
}
