import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { SheetContext, type SheetController } from '@/hooks/useSheet';

interface SheetHostProps {
  /** Shown instead of any other sheet. */
  requiredSheet: ReactElement | null;
  children: ReactNode;
}

/** Draws one sheet above `children`, and hides them from screen readers meanwhile. */
export function SheetHost({ requiredSheet, children }: SheetHostProps): ReactElement {
  const [requestedSheet, setRequestedSheet] = useState<ReactElement | null>(null);
  // The replaced sheet must not return: its actions may be stale after the answer.
  if (requiredSheet && requestedSheet) setRequestedSheet(null);
  const sheet = requiredSheet ?? requestedSheet;
  const controller = useMemo<SheetController>(
    () => ({
      showSheet(newSheet) {
        Keyboard.dismiss();
        setRequestedSheet(newSheet);
      },
      hideSheet: () => setRequestedSheet(null),
    }),
    [],
  );

  return (
    <SheetContext value={controller}>
      <View className="flex-1" collapsable={false} aria-hidden={sheet !== null}>
        {children}
      </View>
      {sheet}
    </SheetContext>
  );
}
