import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { abs, amountText, max, toAmount } from '@domain/money/decimal';
import { recognizeStrategy } from '@domain/options/strategy';
import { tradeSchema, type Trade } from '@domain/trades/schema';
import { signedInDevice } from '../../test/support/device';
import { startTestServer, type TestServer } from '../../test/support/server';

interface RoundTrip {
  id: string;
  ticker: string;
  expectedPnl: string;
  legs: { kind: string; executions: object[] }[];
}

const TOLERANCE = '0.005';
const EMAIL = 'round-trips@example.com';

async function main(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run check:round-trips -- PATH/round-trips.json');
  const trips = JSON.parse(await readFile(path, 'utf8')) as RoundTrip[];
  if (trips.length === 0) throw new Error(`${path} holds no round trips`);

  const server = await startTestServer();
  const gaps = await gapsAfterSync(server, trips).finally(server.close);

  const misses = gaps.filter(({ gap }) => gap > toAmount(TOLERANCE));
  for (const { id, gap } of misses) console.error(`${id} is off by ${amountText(gap)}`);
  const largest = amountText(gaps.reduce((most, { gap }) => max(most, gap), 0n));
  const matches = `${gaps.length - misses.length} of ${trips.length}`;
  console.log(`${matches} round trips are within ${TOLERANCE} of the broker's P&L (largest gap ${largest})`);
  if (misses.length > 0) process.exitCode = 1;
}

/** Saves each on one device, and takes the worse of the P&L in PostgreSQL and on a second device. */
async function gapsAfterSync(server: TestServer, trips: RoundTrip[]) {
  const saved = trips.map((trip) => ({ trip, trade: toTrade(trip) }));
  const first = await signedInDevice(server, EMAIL);
  first.setOnline(false);
  for (const { trade } of saved) await first.journal.commit({ save: [trade] });
  await first.restart();
  first.setOnline(true);
  await first.sync();

  const second = await signedInDevice(server, EMAIL);
  await second.restart();
  await second.journal.load();
  const { rows } = await server.pool.query('SELECT id, realized_pnl::text AS pnl FROM trades');
  const stored = new Map<string, string>(rows.map(({ id, pnl }) => [id, pnl]));

  return saved.map(({ trip, trade }) => {
    const [result, storedPnl] = [second.journal.entry(trade.id)?.result, stored.get(trade.id)];
    if (!result?.closed || !storedPnl) throw new Error(`${trip.id} didn't arrive as a closed trade`);
    const expected = toAmount(trip.expectedPnl);
    return { id: trip.id, gap: max(abs(result.pnl - expected), abs(toAmount(storedPnl) - expected)) };
  });
}

function toTrade({ ticker, legs }: RoundTrip): Trade {
  const withId = <Row extends object>(row: Row) => ({ ...row, id: randomUUID() });
  const trade = tradeSchema.parse({
    id: randomUUID(),
    instrument: legs.every(({ kind }) => kind === 'stock') ? 'stock' : 'option',
    ticker,
    strategy: 'other',
    direction: 'neutral',
    updatedAt: new Date().toISOString(),
    legs: legs.map((leg) => withId({ ...leg, executions: leg.executions.map(withId) })),
  });
  return { ...trade, ...recognizeStrategy(trade.legs) };
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
