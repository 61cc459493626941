import { LIMITS } from '../../limits';
import { unitsText } from '../../money/decimal';
import type { Pace } from '../../pace';
import { remembered } from '../../remembered';
import type { Zone } from '../../time/zone';
import type { CorporateAction, Payout, Reading } from '../brokers/types';
import { toFill, type Fill } from '../fills/fill';
import {
  isMalformed,
  refuse,
  RowSkipped,
  skippedBy,
  skipRow,
  type Answers,
  type SkippedRow,
} from '../problems';
import { HOUR_SECONDS, toSeconds } from '../seconds';
import { createCells } from './cells';
import { createRow, type Row } from './row';
import type { Recognized, Section } from './sections';
import { createSpelling } from './spelling';
import { createSymbolReader, getContractKey } from './symbols';
import { isFilled, type Table, type TableRow } from './table';

/** Everything that a file says, in the file's order. */
export interface Statement {
  fills: Fill[];
  corporateActions: CorporateAction[];
  payouts: (Payout & { line: number })[];
  skipped: SkippedRow[];
  /** `getContractKey` of each malformed row that may have been a purchase. */
  unreadPurchases: Set<string>;
  usedZone: boolean;
}

export interface ReadOptions {
  answers: Answers;
  zone: Zone;
  now: Date;
}

/** How far the earliest time zone's date runs ahead of UTC. */
const EARLIEST_ZONE_SECONDS = 14 * HOUR_SECONDS;

export async function readStatement(
  table: Table,
  { broker, sections }: Recognized,
  { answers, zone, now }: ReadOptions,
  pace: Pace,
): Promise<Statement> {
  if (sections.every(({ rows }) => rows.length === 0)) refuse({ code: 'noRows' });

  const statement: Statement = {
    fills: [],
    corporateActions: [],
    payouts: [],
    skipped: [],
    unreadPurchases: new Set(),
    usedZone: false,
  };
  const symbols = createSymbolReader();
  const formatUnits = remembered(unitsText);
  const latestDateSeconds = toSeconds(now.getTime()) + EARLIEST_ZONE_SECONDS;
  const latestTimeSeconds = toSeconds(now.getTime() + LIMITS.clockSkewMs);

  function addReading(reading: Reading, line: number): void {
    if (typeof reading === 'string') {
      statement.skipped.push({ line, reason: reading });
      return;
    }
    const { when } = reading;
    if (when.isLocal) statement.usedZone = true;

    const isFuture = when.tradeDate ? when.stamp > latestDateSeconds : when.seconds > latestTimeSeconds;
    if (isFuture) statement.skipped.push({ line, reason: 'future' });
    else if (reading.is === 'fill') statement.fills.push(toFill(reading, line, formatUnits));
    else if (reading.is === 'payout') statement.payouts.push({ ...reading, line });
    else {
      statement.corporateActions.push(reading);
      statement.skipped.push({ line, reason: 'corporateAction' });
    }
  }

  let readRowCount = 0;
  for (const section of sections) {
    const { layout, rows } = section;
    const cells = createCells(section, createSpelling(table, rows, answers, broker.writesMonthFirst));
    const reader = createRow(cells, symbols, zone);
    const startFraction = readRowCount / table.rows.length;
    readRowCount += rows.length;
    await pace.part(startFraction, readRowCount / table.rows.length).each(rows, (row) => {
      try {
        reader.moveTo(row);
        if (layout && isMisaligned(row, section)) skipRow({ reason: 'misaligned' });
        addReading(layout ? layout.read(reader) : 'notATrade', row.line);
      } catch (thrown) {
        addSkippedRow(skippedBy(thrown, row.line), reader, statement);
      }
    });
  }
  return statement;
}

function addSkippedRow(skippedRow: SkippedRow, reader: Row, statement: Statement): void {
  statement.skipped.push(skippedRow);
  if (!isMalformed(skippedRow) || reader.getAction()?.side === 'sell') return;
  try {
    statement.unreadPurchases.add(getContractKey(reader.getContract()));
  } catch (thrown) {
    // A row without a readable symbol cannot be attributed to a contract.
    if (!(thrown instanceof RowSkipped)) throw thrown;
  }
}

/** An unquoted 1,000 moves every later cell one column on, where it would read as another figure. */
function isMisaligned({ cells, isDamaged }: TableRow, { heading }: Section): boolean {
  if (cells.length <= heading.length) return isDamaged;
  return (
    isDamaged || (cells.slice(heading.length).some(isFilled) && cells.slice(0, heading.length).some(isFilled))
  );
}
