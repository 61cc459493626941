import { useTranslation } from 'react-i18next';
import type { Expiring } from '@domain/options/openPositions';
import { daysBetween } from '@domain/time/days';
import { Card, ListRow, Section, ShortList } from '@/components/common';
import { TradeRow } from '@/components/trade/TradeRow';
import { useOpenPositions, useToday } from '@/hooks/useJournal';
import { openTrade } from '@/lib/navigation';

export function OpenPositions() {
  const { t } = useTranslation();
  const today = useToday();
  const positions = useOpenPositions();
  if (positions.length === 0) return null;

  function timeLeft({ expiry, isPastExpiry }: Expiring): string | undefined {
    if (isPastExpiry) return t('dashboard.expired');
    if (!expiry || expiry < today) return undefined;
    return t('dashboard.daysLeft', { count: daysBetween(today, expiry) });
  }

  return (
    <Section title={t('dashboard.open')}>
      <Card isList>
        <ShortList
          items={positions}
          limit={5}
          render={(open) => <TradeRow key={open.entry.trade.id} entry={open.entry} detail={timeLeft(open)} />}
        />
      </Card>
    </Section>
  );
}

/** The app never closes a position by itself; it leads to the one that has waited longest. */
export function ExpiryPrompt() {
  const { t } = useTranslation();
  const expired = useOpenPositions().filter(({ isPastExpiry }) => isPastExpiry);
  const [first] = expired;
  if (!first) return null;
  return (
    <Card isList style={{ paddingVertical: 0 }}>
      <ListRow
        icon="event_busy"
        tone="caution"
        title={t('dashboard.toSettle', { count: expired.length })}
        onPress={() => openTrade(first.entry.trade.id)}
      />
    </Card>
  );
}
