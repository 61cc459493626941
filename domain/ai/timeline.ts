import { storyOf, timeBetween, type Step, type StoryFill } from '../options/story';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Zone } from '../time/zone';
import type { Moment } from '../trades/result';
import type { Leg } from '../trades/schema';
import { money } from './wording';

const STEPS_AT_EACH_END = 4;
const FILLS_PER_STEP = 4;

/** How a trade was built and unwound. A long one keeps its first and last steps, and counts the rest. */
export function timelineOf(legs: readonly Leg[], opened: Moment) {
  const story = storyOf(legs);
  const count = (kind: Step['kind']) => story.filter((step) => step.kind === kind).length;
  const kept = story.filter(
    (_, index) => index < STEPS_AT_EACH_END || index >= story.length - STEPS_AT_EACH_END,
  );
  return {
    timesAdded: count('added'),
    timesTrimmed: count('trimmed'),
    timesRolled: count('rolled'),
    middleStepsLeftOut: story.length - kept.length,
    steps: kept.map(({ kind, moment, cash, fills }, index) => ({
      step: kind,
      sinceEntry: index === 0 ? undefined : describeSpan(opened, moment),
      netCash: money(cash),
      fills: firstFew(fills.map(describeFill), FILLS_PER_STEP),
    })),
  };
}

/** A fill that has only a date carries a made-up time, which is never passed on. */
export function describeMoment({ executedAt, tradeDate }: Moment, zone: Zone): string {
  if (tradeDate) return `${tradeDate}, time of day unknown`;
  return `${zone.dayOf(executedAt)}, in the hour from ${zone.hourOf(executedAt)}:00`;
}

export function describeSpan(from: Moment, to: Moment): string {
  const { ms, isExact } = timeBetween(from, to);
  if (!isExact && ms === 0) return 'same day';
  if (!isExact || ms >= 2 * DAY_MS) return counted(ms / DAY_MS, 'day');
  return ms >= 2 * HOUR_MS ? counted(ms / HOUR_MS, 'hour') : counted(ms / MINUTE_MS, 'minute');
}

export function describeContract({ kind, strike, expiry }: Leg): string {
  return kind === 'stock' ? 'stock' : `${expiry} ${strike} ${kind}`;
}

export function firstFew(lines: string[], limit: number): string[] {
  return lines.length > limit ? [...lines.slice(0, limit), `and ${lines.length - limit} more`] : lines;
}

function describeFill({ leg, execution }: StoryFill): string {
  const verb = (leg.side === 'buy') === (execution.action === 'open') ? 'buy' : 'sell';
  const price = execution.priceAllocated ? 'within a net price' : `at ${execution.price}`;
  return `${verb} to ${execution.action} ${execution.quantity} × ${describeContract(leg)} ${price}`;
}

function counted(amount: number, unit: string): string {
  const whole = Math.round(amount);
  return `${whole} ${unit}${whole === 1 ? '' : 's'}`;
}
