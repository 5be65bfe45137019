import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { MealParamsSchema } from '../schemas/meal.schema.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeError,
  type Router,
} from './router.js';

const JpegFileSchema = z.file().openapi({ type: 'string', format: 'binary' });

const uploadPhotoRoute = createRoute({
  method: 'post',
  path: '/meals/{id}/photo',
  operationId: 'uploadMealPhoto',
  summary: 'Store or replace the photo of a meal',
  tags: ['Meals'],
  security: BEARER_SECURITY,
  request: {
    params: MealParamsSchema,
    body: {
      required: true,
      content: { 'multipart/form-data': { schema: z.object({ photo: JpegFileSchema }) } },
    },
  },
  responses: {
    204: { description: 'The photo is stored.' },
    410: describeError('The meal is deleted.'),
    413: describeError('The photo is too large.'),
    422: describeError('`photo` is not a readable JPEG.'),
    ...COMMON_ERRORS,
  },
});

const getPhotoRoute = createRoute({
  method: 'get',
  path: '/meals/{id}/photo',
  operationId: 'getMealPhoto',
  summary: 'Read the photo of a meal',
  tags: ['Meals'],
  security: BEARER_SECURITY,
  request: { params: MealParamsSchema },
  responses: {
    200: { description: 'The photo.', content: { 'image/jpeg': { schema: JpegFileSchema } } },
    404: describeError('The meal has no photo.'),
    ...COMMON_ERRORS,
  },
});

const deleteMealRoute = createRoute({
  method: 'delete',
  path: '/meals/{id}',
  operationId: 'deleteMeal',
  summary: 'Delete a meal and its photo',
  tags: ['Meals'],
  security: BEARER_SECURITY,
  request: { params: MealParamsSchema },
  responses: { 204: { description: 'The meal and its photo are deleted.' }, ...COMMON_ERRORS },
});

export function createMealRouter(dependencies: AppDependencies): Router {
  const router = createRouter();
  router.openAPIRegistry.registerPath(uploadPhotoRoute);
  router.openAPIRegistry.registerPath(getPhotoRoute);
  router.openAPIRegistry.registerPath(deleteMealRoute);
  return router;
}
