import type { AxiosAdapter } from 'axios';
import type { CrashReporter, KeyValueStore, TokenVault } from '@/lib/ports';
import type { AiOptions } from '@/services/ai';
import type { Journal } from '@/storage/types';
import type { Clock } from '@/sync/clock';
import type { Connectivity, SyncEngine } from '@/sync/types';
import type { NewId } from '@domain/ids';
import type { AnalyzeReply, Review, SummaryReply } from '@domain/sync/contract';
import type { Day } from '@domain/time/zone';

export interface AccountOptions {
  apiUrl: string;
  storage: KeyValueStore;
  vault: TokenVault;
  crashes: CrashReporter;
  connectivity: Connectivity;
  newId: NewId;
  clock?: Clock;
  adapter?: AxiosAdapter;
}

/** Everything that belongs to the signed-in user. */
export interface Session {
  userId: string;
  journal: Journal;
  sync: SyncEngine;
  /** Like `summarize`, it sends pending changes first and pulls afterwards, whatever the outcome. */
  analyze(tradeId: string, options: AiOptions): Promise<AnalyzeReply>;
  summarize(period: Review['period'], start: Day, options: AiOptions): Promise<SummaryReply>;
}

export type SignOutNotice = 'sessionEnded' | 'accountDeleted' | null;

export type AccountState =
  | { phase: 'starting' }
  /** Storage can't be read, or a newer release wrote it. `restore` tries again. */
  | { phase: 'failed'; reason: 'storage' | 'newerFormat' }
  | { phase: 'signedOut'; notice: SignOutNotice }
  | { phase: 'signedIn'; session: Session };

/** Who is signed in on this device. A call rejects with an `ApiError` or a `StorageError`. */
export interface Account {
  /** Keeps its identity until it changes. */
  state(): AccountState;
  subscribe(listener: () => void): () => void;
  /** Opens the session in the vault, with no connection. It never rejects, and does nothing once started. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /**
   * Sends what is pending, then removes the user's data from this device. When something is left unsent it
   * resolves to `unsynced` and stays signed in, unless told to discard it.
   */
  signOut(options?: { discard?: boolean }): Promise<'signedOut' | 'unsynced'>;
  deleteAccount(): Promise<void>;
}
