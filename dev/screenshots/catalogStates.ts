import type { ScreenState, StateContext } from '@/dev/screenshots/screenState';
import { describeItem } from '@/domain/catalog/describeItem';

async function openQuantitySheet({ app, text, getPreset }: StateContext): Promise<void> {
  await app.pressButtons(text.stepper.formatEnter(describeItem(getPreset('VVF1.6-2C'))));
}

async function swipeFirstFrequentRow({ app, getPreset }: StateContext): Promise<void> {
  await app.openTab('Frequent');
  const box = await app.findButton(describeItem(getPreset('VVF1.6-2C'))).boundingBox();
  if (!box) throw new Error('The first Frequent row is not visible');
  await app.page.mouse.move(180, box.y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(20, box.y + 20, { steps: 10 });
}

export const CATALOG_STATES: ScreenState[] = [
  { name: 'catalog-all' },
  {
    name: 'catalog-category',
    enter: ({ app, text }) => app.pressButtons(text.catalog.groups.device),
  },
  {
    name: 'catalog-family',
    enter: ({ app, text }) => app.pressButtons(text.catalog.groups.cable, 'VVF'),
  },
  { name: 'catalog-search', enter: ({ app }) => app.searchCatalog('pf16') },
  {
    name: 'catalog-hidden-matches',
    async enter({ app, text }) {
      await app.pressButtons(text.catalog.groups.conduit);
      await app.searchCatalog('22');
    },
  },
  { name: 'catalog-no-results', enter: ({ app }) => app.searchCatalog('WT5010') },
  {
    name: 'catalog-own-items',
    enter: ({ app, text }) => app.pressButtons(text.catalog.groups.own),
  },
  {
    name: 'catalog-own-items-empty',
    changeData: () => ({ items: [] }),
    enter: ({ app, text }) => app.pressButtons(text.catalog.groups.own),
  },
  { name: 'quantity-sheet', enter: openQuantitySheet },
  {
    name: 'quantity-sheet-error',
    async enter(context) {
      await openQuantitySheet(context);
      await context.app.enterText(context.text.stepper.quantity, '12000');
    },
  },
  {
    name: 'frequent-empty',
    changeData: () => ({ usage: [] }),
    enter: ({ app }) => app.openTab('Frequent'),
  },
  { name: 'frequent-filled', enter: ({ app }) => app.openTab('Frequent') },
  { name: 'frequent-swiped', enter: swipeFirstFrequentRow },
  {
    name: 'frequent-undo',
    async enter(context) {
      await swipeFirstFrequentRow(context);
      await context.app.page.mouse.up();
      await context.app.findButton(context.text.common.undo).waitFor();
    },
  },
  { name: 'item-preset', enter: ({ app, getPreset }) => app.openItem(getPreset('VVF1.6-2C')) },
  { name: 'item-edited-preset', enter: ({ app, getPreset }) => app.openItem(getPreset('WN1001')) },
  {
    name: 'item-own',
    async enter({ app, text, data }) {
      await app.pressButtons(text.catalog.groups.own, data.items[0]?.partNumber ?? '');
    },
  },
  {
    name: 'item-delete-confirmation',
    async enter({ app, text, getPreset }) {
      await app.openItem(getPreset('VVF1.6-2C'));
      await app.pressButtons(text.item.deleteItem);
    },
  },
  { name: 'item-new', enter: ({ app, text }) => app.pressButtons(text.catalog.addItem) },
  {
    name: 'item-field-errors',
    enter: ({ app, text }) => app.pressButtons(text.catalog.addItem, text.common.save),
  },
  {
    name: 'item-editor-end',
    async enter({ app, text, getPreset }) {
      await app.openItem(getPreset('VVF1.6-2C'));
      await app.pressButtons(text.item.edit, text.units.names.roll);
      await app.scrollToEnd();
    },
  },
  {
    name: 'item-duplicate-warning',
    async enter({ app, text, data }) {
      await app.pressButtons(text.catalog.addItem);
      await app.enterText(text.item.fields.partNumber, data.items[0]?.partNumber ?? '');
    },
  },
  {
    name: 'item-discard-prompt',
    async enter({ app, text }) {
      await app.pressButtons(text.catalog.addItem);
      await app.enterText(text.item.fields.partNumber, 'AB-1');
      await app.pressButtons(text.common.back);
    },
  },
];
