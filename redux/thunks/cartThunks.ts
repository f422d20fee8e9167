import type { Language } from '@/constants/languages';
import { MAX_COUNT, MAX_QUANTITY } from '@/constants/limits';
import { addOrderLines } from '@/domain/cart/addOrderLines';
import { EMPTY_CART, type CartHeader } from '@/domain/cart/cart';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import type { Order, OrderContent } from '@/domain/orders/order';
import { loadOrderIntoCart } from '@/redux/actions';
import {
  selectCartLine,
  selectIsCartFull,
  selectOrderContent,
} from '@/redux/selectors/cartSelectors';
import { selectItemFinder } from '@/redux/selectors/catalogSelectors';
import { clearCart, removeLine, setLineQuantity } from '@/redux/slices/cartSlice';
import { dismissToast, showToast } from '@/redux/slices/toastSlice';
import type { AppThunk } from '@/redux/store';

/**
 * Sets the quantity of `item`; 0 removes its line. Returns whether the cart changed.
 * Removal offers Undo when `alwaysOffersUndo` is set or the line holds a note or cuts.
 */
export function setQuantity(
  item: CatalogItem,
  qty: number,
  alwaysOffersUndo = false,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { lines } = getState().cart;
    const line = selectCartLine(getState(), item.id);
    if (qty === (line?.qty ?? 0) && !line?.cuts) return false;

    if (line && qty === 0) {
      const offersUndo = alwaysOffersUndo || line.lineNote !== '' || line.cuts !== undefined;
      dispatch(removeLine({ line, index: lines.indexOf(line), offersUndo }));
      return true;
    }
    if (!line && selectIsCartFull(getState())) {
      dispatch(showToast({ key: 'cartFull', count: MAX_COUNT.cartLines, isWarning: true }));
      return false;
    }
    dispatch(setLineQuantity({ itemId: item.id, qty, unit: item.unit }));
    return true;
  };
}

interface StepOptions {
  alwaysOffersUndo?: boolean;
  /** Stops at the last step above 0 instead of removing the line. */
  keepsLine?: boolean;
}

/** Adds `stepCount` steps, negative to subtract, within the limits. Returns whether it changed. */
export function stepQuantity(
  item: CatalogItem,
  stepCount: number,
  { alwaysOffersUndo, keepsLine }: StepOptions = {},
): AppThunk<boolean> {
  return (dispatch, getState, { services }) => {
    const line = selectCartLine(getState(), item.id);
    if (line?.cuts) return false;
    const currentQuantity = line?.qty ?? 0;
    const minimum = keepsLine ? Math.min(currentQuantity, item.step) : 0;
    const qty = Math.min(Math.max(currentQuantity + stepCount * item.step, minimum), MAX_QUANTITY);
    const hasChanged = dispatch(setQuantity(item, qty, alwaysOffersUndo));
    if (hasChanged) services.haptics.playTick();
    return hasChanged;
  };
}

export function discardCart(): AppThunk {
  return (dispatch, getState) => {
    dispatch(clearCart(getState().cart));
  };
}

export type ReorderMode = 'replace' | 'add';

export function reorderIntoCart(order: Order, mode: ReorderMode, multiplier: number): AppThunk {
  return (dispatch, getState) => {
    const { cart } = getState();
    const keptCart = mode === 'add' ? cart : EMPTY_CART;
    const findItem = selectItemFinder(getState(), 'en');
    const { lines, notices } = addOrderLines(keptCart.lines, order.lines, multiplier, findItem);
    const header: CartHeader = {
      ...EMPTY_CART.header,
      note: keptCart.header.note,
      siteName: order.siteName,
      prefill: { supplierId: order.supplierId, destination: order.destination },
      ...(order.fulfillment && { fulfillment: order.fulfillment }),
    };
    const previousCart = cart.lines.length > 0 ? cart : null;
    dispatch(loadOrderIntoCart({ cart: { lines, header }, notices, previousCart }));
  };
}

/** Returns the cart as an order, or null. Withdraws any Undo, which would change the cart under the preview. */
export function composeOrder(language: Language, today: string): AppThunk<OrderContent | null> {
  return (dispatch, getState) => {
    dispatch(dismissToast());
    return selectOrderContent(getState(), language, today);
  };
}
