import { formatCount } from '@/locales/en/formatCount';
import { formatNumber } from '@/locales/formatNumber';

export const catalogText = {
  catalog: {
    groups: {
      all: 'All',
      cable: 'Cable',
      conduit: 'Conduit',
      device: 'Wiring devices',
      box: 'Boxes',
      lighting: 'Lighting',
      other: 'Other',
      own: 'My items',
    },
    searchLabel: 'Search the catalogue',
    searchPlaceholder: 'Part number, name or maker',
    addItem: 'New item',
    addFirstItem: 'Add an item',
    browse: 'Browse the catalogue',
    searchAll: 'Search all',
    formatHiddenMatches: (count: number): string =>
      `${formatCount(count, 'match', 'matches')} outside this filter`,
    noMatchHereTitle: 'No match here',
    noMatchTitle: 'No match',
    formatNoMatchMessage: (query: string): string =>
      `“${query}” is not in the catalogue. You can still order it as your own item.`,
    addUnlisted: 'Add as my item',
    addIfUnlisted: 'Not listed? Add your own item',
    noOwnItems: {
      title: 'No items of your own',
      message: 'Add the parts that you order, or bring in the office’s list.',
    },
    noPresets: {
      title: 'No items here',
      message: 'You deleted these presets. Settings can bring them back.',
    },
  },
  stepper: {
    quantity: 'Quantity',
    increase: 'Increase',
    decrease: 'Decrease',
    setQuantity: 'Set quantity',
    formatLabel: (item: string): string => `Quantity of ${item}`,
    formatIncrease: (item: string): string => `Increase ${item}`,
    formatDecrease: (item: string): string => `Decrease ${item}`,
    formatEnter: (item: string): string => `Enter quantity of ${item}`,
    formatLast: (quantity: string): string => `Last: ${quantity}`,
    formatInvalidMeters: (maximum: number): string =>
      `Enter whole metres up to ${formatNumber(maximum)}.`,
    formatInvalidCount: (maximum: number): string =>
      `Enter a whole number up to ${formatNumber(maximum)}.`,
  },
  frequent: {
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Items you order will appear here.',
    swipeHint: 'Swipe an item left to hide it.',
    hideShort: 'Hide',
    hide: 'Hide from Frequent',
    show: 'Show in Frequent',
    formatOrderCount: (count: number): string =>
      count === 1 ? 'Ordered once' : `Ordered ${formatNumber(count)} times`,
  },
  item: {
    detailTitle: 'Item',
    newTitle: 'New item',
    edit: 'Edit item',
    fields: {
      name: 'Name',
      partNumber: 'Part number',
      maker: 'Maker',
      spec: 'Specification',
      category: 'Category',
      unit: 'Unit',
      step: 'Step',
      isCutLength: 'Cut length',
      note: 'Note',
    },
    preset: 'Preset',
    editedPreset: 'Edited preset',
    ownItem: 'My item',
    inCart: 'In the cart',
    recentOrders: 'Recent orders',
    placeholders: {
      name: 'e.g. Hole saw',
      partNumber: 'As the supplier lists it',
      spec: 'Size, colour or rating',
    },
    cutLengthHint: 'Cut to order, in whole metres',
    stepHint: 'What one tap on + adds',
    noteHint: 'For you only. It is not in the email.',
    saveAndAdd: 'Save and add to cart',
    formatDuplicateWarning: (name: string): string =>
      `Your item “${name}” has the same part number. You can still save.`,
    unitChangeWarning: 'Changing the unit removes this item from the cart.',
    restorePreset: 'Restore preset',
    deleteItem: 'Delete item',
    formatDeleteTitle: (partNumber: string): string => `Delete ${partNumber}?`,
    deleteOwnMessage: 'It is removed for good. Past orders keep it.',
    deletePresetMessage:
      'It is hidden until you reset the presets in Settings. Past orders keep it.',
    deleteCartLineMessage: 'It is also removed from the cart.',
    limitTitle: 'My items is full',
    formatLimitMessage: (maxCount: number): string =>
      `It holds ${formatNumber(maxCount)} items. Delete one to add another.`,
  },
};
