import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet, SheetHeading } from '@/components/sheets/Sheet';
import type { Order } from '@/domain/orders/order';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { setPendingOrder } from '@/redux/slices/pendingOrderSlice';
import { confirmPendingOrder } from '@/redux/thunks/orderThunks';

export function SentPromptSheet({
  order,
  onConfirmed,
}: {
  order: Order;
  onConfirmed(): void;
}): ReactElement {
  const { preview: text, common } = useText();
  const dispatch = useAppDispatch();
  const summary = [
    order.siteName,
    common.formatLineCount(order.lines.length),
    order.supplierSnapshot.company,
  ];

  useEffect(() => Keyboard.dismiss(), []);

  function confirmSent(): void {
    dispatch(confirmPendingOrder());
    onConfirmed();
  }

  return (
    <Sheet>
      <SheetHeading
        icon="paper-plane"
        tone="secondary"
        title={text.sentQuestion}
        message={summary.join(' · ')}
      />
      <Button tone="secondary" icon="checkmark" label={common.yes} onPress={confirmSent} />
      <Button
        variant="outlined"
        tone="textPrimary"
        label={common.no}
        onPress={() => dispatch(setPendingOrder(null))}
      />
    </Sheet>
  );
}
