import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { averageR, equityCurve, type Overview } from '@domain/insights/overview';
import type { Amount } from '@domain/money/decimal';
import type { Entry } from '@domain/trades/entry';
import { Card, Fact, Section } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { formatFixed, formatR, toneOf } from '@/lib/numbers';

export const Statistics = memo(function Statistics({
  entries,
  overview,
}: {
  entries: readonly Entry[];
  overview: Overview;
}) {
  const { t } = useTranslation();
  const money = useMoney();
  const signed = (amount: Amount | null) => ({ value: money.pnl(amount), tone: toneOf(amount) });
  const figures = [
    ['drawdown', signed(-equityCurve(entries).maxDrawdown)],
    ['profitFactor', { value: formatFixed(overview.profitFactor, 2) }],
    ['expectancy', signed(overview.expectancy)],
    ['averageWin', signed(overview.averageWin)],
    ['averageLoss', signed(overview.averageLoss)],
    ['averageR', { value: formatR(averageR(entries)) }],
    ['fees', { value: money.cash(overview.fees) }],
  ] as const;

  return (
    <Section title={t('insights.statistics')}>
      <Card>
        {figures.map(([term, figure]) => (
          <Fact
            key={term}
            label={t(`insights.terms.${term}.name`)}
            note={t(`insights.terms.${term}.meaning`)}
            {...figure}
          />
        ))}
      </Card>
    </Section>
  );
});
