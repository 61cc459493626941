import { LIMITS } from '../limits';
import { FAULTS, type Fault, type FaultCode } from './faults';
import { heldChange, inRunOrder } from './leg';
import { MULTIPLIERS, tradeSchema, type Execution, type Leg, type Strategy, type Trade } from './schema';

export type TradeCheck = { trade: Trade } | { trade: null; message: string; path: PropertyKey[] };

const SPREADS: readonly Strategy[] = ['vertical_spread', 'iron_condor', 'straddle', 'strangle', 'calendar'];

/** Reads an untrusted value as a trade, or gives its first fault. No fill may be later than `latest`. */
export function checkTrade(value: unknown, latest: Date): TradeCheck {
  const parsed = tradeSchema.safeParse(value);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    return { trade: null, message: issue?.message ?? parsed.error.message, path: issue?.path ?? [] };
  }
  const [fault] = findFaults(parsed.data, latest);
  return fault ? { trade: null, message: FAULTS[fault.code], path: fault.path } : { trade: parsed.data };
}

/** The rules that span fields, for a trade that already has the schema's shape and spelling. */
export function findFaults({ strategy, legs }: Pick<Trade, 'strategy' | 'legs'>, latest: Date): Fault[] {
  const executions = legs.flatMap((leg) => leg.executions);
  if (legs.length > LIMITS.legs) return [{ code: 'tooManyLegs', path: ['legs'] }];
  if (executions.length > LIMITS.executions) return [{ code: 'tooManyExecutions', path: ['legs'] }];

  const faults: Fault[] = [];
  if (SPREADS.includes(strategy) && legs.length < 2) faults.push({ code: 'spreadNeedsLegs', path: ['legs'] });
  if (repeatsAnId(legs) || repeatsAnId(executions)) faults.push({ code: 'repeatedId', path: ['legs'] });

  const latestInstant = latest.toISOString();
  legs.forEach((leg, index) => {
    const report = (code: FaultCode, ...path: Fault['path']) =>
      faults.push({ code, path: ['legs', index, ...path] });
    checkTerms(leg, report);
    checkExecutions(leg, latestInstant, report);
  });
  return faults;
}

type Report = (code: FaultCode, ...path: Fault['path']) => void;

function checkTerms(leg: Leg, report: Report): void {
  if (leg.multiplier !== MULTIPLIERS[leg.kind]) report('wrongMultiplier', 'multiplier');
  if (leg.kind === 'stock') {
    if (leg.strike !== null || leg.expiry !== null) report('stockHasOptionTerms', 'kind');
    return;
  }
  if (leg.strike === null || leg.strike === '0') report('strikeMissing', 'strike');
  if (leg.expiry === null) report('expiryMissing', 'expiry');
}

function checkExecutions({ kind, executions }: Leg, latest: string, report: Report): void {
  const reportAt = (code: FaultCode, execution: Execution, field: keyof Execution) =>
    report(code, 'executions', executions.indexOf(execution), field);

  for (const execution of executions) {
    if (kind !== 'stock' && execution.quantity.includes('.'))
      reportAt('contractsNotWhole', execution, 'quantity');
    if (execution.executedAt > latest) reportAt('inFuture', execution, 'executedAt');
  }
  if (!executions.some(({ action }) => action === 'open')) return report('noOpen', 'executions');

  const ordered = inRunOrder(executions);
  if (ordered[0]?.action === 'close') return reportAt('closeBeforeOpen', ordered[0], 'executedAt');
  let held = 0n;
  for (const execution of ordered) {
    held += heldChange(execution);
    if (held < 0n) return reportAt('overClose', execution, 'quantity');
  }
}

function repeatsAnId(rows: readonly { id: string }[]): boolean {
  return new Set(rows.map(({ id }) => id)).size < rows.length;
}
