import { randomUUID } from 'node:crypto';
import {
  BROKER_FIXTURES,
  buildCsv,
  buildSheet,
  createJournal,
  getExecutions,
  getPlan,
  readFixture,
  summarizeSkipped,
  summarizeTrades,
} from '../../../test/support/importJournal';
import { leg, open, trade } from '../../../test/support/trades';
import { amountText, unitsText } from '../../money/decimal';
import { namedZone } from '../../time/zone';
import { runLeg } from '../../trades/leg';
import { mergeTrades, splitTrade } from '../../trades/regroup';
import { getOpenTradesPnl, netPnlOf } from '../plan';

const BUY = '2026-03-02,09:31:27,F,Buy,100,10,';
const SELL = '2026-03-03,10:00:00,F,Sell,100,11,';
const NO_CHANGES = { added: [], extended: [] };

async function createJournalFrom(text) {
  const journal = createJournal();
  await journal.importText(text);
  return journal;
}

test.each(BROKER_FIXTURES)('importing %s again reports every trade as present', async (name) => {
  const journal = await createJournalFrom(readFixture(name));
  const plan = await journal.importText(readFixture(name));
  expect(plan).toMatchObject({ ...NO_CHANGES, present: journal.getTrades() });
});

test('identical rows are separate fills, and are not added twice', async () => {
  const text = buildSheet(BUY, BUY, '2026-03-03,10:00:00,F,Sell,200,11,');
  const journal = await createJournalFrom(text);
  expect(await journal.importText(text)).toMatchObject(NO_CHANGES);
  expect(summarizeTrades(journal.getTrades())).toEqual(['F long_stock closed 200']);
});

test('a later file with a partial close extends the trade', async () => {
  const journal = await createJournalFrom(buildSheet('2026-03-02,10:00,F260320P00012000,Sell,7,0.90,'));
  await journal.importText(buildSheet('2026-03-09,10:00,F260320P00012000,Buy,2,0.45,'));
  expect(summarizeTrades(journal.getTrades())).toEqual(['F cash_secured_put open 90']);
  expect(unitsText(runLeg(journal.getTrades()[0].legs[0]).held)).toBe('5');
});

test('an overlapping file adds only its new rows', async () => {
  const journal = await createJournalFrom(buildSheet(BUY));
  await journal.importText(buildSheet(BUY, SELL));
  expect(summarizeTrades(journal.getTrades())).toEqual(['F long_stock closed 100']);
});

test('the net P&L of a plan excludes what an extended trade had already realized', async () => {
  const journal = await createJournalFrom(buildSheet(BUY, '2026-03-03,10:00,F,Sell,50,11,'));
  const plan = await journal.importText(buildSheet('2026-03-04,10:00,F,Sell,50,13,'));
  expect(amountText(netPnlOf(plan))).toBe('150');
});

test('the P&L of trades that stay open is reported separately', async () => {
  const plan = await getPlan(buildSheet(BUY, SELL, '2026-03-04,,GE,Buy,10,5,', '2026-03-05,,GE,Sell,4,8,'));
  expect(amountText(getOpenTradesPnl(plan))).toBe('12');
});

test('an edited trade is not imported again and keeps its seconds', async () => {
  const journal = await createJournalFrom(buildSheet(BUY));
  journal.applyChanges({ save: [{ ...journal.getTrades()[0], plannedStop: '9' }] });
  expect(await journal.importText(buildSheet(BUY))).toMatchObject(NO_CHANGES);
  expect(getExecutions(journal.getTrades()[0])[0].executedAt).toBe('2026-03-02T14:31:27.000Z');
});

test('extending a trade keeps its notes, tags and stop', async () => {
  const edits = { notes: 'Breakout', tags: ['gap'], plannedStop: '9' };
  const journal = await createJournalFrom(buildSheet(BUY));
  journal.applyChanges({ save: [{ ...journal.getTrades()[0], ...edits }] });
  await journal.importText(buildSheet(BUY, SELL));
  expect(journal.getTrades()).toMatchObject([edits]);
});

