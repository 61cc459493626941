import type { Contents } from './contents';
import { inGroups } from './groups';
import type { Edit, QueuedItem } from './rows';

/**
 * Lets later saves take the place of the rejected items that they build on, inheriting their base and group.
 *
 * This waits for a fresh rejection rather than happening at the save, because only then is it certain
 * that neither the item nor anything built on it has been applied.
 */
export function replaceRejected(contents: Contents, rejectedIds: ReadonlySet<string>): Edit[] {
  const { outbox, deliveries } = contents.tables;
  const unappliedGroupOf = new Map<string | null, QueuedItem[]>();
  const regrouped = new Set<QueuedItem[]>();
  const edits: Edit[] = [];

  for (const later of inGroups(outbox.values())) {
    const builtOn = new Set(later.flatMap((item) => [unappliedGroupOf.get(baseOf(item)) ?? []]));
    const earlier = [...builtOn].flat();
    if (earlier.length === 0 && !later.some(({ id }) => rejectedIds.has(id))) continue;

    const replaced = earlier.filter(({ id }) => later.some((item) => baseOf(item) === id));
    const group = [
      ...earlier.filter((item) => !replaced.includes(item)),
      ...later.map((item) => inheritBase(item, replaced)),
    ];
    for (const { id } of replaced) {
      unappliedGroupOf.delete(id);
      edits.push(['outbox', id, null], ['deliveries', id, null]);
    }
    for (const { id } of group) unappliedGroupOf.set(id, group);
    for (const absorbed of builtOn) regrouped.delete(absorbed);
    if (earlier.length > 0) regrouped.add(group);
  }

  // Each new group moves to the end of the outbox, where its items can follow one another.
  let sequence = contents.lastSequence;
  for (const items of regrouped) {
    const group = items.length > 1 ? items.at(-1)?.id : undefined;
    for (const item of items) {
      const { id } = item;
      edits.push(
        ['outbox', id, null],
        ['outbox', id, { ...item, group, sequence: ++sequence }],
        ['deliveries', id, { attempts: deliveries.get(id)?.attempts ?? 0, rejection: null }],
      );
    }
  }
  return edits;
}

function inheritBase(item: QueuedItem, replaced: readonly QueuedItem[]): QueuedItem {
  const parent = replaced.find(({ id }) => id === baseOf(item));
  return parent && item.entity === 'trade' ? { ...item, baseRevision: baseOf(parent) } : item;
}

function baseOf(item: QueuedItem): string | null {
  return item.entity === 'trade' ? item.baseRevision : null;
}
