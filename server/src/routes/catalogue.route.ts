import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { DrugSchema, FoodSchema, SearchQuerySchema } from '../schemas/catalogue.schema.js';
import { assertCatalogueLoaded } from '../services/catalogue/catalogueSearch.js';
import { searchDrugs } from '../services/catalogue/drugs/drugSearch.js';
import { searchFoods } from '../services/catalogue/foods/foodSearch.js';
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

export function createCatalogueRouter({ pool }: AppDependencies): Router {
  const router = createRouter();
  router.openapi(searchDrugsRoute, async (context) => {
    const drugs = await searchDrugs(pool, context.req.valid('query').q);
    if (drugs.length === 0) await assertCatalogueLoaded(pool, 'drugs');
    return context.json(drugs, 200);
  });
  router.openapi(searchFoodsRoute, async (context) => {
    const foods = await searchFoods(pool, context.req.valid('query').q);
    if (foods.length === 0) await assertCatalogueLoaded(pool, 'foods');
    return context.json(foods, 200);
  });
  return router;
}
