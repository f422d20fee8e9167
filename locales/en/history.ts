import { formatCount } from '@/locales/en/formatCount';

export const historyText = {
  history: {
    emptyTitle: 'No orders yet',
    emptyMessage: 'Orders you send are kept here, ready to reorder.',
    loading: 'Loading orders…',
    loadFailed: 'Some orders could not be read. Close Sparkslip completely, then open it again.',
    searchLabel: 'Search History',
    searchPlaceholder: 'Site, supplier or part number',
    noMatchTitle: 'No matching order',
    noMatchMessage: 'Try a site, a supplier, a part number or an item’s name.',
    showAll: 'Show all orders',
    detailTitle: 'Order',
    orderedOn: 'Ordered',
    emailSection: 'Email as sent',
    reorder: 'Reorder',
    formatCartNotEmpty: (count: number): string => `Your cart has ${formatCount(count, 'line')}`,
    reorderQuestion:
      'Either way, the site, supplier and destination come from this order, and the date becomes tomorrow.',
    replace: 'Replace',
    addToCart: 'Add to cart',
    repeat: 'Repeat',
    repeatHint: 'For several flats or rooms',
    repeatFewer: 'Repeat fewer times',
    repeatMore: 'Repeat more times',
    deleteOrder: 'Delete order',
    deleteTitle: 'Delete this order?',
    deleteMessage:
      'It leaves History and the site totals. This does not cancel it with the supplier.',
  },
  siteTotals: {
    title: 'Site totals',
    chooseSite: 'Choose a site',
    periods: { thisMonth: 'This month', lastMonth: 'Last month', all: 'All' },
    totalsSection: 'Totals by delivery date',
    share: 'Share as CSV',
    emptyTitle: 'Nothing in this period',
    emptyMessage: 'Totals count each order on its delivery date.',
    showAll: 'Show all time',
  },
};
