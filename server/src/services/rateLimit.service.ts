import { createHmac } from 'node:crypto';
import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `key`. Rejects with `rate_limited` above the limit. */
  consumeQuota(key: string): Promise<void>;
  /** Reverts one `consumeQuota`. */
  refundQuota(key: string): Promise<void>;
}

function wrapLimiter(limiter: RateLimiterAbstract, limit: RateLimit): RateLimiter {
  return {
    async consumeQuota(key) {
      try {
        await limiter.consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(
          'rate_limited',
          `${limit.name} limit of ${limit.maxCount} per ${limit.windowSeconds} s exceeded`,
          { retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / 1000)) },
        );
      }
    },
    async refundQuota(key) {
      await limiter.reward(key);
    },
  };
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
  return wrapLimiter(limiter, limit);
}

/** Counters belong to this process, so counting costs no query. */
export function createMemoryRateLimiter(limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSeconds });
  return wrapLimiter(limiter, limit);
}

/** Keeps email and IP addresses out of `rate_limits`. */
export function hashRateLimitKey(address: string, secret: string): string {
  return createHmac('sha256', secret).update(`rate-limit:${address}`).digest('hex');
}
