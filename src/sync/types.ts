import type { Instant } from '@domain/time/zone';

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: () => void): () => void;
}

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  lastSyncedAt: Instant | null;
  /** In trades, while a sync takes more than one request. */
  progress: { direction: 'push' | 'pull'; done: number; total: number } | null;
}

export interface SyncEngine {
  /** Keeps its identity until it changes. */
  status(): SyncStatus;
  subscribe(listener: () => void): () => void;
  /** Pushes and pulls now, whatever the backoff. Resolves to whether it got through, and never rejects. */
  syncNow(): Promise<boolean>;
  /** The app came to the foreground or left it. */
  setActive(isActive: boolean): void;
  stop(): Promise<void>;
}
