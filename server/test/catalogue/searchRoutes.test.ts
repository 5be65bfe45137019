import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { seedSampleCatalogues } from '../../dev/sampleCatalogues/seedSampleCatalogues.js';
import { createCatalogueServer } from '../support/catalogueServer.js';

const server = await createCatalogueServer();
beforeEach(() => seedSampleCatalogues(server));
afterAll(() => server.closeServer());

describe.each(['drugs', 'foods'] as const)('GET /%s', (catalogue) => {
  it.each(['', 'a', ' a ', 'a'.repeat(101)])('answers 422 naming q for %j', async (query) => {
    const response = await server.requestSearch(catalogue, query);

    expect(response.status).toBe(422);
    expect(await response.json()).toMatchObject({ error: { field: 'q' } });
  });

  it.each([
    '%%',
    '__',
    '\0\0',
    "zq' | !(x:* & \\",
    '味噌汁',
    '🍜🍜',
    '9'.repeat(100),
    'ﷺ'.repeat(100),
  ])('finds nothing for %j', async (query) => {
    const response = await server.requestSearch(catalogue, query);

    expect(await response.json()).toEqual([]);
  });

  it('answers 503 while the catalogue is empty', async () => {
    await server.clearCatalogues();

    const response = await server.requestSearch(catalogue, 'am');

    expect(response.status).toBe(503);
  });
});
