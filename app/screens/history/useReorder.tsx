import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'react-redux';

import { Button } from '@/components/Button';
import { Sheet, SheetHeading } from '@/components/sheets/Sheet';
import type { Order } from '@/domain/orders/order';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import type { RootState } from '@/redux/store';
import { reorderIntoCart, type ReorderMode } from '@/redux/thunks/cartThunks';

function ReorderSheet({
  lineCount,
  onChoose,
}: {
  lineCount: number;
  onChoose(mode: ReorderMode): void;
}): ReactElement {
  const { history: text, common } = useText();
  const { hideSheet } = useSheet();
  return (
    <Sheet onDismiss={hideSheet}>
      <SheetHeading
        icon="cart"
        title={text.formatCartNotEmpty(lineCount)}
        message={text.reorderQuestion}
      />
      <Button icon="swap-horizontal" label={text.replace} onPress={() => onChoose('replace')} />
      <Button
        variant="outlined"
        icon="add"
        label={text.addToCart}
        onPress={() => onChoose('add')}
      />
      <Button variant="outlined" tone="textPrimary" label={common.cancel} onPress={hideSheet} />
    </Sheet>
  );
}

/** Returns a function that loads an order into the cart, asking first if the cart has lines. */
export function useReorder(): (order: Order, multiplier: number) => void {
  // Read on demand: a subscription would render every History row on each new cart line.
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSheet, hideSheet } = useSheet();

  return (order, multiplier) => {
    const { cart } = store.getState();

    function loadOrder(mode: ReorderMode): void {
      hideSheet();
      // A second tap on the closing sheet finds a changed cart, and must not add the order again.
      if (store.getState().cart !== cart) return;
      dispatch(reorderIntoCart(order, mode, multiplier));
      navigation.navigate('Tabs', { screen: 'Cart' }, { pop: true });
    }

    if (cart.lines.length === 0) loadOrder('replace');
    else showSheet(<ReorderSheet lineCount={cart.lines.length} onChoose={loadOrder} />);
  };
}
