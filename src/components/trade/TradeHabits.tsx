import { useTranslation } from 'react-i18next';
import { getHabits } from '@domain/insights/habits';
import type { Entry } from '@domain/trades/entry';
import { Card, ListRow, Section } from '@/components/common';
import { useJournal } from '@/hooks/useJournal';

export function TradeHabits({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const journal = useJournal(({ status, entries }) => (status === 'ready' ? entries : null));
  const habits = journal ? getHabits(entry, journal) : [];
  if (habits.length === 0) return null;
  return (
    <Section title={t('detail.habits')}>
      <Card isList>
        {habits.map((habit) => (
          <ListRow
            key={habit}
            icon="psychology"
            tone="caution"
            title={t(`habits.${habit}.name`)}
            caption={t(`habits.${habit}.rule`)}
          />
        ))}
      </Card>
    </Section>
  );
}
