import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';

/** Asks before the screen closes while `hasEdits` is true. */
export function useDiscardGuard(hasEdits: boolean): void {
  const navigation = useNavigation();
  const { common: text } = useText();
  const { showSheet } = useSheet();

  usePreventRemove(hasEdits, ({ data }) =>
    showSheet(
      <ConfirmSheet
        icon="create-outline"
        title={text.discardTitle}
        message={text.discardMessage}
        confirmLabel={text.discard}
        cancelLabel={text.keepEditing}
        onConfirm={() => navigation.dispatch(data.action)}
      />,
    ),
  );
}
