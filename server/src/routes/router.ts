import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { Logger } from 'pino';
import { ApiError } from '../errors.js';
import type { Account } from '../schemas/account.schema.js';
import { ErrorResponseSchema } from '../schemas/error.schema.js';

export interface RouterEnv {
  Variables: { requestId: string; logger: Logger; account: Account; sessionId: string };
}

export type Router = OpenAPIHono<RouterEnv>;

interface JsonContent<Schema extends z.ZodType> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

/** Creates a router that answers 422, naming the field, when a request fails its schema. */
export function createRouter(): Router {
  return new OpenAPIHono<RouterEnv>({
    defaultHook: (result) => {
      const issue = result.success ? undefined : result.error.issues[0];
      if (issue) {
        const field = issue.path.join('.') || result.target;
        throw new ApiError('validation_failed', `${field}: ${issue.message}`, { field });
      }
    },
  });
}

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeError(description: string): JsonContent<typeof ErrorResponseSchema> {
  return describeJson(ErrorResponseSchema, description);
}

export const BEARER_SECURITY = [{ bearerAuth: [] }];

/** Responses that every authenticated route can give. */
export const COMMON_ERRORS = {
  401: describeError('The bearer token is missing, expired or revoked.'),
  429: describeError('A rate limit is exceeded. See Retry-After.'),
  503: describeError('A dependency is unavailable.'),
};
