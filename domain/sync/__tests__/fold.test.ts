import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createMemoryAccount } from '../../../dev/api/memoryAccount';
import { closedTrade, item, remove, save } from '../../../test/support/serverClient';
import { leg, open, trade } from '../../../test/support/trades';
import type { Trade } from '../../trades/schema';
import type { ReceivedItem } from '../contract';

const NOW = '2026-04-30T12:00:00.000Z';

/** An account that holds one trade. `version` makes an edit of it, dated a day in April. */
function setUp() {
  const account = createMemoryAccount(randomUUID(), () => new Date(NOW));
  const original = closedTrade({ notes: 'original' });
  const first = save(original);
  account.push([first]);
  const name = (each: Trade & { deleted: boolean }) => (each.deleted ? `deleted ${each.notes}` : each.notes);
  return {
    account,
    original,
    base: first.id,
    version: (notes: string, day: number) => ({
      ...original,
      notes,
      updatedAt: new Date(Date.UTC(2026, 3, day)).toISOString(),
    }),
    push: (...items: ReceivedItem[]) => account.push(items).map(({ status }) => status),
    state() {
      const { trades, conflicts } = account.pull();
      return {
        current: trades.map(name),
        kept: conflicts.flatMap(({ version }) => (version ? name(version) : [])).sort(),
      };
    },
  };
}

describe('edits', () => {
  it('made one after another never conflict, whatever the clocks say', () => {
    const { base, version, push, state } = setUp();
    const ahead = save(version('ahead', 9), base);
    expect(push(ahead, save(version('behind', 2), ahead.id))).toEqual(['applied', 'applied']);
    expect(state()).toEqual({ current: ['behind'], kept: [] });
  });

  it('from one base leave the newest current and keep every other, in any order of arrival', () => {
    const rivals = fc.uniqueArray(
      fc.record({ id: fc.uuid(), day: fc.integer({ min: 2, max: 5 }), isDelete: fc.boolean() }),
      {
        minLength: 2,
        selector: ({ id, isDelete }) => isDelete || id,
      },
    );
    fc.assert(
      fc.property(rivals, (edits) => {
        const { base, version, push, state } = setUp();
        for (const { id, day, isDelete } of edits)
          push({ ...(isDelete ? remove : save)(version(id, day), base), id });
        const [newest, ...others] = [...edits]
          .sort((a, b) => b.day - a.day || (a.id < b.id ? 1 : -1))
          .map(({ id, isDelete }) => (isDelete ? `deleted ${id}` : id));
        expect(state()).toEqual({ current: [newest], kept: others.sort() });
      }),
      { seed: 1 },
    );
  });

  it('dated in the future are brought back to now', () => {
    const { account, base, version, push } = setUp();
    push(save(version('from a fast clock', 400), base));
    expect(account.pull().trades[0]?.updatedAt).toBe(NOW);
  });

  it.each(['first', 'second'] as const)(
    'that say the same are no conflict, nor is a follow-up to the %s',
    (which) => {
      const { base, version, push, state } = setUp();
      const twins = { first: save(version('same', 2), base), second: save(version('same', 3), base) };
      expect(push(twins.first, twins.second, save(version('next', 4), twins[which].id))).toEqual(
        Array(3).fill('applied'),
      );
      expect(push(save(version('stale', 5), twins[which].id))).toEqual(['conflict']);
      expect(state()).toEqual({ current: ['stale'], kept: ['next'] });
    },
  );

  it.each([
    [4, { current: ['theirs'], kept: ['mine again'] }],
    [6, { current: ['mine again'], kept: ['theirs'] }],
  ])('on top of a loser, on day %i, take its place instead of adding a conflict', (day, expected) => {
    const { base, version, push, state } = setUp();
    const mine = save(version('mine', 3), base);
    push(save(version('theirs', 5), base));
    push(mine, save(version('mine again', day), mine.id));
    expect(state()).toEqual(expected);
  });
});

describe('a delete', () => {
  it('of what another device has deleted is no conflict', () => {
    const { base, version, push, state } = setUp();
    expect(push(remove(version('later', 3), base), remove(version('earlier', 2), base))).toEqual([
      'applied',
      'applied',
    ]);
    expect(state()).toEqual({ current: ['deleted later'], kept: [] });
  });

  it.each([null, {}, { legs: 'not a trade' }])(
    "with the payload %j keeps the server's content",
    (payload) => {
      const { original, push, state } = setUp();
      expect(
        push(item('trade', 'delete', original.id, payload), item('trade', 'delete', randomUUID(), payload)),
      ).toEqual(['applied', 'applied']);
      expect(state()).toEqual({ current: ['deleted original'], kept: [] });
    },
  );

  it('of an unknown trade with a future execution stores a tombstone', () => {
    const { push, state } = setUp();
    const futureLeg = leg('buy stock', open(1, 1, { executedAt: '2026-05-01T12:00:00Z' }));
    expect(push(remove(trade([futureLeg], { notes: 'future' }), null))).toEqual(['applied']);
    expect(state()).toEqual({ current: ['original', 'deleted future'], kept: [] });
  });

  it('that names no base still loses to a newer edit', () => {
    const { original, push, state } = setUp();
    expect(push(item('trade', 'delete', original.id, { updatedAt: '2026-03-01T00:00:00Z' }))).toEqual([
      'conflict',
    ]);
    expect(state()).toEqual({ current: ['original'], kept: ['deleted original'] });
  });
});

describe('items that belong together', () => {
  const grouped = (...items: ReceivedItem[]) => items.map((each) => ({ ...each, group: items[0]?.id }));

  it('are all rejected when one is, along with what builds on them, and nothing else', () => {
    const { base, version, push, state } = setUp();
    const deletion = remove(version('merged away', 2), base);
    const merge = grouped(deletion, save({ ...closedTrade(), legs: [] }));
    const later = [save(version('restored', 3), deletion.id), save(closedTrade({ notes: 'unrelated' }))];
    expect(push(...merge, ...later)).toEqual(['rejected', 'rejected', 'rejected', 'applied']);
    expect(state()).toEqual({ current: ['original', 'unrelated'], kept: [] });
  });

  it.each([
    ['all apply when they are the newer', 6, { current: ['one half', 'other half'], kept: ['theirs'] }],
    [
      'are all kept as conflicts when one loses',
      4,
      { current: ['theirs', 'deleted other half'], kept: ['one half', 'other half'] },
    ],
  ])('%s', (_title, day, expected) => {
    const { base, version, push, state } = setUp();
    push(save(version('theirs', 5), base));
    push(...grouped(save(closedTrade({ notes: 'other half' })), save(version('one half', day), base)));
    expect(state()).toEqual(expected);
  });

  it('may build on each other', () => {
    const { base, version, push } = setUp();
    const first = save(version('first', -1), base);
    expect(push(...grouped(first, save(version('second', -2), first.id)))).toEqual(['applied', 'applied']);
  });
});
