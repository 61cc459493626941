import type { KeyValueStore } from '@/lib/ports';

/** AsyncStorage over a Map. Hand in the Map to look at or change what is stored. */
export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
