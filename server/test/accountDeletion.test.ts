import { escapeIdentifier } from 'pg';
import { afterAll, expect, it } from 'vitest';
import { DEMO_EMAIL, seedDemoAccount } from '../dev/demo/seedDemoAccount.js';
import { createRateLimiter, hashRateLimitKey } from '../src/services/rateLimit.service.js';
import { startSignInServer } from './support/signInServer.js';
import type { TestUser } from './support/testServer.js';

const server = await startSignInServer();
afterAll(() => server.closeServer());

/** Searches the text of every row of every table for the identifiers of `user`. */
async function findTablesIdentifying({ userId, email, token }: TestUser) {
  const emailHash = hashRateLimitKey(email, server.settings.AUTH_SECRET);
  const patterns = [userId, email, emailHash, token.split('.')[0]].map((text) => `%${text}%`);
  const tables = await server.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const { rowCount } = await server.pool.query(
      `SELECT FROM ${escapeIdentifier(tablename)} AS entry WHERE entry::text LIKE ANY ($1)`,
      [patterns],
    );
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

/** Creates a user with records, photos, an estimate counter and unused codes of both kinds. */
async function createActiveUser() {
  await seedDemoAccount(server);
  const user = await server.createUser(DEMO_EMAIL);
  const limit = { name: 'estimate', maxCount: 100, windowSeconds: 60 };
  await createRateLimiter(server.pool, limit).consumeQuota(user.userId);
  await server.auth.api.generateOneTimeToken({
    headers: { authorization: `Bearer ${user.token}` },
  });
  await server.authorizeUser(user.email);
  await server.requestCode(user.email);
  return user;
}

it('leaves no row that identifies the user', async () => {
  const user = await createActiveUser();
  const tablesBefore = await findTablesIdentifying(user);

  await user.sendRequest('/account', { method: 'DELETE' });

  expect(tablesBefore).toEqual(
    expect.arrayContaining(['meals', 'meal_photos', 'rate_limits', 'verification']),
  );
  expect(await findTablesIdentifying(user)).toEqual([]);
});

it('keeps the rows of other users', async () => {
  const otherUser = await createActiveUser();
  const tablesBefore = await findTablesIdentifying(otherUser);
  const user = await server.createUser();

  await user.sendRequest('/account', { method: 'DELETE' });

  expect(await findTablesIdentifying(otherUser)).toEqual(tablesBefore);
});

it('revokes the other sessions of the account', async () => {
  const phone = await server.createUser();
  const tablet = await server.createUser(phone.email);

  await phone.sendRequest('/account', { method: 'DELETE' });

  expect((await tablet.sendRequest('/account')).status).toBe(401);
});
