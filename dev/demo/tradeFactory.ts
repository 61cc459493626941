import { derivedId } from '@domain/ids';
import { abs, unitsText } from '@domain/money/decimal';
import { storyOf } from '@domain/options/story';
import { recognizeStrategy } from '@domain/options/strategy';
import { netPosition } from '@domain/trades/netPrice';
import { tradeSchema, type Trade } from '@domain/trades/schema';
import type { Random } from '../random';
import type { MarketCalendar } from './marketCalendar';
import { simulatePosition } from './position';
import type { Scenario } from './scenario';

export type CreateTrade = (scenario: Scenario, startMinute: number) => Trade;

/** Ids depend only on the order of calls, so every generated journal has the same ones. */
export function createTradeFactory(calendar: MarketCalendar, random: Random): CreateTrade {
  let idCount = 0;
  const newId = () => derivedId('demo', String(idCount++));

  return (scenario, startMinute) => {
    const ticker = random.pick(scenario.tickers);
    const legs = simulatePosition(scenario, { calendar, random, newId, ticker, startMinute });
    const entryPrice = Number(unitsText(abs(netPosition({ legs }).entry)));
    const getPlannedPrice = (ratio?: number) => (ratio ? (entryPrice * ratio).toFixed(2) : null);
    return tradeSchema.parse({
      id: newId(),
      instrument: legs.every(({ kind }) => kind === 'stock') ? 'stock' : 'option',
      ticker,
      ...recognizeStrategy(legs),
      plannedStop: getPlannedPrice(scenario.stopRatio),
      plannedTarget: getPlannedPrice(scenario.targetRatio),
      notes: random.pick(scenario.notes),
      tags: scenario.tags,
      updatedAt: storyOf(legs).at(-1)?.moment.executedAt,
      legs,
    });
  };
}
