import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes, type IRateLimiterStoreOptions } from 'rate-limiter-flexible';
import { Refusal } from '../refusal';
import { sha256 } from './sha256';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const CALLS_PER_MINUTE = 120;

type Allowance = Pick<IRateLimiterStoreOptions, 'keyPrefix' | 'points' | 'duration' | 'inMemoryBlockOnConsumed'>;

/** A count for each address. It is one row, changed atomically, so all requests and instances agree on it. */
class Limit {
  readonly #limiter: RateLimiterPostgres;

  constructor(database: Pool, allowance: Allowance) {
    this.#limiter = new RateLimiterPostgres({
      ...allowance,
      storeClient: database,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  async spend(address: string): Promise<void> {
    try {
      await this.#limiter.consume(sha256(address));
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Refusal('too_many_requests', { 'Retry-After': String(Math.ceil(outcome.msBeforeNext / 1000) || 1) });
    }
  }

  async refund(address: string): Promise<void> {
    await this.#limiter.reward(sha256(address));
  }

  async forget(address: string): Promise<void> {
    await this.#limiter.delete(sha256(address));
  }
}

export type Limits = Record<'calls' | 'codes' | 'wrongTries', Limit>;

export const createLimits = (database: Pool): Limits => ({
  calls: new Limit(database, {
    keyPrefix: 'calls',
    points: CALLS_PER_MINUTE,
    duration: MINUTE,
    // A client that is already over its limit costs no further queries.
    inMemoryBlockOnConsumed: CALLS_PER_MINUTE + 1,
  }),
  codes: new Limit(database, { keyPrefix: 'codes', points: 5, duration: HOUR }),
  wrongTries: new Limit(database, { keyPrefix: 'wrong-tries', points: 20, duration: DAY }),
});

export async function sweepLimits(database: Pool): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}
