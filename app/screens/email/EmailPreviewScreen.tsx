import { useEffect, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ChangedAddressNotice } from '@/app/screens/email/ChangedAddressNotice';
import { EmailFields } from '@/app/screens/email/EmailFields';
import { HandoffButtons } from '@/app/screens/email/HandoffButtons';
import { SendCheckNotices } from '@/app/screens/email/SendCheckNotices';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { buildOrderEmail, buildResendEmail } from '@/domain/email/buildOrderEmail';
import { createEmailForm, validateEmailForm, type EmailForm } from '@/domain/email/emailMessage';
import { buildSignature, replaceSignature } from '@/domain/email/emailWording';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useEmailLanguage, useText } from '@/hooks/useLanguage';
import { selectPromptedOrder } from '@/redux/selectors/orderSelectors';
import { requestSentPrompt } from '@/redux/slices/sentPromptSlice';

export function EmailPreviewScreen({
  navigation,
  route: { params },
}: StackScreenProps<'EmailPreview'>): ReactElement {
  const { preview: text } = useText();
  const language = useEmailLanguage();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const hasPendingOrder = useAppSelector((state) => state.pendingOrder !== null);
  // "Yes" closes this screen and empties the cart, which must raise no question about the edits.
  const isClosing = useAppSelector(
    (state) => selectPromptedOrder(state) !== null || state.cart.lines.length === 0,
  );
  const [handedOffValues, setHandedOffValues] = useState<EmailForm | null>(null);

  const content = 'content' in params ? params.content : null;
  const message =
    'content' in params
      ? buildOrderEmail(params.content, settings, language)
      : buildResendEmail(params.resentOrder, language);
  const form = useForm(createEmailForm(message), validateEmailForm);
  const { body } = form.values;
  const isBodyEdited = content !== null && body !== message.body;

  // The sender can be set from this screen, but an edited body no longer follows `message`.
  const signature = buildSignature(settings, language);
  const [appliedSignature, setAppliedSignature] = useState(signature);
  if (signature !== appliedSignature) {
    setAppliedSignature(signature);
    if (isBodyEdited)
      form.updateValues({ body: replaceSignature(body, appliedSignature, signature) });
  }

  const isUnchangedSinceHandoff = shallowEqual(form.values, handedOffValues);
  const awaitsConfirmation = hasPendingOrder && isUnchangedSinceHandoff;
  useDiscardGuard(
    form.isDirty && !(content ? awaitsConfirmation || isClosing : isUnchangedSinceHandoff),
  );
  useEffect(() => () => void dispatch(requestSentPrompt()), [dispatch]);

  return (
    <Screen
      title={content ? text.title : text.resendTitle}
      tapGuardKey="mount"
      footer={
        <HandoffButtons
          content={content}
          getMessage={form.submit}
          awaitsConfirmation={awaitsConfirmation}
          onHandedOff={() => setHandedOffValues(form.values)}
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
        {'resentOrder' in params && (
          <ChangedAddressNotice
            order={params.resentOrder}
            recipient={form.values.to}
            onUseAddress={(to) => form.updateValues({ to })}
          />
        )}
        <EmailFields form={form} />
        {isBodyEdited && <Notice tone="secondary" message={text.editedBody} />}
      </ScrollContent>
    </Screen>
  );
}
