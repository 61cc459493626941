import type { BrokerName } from '../brokers/types';
import type { Fill } from './fill';

/**
 * What a later import has to know about an execution follows its source key:
 * - `left`: how much of its row found nothing to close, to be tried again once older history is in;
 * - `action`: the latest corporate action that flagged its leg, so that a checked trade isn't flagged again.
 */
type Remark = 'left' | 'action';

/**
 * Names each fill by what it traded, when, how much and at what price, so that every spelling of a file agrees.
 * Identical rows are separate fills, and are told apart by counting them, so fills must come in time order.
 * Stored keys depend on this spelling.
 */
export function createNamer(broker: BrokerName): (fill: Fill) => void {
  let previous: Fill | undefined;
  let counts: Map<string, number> | undefined;

  return (fill) => {
    const { contract, event, side, when } = fill;
    const key = [
      broker,
      contract.ticker,
      contract.name,
      when.stamp / 1000,
      event ?? side,
      fill.quantityText,
      fill.priceText,
    ].join(' ');
    counts =
      previous?.ms === fill.ms ? (counts ?? new Map<string, number>().set(previous.sourceKey, 1)) : undefined;
    const count = (counts?.get(key) ?? 0) + 1;
    counts?.set(key, count);
    fill.sourceKey = count === 1 ? key : `${key} #${count}`;
    previous = fill;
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
