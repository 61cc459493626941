import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { CrashReporter } from '@/lib/ports';
import { RECENT_TRADE_COUNT } from '@domain/insights/recents';
import { settingsSchema } from '@domain/settings';
import { periodAround } from '@domain/time/periods';
import type { Day, Zone } from '@domain/time/zone';
import { newestFirst, toEntry } from '@domain/trades/entry';
import { StorageError } from './storageError';
import type { JournalEntry, JournalSnapshot } from './types';
import type { UserSpace } from './userSpace';
import { emptySnapshot } from './view';

/** What the first screen needs, kept apart so that it can be drawn before the journal is parsed. */
export interface SummaryStore {
  /** Null when there is none to trust; the journal is then loaded first. */
  read(zone: Zone): Promise<JournalSnapshot | null>;
  /** Never rejects, since nothing is lost without a summary. */
  write(snapshot: JournalSnapshot, open: readonly JournalEntry[], today: Day): Promise<void>;
}

type StoredEntry = Omit<JournalEntry, 'result' | 'day'>;

/** Removed before any other part changes and written last, so the parts agree whenever it exists. */
const FIGURES = 'summary:figures';
const DAYS = 'summary:days';
/** By the first digit of the trade's id, so that a save writes a sixteenth of the week again. */
const LISTS = [...'0123456789abcdef'].map((digit) => `summary:trades:${digit}`);

const MAX_OPEN = 200;
const MAX_LIST_SIZE = 100_000;

const figuresSchema = z.object({
  settings: settingsSchema,
  credits: z.object({ balance: z.int(), refreshedAt: z.string() }).nullable(),
  xp: z.int(),
  pendingCount: z.int(),
});

export function createSummaryStore(space: UserSpace, crashes: CrashReporter): SummaryStore {
  const stored = new Map<string, string | null>();
  const lists = new Map<string, { entries: JournalEntry[]; kept: number }>();

  async function put(name: string, text: string | null): Promise<void> {
    if (stored.get(name) === text) return;
    if (name !== FIGURES) await put(FIGURES, null);
    stored.delete(name);
    await (text === null ? space.remove([name]) : space.write(name, text));
    stored.set(name, text);
  }

  const write: SummaryStore['write'] = async (snapshot, open, today) => {
    const { settings, credits, xp, pendingCount, journalDays } = snapshot;
    const needed = getRequiredEntries(snapshot.entries, today);
    const byList = LISTS.map((name) => ({ name, entries: [] as JournalEntry[] }));
    for (const entry of new Set([...needed, ...open.slice(0, MAX_OPEN)])) {
      byList[parseInt(entry.trade.id.charAt(0), 16)]?.entries.push(entry);
    }

    for (const { name, entries } of byList) {
      let list = lists.get(name);
      if (!list || !shallow(list.entries, entries)) {
        const lines = linesThatFit(entries);
        list = { entries, kept: lines.length };
        lists.delete(name);
        await put(name, lines.length > 0 ? `[${lines.join()}]` : null);
        lists.set(name, list);
      }
      // Part of a week would show wrong totals, which is worse than a slower start.
      const firstLeftOut = entries[list.kept];
      if (firstLeftOut && needed.has(firstLeftOut)) return put(FIGURES, null);
    }
    await put(DAYS, JSON.stringify(journalDays));
    await put(FIGURES, JSON.stringify({ settings, credits, xp, pendingCount }));
  };

  async function read(zone: Zone): Promise<JournalSnapshot | null> {
    const names = [FIGURES, DAYS, ...LISTS];
    const texts = await space.readMany(names);
    names.forEach((name, index) => stored.set(name, texts[index] ?? null));
    if (stored.get(FIGURES) === null) return null;

    const [figures, days, ...entries] = texts.map((text): unknown => JSON.parse(text ?? '[]'));
    return {
      ...emptySnapshot(zone),
      ...figuresSchema.parse(figures),
      journalDays: z.array(z.string()).parse(days),
      entries: inZone(entries.flat() as StoredEntry[], zone),
    };
  }

  return {
    read: (zone) =>
      read(zone).catch(() => {
        crashes.report(new StorageError('damaged'), 'storage');
        return null;
      }),
    write: (...given) => write(...given).catch(() => put(FIGURES, null).catch(() => undefined)),
  };
}

/** Works out the entries' results and the days that they fall on in a zone, and orders them. */
export function inZone(entries: readonly StoredEntry[], zone: Zone): JournalEntry[] {
  return entries.map((entry) => ({ ...entry, ...toEntry(entry.trade, zone, entry.score) })).sort(newestFirst);
}

function getRequiredEntries(entries: readonly JournalEntry[], today: Day): Set<JournalEntry> {
  const monday = periodAround('week', today).from;
  const found = new Set<JournalEntry>();
  let closedCount = 0;
  for (const entry of entries) {
    if (entry.day < monday && closedCount >= RECENT_TRADE_COUNT) break;
    if (entry.result.closed) closedCount++;
    if (entry.result.closed || entry.day >= monday) found.add(entry);
  }
  return found;
}

function linesThatFit(entries: readonly JournalEntry[]): string[] {
  const lines: string[] = [];
  let size = 0;
  for (const { result, day, ...entry } of entries) {
    const line = JSON.stringify(entry);
    size += line.length;
    if (size > MAX_LIST_SIZE) break;
    lines.push(line);
  }
  return lines;
}
