import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Sheet, SheetHeading, type SheetHeadingProps } from '@/components/sheets/Sheet';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';

interface MessageSheetProps extends SheetHeadingProps {
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** Says why an action was refused or failed, with an optional way forward. */
export function MessageSheet({ action, ...headingProps }: MessageSheetProps): ReactElement {
  const text = useText();
  const { hideSheet } = useSheet();

  function runAction(): void {
    hideSheet();
    action?.onPress();
  }

  return (
    <Sheet onDismiss={hideSheet}>
      <SheetHeading icon="alert-circle" tone="warning" {...headingProps} />
      {action && <Button {...action} onPress={runAction} />}
      <Button variant="outlined" tone="textPrimary" label={text.common.ok} onPress={hideSheet} />
    </Sheet>
  );
}
