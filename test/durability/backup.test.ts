import * as fc from 'fast-check';

import { MAX_FILE_BYTES, MAX_LENGTH } from '@/constants/limits';
import { formatLocalDate } from '@/domain/dates/localDate';
import { setPendingOrder } from '@/redux/slices/pendingOrderSlice';
import { updateSettings } from '@/redux/slices/settingsSlice';
import { exportBackup, importBackup, pickBackup } from '@/redux/thunks/backupThunks';
import {
  buildBackupText,
  buildItem,
  buildList,
  buildOrder,
  buildUserData,
} from '@/test/durability/builders';
import { ignoreProgress, TestApp } from '@/test/durability/TestApp';
import { userDataArbitrary } from '@/test/durability/userDataArbitrary';

const SEED = 20_270_110;
const TIMEOUT_MS = 60_000;
const DATA = buildUserData();

let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launchWith(DATA);
});

describe('export', () => {
  test('shares a JSON file named after the local date', async () => {
    const { name, mimeType } = await app.exportFile();

    const startedAt = new Date(app.state.settings.lastExportStartedAt!);
    expect(name).toBe(`sparkslip-backup-${formatLocalDate(startedAt)}.json`);
    expect(mimeType).toBe('application/json');
  });

  test('omits the pending order', async () => {
    app.dispatch(setPendingOrder(buildOrder(100, [buildItem(0)])));

    expect((await app.exportFile()).text).not.toContain('order-100');
  });

  test('includes changes that could not be saved', async () => {
    app.storage.failWrites = true;
    app.confirmOrder(buildOrder(100, [buildItem(0)]));

    expect((await app.exportFile()).text).toContain('order-100');
  });

  test('records no export when the share sheet fails', async () => {
    app.services.fileSharer.share = () => Promise.reject(new Error('Injected share failure'));

    expect(await app.dispatch(exportBackup())).toBe('failed');
    expect(app.state.settings.lastExportStartedAt).toBeNull();
  });

  test('refuses a state that import would reject', async () => {
    app.dispatch(updateSettings({ senderName: 'x'.repeat(MAX_LENGTH.singleLine + 1) }));

    expect(await app.dispatch(exportBackup())).toBe('failed');
  });

  test(
    'refuses a file over the import limit, counted in bytes',
    async () => {
      const body = '電'.repeat(MAX_LENGTH.emailBody);
      const orderCount = Math.ceil(MAX_FILE_BYTES.backup / (3 * body.length));
      const orders = buildList(orderCount, (index) => ({
        ...buildOrder(index, [buildItem(0)]),
        body,
      }));
      app.storage.failWrites = true;
      await app.dispatch(importBackup({ ...DATA, orders }, ignoreProgress));

      expect(await app.dispatch(exportBackup())).toBe('tooLarge');
    },
    TIMEOUT_MS,
  );
});

describe('picking a file', () => {
  test('reports a cancellation', async () => {
    expect(await app.dispatch(pickBackup(ignoreProgress))).toEqual({ status: 'canceled' });
  });

  test('reports a picker failure as unreadable', async () => {
    app.services.filePicker.pick = () => Promise.reject(new Error('Injected picker failure'));

    const result = await app.dispatch(pickBackup(ignoreProgress));

    expect(result).toEqual({ status: 'rejected', cause: 'unreadable' });
  });

  test('changes nothing, even when the file is valid', async () => {
    const result = await app.pickFile(buildBackupText(buildUserData({ orderCount: 1 })));

    expect(result.status).toBe('valid');
    expect(app.userData).toEqual(DATA);
    expect(app.storage.changedKeys).toEqual([]);
  });
});

