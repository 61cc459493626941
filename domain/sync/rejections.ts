import type { CheckedItem } from './readItem';

/**
 * The items that must not apply, each with the reason: the invalid ones, the rest of their groups,
 * and whatever builds on any of those.
 */
export function findRejections(items: readonly CheckedItem[]): Map<CheckedItem, string> {
  const rejections = new Map<CheckedItem, string>();
  for (const item of items) {
    if (item.intent.kind === 'invalid') rejections.set(item, item.intent.message);
  }
  // A Map's iterator also visits what is added on the way.
  for (const [rejected, message] of rejections) {
    for (const item of items) {
      if (!rejections.has(item) && dependsOn(item, rejected)) rejections.set(item, message);
    }
  }
  return rejections;
}

function dependsOn({ group, intent }: CheckedItem, other: CheckedItem): boolean {
  if (group && group === other.group) return true;
  return intent.kind === 'trade' && intent.base === other.id;
}
