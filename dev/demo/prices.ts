import { DAY_MS, marketClose, type Instant } from '@domain/time/zone';
import type { Leg } from '@domain/trades/schema';
import { SESSION_MINUTES } from './marketCalendar';

/** Illustrative values, not market data. `volatility` is annualized. */
export const UNDERLYINGS = {
  AAPL: { basePrice: 255, volatility: 0.26, strikeInterval: 2.5 },
  AMD: { basePrice: 205, volatility: 0.48, strikeInterval: 2.5 },
  AMZN: { basePrice: 228, volatility: 0.32, strikeInterval: 2.5 },
  BAC: { basePrice: 52, volatility: 0.28, strikeInterval: 1 },
  IWM: { basePrice: 245, volatility: 0.21, strikeInterval: 1 },
  KO: { basePrice: 70, volatility: 0.2, strikeInterval: 1 },
  META: { basePrice: 660, volatility: 0.34, strikeInterval: 5 },
  MSFT: { basePrice: 490, volatility: 0.24, strikeInterval: 5 },
  NVDA: { basePrice: 182, volatility: 0.42, strikeInterval: 2.5 },
  QQQ: { basePrice: 605, volatility: 0.19, strikeInterval: 1 },
  SPX: { basePrice: 6700, volatility: 0.14, strikeInterval: 5 },
  SPY: { basePrice: 670, volatility: 0.15, strikeInterval: 1 },
  TSLA: { basePrice: 420, volatility: 0.52, strikeInterval: 5 },
  UBER: { basePrice: 88, volatility: 0.36, strikeInterval: 1 },
  XOM: { basePrice: 116, volatility: 0.24, strikeInterval: 1 },
};

export type Ticker = keyof typeof UNDERLYINGS;

/** A slow uptrend with a swing of a few weeks, so that trades close in time have similar prices. */
export function getSpotPrice(ticker: Ticker, minute: number): number {
  const sessionCount = minute / SESSION_MINUTES;
  const { basePrice, volatility } = UNDERLYINGS[ticker];
  return basePrice * (1 + volatility * (sessionCount / 500 + Math.sin(sessionCount / 6) / 8));
}

/** The price of one share's worth of `leg`. Option prices assume logistically distributed returns. */
export function getLegPrice(leg: Leg, ticker: Ticker, spotPrice: number, instant: Instant): number {
  if (leg.expiry === null) return spotPrice;
  const yearsToExpiry = (Date.parse(marketClose(leg.expiry)) - Date.parse(instant)) / (365 * DAY_MS);
  const standardDeviation = spotPrice * UNDERLYINGS[ticker].volatility * Math.sqrt(yearsToExpiry);
  const scale = (standardDeviation * Math.sqrt(3)) / Math.PI;
  const moneyness = (spotPrice - Number(leg.strike)) * (leg.kind === 'call' ? 1 : -1);
  return Math.max(scale * Math.log1p(Math.exp(moneyness / scale)), 0.01);
}
