import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/hooks/useJournal';
import { useSession } from '@/hooks/useSession';
import { Button } from './Button';
import { Loading, Placeholder } from './Placeholder';

/** Shows its children once the whole journal is in memory, so that no figure is drawn from a part of it. */
export function JournalGate({ children }: { children?: ReactNode }) {
  const { journal } = useSession();
  const status = useJournal((snapshot) => snapshot.status);
  if (status === 'loading') return <Loading />;
  // A failure shows through the status, so the rejection has nothing to add.
  return status === 'failed' ? (
    <LoadFailure onRetry={() => void journal.load().catch(() => undefined)} />
  ) : (
    children
  );
}

export function LoadFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Placeholder
      icon="error"
      tone="loss"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedBody')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </Placeholder>
  );
}
