import { formatCount } from '@/locales/en/formatCount';

export const toasts = {
  orderSaved: 'Order saved to History',
  orderLoaded: 'Order loaded into the cart',
  orderDeleted: 'Order deleted',
  itemsMissing: (count: number): string => `${formatCount(count, 'item')} no longer in catalogue`,
  linesNeedCheck: (count: number): string =>
    `Check the cart: ${formatCount(count, 'line')} not as ordered`,
  staleLinesRemoved: (count: number): string =>
    `${formatCount(count, 'line')} removed from the cart because the item changed`,
  linesRemoved: (count: number): string =>
    count === 1 ? 'Removed from the cart' : `${count} lines removed from the cart`,
  cartCleared: 'Cart cleared',
  cartFull: (count: number): string =>
    `The cart holds at most ${count} lines. Send this order first.`,
  itemSaved: 'Item saved',
  itemAddedToCart: 'Item saved and added to the cart',
  itemDeleted: 'Item deleted',
  itemsImported: (count: number): string => `${formatCount(count, 'item')} imported`,
  presetRestored: 'Preset restored',
  presetsReset: 'Catalogue presets reset',
  hiddenFromFrequent: 'Hidden from Frequent',
  textCopied: 'Text copied',
  copyFailed: 'Could not copy the text. Try again.',
  shareFailed: 'Could not share the file. Check the free space and try again.',
  backupImported: 'Backup imported',
  writeFailed: 'Could not save. Your changes are kept while the app is open.',
};
