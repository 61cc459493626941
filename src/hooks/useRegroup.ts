import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { revertRegrouping, type RegroupChanges } from '@domain/trades/regroup';
import type { Trade } from '@domain/trades/schema';
import { confirm } from '@/stores/overlayStore';
import { useCommit, useOfferUndo } from './useCommit';
import { useErrorToast } from './useErrorText';
import { useSession } from './useSession';

export type RegroupMode = 'merge' | 'split';

/** Saves a merge or a split after confirming whatever it discards, then returns to the trade and offers undo. */
export function useRegroup(mode: RegroupMode) {
  const { t } = useTranslation();
  const { journal } = useSession();
  const commit = useCommit();
  const offerUndo = useOfferUndo();
  const onError = useErrorToast();

  function getWarnings(originals: readonly Trade[], { save, remove }: RegroupChanges): string[] {
    const warnings: string[] = [];
    if (originals.some(hasPlan) && !save.some(hasPlan)) warnings.push(t('transfer.regroup.planCleared'));
    if (remove.some(({ id }) => journal.analyses(id).length > 0))
      warnings.push(t('transfer.regroup.analysesLost'));
    return warnings;
  }

  async function saveRegrouping(originals: readonly Trade[], changes: RegroupChanges): Promise<void> {
    const warnings = getWarnings(originals, changes);
    if (warnings.length > 0) {
      const isConfirmed = await confirm({
        title: t(`transfer.regroup.confirmTitle.${mode}`),
        message: warnings.join(' '),
        confirmLabel: t(`transfer.regroup.${mode}`),
      });
      if (!isConfirmed) return;
    }
    await commit.mutateAsync(changes).then(() => {
      router.dismissTo(`/trade/${changes.save[0].id}`);
      offerUndo(t(`transfer.regroup.done.${mode}`), revertRegrouping(originals, changes));
    }, onError);
  }

  return { saveRegrouping, isSaving: commit.isPending };
}

function hasPlan({ plannedStop, plannedTarget }: Trade): boolean {
  return plannedStop !== null || plannedTarget !== null;
}
