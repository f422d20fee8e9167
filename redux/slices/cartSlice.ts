import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Fulfillment, TimeOfDay } from '@/constants/delivery';
import { MAX_COUNT } from '@/constants/limits';
import type { Unit } from '@/constants/units';
import { EMPTY_CART, type Cart, type CartLine, type Cut } from '@/domain/cart/cart';
import { sumCutLengths } from '@/domain/cart/cuts';
import type { RecentSite } from '@/domain/orders/recentSites';
import { truncateDraft } from '@/domain/text/truncateDraft';
import { confirmOrder, deleteItem, loadOrderIntoCart, replaceUserData } from '@/redux/actions';
import { saveItem } from '@/redux/slices/itemsSlice';
import { deleteSupplier, saveSupplier } from '@/redux/slices/suppliersSlice';

export interface RemovedLine {
  line: CartLine;
  index: number;
}

function findLine(cart: Cart, itemId: string): CartLine | undefined {
  return cart.lines.find((line) => line.itemId === itemId);
}

function insertLine(cart: Cart, line: CartLine, index = cart.lines.length): void {
  if (cart.lines.length < MAX_COUNT.cartLines && !findLine(cart, line.itemId)) {
    cart.lines.splice(index, 0, line);
  }
}

function dropLine(cart: Cart, itemId: string): void {
  const index = cart.lines.findIndex((line) => line.itemId === itemId);
  if (index >= 0) cart.lines.splice(index, 1);
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState: EMPTY_CART,
  reducers: {
    /** Sets a plain quantity of 1 or more, replacing any cut list. */
    setLineQuantity(cart, action: PayloadAction<{ itemId: string; qty: number; unit: Unit }>) {
      const line = findLine(cart, action.payload.itemId);
      if (!line) return insertLine(cart, { ...action.payload, lineNote: '' });
      line.qty = action.payload.qty;
      delete line.cuts;
    },
    /** An empty list turns the line back into a plain quantity of the same total. */
    setLineCuts(cart, { payload }: PayloadAction<{ itemId: string; cuts: Cut[] }>) {
      const line = findLine(cart, payload.itemId);
      if (!line) return;
      if (payload.cuts.length === 0) {
        delete line.cuts;
        return;
      }
      line.cuts = payload.cuts;
      line.qty = sumCutLengths(payload.cuts);
    },
    setLineNote(cart, { payload }: PayloadAction<{ itemId: string; lineNote: string }>) {
      const line = findLine(cart, payload.itemId);
      if (line) line.lineNote = truncateDraft(payload.lineNote);
    },
    removeLine(cart, { payload }: PayloadAction<RemovedLine & { offersUndo: boolean }>) {
      dropLine(cart, payload.line.itemId);
    },
    /** The payload lists the most recent removal first. */
    restoreLines(cart, { payload: removedLines }: PayloadAction<RemovedLine[]>) {
      for (const { line, index } of removedLines) {
        dropLine(cart, line.itemId);
        insertLine(cart, line, index);
      }
    },
    /** The payload is the discarded cart, for Undo. */
    clearCart(_cart, _action: PayloadAction<Cart>) {
      return EMPTY_CART;
    },
    /** Brings back `previousCart`, keeping the lines that the user has added since. */
    restoreCart(cart, { payload }: PayloadAction<{ previousCart: Cart; loadedItemIds: string[] }>) {
      const addedLines = cart.lines.filter((line) => !payload.loadedItemIds.includes(line.itemId));
      cart.header = payload.previousCart.header;
      cart.lines = [...payload.previousCart.lines];
      for (const line of addedLines) insertLine(cart, line);
    },
    setHeaderText(
      cart,
      { payload }: PayloadAction<{ field: 'siteName' | 'destination' | 'note'; text: string }>,
    ) {
      cart.header[payload.field] = truncateDraft(payload.text);
    },
    chooseSupplier(cart, { payload: supplierId }: PayloadAction<string>) {
      cart.header.supplierId = supplierId;
    },
    chooseRecentSite(
      cart,
      { payload: { siteName, supplierId, destination } }: PayloadAction<RecentSite>,
    ) {
      cart.header.siteName = siteName;
      cart.header.prefill = { supplierId, destination };
      if (cart.header.destination?.trim() === '') cart.header.destination = null;
    },
    setDeliveryDate(cart, { payload: localDate }: PayloadAction<string>) {
      cart.header.deliveryDate = localDate;
    },
    acceptPastDate(cart, { payload: localDate }: PayloadAction<string>) {
      cart.header.acceptedPastDate = localDate;
    },
    setFulfillment(cart, { payload: fulfillment }: PayloadAction<Fulfillment>) {
      cart.header.fulfillment = fulfillment;
    },
    toggleTimeOfDay(cart, { payload: timeOfDay }: PayloadAction<TimeOfDay>) {
      if (cart.header.timeOfDay === timeOfDay) delete cart.header.timeOfDay;
      else cart.header.timeOfDay = timeOfDay;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(confirmOrder, () => EMPTY_CART)
      .addCase(loadOrderIntoCart, (_cart, { payload }) => payload.cart)
      .addCase(replaceUserData, (_cart, { payload }) => payload.cart)
      .addCase(deleteItem, (cart, { payload: item }) => dropLine(cart, item.id))
      .addCase(saveItem, (cart, { payload: { item, addsToCart } }) => {
        if (!addsToCart) return;
        insertLine(cart, { itemId: item.id, qty: item.step, unit: item.unit, lineNote: '' });
      })
      .addCase(saveSupplier, (cart, { payload: { supplier, selectsInCart } }) => {
        if (selectsInCart) cart.header.supplierId = supplier.id;
      })
      .addCase(deleteSupplier, (cart, { payload: supplierId }) => {
        if (cart.header.supplierId === supplierId) cart.header.supplierId = null;
      }),
});

export const {
  setLineQuantity,
  setLineCuts,
  setLineNote,
  removeLine,
  restoreLines,
  clearCart,
  restoreCart,
  setHeaderText,
  chooseSupplier,
  chooseRecentSite,
  setDeliveryDate,
  acceptPastDate,
  setFulfillment,
  toggleTimeOfDay,
} = cartSlice.actions;
