import { randomUUID } from 'node:crypto';
import { openLocalCopy, type LocalCopy } from '@/storage/localCopy';
import { DEFAULT_SETTINGS } from '@domain/settings';
import type { Analysis, PulledTrade, PullPage, PushResult } from '@domain/sync/contract';
import { namedZone } from '@domain/time/zone';
import { derivedFields } from '@domain/trades/result';
import type { Trade } from '@domain/trades/schema';
import { createDisk, type Disk } from './deviceDisk';
import { close, leg, open, trade } from './trades';

// A local copy with no server: a test plays the server's part through `replica`.

export const USER_ID = '11111111-1111-4111-8111-111111111111';

/** A Wednesday. */
export const NOW = '2026-04-15T12:00:00.000Z';

const UTC = namedZone('UTC');

export type TestCopy = Awaited<ReturnType<typeof openCopy>>;

/** Opens as the app does, so with a summary on the disk the journal is still loading. */
export async function openCopy(disk: Disk = createDisk(), startAt = NOW, userId = USER_ID) {
  const run = disk.launch();
  const time = { ms: Date.parse(startAt) };
  const reports: unknown[] = [];
  const copy = await openLocalCopy({
    storage: run.storage,
    userId,
    crashes: { report: (error) => reports.push(error) },
    zone: UTC,
    newId: randomUUID,
    now: () => new Date(time.ms++),
  });
  return { ...copy, disk, run, time, reports, outbox: () => [...copy.replica.outbox()] };
}

/** Kills the app and starts it again, fully loaded. */
export async function restarted({ run, disk, time }: TestCopy): Promise<TestCopy> {
  run.killAfter(0);
  const copy = await openCopy(disk, new Date(time.ms).toISOString());
  await copy.journal.load();
  return copy;
}

/** Everything that a copy holds, for comparing two of them. */
export function stateOf({ journal, replica }: LocalCopy) {
  const { zone, ...snapshot } = journal.snapshot();
  return {
    ...snapshot,
    versions: journal.versions().sort((a, b) => a.trade.id.localeCompare(b.trade.id)),
    analyses: snapshot.entries.map((entry) => journal.analyses(entry.trade.id)),
    xpEvents: journal.xpEvents(),
    outbox: [...replica.outbox()],
    cursor: replica.cursor(),
  };
}

export function answerAll({ replica }: LocalCopy, status: PushResult['status'] = 'applied'): Promise<void> {
  return replica.recordResults([...replica.outbox()].map(({ id }) => ({ id, status })));
}

/** The trade as the journal shows it, which is what an edit starts from. */
export function shown({ journal }: Pick<LocalCopy, 'journal'>, { id }: Pick<Trade, 'id'>): Trade {
  const entry = journal.entry(id);
  if (!entry) throw new Error(`The journal doesn't show ${id}`);
  return entry.trade;
}

export const openTrade = (more: Partial<Trade> = {}) => trade([leg('buy stock', open(100, 50))], more);

/** It makes 498. */
export const closedTrade = (more: Partial<Trade> = {}, executedAt?: string) =>
  trade([leg('buy stock', open(100, 50), close(100, 55, { fees: '2', executedAt }))], more);

export function pulled(content: Trade, more: Partial<PulledTrade> = {}): PulledTrade {
  const row = { deleted: false, revision: randomUUID(), lastDeletedAt: null };
  return { ...content, ...derivedFields(content), ...row, ...more };
}

export function analysisOf({ id }: Trade, more: Partial<Analysis> = {}): Analysis {
  return {
    id: randomUUID(),
    tradeId: id,
    status: 'done',
    score: 80,
    strengths: ['Took the profit at the target'],
    weaknesses: [],
    suggestions: [],
    model: 'test',
    executionsHash: 'hash',
    createdAt: '2026-04-10T00:00:00.000Z',
    ...more,
  };
}

export function page(rows: Partial<PullPage> = {}): PullPage {
  const progress = { xp: 0, level: 1, currentStreak: 0, longestStreak: 0, lastJournalDate: null };
  const credits = { creditBalance: 10, creditsRefreshedAt: NOW };
  return {
    trades: [],
    analyses: [],
    reviews: [],
    xpEvents: [],
    conflicts: [],
    journalDays: [],
    profile: { id: USER_ID, createdAt: NOW, ...DEFAULT_SETTINGS, ...progress, ...credits },
    cursor: NOW,
    hasMore: false,
    remainingTrades: 0,
    ...rows,
  };
}
