import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';
import type { RouterEnv } from '../routes/router.js';

export function limitBodySize(maxBytes: number): MiddlewareHandler<RouterEnv> {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError('payload_too_large', `request body exceeds ${maxBytes} bytes`);
    },
  });
}
