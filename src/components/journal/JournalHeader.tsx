import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isFiltering, type JournalFilter } from '@domain/insights/filter';
import { overviewOf } from '@domain/insights/overview';
import type { Entry } from '@domain/trades/entry';
import { Card, Chip, Chips, Column, IconButton, Row, Stat, Stats } from '@/components/common';
import { ConflictNotice } from '@/components/conflict/ConflictNotice';
import { SyncProgress } from '@/components/settings/SyncStatus';
import { useMoney } from '@/hooks/useMoney';
import { formatDay } from '@/lib/dates';
import { toggled } from '@/lib/lists';
import { formatFixed, formatPercent, toneOf } from '@/lib/numbers';
import { changeFilter, useFilterStore } from '@/stores/filterStore';
import { SPACE } from '@/theme';

/** What stands above both the list and the calendar. */
export function JournalNotices() {
  return (
    <>
      <SyncProgress />
      <ConflictNotice />
      <ActiveFilters />
    </>
  );
}

/** The count, net P&L and win rate of what is listed. */
export function Totals({ entries, canExport }: { entries: readonly Entry[]; canExport?: boolean }) {
  const { t } = useTranslation();
  const money = useMoney();
  const isFiltered = useFilterStore(isFiltering);
  const { netPnl, winRate } = useMemo(() => overviewOf(entries), [entries]);
  if (entries.length === 0) return null;
  return (
    <Card style={{ paddingVertical: SPACE.md, paddingRight: SPACE.xs }}>
      <Row gap="xs">
        <Column fills>
          <Stats>
            <Stat label={t('common.trades')} value={formatFixed(entries.length)} />
            <Stat label={t('common.netPnl')} value={money.pnl(netPnl)} tone={toneOf(netPnl)} />
            <Stat label={t('common.winRate')} value={formatPercent(winRate)} />
          </Stats>
        </Column>
        {canExport && (
          <IconButton
            icon="ios_share"
            label={t('journal.export')}
            onPress={() => router.navigate(isFiltered ? '/export?filtered=1' : '/export')}
          />
        )}
      </Row>
    </Card>
  );
}

function ActiveFilters() {
  const { t } = useTranslation();
  const filter = useFilterStore();
  if (!isFiltering(filter)) return null;

  const { from, to, ticker, notes, outcomes, strategies, tags } = filter;
  const chip = (label: string, without: Partial<JournalFilter>) => (
    <Chip isRemovable key={label} label={label} onPress={() => changeFilter(without)} />
  );
  const dates = from && to ? 'journal.between' : from ? 'journal.since' : 'journal.until';

  return (
    <Chips>
      {ticker.trim() !== '' && chip(ticker.trim().toUpperCase(), { ticker: '' })}
      {outcomes.map((outcome) =>
        chip(t(`trade.outcome.${outcome}`), { outcomes: toggled(outcomes, outcome) }),
      )}
      {(from ?? to) !== null &&
        chip(t(dates, { from: from && formatDay(from), to: to && formatDay(to) }), { from: null, to: null })}
      {strategies.map((strategy) =>
        chip(t(`trade.strategy.${strategy}`), { strategies: toggled(strategies, strategy) }),
      )}
      {tags.map((tag) => chip(tag, { tags: toggled(tags, tag) }))}
      {notes.trim() !== '' && chip(`“${notes.trim()}”`, { notes: '' })}
    </Chips>
  );
}
