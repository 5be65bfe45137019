import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import {
  PullPageSchema,
  PullQuerySchema,
  PushErrorSchema,
  PushRequestSchema,
  PushResultSchema,
} from '../schemas/sync.schema.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeError,
  describeJson,
  type Router,
} from './router.js';

const pushRoute = createRoute({
  method: 'post',
  path: '/sync',
  operationId: 'pushChanges',
  summary: 'Store queued edits',
  tags: ['Sync'],
  security: BEARER_SECURITY,
  request: { body: { required: true, ...describeJson(PushRequestSchema, 'The edits.') } },
  responses: {
    200: describeJson(PushResultSchema, 'Every item is stored or superseded.'),
    413: describeError('The body is too large.'),
    422: describeJson(
      PushErrorSchema,
      'The body or some items are invalid. Valid items are stored.',
    ),
    ...COMMON_ERRORS,
  },
});

const pullRoute = createRoute({
  method: 'get',
  path: '/sync',
  operationId: 'pullChanges',
  summary: 'Read one page of changes after a cursor',
  tags: ['Sync'],
  security: BEARER_SECURITY,
  request: { query: PullQuerySchema },
  responses: {
    200: describeJson(PullPageSchema, 'Changes in revision order.'),
    422: describeError('`since` is invalid.'),
    ...COMMON_ERRORS,
  },
});

export function createSyncRouter(dependencies: AppDependencies): Router {
  const router = createRouter();
  router.openAPIRegistry.registerPath(pushRoute);
  router.openAPIRegistry.registerPath(pullRoute);
  return router;
}
