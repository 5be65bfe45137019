import OpenAI, { APIError } from 'openai';
import type { ChatCompletionUserMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';
import { ApiError } from '../../errors.js';

const MAX_OUTPUT_TOKENS = 2048;

export interface ModelEndpoint {
  url: string;
  model: string;
  apiKey: string | undefined;
}

export interface ModelRequest<Output> {
  schemaName: string;
  schema: z.ZodType<Output>;
  instructions: string;
  content: ChatCompletionUserMessageParam['content'];
}

export interface ModelClient {
  /** Resolves to output that satisfies `request.schema`. Rejects with an `ApiError`. */
  requestJson<Output>(request: ModelRequest<Output>, signal: AbortSignal): Promise<Output>;
}

const ChoiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const CompletionSchema = z.object({ choices: z.array(ChoiceSchema) });

// No error below quotes the endpoint's reply or keeps it as `cause`: it can describe the user's
// meal, and errors are logged.
function convertRequestError(error: unknown): ApiError {
  if (error instanceof SyntaxError) {
    return new ApiError('estimator_invalid_output', 'estimator response body is not JSON');
  }
  const status: unknown = error instanceof APIError ? error.status : undefined;
  if (typeof status !== 'number') {
    return new ApiError('estimator_unavailable', 'connection to the estimator failed');
  }
  const code = status === 429 || status === 503 ? 'estimator_busy' : 'estimator_unavailable';
  return new ApiError(code, `estimator answered HTTP ${status}`);
}

function readContent(completion: unknown): string {
  const choice = CompletionSchema.safeParse(completion).data?.choices[0];
  if (!choice) {
    throw new ApiError('estimator_invalid_output', 'estimator response is not a chat completion');
  }
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ApiError('estimator_refused', 'model refused the request');
  }
  if (choice.finish_reason === 'length') {
    throw new ApiError('estimator_invalid_output', 'model output is truncated');
  }
  return choice.message.content ?? '';
}

function parseOutput<Output>(content: string, request: ModelRequest<Output>): Output {
  try {
    return request.schema.parse(JSON.parse(content));
  } catch {
    throw new ApiError(
      'estimator_invalid_output',
      `model output is not JSON of schema ${request.schemaName}`,
    );
  }
}

export function createModelClient({ url, model, apiKey }: ModelEndpoint): ModelClient {
  const headers = new Headers({ accept: 'application/json', 'content-type': 'application/json' });
  if (apiKey) headers.set('authorization', `Bearer ${apiKey}`);
  const client = new OpenAI({
    baseURL: url,
    // The package requires a key and adds headers from OPENAI_* variables. Neither is sent.
    apiKey: 'unused',
    fetch: (input, init) => fetch(input, { ...init, headers }),
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async requestJson(request, signal) {
      const schema = z.toJSONSchema(request.schema);
      const completion = await client.chat.completions
        .create(
          {
            model,
            temperature: 0,
            max_tokens: MAX_OUTPUT_TOKENS,
            messages: [
              { role: 'system', content: request.instructions },
              { role: 'user', content: request.content },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: request.schemaName, strict: true, schema },
            },
          },
          { signal },
        )
        .catch((error: unknown) => {
          throw convertRequestError(error);
        });
      return parseOutput(readContent(completion), request);
    },
  };
}
