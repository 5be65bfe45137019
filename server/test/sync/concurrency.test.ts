import { afterAll, beforeEach, expect, it } from 'vitest';
import { storePhoto } from '../../src/services/photo.service.js';
import { pullChanges } from '../../src/services/sync/pull.service.js';
import { deleteMeal, pushChanges } from '../../src/services/sync/push.service.js';
import { buildChange, buildReadings } from '../support/changes.js';
import { sendPull, sendPush } from '../support/syncRequests.js';
import { createTestServer, type TestUser } from '../support/testServer.js';

const server = await createTestServer();
afterAll(() => server.closeServer());

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
});

async function pushIndividually(changes: unknown[]) {
  for (const change of changes) await pushChanges(server.pool, user.userId, [change]);
}

/** Follows the cursor while `writes` is pending, and once more after it. */
async function pullIdsDuring(writes: Promise<unknown>) {
  let isWriting = true;
  void writes.finally(() => (isWriting = false));
  const ids: string[] = [];
  let cursor = 0;
  const pullPage = async () => {
    const page = await pullChanges(server.pool, user.userId, cursor);
    ids.push(...page.changes.map((change) => change.id));
    cursor = page.cursor;
  };
  while (isWriting) await pullPage();
  await pullPage();
  return ids;
}

it('delivers every row of 8 concurrent writers once to a concurrent puller', async () => {
  const queues = Array.from({ length: 8 }, (_, index) => buildReadings(30, `writer${index}`));

  const pulledIds = await pullIdsDuring(Promise.all(queues.map(pushIndividually)));

  const expectedIds = queues.flat().map((change) => change.id);
  expect(pulledIds.toSorted()).toEqual(expectedIds.toSorted());
});

it('keeps the latest of concurrent edits to one record', async () => {
  const edits = [3, 9, 1, 7, 5].map((second) =>
    buildChange('bpReading', { updatedAt: `2025-03-01T08:00:0${second}.000Z`, pulse: 60 + second }),
  );

  await Promise.all(edits.map((edit) => sendPush(user, [edit])));

  expect((await sendPull(user)).changes).toMatchObject([{ data: { pulse: 69 } }]);
});

it.each([
  ['pushChanges', () => pushChanges(server.pool, user.userId, [buildChange('bpReading')])],
  ['pullChanges', () => pullChanges(server.pool, user.userId, 0)],
  ['storePhoto', () => storePhoto(server.pool, user.userId, 'meal', Buffer.alloc(1))],
  ['deleteMeal', () => deleteMeal(server.pool, user.userId, 'meal')],
])(
  '%s fails with 401 when the user is deleted after authentication',
  async (_name, callService) => {
    await server.pool.query('DELETE FROM "user" WHERE id = $1', [user.userId]);

    const result = callService();

    await expect(result).rejects.toMatchObject({ status: 401 });
  },
);
