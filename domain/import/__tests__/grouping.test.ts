import fc from 'fast-check';
import {
  buildCsv,
  buildSheet,
  getExecutions,
  getPlan,
  summarizeSkipped,
  summarizeTrades,
} from '../../../test/support/importJournal';
import { LIMITS } from '../../limits';
import { amountText, sum } from '../../money/decimal';
import { expiringOf } from '../../options/openPositions';
import { namedZone } from '../../time/zone';
import { toEntry } from '../../trades/entry';
import { cashFlow } from '../../trades/leg';
import { netPnlOf } from '../plan';

async function importRows(...rows) {
  return (await getPlan(buildSheet(...rows))).added;
}

/** Returns the date and time cells of the minute `index` after a fixed start. */
function formatMinute(index) {
  return new Date(Date.parse('2026-03-02T05:00:00Z') + index * 60_000).toISOString().replace('T', ',');
}

test('an OCC symbol gives the type, strike and expiry', async () => {
  const trades = await importRows(
    '2026-05-04,10:00,SPCE260529C00004500,Buy,10,0.27,',
    '2026-05-05,10:00,SPCE260529C00004500,Sell,10,1.51,',
  );
  expect(trades[0].legs).toMatchObject([{ kind: 'call', strike: '4.5', expiry: '2026-05-29' }]);
  expect(summarizeTrades(trades)).toEqual(['SPCE long_call closed 1240']);
});

test('a rebate goes into the price, so fees are never negative', async () => {
  const trades = await importRows(
    '2026-05-04,10:00,F260529P00012000,Sell,7,0.40,-0.35',
    '2026-05-29,,F260529P00012000,Expired,7,,',
  );
  expect(getExecutions(trades[0])[0]).toMatchObject({ price: '0.4005', fees: '0' });
  expect(summarizeTrades(trades)).toEqual(['F cash_secured_put closed 280.35']);
});

test('four legs filled at one instant are an iron condor', async () => {
  const trades = await importRows(
    '2026-03-02,10:00,IWM260320C00210000,Sell,1,2,',
    '2026-03-02,10:00,IWM260320C00215000,Buy,1,1,',
    '2026-03-02,10:00,IWM260320P00175000,Sell,1,2,',
    '2026-03-02,10:00,IWM260320P00170000,Buy,1,1,',
  );
  expect(summarizeTrades(trades)).toEqual(['IWM iron_condor open 0']);
});

test('a purchase after the position is flat starts a new trade', async () => {
  const trades = await importRows(
    '2026-03-02,,F,Buy,100,10,',
    '2026-03-02,,F,Sell,100,11,',
    '2026-03-02,,F,Buy,100,12,',
    '2026-03-02,,F,Sell,100,11.5,',
  );
  expect(summarizeTrades(trades)).toEqual(['F long_stock closed 100', 'F long_stock closed -50']);
});

test('a sale through zero closes the long, opens a short and shares its fee', async () => {
  const trades = await importRows('2026-03-02,10:00,F,Buy,100,10,', '2026-03-03,10:00,F,Sell,150,11,3');
  expect(summarizeTrades(trades)).toEqual(['F long_stock closed 98', 'F short_stock open -1']);
});

test('a roll stays one trade, with both sides marked', async () => {
  const trades = await importRows(
    '2026-03-02,10:00,F260320P00012000,STO,1,2,',
    '2026-03-16,10:00,F260320P00012000,BTC,1,3,',
    '2026-03-16,10:00,F260417P00012000,STO,1,3.50,',
    '2026-04-01,10:00,F260417P00012000,BTC,1,0.50,',
  );
  expect(summarizeTrades(trades)).toEqual(['F cash_secured_put closed 200']);
  expect(getExecutions(trades[0]).map(({ event }) => event)).toEqual([undefined, 'roll', 'roll', undefined]);
});

test('an assigned put and the call written on its shares are one trade', async () => {
  const trades = await importRows(
    '2026-03-02,,KO260320P00050000,STO,1,2,',
    '2026-03-20,,KO260320P00050000,Assigned,1,,',
    '2026-03-20,,KO,Buy,100,50,',
    '2026-03-23,,KO260417C00052000,STO,1,1,',
    '2026-04-17,,KO260417C00052000,Assigned,1,,',
    '2026-04-17,,KO,Sell,100,52,',
  );
  expect(summarizeTrades(trades)).toEqual(['KO cash_secured_put closed 500']);
});

test('a close takes the oldest open leg', async () => {
  const trades = await importRows(
    '2026-03-02,10:00,F260320P00012000,STO,1,1,',
    '2026-03-03,10:00,F260320P00012000,STO,1,2,',
    '2026-03-03,10:00,F260320P00011000,BTO,1,0.5,',
    '2026-03-04,10:00,F260320P00012000,BTC,1,0.25,',
  );
  expect(summarizeTrades(trades)).toEqual(['F cash_secured_put closed 75', 'F vertical_spread open 0']);
});

test('a close listed before its open on the same date is matched', async () => {
  const trades = await importRows(
    '2026-03-02,,F260320C00012000,STC,1,1.5,',
    '2026-03-02,,F260320C00012000,BTO,1,1,',
  );
  expect(summarizeTrades(trades)).toEqual(['F long_call closed 50']);
});

