import { z } from 'zod';
import { BACKUP_FORMAT } from '../../export/columns';
import { IMPORT_LIMITS, refuse } from '../problems';
import type { OwnFile } from './restore';

const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT.format),
  version: z.number(),
  trades: z.unknown(),
});

export function readBackup(text: string): OwnFile {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope) refuse({ code: text.includes(BACKUP_FORMAT.format) ? 'damagedBackup' : 'notAHistory' });
  const { version, trades } = envelope;
  if (version > BACKUP_FORMAT.version) refuse({ code: 'newerBackup' });
  if (!Array.isArray(trades)) refuse({ code: 'damagedBackup' });
  if (trades.length > IMPORT_LIMITS.rows) refuse({ code: 'tooManyRows' });
  // A backup is written with one trade on each line after the first.
  return { trades: trades.map((value: unknown, index) => ({ value, lines: [index + 2] })), skipped: [] };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trimStart());
  } catch {
    return null;
  }
}
