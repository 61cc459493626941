import { LIMITS } from '../../limits';
import { unitsText } from '../../money/decimal';
import type { Pace } from '../../pace';
import { remembered } from '../../remembered';
import { HOUR_MS, type Zone } from '../../time/zone';
import type { CorporateAction, Payout, Reading } from '../brokers/types';
import { toFill, type Fill } from '../fills/fill';
import { refuse, skippedBy, type Answers, type SkippedRow } from '../problems';
import { createCells } from './cells';
import { createRow } from './row';
import type { Recognized, Section } from './sections';
import { spellingOf } from './spelling';
import { createSymbolReader } from './symbols';
import { isFilled, type Table, type TableRow } from './table';
import { createTimeline, type When } from './when';

/** Everything that a file says, in the file's order. */
export interface Statement {
  fills: Fill[];
  corporateActions: CorporateAction[];
  payouts: (Payout & { line: number })[];
  skipped: SkippedRow[];
  usedZone: boolean;
}

export interface ReadOptions {
  answers: Answers;
  zone: Zone;
  now: Date;
}

/** How far the earliest time zone's date runs ahead of UTC. */
const EARLIEST_ZONE_MS = 14 * HOUR_MS;

export async function readStatement(
  table: Table,
  { broker, sections }: Recognized,
  { answers, zone, now }: ReadOptions,
  pace: Pace,
): Promise<Statement> {
  if (sections.every(({ rows }) => rows.length === 0)) refuse({ code: 'noRows' });

  const statement: Statement = { fills: [], corporateActions: [], payouts: [], skipped: [], usedZone: false };
  const symbols = createSymbolReader();
  const timeline = createTimeline(zone);
  const textOf = remembered(unitsText);
  const nowMs = now.getTime();
  const isFuture = ({ ms, stamp, tradeDate }: When) =>
    tradeDate ? stamp > nowMs + EARLIEST_ZONE_MS : ms > nowMs + LIMITS.clockSkewMs;

  function take(reading: Reading, line: number): void {
    if (typeof reading !== 'string' && reading.when.isLocal) statement.usedZone = true;
    if (typeof reading === 'string') statement.skipped.push({ line, reason: reading });
    else if (isFuture(reading.when)) statement.skipped.push({ line, reason: 'future' });
    else if (reading.is === 'fill') statement.fills.push(toFill(reading, line, textOf));
    else if (reading.is === 'payout') statement.payouts.push({ ...reading, line });
    else {
      statement.corporateActions.push(reading);
      statement.skipped.push({ line, reason: 'corporateAction' });
    }
  }

  let done = 0;
  for (const section of sections) {
    const { layout, rows } = section;
    const cells = createCells(section, spellingOf(table, rows, answers, broker.writesMonthFirst));
    const reader = createRow(cells, symbols, timeline);
    const sectionPace = pace.part(done / table.rows.length, (done += rows.length) / table.rows.length);
    await sectionPace.each(rows, (row) => {
      try {
        reader.moveTo(row);
        if (!layout) take('notATrade', row.line);
        else take(isMisaligned(row, section) ? 'misaligned' : layout.read(reader), row.line);
      } catch (thrown) {
        statement.skipped.push(skippedBy(thrown, row.line));
      }
    });
  }
  return statement;
}

/** An unquoted 1,000 moves every later cell one column on, where it would read as another figure. */
function isMisaligned({ cells, isDamaged }: TableRow, { heading }: Section): boolean {
  if (cells.length <= heading.length) return isDamaged;
  return (
    isDamaged || (cells.slice(heading.length).some(isFilled) && cells.slice(0, heading.length).some(isFilled))
  );
}
