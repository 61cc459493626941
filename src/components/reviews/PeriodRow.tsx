import { useTranslation } from 'react-i18next';
import type { Review } from '@domain/sync/contract';
import type { DayRange } from '@domain/time/periods';
import { ListRow, Pnl } from '@/components/common';
import { usePeriod } from '@/hooks/useJournal';
import { useTradeWords } from '@/hooks/useTradeWords';
import { formatPeriodWithoutYear } from '@/lib/dates';
import { openReview } from '@/lib/navigation';

export function PeriodRow({ period, range }: { period: Review['period']; range: DayRange }) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const { overview } = usePeriod(range);
  const hasTrades = overview.count > 0;
  return (
    <ListRow
      icon="calendar_month"
      tone={hasTrades ? 'primary' : 'muted'}
      title={formatPeriodWithoutYear(period, range)}
      caption={hasTrades ? words.record(overview) : t('reviews.none')}
      value={hasTrades && <Pnl amount={overview.netPnl} />}
      onPress={() => openReview(period, range.from)}
    />
  );
}
