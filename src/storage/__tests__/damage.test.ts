import { inspect } from 'node:util';
import {
  closedTrade,
  NOW,
  openCopy,
  page,
  pulled,
  restarted,
  USER_ID,
  type TestCopy,
} from '../../../test/support/deviceCopy';
import { StorageError } from '../storageError';

const synced = pulled(closedTrade({ ticker: 'SECRET' }));
const unsent = closedTrade({ ticker: 'UNSENT' });
const tickers = ({ journal }: TestCopy) =>
  journal
    .snapshot()
    .entries.map(({ trade }) => trade.ticker)
    .sort();

async function filledCopy() {
  const copy = await openCopy();
  await copy.replica.applyPage(page({ trades: [synced], cursor: '2026-04-01T00:00:00.000Z' }));
  await copy.journal.commit({ save: [unsent] });
  await copy.replica.applyPage(page());
  await copy.close();
  return copy;
}

function segmentHolding({ disk }: TestCopy, text: string): [key: string, value: string] {
  const found = [...disk.values].find(([key, value]) => key.includes(':segment:') && value.includes(text));
  if (!found) throw new Error(`No segment holds ${text}`);
  return found;
}

describe('an unreadable value', () => {
  test.each<[string, (text: string) => string]>([
    ['cut short', (text) => text.slice(0, 300)],
    ['empty', () => ''],
    ['an empty list', () => '[]'],
    ['JSON of another kind', () => '{"ticker":"SECRET"}'],
    ['a list of something else', () => '[["SECRET",1,2]]'],
    ['a trade with a mangled price', (text) => text.replace('"price":"50"', '"price":"SECRET"')],
  ])('that is %s is set aside, reported and fetched again', async (_name, damage) => {
    const before = await filledCopy();
    const [key, text] = segmentHolding(before, 'SECRET');
    before.disk.values.set(key, damage(text));

    const copy = await restarted(before);
    expect(tickers(copy)).toEqual(['UNSENT']);
    expect(copy.journal.snapshot().pendingCount).toBe(1);
    expect(copy.replica.cursor()).toBeNull();
    expect(copy.reports).toEqual([new StorageError('damaged')]);
    expect(inspect(copy.reports)).not.toMatch(new RegExp(`SECRET|${USER_ID}`));

    await copy.replica.applyPage(page({ trades: [synced] }));
    for (let count = 0; count < 40; count++) await copy.journal.commit({ save: [unsent] });
    const mended = await restarted(copy);
    expect(tickers(mended)).toEqual(['SECRET', 'UNSENT']);
    expect(mended.replica.cursor()).toBe(NOW);
    expect(mended.reports).toEqual([]);
    expect(mended.disk.values.get(key)).toBe(damage(text));
  });

  test('is still fetched again if the app is killed before it has a connection', async () => {
    const before = await filledCopy();
    before.disk.values.set(segmentHolding(before, 'SECRET')[0], '?');
    expect((await restarted(await restarted(before))).replica.cursor()).toBeNull();
  });

  test('gives its unsent saves back if the platform can read it again later', async () => {
    const before = await filledCopy();
    const [unreadable] = segmentHolding(before, 'UNSENT');
    before.disk.refuses = (call, key) => call === 'read' && key === unreadable;
    const without = await restarted(before);
    expect(tickers(without)).toEqual(['SECRET']);
    expect(without.reports).toEqual([new StorageError('damaged')]);

    before.disk.refuses = () => false;

    expect((await restarted(without)).journal.entry(unsent.id)?.syncState).toBe('pending');
  });

  test('that is a draft is moved aside and reads as none', async () => {
    const { journal, disk, reports } = await openCopy();
    disk.values.set(`tickquill:${USER_ID}:local:draft`, '{"notes":"SECR');

    expect(await journal.readLocal('draft')).toBeNull();
    await journal.writeLocal('draft', {});

    expect(reports).toEqual([new StorageError('damaged')]);
    expect([...disk.values.values()]).toContain('{"notes":"SECR');
  });
});

describe('storage that fails as a whole', () => {
  test('fails the load, refuses saves rather than guessing, and loads on a later try', async () => {
    const copy = await openCopy((await filledCopy()).disk);
    copy.disk.refuses = (call, key) => call === 'read' && key !== '';

    await expect(copy.journal.load()).rejects.toEqual(new StorageError('read'));
    await expect(copy.journal.commit({ save: [closedTrade()] })).rejects.toEqual(new StorageError('read'));
    expect(copy.journal.snapshot().status).toBe('failed');
    expect(await copy.sealIfSynced()).toBe(false);

    copy.disk.refuses = () => false;
    await copy.journal.load();
    expect(tickers(copy)).toEqual(['SECRET', 'UNSENT']);
    expect(copy.replica.cursor()).toBe(NOW);
  });

  test('a journal in a newer format is refused and left untouched', async () => {
    const { disk } = await filledCopy();
    disk.values.set(`tickquill:${USER_ID}:format`, '2');
    const before = new Map(disk.values);

    await expect(openCopy(disk)).rejects.toEqual(new StorageError('newerFormat'));

    expect(disk.values).toEqual(before);
  });
});
