import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { tradesToSave, type ImportPlan, type KnownTrade } from '@domain/import/plan';
import { planImport, type ImportOptions } from '@domain/import/planImport';
import { amountText } from '@domain/money/decimal';
import { evaluateTrade } from '@domain/trades/result';
import type { Trade } from '@domain/trades/schema';
import { checkTrade } from '@domain/trades/validate';

export const IMPORT_TIME = new Date('2026-10-01T12:00:00Z');

export const BROKER_FIXTURES = [
  'tastytrade.csv',
  'schwab.csv',
  'robinhood.csv',
  'ibkr-activity.csv',
  'ibkr-flex.csv',
  'spreadsheet.csv',
];

export function readFixture(name: string): string {
  return readFileSync(join(__dirname, '../fixtures/import', name), 'utf8');
}

/** Builds a CSV from the header of the fixture `name` and the given rows. */
export function buildCsv(name: string, ...rows: string[]): string {
  return [readFixture(name).split('\n')[0], ...rows].join('\n');
}

/** Each row is `date,time,symbol,side,quantity,price,fees`. */
export function buildSheet(...rows: string[]): string {
  return buildCsv('spreadsheet.csv', ...rows);
}

export function getOutcome(text: string, options: Partial<ImportOptions> = {}) {
  return planImport(new Blob([text]), { journal: [], now: IMPORT_TIME, ...options });
}

/** Throws unless `text` gives a plan in which every trade is valid. */
export async function getPlan(text: string, options: Partial<ImportOptions> = {}): Promise<ImportPlan> {
  const outcome = await getOutcome(text, options);
  if (outcome.kind !== 'plan') throw new Error(`Expected a plan, received ${JSON.stringify(outcome)}`);
  for (const trade of tradesToSave(outcome.plan, [])) {
    const check = checkTrade(trade, IMPORT_TIME);
    if (!check.trade) throw new Error(`Invalid ${trade.ticker} trade: ${check.message}`);
  }
  return outcome.plan;
}

/** An in-memory journal that keeps tombstones, as the device's does. */
export function createJournal(...initialTrades: Trade[]) {
  const versions = new Map<string, KnownTrade>();
  const getVersions = () => [...versions.values()];

  function applyChanges({ save = [], remove = [] }: { save?: Trade[]; remove?: Trade[] }) {
    for (const trade of save) versions.set(trade.id, { trade, deleted: false });
    for (const trade of remove) versions.set(trade.id, { trade, deleted: true });
  }

  applyChanges({ save: initialTrades });
  return {
    applyChanges,
    getVersions,
    getTrades: () => getVersions().flatMap(({ trade, deleted }) => (deleted ? [] : [trade])),
    async importText(text: string, options: Partial<ImportOptions> = {}) {
      const plan = await getPlan(text, { journal: getVersions(), ...options });
      applyChanges({ save: tradesToSave(plan, getVersions()) });
      return plan;
    },
  };
}

/** Returns `ticker strategy status pnl` for each trade. */
export function summarizeTrades(trades: readonly Trade[]): string[] {
  return trades.map((trade) => {
    const { status, pnl } = evaluateTrade(trade);
    return `${trade.ticker} ${trade.strategy} ${status} ${amountText(pnl)}`;
  });
}

/** Returns `line reason` for each skipped row. */
export function summarizeSkipped({ skipped }: ImportPlan): string[] {
  return skipped.map(({ line, reason }) => `${line} ${reason}`);
}

export function getExecutions(trade: Trade) {
  return trade.legs.flatMap((leg) => leg.executions);
}
