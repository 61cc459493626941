import { useTranslation } from 'react-i18next';
import { recognizeStrategy } from '@domain/options/strategy';
import { Button, Card, Column, Notice, Row, Toggle } from '@/components/common';
import { withNewLeg } from '@/validators/layout';
import { isStored } from '@/validators/round';
import { isLaidOut, type TradeValues } from '@/validators/tradeValues';
import { useScope } from './FormScope';
import { AddRound } from './LaterRounds';
import { GridHeading } from './LegGrid';
import { LegRow } from './LegRow';
import { NetPrice } from './NetPrice';

const OPTION_KINDS = ['call', 'put'] as const;

/** The legs with their strikes and entry prices. */
export function LegsCard() {
  const { t } = useTranslation();
  const { values, replace } = useScope<TradeValues>();
  const { legs, strategy, rounds } = values;
  const isOneKind = (strategy === 'vertical_spread' || strategy === 'calendar') && !rounds.some(isStored);

  return (
    <Card>
      {isOneKind && (
        <Toggle
          label={t('form.kind')}
          options={OPTION_KINDS}
          value={legs[0]?.kind === 'put' ? 'put' : 'call'}
          nameOf={(kind) => t(`form.kinds.${kind}`)}
          onChange={(kind) => replace({ ...values, legs: legs.map((leg) => ({ ...leg, kind })) })}
        />
      )}
      <Column gap="sm">
        <GridHeading hasStrike hasMore />
        {legs.map((leg, index) => (
          <LegRow key={leg.id} leg={leg} index={index} />
        ))}
        <NetPrice name="rounds.0" />
        <Row spreads wraps style={{ marginVertical: -8 }}>
          <Button
            look="plain"
            icon="add"
            label={t('form.addLeg')}
            onPress={() => replace(withNewLeg(values))}
          />
          {rounds.length === 1 && <AddRound action="close" />}
        </Row>
      </Column>
    </Card>
  );
}

/** Offers the strategy that the legs make, when the chosen one doesn't fit them. */
export function StrategyOffer() {
  const { t } = useTranslation();
  const { values, trade, replace } = useScope<TradeValues>();
  if (!isLaidOut(trade.legs) || trade.legs.some(({ kind, expiry }) => kind !== 'stock' && !expiry))
    return null;
  const { strategy } = recognizeStrategy(trade.legs);
  if (strategy === values.strategy) return null;

  const name = t(`trade.strategy.${strategy}`);
  return (
    <Notice
      icon="lightbulb"
      message={
        strategy === 'other'
          ? t('form.fitsNone', { name: t(`trade.strategy.${values.strategy}`) })
          : t('form.looksLike', { name })
      }
      action={{
        label: t('form.useStrategy', { name }),
        onPress: () => replace({ ...values, strategy, direction: null }),
      }}
    />
  );
}
