import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/overlayStore';
import { useErrorToast } from './useErrorText';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

export function useRequestCode() {
  const { account } = useRuntime();
  return useMutation({ mutationFn: (email: string) => account.requestCode(email) });
}

export function useSignIn(email: string) {
  const { account } = useRuntime();
  return useMutation({ mutationFn: (code: string) => account.signIn(email, code) });
}

/** Sends what is pending first, and asks before discarding what couldn't be sent. */
export function useSignOut() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const { journal } = useSession();
  return useMutation({
    async mutationFn() {
      if ((await account.signOut()) === 'signedOut') return;
      const isConfirmed = await confirm({
        title: t('settings.unsyncedTitle', { count: Math.max(journal.snapshot().pendingCount, 1) }),
        message: t('settings.unsyncedBody'),
        confirmLabel: t('settings.discardAndSignOut'),
        cancelLabel: t('settings.staySignedIn'),
        isDestructive: true,
      });
      if (isConfirmed) await account.signOut({ discard: true });
    },
    onError: useErrorToast(),
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await confirm({
        title: t('settings.deleteTitle'),
        message: t('settings.deleteBody'),
        confirmLabel: t('settings.deleteConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) await account.deleteAccount();
    },
    onError: useErrorToast(),
  });
}
