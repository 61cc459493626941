import { useTranslation } from 'react-i18next';
import { nextGrantAt, WEEKLY_GRANT } from '@domain/credits';
import { Button, Column, Notice, Text } from '@/components/common';
import { useBalance, type AiJob } from '@/hooks/useAi';
import { useErrorText } from '@/hooks/useErrorText';
import { useIsOnline } from '@/hooks/useRuntime';
import { formatInstant } from '@/lib/dates';
import { useClockStore } from '@/stores/clockStore';

interface AiButtonProps {
  kind: 'analysis' | 'summary';
  job: AiJob;
  isRepeat: boolean;
  /** Why it can't run, apart from connection and balance. */
  obstacle?: string;
}

/** Spends credits on the AI, and says why when it can't. */
export function AiButton({ kind, job, isRepeat, obstacle }: AiButtonProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const balance = useBalance();
  const nextGrant = useClockStore(({ now }) => nextGrantAt(now).toISOString());

  function findObstacle(): string | undefined {
    if (!isOnline) return t('ai.needsConnection');
    if (obstacle) return obstacle;
    if (balance === null) return t('ai.awaitingSync');
    if (balance < job.cost) return t('ai.tooFew', { grant: WEEKLY_GRANT, when: formatInstant(nextGrant) });
  }

  const reason = job.isRunning ? undefined : findObstacle();
  const failure = `${t(`ai.${kind}.failed`)} ${job.error ? errorText(job.error) : t('ai.refunded')}`;
  return (
    <Column gap="sm">
      {job.hasFailed && <Notice tone="loss" message={failure} />}
      <Button
        look={isRepeat || reason ? 'outlined' : 'filled'}
        label={t(`ai.${kind}.${job.isRunning ? 'running' : isRepeat ? 'again' : 'run'}`, {
          cost: t('ai.cost', { count: job.cost }),
        })}
        isBusy={job.isRunning}
        isDisabled={reason !== undefined}
        onPress={job.run}
      />
      <Text variant="caption" align="center">
        {job.isRunning ? t('ai.mayLeave') : (reason ?? t('ai.balance', { count: balance ?? 0 }))}
      </Text>
    </Column>
  );
}
