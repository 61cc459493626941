import { useMutation } from '@tanstack/react-query';
import type { Journal, OpenConflict } from '@/storage/types';
import { useErrorToast } from './useErrorText';
import { useJournal } from './useJournal';
import { useSession } from './useSession';

export function useConflicts(tradeId?: string): OpenConflict[] {
  return useJournal((snapshot) => snapshot.conflicts).filter(
    ({ current }) => !tradeId || current.trade.id === tradeId,
  );
}

export function useSettleConflict(conflictId: string, onSuccess: () => void) {
  const { journal } = useSession();
  return useMutation({
    mutationFn: (keep: Parameters<Journal['settleConflict']>[1]) => journal.settleConflict(conflictId, keep),
    onSuccess,
    onError: useErrorToast(),
  });
}
