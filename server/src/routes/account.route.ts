import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { AccountSchema } from '../schemas/account.schema.js';
import { deleteAccount, revokeSession } from '../services/account.service.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeJson,
  type Router,
} from './router.js';

const getAccountRoute = createRoute({
  method: 'get',
  path: '/account',
  operationId: 'getAccount',
  summary: 'Read the signed-in account',
  tags: ['Account'],
  security: BEARER_SECURITY,
  responses: { 200: describeJson(AccountSchema, 'The account.'), ...COMMON_ERRORS },
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  operationId: 'deleteAccount',
  summary: 'Delete the account with all its records, photos and sessions',
  tags: ['Account'],
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The account is deleted.' }, ...COMMON_ERRORS },
});

const revokeSessionRoute = createRoute({
  method: 'delete',
  path: '/account/session',
  operationId: 'revokeSession',
  summary: 'Revoke the bearer token of this request',
  tags: ['Account'],
  security: BEARER_SECURITY,
  responses: { 204: { description: 'The token is revoked.' }, ...COMMON_ERRORS },
});

export function createAccountRouter(dependencies: AppDependencies): Router {
  const router = createRouter();
  router.openapi(getAccountRoute, (context) => context.json(context.var.account, 200));
  router.openapi(deleteAccountRoute, async (context) => {
    await deleteAccount(dependencies, context.var.account);
    return context.body(null, 204);
  });
  router.openapi(revokeSessionRoute, async (context) => {
    await revokeSession(dependencies.pool, context.var.sessionId);
    return context.body(null, 204);
  });
  return router;
}
