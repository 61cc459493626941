import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '@/sync/types';
import { useJournal } from './useJournal';
import { useSession } from './useSession';

export function useSync() {
  const { sync } = useSession();
  const status = useSyncExternalStore(sync.subscribe, sync.status);
  const pendingCount = useJournal((snapshot) => snapshot.pendingCount);
  return { ...status, pendingCount, displayPhase: getDisplayPhase(status, pendingCount) };
}

export function useSyncNow() {
  const { sync } = useSession();
  return useMutation({ mutationFn: () => sync.syncNow() });
}

/** A periodic pull with nothing to transfer is displayed as `idle`, so that the icon doesn't flicker. */
function getDisplayPhase(status: SyncStatus, pendingCount: number): SyncStatus['phase'] {
  if (status.phase === 'offline' || status.phase === 'failed') return status.phase;
  const isUpToDate = pendingCount === 0 && status.progress === null && status.lastSyncedAt !== null;
  return isUpToDate ? 'idle' : 'syncing';
}
