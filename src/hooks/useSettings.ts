import { useMutation } from '@tanstack/react-query';
import type { Settings } from '@domain/settings';
import { useErrorToast } from './useErrorText';
import { useJournal } from './useJournal';
import { useSession } from './useSession';

export function useSettings() {
  const { journal } = useSession();
  const { mutate } = useMutation({
    mutationFn: (changed: Partial<Settings>) => journal.changeSettings(changed),
    onError: useErrorToast(),
  });
  return { settings: useJournal((snapshot) => snapshot.settings), change: mutate };
}
