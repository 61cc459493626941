import { z } from 'zod';
import { storableText } from '../text';

export const MAX_POINTS = 5;

// Lengths are refinements, which stay out of the JSON Schema: a server that enforces them cuts sentences short.
const prose = (maxLength: number) =>
  z
    .string()
    .trim()
    .overwrite(storableText)
    .refine((text) => text.length > 0 && text.length <= maxLength);

const points = () => z.array(prose(2000)).max(MAX_POINTS);

/** What a model must answer about a trade. */
export const critiqueSchema = z
  .object({
    score: z.int().min(0).max(100),
    strengths: points(),
    weaknesses: points(),
    suggestions: points(),
  })
  .refine(({ strengths, weaknesses, suggestions }) => [strengths, weaknesses, suggestions].flat().length > 0);

/** What a model must answer about a week or a month. */
export const summarySchema = z.object({ summary: prose(8000) });

export type Critique = z.output<typeof critiqueSchema>;
export type Summary = z.output<typeof summarySchema>;

/** The model's text as a checked answer, or null. Malformed JSON is never repaired. */
export function readAnswer<T>(schema: z.ZodType<T>, text: string): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
