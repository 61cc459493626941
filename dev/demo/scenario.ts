import type { Leg } from '@domain/trades/schema';
import type { Ticker } from './prices';

export interface LegTemplate extends Pick<Leg, 'side' | 'kind'> {
  /** The strike's distance from the spot price, in percent. */
  strikePercent?: number;
  /** Added to the strike after rounding, which fixes a spread's width. */
  strikeOffset?: number;
  daysToExpiry?: number;
  /** Shares or contracts. Defaults to the scenario's `notional` in shares, or to one contract. */
  quantity?: number;
}

/** `movePercent` is the underlying's change since the previous step. */
export type ScenarioStep =
  | { action: 'add' | 'trim' | 'close'; delayMinutes: number; movePercent: number }
  | { action: 'open' | 'roll'; delayMinutes: number; movePercent: number; legs: LegTemplate[] }
  | { action: 'expiry' | 'delivery' | 'settlement'; delayMinutes?: undefined; movePercent: number };

/** A template from which similar trades are generated. */
export interface Scenario {
  tradeCount: number;
  tickers: Ticker[];
  legs: LegTemplate[];
  notional?: number;
  steps: ScenarioStep[];
  /** The planned stop and target, as multiples of the net entry price. */
  stopRatio?: number;
  targetRatio?: number;
  tags: string[];
  notes: string[];
}
