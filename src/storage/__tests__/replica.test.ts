import type { Trade } from '@domain/trades/schema';
import {
  analysisOf,
  answerAll,
  closedTrade,
  NOW,
  openCopy,
  page,
  pulled,
  restarted,
  shown,
  type TestCopy,
} from '../../../test/support/deviceCopy';

const [first, second, third] = [closedTrade(), closedTrade(), closedTrade()];
const revisionOf = ({ id }: Trade) => `${id}-1`;
const tradeItems = (copy: TestCopy) => copy.outbox().filter((item) => item.entity === 'trade');

async function syncedCopy() {
  const copy = await openCopy();
  const trades = [first, second, third].map((each) => pulled(each, { revision: revisionOf(each) }));
  await copy.replica.applyPage(page({ trades, analyses: [analysisOf(first)], journalDays: ['2026-04-15'] }));
  return copy;
}

function edit(copy: TestCopy, notes: string, ...trades: Trade[]) {
  return copy.journal.commit({ save: trades.map((each) => ({ ...shown(copy, each), notes })) });
}

function reject(copy: TestCopy, items = copy.outbox()) {
  return copy.replica.recordResults(items.map(({ id }) => ({ id, status: 'rejected', message: 'No' })));
}

describe('a pull', () => {
  test('never overwrites a pending edit', async () => {
    const copy = await syncedCopy();
    await edit(copy, 'Mine', first);

    await copy.replica.applyPage(page({ trades: [pulled({ ...first, notes: 'Theirs', updatedAt: NOW })] }));

    expect(shown(await restarted(copy), first).notes).toBe('Mine');
    expect(tradeItems(copy)).toMatchObject([{ baseRevision: revisionOf(first) }]);
  });

  test("that echoes this device's own save writes nothing and changes nothing", async () => {
    const copy = await syncedCopy();
    await edit(copy, 'Mine', first);
    const echo = pulled(shown(copy, first), { revision: copy.outbox()[0]?.id });
    await answerAll(copy);
    const [snapshot, bytes] = [copy.journal.snapshot(), copy.disk.bytesWritten];

    await copy.replica.applyPage(page({ trades: [echo], journalDays: ['2026-04-15'] }));

    expect(copy.journal.snapshot()).toBe(snapshot);
    expect(copy.disk.bytesWritten).toBe(bytes);
  });

  test('with a trade that makes no sense stores nothing and leaves the cursor', async () => {
    const copy = await syncedCopy();
    const broken = page({ trades: [{ ...pulled(first), legs: [] }], cursor: '2026-05-01T00:00:00.000Z' });

    await expect(copy.replica.applyPage(broken)).rejects.toThrow();

    expect((await restarted(copy)).replica.cursor()).toBe(NOW);
  });
});

describe('analyses', () => {
  test('the score is that of the latest one that succeeded', async () => {
    const { replica, journal } = await syncedCopy();
    const better = analysisOf(first, { score: 91, createdAt: '2026-04-11T00:00:00.000Z' });
    const failed = analysisOf(first, { status: 'failed', score: null, createdAt: NOW });

    await replica.applyPage(page({ analyses: [failed, better] }));

    expect(journal.entry(first.id)?.score).toBe(91);
    expect(journal.analyses(first.id).map(({ score }) => score)).toEqual([null, 91, 80]);
  });

  test('are hidden by a delete, and come back if that delete loses a conflict', async () => {
    const copy = await syncedCopy();
    await copy.journal.commit({ remove: [first] });
    expect(copy.journal.analyses(first.id)).toEqual([]);

    await answerAll(copy, 'conflict');
    await copy.replica.applyPage(page({ trades: [pulled({ ...first, notes: 'Theirs' })] }));

    expect(copy.journal.entry(first.id)?.score).toBe(80);
  });

  test('are dropped once a pull confirms a delete, even if the trade has since been restored', async () => {
    const copy = await syncedCopy();
    const later = analysisOf(first, { score: 55, createdAt: NOW });
    await copy.replica.applyPage(page({ analyses: [later] }));

    const restored = pulled(first, { lastDeletedAt: '2026-04-12T00:00:00.000Z' });
    await copy.replica.applyPage(page({ trades: [restored] }));

    expect((await restarted(copy)).journal.analyses(first.id)).toEqual([later]);
  });
});

describe('a rejected item', () => {
  test('stays queued with its reason and its attempts', async () => {
    const before = await syncedCopy();
    await edit(before, 'Refused', first);
    await before.replica.recordFailure(before.outbox().map(({ id }) => id));
    await reject(before);

    const copy = await restarted(before);
    expect(copy.outbox()).toMatchObject([{ attempts: 2, rejection: 'No' }]);
    expect(copy.journal.entry(first.id)).toMatchObject({ syncState: 'pending', rejection: 'No' });
  });

  test('is kept under a later save, since a retry whose reply was lost may have applied it', async () => {
    const copy = await syncedCopy();
    await edit(copy, 'Refused', first);
    await reject(copy);

    await edit(copy, 'Mended', first);

    const [refused] = copy.outbox();
    expect(copy.outbox()).toMatchObject([{ rejection: null }, { baseRevision: refused?.id }]);
    expect(copy.journal.entry(first.id)?.rejection).toBeNull();
  });

  test('is replaced by the last save or delete built on it, which inherits its base', async () => {
    const copy = await syncedCopy();
    await edit(copy, 'Refused', first);
    const sent = copy.outbox();
    await edit(copy, 'Mended', first);
    await copy.journal.commit({ remove: [shown(copy, first)] });

    await reject(copy, sent);

    const replacement = { op: 'delete', baseRevision: revisionOf(first), rejection: null };
    expect((await restarted(copy)).outbox()).toMatchObject([replacement]);
    expect(copy.journal.snapshot().pendingCount).toBe(1);
  });

  test('hands its group on too, so that two overlapping merges still apply whole', async () => {
    const copy = await syncedCopy();
    await edit(copy, 'First merge', first, second);
    const sent = copy.outbox();
    await edit(copy, 'Between', third);
    await edit(copy, 'Second merge', second, third);

    await reject(copy, sent);

    const [between, ...merged] = tradeItems(copy);
    expect(between).toMatchObject({ payload: { notes: 'Between' }, baseRevision: revisionOf(third) });
    expect(merged.map(({ payload, baseRevision }) => [payload.notes, baseRevision])).toEqual([
      ['First merge', revisionOf(first)],
      ['Second merge', revisionOf(second)],
      ['Second merge', between?.id],
    ]);
    expect([...new Set(merged.map(({ group }) => group))]).toEqual([expect.any(String)]);
    expect((await restarted(copy)).outbox()).toEqual(copy.outbox());
  });
});
