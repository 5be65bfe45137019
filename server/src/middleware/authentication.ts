import type { MiddlewareHandler } from 'hono';
import type { Auth } from '../config/auth.js';
import { ApiError } from '../errors.js';
import type { RouterEnv } from '../routes/router.js';

/** Sets `account` from the bearer token. Cookies are not credentials here. */
export function authenticateRequest(auth: Auth): MiddlewareHandler<RouterEnv> {
  return async (context, next) => {
    const authorization = context.req.header('authorization') ?? '';
    const session = await auth.api.getSession({ headers: new Headers({ authorization }) });
    if (!session) {
      throw new ApiError('unauthorized', 'bearer token is missing, expired or revoked');
    }
    context.set('account', { id: session.user.id, email: session.user.email });
    context.set('sessionId', session.session.id);
    await next();
  };
}
