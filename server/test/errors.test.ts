import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../src/config/logger.js';
import { createTestServer } from './support/testServer.js';

const logLines: string[] = [];
const server = await createTestServer({
  overrideDependencies: () => ({
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  }),
});
// PostgreSQL quotes the invalid value in its error message.
server.app.get('/failing', async (context) =>
  context.json(await server.pool.query('SELECT $1::integer', ['dizzy\n    at breakfast'])),
);
const user = await server.createUser();
beforeEach(() => {
  logLines.length = 0;
});
afterAll(() => server.closeServer());

const buildPost = (contentType: string, body: string) => ({
  method: 'POST',
  headers: { 'content-type': contentType },
  body,
});

describe('error response', () => {
  it.each([
    [400, 'malformed_request', '/sync', buildPost('application/json', '{"items":')],
    [401, 'unauthorized', '/account', { headers: { authorization: '' } }],
    [404, 'not_found', '/unknown', {}],
    [413, 'payload_too_large', '/auth/token', buildPost('text/plain', 'a'.repeat(8193))],
    [415, 'unsupported_media_type', '/sync', buildPost('text/plain', '{}')],
    [500, 'internal_error', '/failing', {}],
  ])('has the common shape for %i %s', async (status, code, path, init) => {
    const response = await user.sendRequest(path, init);

    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({
      error: { code, message: expect.any(String), requestId: response.headers.get('x-request-id') },
    });
  });

  it('omits the message of an unexpected error', async () => {
    const response = await user.sendRequest('/failing');

    expect(await response.json()).toMatchObject({ error: { message: 'unexpected server error' } });
  });

  it('has the security headers', async () => {
    const response = await user.sendRequest('/failing');

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('request log', () => {
  it('holds the request id and route pattern, and no URL, header or account', async () => {
    const response = await user.sendRequest(`/meals/${crypto.randomUUID()}/photo?q=amlodipine`);

    expect(logLines.map((line) => JSON.parse(line))).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        requestId: response.headers.get('x-request-id'),
        method: 'GET',
        route: '/meals/:id/photo',
        status: 404,
        durationMs: expect.any(Number),
        msg: 'request completed',
      },
    ]);
  });

  it('identifies a database error by its SQLSTATE', async () => {
    await user.sendRequest('/failing');

    expect(JSON.parse(logLines.join())).toMatchObject({
      err: { type: 'DatabaseError', code: '22P02' },
    });
  });

  it('omits the values that a database error quotes', async () => {
    await user.sendRequest('/failing');

    expect(logLines).toEqual([expect.not.stringMatching(/dizzy|breakfast/)]);
  });
});
