import type { MiddlewareHandler } from 'hono';
import { NONCE, secureHeaders } from 'hono/secure-headers';

const SWAGGER_UI_SOURCE = 'https://cdn.jsdelivr.net';
const BASE_POLICY = { defaultSrc: ["'none'"], baseUri: ["'none'"], frameAncestors: ["'none'"] };

function convertToPolicySource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return protocol.startsWith('http') ? origin : protocol;
}

/** Sets security headers, with a content security policy for each kind of response. */
export function setSecurityHeaders(redirectUris: string[]): MiddlewareHandler {
  const setApiHeaders = secureHeaders({ contentSecurityPolicy: BASE_POLICY });
  const setSignInHeaders = secureHeaders({
    // A client that signs in through a popup receives the result through `window.opener`.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      ...BASE_POLICY,
      styleSrc: [NONCE],
      // Browsers also apply form-action to the redirect that follows a submission.
      formAction: ["'self'", ...redirectUris.map(convertToPolicySource)],
    },
  });
  const setDocsHeaders = secureHeaders({
    contentSecurityPolicy: {
      ...BASE_POLICY,
      scriptSrc: [SWAGGER_UI_SOURCE, "'unsafe-inline'"],
      styleSrc: [SWAGGER_UI_SOURCE, "'unsafe-inline'"],
      imgSrc: ['data:', 'blob:'],
      connectSrc: ["'self'"],
    },
  });

  return (context, next) => {
    // A route can replace this default.
    context.header('Cache-Control', 'no-store');
    if (context.req.path.startsWith('/auth/')) return setSignInHeaders(context, next);
    if (context.req.path === '/docs') return setDocsHeaders(context, next);
    return setApiHeaders(context, next);
  };
}
