import { afterAll, expect, it } from 'vitest';
import { createFakeEstimator } from '../../dev/fakeEstimator.js';
import { createUserWithPhoto, requestEstimate } from '../support/estimatorServer.js';
import { createTestServer } from '../support/testServer.js';

const server = await createTestServer({
  overrideDependencies: () => ({ estimator: createFakeEstimator() }),
});
afterAll(() => server.closeServer());

async function createUserWithEstimates(estimateCount: number) {
  const user = await createUserWithPhoto(server);
  for (let index = 0; index < estimateCount; index += 1) await requestEstimate(server, user);
  return user;
}

it('returns one dish of 2.4 g salt from the fake estimator', async () => {
  const { dishes } = await requestEstimate(server);

  expect(dishes).toMatchObject([{ saltG: 2.4 }]);
});

it('answers 404 when only another user has a photo with that meal id', async () => {
  await createUserWithPhoto(server);

  const { status } = await requestEstimate(server, await server.createUser());

  expect(status).toBe(404);
});

it.each([
  [200, 29],
  [429, 30],
])('answers %d after %d estimates in an hour', async (expectedStatus, estimateCount) => {
  const user = await createUserWithEstimates(estimateCount);

  const { status } = await requestEstimate(server, user);

  expect(status).toBe(expectedStatus);
});

it('counts estimates per user', async () => {
  await createUserWithEstimates(30);

  const { status } = await requestEstimate(server, await createUserWithPhoto(server));

  expect(status).toBe(200);
});
