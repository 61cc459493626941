import { useTranslation } from 'react-i18next';
import type { Trade } from '@domain/trades/schema';
import { goBack } from '@/lib/navigation';
import { confirm } from '@/stores/overlayStore';
import { useCommit, useOfferUndo } from './useCommit';
import { useErrorToast } from './useErrorText';

/** Asks, deletes, leaves the trade's screen and offers to undo. */
export function useDeleteTrade(): (trade: Trade) => Promise<void> {
  const { t } = useTranslation();
  const commit = useCommit();
  const offerUndo = useOfferUndo();
  const onError = useErrorToast();

  return async (trade) => {
    const { ticker } = trade;
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { ticker }),
      message: t('detail.deleteBody'),
      confirmLabel: t('detail.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await commit.mutateAsync({ remove: [trade] }).then(() => {
      goBack();
      offerUndo(t('detail.deleted', { ticker }), { save: [trade] });
    }, onError);
  };
}
