import { createSlice, isAnyOf, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ToastKey } from '@/locales/translations';
import { confirmOrder, deleteItem, loadOrderIntoCart, replaceUserData } from '@/redux/actions';
import {
  clearCart,
  removeLine,
  restoreCart,
  restoreLines,
  type RemovedLine,
} from '@/redux/slices/cartSlice';
import { importItems, resetPresets, restorePreset, saveItem } from '@/redux/slices/itemsSlice';
import { deleteOrder, restoreOrder } from '@/redux/slices/ordersSlice';
import { reportWriteFailure, reportWriteSuccess } from '@/redux/slices/storageStatusSlice';
import { hideFromFrequent, showInFrequent } from '@/redux/slices/usageSlice';

export interface Toast {
  key: ToastKey;
  count?: number;
  isWarning?: boolean;
  undoAction?: UnknownAction;
}

function buildReorderToast({ payload }: ReturnType<typeof loadOrderIntoCart>): Toast {
  const { cart, notices, previousCart } = payload;
  const loadedItemIds = cart.lines.map((line) => line.itemId);
  const undoAction = previousCart ? restoreCart({ previousCart, loadedItemIds }) : undefined;
  const deletedCount = notices.filter((notice) => notice.reason === 'itemDeleted').length;
  if (deletedCount > 0) {
    return { key: 'itemsMissing', count: deletedCount, isWarning: true, undoAction };
  }
  return notices.length > 0
    ? { key: 'linesNeedCheck', count: notices.length, isWarning: true, undoAction }
    : { key: 'orderLoaded', undoAction };
}

/** Extends the Undo of an earlier removal, since a double tap also removes the next line. */
function buildRemovalToast(toast: Toast | null, removedLine: RemovedLine): Toast {
  const earlierLines = restoreLines.match(toast?.undoAction) ? toast.undoAction.payload : [];
  const removedLines = [removedLine, ...earlierLines];
  return {
    key: 'linesRemoved',
    count: removedLines.length,
    undoAction: restoreLines(removedLines),
  };
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    showToast: (_toast, { payload }: PayloadAction<Toast>) => payload,
    dismissToast: () => null,
  },
  extraReducers: (builder) =>
    builder
      .addCase(confirmOrder, () => ({ key: 'orderSaved' }))
      .addCase(replaceUserData, () => null)
      .addCase(loadOrderIntoCart, (_toast, action) => buildReorderToast(action))
      .addCase(saveItem, (_toast, { payload }) => ({
        key: payload.addsToCart ? 'itemAddedToCart' : 'itemSaved',
      }))
      .addCase(deleteItem, () => ({ key: 'itemDeleted' }))
      .addCase(restorePreset, (_toast, { payload: item }) => ({
        key: 'presetRestored',
        undoAction: saveItem({ item }),
      }))
      .addCase(resetPresets, () => ({ key: 'presetsReset' }))
      .addCase(importItems, (_toast, { payload }) => ({
        key: 'itemsImported',
        count: payload.length,
      }))
      .addCase(removeLine, (toast, { payload }) =>
        payload.offersUndo ? buildRemovalToast(toast, payload) : toast,
      )
      .addCase(clearCart, (_toast, { payload: previousCart }) => ({
        key: 'cartCleared',
        undoAction: restoreCart({ previousCart, loadedItemIds: [] }),
      }))
      .addCase(deleteOrder, (_toast, { payload }) => ({
        key: 'orderDeleted',
        undoAction: restoreOrder(payload),
      }))
      .addCase(hideFromFrequent, (_toast, { payload: itemId }) => ({
        key: 'hiddenFromFrequent',
        undoAction: showInFrequent(itemId),
      }))
      // The "Not saved" banner also reports the failure, so a pending Undo stays available.
      .addCase(reportWriteFailure, (toast) =>
        toast?.undoAction ? toast : { key: 'writeFailed', isWarning: true },
      )
      .addCase(reportWriteSuccess, (toast) => (toast?.key === 'writeFailed' ? null : toast))
      .addMatcher(isAnyOf(restoreLines, restoreCart, restoreOrder, showInFrequent), () => null),
});

export const { showToast, dismissToast } = toastSlice.actions;
