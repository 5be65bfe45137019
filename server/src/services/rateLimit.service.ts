import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `key`. Rejects with `rate_limited` above the limit. */
  consumeQuota(key: string): Promise<void>;
}

/** Counters are rows of `rate_limits`, keyed `<name>:<key>`, so all instances share them. */
export function createRateLimiter(pool: Pool, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  return {
    async consumeQuota(key) {
      try {
        await limiter.consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(
          'rate_limited',
          `${limit.name} limit of ${limit.maxCount} per ${limit.windowSeconds} s exceeded`,
          { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
        );
      }
    },
  };
}
