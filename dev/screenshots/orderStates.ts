import { findPreset } from '@/dev/sampleData';
import type { ScreenState, StateContext } from '@/dev/screenshots/screenState';
import { EMPTY_CART, type CartHeader } from '@/domain/cart/cart';
import { describeItem } from '@/domain/catalog/describeItem';
import type { UserData } from '@/domain/userData';

function changeHeader(changes: Partial<CartHeader>): (data: UserData) => Partial<UserData> {
  return ({ cart }) => ({ cart: { ...cart, header: { ...cart.header, ...changes } } });
}

async function openCart({ app, text }: StateContext, ...buttonLabels: string[]): Promise<void> {
  await app.openTab('Cart');
  await app.findButton(text.cart.createEmail).waitFor();
  await app.pressButtons(...buttonLabels);
}

async function showCartEnd(context: StateContext): Promise<void> {
  await openCart(context);
  await context.app.scrollToEnd();
}

function openPreview(context: StateContext, ...buttonLabels: string[]): Promise<void> {
  return openCart(context, context.text.cart.createEmail, ...buttonLabels);
}

async function openHistory({ app }: StateContext, ...buttonLabels: string[]): Promise<void> {
  await app.openTab('History');
  await app.pressButtons(...buttonLabels);
}

function openNewestOrder(context: StateContext, ...buttonLabels: string[]): Promise<void> {
  return openHistory(context, context.data.orders[0]?.siteName ?? '', ...buttonLabels);
}

const RETURN_LABEL = 'Return to the app';

export const ORDER_STATES: ScreenState[] = [
  {
    name: 'cart-empty',
    changeData: () => ({ cart: EMPTY_CART }),
    enter: ({ app }) => app.openTab('Cart'),
  },
  {
    name: 'cart-no-supplier',
    changeData: ({ cart }) => ({
      suppliers: [],
      orders: [],
      cart: { ...EMPTY_CART, lines: cart.lines.slice(0, 1) },
    }),
    enter: openCart,
  },
  { name: 'cart-incomplete', changeData: changeHeader(EMPTY_CART.header), enter: openCart },
  { name: 'cart-complete', enter: openCart },
  {
    name: 'cart-line-to-check',
    changeData: () => ({
      cart: {
        lines: [
          { itemId: findPreset('中形四角浅型', 'en').id, qty: 120, unit: 'pcs', lineNote: '' },
        ],
        header: { ...EMPTY_CART.header, siteName: 'B-2', fulfillment: 'pickup' },
      },
    }),
    enter: (context) => openPreview(context, context.text.preview.checks.review),
  },
  { name: 'cart-suggestions', changeData: changeHeader({ destination: null }), enter: showCartEnd },
  {
    name: 'cart-past-date',
    changeData: changeHeader({ deliveryDate: '2027-01-08' }),
    async enter(context) {
      await openCart(context);
      await context.app
        .findButton(context.text.cart.useAnyway)
        .evaluate((button) => button.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'cart-pickup',
    changeData: changeHeader({ fulfillment: 'pickup', timeOfDay: 'morning' }),
    enter: showCartEnd,
  },
  {
    name: 'cart-supplier-picker',
    enter: (context) => openCart(context, context.text.cart.supplier),
  },
  {
    name: 'cart-date-picker',
    enter: (context) => openCart(context, context.text.cart.dateLabels.delivery),
  },
  {
    name: 'cart-cut-list',
    enter: (context) =>
      openCart(
        context,
        context.text.cuts.formatEditLabel(describeItem(context.getPreset('CVT38SQ'))),
      ),
  },
  {
    name: 'cart-cut-list-errors',
    enter({ text, ...context }) {
      const editLabel = text.cuts.formatEditLabel(describeItem(context.getPreset('VVF1.6-2C')));
      return openCart({ text, ...context }, editLabel, text.cuts.add, text.common.save);
    },
  },
  {
    name: 'cart-undo',
    enter: (context) =>
      openCart(
        context,
        context.text.cart.formatRemoveLabel(describeItem(context.getPreset('CVT38SQ'))),
      ),
  },
  { name: 'preview-ready', enter: openPreview },
  {
    name: 'preview-edited',
    async enter(context) {
      await openPreview(context);
      const body = context.app.findInput(context.text.preview.fields.body);
      await body.fill((await body.inputValue()).replace('P-1', 'P-2'));
      await context.app.scrollToEnd();
    },
  },
  {
    name: 'preview-invalid-address',
    async enter(context) {
      await openPreview(context);
      await context.app.enterText(context.text.preview.fields.cc, 'office@example');
      await context.app.pressButtons(context.text.preview.openMailApp);
    },
  },
  {
    name: 'preview-notices',
    changeData: (data) => ({
      settings: { ...data.settings, senderName: '' },
      cart: {
        lines: data.cart.lines
          .slice(0, 1)
          .map((line) => ({ ...line, qty: 2000, lineNote: 'L=3m' })),
        header: { ...data.cart.header, deliveryDate: '2027-01-17' },
      },
    }),
    enter: openPreview,
  },
  {
    name: 'preview-no-mail-app',
    urlQuery: '?noMailApp',
    enter: (context) => openPreview(context, context.text.preview.openMailApp),
  },
  {
    name: 'preview-copied',
    enter: (context) => openPreview(context, context.text.preview.copyText),
  },
  {
    name: 'preview-sent-question',
    enter: (context) => openPreview(context, context.text.preview.openMailApp, RETURN_LABEL),
  },
  {
    name: 'history-saved',
    enter: (context) =>
      openPreview(context, context.text.preview.openMailApp, RETURN_LABEL, context.text.common.yes),
  },
  { name: 'history-empty', changeData: () => ({ orders: [] }), enter: openHistory },
  { name: 'history-filled', enter: openHistory },
  {
    name: 'history-no-results',
    async enter(context) {
      await openHistory(context);
      await context.app.enterText(context.text.history.searchLabel, 'WT5010');
    },
  },
  { name: 'history-detail', enter: openNewestOrder },
  {
    name: 'history-resend',
    changeData: ({ suppliers }) => ({
      suppliers: suppliers.map((supplier) => ({ ...supplier, email: 'desk@example.com' })),
    }),
    enter: (context) => openNewestOrder(context, context.text.preview.resendTitle),
  },
  {
    name: 'history-delete-confirmation',
    enter: (context) => openNewestOrder(context, context.text.history.deleteOrder),
  },
  {
    name: 'history-reorder-prompt',
    enter: (context) => openHistory(context, context.text.history.reorder),
  },
  {
    name: 'history-skipped-items',
    changeData: () => ({ items: [], cart: EMPTY_CART }),
    enter: (context) => openHistory(context, context.text.history.reorder),
  },
  {
    name: 'history-sites',
    enter: (context) => openHistory(context, context.text.siteTotals.title),
  },
  {
    name: 'history-site-totals',
    enter: (context) => openNewestOrder(context, context.text.siteTotals.title),
  },
  {
    name: 'history-site-totals-empty',
    changeData: ({ orders }) => ({ orders: orders.slice(3) }),
    enter: (context) =>
      openHistory(context, context.text.siteTotals.title, context.data.orders[0]?.siteName ?? ''),
  },
];
