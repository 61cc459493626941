import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RECENT_TRADE_COUNT } from '@domain/insights/recents';
import type { DayRange } from '@domain/time/periods';
import { Card, ListRow, Section } from '@/components/common';
import { TradeRow } from '@/components/trade/TradeRow';
import { useEntries } from '@/hooks/useJournal';
import { formatDay, formatDayAs } from '@/lib/dates';

export function RecentTrades({ week }: { week: DayRange }) {
  const { t } = useTranslation();
  const entries = useEntries();
  const recent = entries.filter(({ result }) => result.closed).slice(0, RECENT_TRADE_COUNT);

  if (entries.length === 0) {
    return (
      <Card isList>
        <ListRow
          icon="upload_file"
          title={t('dashboard.importTitle')}
          caption={t('settings.importHow')}
          onPress={() => router.navigate('/import')}
        />
      </Card>
    );
  }
  if (recent.length === 0) return null;
  return (
    <Section title={t('dashboard.recent')}>
      <Card isList>
        {recent.map((entry) => (
          <TradeRow
            key={entry.trade.id}
            entry={entry}
            detail={entry.day < week.from ? formatDay(entry.day) : formatDayAs(entry.day, 'EEE')}
          />
        ))}
      </Card>
    </Section>
  );
}
