import { useTranslation } from 'react-i18next';
import { daysToExpiryAtEntry } from '@domain/insights/breakdowns';
import { returnOnRisk, shareOfMaxProfit } from '@domain/insights/risk';
import { toUnits } from '@domain/money/decimal';
import { breakEvenPerShare, currentPosition } from '@domain/options/payoff';
import { nearestExpiry } from '@domain/options/story';
import { daysBetween } from '@domain/time/days';
import type { Entry } from '@domain/trades/entry';
import { Card, Fact, Section } from '@/components/common';
import { useToday } from '@/hooks/useJournal';
import { useMoney } from '@/hooks/useMoney';
import { formatPercent, formatPrice } from '@/lib/numbers';

/** The figures that apply to this trade; the rest are left out. */
export function Measures({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const money = useMoney();
  const today = useToday();
  const { trade, result } = entry;
  const expiry = nearestExpiry(trade.legs);
  const typedPrice = (text: string) => formatPrice(toUnits(text));

  const measures = {
    breakEven: shown(breakEvenPerShare(currentPosition(trade.legs)), formatPrice),
    daysLeft: expiry && String(Math.max(daysBetween(today, expiry), 0)),
    returnOnRisk: shown(returnOnRisk(entry), (share) => formatPercent(share, 1)),
    shareOfMax: shown(shareOfMaxProfit(entry), formatPercent),
    daysAtEntry: shown(daysToExpiryAtEntry(entry), String),
    stop: shown(trade.plannedStop, typedPrice),
    target: shown(trade.plannedTarget, typedPrice),
    fees: money.cash(result.fees),
  };

  return (
    <Section title={t('detail.measures')}>
      <Card>
        {(Object.keys(measures) as (keyof typeof measures)[]).map(
          (key) =>
            measures[key] !== null && (
              <Fact key={key} label={t(`detail.measure.${key}`)} value={measures[key]} />
            ),
        )}
      </Card>
    </Section>
  );
}

function shown<T>(value: T | null, format: (value: T) => string): string | null {
  return value === null ? null : format(value);
}
