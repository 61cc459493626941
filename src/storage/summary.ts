import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { CrashReporter } from '@/lib/ports';
import { settingsSchema } from '@domain/settings';
import { periodAround } from '@domain/time/periods';
import type { Day, Zone } from '@domain/time/zone';
import { newestFirst, toEntry } from '@domain/trades/entry';
import type { Trade } from '@domain/trades/schema';
import { StorageError } from './storageError';
import type { JournalEntry, JournalSnapshot } from './types';
import type { UserSpace } from './userSpace';
import { emptySnapshot } from './view';

/** What the first screen needs, kept apart so that it can be drawn before the journal is parsed. */
export interface SummaryStore {
  /** Null when there is none to trust; the journal is then loaded first. */
  read(zone: Zone): Promise<JournalSnapshot | null>;
  /** Never rejects, since nothing is lost without a summary. */
  write(snapshot: JournalSnapshot, today: Day): Promise<void>;
}

/** Two values, so that a sync which only clears a pending mark doesn't write the trades again. */
const FIGURES = 'summary:figures';
const LISTS = 'summary:lists';

const RECENT_CLOSED = 5;
const MAX_LISTS_SIZE = 120_000;

const figuresSchema = z.object({
  settings: settingsSchema,
  credits: z.object({ balance: z.int(), refreshedAt: z.string() }).nullable(),
  xp: z.int(),
  pendingCount: z.int(),
  marks: z.array(
    z.tuple([
      z.string(),
      z.int().nullable(),
      z.enum(['synced', 'pending', 'conflict']),
      z.string().nullable(),
    ]),
  ),
});

const listsSchema = z.object({ journalDays: z.array(z.string()), trades: z.array(z.custom<Trade>()) });

export function createSummaryStore(space: UserSpace, crashes: CrashReporter): SummaryStore {
  const stored = new Map<string, string | null | undefined>();
  let lists: { sources: unknown[]; text: string; count: number } | null = null;

  async function put(name: string, text: string | null): Promise<void> {
    if (stored.get(name) === text) return;
    stored.delete(name);
    await (text === null ? space.remove([name]) : space.write(name, text));
    stored.set(name, text);
  }

  async function write(snapshot: JournalSnapshot, today: Day): Promise<void> {
    const { settings, credits, xp, pendingCount, journalDays } = snapshot;
    const { needed, olderOpen } = dashboardEntries(snapshot.entries, today);
    const entries = [...needed, ...olderOpen];

    const sources = [journalDays, ...entries.map(({ trade }) => trade)];
    if (!lists || !shallow(lists.sources, sources))
      lists = { sources, ...listsThatFit(journalDays, entries) };
    // Part of a week would show wrong totals, which is worse than a slower start.
    if (lists.count < needed.length) return put(FIGURES, null);

    const marks = entries
      .slice(0, lists.count)
      .map(({ trade, score, syncState, rejection }) => [trade.id, score, syncState, rejection]);
    await put(LISTS, lists.text);
    await put(FIGURES, JSON.stringify({ settings, credits, xp, pendingCount, marks }));
  }

  return {
    async read(zone) {
      try {
        const [figuresText, listsText] = await space.readMany([FIGURES, LISTS]);
        stored.set(FIGURES, figuresText).set(LISTS, listsText);
        return figuresText && listsText ? toSnapshot(figuresText, listsText, zone) : null;
      } catch {
        crashes.report(new StorageError('damaged'), 'storage');
        return null;
      }
    },
    write: (snapshot, today) => write(snapshot, today).catch(() => put(FIGURES, null).catch(() => undefined)),
  };
}

/** The same entries, on the days that they fall on in another zone. */
export function inZone(entries: readonly JournalEntry[], zone: Zone): JournalEntry[] {
  return entries.map((entry) => ({ ...entry, ...toEntry(entry.trade, zone, entry.score) })).sort(newestFirst);
}

function dashboardEntries(entries: readonly JournalEntry[], today: Day) {
  const monday = periodAround('week', today).from;
  const needed: JournalEntry[] = [];
  const olderOpen: JournalEntry[] = [];
  let closedSeen = 0;
  entries.forEach((entry) => {
    const isOpen = entry.result.closed === null;
    if ((!isOpen && closedSeen++ < RECENT_CLOSED) || entry.day >= monday) needed.push(entry);
    else if (isOpen) olderOpen.push(entry);
  });
  return { needed, olderOpen };
}

function listsThatFit(journalDays: readonly Day[], entries: readonly JournalEntry[]) {
  const days = JSON.stringify(journalDays);
  const trades: string[] = [];
  let size = days.length;
  for (const { trade } of entries) {
    const text = JSON.stringify(trade);
    size += text.length;
    if (size > MAX_LISTS_SIZE) break;
    trades.push(text);
  }
  return { text: `{"journalDays":${days},"trades":[${trades.join()}]}`, count: trades.length };
}

function toSnapshot(figuresText: string, listsText: string, zone: Zone): JournalSnapshot | null {
  const { marks, ...figures } = figuresSchema.parse(JSON.parse(figuresText));
  const { journalDays, trades } = listsSchema.parse(JSON.parse(listsText));
  const entries = marks.flatMap(([id, score, syncState, rejection], index) => {
    const trade = trades[index];
    return trade?.id === id ? { ...toEntry(trade, zone, score), syncState, rejection } : [];
  });
  // The two values differ when the app was killed between them.
  if (entries.length !== marks.length || entries.length !== trades.length) return null;
  return { ...emptySnapshot(zone), ...figures, journalDays, entries: entries.sort(newestFirst) };
}
