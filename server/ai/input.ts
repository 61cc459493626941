import type { Request } from 'express';
import { z } from 'zod';
import { namedZone } from '@domain/time/zone';
import { parseInput } from '../http/input';

const keySchema = z.string().max(200, 'An Idempotency-Key holds at most 200 characters').optional();

/** An IANA name such as `Europe/Paris`, read as its zone. */
export const zoneSchema = z
  .string('Name a time zone, such as Europe/Paris')
  .max(64)
  .transform((name, context) => {
    try {
      return namedZone(name);
    } catch {
      context.addIssue('Use a known time zone, such as Europe/Paris');
      return z.NEVER;
    }
  });

export function idempotencyKey(request: Request): string | undefined {
  return parseInput(keySchema, request.get('Idempotency-Key') || undefined);
}