test('the part of a Schwab Sell that exceeds the position is skipped with its quantity', async () => {
  const plan = await getPlan(
    buildCsv(
      'schwab.csv',
      '03/03/2026,Sell,F,,150,$11.00,,$1650.00',
      '03/02/2026,Buy,F,,100,$10.00,,-$1000.00',
    ),
  );
  expect(summarizeTrades(plan.added)).toEqual(['F long_stock closed 100']);
  expect(plan.skipped).toEqual([{ line: 2, reason: 'openedEarlier', quantity: '50' }]);
});

test('a sale whose purchase is unreadable opens no short', async () => {
  const plan = await getPlan(buildSheet('2026-03-02,,F,Buy,100,n/a,', '2026-03-03,,F,Sell,100,11,'));
  expect(summarizeSkipped(plan)).toEqual(['2 unreadable', '3 afterMalformedRow']);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a date-only fill keeps its date in %s',
  async (name) => {
    const zone = namedZone(name);
    const plan = await getPlan(buildSheet('2026-03-02,,F,Buy,1,10,'), { zone });
    expect(toEntry(plan.added[0], zone).day).toBe('2026-03-02');
  },
);

test('times follow the daylight saving change', async () => {
  const [trade] = await importRows('2026-03-08,01:30,F,Buy,1,10,', '2026-03-08,09:30,F,Buy,1,10,');
  expect(getExecutions(trade).map(({ executedAt }) => executedAt)).toEqual([
    '2026-03-08T06:30:00.000Z',
    '2026-03-08T13:30:00.000Z',
  ]);
});

test('a fill in the future is skipped', async () => {
  expect(summarizeSkipped(await getPlan(buildSheet('2027-03-02,,F,Buy,1,10,')))).toEqual(['2 future']);
});

describe('corporate actions', () => {
  const splitFile = buildCsv(
    'schwab.csv',
    '03/18/2026,Sell to Close,NVDA 03/20/2026 100.00 C,,10,$6.00,,$6000.00',
    '03/16/2026,Stock Split,NVDA,,90,,,',
    '03/02/2026,Buy to Open,NVDA 03/20/2026 1000.00 C,,1,$50.00,,-$5000.00',
  );

  test('an adjusted contract is matched by expiry, strike and type', async () => {
    const plan = await getPlan(
      buildCsv(
        'schwab.csv',
        '03/16/2026,Sell to Close,GME1 04/17/2026 30.00 C,,1,$3.00,,$300.00',
        '03/02/2026,Buy to Open,GME 04/17/2026 30.00 C,,1,$2.00,,-$200.00',
      ),
    );
    expect(summarizeTrades(plan.added)).toEqual(['GME long_call closed 100']);
  });

  test('a close after a split is skipped, so no false result is booked', async () => {
    const plan = await getPlan(splitFile);
    expect(summarizeTrades(plan.added)).toEqual(['NVDA long_call open 0']);
    expect(summarizeSkipped(plan)).toEqual(['2 afterCorporateAction', '3 corporateAction']);
  });

  test('a trade held through a split is flagged and gets no expiry prompt', async () => {
    const [trade] = (await getPlan(splitFile)).added;
    expect(trade.needsAttention).toBe(true);
    expect(expiringOf(trade, '2026-10-01T00:00:00.000Z').isPastExpiry).toBe(false);
  });

  test('an index option assigned with no settlement row is flagged', async () => {
    const [trade] = await importRows(
      '2026-03-02,,SPXW260320P05000000,STO,1,10,',
      '2026-03-20,,SPXW260320P05000000,Assigned,1,,',
    );
    expect(trade.needsAttention).toBe(true);
  });
});

test('a position with more executions than a trade holds is divided without losing P&L', async () => {
  const buyCount = LIMITS.executions + 50;
  const buys = Array.from({ length: buyCount }, (_, index) => `${formatMinute(index)},F,Buy,1,10,`);
  const plan = await getPlan(buildSheet(...buys, `${formatMinute(buyCount)},F,Sell,${buyCount},12,1`));
  expect(plan.added.length).toBeGreaterThan(1);
  expect(amountText(netPnlOf(plan))).toBe(String(buyCount * 2 - 1));
});

test('the executions of any sequence of buys and sells have the cash of its rows', async () => {
  const rowArbitrary = fc.record({
    minute: fc.nat(6),
    symbol: fc.constantFrom('F', 'F260320P00012000', 'F260320C00013000', 'F260417P00012000'),
    side: fc.constantFrom('Buy', 'Sell'),
    quantity: fc.integer({ min: 1, max: 4 }),
    price: fc.integer({ min: 1, max: 3 }),
  });
  const property = fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1, maxLength: 20 }), async (rows) => {
    const trades = await importRows(
      ...rows.map(
        (row) => `${formatMinute(row.minute)},${row.symbol},${row.side},${row.quantity},${row.price},`,
      ),
    );
    const cashFlows = trades.flatMap(({ legs }) =>
      legs.flatMap((leg) => leg.executions.map((execution) => cashFlow(leg, execution))),
    );
    const expectedCash = rows.reduce(
      (total, { symbol, side, quantity, price }) =>
        total + (side === 'Sell' ? 1 : -1) * quantity * price * (symbol === 'F' ? 1 : 100),
      0,
    );
    expect(amountText(sum(cashFlows))).toBe(String(expectedCash));
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});
