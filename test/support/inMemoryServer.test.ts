import { sortBy } from 'es-toolkit/array';
import { client } from '@/api/generated/client.gen';
import { pullChanges, pushChanges } from '@/api/generated/sdk.gen';
import syncCases from '../../server/test/fixtures/syncCases.json';
import { InMemoryServer } from './inMemoryServer';

beforeEach(() => {
  const server = new InMemoryServer();
  const { token, store } = server.createSession('patient@example.com');
  store.serverTimestamp = Date.now();
  client.setConfig({ adapter: server.handleRequest, baseURL: 'http://localhost', auth: token });
});

async function sendPush(changes) {
  const response = await pushChanges({ body: { changes } }).catch((error) => error.response);
  return { status: response.status, ...response.data };
}

// The real server runs the same cases.
it.each(syncCases)('$name', async ({ pushes, expectedChanges }) => {
  const results = [];
  for (const push of pushes) results.push(await sendPush(push.changes));
  const { data } = await pullChanges({ query: { since: 0 } });

  expect(results).toMatchObject(pushes.map((push) => push.expected));
  expect(sortBy(data.changes, ['type', 'id'])).toEqual(expectedChanges);
});
