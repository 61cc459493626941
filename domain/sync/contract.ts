import { z } from 'zod';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import type { XpEvent } from '../progress/xp';
import type { Settings } from '../settings';
import type { Day, Instant } from '../time/zone';
import type { DerivedFields } from '../trades/result';
import type { Trade } from '../trades/schema';

/** What a device can push. The server checks each payload by itself, so one bad item holds up no other. */
export type Change =
  /** A delete carries the trade too, so that its source keys outlive it. */
  | { entity: 'trade'; op: 'upsert' | 'delete'; payload: Trade & { baseRevision: string | null } }
  /** Settles the conflict named by `entityId`. */
  | { entity: 'conflict'; op: 'delete'; payload: null }
  /** Only the settings that changed; each takes its newest value. */
  | { entity: 'profile'; op: 'upsert'; payload: Partial<Settings> & { updatedAt: Instant } }
  /** Adds the date in `entityId` to the set that streaks come from. */
  | { entity: 'journalDay'; op: 'upsert'; payload: null }
  /** The server derives the id and the amount, and awards `analysis` only by itself. */
  | { entity: 'xpEvent'; op: 'upsert'; payload: Pick<XpEvent, 'reason' | 'cause' | 'createdAt'> };

export type PushItem = Change & {
  id: string;
  entityId: string;
  /** Items of one push that share a group apply together or not at all. */
  group?: string;
};

const receivedItemSchema = z.object({
  id: idSchema,
  entity: z.string().max(64),
  entityId: z.string().max(64).toLowerCase(),
  op: z.string().max(64),
  payload: z.unknown().optional(),
  group: idSchema.nullish(),
});

/** A pushed item whose payload hasn't been checked yet. */
export type ReceivedItem = z.output<typeof receivedItemSchema>;

export const pushRequestSchema = z.object({
  // Counted before they are read, so that a huge list is refused at once.
  items: z
    .array(z.unknown())
    .max(LIMITS.itemsPerPush, `A push holds at most ${LIMITS.itemsPerPush} items`)
    .pipe(z.array(receivedItemSchema)),
});

export interface PushResult {
  id: string;
  status: 'applied' | 'conflict' | 'rejected';
  message?: string;
}

export interface PulledTrade extends Trade, DerivedFields {
  deleted: boolean;
  /** The id of the outbox item that wrote this version. */
  revision: string;
  /** Analyses made up to then are gone, even if the trade has since been restored. */
  lastDeletedAt: Instant | null;
}

export interface Conflict {
  /** The revision of the version that lost. */
  id: string;
  tradeId: string;
  /** The version that lost; null once the conflict is settled. */
  version: (Trade & { deleted: boolean }) | null;
  createdAt: Instant;
}

export type JobStatus = 'pending' | 'done' | 'failed';

export interface Analysis {
  id: string;
  tradeId: string;
  status: JobStatus;
  /** Null, like `model`, until it is done. */
  score: number | null;
  strengths: string[];
  weaknesses: string[];
  suggestions: string[];
  model: string | null;
  executionsHash: string;
  createdAt: Instant;
}

export interface Review {
  id: string;
  period: 'week' | 'month';
  periodStart: Day;
  /** Of the latest attempt. A failed one keeps the earlier summary. */
  status: JobStatus;
  aiSummary: string | null;
  model: string | null;
  createdAt: Instant;
}

export interface Profile extends Settings {
  id: string;
  createdAt: Instant;
  xp: number;
  level: number;
  currentStreak: number;
  longestStreak: number;
  lastJournalDate: Day | null;
  creditBalance: number;
  creditsRefreshedAt: Instant;
}

export interface PullPage {
  trades: PulledTrade[];
  analyses: Analysis[];
  reviews: Review[];
  xpEvents: XpEvent[];
  conflicts: Conflict[];
  journalDays: Day[];
  profile: Profile;
  /** The next `since`. */
  cursor: Instant;
  hasMore: boolean;
  /** Trades in the pages after this one, for a progress bar. */
  remainingTrades: number;
}

/** What `POST /trades/{id}/analyze` answers. `balance` is what is left afterwards. */
export interface AnalyzeReply extends Pick<Analysis, 'id' | 'strengths' | 'weaknesses' | 'suggestions'> {
  score: number;
  model: string;
  balance: number;
}

export interface SummaryReply {
  summary: string;
  model: string;
  balance: number;
}

export type ErrorCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'unauthorized'
  | 'not_found'
  | 'too_large'
  | 'rate_limited'
  | 'trade_open'
  | 'empty_period'
  | 'insufficient_credits'
  | 'ai_invalid_output'
  | 'ai_timeout'
  | 'ai_unavailable'
  | 'mail_unavailable'
  | 'unavailable'
  | 'internal';

export interface ErrorBody {
  error: { code: ErrorCode; message: string };
}
