import { useTranslation } from 'react-i18next';
import { DIRECTIONS, STRATEGIES } from '@domain/trades/schema';
import { Chip, Chips, SelectField } from '@/components/common';
import { useRecents } from '@/hooks/useRecents';
import { strategiesFor, withStrategy } from '@/validators/layout';
import type { TradeValues } from '@/validators/tradeValues';
import { useScope } from './FormScope';
import { InputRow, TextInputFor } from './inputs';

const TICKERS_OFFERED = 4;

/** Ticker, strategy and direction. A new trade can take any strategy, and its instrument follows. */
export function IdeaFields({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const { values, trade, set, replace } = useScope<TradeValues>();
  const typed = values.ticker.trim().toUpperCase();
  const matching = useRecents().tickers.filter((ticker) => ticker.startsWith(typed));

  return (
    <>
      <InputRow names={['ticker']}>
        <TextInputFor
          name="ticker"
          label={t('form.ticker')}
          autoCapitalize="characters"
          onBlur={() => typed !== values.ticker && set('ticker', typed)}
          width={88}
        />
        <SelectField
          label={t('form.strategy')}
          options={isNew ? STRATEGIES : strategiesFor(values.instrument)}
          value={values.strategy}
          nameOf={(strategy) => t(`trade.strategy.${strategy}`)}
          onChange={(strategy) => replace(withStrategy(values, strategy))}
          width={108}
        />
        <SelectField
          label={t('form.direction')}
          options={DIRECTIONS}
          value={trade.direction}
          nameOf={(direction) => t(`trade.direction.${direction}`)}
          onChange={(direction) => set('direction', direction)}
          width={74}
        />
      </InputRow>
      {isNew && matching.length > 0 && !matching.includes(typed) && (
        <Chips>
          {matching.slice(0, TICKERS_OFFERED).map((ticker) => (
            <Chip key={ticker} label={ticker} onPress={() => set('ticker', ticker)} />
          ))}
        </Chips>
      )}
    </>
  );
}
