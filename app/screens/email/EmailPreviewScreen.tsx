import { useEffect, useState, type ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { EmailFields } from '@/app/screens/email/EmailFields';
import { HandoffButtons } from '@/app/screens/email/HandoffButtons';
import { SendCheckNotices } from '@/app/screens/email/SendCheckNotices';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Notice } from '@/components/Notice';
import { Screen, ScrollContent } from '@/components/Screen';
import { buildOrderEmail, buildResendEmail } from '@/domain/email/buildOrderEmail';
import { createEmailForm, validateEmailForm } from '@/domain/email/emailMessage';
import { buildSignature, replaceSignature } from '@/domain/email/emailWording';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useEmailLanguage, useText } from '@/hooks/useLanguage';
import { requestSentPrompt } from '@/redux/slices/sentPromptSlice';

export function EmailPreviewScreen({
  navigation,
  route: { params },
}: StackScreenProps<'EmailPreview'>): ReactElement {
  const { preview: text } = useText();
  const language = useEmailLanguage();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  // A confirmed order empties the cart, so there is nothing left to lose in either case.
  const isOrderHandedOff = useAppSelector(
    (state) => state.pendingOrder !== null || state.cart.lines.length === 0,
  );
  const [wasResent, setWasResent] = useState(false);

  const content = 'content' in params ? params.content : null;
  const message =
    'content' in params
      ? buildOrderEmail(params.content, settings, language)
      : buildResendEmail(params.resentOrder, language);
  const form = useForm(createEmailForm(message), validateEmailForm);
  const { body } = form.values;
  const isBodyEdited = content !== null && body !== message.body;

  // The sender can be set from this screen. An edited body no longer follows `message`, so it is signed here.
  const signature = buildSignature(settings, language);
  const [appliedSignature, setAppliedSignature] = useState(signature);
  if (signature !== appliedSignature) {
    setAppliedSignature(signature);
    if (isBodyEdited)
      form.updateValues({ body: replaceSignature(body, appliedSignature, signature) });
  }

  useDiscardGuard(form.isDirty && !(content ? isOrderHandedOff : wasResent));
  useEffect(() => () => void dispatch(requestSentPrompt()), [dispatch]);

  return (
    <Screen
      title={content ? text.title : text.resendTitle}
      footer={
        <HandoffButtons
          content={content}
          getMessage={form.submit}
          onHandedOff={() => setWasResent(true)}
        />
      }
    >
      <ScrollContent>
        {content && settings.senderName === '' && (
          <Notice
            tone="secondary"
            message={text.unsigned}
            action={{ label: text.addName, onPress: () => navigation.navigate('SenderEditor') }}
          />
        )}
        {content && <SendCheckNotices content={content} body={body} />}
        <EmailFields form={form} />
        {isBodyEdited && <Notice tone="secondary" message={text.editedBody} />}
      </ScrollContent>
    </Screen>
  );
}
