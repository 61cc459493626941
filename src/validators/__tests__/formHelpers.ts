import { blankValues, withStrategy } from '../layout';
import { readForm } from '../reader';
import { readTrade } from '../tradeValues';

export const NOW = '2026-06-01T12:00:00.000Z';

/** Messages are reported as their translation keys. */
export const SURROUNDINGS = { t: (key) => key, now: NOW, currencySymbol: '$' };

export const submitForm = (values) => readForm(readTrade, values, SURROUNDINGS);

/** The round with `fields` set and one of `prices` on each of its fills. */
export function fillRound(round, prices, fields = {}) {
  const fills = Object.entries(round.fills).map(([legId, fill], index) => [
    legId,
    { ...fill, price: prices[index] ?? '' },
  ]);
  return { ...round, ...fields, fills: Object.fromEntries(fills) };
}

export function createStockValues(quantity, entryPrice, exitPrice, exitFields = {}) {
  const values = blankValues('stock');
  const [entry, exit] = values.rounds;
  const rounds = [fillRound(entry, [entryPrice], { quantity }), fillRound(exit, [exitPrice], exitFields)];
  return { ...values, ticker: 'aapl', rounds };
}

export function createOptionValues(strategy, strikes, prices, entryFields = {}) {
  const values = withStrategy(blankValues('stock'), strategy);
  return {
    ...values,
    ticker: 'spy',
    expiry: '2026-06-19',
    legs: values.legs.map((leg, index) => ({ ...leg, strike: strikes[index] ?? '' })),
    rounds: [fillRound(values.rounds[0], prices, entryFields)],
  };
}
