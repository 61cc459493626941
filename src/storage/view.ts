import { shallow } from 'zustand/vanilla/shallow';
import type { XpEvent } from '@domain/progress/xp';
import { DEFAULT_SETTINGS } from '@domain/settings';
import type { Zone } from '@domain/time/zone';
import {
  currentVersion,
  newestCreatedFirst,
  PROFILE_ID,
  settingsAfter,
  type Contents,
  type Touched,
} from './contents';
import { createEntryList } from './entries';
import { isSameJson } from './json';
import { ONLY, type Edit } from './rows';
import type { JournalEntry, JournalSnapshot, OpenConflict } from './types';

/** Turns stored rows into what screens draw. */
export interface View {
  entry(tradeId: string): JournalEntry | undefined;
  openEntries(): readonly JournalEntry[];
  xpEvents(): readonly XpEvent[];
  /** Works out the edit's trade, if it has one. Throws if the edit can't be shown. */
  prepare(edit: Edit): void;
  /** Gives `before` itself when nothing that it shows has changed. */
  refresh(before: JournalSnapshot, touched: Touched): JournalSnapshot;
}

export function createView(contents: Contents, firstZone: Zone): View {
  let zone = firstZone;
  let list = createEntryList(zone);
  let xpEvents: readonly XpEvent[] | null = null;

  return {
    entry: (tradeId) => list.get(tradeId),
    openEntries: () => list.open(),
    xpEvents: () => (xpEvents ??= [...contents.tables.xpEvents.values()].sort(newestCreatedFirst)),

    prepare(edit) {
      if (edit.length !== 3 || !(edit[0] in contents.tables)) throw new TypeError('Not an edit');
      if (edit[0] === 'trades' && edit[2]) list.prepare(edit[2].trade);
      else if (edit[0] === 'outbox' && edit[2]?.entity === 'trade') list.prepare(edit[2].payload);
    },

    refresh(before, { tables: touchedTables, tradeIds }) {
      const { tables, pendingByEntity } = contents;
      if (touchedTables.has('xpEvents')) xpEvents = null;
      if (before.zone !== zone) {
        zone = before.zone;
        list = createEntryList(zone);
        for (const { trade } of before.entries) tradeIds.add(trade.id);
      }

      const conflicts = unlessSame(before.conflicts, getOpenConflicts(contents), isSameConflicts);
      if (conflicts !== before.conflicts) {
        for (const conflict of [...before.conflicts, ...conflicts]) tradeIds.add(tradeIdOf(conflict));
      }
      const settings = settingsAfter(contents, pendingByEntity.get(PROFILE_ID) ?? []);

      const after: JournalSnapshot = {
        status: 'ready',
        entries: list.update(contents, tradeIds, new Set(conflicts.map(tradeIdOf))),
        conflicts,
        reviews: touchedTables.has('reviews')
          ? [...tables.reviews.values()].sort(newestCreatedFirst)
          : before.reviews,
        settings: unlessSame(before.settings, settings, isSameJson),
        credits: unlessSame(before.credits, tables.profile.get(ONLY)?.credits ?? null, isSameJson),
        xp: contents.xp,
        journalDays:
          touchedTables.has('journalDays') || before.status !== 'ready'
            ? unlessSame(before.journalDays, [...tables.journalDays.keys()].sort(), isSameJson)
            : before.journalDays,
        pendingCount: contents.itemsByAction.size,
        zone,
      };
      return unlessSame(before, after, shallow);
    },
  };
}

export function emptySnapshot(zone: Zone): JournalSnapshot {
  return {
    status: 'loading',
    entries: [],
    conflicts: [],
    reviews: [],
    settings: DEFAULT_SETTINGS,
    credits: null,
    xp: 0,
    journalDays: [],
    pendingCount: 0,
    zone,
  };
}

/** Newest first. Excludes conflicts whose resolution is pending in the outbox. */
function getOpenConflicts(contents: Contents): OpenConflict[] {
  return [...contents.tables.conflicts]
    .map(([id, loser]) => ({ id, ...loser }))
    .sort(newestCreatedFirst)
    .flatMap(({ id, trade, deleted }) => {
      const current = currentVersion(contents, trade.id);
      if (!current || contents.pendingByEntity.has(id)) return [];
      return { id, current: { trade: current.trade, deleted: current.deleted }, other: { trade, deleted } };
    });
}

function unlessSame<T>(before: T, after: T, isSame: (a: T, b: T) => boolean): T {
  return isSame(before, after) ? before : after;
}

function isSameConflicts(a: readonly OpenConflict[], b: readonly OpenConflict[]): boolean {
  const partsOf = ({ id, current }: OpenConflict) => [id, current.trade, current.deleted];
  return shallow(a.flatMap(partsOf), b.flatMap(partsOf));
}

function tradeIdOf({ current }: OpenConflict): string {
  return current.trade.id;
}
