import type { CrashReporter } from '@/lib/ports';
import { parseJson } from './json';
import { StorageError } from './storageError';
import { createTurns } from './turns';
import type { Journal } from './types';
import type { UserSpace } from './userSpace';

export interface LocalValues extends Pick<Journal, 'readLocal' | 'writeLocal'> {
  /** Finishes the writes asked for so far and refuses later ones. */
  close(): Promise<void>;
}

/** They take their own turns, so that a form can read its draft while the journal is still loading. */
export function createLocalValues(space: UserSpace, crashes: CrashReporter): LocalValues {
  const inTurn = createTurns();
  let isClosed = false;

  async function write(name: string, text: string | null): Promise<void> {
    if (isClosed) throw new StorageError('closed');
    await (text === null ? space.remove([name]) : space.write(name, text));
  }

  async function read(name: string): Promise<unknown> {
    const text = await space.read(name);
    const value = parseJson(text ?? 'null');
    if (value !== undefined) return value;

    crashes.report(new StorageError('damaged'), 'storage');
    await write(`setAside:${name}`, text);
    await write(name, null);
    return null;
  }

  return {
    readLocal: (name) => inTurn(() => read(`local:${name}`)),
    writeLocal: (name, value = null) =>
      inTurn(() => write(`local:${name}`, value === null ? null : JSON.stringify(value))),
    close: () =>
      inTurn(async () => {
        isClosed = true;
      }),
  };
}
