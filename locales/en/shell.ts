import { formatCount } from '@/locales/en/formatCount';
import { formatNumber } from '@/locales/formatNumber';

/** Text that every screen shares, and the app's own error states. */
export const shellText = {
  tabs: {
    Catalog: 'Catalogue',
    Frequent: 'Frequent',
    Cart: 'Cart',
    History: 'History',
    Settings: 'Settings',
  },
  common: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    ok: 'OK',
    yes: 'Yes',
    no: 'No',
    save: 'Save',
    delete: 'Delete',
    done: 'Done',
    undo: 'Undo',
    retry: 'Try again',
    required: 'Required',
    clearSearch: 'Clear search',
    keepAppOpen: 'Keep the app open.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you changed on this screen will not be kept.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    formatLineCount: (count: number): string => formatCount(count, 'line'),
    formatItemCount: (count: number): string => formatCount(count, 'item'),
    formatOrderCount: (count: number): string => formatCount(count, 'order'),
  },
  fieldErrors: {
    required: 'Fill in this field.',
    formatTooLong: (maxLength: number): string =>
      `Use at most ${formatNumber(maxLength)} characters.`,
    formatInvalidNumber: (maximum: number): string =>
      `Enter a whole number from 1 to ${formatNumber(maximum)}.`,
    formatInvalidAddress: (address: string): string => `“${address}” is not a valid email address.`,
    formatTooManyAddresses: (maxCount: number): string =>
      maxCount === 1
        ? 'Enter one address here, and put the others in CC.'
        : `Enter at most ${maxCount} addresses.`,
  },
  app: {
    notSavedTitle: 'Not saved',
    notSavedMessage: 'Free up space on the phone before you close the app.',
    damagedTitle: 'Some saved data was damaged',
    formatDamagedMessage: (areas: string[]): string =>
      `Affected: ${areas.join(', ')}. The rest is intact. A backup can bring it back.`,
    dataAreas: {
      manifest: 'the index (now rebuilt)',
      settings: 'settings',
      suppliers: 'suppliers',
      usage: 'Frequent',
      cart: 'the cart',
      pendingOrder: 'the unconfirmed order',
      items: 'your items',
      order: 'History',
    },
    loadErrorTitle: 'Your data could not be opened',
    loadFailures: {
      readFailed:
        'The phone’s storage did not respond. Close Sparkslip completely, then open it again.',
      missingManifest:
        'The index of your saved data is missing or damaged. Close Sparkslip completely, then open it again.',
      newerFormat: 'It was saved by a newer version of Sparkslip. Update the app to open it.',
    },
    loadErrorAdvice:
      'Nothing was changed or deleted. Uninstalling the app would erase your data, so do that only if you have a backup.',
    renderErrorTitle: 'Something went wrong',
    renderErrorMessage:
      'This screen could not be shown. Your data is still here, and you can export a backup of it.',
  },
};
