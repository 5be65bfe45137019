import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { MealEstimateSchema, MealParamsSchema } from '../schemas/meal.schema.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeError,
  describeJson,
  type Router,
} from './router.js';

const estimateRoute = createRoute({
  method: 'post',
  path: '/meals/{id}/estimate',
  operationId: 'estimateMeal',
  summary: 'Estimate the dishes in the uploaded photo of a meal',
  description: 'Answers within 60 seconds and never writes the meal.',
  tags: ['Meals'],
  security: BEARER_SECURITY,
  request: { params: MealParamsSchema },
  responses: {
    200: describeJson(MealEstimateSchema, 'At least one dish.'),
    404: describeError('The meal has no photo.'),
    422: describeError('The photo shows no food.'),
    502: describeError('The model refused, or its output is invalid.'),
    504: describeError('The deadline passed.'),
    ...COMMON_ERRORS,
  },
});

export function createEstimateRouter(dependencies: AppDependencies): Router {
  const router = createRouter();
  router.openAPIRegistry.registerPath(estimateRoute);
  return router;
}
