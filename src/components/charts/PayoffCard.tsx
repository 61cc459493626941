import { useTranslation } from 'react-i18next';
import type { Amount } from '@domain/money/decimal';
import { currentPosition, hasSeveralExpiries, openingPosition, payoffOf } from '@domain/options/payoff';
import type { Leg } from '@domain/trades/schema';
import { Card, Notice, Stat, Stats, Text } from '@/components/common';
import { useMoney } from '@/hooks/useMoney';
import { dotted } from '@/lib/lists';
import { DASH, formatPrice, toneOf } from '@/lib/numbers';
import { PayoffDiagram } from './PayoffDiagram';

/** The payoff of what is open, or of the position as it was opened once nothing is. */
export function PayoffCard({ legs }: { legs: Leg[] }) {
  const { t } = useTranslation();
  const { pnl } = useMoney();

  const current = currentPosition(legs);
  const isOpen = current.holdings.length > 0;
  const position = isOpen ? current : openingPosition(legs);
  if (hasSeveralExpiries(position)) return isOpen && <Notice message={t('charts.payoffMixed')} />;

  const payoff = payoffOf(position);
  const formatLimit = (amount: Amount | null) =>
    amount === null ? t('charts.unlimited') : pnl(amount).replace(/\D00$/, '');
  const maxProfit = formatLimit(payoff.maxProfit);
  const maxLoss = formatLimit(payoff.maxLoss);
  const breakevens = dotted(...payoff.breakevens.map((price) => formatPrice(price))) || DASH;
  const hasOptions = position.holdings.some(({ leg }) => leg.kind !== 'stock');
  const openCaptionKey = hasOptions ? 'charts.payoff' : 'charts.payoffShares';
  const isAdjusted = legs.some((leg) => leg.executions.some(({ action }) => action === 'close'));

  return (
    <Card>
      <Text variant="caption">{t(isOpen ? openCaptionKey : 'charts.payoffAsOpened')}</Text>
      <PayoffDiagram
        position={position}
        payoff={payoff}
        label={t('charts.payoffSummary', { maxProfit, maxLoss, breakevens })}
      />
      <Stats>
        <Stat
          label={t((payoff.maxProfit ?? 0n) < 0n ? 'charts.bestCase' : 'charts.maxProfit')}
          value={maxProfit}
          tone={payoff.maxProfit === null ? 'gain' : toneOf(payoff.maxProfit)}
        />
        <Stat
          label={t((payoff.maxLoss ?? 0n) > 0n ? 'charts.worstCase' : 'charts.maxLoss')}
          value={maxLoss}
          tone={payoff.maxLoss === null ? 'loss' : toneOf(payoff.maxLoss)}
        />
        <Stat label={t('charts.breakevens', { count: payoff.breakevens.length })} value={breakevens} />
      </Stats>
      {isOpen && isAdjusted && <Text variant="caption">{t('charts.payoffRealized')}</Text>}
    </Card>
  );
}
