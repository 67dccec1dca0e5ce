import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/key-value-storage';

/** IndexedDB, because localStorage is too small for a large library. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
  getAllKeys: () => keys<string>(),
};
