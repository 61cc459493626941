import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rethrowFromDriver, type Database, type Sql } from '../db/database';
import { tooMany } from '../http/errors';

export interface HourlyLimit {
  /** Counts one request against a hashed key. Throws a 429 past the limit. */
  spend(key: string): Promise<void>;
  giveBack(key: string): Promise<void>;
}

/** Counted in the database, so the limit holds across processes. */
export function hourlyLimit(db: Database, points: number, what: string): HourlyLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points,
    duration: 3600,
  });
  return {
    async spend(key) {
      await limiter.consume(key).catch((refusal: unknown) => {
        if (refusal instanceof RateLimiterRes) throw tooMany(what, refusal.msBeforeNext);
        rethrowFromDriver(refusal);
      });
    },
    async giveBack(key) {
      await limiter.reward(key).catch(rethrowFromDriver);
    },
  };
}

export async function forgetLimit(sql: Sql, key: string): Promise<void> {
  await sql.query('DELETE FROM rate_limits WHERE key = $1', [key]);
}

/** The client's IPv4 address, or its IPv6 /64: one subscriber can use every address in that. */
export function clientNetwork({ ip = '' }: Request): string {
  // Some proxies add the client's port, which differs on every connection.
  const address = ip.replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  return ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : 'unknown';
}
