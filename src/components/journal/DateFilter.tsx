import { useTranslation } from 'react-i18next';
import { dateToDay, dayToDate, shiftDay } from '@domain/time/days';
import { periodAround, periodBefore } from '@domain/time/periods';
import type { Day } from '@domain/time/zone';
import { Chip, Chips, Column, DateField, Row, Text } from '@/components/common';
import { useToday } from '@/hooks/useJournal';
import { formatDay } from '@/lib/dates';
import { changeFilter, useFilterStore } from '@/stores/filterStore';

const ENDS = ['from', 'to'] as const;

export function DateFilter() {
  const { t } = useTranslation();
  const filter = useFilterStore();
  const today = useToday();
  const presets = [
    ['week', periodAround('week', today)],
    ['month', periodAround('month', today)],
    ['lastMonth', periodBefore('month', periodAround('month', today))],
    ['ninetyDays', { from: shiftDay(today, -89), to: today }],
    ['year', periodAround('year', today)],
  ] as const;

  /** If `day` would invert the range, both bounds are set to it. */
  function setBound(bound: (typeof ENDS)[number], day: Day) {
    const from = bound === 'from' ? day : filter.from;
    const to = bound === 'to' ? day : filter.to;
    changeFilter(from && to && from > to ? { from: day, to: day } : { from, to });
  }

  return (
    <Column gap="xs">
      <Text variant="overline">{t('journal.dates')}</Text>
      <Chips>
        {presets.map(([name, range]) => {
          const isChosen = range.from === filter.from && range.to === filter.to;
          return (
            <Chip
              key={name}
              label={t(`journal.preset.${name}`)}
              isChosen={isChosen}
              onPress={() => changeFilter(isChosen ? { from: null, to: null } : range)}
            />
          );
        })}
      </Chips>
      <Row wraps>
        {ENDS.map((end) => (
          <DateField
            key={end}
            mode="date"
            label={t(`journal.${end}`)}
            date={filter[end] ? dayToDate(filter[end]) : null}
            value={filter[end] && formatDay(filter[end])}
            placeholder={t('journal.anyDate')}
            shortcuts={[{ label: t('journal.anyDate'), onPress: () => changeFilter({ [end]: null }) }]}
            onChange={(date) => setBound(end, dateToDay(date))}
            width={120}
          />
        ))}
      </Row>
    </Column>
  );
}
