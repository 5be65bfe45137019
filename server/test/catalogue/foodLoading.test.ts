import { afterAll, afterEach, expect, it } from 'vitest';
import { seedSampleCatalogues } from '../../dev/sampleCatalogues/seedSampleCatalogues.js';
import { createCatalogueServer } from '../support/catalogueServer.js';
import { serveFiles, writeDirectory } from '../support/catalogueSources.js';
import { buildFnddsFiles, buildSurveyFood } from '../support/fnddsFixtures.js';

const PORTIONS_FILE_NAME = '2021-2023 FNDDS At A Glance - Portions and Weights.xlsx';

const server = await createCatalogueServer();
afterEach(() => server.clearCatalogues());
afterAll(() => server.closeServer());

async function loadFiles(files: Record<string, Buffer>) {
  return server.loadSources({ FOOD_CATALOGUE_SOURCE: await serveFiles(files) });
}

it.each([
  ['URL', serveFiles],
  ['directory', writeDirectory],
])('joins nutrients, aliases and portions from the workbooks of a %s', async (_, createSource) => {
  const nutrientsPer100g = {
    sodiumMg: 1000,
    potassiumMg: 120,
    energyKcal: 60,
    proteinG: 7,
    fatG: 4,
    carbG: 1,
  };
  const portions = [{ description: '1 slice', grams: 85 }];
  const food = buildSurveyFood('Soybean curd, NFS', {
    aliases: ['bean curd', 'tofu'],
    nutrientsPer100g,
    portions,
  });
  const source = await createSource(await buildFnddsFiles([food, buildSurveyFood('Milk')]));

  await server.loadSources({ FOOD_CATALOGUE_SOURCE: source });

  expect(await server.searchFoods('tofu')).toEqual([
    {
      code: food.code,
      name: 'Soybean curd',
      nutrientsPer100g: { ...nutrientsPer100g, saltG: 2.54 },
      portions,
    },
  ]);
});

it('does not read the source again once the table is loaded', async () => {
  await loadFiles(await buildFnddsFiles([buildSurveyFood('Milk')]));

  const failures = await loadFiles({});

  expect(failures).toEqual([]);
});

it('replaces the development sample', async () => {
  await seedSampleCatalogues(server);

  await loadFiles(await buildFnddsFiles([buildSurveyFood('Egg, duck')]));

  expect(await server.searchFoods('egg')).toMatchObject([{ name: 'Egg, duck' }]);
});

it('loads nothing when one workbook is truncated', async () => {
  const files = await buildFnddsFiles([buildSurveyFood('Milk')]);
  files[PORTIONS_FILE_NAME] = files[PORTIONS_FILE_NAME].subarray(0, 1500);

  await loadFiles(files);

  expect((await server.requestSearch('foods', 'milk')).status).toBe(503);
});

it('names the workbook that is missing', async () => {
  const failures = await loadFiles({});

  expect(failures).toEqual([expect.stringContaining('FNDDS Nutrient Values.xlsx')]);
});

it('names the row and column of an invalid cell', async () => {
  const food = buildSurveyFood('Milk', { portions: [{ description: '1 cup', grams: -1 }] });

  const failures = await loadFiles(await buildFnddsFiles([food]));

  expect(failures).toEqual([expect.stringMatching(/row 3.*Portion weight/s)]);
});
