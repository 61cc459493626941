import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DIMENSIONS, type Dimension } from '@domain/insights/breakdowns';
import type { DayRange } from '@domain/time/periods';
import { PnlCard } from '@/components/charts/PnlCard';
import { Chip, Chips, Section, Stat, Stats } from '@/components/common';
import { EmptyPeriod } from '@/components/reviews/EmptyPeriod';
import { usePeriod } from '@/hooks/useJournal';
import { formatFixed, formatPercent } from '@/lib/numbers';
import { Breakdown } from './Breakdown';
import { HabitCosts } from './HabitCosts';
import { Statistics } from './Statistics';

export function InsightsBody({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const { entries, overview } = usePeriod(range);
  const [dimension, setDimension] = useState<Dimension>('strategy');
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
      <Statistics entries={entries} overview={overview} />
      <HabitCosts range={range} entries={entries} />
      <Section title={t('insights.breakdown')}>
        <Chips>
          {DIMENSIONS.map((each) => (
            <Chip
              key={each}
              label={t(`insights.by.${each}`)}
              isChosen={each === dimension}
              onPress={() => setDimension(each)}
            />
          ))}
        </Chips>
        <Breakdown dimension={dimension} range={range} entries={entries} />
      </Section>
    </>
  );
}
