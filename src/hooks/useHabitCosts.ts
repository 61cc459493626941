import { useEffect, useState } from 'react';
import { calculateHabitCostsAsync, type HabitCost } from '@domain/insights/habits';
import type { Entry } from '@domain/trades/entry';
import { useEntries } from './useJournal';

/** Null while the costs for `entries` are being calculated. */
export function useHabitCosts(entries: readonly Entry[]): HabitCost[] | null {
  const journal = useEntries();
  const [result, setResult] = useState<{ entries: readonly Entry[]; costs: HabitCost[] }>();

  useEffect(() => {
    let isStale = false;
    void calculateHabitCostsAsync(entries, journal).then((costs) => {
      if (!isStale) setResult({ entries, costs });
    });
    return () => {
      isStale = true;
    };
  }, [entries, journal]);

  return result?.entries === entries ? result.costs : null;
}
