import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ErrorCode, ErrorResponse } from './schemas/error.schema.js';

const STATUS_BY_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  malformed_request: 400,
  unauthorized: 401,
  not_found: 404,
  meal_deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  no_food_found: 422,
  rate_limited: 429,
  internal_error: 500,
  estimator_refused: 502,
  estimator_invalid_output: 502,
  estimator_busy: 503,
  estimator_unavailable: 503,
  service_unavailable: 503,
  estimator_timeout: 504,
};

interface ApiErrorOptions extends ErrorOptions {
  field?: string;
  retryAfterSeconds?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: ContentfulStatusCode;
  readonly field: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.field = options.field;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toResponseBody(requestId: string): ErrorResponse {
    return { error: { code: this.code, message: this.message, field: this.field, requestId } };
  }
}
