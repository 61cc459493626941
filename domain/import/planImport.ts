import { createPace, type Pace } from '../pace';
import { NEW_YORK, type Zone } from '../time/zone';
import { assembleTrades } from './book/assemble';
import { readBackup } from './own/backup';
import { readOwnCsv } from './own/csv';
import { planRestore } from './own/restore';
import type { ImportPlan, KnownTrade } from './plan';
import { ImportHalted, MAX_FILE_BYTES, refuse, type Answers, type Halt } from './problems';
import { matchByHand } from './read/matching';
import { recognize } from './read/sections';
import { readStatement } from './read/statement';
import { getExcerpts, readTable } from './read/table';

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
    const plan = await planText(await file.text(), options, createPace(options.onProgress));
    plan.skipped.sort((a, b) => a.line - b.line);
    return { kind: 'plan', plan };
  } catch (error) {
    if (error instanceof ImportHalted) return error.halt;
    throw error;
  }
}

async function planText(text: string, options: ImportOptions, pace: Pace): Promise<ImportPlan> {
  const { now, zone = NEW_YORK, answers = {} } = options;
  const start = text.trimStart().slice(0, 1000);
  if (start === '') refuse({ code: 'empty' });
  if (/^(PK\x03|%PDF)|\0.?\0/.test(start)) refuse({ code: 'notText' });
  if (start.startsWith('{')) return planRestore('backup', readBackup(text), options, pace);

  const table = await readTable(text, pace.part(0, 0.15));
  const ownFile = await readOwnCsv(table, answers, now, pace.part(0.15, 0.4));
  if (ownFile) {
    const plan = await planRestore('executions', ownFile, options, pace.part(0.4, 1));
    return { ...plan, excerpts: getExcerpts(table, plan.skipped) };
  }

  const recognized = (!answers.columns && recognize(table.rows)) || matchByHand(table.rows, answers.columns);
  const { broker } = recognized;
  const statement = await readStatement(table, recognized, { answers, zone, now }, pace.part(0.15, 0.5));
  const trades = await assembleTrades(statement, broker, options, pace.part(0.5, 1));

  const { fills, skipped, usedZone } = statement;
  return { source: broker.name, ...trades, skipped, excerpts: getExcerpts(table, skipped), fills, usedZone };
}
