import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { TradeChanges } from '@/storage/types';
import { showToast } from '@/stores/overlayStore';
import { useErrorToast } from './useErrorText';
import { useCelebrate } from './useProgress';
import { useSession } from './useSession';

/**
 * Stores a user's change to trades and shows the XP that it earns.
 * `onCommitted` also runs when the change unmounts the caller, unlike a callback passed to `mutate`.
 */
export function useCommit(onCommitted?: () => void) {
  const { journal } = useSession();
  const showXpReward = useCelebrate();
  return useMutation({
    mutationFn: (changes: TradeChanges) => journal.commit(changes),
    // The Undo button of an earlier toast would revert this change too.
    onMutate: () => showToast(null),
    onSuccess(xpEvents) {
      showXpReward(xpEvents);
      onCommitted?.();
    },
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
