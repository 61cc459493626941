import type { KeyValueStore } from '@/lib/ports';
import { failWith, StorageError } from './storageError';

/** One user's keys, without their prefix. Every call rejects only with a `StorageError`. */
export interface UserSpace {
  names(): Promise<string[]>;
  read(name: string): Promise<string | null>;
  readMany(names: readonly string[]): Promise<(string | null)[]>;
  write(name: string, text: string): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
}

const DEVICE_FORMAT = 1;

export function userSpace(storage: KeyValueStore, userId: string): UserSpace {
  const prefix = `tickquill:${userId}:`;
  const keyOf = (name: string) => prefix + name;

  return {
    async names() {
      const keys = await storage.getAllKeys().catch(failWith('read'));
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    read: (name) => storage.getItem(keyOf(name)).catch(failWith('read')),
    async readMany(names) {
      // Android answers in its own order.
      const found = new Map(await storage.multiGet(names.map(keyOf)).catch(failWith('read')));
      return names.map((name) => found.get(keyOf(name)) ?? null);
    },
    write: (name, text) => storage.setItem(keyOf(name), text).catch(failWith('write')),
    async remove(names) {
      if (names.length > 0) await storage.multiRemove(names.map(keyOf)).catch(failWith('write'));
    },
  };
}

/** Marks a new space with this release's format, and refuses one that a later release has written. */
export async function claimFormat(space: UserSpace): Promise<void> {
  const format = Number(await space.read('format'));
  if (format > DEVICE_FORMAT) throw new StorageError('newerFormat');
  if (format !== DEVICE_FORMAT) await space.write('format', String(DEVICE_FORMAT));
}
