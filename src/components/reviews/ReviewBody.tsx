import { useTranslation } from 'react-i18next';
import type { Review } from '@domain/sync/contract';
import { periodBefore, type DayRange } from '@domain/time/periods';
import { SummaryCard } from '@/components/analysis/SummaryCard';
import { PnlCard } from '@/components/charts/PnlCard';
import { Card, Section, Stat, Stats } from '@/components/common';
import { Breakdown } from '@/components/insights/Breakdown';
import { TradeRow } from '@/components/trade/TradeRow';
import { usePeriod } from '@/hooks/useJournal';
import { useMoney } from '@/hooks/useMoney';
import { useReviewRead } from '@/hooks/useReviewRead';
import { formatFixed, formatPercent, formatSigned } from '@/lib/numbers';

/** The review of a period that has closed trades. */
export function ReviewBody({ period, range }: { period: Review['period']; range: DayRange }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { entries, overview } = usePeriod(range);
  const before = usePeriod(periodBefore(period, range)).overview;
  const { best, worst } = overview;
  useReviewRead(period, range.from);

  function change(figure: 'count' | 'winRate' | 'averageScore'): string | undefined {
    const [now, then] = [overview[figure], before[figure]];
    if (before.count === 0 || now === null || then === null) return undefined;
    return figure === 'winRate'
      ? t('reviews.points', { change: formatSigned((now - then) * 100) })
      : formatSigned(now - then);
  }

  return (
    <>
      <PnlCard
        period={t(`reviews.kind.${period}`)}
        entries={entries}
        netPnl={overview.netPnl}
        note={
          before.count > 0
            ? t(`reviews.change.${period}`, { change: money.pnl(overview.netPnl - before.netPnl) })
            : t(`reviews.noneBefore.${period}`)
        }
        height={72}
      >
        <Stats>
          <Stat label={t('common.trades')} value={formatFixed(overview.count)} note={change('count')} />
          <Stat
            label={t('common.winRate')}
            value={formatPercent(overview.winRate)}
            note={change('winRate')}
          />
          <Stat
            label={t('common.averageScore')}
            value={formatFixed(overview.averageScore)}
            note={change('averageScore')}
          />
        </Stats>
      </PnlCard>
      <SummaryCard period={period} periodStart={range.from} />
      <Section title={t('reviews.extremes')}>
        <Card isList>
          {best && <TradeRow entry={best} detail={t('reviews.best')} />}
          {worst && worst !== best && <TradeRow entry={worst} detail={t('reviews.worst')} />}
        </Card>
      </Section>
      <Section title={t('reviews.byStrategy')}>
        <Breakdown dimension="strategy" range={range} entries={entries} />
      </Section>
    </>
  );
}
