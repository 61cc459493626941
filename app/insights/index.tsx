import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALL_TIME, periodAround } from '@domain/time/periods';
import type { Day } from '@domain/time/zone';
import { JournalGate, PeriodStepper, Screen, Scroll, Toggle } from '@/components/common';
import { InsightsBody } from '@/components/insights/InsightsBody';
import { useEntries, useToday } from '@/hooks/useJournal';

const SPANS = ['month', 'quarter', 'year', 'all'] as const;

export default function InsightsRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const lastClose = useEntries().find(({ result }) => result.closed)?.day;
  const [span, setSpan] = useState<(typeof SPANS)[number]>('month');
  const [steppedTo, setSteppedTo] = useState<Day>();
  const range = span === 'all' ? ALL_TIME : periodAround(span, steppedTo ?? lastClose ?? today);

  return (
    <Screen title={t('insights.title')} exit="back">
      <JournalGate>
        <Scroll>
          <Toggle
            label={t('reviews.period')}
            options={SPANS}
            value={span}
            nameOf={(each) => t(`insights.span.${each}`)}
            onChange={setSpan}
          />
          {span !== 'all' && (
            <PeriodStepper period={span} range={range} onChange={({ from }) => setSteppedTo(from)} />
          )}
          <InsightsBody range={range} />
        </Scroll>
      </JournalGate>
    </Screen>
  );
}
