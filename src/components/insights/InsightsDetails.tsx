import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DIMENSIONS, type Dimension } from '@domain/insights/breakdowns';
import { Chip, Chips, Section } from '@/components/common';
import type { PeriodData } from '@/hooks/useJournal';
import { Breakdown } from './Breakdown';
import { HabitCosts } from './HabitCosts';
import { Statistics } from './Statistics';

export const InsightsDetails = memo(function InsightsDetails({ range, entries, overview }: PeriodData) {
  const { t } = useTranslation();
  const [selectedDimension, setSelectedDimension] = useState<Dimension>('strategy');
  if (overview.count === 0) return null;

  return (
    <>
      <Statistics entries={entries} overview={overview} />
      <HabitCosts range={range} entries={entries} />
      <Section title={t('insights.breakdown')}>
        <Chips>
          {DIMENSIONS.map((dimension) => (
            <Chip
              key={dimension}
              label={t(`insights.by.${dimension}`)}
              isChosen={dimension === selectedDimension}
              onPress={() => setSelectedDimension(dimension)}
            />
          ))}
        </Chips>
        <Breakdown dimension={selectedDimension} range={range} entries={entries} />
      </Section>
    </>
  );
});
