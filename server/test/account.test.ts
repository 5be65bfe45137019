import { afterAll, expect, it } from 'vitest';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

it('returns the account of the bearer token', async () => {
  const user = await server.createUser('patient@example.com');

  const response = await user.sendRequest('/account');

  expect(await response.json()).toEqual({ id: user.userId, email: 'patient@example.com' });
});
