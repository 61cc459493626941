import type { Journal } from '@/storage/types';
import { instantSchema } from '@domain/time/schema';
import type { Instant } from '@domain/time/zone';
import type { SyncEngine } from './types';

// The time is only shown, so a failure to read or write it stops nothing.
const NAME = 'lastSyncedAt';

export async function readLastSync(journal: Journal): Promise<Instant | null> {
  const stored = await journal.readLocal(NAME).catch(() => null);
  return instantSchema.safeParse(stored).data ?? null;
}

/** To the minute, which spares three of every four idle syncs their only write. */
export function rememberLastSync(journal: Journal, sync: SyncEngine): void {
  const minuteOfLastSync = () => sync.status().lastSyncedAt?.slice(0, 16);
  let storedMinute = minuteOfLastSync();
  sync.subscribe(() => {
    if (minuteOfLastSync() === storedMinute) return;
    storedMinute = minuteOfLastSync();
    journal.writeLocal(NAME, sync.status().lastSyncedAt).catch(() => undefined);
  });
}
