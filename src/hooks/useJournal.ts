import { useMemo, useSyncExternalStore } from 'react';
import { applyFilter } from '@domain/insights/filter';
import { overviewOf } from '@domain/insights/overview';
import { openPositions } from '@domain/options/openPositions';
import { withinDays, type DayRange } from '@domain/time/periods';
import type { Day } from '@domain/time/zone';
import type { Journal, JournalEntry, JournalSnapshot } from '@/storage/types';
import { useClockStore } from '@/stores/clockStore';
import { useFilterStore } from '@/stores/filterStore';
import { useSession } from './useSession';

/** Follows something in the local copy. `read` must give the same value until that changes. */
export function useStored<T>(read: (journal: Journal) => T): T {
  const { journal } = useSession();
  return useSyncExternalStore(journal.subscribe, () => read(journal));
}

export function useJournal<T>(select: (snapshot: JournalSnapshot) => T): T {
  return useStored((journal) => select(journal.snapshot()));
}

export function useEntries(): readonly JournalEntry[] {
  return useJournal((snapshot) => snapshot.entries);
}

export function useEntry(tradeId: string): JournalEntry | undefined {
  return useStored((journal) => journal.entry(tradeId));
}

/** What matches the Journal's filter. */
export function useFilteredEntries(): readonly JournalEntry[] {
  const entries = useEntries();
  const filter = useFilterStore();
  return useMemo(() => applyFilter(entries, filter), [entries, filter]);
}

export function usePeriod({ from, to }: DayRange) {
  const all = useEntries();
  return useMemo(() => {
    const entries = withinDays(all, { from, to });
    return { entries, overview: overviewOf(entries) };
  }, [all, from, to]);
}

export function useOpenPositions() {
  const entries = useEntries();
  const now = useClockStore((clock) => clock.now);
  return useMemo(() => openPositions(entries, now.toISOString()), [entries, now]);
}

export function useToday(): Day {
  return useClockStore((clock) => clock.today);
}
