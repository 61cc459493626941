import { namedZone } from '@domain/time/zone';
import {
  analysisOf,
  closedTrade,
  openCopy,
  openTrade,
  page,
  pulled,
  USER_ID,
} from '../../../test/support/deviceCopy';
import { createDisk } from '../../../test/support/deviceDisk';
import { StorageError } from '../storageError';

const closedOn = (day: string, count: number, notes = '') =>
  Array.from({ length: count }, () => closedTrade({ notes }, `${day}T01:00:00Z`));

async function filledCopy(thisWeek = closedOn('2026-04-13', 2)) {
  const copy = await openCopy();
  const trades = [...thisWeek, ...closedOn('2026-04-12', 20), openTrade()];
  const analyses = thisWeek.map((each) => analysisOf(each));
  await copy.replica.applyPage(page({ trades: trades.map((each) => pulled(each)), analyses }));
  await copy.journal.changeSettings({ theme: 'adventurer' });
  await copy.journal.commit({ save: [openTrade()] });
  await copy.close();
  return copy;
}

describe('a start', () => {
  test('shows settings, figures, open trades and the last five closed before any segment is read', async () => {
    const before = await filledCopy();
    const { entries, settings, credits, xp, journalDays, pendingCount } = before.journal.snapshot();
    const keysRead: string[] = [];
    before.disk.refuses = (_call, key) => (keysRead.push(key), false);

    const { journal } = await openCopy(before.disk);

    const open = entries.filter(({ result }) => result.status === 'open');
    const figures = { settings, credits, xp, journalDays, pendingCount };
    expect(journal.snapshot()).toMatchObject({ status: 'loading', ...figures });
    expect(journal.snapshot().entries).toEqual([...entries.slice(0, 5), ...open]);
    expect(journal.entry(open[0]?.trade.id ?? '')).toEqual(open[0]);
    expect(keysRead.join()).not.toContain('segment');

    await journal.load();
    expect(journal.snapshot()).toEqual(before.journal.snapshot());
  });

  test("shows all of this week's trades, however many closed after them", async () => {
    const { journal } = await openCopy((await filledCopy(closedOn('2026-04-13', 30))).disk);
    expect(journal.snapshot().status).toBe('loading');
    expect(journal.snapshot().entries.filter(({ result }) => result.closed)).toHaveLength(30);
  });

  test('loads the journal first when the week is too large for a summary, so no total is wrong', async () => {
    const { disk } = await filledCopy(closedOn('2026-04-13', 400, 'x'.repeat(4000)));
    const { journal } = await openCopy(disk);
    expect(journal.snapshot().status).toBe('ready');
    expect(journal.snapshot().entries).toHaveLength(422);
  });

  test('stays quick with more old open trades than a summary can hold', async () => {
    const copy = await openCopy();
    await copy.journal.commitMany({ save: Array.from({ length: 300 }, () => openTrade()) });

    const { status, entries } = (await openCopy(copy.disk)).journal.snapshot();

    expect(status).toBe('loading');
    expect(entries).toEqual(copy.journal.snapshot().entries.slice(0, 200));
  });

  test('never shows half of a change, wherever the app was killed', async () => {
    const { disk } = await filledCopy();
    for (let calls = 0, wasKilled = true; wasKilled; calls++) {
      const copy = await openCopy(createDisk(disk.values));
      await copy.journal.load();
      copy.run.killAfter(calls);
      await copy.journal.commit({ save: [openTrade(), openTrade(), openTrade()] }).catch(() => undefined);
      wasKilled = copy.run.isKilled();

      const { entries, xp } = (await openCopy(copy.disk)).journal.snapshot();

      const open = entries.filter(({ result }) => !result.closed);
      expect(['2 open, 10 XP', '5 open, 40 XP']).toContain(`${open.length} open, ${xp} XP`);
    }
  });

  test.each(['figures', 'days', 'trades:7'])(
    'rebuilds a summary whose part "%s" is unreadable',
    async (part) => {
      const before = await filledCopy();
      before.disk.values.set(`tickquill:${USER_ID}:summary:${part}`, '{"trades":[7');

      const { journal, reports } = await openCopy(before.disk);

      expect(journal.snapshot()).toEqual(before.journal.snapshot());
      expect(reports).toEqual([new StorageError('damaged')]);
      expect((await openCopy(before.disk)).journal.snapshot().status).toBe('loading');
    },
  );

  test('takes a save and a change of zone while the journal is still loading', async () => {
    const { journal } = await openCopy((await filledCopy()).disk);

    const saving = journal.commit({ save: [openTrade()] });
    await Promise.resolve();
    journal.setZone(namedZone('America/New_York'));
    expect(journal.snapshot()).toMatchObject({ status: 'loading', entries: { 0: { day: '2026-04-12' } } });
    await saving;

    expect(journal.snapshot().entries).toHaveLength(25);
    expect(journal.snapshot().entries[0]?.day).toBe('2026-04-12');
  });

  test('writes nothing', async () => {
    const { disk } = await filledCopy();
    const before = disk.bytesWritten;
    await (await openCopy(disk)).journal.load();
    expect(disk.bytesWritten).toBe(before);
  });
});
