import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dailyTotals } from '@domain/insights/overview';
import { sum } from '@domain/money/decimal';
import { periodAround, withinDays, type DayRange } from '@domain/time/periods';
import type { Day } from '@domain/time/zone';
import { Card, Column, PeriodStepper, Placeholder, Pnl } from '@/components/common';
import { TradeList } from '@/components/trade/TradeList';
import { useToday } from '@/hooks/useJournal';
import { useWidth } from '@/hooks/useWidth';
import { formatDay, formatPeriod } from '@/lib/dates';
import type { JournalEntry } from '@/storage/types';
import { SPACE, TOUCH_SIZE } from '@/theme';
import { EmptyJournal } from './EmptyJournal';
import { JournalNotices } from './JournalHeader';
import { MonthGrid } from './MonthGrid';

/** Seven days a thumb wide, and the card's borders. */
const GRID_WIDTH = 7 * TOUCH_SIZE + 2;

/** A month of daily results over its trades, or over those of the day that was tapped. */
export function Calendar({ entries }: { entries: readonly JournalEntry[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const { width, onLayout } = useWidth();
  const [month, setMonth] = useState(() => periodAround('month', today));
  const [day, setDay] = useState<Day | null>(null);

  const totals = useMemo(() => dailyTotals(withinDays(entries, month)), [entries, month]);
  const listed = useMemo(
    () => withinDays(entries, day ? { from: day, to: day } : month),
    [entries, month, day],
  );
  // On a narrow phone the card gives up its padding, then takes from the page's margins.
  const spare = width > 0 ? Math.min((width - GRID_WIDTH) / 2, SPACE.sm) : SPACE.sm;

  function show(next: DayRange) {
    setMonth(next);
    setDay(null);
  }

  return (
    <TradeList
      items={listed}
      header={
        <Column gap="sm" onLayout={onLayout}>
          <JournalNotices />
          <Card
            isList
            style={{
              paddingHorizontal: Math.max(spare, 0),
              marginHorizontal: Math.min(spare, 0),
              paddingBottom: SPACE.sm,
            }}
          >
            <PeriodStepper period="month" range={month} onChange={show}>
              {totals.size > 0 && <Pnl amount={sum([...totals.values()])} />}
            </PeriodStepper>
            <MonthGrid
              month={month}
              totals={totals}
              chosen={day}
              onChoose={(tapped) => setDay(tapped === day ? null : tapped)}
            />
          </Card>
        </Column>
      }
      empty={
        entries.length === 0 ? (
          <EmptyJournal />
        ) : (
          <Placeholder
            icon="calendar_month"
            title={
              day
                ? t('journal.noneOn', { day: formatDay(day) })
                : t('journal.noneIn', { month: formatPeriod('month', month) })
            }
            message={t('journal.pickAnother')}
          />
        )
      }
    />
  );
}
