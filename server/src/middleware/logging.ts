import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import type { RouterEnv } from '../routes/router.js';

/** Logs one line per request. It holds the route pattern, as URLs can contain user data. */
export function logRequests(logger: Logger): MiddlewareHandler<RouterEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    const requestLogger = logger.child({ requestId: context.var.requestId });
    context.set('logger', requestLogger);
    await next();
    const entry = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
    };
    if (entry.status >= 500) {
      requestLogger.error({ ...entry, err: context.error }, 'request failed');
    } else {
      requestLogger.info(entry, 'request completed');
    }
  };
}
