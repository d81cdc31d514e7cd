import { createStore, delMany, get, getMany, keys as listKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/types/adapters/keyValueStorage';
import { assertStorageWritable } from './storageQuota';

/** Uses IndexedDB, because AsyncStorage's browser build is capped at localStorage's 5 MB. */
export function createBrowserStorage(): KeyValueStorage {
  const database = createStore('fondly-storage', 'values');

  async function writeEntries(entries: [string, string][]): Promise<void> {
    assertStorageWritable();
    await setMany(entries, database);
  }

  return {
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    setItem: (key, value) => writeEntries([[key, value]]),
    getAllKeys: () => listKeys<string>(database),
    async multiGet(keys) {
      const values = await getMany<string | undefined>([...keys], database);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: writeEntries,
    multiRemove: (keys) => delMany([...keys], database),
  };
}
