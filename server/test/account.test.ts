import { afterAll, describe, expect, it } from 'vitest';
import { createTestServer } from './support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

function setSessionExpiry(userId: string, interval: string) {
  return server.pool.query(
    'UPDATE session SET "expiresAt" = now() + $2::interval WHERE "userId" = $1',
    [userId, interval],
  );
}

describe('GET /account', () => {
  it('returns the account of the bearer token', async () => {
    const user = await server.createUser('patient@example.com');

    const response = await user.sendRequest('/account');

    expect(await response.json()).toEqual({ id: user.userId, email: 'patient@example.com' });
  });

  it('refuses the unsigned token that the database stores', async () => {
    const user = await server.createUser();
    const { rows } = await server.pool.query('SELECT token FROM session WHERE "userId" = $1', [
      user.userId,
    ]);

    const response = await server.app.request('/account', {
      headers: { authorization: `Bearer ${rows[0].token}` },
    });

    expect(response.status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const user = await server.createUser();
    await setSessionExpiry(user.userId, '-1 second');

    const response = await user.sendRequest('/account');

    expect(response.status).toBe(401);
  });

  it('extends the session to a year', async () => {
    const user = await server.createUser();
    await setSessionExpiry(user.userId, '1 day');

    await user.sendRequest('/account');

    const { rowCount } = await server.pool.query(
      `SELECT FROM session WHERE "userId" = $1 AND "expiresAt" > now() + interval '364 days'`,
      [user.userId],
    );
    expect(rowCount).toBe(1);
  });
});

describe('DELETE /account/session', () => {
  it('revokes the token of the request', async () => {
    const user = await server.createUser();

    await user.sendRequest('/account/session', { method: 'DELETE' });

    expect((await user.sendRequest('/account')).status).toBe(401);
  });

  it('keeps the other sessions of the account', async () => {
    const phone = await server.createUser();
    const tablet = await server.createUser(phone.email);

    await phone.sendRequest('/account/session', { method: 'DELETE' });

    expect((await tablet.sendRequest('/account')).status).toBe(200);
  });
});
