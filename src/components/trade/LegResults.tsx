import { useTranslation } from 'react-i18next';
import { divide, unitsText, type Amount, type Units } from '@domain/money/decimal';
import { runLeg } from '@domain/trades/leg';
import type { Execution, Leg } from '@domain/trades/schema';
import { Card, ListRow, Pnl, ShortList } from '@/components/common';
import { useTradeWords } from '@/hooks/useTradeWords';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { formatPrice } from '@/lib/numbers';

export function LegResults({ legs }: { legs: readonly Leg[] }) {
  return (
    <Card isList>
      <ShortList items={legs} limit={12} render={(leg) => <LegResult key={leg.id} leg={leg} />} />
    </Card>
  );
}

function LegResult({ leg }: { leg: Leg }) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const { pnl, peak, held, opened, openedCash, closedCash } = runLeg(leg);
  const allocated = leg.executions.filter(({ priceAllocated }) => priceAllocated);

  function average(action: Execution['action'], cash: Amount, quantity: Units): string[] {
    if (quantity === 0n) return [];
    const isNet = allocated.some((execution) => execution.action === action);
    return [isNet ? t('detail.inNet') : formatPrice(divide(cash, quantity * BigInt(leg.multiplier)))];
  }

  const prices = [
    ...average('open', openedCash, opened),
    ...average('close', closedCash, opened - held),
  ].join(' → ');
  return (
    <ListRow
      title={words.order(leg, unitsText(peak))}
      caption={dotted(prices, held > 0n ? words.stillOpen(leg) : leg.expiry && formatDay(leg.expiry))}
      // A result from an allocated price would be as made up as the price.
      value={<Pnl amount={allocated.length > 0 ? null : pnl} />}
    />
  );
}
