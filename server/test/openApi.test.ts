import { afterAll, expect, it } from 'vitest';
import document from '../openapi.json' with { type: 'json' };
import { createTestServer } from './support/testServer.js';

const PUBLIC_PATHS = ['/auth/token', '/health'];

const server = await createTestServer();
afterAll(() => server.closeServer());

const privateOperations = Object.entries(document.paths)
  .filter(([path]) => !PUBLIC_PATHS.includes(path))
  .flatMap(([path, operations]) => Object.keys(operations).map((method) => ({ method, path })));

it.each(privateOperations)('requires a token for $method $path', async ({ method, path }) => {
  const response = await server.app.request(path.replace('{id}', crypto.randomUUID()), { method });

  expect(response.status).toBe(401);
});

it('serves Swagger UI for the OpenAPI document', async () => {
  const response = await server.app.request('/docs');

  expect(await response.text()).toMatch(/SwaggerUIBundle.*\/openapi\.json/s);
});
