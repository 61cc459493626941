import { useTranslation } from 'react-i18next';
import { ApiError } from '@/services/apiError';
import { InvalidChangeError } from '@/storage/invalidChangeError';
import { StorageError } from '@/storage/storageError';
import { showToast } from '@/stores/overlayStore';

/** Words a failure for the user, in the theme's terms. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof ApiError) return t([`errors.${error.code}`, 'errors.unknown']);
    if (error instanceof InvalidChangeError) return error.message;
    return t(error instanceof StorageError ? 'errors.storage' : 'errors.unknown');
  };
}

/** For an action that has no place of its own to show a failure. */
export function useErrorToast(): (error: unknown) => void {
  const errorText = useErrorText();
  return (error) => showToast({ message: errorText(error), isError: true });
}
