import { useTranslation } from 'react-i18next';
import { expiringOf } from '@domain/options/openPositions';
import { Notice } from '@/components/common';
import { ConflictNotice } from '@/components/conflict/ConflictNotice';
import { useCommit } from '@/hooks/useCommit';
import { useErrorToast } from '@/hooks/useErrorText';
import { formatDay } from '@/lib/dates';
import type { JournalEntry } from '@/storage/types';
import { useClockStore } from '@/stores/clockStore';

/** What a trade needs from its user. */
export function TradeNotices({ entry: { trade, rejection } }: { entry: JournalEntry }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const onError = useErrorToast();
  const { expiry, isPastExpiry } = expiringOf(trade, useClockStore((clock) => clock.now).toISOString());
  const markChecked = () => commit.mutate({ save: [{ ...trade, needsAttention: undefined }] }, { onError });

  return (
    <>
      <ConflictNotice tradeId={trade.id} />
      {rejection !== null && (
        <Notice tone="loss" icon="sync_problem" message={t('detail.rejected', { reason: rejection })} />
      )}
      {trade.needsAttention && (
        <Notice
          tone="caution"
          icon="flag"
          message={t('detail.attention')}
          action={{ label: t('detail.markChecked'), onPress: markChecked }}
        />
      )}
      {isPastExpiry && expiry && (
        <Notice
          tone="caution"
          icon="event_busy"
          message={t('detail.pastExpiry', { day: formatDay(expiry) })}
        />
      )}
    </>
  );
}
