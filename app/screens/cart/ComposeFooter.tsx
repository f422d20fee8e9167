import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { KeyboardAwareFooter } from '@/components/KeyboardAwareFooter';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useEmailLanguage, useText } from '@/hooks/useLanguage';
import { getToday, useToday } from '@/hooks/useToday';
import { selectUnmetRequirements } from '@/redux/selectors/cartSelectors';
import { composeOrder } from '@/redux/thunks/cartThunks';

export function ComposeFooter({ onShowDelivery }: { onShowDelivery(): void }): ReactElement {
  const { cart: text } = useText();
  const emailLanguage = useEmailLanguage();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useToday();
  const requirements = useAppSelector(
    (state) => selectUnmetRequirements(state, today),
    shallowEqual,
  );
  const summary = text.formatMissing(requirements.map((name) => text.requirements[name]));

  function openPreview(): void {
    // `today` can be up to one poll interval old.
    const content = dispatch(composeOrder(emailLanguage, getToday()));
    if (content) navigation.navigate('EmailPreview', { content });
  }

  return (
    <KeyboardAwareFooter>
      {requirements.length > 0 && (
        <Pressable
          role="button"
          aria-label={summary}
          onPress={onShowDelivery}
          className="-my-2 min-h-12 flex-row items-center justify-center gap-1.5 px-2 py-2 active:opacity-60"
        >
          <Icon name="information-circle" color="warning" size={18} />
          <AppText variant="label" color="warning" className="shrink" maxFontSizeMultiplier={1.5}>
            {summary}
          </AppText>
        </Pressable>
      )}
      <Button
        icon="mail-outline"
        label={text.createEmail}
        disabled={requirements.length > 0}
        onPress={openPreview}
      />
    </KeyboardAwareFooter>
  );
}
