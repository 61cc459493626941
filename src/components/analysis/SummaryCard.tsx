import { useTranslation } from 'react-i18next';
import type { Review } from '@domain/sync/contract';
import { Card, Text } from '@/components/common';
import { useSummary } from '@/hooks/useAi';
import { formatInstant } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { AiButton } from './AiButton';
import { AiHeading } from './AiHeading';

export function SummaryCard({ period, periodStart }: Pick<Review, 'period' | 'periodStart'>) {
  const { t } = useTranslation();
  const { job, review } = useSummary(period, periodStart);
  const written = review?.aiSummary ? review : undefined;
  return (
    <Card>
      <AiHeading
        title={t('ai.summary.title')}
        caption={written ? dotted(formatInstant(written.createdAt), written.model) : t('ai.summary.pitch')}
      />
      {written && <Text selectable>{written.aiSummary}</Text>}
      <AiButton kind="summary" job={job} isRepeat={written !== undefined} />
    </Card>
  );
}
