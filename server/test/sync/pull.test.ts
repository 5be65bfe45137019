import { afterAll, beforeEach, expect, it } from 'vitest';
import { buildChange, buildReadings, LATER_INSTANT } from '../support/changes.js';
import { sendPull, sendPush } from '../support/syncRequests.js';
import { createTestServer, type TestUser } from '../support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

it('returns an empty page for a new account', async () => {
  const page = await sendPull(user);

  expect(page).toMatchObject({ changes: [], cursor: 0, latestCursor: 0, hasMore: false });
});

it('returns only the records that changed after the cursor', async () => {
  await sendPush(user, [buildChange('bpReading'), buildChange('meal')]);
  const { cursor } = await sendPull(user);
  const edited = buildChange('bpReading', { updatedAt: LATER_INSTANT, systolic: 140 });
  await sendPush(user, [edited]);

  const page = await sendPull(user, cursor);

  expect(page.changes).toEqual([edited]);
});

it('does not advance the cursor after a repeated push', async () => {
  await sendPush(user, [buildChange('bpReading')]);
  const { cursor } = await sendPull(user);
  await sendPush(user, [buildChange('bpReading')]);

  const page = await sendPull(user, cursor);

  expect(page).toMatchObject({ changes: [], cursor });
});

it('splits the changes into pages of 1,000 in revision order', async () => {
  const batches = [buildReadings(500, 'c'), buildReadings(500, 'b'), buildReadings(1, 'a')];
  for (const batch of batches) await sendPush(user, batch);

  const firstPage = await sendPull(user);
  const lastPage = await sendPull(user, firstPage.cursor);

  expect(firstPage).toMatchObject({ cursor: 1000, latestCursor: 1001, hasMore: true });
  expect(lastPage).toMatchObject({ cursor: 1001, hasMore: false });
  expect([...firstPage.changes, ...lastPage.changes]).toEqual(batches.flat());
});

it.each([
  [1, null],
  [100, 'gzip'],
])('gives a page of %i changes the content encoding %s', async (count, expectedEncoding) => {
  await sendPush(user, buildReadings(count));

  const response = await user.sendRequest('/sync?since=0', {
    headers: { 'accept-encoding': 'gzip' },
  });

  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
});

it('reports a replaced sync generation in push and pull replies', async () => {
  const { rows } = await server.pool.query('UPDATE sync_generation SET id = DEFAULT RETURNING id');

  const replies = [await sendPush(user, []), await sendPull(user)];

  expect(replies.map((reply) => reply.syncGeneration)).toEqual([rows[0].id, rows[0].id]);
});

it.each(['-1', '1.5', 'yesterday', '1e30'])('refuses since=%s', async (since) => {
  const response = await user.sendRequest(`/sync?since=${since}`);

  expect(await response.json()).toMatchObject({
    error: { code: 'validation_failed', field: 'since' },
  });
});
