import { useTranslation } from 'react-i18next';
import type { Overview } from '@domain/insights/overview';
import { abs, toUnits, unitsText, type Units } from '@domain/money/decimal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time/zone';
import { runLeg } from '@domain/trades/leg';
import type { Execution, Leg } from '@domain/trades/schema';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/lists';
import { asTyped, DASH, formatNumber, formatPercent, formatPrice } from '@/lib/numbers';

/** How legs, net prices and spans of time read. */
export function useTradeWords() {
  const { t } = useTranslation();

  /** `Buy 100 shares` or `Buy 2 × 570 put`. Closing a leg is the opposite side. */
  function order(
    { side, kind, strike }: Leg,
    quantity: string,
    action: Execution['action'] = 'open',
  ): string {
    const verb = t((side === 'buy') === (action === 'open') ? 'trade.side.buy' : 'trade.side.sell');
    const shown = formatNumber(quantity);
    if (kind === 'stock') return `${verb} ${t('trade.shares', { count: Number(quantity), quantity: shown })}`;
    return `${verb} ${shown} × ${asTyped(strike)} ${t(`trade.kind.${kind}`)}`;
  }

  return {
    /** `Short 575 put` or `Long shares`. */
    position({ side, kind, strike }: Pick<Leg, 'side' | 'kind' | 'strike'>): string {
      const direction = t(side === 'buy' ? 'trade.direction.long' : 'trade.direction.short');
      return [direction, asTyped(strike), t(`trade.kind.${kind}`)].filter(Boolean).join(' ');
    },

    /** `2 open · Jan 15`. */
    stillOpen(leg: Leg): string {
      const quantity = formatNumber(unitsText(runLeg(leg).held));
      return dotted(t('trade.stillOpen', { quantity }), leg.expiry && formatDay(leg.expiry));
    },

    order,

    /** `Buy 2 × 570 put @ 0.85 · fees 1.30`. A price that was derived from a net price is left out. */
    fill(leg: Leg, { action, quantity, price, fees, priceAllocated }: Execution): string {
      const at = priceAllocated ? '' : ` @ ${formatPrice(toUnits(price), 8)}`;
      return dotted(
        order(leg, quantity, action) + at,
        fees !== '0' && t('trade.fees', { fees: formatPrice(toUnits(fees)) }),
      );
    },

    /** Takes what was paid, so a negative price is a credit. */
    netPrice(paid: Units | null): string {
      if (paid === null) return DASH;
      const value = formatPrice(abs(paid));
      return paid === 0n ? value : t(paid < 0n ? 'trade.net.creditShort' : 'trade.net.debitShort', { value });
    },

    /** `12 trades · 75% won`. */
    record({ count, winRate }: Overview): string {
      return dotted(
        t('common.tradeCount', { count }),
        winRate !== null && t('trade.won', { share: formatPercent(winRate) }),
      );
    },

    span({ ms, isExact }: { ms: number; isExact: boolean }): string {
      if (ms >= DAY_MS) return t('common.days', { count: Math.round(ms / DAY_MS) });
      if (!isExact) return t('common.sameDay');
      if (ms >= HOUR_MS) return t('common.hours', { count: Math.round(ms / HOUR_MS) });
      return ms >= MINUTE_MS
        ? t('common.minutes', { count: Math.floor(ms / MINUTE_MS) })
        : t('common.underMinute');
    },
  };
}
