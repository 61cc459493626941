import { useTranslation } from 'react-i18next';
import { evaluateTrade } from '@domain/trades/result';
import type { Trade } from '@domain/trades/schema';
import { useMoney } from '@/hooks/useMoney';
import { useTradeWords } from '@/hooks/useTradeWords';
import { formatDay, formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { asTyped, DASH } from '@/lib/numbers';

/** What one version says where the other says something else. */
export function useDifferences(mine: Trade, theirs: Trade): { label: string; lines: string[] }[] {
  const { t } = useTranslation();
  const money = useMoney();
  const words = useTradeWords();

  const describe = (trade: Trade): Record<string, string[]> => ({
    [t('form.ticker')]: [trade.ticker],
    [t('form.strategy')]: [t(`trade.strategy.${trade.strategy}`)],
    [t('form.direction')]: [t(`trade.direction.${trade.direction}`)],
    [t('common.netPnl')]: [money.pnl(evaluateTrade(trade).pnl)],
    [t('form.legs')]: trade.legs.map((leg) =>
      dotted(words.position(leg), leg.expiry && formatDay(leg.expiry)),
    ),
    [t('conflict.executions')]: trade.legs.flatMap((leg) =>
      leg.executions.map((execution) => dotted(words.fill(leg, execution), formatMoment(execution))),
    ),
    [t('form.stop')]: [asTyped(trade.plannedStop)],
    [t('form.target')]: [asTyped(trade.plannedTarget)],
    [t('form.tags')]: [dotted(...trade.tags)],
    [t('form.notes')]: [trade.notes],
    [t('conflict.flag')]: [trade.needsAttention ? t('trade.flag.attention') : ''],
  });

  const others = describe(theirs);
  return Object.entries(describe(mine)).flatMap(([label, all]) => {
    const lines = without(all, others[label] ?? []);
    if (lines.length === 0 && all.length === others[label]?.length) return [];
    return { label, lines: lines.some(Boolean) ? lines : [DASH] };
  });
}

/** Takes one line away for each of the others, since two fills can read alike. */
function without(lines: readonly string[], others: readonly string[]): string[] {
  const left = [...lines];
  for (const other of others) if (left.includes(other)) left.splice(left.indexOf(other), 1);
  return left;
}
