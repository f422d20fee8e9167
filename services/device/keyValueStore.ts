import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/types';

/**
 * iOS keeps a value of up to 1,024 characters in a shared index file, and a longer one in a file of
 * its own. A kill while a value moves between the two loses it, so every value is padded past that.
 */
const MIN_VALUE_LENGTH = 1_025;

/**
 * iOS rewrites its index only for a short value or a key that it has not seen. After a failed index
 * write, this short value makes the retry record the keys of the failed write.
 */
const RETRY_KEY = 'retryMarker';

export function createKeyValueStore(): KeyValueStore {
  let hasFailedRead = false;
  let hasFailedWrite = false;

  return {
    async getAllKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key !== RETRY_KEY);
    },

    async readValues(keys) {
      // After a failed read, iOS reports the key as missing with no error until the app restarts.
      if (hasFailedRead) throw new Error('An earlier read failed; reading requires a restart.');
      if (keys.length === 0) return [];
      try {
        const entries = await AsyncStorage.multiGet(keys);
        return entries.map(([, value]) => value?.trimEnd() ?? null);
      } catch (error) {
        hasFailedRead = true;
        throw error;
      }
    },

    async writeValues(entries) {
      const paddedEntries = entries.map(([key, value]): [string, string] => [
        key,
        value.padEnd(MIN_VALUE_LENGTH),
      ]);
      if (hasFailedWrite) paddedEntries.push([RETRY_KEY, '1']);
      try {
        await AsyncStorage.multiSet(paddedEntries);
        hasFailedWrite = false;
      } catch (error) {
        hasFailedWrite = true;
        throw error;
      }
    },

    removeValues: (keys) => AsyncStorage.multiRemove(keys),
  };
}

export const keyValueStore = createKeyValueStore();
