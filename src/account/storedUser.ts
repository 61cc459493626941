import type { KeyValueStore, TokenVault } from '@/lib/ports';
import { credentialsSchema, type Credentials } from '@/services/auth';
import { parseJson } from '@/storage/json';
import { failWith } from '@/storage/storageError';
import { userSpace } from '@/storage/userSpace';

interface Stores {
  storage: KeyValueStore;
  vault: TokenVault;
}

/** Names the user who is being removed, so that a kill half-way can't leave part of a journal to be opened. */
const LEAVING_KEY = 'tickquill:leaving';

export async function readCredentials({ vault }: Stores): Promise<Credentials | null> {
  const secret = await vault.read().catch(failWith('read'));
  return credentialsSchema.safeParse(parseJson(secret)).data ?? null;
}

export function writeCredentials({ vault }: Stores, credentials: Credentials): Promise<void> {
  return vault.write(JSON.stringify(credentials)).catch(failWith('write'));
}

export function clearCredentials({ vault }: Stores): Promise<void> {
  return vault.clear().catch(failWith('write'));
}

/** Removes a user's session and all their data from this device. */
export async function removeUser(stores: Stores, userId: string): Promise<void> {
  const { storage } = stores;
  // Signing out is one way to free a full disk, so it goes ahead even if this can't be written.
  await storage.setItem(LEAVING_KEY, userId).catch(() => undefined);
  await clearCredentials(stores);
  const space = userSpace(storage, userId);
  await space.remove(await space.names());
  await storage.removeItem(LEAVING_KEY).catch(failWith('write'));
}

/** Finishes a removal that was cut short. It runs before any session is stored or opened. */
export async function finishRemoval(stores: Stores): Promise<void> {
  const userId = await stores.storage.getItem(LEAVING_KEY).catch(failWith('read'));
  if (userId) await removeUser(stores, userId);
}
