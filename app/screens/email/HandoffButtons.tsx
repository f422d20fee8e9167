import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { KeyboardAwareFooter } from '@/components/KeyboardAwareFooter';
import { MessageSheet } from '@/components/sheets/MessageSheet';
import type { EmailMessage } from '@/domain/email/emailMessage';
import type { OrderContent } from '@/domain/orders/order';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { confirmPendingOrder, copyEmailBody, openInMailApp } from '@/redux/thunks/orderThunks';

interface HandoffButtonsProps {
  /** Null for a resent email. */
  content: OrderContent | null;
  /** Returns null when a field is invalid. */
  getMessage(): EmailMessage | null;
  /** The email on screen was handed off. Split screen sends no foreground event to ask about it. */
  awaitsConfirmation: boolean;
  onHandedOff(): void;
}

export function HandoffButtons({
  content,
  getMessage,
  awaitsConfirmation,
  onHandedOff,
}: HandoffButtonsProps): ReactElement {
  const { preview: text } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const { runTask } = useExclusiveTask();

  async function copyText(): Promise<void> {
    const message = getMessage();
    if (message && (await dispatch(copyEmailBody(content, message))) === 'succeeded') onHandedOff();
  }

  async function openMailApp(): Promise<void> {
    const message = getMessage();
    if (!message) return;
    const result = await dispatch(openInMailApp(content, message));
    if (result === 'succeeded') return onHandedOff();
    showSheet(
      <MessageSheet
        icon="mail-unread-outline"
        title={text.handoffFailures[result]}
        message={text.formatCopyAdvice(message.to)}
        action={{ icon: 'copy-outline', label: text.copyText, onPress: () => runTask(copyText) }}
      />,
    );
  }

  function confirmSent(): void {
    dispatch(confirmPendingOrder());
    navigation.navigate('Tabs', { screen: 'History' }, { pop: true });
  }

  return (
    <KeyboardAwareFooter>
      {awaitsConfirmation && (
        <Button tone="secondary" icon="checkmark" label={text.sentIt} onPress={confirmSent} />
      )}
      <Button
        variant={awaitsConfirmation ? 'outlined' : 'filled'}
        icon="mail-outline"
        label={text.openMailApp}
        onPress={() => runTask(openMailApp)}
      />
      <Button
        variant="outlined"
        icon="copy-outline"
        label={text.copyText}
        onPress={() => runTask(copyText)}
      />
    </KeyboardAwareFooter>
  );
}
