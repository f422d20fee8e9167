import type { Order } from '@/domain/orders/order';
import type { RootState } from '@/redux/store';

/** Returns the order that "Did you send it?" is asking about, or null while it is not shown. */
export function selectPromptedOrder(state: RootState): Order | null {
  return state.sentPrompt.isDeferred ? null : state.pendingOrder;
}
