import { MAX_COUNT, MAX_FILE_BYTES } from '@/constants/limits';
import type { PickedFile } from '@/services/types';
import { readBackup, type BackupResult } from '@/storage/backupFile';
import {
  buildBackupText,
  buildItem,
  buildList,
  buildOrder,
  buildSupplier,
  buildUserData,
  TIMESTAMP,
} from '@/test/durability/builders';

const DATA = buildUserData();

function readFile(overrides: Partial<PickedFile>): Promise<BackupResult> {
  const file = { name: 'backup.json', byteCount: 0, readBytes: async () => new Uint8Array() };
  return readBackup({ ...file, ...overrides }, () => {});
}

function readText(text: string): Promise<BackupResult> {
  return readFile({ readBytes: async () => new TextEncoder().encode(text) });
}

test('a valid backup yields its data and its export time', async () => {
  const result = await readText(buildBackupText(DATA));

  expect(result).toEqual({ status: 'valid', data: DATA, exportedAt: TIMESTAMP });
});

test('references to deleted suppliers and items are valid', async () => {
  const result = await readText(buildBackupText({ ...DATA, suppliers: [], items: [] }));

  expect(result.status).toBe('valid');
});

test('unknown fields are dropped', async () => {
  const items = DATA.items.map((item) => ({ ...item, price: 100 }));

  const result = await readText(buildBackupText({ ...DATA, items, pendingOrder: DATA.orders[0] }));

  expect(result).toEqual({ status: 'valid', data: DATA, exportedAt: TIMESTAMP });
});

test('a file over the limit is rejected without being read', async () => {
  const readBytes = jest.fn();

  const result = await readFile({ byteCount: MAX_FILE_BYTES.backup + 1, readBytes });

  expect(result).toEqual({ status: 'rejected', cause: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file over the limit is rejected when the picker reports no size', async () => {
  const result = await readFile({
    readBytes: async () => new Uint8Array(MAX_FILE_BYTES.backup + 1),
  });

  expect(result).toEqual({ status: 'rejected', cause: 'tooLarge' });
});

test('a file that cannot be read is rejected as unreadable', async () => {
  const result = await readFile({ readBytes: () => Promise.reject(new Error('Injected failure')) });

  expect(result).toEqual({ status: 'rejected', cause: 'unreadable' });
});

test('invalid UTF-8 inside a string is rejected, not replaced', async () => {
  const bytes = new TextEncoder().encode(buildBackupText(DATA));
  bytes[bytes.findIndex((byte) => byte > 0x7f)] = 0xff;

  const result = await readFile({ readBytes: async () => bytes });

  expect(result).toEqual({ status: 'rejected', cause: 'corrupt' });
});

test.each([
  ['corrupt', ''],
  ['corrupt', 'name,partNumber\nVVF,VVF2.0-2C'],
  ['foreign', 'null'],
  ['foreign', '[]'],
  ['foreign', '{"app":"notes","formatVersion":2}'],
  ['newerFormat', '{"app":"sparkslip","formatVersion":2,"tables":[]}'],
  ['invalidData', '{"app":"sparkslip","formatVersion":1}'],
])('the cause is %s for %j', async (cause, text) => {
  expect(await readText(text)).toMatchObject({ status: 'rejected', cause });
});

const ORDER = buildOrder(0, [buildItem(0)]);

test.each<[detailPrefix: string, overrides: object]>([
  ['settings: ', { settings: null }],
  ['orders: ', { orders: undefined }],
  ['items.1.step: ', { items: [buildItem(0), { ...buildItem(1), step: 0 }] }],
  ['items.0.presetId: ', { items: [{ ...buildItem(0), presetId: 'p-0001' }] }],
  ['orders.0.deliveryDate: ', { orders: [{ ...ORDER, deliveryDate: '2027-02-30' }] }],
  ['orders.150: ', { orders: [...buildList(150, () => ORDER), null] }],
  ['orders: Duplicate id order-0', { orders: [ORDER, ORDER] }],
  ['orders.0.lines: Duplicate id', { orders: [buildOrder(0, [buildItem(0), buildItem(0)])] }],
  ['suppliers: Duplicate id', { suppliers: [buildSupplier(0), buildSupplier(0)] }],
  ['usage: Duplicate id', { usage: [...DATA.usage, ...DATA.usage] }],
  [
    'cart.lines: Duplicate id',
    { cart: { ...DATA.cart, lines: [...DATA.cart.lines, ...DATA.cart.lines] } },
  ],
  ['suppliers: Too big', { suppliers: buildList(MAX_COUNT.suppliers + 1, buildSupplier) }],
  ['items: Expected at most', { items: buildList(MAX_COUNT.ownItems + 1, buildItem) }],
])('invalid data is rejected with the detail "%s…"', async (detailPrefix, overrides) => {
  const result = await readText(buildBackupText({ ...DATA, ...overrides }));

  expect(result).toEqual({
    status: 'rejected',
    cause: 'invalidData',
    detail: expect.stringMatching(`^${detailPrefix}`),
  });
});
