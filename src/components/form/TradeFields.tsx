import { useTranslation } from 'react-i18next';
import { PayoffCard } from '@/components/charts/PayoffCard';
import { Column, Toggle } from '@/components/common';
import { withInstrument } from '@/validators/layout';
import { isLaidOut, type TradeValues } from '@/validators/tradeValues';
import { useScope } from './FormScope';
import { IdeaFields } from './IdeaFields';
import { ExpiryInput } from './inputs';
import { LaterRounds } from './LaterRounds';
import { LegsCard, StrategyOffer } from './LegsCard';
import { PlanFields } from './PlanFields';
import { RoundTerms } from './RoundTerms';
import { hasSoundAmounts } from './SaveBar';

const INSTRUMENTS = ['stock', 'option'] as const;

/** The body of the trade form. */
export function TradeFields({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const { values, trade, issues } = useScope<TradeValues>();
  const isPlainStock =
    values.instrument === 'stock' && values.legs.length === 1 && values.legs[0]?.kind === 'stock';
  // A leg that is to have its own expiry can't be drawn as if it shared the others'.
  const isDrawable =
    isLaidOut(trade.legs) &&
    hasSoundAmounts({ trade, issues }) &&
    values.legs.every(({ expiry }) => expiry !== '');

  return (
    <>
      <Column gap="sm">
        <IdeaFields isNew={isNew} />
        <Column gap="sm" role="group" aria-label={t('form.round.open', { count: 1 })}>
          {isPlainStock ? (
            <RoundTerms name="rounds.0" soleLegId={values.legs[0]?.id} />
          ) : (
            <RoundTerms
              name="rounds.0"
              lead={{
                name: 'expiry',
                tile: <ExpiryInput name="expiry" label={t('form.expiry')} width={74} />,
              }}
            />
          )}
        </Column>
      </Column>
      {!isPlainStock && <LegsCard />}
      <StrategyOffer />
      <LaterRounds />
      {!isPlainStock && isDrawable && <PayoffCard legs={trade.legs} />}
      <PlanFields />
    </>
  );
}

export function InstrumentToggle() {
  const { t } = useTranslation();
  const { values, replace } = useScope<TradeValues>();
  return (
    <Toggle
      label={t('form.instrument')}
      options={INSTRUMENTS}
      value={values.instrument}
      nameOf={(instrument) => t(`trade.instrument.${instrument}`)}
      onChange={(instrument) => replace(withInstrument(values, instrument))}
    />
  );
}
