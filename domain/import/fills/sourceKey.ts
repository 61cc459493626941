import type { BrokerName } from '../brokers/types';
import type { Fill } from './fill';

/**
 * What a later import has to know about an execution follows its source key:
 * - `left`: how much of its row found nothing to close, to be tried again once older history is in;
 * - `action`: the latest corporate action that flagged its leg, so that a checked trade isn't flagged again.
 */
type Remark = 'left' | 'action';

/**
 * Returns a function that sets each fill's `sourceKey` from its contract, time, side, quantity and price, so that
 * every spelling of a file gives the same keys. Identical rows are separate fills and get an occurrence number,
 * so it must be called in time order. Stored keys depend on this format.
 */
export function createSourceKeyAssigner(broker: BrokerName): (fill: Fill) => void {
  let previousSeconds: number | undefined;
  let previousKey = '';
  let occurrences: Map<string, number> | undefined;

  return (fill) => {
    const { contract, event, side, stamp, seconds, quantityText, priceText } = fill;
    const parts = [broker, contract.ticker, contract.name, stamp, event ?? side, quantityText, priceText];
    const key = parts.join(' ');
    fill.sourceKey = key;
    if (seconds === previousSeconds) {
      occurrences ??= new Map<string, number>().set(previousKey, 1);
      const occurrence = (occurrences.get(key) ?? 0) + 1;
      occurrences.set(key, occurrence);
      if (occurrence > 1) fill.sourceKey = `${key} #${occurrence}`;
    } else {
      occurrences = undefined;
      previousSeconds = seconds;
      previousKey = key;
    }
  };
}

/** The key without its remarks. */
export function fillKeyOf(sourceKey = ''): string {
  return sourceKey.split(';', 1)[0] ?? '';
}

export function remarkOf(sourceKey: string | undefined, remark: Remark): bigint | null {
  const digits = sourceKey?.includes(';') ? patternOf(remark).exec(sourceKey)?.[1] : undefined;
  return digits ? BigInt(digits) : null;
}

/** A null value removes the remark. */
export function withRemark(
  sourceKey: string | undefined,
  remark: Remark,
  value: bigint | null,
): string | undefined {
  const without = (sourceKey ?? '').replace(patternOf(remark), '');
  return value === null ? without || undefined : `${without};${remark}=${value}`;
}

function patternOf(remark: Remark): RegExp {
  return new RegExp(`;${remark}=(\\d+)`);
}
