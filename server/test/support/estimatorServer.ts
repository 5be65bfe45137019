import { createConfiguredEstimator } from '../../src/services/estimator/configuredEstimator.js';
import type { RecognizedDish } from '../../src/services/estimator/modelRequests.js';
import { storePhoto } from '../../src/services/photo.service.js';
import { createTestServer, type TestServer, type TestUser } from './testServer.js';

const STORED_PHOTO = Buffer.from('stored JPEG bytes');

export function buildRecognizedDish(overrides: Partial<RecognizedDish> = {}): RecognizedDish {
  return {
    name: 'Gyoza',
    searchTerm: 'gyoza',
    portion: '6 pieces',
    grams: 150,
    sodiumMg: 600,
    potassiumMg: 250,
    energyKcal: 300,
    proteinG: 12,
    fatG: 14,
    carbG: 30,
    ...overrides,
  };
}

/** A test server whose estimator is configured by `environment`, as in production. */
export function createEstimatorServer(environment: Record<string, string>) {
  return createTestServer({
    environment: { ESTIMATOR_MODEL: 'vision-model', ...environment },
    overrideDependencies: ({ settings, pool }) => ({
      estimator: createConfiguredEstimator(settings, pool),
    }),
  });
}

export async function createUserWithPhoto(server: TestServer) {
  const user = await server.createUser();
  await storePhoto(server.pool, user.userId, 'meal-1', STORED_PHOTO);
  return user;
}

/** Requests the estimate of "meal-1", by default as a new user who has uploaded its photo. */
export async function requestEstimate(server: TestServer, user?: TestUser) {
  const { sendRequest } = user ?? (await createUserWithPhoto(server));
  const response = await sendRequest('/meals/meal-1/estimate', { method: 'POST' });
  return { status: response.status, ...(await response.json()) };
}
