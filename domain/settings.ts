import { z } from 'zod';
import { LIMITS } from './limits';
import { storableText } from './text';

export const THEME_NAMES = ['trader', 'adventurer'] as const;

export const emailSchema = z.string().trim().max(254).pipe(z.email('Enter a valid e-mail address'));

/** The part of a profile that its user chooses. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  currencySymbol: z.string().trim().min(1).max(LIMITS.currencySymbolLength).transform(storableText),
  contactEmail: emailSchema.nullable(),
});

export type Settings = z.output<typeof settingsSchema>;
export type ThemeName = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = { theme: 'trader', currencySymbol: '$', contactEmail: null };
