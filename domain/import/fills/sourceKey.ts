/**
 * A source key is `broker:id`, followed by whatever a later import has to know about the execution:
 * - `left`: how much of its row found nothing to close, to be tried again once older history is in;
 * - `action`: the latest corporate action that flagged its leg, so that a checked trade isn't flagged again.
 */
type Remark = 'left' | 'action';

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
