import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { applyFilter } from '@domain/insights/filter';
import { overviewOf, type Overview } from '@domain/insights/overview';
import { openPositions } from '@domain/options/openPositions';
import { withinDays, type DayRange } from '@domain/time/periods';
import type { Day } from '@domain/time/zone';
import type { Journal, JournalEntry, JournalSnapshot } from '@/storage/types';
import { useClockStore } from '@/stores/clockStore';
import { useFilterStore } from '@/stores/filterStore';
import { useSession } from './useSession';

/**
 * Subscribes to a value in the local copy. `read` must return the same reference until the value changes.
 * A screen without focus updates when it regains it, so that a save renders only the visible screen.
 */
export function useJournalValue<T>(read: (journal: Journal) => T): T {
  const { journal } = useSession();
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const unsubscribe = journal.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [journal, navigation],
  );

  return useSyncExternalStore(subscribe, () => read(journal));
}

export function useJournal<T>(select: (snapshot: JournalSnapshot) => T): T {
  return useJournalValue((journal) => select(journal.snapshot()));
}

export function useEntries(): readonly JournalEntry[] {
  return useJournal((snapshot) => snapshot.entries);
}

export function useEntry(tradeId: string): JournalEntry | undefined {
  return useJournalValue((journal) => journal.entry(tradeId));
}

/** What matches the Journal's filter. */
export function useFilteredEntries(): readonly JournalEntry[] {
  const entries = useEntries();
  const filter = useFilterStore();
  return useMemo(() => applyFilter(entries, filter), [entries, filter]);
}

export interface PeriodData {
  range: DayRange;
  entries: readonly JournalEntry[];
  overview: Overview<JournalEntry>;
}

export function usePeriod({ from, to }: DayRange): PeriodData {
  const allEntries = useEntries();
  return useMemo(() => {
    const range = { from, to };
    const entries = withinDays(allEntries, range);
    return { range, entries, overview: overviewOf(entries) };
  }, [allEntries, from, to]);
}

export function useOpenPositions() {
  const entries = useEntries();
  const now = useClockStore((clock) => clock.now);
  return useMemo(() => openPositions(entries, now.toISOString()), [entries, now]);
}

export function useToday(): Day {
  return useClockStore((clock) => clock.today);
}
