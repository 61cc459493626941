import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/overlayStore';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    confirm({
      title: t('form.discardTitle'),
      message: t('form.discardBody'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before a screen with changes is left by any route. Returns how to lift the guard after a save. */
export function useLeaveGuard(hasChanges: boolean, onDiscard: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLifted.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
