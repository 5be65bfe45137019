import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { createModelClient } from '../../src/services/estimator/modelClient.js';
import { buildRecognitionRequest } from '../../src/services/estimator/modelRequests.js';
import { replyWithOutput, startMockModelEndpoint } from '../support/mockModelEndpoint.js';

const endpoint = await startMockModelEndpoint();
afterEach(() => vi.unstubAllEnvs());
afterAll(() => endpoint.closeServer());

async function recordRequest({
  apiKey,
  jpeg = Buffer.of(),
}: { apiKey?: string; jpeg?: Buffer } = {}) {
  endpoint.setReplies(replyWithOutput({ dishes: [] }));
  const client = createModelClient({ url: endpoint.url, model: 'vision-model', apiKey });
  await client.requestJson(buildRecognitionRequest(jpeg), new AbortController().signal);
  return endpoint.requests[0];
}

it('asks the configured model for output of a strict JSON schema', async () => {
  const request = await recordRequest();

  expect(request).toMatchObject({
    path: '/v1/chat/completions',
    body: {
      model: 'vision-model',
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'meal_dishes',
          strict: true,
          schema: { required: ['dishes'], additionalProperties: false },
        },
      },
    },
  });
});

it('sends the photo as a base64 data URL', async () => {
  const { body } = await recordRequest({ jpeg: Buffer.of(0xff, 0xd8, 0xff) });

  expect(body.messages[1].content).toContainEqual({
    type: 'image_url',
    image_url: { url: 'data:image/jpeg;base64,/9j/' },
  });
});

it('sends the API key as a bearer token', async () => {
  const { headers } = await recordRequest({ apiKey: 'operator-key' });

  expect(headers.authorization).toBe('Bearer operator-key');
});

it('sends no authorization header without an API key', async () => {
  const { headers } = await recordRequest();

  expect(headers).not.toHaveProperty('authorization');
});

it('sends nothing from OPENAI_* variables', async () => {
  vi.stubEnv('OPENAI_BASE_URL', `${endpoint.url}/from-environment`);
  vi.stubEnv('OPENAI_API_KEY', 'from-environment');
  vi.stubEnv('OPENAI_ORG_ID', 'from-environment');
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-custom: from-environment');

  const request = await recordRequest();

  expect(JSON.stringify(request)).not.toContain('from-environment');
});
