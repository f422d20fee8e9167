import { nanoid } from '@reduxjs/toolkit';

import { buildMailtoUrl } from '@/domain/email/buildMailtoUrl';
import type { EmailMessage } from '@/domain/email/emailMessage';
import { buildOrder } from '@/domain/orders/buildOrder';
import type { Order, OrderContent } from '@/domain/orders/order';
import { confirmOrder } from '@/redux/actions';
import { deleteOrder } from '@/redux/slices/ordersSlice';
import { setPendingOrder } from '@/redux/slices/pendingOrderSlice';
import { showToast } from '@/redux/slices/toastSlice';
import type { AppThunk } from '@/redux/store';
import { NoMailAppError } from '@/services/types';

export type HandoffResult = 'succeeded' | 'noMailApp' | 'failed';

/**
 * Stores `content` as the pending order, then runs `transfer`: the system may kill the app while
 * the mail app is open. `content` is null for a resent email, which stores nothing.
 */
function handOffEmail(
  content: OrderContent | null,
  message: EmailMessage,
  transfer: () => Promise<void>,
): AppThunk<Promise<HandoffResult>> {
  return async (dispatch, getState, { persistence }) => {
    const previousPendingOrder = getState().pendingOrder;
    if (content) {
      dispatch(setPendingOrder(buildOrder(content, message, nanoid(), new Date())));
      await persistence.flush();
    }
    try {
      await transfer();
      return 'succeeded';
    } catch (error) {
      // An earlier hand-off of this order still awaits its answer.
      dispatch(setPendingOrder(previousPendingOrder));
      return error instanceof NoMailAppError ? 'noMailApp' : 'failed';
    }
  };
}

export function openInMailApp(
  content: OrderContent | null,
  message: EmailMessage,
): AppThunk<Promise<HandoffResult>> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      handOffEmail(content, message, () => services.mailLauncher.open(buildMailtoUrl(message))),
    );
}

export function copyEmailBody(
  content: OrderContent | null,
  message: EmailMessage,
): AppThunk<Promise<HandoffResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await dispatch(
      handOffEmail(content, message, () => services.clipboard.copyText(message.body)),
    );
    dispatch(
      showToast(
        result === 'succeeded' ? { key: 'textCopied' } : { key: 'copyFailed', isWarning: true },
      ),
    );
    return result;
  };
}

/** Answers "Yes". Does nothing without a pending order, so a second tap cannot save it twice. */
export function confirmPendingOrder(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { pendingOrder } = getState();
    if (!pendingOrder) return;
    dispatch(confirmOrder(pendingOrder));
    services.haptics.playSuccess();
  };
}

export function removeOrder(order: Order): AppThunk {
  return (dispatch, getState) => {
    const index = getState().orders.findIndex(({ id }) => id === order.id);
    if (index >= 0) dispatch(deleteOrder({ order, index }));
  };
}
