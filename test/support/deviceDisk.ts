import type { KeyValueStore, TokenVault } from '@/lib/ports';
import { createMemoryStore } from './memoryStore';

/** A phone's storage and keychain, which outlive the app. */
export interface Disk {
  values: Map<string, string>;
  secret: string | null;
  bytesWritten: number;
  /** Makes a call fail, as on a full or failing disk. */
  refuses(call: 'read' | 'write' | 'remove', key: string): boolean;
  /** Starts one run of the app. */
  launch(): AppRun;
}

export interface AppRun {
  storage: KeyValueStore;
  vault: TokenVault;
  /** Lets so many more calls through. Every later one fails and changes nothing, as after a kill. */
  killAfter(calls: number): void;
  isKilled(): boolean;
}

export function createDisk(stored: Iterable<[string, string]> = []): Disk {
  const values = new Map(stored);
  const store = createMemoryStore(values);
  const disk: Disk = { values, secret: null, bytesWritten: 0, refuses: () => false, launch };

  function launch(): AppRun {
    let callsLeft = Infinity;
    let isKilled = false;

    async function call<Result>(kind: 'read' | 'write' | 'remove', key: string, act: () => Result) {
      isKilled ||= callsLeft-- <= 0;
      // Like the platforms' own errors, it names the key.
      if (isKilled || disk.refuses(kind, key)) throw new Error(`Can't ${kind} ${key}`);
      return act();
    }

    const storage: KeyValueStore = {
      getAllKeys: () => call('read', '', () => [...values.keys()].reverse()),
      getItem: async (key) => call('read', key, () => store.getItem(key)),
      multiGet: async (keys) => call('read', keys.join(), () => store.multiGet([...keys].reverse())),
      setItem: async (key, value) =>
        call('write', key, () => {
          disk.bytesWritten += Buffer.byteLength(key) + Buffer.byteLength(value);
          return store.setItem(key, value);
        }),
      removeItem: async (key) => call('remove', key, () => store.removeItem(key)),
      // One key at a time and in no promised order, since it isn't atomic on iOS.
      async multiRemove(keys) {
        for (const key of [...keys].reverse()) await storage.removeItem(key);
      },
    };
    const vault: TokenVault = {
      read: () => call('read', 'vault', () => disk.secret),
      write: (secret) => call('write', 'vault', () => void (disk.secret = secret)),
      clear: () => call('remove', 'vault', () => void (disk.secret = null)),
    };
    function killAfter(calls: number): void {
      callsLeft = calls;
      isKilled ||= calls === 0;
    }
    return { storage, vault, killAfter, isKilled: () => isKilled };
  }

  return disk;
}
