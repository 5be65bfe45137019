import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import {
  TokenErrorSchema,
  TokenRequestSchema,
  TokenResponseSchema,
} from '../schemas/auth.schema.js';
import { exchangeAuthorizationCode } from '../services/authorizationCode.service.js';
import { COMMON_ERRORS, createRouter, describeJson, type Router } from './router.js';

const tokenRoute = createRoute({
  method: 'post',
  path: '/auth/token',
  operationId: 'exchangeAuthorizationCode',
  summary: 'Exchange an authorization code for a bearer token',
  description: 'OAuth 2 with PKCE (S256). The code comes from the pages at `GET /auth/authorize`.',
  tags: ['Sign-in'],
  request: {
    body: {
      required: true,
      content: { 'application/x-www-form-urlencoded': { schema: TokenRequestSchema } },
    },
  },
  responses: {
    200: describeJson(TokenResponseSchema, 'The token expires after a year without use.'),
    400: describeJson(TokenErrorSchema, 'The request is refused, in the format of RFC 6749.'),
    503: COMMON_ERRORS[503],
  },
});

export function createTokenRouter(dependencies: AppDependencies): Router {
  const router = createRouter();
  router.openapi(
    tokenRoute,
    async (context) => {
      const token = await exchangeAuthorizationCode(dependencies, context.req.valid('form'));
      if (token) return context.json({ access_token: token, token_type: 'Bearer' } as const, 200);
      const description = 'code is expired, used, or not issued for code_verifier and redirect_uri';
      return context.json({ error: 'invalid_grant', error_description: description } as const, 400);
    },
    (result, context) => {
      if (result.success) return undefined;
      const description = `${String(result.error.issues[0]?.path[0])} is missing or invalid`;
      return context.json(
        { error: 'invalid_request', error_description: description } as const,
        400,
      );
    },
  );
  return router;
}
