import { BATCH_SIZE, nextBatch } from '@/sync/batch';
import { amountText } from '@domain/money/decimal';
import { readItem } from '@domain/sync/readItem';
import stored from '../../../test/fixtures/device-format-1.json';
import { openCopy } from '../../../test/support/deviceCopy';
import { createDisk } from '../../../test/support/deviceDisk';

// The fixture is what phones hold. It is never regenerated: a new format gets a migration and its own fixture.
async function openFixture() {
  const copy = await openCopy(createDisk(Object.entries(stored)));
  await copy.journal.load();
  return copy;
}

describe('a journal stored in format 1', () => {
  test('opens with every trade, result and state', async () => {
    const { journal, reports } = await openFixture();
    const rows = journal
      .snapshot()
      .entries.map(({ trade, result, syncState, rejection }) => [
        trade.ticker,
        amountText(result.pnl),
        syncState,
        rejection,
      ]);

    expect(rows.sort()).toEqual([
      ['AAPL', '498', 'synced', null],
      ['AMD', '0', 'pending', null],
      ['KO', '0', 'conflict', null],
      ['MSFT', '0', 'pending', null],
      ['NVDA', '498', 'pending', "The time can't be in the future"],
      ['SPY', '48.78', 'synced', null],
    ]);
    const gone = journal.versions().flatMap(({ trade, deleted }) => (deleted ? trade.ticker : []));
    expect(gone.sort()).toEqual(['MSFT', 'XOM']);
    expect(reports).toEqual([]);
  });

  test('opens with its conflict, analysis, review, progress, settings, draft and cursor', async () => {
    const { journal, replica } = await openFixture();
    const analyses = journal.snapshot().entries.flatMap(({ trade }) => journal.analyses(trade.id));

    expect(journal.snapshot()).toMatchObject({
      conflicts: [{ current: { trade: { notes: 'Newer' } }, other: { trade: { notes: 'Older' } } }],
      reviews: [{ period: 'month', periodStart: '2026-03-01', aiSummary: expect.any(String) }],
      settings: { theme: 'adventurer', currencySymbol: '€' },
      credits: { balance: 7 },
      xp: 110,
      journalDays: ['2026-04-15', '2026-04-16'],
      pendingCount: 5,
    });
    expect(analyses).toMatchObject([{ status: 'done', score: expect.any(Number) }]);
    expect(await journal.readLocal('draft')).toEqual({ ticker: 'JPM' });
    expect(replica.cursor()).toMatch(/^2026-04-15T12/);
  });

  test('has an outbox that the server still understands', async () => {
    const { replica } = await openFixture();

    const { items, parts } = nextBatch(replica.outbox(), () => false, BATCH_SIZE);

    const kinds = items.map((item) => readItem(item, '2026-05-01T00:00:00.000Z').intent.kind);
    expect(kinds).toEqual([
      'trade',
      'trade',
      'trade',
      'settings',
      'xpEvent',
      'trade',
      'xpEvent',
      'journalDay',
    ]);
    expect(parts).toBe(7);
  });
});
