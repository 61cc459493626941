import { create } from 'zustand';
import { NO_FILTER, type JournalFilter } from '@domain/insights/filter';

/** The Journal's filter. */
export const useFilterStore = create<JournalFilter>(() => NO_FILTER);

export function changeFilter(changed: Partial<JournalFilter>): void {
  useFilterStore.setState(changed);
}

export function clearFilter(): void {
  useFilterStore.setState(NO_FILTER, true);
}
