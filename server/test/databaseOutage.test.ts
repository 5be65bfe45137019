import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../src/app.js';
import { createAuth } from '../src/config/auth.js';
import { createPool, isDatabaseUnavailable, runTransaction } from '../src/config/database.js';
import { startHttpServer } from '../src/httpServer.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { loadPage } from './support/htmlPage.js';
import { buildAuthorizationUrl } from './support/signInServer.js';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

async function createProxiedApp() {
  const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
  const pool = createPool(proxy.url, server.logger);
  const app = createApp({ ...server, pool, auth: createAuth(server.settings, pool) });
  const { token } = await server.createUser();
  const sendRequest = async (path: string, method = 'GET') =>
    app.request(path, { method, headers: { authorization: `Bearer ${token}` } });
  onTestFinished(async () => {
    await pool.end();
    await proxy.stopProxy();
  });
  return { app, proxy, pool, sendRequest };
}

it.each([
  ['GET', '/health'],
  ['GET', '/account'],
  ['GET', '/sync?since=0'],
  ['DELETE', '/account/session'],
])('answers %s %s with 503 after the connection is lost', async (method, path) => {
  const { proxy, sendRequest } = await createProxiedApp();
  await sendRequest('/account');
  await proxy.stopProxy();

  const response = await sendRequest(path, method);

  expect(response.status).toBe(503);
});

it('accepts the same token when the database returns', async () => {
  const { proxy, sendRequest } = await createProxiedApp();
  await sendRequest('/account');
  await proxy.stopProxy();
  await sendRequest('/account');
  await proxy.restartProxy();

  const response = await sendRequest('/account');

  expect(response.status).toBe(200);
});

it('recovers from an outage during its first request', async () => {
  const { proxy, sendRequest } = await createProxiedApp();
  await proxy.stopProxy();

  const responseDuringOutage = await sendRequest('/account');
  await proxy.restartProxy();
  const responseAfterOutage = await sendRequest('/account');

  expect([responseDuringOutage.status, responseAfterOutage.status]).toEqual([503, 200]);
});

it('explains the outage on the sign-in page', async () => {
  const { app, proxy } = await createProxiedApp();
  const { port, closeServer } = await startHttpServer(app.fetch, { port: 0, host: '127.0.0.1' });
  onTestFinished(closeServer);
  const page = await loadPage(buildAuthorizationUrl(`http://127.0.0.1:${port}`));
  await proxy.stopProxy();

  const result = await page.pressButton('Send code', { email: 'patient@example.com' });

  expect(result).toMatchObject({ status: 503, alert: expect.stringContaining('on our side') });
});

it('classifies a connection lost inside a transaction as an outage', async () => {
  const { proxy, pool } = await createProxiedApp();

  const transaction = runTransaction(pool, (client) =>
    Promise.all([client.query('SELECT pg_sleep(10)'), proxy.stopProxy()]),
  );

  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
});

it('does not classify a failed statement as an outage', async () => {
  const query = server.pool.query('SELECT 1 / 0');

  await expect(query).rejects.not.toSatisfy(isDatabaseUnavailable);
});
