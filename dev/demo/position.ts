import type { NewId } from '@domain/ids';
import { ONE, toUnits } from '@domain/money/decimal';
import { endOptions, type Ending } from '@domain/options/endings';
import { nearestExpiry } from '@domain/options/story';
import { marketClose } from '@domain/time/zone';
import { openLegs, runLeg, withExecution } from '@domain/trades/leg';
import { MULTIPLIERS, type Execution, type Leg } from '@domain/trades/schema';
import type { Random } from '../random';
import type { MarketCalendar } from './marketCalendar';
import { getLegPrice, getSpotPrice, UNDERLYINGS, type Ticker } from './prices';
import type { LegTemplate, Scenario, ScenarioStep } from './scenario';

interface SimulationContext {
  calendar: MarketCalendar;
  random: Random;
  newId: NewId;
  ticker: Ticker;
  startMinute: number;
}

const FEE_PER_CONTRACT = 0.65;
const FEE_PER_STOCK_ORDER = 1;
const DEFAULT_NOTIONAL = 12_000;

/** Runs a scenario's steps from `startMinute` and returns the resulting legs. */
export function simulatePosition(scenario: Scenario, context: SimulationContext): Leg[] {
  const { calendar, random, newId, ticker, startMinute } = context;
  let legs: Leg[] = [];
  let minute = startMinute;
  let executedAt = calendar.getInstant(minute, random.between(0, 59));
  let spotPrice = getSpotPrice(ticker, minute);

  function addExecution(leg: Leg, action: Execution['action'], quantity: number, event?: 'roll'): void {
    legs = withExecution(legs, leg.id, {
      id: newId(),
      action,
      quantity: String(quantity),
      price: getLegPrice(leg, ticker, spotPrice, executedAt).toFixed(2),
      fees: (leg.kind === 'stock' ? FEE_PER_STOCK_ORDER : FEE_PER_CONTRACT * quantity).toFixed(2),
      executedAt,
      event,
    });
  }

  function openLeg(template: LegTemplate, event?: 'roll'): void {
    const { side, kind, strikePercent = 0, strikeOffset = 0, daysToExpiry = 0, quantity } = template;
    const { strikeInterval } = UNDERLYINGS[ticker];
    const isStock = kind === 'stock';
    const strike = roundToMultiple(spotPrice * (1 + strikePercent / 100), strikeInterval) + strikeOffset;
    const leg: Leg = {
      id: newId(),
      side,
      kind,
      strike: isStock ? null : String(strike),
      expiry: isStock ? null : calendar.getExpiry(minute, daysToExpiry),
      multiplier: MULTIPLIERS[kind],
      executions: [],
    };
    const shareCount = roundToMultiple((scenario.notional ?? DEFAULT_NOTIONAL) / spotPrice, 10);
    legs = [...legs, leg];
    addExecution(leg, 'open', quantity ?? (isStock ? shareCount : 1), event);
  }

  function endAtExpiry(kind: Ending['kind']): void {
    const expiry = nearestExpiry(legs);
    if (!expiry) throw new Error(`Step "${kind}" requires an open option leg`);
    const options = openLegs(legs).filter((leg) => leg.expiry === expiry);
    const ended = options.map((leg) => ({ leg, contracts: runLeg(leg).held }));
    const ending = { kind, price: toUnits(spotPrice.toFixed(2)), moment: null, leavesOutShares: false };
    legs = endOptions(legs, ended, ending, { fees: 0n, now: marketClose(expiry), newId });
    minute = calendar.getMinuteBefore(new Date(marketClose(expiry)));
  }

  function applyStep(step: ScenarioStep): void {
    const heldLegs = openLegs(legs);
    switch (step.action) {
      case 'add':
        return heldLegs.forEach((leg) => addExecution(leg, 'open', getHeldQuantity(leg)));
      case 'trim':
        return heldLegs.forEach((leg) => addExecution(leg, 'close', getHeldQuantity(leg) / 2));
      case 'close':
        return heldLegs.forEach((leg) => addExecution(leg, 'close', getHeldQuantity(leg)));
      case 'open':
        return step.legs.forEach((template) => openLeg(template));
      case 'roll':
        heldLegs.forEach((leg) => addExecution(leg, 'close', getHeldQuantity(leg), 'roll'));
        return step.legs.forEach((template) => openLeg(template, 'roll'));
      default:
        return endAtExpiry(step.action);
    }
  }

  scenario.legs.forEach((template) => openLeg(template));
  for (const step of scenario.steps) {
    minute += step.delayMinutes ?? 0;
    executedAt = calendar.getInstant(minute, random.between(0, 59));
    spotPrice *= 1 + (step.movePercent / 100) * (0.8 + 0.4 * random.next());
    applyStep(step);
  }
  return legs;
}

function getHeldQuantity(leg: Leg): number {
  return Number(runLeg(leg).held / ONE);
}

function roundToMultiple(value: number, interval: number): number {
  return Math.round(value / interval) * interval;
}
