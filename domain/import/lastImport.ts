import { z } from 'zod';
import { instantSchema } from '../time/schema';
import { importTraceSchema, type ImportTrace } from './undo';

/** Device-only key-value storage. Writing null removes the value. */
interface LocalStore {
  readLocal(name: string): Promise<unknown>;
  writeLocal(name: string, value: unknown): Promise<void>;
}

const lastImportSchema = z.object({ fileName: z.string(), importedAt: instantSchema, tradeCount: z.int() });

/** Describes the import that can be undone on this device. */
export type LastImport = z.output<typeof lastImportSchema>;

const SUMMARY_KEY = 'lastImport';

/** A trace can take several megabytes, and a stored value must stay under 1 MB. */
const CHUNK_LENGTH = 400_000;

/** Writes the summary last, so that an interrupted write leaves no summary with a partial trace. */
export async function writeLastImport(
  store: LocalStore,
  summary: LastImport,
  trace: ImportTrace,
): Promise<void> {
  await clearLastImport(store);
  const json = JSON.stringify(trace);
  for (let index = 0; index * CHUNK_LENGTH < json.length; index++) {
    await store.writeLocal(getChunkKey(index), json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH));
  }
  await store.writeLocal(SUMMARY_KEY, summary);
}

export async function readLastImport(store: LocalStore): Promise<LastImport | null> {
  return lastImportSchema.safeParse(await store.readLocal(SUMMARY_KEY)).data ?? null;
}

export async function readLastImportTrace(store: LocalStore): Promise<ImportTrace> {
  const chunks = await readChunks(store);
  return importTraceSchema.parse(JSON.parse(chunks.join('')));
}

export async function clearLastImport(store: LocalStore): Promise<void> {
  await store.writeLocal(SUMMARY_KEY, null);
  const chunks = await readChunks(store);
  // Removing from the end leaves no gap if the app is killed, so a later call finds the remaining chunks.
  for (let index = chunks.length - 1; index >= 0; index--) await store.writeLocal(getChunkKey(index), null);
}

async function readChunks(store: LocalStore): Promise<string[]> {
  const chunks: string[] = [];
  for (;;) {
    const chunk = await store.readLocal(getChunkKey(chunks.length));
    if (typeof chunk !== 'string') return chunks;
    chunks.push(chunk);
  }
}

function getChunkKey(index: number): string {
  return `${SUMMARY_KEY}.trace.${index}`;
}
