import { z } from '@hono/zod-openapi';

export const ErrorCodeSchema = z
  .enum([
    'malformed_request',
    'unauthorized',
    'not_found',
    'meal_deleted',
    'payload_too_large',
    'unsupported_media_type',
    'validation_failed',
    'no_food_found',
    'rate_limited',
    'internal_error',
    'estimator_refused',
    'estimator_invalid_output',
    'estimator_busy',
    'estimator_unavailable',
    'estimator_timeout',
    'service_unavailable',
  ])
  .openapi('ErrorCode');

export const ErrorResponseSchema = z
  .object({
    error: z.object({
      code: ErrorCodeSchema,
      message: z.string(),
      field: z.string().optional().openapi({ description: 'Dotted path of the invalid field.' }),
      requestId: z.string(),
    }),
  })
  .openapi('ErrorResponse');

export type ErrorCode = z.infer<typeof ErrorCodeSchema>;
export type ErrorResponse = z.infer<typeof ErrorResponseSchema>;
