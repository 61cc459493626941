import type { Conflict } from '@domain/sync/contract';
import type { AccountChange } from '../account/change';
import { upsertRows } from '../db/bulk';
import type { Stamper } from './stamper';

/** A `Conflict`, from `conflicts c`. */
export const CONFLICT_JSON = `json_build_object(
  'id', c.id, 'tradeId', c.trade_id, 'version', c.version, 'createdAt', iso(c.created_at))`;

export function saveConflicts(
  { sql, account }: AccountChange,
  conflicts: readonly Conflict[],
  stamper: Stamper,
): Promise<void> {
  const rows = conflicts.map(({ id, tradeId, version, createdAt }) => ({
    user_id: account.id,
    id,
    trade_id: tradeId,
    version,
    created_at: createdAt,
    ...stamper.take(version),
  }));
  return upsertRows(sql, 'conflicts', rows);
}
