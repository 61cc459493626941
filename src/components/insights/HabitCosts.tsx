import { useTranslation } from 'react-i18next';
import { MIN_SAMPLE } from '@domain/insights/habits';
import type { DayRange } from '@domain/time/periods';
import type { Entry } from '@domain/trades/entry';
import { Card, ListRow, Loading, Pnl, Section } from '@/components/common';
import { useHabitCosts } from '@/hooks/useHabitCosts';
import { useMoney } from '@/hooks/useMoney';
import { dotted } from '@/lib/lists';
import { openGroup } from '@/lib/navigation';

/** The habits that showed, costliest first, then those that didn't. */
export function HabitCosts({ range, entries }: { range: DayRange; entries: readonly Entry[] }) {
  const { t } = useTranslation();
  const { pnl } = useMoney();
  const costs = useHabitCosts(entries);
  if (!costs) return <Loading />;

  const presentCosts = costs
    .filter((cost) => cost.entries.length > 0)
    .sort((a, b) => Number(a.netPnl - b.netPnl));
  const absentCosts = costs.filter((cost) => cost.entries.length === 0);

  return (
    <Section title={t('insights.habits')} note={t('insights.habitsNote', { least: MIN_SAMPLE })}>
      <Card isList>
        {presentCosts.map(({ habit, entries: { length: count }, netPnl, comparison }) => (
          <ListRow
            key={habit}
            hasLongCaption
            title={t(`habits.${habit}.name`)}
            caption={dotted(
              t('common.tradeCount', { count }),
              comparison
                ? t('insights.against', {
                    average: pnl(comparison.average),
                    others: pnl(comparison.othersAverage),
                  })
                : t('insights.tooFew'),
            )}
            value={<Pnl amount={netPnl} />}
            onPress={() => openGroup(range, 'habit', habit)}
          />
        ))}
        {absentCosts.length > 0 && (
          <ListRow
            icon="check_circle"
            tone="gain"
            title={t('insights.unseen')}
            caption={dotted(...absentCosts.map(({ habit }) => t(`habits.${habit}.name`)))}
          />
        )}
      </Card>
    </Section>
  );
}
