import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { fillKeyOf } from '@domain/import/fills/sourceKey';
import type { ImportPlan } from '@domain/import/plan';
import { planImport } from '@domain/import/planImport';
import { abs, amountText, ONE, sum, toAmount, toUnits, type Amount } from '@domain/money/decimal';
import { cashFlow } from '@domain/trades/leg';
import { checkTrade } from '@domain/trades/validate';

interface RoundTrip {
  id: string;
  source: string;
  sourceLines: number[];
  expectedPnl: string;
}

const TOLERANCE = toAmount('0.005');

/** Imports every CSV under a folder of real exports, and holds the result against its round-trips.json. */
async function main(folder: string): Promise<void> {
  const roundTrips: RoundTrip[] = JSON.parse(readFileSync(join(folder, 'round-trips.json'), 'utf8'));
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
    /\.csv$/i.test(name),
  );
  const faults = roundTrips
    .filter(({ source }) => !names.includes(source))
    .map(({ id }) => `${id}: no such file`);

  for (const name of names.sort()) {
    const trips = roundTrips.filter(({ source }) => source === name);
    const found = await checkFile(name, readFileSync(join(folder, name), 'utf8'), trips);
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  }
  for (const fault of faults) console.error(fault);
  console.log(`${names.length} files, ${roundTrips.length} round trips, ${faults.length} faults`);
  process.exitCode = faults.length > 0 ? 1 : 0;
}

async function checkFile(name: string, text: string, trips: RoundTrip[]): Promise<string[]> {
  const now = new Date();
  const outcome = await planImport(new Blob([text]), { journal: [], now });
  if (outcome.kind !== 'plan') return [JSON.stringify(outcome)];
  const { added, skipped } = outcome.plan;
  const cash = cashByLine(outcome.plan);
  console.log(`${name}: ${added.length} trades from ${cash.size} rows, ${skipped.length} rows left out`);

  const faults = dataLines(text)
    .filter((line) => !cash.has(line) && !skipped.some((row) => row.line === line))
    .map((line) => `line ${line} is neither imported nor listed`);
  for (const trade of added) {
    const checked = checkTrade(trade, now);
    if (!checked.trade) faults.push(`a ${trade.ticker} trade is invalid: ${checked.message}`);
  }
  for (const { id, sourceLines, expectedPnl } of trips) {
    const net = sum(sourceLines.map((line) => cash.get(line) ?? 0n));
    if (!sourceLines.every((line) => cash.has(line))) faults.push(`${id} has a line that was left out`);
    else if (abs(net - toAmount(expectedPnl)) > TOLERANCE)
      faults.push(`${id} nets ${amountText(net)}, not ${expectedPnl}`);
  }

  const journal = added.map((trade) => ({ trade, deleted: false }));
  const again = await planImport(new Blob([text]), { journal, now });
  if (again.kind !== 'plan' || again.plan.added.length + again.plan.extended.length > 0)
    faults.push('importing it again changes the journal');
  return faults;
}

/** What the executions that came from each line brought in, after fees. */
function cashByLine({ added, fills }: ImportPlan): Map<number, Amount> {
  const lines = new Map(fills.map(({ sourceKey, line }) => [sourceKey, line]));
  const cash = new Map<number, Amount>();
  for (const leg of added.flatMap(({ legs }) => legs)) {
    for (const execution of leg.executions) {
      const line = lines.get(fillKeyOf(execution.sourceKey)) ?? 0;
      cash.set(line, (cash.get(line) ?? 0n) + cashFlow(leg, execution) - toUnits(execution.fees) * ONE);
    }
  }
  return cash;
}

/** Where each record with a figure in it starts, counted apart from the importer. */
function dataLines(text: string): number[] {
  const lines: number[] = [];
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter: ',',
    step({ data, meta }) {
      if (data.length > 1 && data.some((cell) => /\d/.test(cell)))
        lines.push(text.slice(0, start).split('\n').length);
      start = meta.cursor;
    },
  });
  return lines;
}

const folder = process.argv[2];
if (folder) void main(folder);
else {
  console.error('Usage: npm run check:brokers -- FOLDER');
  process.exitCode = 2;
}
