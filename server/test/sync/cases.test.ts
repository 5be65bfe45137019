import { afterAll, beforeEach, expect, it } from 'vitest';
import syncCases from '../fixtures/syncCases.json' with { type: 'json' };
import { sendPull, sendPush } from '../support/syncRequests.js';
import { createTestServer, type TestUser } from '../support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

function compareRecordKeys(left, right) {
  return left.type.localeCompare(right.type) || left.id.localeCompare(right.id);
}

// The app's in-memory server runs the same cases.
it.each(syncCases)('$name', async ({ pushes, expectedChanges }) => {
  const results = [];
  for (const push of pushes) results.push(await sendPush(user, push.changes));
  const { changes } = await sendPull(user);

  expect(results).toMatchObject(pushes.map((push) => push.expected));
  expect(changes.toSorted(compareRecordKeys)).toEqual(expectedChanges);
});
