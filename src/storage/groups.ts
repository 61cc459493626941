/** Splits outbox items, in order, into what must travel together: a whole group, or an item by itself. */
export function* inGroups<Item extends { group?: string }>(items: Iterable<Item>): Generator<Item[]> {
  let members: Item[] = [];
  for (const item of items) {
    if (members[0] && (item.group === undefined || item.group !== members[0].group)) {
      yield members;
      members = [];
    }
    members.push(item);
  }
  if (members.length > 0) yield members;
}
