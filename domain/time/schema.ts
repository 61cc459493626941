import { z } from 'zod';

const isInRange = (text: string) => text >= '1970' && text < '2200';
const OUT_OF_RANGE = 'Use a date from 1970 to 2199';

/** Any ISO 8601 instant, respelled as `toISOString` does. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Use an ISO 8601 date and time with a zone' })
  .overwrite((text) => new Date(text).toISOString())
  .refine(isInRange, OUT_OF_RANGE);

export const daySchema = z.iso.date('Use a date written as YYYY-MM-DD').refine(isInRange, OUT_OF_RANGE);
