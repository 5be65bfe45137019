import { swaggerUI } from '@hono/swagger-ui';
import { bodyLimit } from 'hono/body-limit';
import { requestId } from 'hono/request-id';
import type { AppDependencies } from './dependencies.js';
import { authenticateRequest } from './middleware/authentication.js';
import { handleError, handleNotFound } from './middleware/errorHandler.js';
import { logRequests } from './middleware/logging.js';
import { limitApiRequests } from './middleware/rateLimits.js';
import { setSecurityHeaders } from './middleware/securityHeaders.js';
import { createAccountRouter } from './routes/account.route.js';
import { createAuthorizeRouter } from './routes/authorize.route.js';
import { createCatalogueRouter } from './routes/catalogue.route.js';
import { createEstimateRouter } from './routes/estimate.route.js';
import { createHealthRouter } from './routes/health.route.js';
import { createMealRouter } from './routes/meal.route.js';
import { createRouter, type Router } from './routes/router.js';
import { createSyncRouter } from './routes/sync.route.js';
import { createTokenRouter } from './routes/token.route.js';

const AUTHENTICATED_PATHS = ['/account/*', '/sync', '/meals/*', '/drugs', '/foods'];
const MAX_SIGN_IN_BODY_BYTES = 8 * 1024;

export function createApp(dependencies: AppDependencies): Router {
  const { auth, logger, settings } = dependencies;
  const app = createRouter();
  app.onError(handleError);
  app.notFound(handleNotFound);

  app.use(requestId(), logRequests(logger), setSecurityHeaders(settings.REDIRECT_URIS));
  app.post('/auth/*', bodyLimit({ maxSize: MAX_SIGN_IN_BODY_BYTES }));
  const limitRequests = limitApiRequests(dependencies);
  for (const path of AUTHENTICATED_PATHS) app.use(path, authenticateRequest(auth), limitRequests);

  app.route('/', createAuthorizeRouter(dependencies));
  app.route('/', createTokenRouter(dependencies));
  app.route('/', createAccountRouter(dependencies));
  app.route('/', createSyncRouter(dependencies));
  app.route('/', createMealRouter(dependencies));
  app.route('/', createEstimateRouter(dependencies));
  app.route('/', createCatalogueRouter(dependencies));
  app.route('/', createHealthRouter(dependencies));

  app.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  app.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Saltline API', version: '1.0.0' },
  });
  app.get('/docs', swaggerUI({ url: '/openapi.json', title: 'Saltline API', version: '5' }));
  return app;
}
