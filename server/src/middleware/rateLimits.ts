import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import type { AppDependencies } from '../dependencies.js';
import type { RouterEnv } from '../routes/router.js';
import {
  createMemoryRateLimiter,
  createRateLimiter,
  hashRateLimitKey,
} from '../services/rateLimit.service.js';
import { getClientNetwork } from './clientNetwork.js';

/** Limits API requests per account. Runs after `authenticateRequest`. */
export function limitApiRequests({ settings }: AppDependencies): MiddlewareHandler<RouterEnv> {
  const limiter = createMemoryRateLimiter({
    name: 'api-requests',
    maxCount: settings.API_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  });
  return async (context, next) => {
    await limiter.consumeQuota(context.var.account.id);
    await next();
  };
}

/** Limits sign-in requests per client IP address. */
export function limitSignInRequests({ pool, settings }: AppDependencies): MiddlewareHandler {
  const limiter = createRateLimiter(pool, {
    name: 'sign-in-requests',
    maxCount: settings.SIGN_IN_REQUESTS_PER_HOUR,
    windowSeconds: 3600,
  });
  return async (context, next) => {
    const connection = {
      socketAddress: getConnInfo(context).remote.address ?? '',
      forwardedFor: context.req.header('x-forwarded-for'),
    };
    const network = getClientNetwork(connection, settings.TRUSTED_PROXY_COUNT);
    await limiter.consumeQuota(hashRateLimitKey(network, settings.AUTH_SECRET));
    await next();
  };
}
