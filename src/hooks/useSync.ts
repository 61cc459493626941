import { useSyncExternalStore } from 'react';
import { useJournal } from './useJournal';
import { useSession } from './useSession';

export function useSync() {
  const { sync } = useSession();
  const status = useSyncExternalStore(sync.subscribe, sync.status);
  const pendingCount = useJournal((snapshot) => snapshot.pendingCount);
  const isBehind = pendingCount > 0 || status.progress !== null || status.lastSyncedAt === null;
  const isStuck = status.phase === 'offline' || status.phase === 'failed';
  // The routine check every few seconds isn't worth a flicker.
  const standing = isStuck ? status.phase : isBehind ? 'syncing' : 'idle';
  return { ...status, standing, pendingCount, syncNow: () => void sync.syncNow() };
}
