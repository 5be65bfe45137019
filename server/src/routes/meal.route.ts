import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../errors.js';
import { limitBodySize } from '../middleware/bodySize.js';
import { MealParamsSchema } from '../schemas/meal.schema.js';
import { findPhoto, reencodePhoto, storePhoto } from '../services/photo.service.js';
import { createRateLimiter } from '../services/rateLimit.service.js';
import { deleteMeal } from '../services/sync/push.service.js';
import {
  BEARER_SECURITY,
  COMMON_ERRORS,
  createRouter,
  describeError,
  type Router,
} from './router.js';

const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;
const UPLOAD_LIMIT = { name: 'photo-uploads', maxCount: 200, windowSeconds: 24 * 60 * 60 };
const PHOTO_MAX_AGE_SECONDS = 60 * 60;

const JpegFileSchema = z.file().openapi({ type: 'string', format: 'binary' });

const uploadPhotoRoute = createRoute({
  method: 'post',
  path: '/meals/{id}/photo',
  operationId: 'uploadMealPhoto',
  summary: 'Store or replace the photo of a meal',
  tags: ['Meals'],
  security: BEARER_SECURITY,
  middleware: limitBodySize(MAX_UPLOAD_BYTES),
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

export function createMealRouter({ pool }: AppDependencies): Router {
  const router = createRouter();
  const uploadLimiter = createRateLimiter(pool, UPLOAD_LIMIT);

  router.openapi(uploadPhotoRoute, async (context) => {
    await uploadLimiter.consumeQuota(context.var.account.id);
    const { photo } = context.req.valid('form');
    const jpeg = await reencodePhoto(Buffer.from(await photo.arrayBuffer()));
    await storePhoto(pool, context.var.account.id, context.req.valid('param').id, jpeg);
    return context.body(null, 204);
  });

  router.openapi(getPhotoRoute, async (context) => {
    const { id } = context.req.valid('param');
    const jpeg = await findPhoto(pool, context.var.account.id, id);
    if (!jpeg) throw new ApiError('not_found', `meal ${id} has no photo`);
    return context.body(new Uint8Array(jpeg), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': `private, max-age=${PHOTO_MAX_AGE_SECONDS}`,
      Vary: 'Authorization',
    });
  });

  router.openapi(deleteMealRoute, async (context) => {
    await deleteMeal(pool, context.var.account.id, context.req.valid('param').id);
    return context.body(null, 204);
  });

  return router;
}
