import { useTranslation } from 'react-i18next';
import type { Trade } from '@domain/trades/schema';
import { confirm } from '@/stores/overlayStore';
import { useCommit, useOfferUndo } from './useCommit';
import { useErrorToast } from './useErrorText';

/** Confirms, deletes and offers Undo. `leaveScreen` runs first, so that no screen renders the deleted trade. */
export function useDeleteTrade(leaveScreen: () => void | Promise<void>): (trade: Trade) => Promise<void> {
  const { t } = useTranslation();
  const commit = useCommit();
  const offerUndo = useOfferUndo();
  const showError = useErrorToast();

  return async (trade) => {
    const { ticker } = trade;
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { ticker }),
      message: t('detail.deleteBody'),
      confirmLabel: t('detail.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await leaveScreen();
    try {
      await commit.mutateAsync({ remove: [trade] });
      offerUndo(t('detail.deleted', { ticker }), { save: [trade] });
    } catch (error) {
      showError(error);
    }
  };
}
