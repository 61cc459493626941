import { v5 } from 'uuid';
import { z } from 'zod';

// Stored ids are derived from this value, so it can never change.
const NAMESPACE = '6f0c1d0e-8a57-4b7c-9d43-2f5b7a1c9e64';

export const idSchema = z.guid().toLowerCase();

/** Makes a fresh random id. Rules take one as an argument, since each platform has its own source. */
export type NewId = () => string;

/** The same parts give the same id on every device and on the server. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('|'), NAMESPACE);
}
