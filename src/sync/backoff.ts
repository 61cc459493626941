import { MINUTE_MS } from '@domain/time/zone';

export const MAX_BACKOFF_MS = 5 * MINUTE_MS;

/** The wait after so many failures in a row: 1 s, 2 s, 4 s and so on. */
export function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** (failures - 1), MAX_BACKOFF_MS);
}
