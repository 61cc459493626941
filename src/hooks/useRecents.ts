import { recentsOf, type Recents } from '@domain/insights/recents';
import { useEntries } from './useJournal';

export function useRecents(): Recents {
  return recentsOf(useEntries());
}
