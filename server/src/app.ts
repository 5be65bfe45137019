import { requestId } from 'hono/request-id';
import type { AppDependencies } from './dependencies.js';
import { ApiError } from './errors.js';
import { authenticateRequest } from './middleware/authentication.js';
import { createAccountRouter } from './routes/account.route.js';
import { createCatalogueRouter } from './routes/catalogue.route.js';
import { createEstimateRouter } from './routes/estimate.route.js';
import { createMealRouter } from './routes/meal.route.js';
import { createRouter, type Router } from './routes/router.js';
import { createSyncRouter } from './routes/sync.route.js';

const AUTHENTICATED_PATHS = ['/account/*', '/sync', '/meals/*', '/drugs', '/foods'];

export function createApp(dependencies: AppDependencies): Router {
  const app = createRouter();
  app.use(requestId());
  for (const path of AUTHENTICATED_PATHS) app.use(path, authenticateRequest(dependencies.auth));

  app.route('/', createAccountRouter(dependencies));
  app.route('/', createSyncRouter(dependencies));
  app.route('/', createMealRouter(dependencies));
  app.route('/', createEstimateRouter(dependencies));
  app.route('/', createCatalogueRouter(dependencies));

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Saltline API', version: '1.0.0' },
  });

  app.onError((error, context) => {
    const apiError =
      error instanceof ApiError ? error : new ApiError('internal_error', error.message);
    return context.json(apiError.toResponseBody(context.var.requestId), apiError.status);
  });
  return app;
}
