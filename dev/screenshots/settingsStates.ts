import type { ScreenState, StateContext } from '@/dev/screenshots/screenState';
import { serializeBackup } from '@/storage/backupFile';

async function openSettings({ app }: StateContext, ...buttonLabels: string[]): Promise<void> {
  await app.openTab('Settings');
  await app.pressButtons(...buttonLabels);
}

function openSupplier(context: StateContext, ...buttonLabels: string[]): Promise<void> {
  const [supplier] = context.data.suppliers;
  return openSettings(
    context,
    context.text.suppliers.title,
    `${supplier?.company} ${supplier?.branch}`,
    ...buttonLabels,
  );
}

async function pickBackup(context: StateContext, content: string): Promise<void> {
  await openSettings(context);
  await context.app.pickFile(context.text.backup.import, 'backup.json', content);
}

async function pickCsv(context: StateContext, content: string): Promise<void> {
  await openSettings(context, context.text.csvImport.title);
  await context.app.pickFile(context.text.csvImport.chooseFile, 'parts.csv', content);
}

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings', enter: openSettings },
  {
    name: 'settings-exported',
    async enter(context) {
      await openSettings(context, context.text.backup.export);
      await context.app.scrollToEnd();
    },
  },
  {
    name: 'settings-sender',
    enter: (context) => openSettings(context, context.text.settings.senderTitle),
  },
  {
    name: 'settings-wording',
    enter: (context) => openSettings(context, context.text.settings.wordingTitle),
  },
  {
    name: 'settings-language',
    enter: (context) => openSettings(context, context.text.settings.emailLanguage.title),
  },
  {
    name: 'settings-reset-confirmation',
    enter: (context) => openSettings(context, context.text.settings.resetPresets),
  },
  {
    name: 'settings-import-confirmation',
    async enter(context) {
      const olderData = { ...context.data, orders: context.data.orders.slice(3) };
      await pickBackup(
        context,
        (await serializeBackup(olderData, '2026-12-28T03:00:00.000Z')) ?? '',
      );
    },
  },
  {
    name: 'settings-corrupt-file',
    enter: (context) => pickBackup(context, '{"app":"sparkslip","format'),
  },
  { name: 'csv-intro', enter: (context) => openSettings(context, context.text.csvImport.title) },
  {
    name: 'csv-progress',
    // The file never finishes loading, so the progress sheet stays open.
    initScript: 'Blob.prototype.bytes = () => new Promise(() => {})',
    enter: (context) => pickCsv(context, 'Name,Part number'),
  },
  {
    name: 'csv-preview',
    enter(context) {
      const [item] = context.data.items;
      const rows = [
        '品名,品番,メーカー,規格,単位',
        `"${item?.name}",${item?.partNumber},${item?.maker},65 mm,個`,
        'Duct fan,DF-100,Sample Air,100V,台',
        'Sealing putty,0012,,1 kg,kg',
        'Pull line,PL-3,,3 mm,巻',
      ];
      return pickCsv(context, rows.join('\r\n'));
    },
  },
  { name: 'csv-rejected', enter: (context) => pickCsv(context, 'Name,Maker\nDuct fan,Sample Air') },
  {
    name: 'suppliers-empty',
    changeData: () => ({ suppliers: [] }),
    enter: (context) => openSettings(context, context.text.suppliers.title),
  },
  {
    name: 'suppliers-list',
    enter: (context) => openSettings(context, context.text.suppliers.title),
  },
  { name: 'suppliers-editor', enter: openSupplier },
  {
    name: 'suppliers-field-errors',
    async enter({ text, ...context }) {
      await openSettings({ text, ...context }, text.suppliers.title, text.suppliers.add);
      await context.app.enterText(text.suppliers.fields.email, 'orders@example');
      await context.app.pressButtons(text.common.save);
    },
  },
  {
    name: 'suppliers-deletion-blocked',
    enter: (context) => openSupplier(context, context.text.suppliers.deleteSupplier),
  },
];
