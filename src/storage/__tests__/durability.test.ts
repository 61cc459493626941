import fc from 'fast-check';
import { newestFirst } from '@domain/trades/entry';
import {
  answerAll,
  closedTrade,
  NOW,
  openCopy,
  openTrade,
  page,
  pulled,
  restarted,
  stateOf,
  type TestCopy,
} from '../../../test/support/deviceCopy';
import { createDisk, type Disk } from '../../../test/support/deviceDisk';
import { leg, open, trade } from '../../../test/support/trades';
import { StorageError } from '../storageError';

const [kept, absorbed, fresh] = [openTrade(), openTrade(), closedTrade()];
const wordy = (count: number) =>
  Array.from({ length: count }, () => closedTrade({ notes: 'é'.repeat(4000) }));
const imported = wordy(80);
const pulledPage = page({ trades: imported.map((each) => pulled(each)) });
const sizeOf = ({ values }: Disk) => [...values.values()].join('').length;

const WRITES: [string, (copy: TestCopy) => Promise<unknown>][] = [
  ['a save with its XP and day', ({ journal }) => journal.commit({ save: [fresh] })],
  [
    'a merge',
    ({ journal }) =>
      journal.commit({ save: [{ ...kept, legs: [...kept.legs, ...absorbed.legs] }], remove: [absorbed] }),
  ],
  ['an import that spans several values', ({ journal }) => journal.commitMany({ save: imported })],
  ['a pulled page with its cursor', ({ replica }) => replica.applyPage(pulledPage)],
  ["the server's answer to a push", (copy) => answerAll(copy)],
];

/** A disk on which the next write also starts a compaction. */
async function busyDisk(): Promise<Disk> {
  const { journal, disk } = await openCopy(createDisk(), '2026-04-14T12:00:00Z');
  for (let count = 0; count < 16; count++) await journal.commit({ save: [count % 2 ? kept : absorbed] });
  return disk;
}

function outline(copy: TestCopy) {
  const { versions, outbox, xp, journalDays, cursor } = stateOf(copy);
  const trades = versions.map((each) => [each.trade.id, each.trade.legs.length, each.deleted].join());
  return { trades, outbox: outbox.map(({ entityId }) => entityId), xp, journalDays, cursor };
}

describe.each(WRITES)('%s', (_name, write) => {
  async function start(disk: Disk) {
    const copy = await openCopy(createDisk(disk.values));
    await copy.journal.load();
    return copy;
  }

  async function outcomes(disk: Disk) {
    const copy = await start(disk);
    const before = outline(copy);
    await write(copy);
    return { before, after: outline(copy) };
  }

  const succeeds = (copy: TestCopy) =>
    write(copy).then(
      () => true,
      (error: unknown) => (expect(error).toEqual(new StorageError('write')), false),
    );

  test('is stored whole or not at all, wherever the app is killed', async () => {
    const disk = await busyDisk();
    const { before, after } = await outcomes(disk);
    expect(after).not.toEqual(before);

    for (let calls = 0, wasKilled = true; wasKilled; calls++) {
      const copy = await start(disk);
      copy.run.killAfter(calls);
      const isConfirmed = await succeeds(copy);
      await copy.close();
      wasKilled = copy.run.isKilled();

      const next = await restarted(copy);
      expect(outline(next)).toEqual(isConfirmed ? after : before);
      await next.journal.commit({ save: [openTrade()] });
      expect(outline(await restarted(next))).toEqual(outline(next));
      expect(next.reports).toEqual([]);
    }
  });

  test('changes nothing when the disk fills up, and works once there is room', async () => {
    const disk = await busyDisk();
    const { before, after } = await outcomes(disk);

    for (let room = 0, isConfirmed = false; !isConfirmed; room++) {
      const copy = await start(disk);
      let writesLeft = room;
      copy.disk.refuses = (call) => call === 'write' && writesLeft-- <= 0;
      isConfirmed = await succeeds(copy);
      if (!isConfirmed) {
        expect(outline(copy)).toEqual(before);
        expect([...copy.disk.values.keys()]).toEqual([...disk.values.keys()]);
        copy.disk.refuses = () => false;
        await write(copy);
      }
      expect(outline(await restarted(copy))).toEqual(after);
    }
  });
});