describe('import', () => {
  test('case 6: export, reset, import and restart give a deeply equal state', async () => {
    const { text } = await app.exportFile();
    const resetApp = await TestApp.launch();

    await resetApp.importFile(text);

    expect((await resetApp.restart()).userData).toStrictEqual(app.userData);
  });

  test.each([
    ['with no type or extension', ''],
    ['that starts with a byte order mark', '\ufeff'],
  ])('case 7: a backup %s is imported', async (_description, prefix) => {
    const backup = buildUserData({ orderCount: 1 });

    await app.importFile(prefix + buildBackupText(backup));

    expect((await app.restart()).userData).toEqual(backup);
  });

  test('case 8: a backup in which two items share an id is rejected with no change', async () => {
    const items = [buildItem(0), { ...buildItem(1), id: 'item-0' }];

    const result = await app.pickFile(buildBackupText({ ...DATA, items }));

    expect(result).toEqual({
      status: 'rejected',
      cause: 'invalidData',
      detail: 'items: Duplicate id item-0',
    });
    expect(app.userData).toEqual(DATA);
    expect(app.storage.changedKeys).toEqual([]);
  });

  test('case 8: a backup in which two items share a part number is imported', async () => {
    const items = [buildItem(0), { ...buildItem(1), partNumber: 'CV-0' }];

    await app.importFile(buildBackupText({ ...DATA, items }));

    expect(app.state.items).toEqual(items);
  });

  test('rejects a line whose quantity is not the total of its cuts', async () => {
    const line = { ...DATA.cart.lines[0], qty: 20, cuts: [{ length: 48, count: 1, tag: '' }] };

    const result = await app.pickFile(
      buildBackupText({ ...DATA, cart: { ...DATA.cart, lines: [line] } }),
    );

    expect(result).toMatchObject({ detail: 'cart.lines.0.qty: Expected the total of cuts' });
  });

  test('drops the cart lines of missing items within its one commit', async () => {
    await app.importFile(buildBackupText({ ...DATA, items: DATA.items.slice(1) }));

    expect((await app.restart()).state.cart.lines).toEqual(DATA.cart.lines.slice(1));
    expect(app.storage.changedKeys.filter((key) => key === 'manifest')).toHaveLength(1);
  });

  test('clears the pending order', async () => {
    app.dispatch(setPendingOrder(buildOrder(100, [buildItem(0)])));

    await app.importFile(buildBackupText(DATA));

    expect((await app.restart()).state.pendingOrder).toBeNull();
  });
});

describe('for any data', () => {
  test(
    'export, import and restart are the identity',
    async () => {
      await fc.assert(
        fc.asyncProperty(userDataArbitrary, async (data) => {
          const sourceApp = await TestApp.launchWith(data);

          await app.importFile((await sourceApp.exportFile()).text);

          const { lastExportStartedAt } = sourceApp.state.settings;
          const expectedData = { ...data, settings: { ...data.settings, lastExportStartedAt } };
          expect((await app.restart()).userData).toStrictEqual(expectedData);
        }),
        { seed: SEED, numRuns: 150 },
      );
    },
    TIMEOUT_MS,
  );
});

describe('a damaged file', () => {
  const bytes = new TextEncoder().encode(buildBackupText(DATA));
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 1));

  test('is rejected as corrupt when it is truncated at any byte', async () => {
    for (const length of bytes.keys()) {
      const result = await app.pickFile(bytes.subarray(0, length));

      expect(result).toEqual({ status: 'rejected', cause: 'corrupt' });
    }
  });

  test(
    'is rejected with no change, or imports and survives a restart, when bytes are replaced',
    async () => {
      const statuses = new Set<string>();
      const insertionArbitrary = fc.oneof(
        fc.uint8Array({ maxLength: 3 }),
        fc
          .constantFrom('0', '-1', '1e999', 'null', '""', '[]', '{}', ',', '\\')
          .map((token) => new TextEncoder().encode(token)),
      );

      await fc.assert(
        fc.asyncProperty(
          offsetArbitrary,
          fc.nat(4),
          insertionArbitrary,
          async (offset, deleteCount, insertion) => {
            const stateBefore = app.state;
            const mutatedBytes = [...bytes].toSpliced(offset, deleteCount, ...insertion);

            const result = await app.pickFile(Uint8Array.from(mutatedBytes));

            statuses.add(result.status === 'rejected' ? result.cause : result.status);
            expect(app.state).toBe(stateBefore);
            if (result.status !== 'valid') return;
            await app.dispatch(importBackup(result.data, ignoreProgress));
            expect((await app.restart()).userData).toStrictEqual(app.userData);
          },
        ),
        { seed: SEED, numRuns: 1_000 },
      );

      // `unreadable` would mean that validation threw.
      expect(statuses).not.toContain('unreadable');
      expect([...statuses]).toEqual(expect.arrayContaining(['valid', 'corrupt', 'invalidData']));
    },
    TIMEOUT_MS,
  );
});
