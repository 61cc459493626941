import { randomUUID } from 'node:crypto';
import { closedTrade, item, save } from '../../../test/support/serverClient';
import { leg, open, trade } from '../../../test/support/trades';
import { FAULTS } from '../../trades/faults';
import { readItem } from '../readItem';

const NOW = '2026-04-30T12:00:00.000Z';

const boughtAt = (executedAt: string) => save(trade([leg('buy stock', open(1, 1, { executedAt }))]));
const changed = (changes: object) => save({ ...closedTrade(), ...changes });

describe('a pushed item', () => {
  it("may hold a fill up to five minutes ahead of the server's clock", () => {
    expect(readItem(boughtAt('2026-04-30T12:05:00.000Z'), NOW).intent.kind).toBe('trade');
  });

  it.each([
    [FAULTS.inFuture, boughtAt('2026-04-30T12:05:00.001Z')],
    [FAULTS.tooManyLegs, changed({ legs: Array(101).fill({}) })],
    [FAULTS.tooManyExecutions, changed({ legs: Array(2).fill({ executions: Array(501).fill({}) }) })],
    [FAULTS.tooManyTags, changed({ tags: Array(21).fill(0) })],
    [FAULTS.notesTooLong, changed({ notes: 'x'.repeat(4001) })],
    [FAULTS.tooLarge, changed({ plannedStop: '1'.repeat(13) })],
    [FAULTS.tooPrecise, changed({ plannedStop: '0.123456789' })],
    ['baseRevision: Invalid GUID', save(closedTrade(), 'first')],
    ["The item's entityId must be its payload's id", { ...save(closedTrade()), entityId: randomUUID() }],
    ['Use a date written as YYYY-MM-DD', item('journalDay', 'upsert', '2026-02-30')],
    [
      'contactEmail: Enter a valid e-mail address',
      item('profile', 'upsert', '', { contactEmail: 'x', updatedAt: NOW }),
    ],
    ["A device can't make that kind of change", item('xpEvent', 'delete', randomUUID())],
  ])('is refused with "%s"', (message, pushed) => {
    expect(readItem(pushed, NOW).intent).toEqual({ kind: 'invalid', message });
  });
});
