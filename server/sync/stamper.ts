import { LIMITS } from '@domain/limits';
import type { Instant } from '@domain/time/zone';
import type { AccountChange } from '../account/change';

export interface Stamper {
  take(content: unknown): { bytes: number; stamp: Instant };
  /** Moves the user's clock past every stamp that was taken. */
  finish(): Promise<void>;
}

/**
 * A page never ends inside a stamp, and a small push of deletes or replays can touch many large trades.
 * So once a stamp covers as much as one request may hold, the rows after it take the next millisecond.
 */
export function createStamper({ sql, account, stamp: first }: AccountChange): Stamper {
  let stamp = first;
  let covered = 0;
  return {
    take(content) {
      const bytes = Buffer.byteLength(JSON.stringify(content));
      if (covered + bytes > LIMITS.bodyBytes) {
        stamp = new Date(Date.parse(stamp) + 1).toISOString();
        covered = 0;
      }
      covered += bytes;
      return { bytes, stamp };
    },
    async finish() {
      if (stamp !== first)
        await sql.query('UPDATE user_profiles SET clock = $2 WHERE id = $1', [account.id, stamp]);
    },
  };
}
