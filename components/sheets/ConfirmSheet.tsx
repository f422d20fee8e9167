import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet, SheetHeading, type SheetHeadingProps } from '@/components/sheets/Sheet';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';

interface ConfirmSheetProps extends Omit<SheetHeadingProps, 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
  ...headingProps
}: ConfirmSheetProps): ReactElement {
  const text = useText();
  const { hideSheet } = useSheet();

  function confirmAction(): void {
    hideSheet();
    onConfirm();
  }

  return (
    <Sheet onDismiss={hideSheet}>
      <SheetHeading tone="error" {...headingProps} />
      {children}
      <Button tone="error" label={confirmLabel} onPress={confirmAction} />
      <Button
        variant="outlined"
        tone="textPrimary"
        label={cancelLabel ?? text.common.cancel}
        onPress={hideSheet}
      />
    </Sheet>
  );
}
