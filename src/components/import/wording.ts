import type { TFunction } from 'i18next';
import { IMPORT_LIMITS, type Refusal, type SkippedRow } from '@domain/import/problems';

export function refusalText(t: TFunction, refusal: Refusal): string {
  return t(`transfer.import.refusal.${refusal.code}`, { ...IMPORT_LIMITS, ...refusal });
}

export function skipText(t: TFunction, { reason, column, value, quantity }: SkippedRow): string {
  const text = t(`transfer.import.skip.${reason}`, { column, value });
  return quantity ? t('transfer.import.skip.partly', { quantity, reason: text }) : text;
}
