import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { DrugSchema, FoodSchema, SearchQuerySchema } from '../schemas/catalogue.schema.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeError,
  describeJson,
  type Router,
} from './router.js';

const SEARCH_ERRORS = { 422: describeError('`q` is too short or too long.'), ...COMMON_ERRORS };

const searchDrugsRoute = createRoute({
  method: 'get',
  path: '/drugs',
  operationId: 'searchDrugs',
  summary: 'Search the drug catalogue',
  tags: ['Catalogues'],
  security: BEARER_SECURITY,
  request: { query: SearchQuerySchema },
  responses: { 200: describeJson(z.array(DrugSchema), 'Best match first.'), ...SEARCH_ERRORS },
});

const searchFoodsRoute = createRoute({
  method: 'get',
  path: '/foods',
  operationId: 'searchFoods',
  summary: 'Search the food table',
  tags: ['Catalogues'],
  security: BEARER_SECURITY,
  request: { query: SearchQuerySchema },
  responses: { 200: describeJson(z.array(FoodSchema), 'Best match first.'), ...SEARCH_ERRORS },
});

export function createCatalogueRouter(dependencies: AppDependencies): Router {
  const router = createRouter();
  router.openAPIRegistry.registerPath(searchDrugsRoute);
  router.openAPIRegistry.registerPath(searchFoodsRoute);
  return router;
}
