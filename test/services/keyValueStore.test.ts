import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStore } from '@/services/device/keyValueStore';
import type { KeyValueStore } from '@/services/types';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const IOS_INLINE_LENGTH = 1_024;

let store: KeyValueStore;

beforeEach(async () => {
  await AsyncStorage.clear();
  store = createKeyValueStore();
});

/** Returns the value lengths of the last `multiSet` call. */
function listWrittenLengths(): number[] {
  const [entries = []] = jest.mocked(AsyncStorage.multiSet).mock.lastCall ?? [];
  return entries.map(([, value]) => value.length);
}

async function failOneWrite(): Promise<void> {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));
  await expect(store.writeValues([['order:1', '{}']])).rejects.toThrow('Disk full');
}

test('values are read in the order of the keys, with null for a missing key', async () => {
  await store.writeValues([
    ['first', '1'],
    ['second', '" "'],
  ]);

  expect(await store.readValues(['second', 'missing', 'first'])).toEqual(['" "', null, '1']);
});

test('a removed key is gone', async () => {
  await store.writeValues([['first', '1']]);

  await store.removeValues(['first']);

  expect(await store.getAllKeys()).toEqual([]);
});

test('a short value is padded past the length that iOS keeps inline', async () => {
  await store.writeValues([
    ['short', 'null'],
    ['long', '1'.repeat(2_000)],
  ]);

  expect(listWrittenLengths()).toEqual([IOS_INLINE_LENGTH + 1, 2_000]);
});

test('a retry carries one inline value, which makes iOS rewrite its index', async () => {
  await failOneWrite();

  await store.writeValues([['order:1', '{}']]);

  expect(listWrittenLengths()).toEqual([IOS_INLINE_LENGTH + 1, 1]);
});

test('the write after a successful retry carries no extra value', async () => {
  await failOneWrite();
  await store.writeValues([['order:1', '{}']]);

  await store.writeValues([['order:2', '{}']]);

  expect(listWrittenLengths()).toHaveLength(1);
});

test('the key of the extra value is not listed', async () => {
  await failOneWrite();

  await store.writeValues([['order:1', '{}']]);

  expect(await store.getAllKeys()).toEqual(['order:1']);
});

test('after a failed read, a second read fails instead of reporting a missing key', async () => {
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('File unreadable'));
  await expect(store.readValues(['manifest'])).rejects.toThrow('File unreadable');

  await expect(store.readValues(['manifest'])).rejects.toThrow('requires a restart');
});
