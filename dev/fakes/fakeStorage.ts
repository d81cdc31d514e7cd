import type { KeyValueStorage } from '../../src/types/adapters/keyValueStorage';

/** The size of Android's CursorWindow. A larger value can be written but not read. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

/** In-memory AsyncStorage with Android's read limit and iOS's `multiSet`, which writes one key at a time. */
export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && new TextEncoder().encode(value).length > MAX_READABLE_BYTE_COUNT) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  const storage: FakeStorage = {
    values,
    getItem: async (key) => readValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) {
        await storage.setItem(key, value);
      }
    },
    async multiRemove(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
