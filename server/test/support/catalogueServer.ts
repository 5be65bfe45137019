import { pino } from 'pino';
import type { Settings } from '../../src/config/settings.js';
import { DrugSchema, FoodSchema } from '../../src/schemas/catalogue.schema.js';
import type { CatalogueName, CatalogueRow } from '../../src/services/catalogue/catalogue.js';
import { updateCatalogue } from '../../src/services/catalogue/catalogueStore.js';
import { updateCatalogues } from '../../src/services/catalogue/catalogueUpdates.js';
import { createTestServer } from './testServer.js';

/** A test server with a signed-in user and shortcuts to load and search the catalogues. */
export async function createCatalogueServer() {
  const server = await createTestServer();
  const user = await server.createUser();

  const requestSearch = (catalogue: CatalogueName, query: string) =>
    user.sendRequest(`/${catalogue}?${new URLSearchParams({ q: query })}`);

  /** Runs one update from the sources in `settings` and returns the logged failure reasons. */
  async function loadSources(settings: Partial<Settings>) {
    const failures: string[] = [];
    const logger = pino(
      { level: 'error' },
      { write: (line) => failures.push(JSON.parse(line).reason) },
    );
    await updateCatalogues(
      { pool: server.pool, logger, settings: { ...server.settings, ...settings } },
      new AbortController().signal,
    );
    return failures;
  }

  return {
    ...server,
    requestSearch,
    loadSources,
    searchDrugs: async (query: string) =>
      DrugSchema.array().parse(await (await requestSearch('drugs', query)).json()),
    searchFoods: async (query: string) =>
      FoodSchema.array().parse(await (await requestSearch('foods', query)).json()),
    loadRows: (catalogue: CatalogueName, rows: CatalogueRow[]) =>
      updateCatalogue(server.pool, catalogue, async () => ({ version: '1', rows })),
    clearCatalogues: () =>
      server.pool.query('TRUNCATE drugs, foods, catalogue_words, catalogue_releases'),
  };
}