describe('the stored journal', () => {
  test('reads back exactly as it was shown, after any run of writes and restarts', async () => {
    const trades = Array.from({ length: 8 }, (_, day) =>
      closedTrade({}, `2026-04-0${(day % 4) + 1}T15:00:00Z`),
    );
    const step = fc.record({
      kind: fc.constantFrom('save', 'save', 'remove', 'pull', 'applied', 'rejected', 'fail', 'restart'),
      target: fc.constantFrom(...trades),
      length: fc.constantFrom(0, 10, 4000),
    });

    const holds = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 90 }), async (steps) => {
      let copy = await openCopy();
      for (const { kind, target, length } of steps) {
        const edited = { ...(copy.journal.entry(target.id)?.trade ?? target), notes: 'x'.repeat(length) };
        if (kind === 'save' || kind === 'remove') await copy.journal.commit({ [kind]: [edited] });
        if (kind === 'pull') await copy.replica.applyPage(page({ trades: [pulled(edited)] }));
        if (kind === 'applied' || kind === 'rejected') await answerAll(copy, kind);
        if (kind === 'fail') await copy.replica.recordFailure(copy.outbox().map(({ id }) => id));
        if (kind !== 'restart') continue;
        const before = stateOf(copy);
        copy = await restarted(copy);
        expect(stateOf(copy)).toEqual(before);
      }
      const { entries } = copy.journal.snapshot();
      expect(entries).toEqual([...entries].sort(newestFirst));
      expect(stateOf(await restarted(copy))).toEqual(stateOf(copy));
    });
    await fc.assert(holds, { seed: 4, numRuns: 25 });
  });

  test('does not grow with the number of edits and syncs', async () => {
    const copy = await openCopy();
    for (let count = 0; count < 400; count++) {
      await copy.journal.commit({ save: [{ ...kept, notes: String(count).repeat(500) }] });
      await copy.replica.recordFailure(copy.outbox().map(({ id }) => id));
      await answerAll(copy);
    }
    await copy.close();

    expect(copy.disk.values.size).toBeLessThan(25);
    expect(sizeOf(copy.disk)).toBeLessThan(40_000);
  });

  test('gives back the space of an outbox that has been sent', async () => {
    const copy = await openCopy();
    await copy.journal.commitMany({ save: imported });
    const whilePending = sizeOf(copy.disk);

    await answerAll(copy);
    await copy.close();

    expect(sizeOf(copy.disk)).toBeLessThan(whilePending);
  });

  test('is not rewritten by a save or a failed attempt', async () => {
    const copy = await openCopy();
    await copy.journal.commitMany({ save: wordy(200) });
    const journalBytes = copy.disk.bytesWritten;

    await copy.journal.commit({ save: [fresh] });
    await copy.replica.recordFailure(copy.outbox().map(({ id }) => id));
    await copy.close();

    expect(copy.disk.bytesWritten - journalBytes).toBeLessThan(journalBytes / 20);
  });

  test('holds no value over 1 MB, even with the largest trade allowed', async () => {
    const fills = Array.from({ length: 1000 }, () =>
      open('99999999.99999999', '999999999999.99999999', { sourceKey: '株'.repeat(200) }),
    );
    const largest = trade([leg('buy stock', ...fills)], { notes: '株'.repeat(4000) });
    const copy = await openCopy();

    await copy.journal.commitMany({ save: [...imported, largest, ...wordy(80)] });

    const sizes = [...copy.disk.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect((await restarted(copy)).journal.entry(largest.id)?.trade.legs).toEqual(largest.legs);
  });

  test('is out of sight of another user on the same phone', async () => {
    const first = await openCopy();
    await first.journal.commit({ save: [fresh] });
    await first.journal.writeLocal('draft', 'KO');

    const second = await openCopy(first.disk, NOW, '22222222-2222-4222-8222-222222222222');

    expect(stateOf(second)).toMatchObject({ status: 'ready', versions: [], outbox: [], xp: 0 });
    expect(await second.journal.readLocal('draft')).toBeNull();
  });
});
