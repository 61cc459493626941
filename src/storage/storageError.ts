const MESSAGES = {
  write: "Couldn't write to this device's storage, which may be full",
  read: "Couldn't read this device's storage",
  damaged: 'An unreadable stored value was set aside',
  newerFormat: 'The stored journal was written by a newer version of the app',
  closed: 'The journal was closed by signing out',
} as const;

export type StorageProblem = keyof typeof MESSAGES;

/** It keeps no cause, since the platform's errors and JSON's quote keys and stored text. */
export class StorageError extends Error {
  override name = 'StorageError';

  constructor(readonly problem: StorageProblem) {
    super(MESSAGES[problem]);
  }
}

/** For `.catch()` on a storage call. */
export function failWith(problem: StorageProblem): () => never {
  return () => {
    throw new StorageError(problem);
  };
}
