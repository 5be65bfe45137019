import { once } from 'node:events';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { seedSampleCatalogues } from '../../dev/sampleCatalogues/seedSampleCatalogues.js';
import {
  buildRecognizedDish,
  createEstimatorServer,
  createUserWithPhoto,
  requestEstimate,
} from '../support/estimatorServer.js';
import {
  type MockReply,
  replyWithBody,
  replyWithMessage,
  replyWithOutput,
  startMockModelEndpoint,
} from '../support/mockModelEndpoint.js';

const endpoint = await startMockModelEndpoint();
const server = await createEstimatorServer({ ESTIMATOR_URL: endpoint.url });
await seedSampleCatalogues(server);
afterAll(() => Promise.all([server.closeServer(), endpoint.closeServer()]));

const INVALID_OUTPUT = 'estimator_invalid_output';

it.each<[string, string, MockReply]>([
  ['no_food_found', 'an empty dish list', replyWithOutput({ dishes: [] })],
  ['estimator_refused', 'a refusal', replyWithMessage({ content: null, refusal: 'No.' })],
  ['estimator_refused', 'a content filter', replyWithMessage({}, 'content_filter')],
  ['estimator_busy', 'HTTP 429', replyWithBody(429, '{}')],
  ['estimator_busy', 'HTTP 503', replyWithBody(503, '{}')],
  ['estimator_unavailable', 'HTTP 401', replyWithBody(401, '{}')],
  ['estimator_unavailable', 'HTTP 500', replyWithBody(500, '{}')],
  ['estimator_unavailable', 'a dropped connection', (response) => response.destroy()],
  [INVALID_OUTPUT, 'truncated output', replyWithMessage({ content: '{"dishes":[' }, 'length')],
  [INVALID_OUTPUT, 'prose', replyWithMessage({ content: 'It looks like ramen.' })],
  [INVALID_OUTPUT, 'a dish without grams', replyWithOutput({ dishes: [{ name: 'Ramen' }] })],
  [INVALID_OUTPUT, 'a body that is not JSON', replyWithBody(200, '<html>')],
  [INVALID_OUTPUT, 'a body without choices', replyWithBody(200, '{"choices":[]}')],
])('answers %s for %s', async (code, _, reply) => {
  endpoint.setReplies(reply);

  const { error } = await requestEstimate(server);

  expect(error.code).toBe(code);
});

it('does not retry a failed request', async () => {
  endpoint.setReplies(replyWithBody(429, '{}'));

  await requestEstimate(server);

  expect(endpoint.requests).toHaveLength(1);
});

it('fails when the second request fails', async () => {
  endpoint.setReplies(
    replyWithOutput({ dishes: [buildRecognizedDish({ name: 'Ramen' })] }),
    replyWithBody(429, '{}'),
  );

  const { error } = await requestEstimate(server);

  expect(error.code).toBe('estimator_busy');
});

it('cancels the model request when the client disconnects', async () => {
  const user = await createUserWithPhoto(server);
  const client = new AbortController();
  let disconnection;
  endpoint.setReplies((response) => {
    disconnection = once(response, 'close');
    client.abort();
  });

  await user.sendRequest('/meals/meal-1/estimate', { method: 'POST', signal: client.signal });

  await expect(disconnection).resolves.toEqual([]);
});

it('answers estimator_unavailable when the endpoint has stopped', async () => {
  const stoppedEndpoint = await startMockModelEndpoint();
  const disconnectedServer = await createEstimatorServer({ ESTIMATOR_URL: stoppedEndpoint.url });
  onTestFinished(disconnectedServer.closeServer);
  await stoppedEndpoint.closeServer();

  const result = await requestEstimate(disconnectedServer);

  expect(result).toMatchObject({ status: 503, error: { code: 'estimator_unavailable' } });
});

it('answers estimator_unavailable when ESTIMATOR_URL is unset', async () => {
  const unconfiguredServer = await createEstimatorServer({});
  onTestFinished(unconfiguredServer.closeServer);

  const result = await requestEstimate(unconfiguredServer);

  expect(result).toMatchObject({ status: 503, error: { code: 'estimator_unavailable' } });
});

it('answers estimator_timeout when the response body stalls past the deadline', async () => {
  const shortDeadlineServer = await createEstimatorServer({
    ESTIMATOR_URL: endpoint.url,
    ESTIMATOR_TIMEOUT_MS: '200',
  });
  onTestFinished(shortDeadlineServer.closeServer);
  endpoint.setReplies((response) => response.write('{"choices":'));

  const result = await requestEstimate(shortDeadlineServer);

  expect(result).toMatchObject({ status: 504, error: { code: 'estimator_timeout' } });
});
