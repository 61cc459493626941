import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { breakdownBy, type Dimension } from '@domain/insights/breakdowns';
import { calculateHabitCosts } from '@domain/insights/habits';
import type { DayRange } from '@domain/time/periods';
import { Column, JournalGate, Screen, Text } from '@/components/common';
import { Totals } from '@/components/journal/JournalHeader';
import { EmptyPeriod } from '@/components/reviews/EmptyPeriod';
import { TradeList } from '@/components/trade/TradeList';
import { useEntries, useJournal, usePeriod } from '@/hooks/useJournal';
import { groupParam } from '@/lib/navigation';
import { useGroupName } from './useGroupName';

interface GroupTradesProps extends DayRange {
  by: Dimension | 'habit';
  /** As `groupParam` gives it. */
  group: string;
}

/** The trades behind one row of Insights. */
export function GroupTrades({ by, group, ...range }: GroupTradesProps) {
  const { t } = useTranslation();
  const groupName = useGroupName();
  const journal = useEntries();
  const zone = useJournal((snapshot) => snapshot.zone);
  const { entries } = usePeriod(range);

  const found = useMemo(
    () =>
      by === 'habit'
        ? calculateHabitCosts(entries, journal).find(({ habit }) => groupParam(habit) === group)
        : breakdownBy(by, entries, zone)
            .map((row) => ({ ...row, by }))
            .find(({ key }) => groupParam(key) === group),
    [by, entries, group, journal, zone],
  );
  const title = !found
    ? t('insights.title')
    : 'habit' in found
      ? t(`habits.${found.habit}.name`)
      : groupName(found.by, found.key);
  const items = found?.entries ?? [];

  const header = (
    <Column gap="md">
      {found && 'habit' in found && <Text tone="muted">{t(`habits.${found.habit}.rule`)}</Text>}
      <Totals entries={items} />
    </Column>
  );
  return (
    <Screen title={title} exit="back">
      <JournalGate>
        <TradeList items={items} header={header} empty={<EmptyPeriod />} />
      </JournalGate>
    </Screen>
  );
}
