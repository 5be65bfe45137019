import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { createRouter, describeError, describeJson, type Router } from './router.js';

const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server and its database answer',
  tags: ['Operations'],
  responses: {
    200: describeJson(z.object({ status: z.literal('ok') }), 'The server is ready.'),
    503: describeError('The database is unavailable.'),
  },
});

export function createHealthRouter({ pool }: AppDependencies): Router {
  const router = createRouter();
  router.openapi(healthRoute, async (context) => {
    await pool.query('SELECT 1');
    return context.json({ status: 'ok' } as const, 200);
  });
  return router;
}
