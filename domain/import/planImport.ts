import { createPace, type Pace } from '../pace';
import { NEW_YORK, type Zone } from '../time/zone';
import { assembleTrades } from './book/assemble';
import { readBackup } from './own/backup';
import { readOwnCsv } from './own/csv';
import { planRestore } from './own/restore';
import type { ImportPlan, KnownTrade } from './plan';
import { ImportHalted, MAX_FILE_BYTES, refuse, type Answers, type Halt } from './problems';
import { applyColumnMatch } from './read/matching';
import { recognizeBroker } from './read/sections';
import { readStatement } from './read/statement';
import { readTable } from './read/table';

export interface ImportOptions {
  /** Every trade of the journal, deleted ones too. */
  journal: readonly KnownTrade[];
  now: Date;
  /** Of the times that name none. New York's unless given. */
  zone?: Zone;
  answers?: Answers;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

export type ImportOutcome = { kind: 'plan'; plan: ImportPlan } | Halt;

/** Works out what a file would add to a journal, or what must be asked first, or why it is refused. */
export async function planImport(
  file: { size: number; text(): Promise<string> },
  options: ImportOptions,
): Promise<ImportOutcome> {
  try {
    if (file.size > MAX_FILE_BYTES) refuse({ code: 'tooLarge' });
    const text = await file.text().catch(() => refuse({ code: 'readFailed' }));
    const plan = await planText(text, options, createPace(options.onProgress));
    plan.skipped.sort((a, b) => a.line - b.line);
    return { kind: 'plan', plan };
  } catch (error) {
    if (error instanceof ImportHalted) return error.halt;
    throw error;
  }
}

async function planText(text: string, options: ImportOptions, pace: Pace): Promise<ImportPlan> {
  const prefix = text.trimStart().slice(0, 1000);
  if (prefix === '') refuse({ code: 'empty' });
  if (/^(PK\x03|%PDF)|\0.?\0/.test(prefix)) refuse({ code: 'notText' });
  if (prefix.startsWith('{')) return planRestore('backup', readBackup(text), options, pace);

  const { ownFile, broker, statement, getExcerpt } = await readCsv(text, options, pace.part(0, 0.5));
  if (ownFile)
    return { ...(await planRestore('executions', ownFile, options, pace.part(0.5, 1))), getExcerpt };

  const trades = await assembleTrades(statement, broker, options, pace.part(0.5, 1));
  const { fills, skipped, usedZone } = statement;
  return { source: broker.name, ...trades, skipped, getExcerpt, fills, usedZone };
}

/** Reads the app's own CSV or a broker's. The parsed cells are not returned, so their memory can be freed. */
async function readCsv(text: string, { now, zone = NEW_YORK, answers = {} }: ImportOptions, pace: Pace) {
  const table = await readTable(text, pace.part(0, 0.3));
  const { rows, getExcerpt } = table;
  const ownFile = await readOwnCsv(table, answers, now, pace.part(0.3, 1));
  if (ownFile) return { ownFile, getExcerpt };

  const recognized = (!answers.columns && recognizeBroker(rows)) || applyColumnMatch(rows, answers.columns);
  const statement = await readStatement(table, recognized, { answers, zone, now }, pace.part(0.3, 1));
  return { broker: recognized.broker, statement, getExcerpt };
}
