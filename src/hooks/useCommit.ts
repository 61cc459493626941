import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { TradeChanges } from '@/storage/types';
import { showToast } from '@/stores/overlayStore';
import { useErrorToast } from './useErrorText';
import { useCelebrate } from './useProgress';
import { useSession } from './useSession';

/** Stores a user's change to trades, and celebrates the XP that it earns. */
export function useCommit() {
  const { journal } = useSession();
  const celebrate = useCelebrate();
  return useMutation({
    mutationFn: (changes: TradeChanges) => journal.commit(changes),
    // An earlier offer to undo would now take this change back as well.
    onMutate: () => showToast(null),
    onSuccess: celebrate,
  });
}

/** Says what was just done, with a button that stores `reversal`. */
export function useOfferUndo(): (message: string, reversal: TradeChanges) => void {
  const { t } = useTranslation();
  const { journal } = useSession();
  const onError = useErrorToast();
  return (message, reversal) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => void journal.commit(reversal).catch(onError) },
    });
}
