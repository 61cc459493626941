import { del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStore, TokenVault } from '@/lib/ports';
import { SESSION_KEY } from './localStorageKeys';

/** AsyncStorage's interface on IndexedDB. Its own web build uses localStorage, which holds only 5 MB. */
export const storage: KeyValueStore = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  multiRemove: (requestedKeys) => delMany([...requestedKeys]),
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};

export const vault: TokenVault = {
  read: async () => localStorage.getItem(SESSION_KEY),
  write: async (secret) => localStorage.setItem(SESSION_KEY, secret),
  clear: async () => localStorage.removeItem(SESSION_KEY),
};
