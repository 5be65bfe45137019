import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../config/database.js';
import { ApiError } from '../errors.js';
import type { RouterEnv } from '../routes/router.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;

function convertHttpException({ status, message }: HTTPException): ApiError {
  switch (status) {
    case 413:
      return new ApiError('payload_too_large', 'request body exceeds the size limit of this route');
    case 415:
      return new ApiError('unsupported_media_type', 'Content-Type is not accepted by this route');
    default:
      return new ApiError('malformed_request', message);
  }
}

/** The message of an unexpected error never reaches the client. */
export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) return convertHttpException(error);
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'database is unavailable', {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function handleError(error: Error, context: Context<RouterEnv>): Response {
  const apiError = convertToApiError(error);
  context.header('Retry-After', apiError.retryAfterSeconds?.toString());
  return context.json(apiError.toResponseBody(context.var.requestId), apiError.status);
}

export function handleNotFound(context: Context<RouterEnv>): Response {
  return handleError(new ApiError('not_found', 'no route matches this method and path'), context);
}
