import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { MealEstimateSchema, MealParamsSchema } from '../schemas/meal.schema.js';
import { estimateMeal } from '../services/estimator/estimateMeal.js';
import { findPhoto } from '../services/photo.service.js';
import { createRateLimiter } from '../services/rateLimit.service.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeError,
  describeJson,
  type Router,
} from './router.js';

const ESTIMATE_LIMIT = { name: 'estimate', maxCount: 30, windowSeconds: 3600 };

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

export function createEstimateRouter({ settings, pool, estimator }: AppDependencies): Router {
  const router = createRouter();
  const rateLimiter = createRateLimiter(pool, ESTIMATE_LIMIT);
  router.openapi(estimateRoute, async (context) => {
    const userId = context.var.account.id;
    const mealId = context.req.valid('param').id;
    const jpeg = await findPhoto(pool, userId, mealId);
    if (!jpeg) throw new ApiError('not_found', `meal ${mealId} has no photo`);
    if (!estimator) throw new ApiError('estimator_unavailable', 'no estimator is configured');

    await rateLimiter.consumeQuota(userId);
    const dishes = await estimateMeal(estimator, jpeg, {
      timeoutMs: settings.ESTIMATOR_TIMEOUT_MS,
      requestSignal: context.req.raw.signal,
    });
    return context.json({ dishes }, 200);
  });
  return router;
}
