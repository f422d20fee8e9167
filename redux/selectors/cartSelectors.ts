import { createSelector } from '@reduxjs/toolkit';

import type { Language } from '@/constants/languages';
import { MAX_COUNT } from '@/constants/limits';
import type { CartLine } from '@/domain/cart/cart';
import { listUnmetRequirements, type ComposeRequirement } from '@/domain/cart/composeRules';
import { resolveDelivery, resolveSupplier } from '@/domain/cart/resolveDelivery';
import { buildOrderContent, type CartEntry } from '@/domain/orders/buildOrder';
import type { OrderContent } from '@/domain/orders/order';
import { listRecentSites } from '@/domain/orders/recentSites';
import { selectItemFinder } from '@/redux/selectors/catalogSelectors';
import type { RootState } from '@/redux/store';

export function selectCartLine(state: RootState, itemId: string): CartLine | undefined {
  return state.cart.lines.find((line) => line.itemId === itemId);
}

export function selectCartLineCount(state: RootState): number {
  return state.cart.lines.length;
}

export function selectIsCartFull(state: RootState): boolean {
  return state.cart.lines.length >= MAX_COUNT.cartLines;
}

function selectCartEntries(state: RootState, language: Language): CartEntry[] {
  const findItem = selectItemFinder(state, language);
  return state.cart.lines.flatMap((line) => {
    const item = findItem(line.itemId);
    return item ? [{ line, item }] : [];
  });
}

export const selectDelivery = createSelector(
  [
    (state: RootState) => state.cart.header,
    (state: RootState) => state.suppliers,
    (state: RootState) => state.settings.defaultDestination,
    (_state: RootState, today: string) => today,
  ],
  resolveDelivery,
);

export function selectUnmetRequirements(state: RootState, today: string): ComposeRequirement[] {
  return listUnmetRequirements(state.cart, selectDelivery(state, today));
}

/** Returns null while a compose rule is unmet. */
export function selectOrderContent(
  state: RootState,
  language: Language,
  today: string,
): OrderContent | null {
  const delivery = selectDelivery(state, today);
  if (!delivery.supplier || selectUnmetRequirements(state, today).length > 0) return null;
  const entries = selectCartEntries(state, language);
  return buildOrderContent(entries, state.cart.header, delivery, delivery.supplier);
}

export function selectIsSupplierInUse(state: RootState, supplierId: string): boolean {
  const { lines, header } = state.cart;
  return lines.length > 0 && resolveSupplier(header, state.suppliers)?.id === supplierId;
}

export const selectRecentSites = createSelector(
  [(state: RootState) => state.orders],
  listRecentSites,
);
