import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Review } from '@domain/sync/contract';
import { periodsBackTo, REVIEW_PERIODS } from '@domain/time/periods';
import { CardList, JournalGate, Screen, Toggle } from '@/components/common';
import { InsightsLink } from '@/components/insights/InsightsLink';
import { PeriodRow } from '@/components/reviews/PeriodRow';
import { useJournal, useToday } from '@/hooks/useJournal';

export default function ReviewsRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const firstDay = useJournal(({ entries }) => entries.at(-1)?.day);
  const [period, setPeriod] = useState<Review['period']>('week');
  const ranges = useMemo(() => periodsBackTo(period, firstDay, today), [period, firstDay, today]);

  return (
    <Screen
      title={t('tabs.reviews')}
      toggle={
        <Toggle
          label={t('reviews.period')}
          options={REVIEW_PERIODS}
          value={period}
          nameOf={(each) => t(`reviews.list.${each}`)}
          onChange={setPeriod}
        />
      }
    >
      <JournalGate>
        <CardList
          key={period}
          items={ranges}
          keyOf={({ from }) => from}
          groupOf={({ to }) => to.slice(0, 4)}
          header={<InsightsLink />}
          render={(range) => <PeriodRow period={period} range={range} />}
        />
      </JournalGate>
    </Screen>
  );
}