test('a deleted trade stays deleted, and its rows say so', async () => {
  const journal = await createJournalFrom(buildSheet(BUY, SELL));
  journal.applyChanges({ remove: journal.getTrades() });
  const plan = await journal.importText(buildSheet(BUY, SELL));
  expect(journal.getTrades()).toEqual([]);
  expect(summarizeSkipped(plan)).toEqual(['2 deleted', '3 deleted']);
});

test('the sale of a deleted purchase opens no short', async () => {
  const journal = await createJournalFrom(buildSheet(BUY));
  journal.applyChanges({ remove: journal.getTrades() });
  expect(summarizeSkipped(await journal.importText(buildSheet(SELL)))).toEqual(['2 deleted']);
});

test('a close that was skipped is booked once the earlier history is imported', async () => {
  const laterFile = buildCsv(
    'schwab.csv',
    '03/17/2026,Sell,F,,150,$12.00,,$1800.00',
    '03/16/2026,Buy,F,,100,$11.00,,-$1100.00',
  );
  const journal = await createJournalFrom(laterFile);
  await journal.importText(buildCsv('schwab.csv', '02/16/2026,Buy,F,,50,$8.00,,-$400.00'));
  await journal.importText(laterFile);
  expect(summarizeTrades(journal.getTrades())).toEqual([
    'F long_stock closed 100',
    'F long_stock closed 200',
  ]);
  expect(await journal.importText(laterFile)).toMatchObject({ ...NO_CHANGES, skipped: [] });
});

test('a corrected file completes a trade whose purchase was unreadable', async () => {
  const journal = await createJournalFrom(buildSheet('2026-03-02,09:31:27,F,Buy,100,n/a,', SELL));
  await journal.importText(buildSheet(BUY, SELL));
  expect(summarizeTrades(journal.getTrades())).toEqual(['F long_stock closed 100']);
});

test('an imported sale closes a hand-logged position', async () => {
  const journal = createJournal(trade([leg('buy stock', open(100, 9))], { ticker: 'F' }));
  await journal.importText(buildSheet(SELL));
  expect(summarizeTrades(journal.getTrades())).toEqual(['F long_stock closed 200']);
});

test("a sale at one broker does not close another broker's position", async () => {
  const journal = await createJournalFrom(buildSheet(BUY));
  const plan = await journal.importText(buildCsv('schwab.csv', '03/17/2026,Sell,F,,100,$12.00,,$1200.00'));
  expect(summarizeSkipped(plan)).toEqual(['2 openedEarlier']);
});

test('choosing another zone for the same file adds nothing', async () => {
  const journal = await createJournalFrom(buildSheet(BUY, SELL));
  const plan = await journal.importText(buildSheet(BUY, SELL), { zone: namedZone('Europe/Rome') });
  expect(plan).toMatchObject(NO_CHANGES);
});

test('merged trades are not imported again', async () => {
  const text = buildSheet(BUY, SELL, '2026-03-04,10:00,F,Buy,10,12,');
  const journal = await createJournalFrom(text);
  const [target, other] = journal.getTrades();
  journal.applyChanges(mergeTrades(target, [other], randomUUID));
  expect(await journal.importText(text)).toMatchObject({ ...NO_CHANGES, skipped: [] });
});

test('split trades are not imported again', async () => {
  const journal = await createJournalFrom(readFixture('spreadsheet.csv'));
  const spread = journal.getTrades()[1];
  journal.applyChanges(splitTrade(spread, [spread.legs[0].id], randomUUID));
  expect(await journal.importText(readFixture('spreadsheet.csv'))).toMatchObject(NO_CHANGES);
});

test('source keys and ids keep their stored format', async () => {
  const [imported] = (await getPlan(buildSheet(BUY))).added;
  expect(getExecutions(imported)[0].sourceKey).toBe('sheet F stock 1772443887 buy 100 10');
  expect(imported.id).toBe('aeb5ebf2-c053-863d-89c6-ff5fa4400000');
});
