import { createRoute } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { limitBodySize } from '../middleware/bodySize.js';
import {
  PullPageSchema,
  PullQuerySchema,
  PushErrorSchema,
  PushRequestSchema,
  PushResultSchema,
} from '../schemas/sync.schema.js';
import { pullChanges } from '../services/sync/pull.service.js';
import { pushChanges } from '../services/sync/push.service.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeError,
  describeJson,
  type Router,
} from './router.js';

const MAX_PUSH_BYTES = 8 * 1024 * 1024;
const MIN_COMPRESSED_CHANGE_COUNT = 20;

const pushRoute = createRoute({
  method: 'post',
  path: '/sync',
  operationId: 'pushChanges',
  summary: 'Store queued edits',
  tags: ['Sync'],
  security: BEARER_SECURITY,
  middleware: limitBodySize(MAX_PUSH_BYTES),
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

export function createSyncRouter({ pool }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(pushRoute, async (context) => {
    const { changes } = context.req.valid('json');
    const result = await pushChanges(pool, context.var.account.id, changes);
    const [rejection] = result.rejected;
    if (!rejection) return context.json(result, 200);

    const { index, field, message } = rejection;
    const error = new ApiError('validation_failed', `item ${index}: ${field}: ${message}`, {
      field,
    });
    return context.json({ ...error.toResponseBody(context.var.requestId), ...result }, 422);
  });

  router.get(pullRoute.path, compress());
  router.openapi(pullRoute, async (context) => {
    const { since } = context.req.valid('query');
    const page = await pullChanges(pool, context.var.account.id, since);
    // compress() skips a no-transform response. For a small page, gzip costs more than it saves.
    const isSmall = page.changes.length < MIN_COMPRESSED_CHANGE_COUNT;
    context.header('Cache-Control', isSmall ? 'no-store, no-transform' : 'no-store');
    return context.json(page, 200);
  });

  return router;
}
