import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayRange } from '@domain/time/periods';
import { PnlCard } from '@/components/charts/PnlCard';
import { Stat, Stats } from '@/components/common';
import { EmptyPeriod } from '@/components/reviews/EmptyPeriod';
import { usePeriod } from '@/hooks/useJournal';
import { formatFixed, formatPercent } from '@/lib/numbers';
import { InsightsDetails } from './InsightsDetails';

export function InsightsBody({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const period = usePeriod(range);
  // The details take longer to calculate, so the curve is painted first.
  const deferredPeriod = useDeferredValue(period, null);
  const { entries, overview } = period;
  if (overview.count === 0) return <EmptyPeriod />;

  return (
    <>
      <PnlCard
        showsRange
        period={t('insights.curve')}
        entries={entries}
        netPnl={overview.netPnl}
        height={112}
      >
        <Stats>
          <Stat label={t('common.trades')} value={formatFixed(overview.count)} />
          <Stat label={t('insights.wins')} value={formatFixed(overview.wins)} />
          <Stat label={t('insights.losses')} value={formatFixed(overview.losses)} />
          <Stat label={t('common.winRate')} value={formatPercent(overview.winRate)} />
        </Stats>
      </PnlCard>
      {deferredPeriod && <InsightsDetails {...deferredPeriod} />}
    </>
  );
}
