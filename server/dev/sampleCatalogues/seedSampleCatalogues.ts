import { format } from 'date-fns';
import type { Pool } from 'pg';
import type { AppDependencies } from '../../src/dependencies.js';
import type { CatalogueName, CatalogueRow } from '../../src/services/catalogue/catalogue.js';
import { lockCatalogue, replaceRows } from '../../src/services/catalogue/catalogueStore.js';
import { buildDrugRows } from '../../src/services/catalogue/drugs/drugRows.js';
import { buildFoodRows } from '../../src/services/catalogue/foods/foodRows.js';
import { SAMPLE_DRUGS } from './sampleDrugs.js';
import { SAMPLE_FOODS } from './sampleFoods.js';

/** Records no release, so any published release replaces the sample and is never replaced by it. */
async function seedCatalogue(
  pool: Pool,
  catalogue: CatalogueName,
  rows: CatalogueRow[],
): Promise<void> {
  await lockCatalogue(pool, catalogue, async (client, loadedRelease) => {
    if (!loadedRelease) await replaceRows(client, catalogue, rows);
  });
}

/** Seeds each catalogue that has no source setting. */
export async function seedSampleCatalogues({
  settings,
  pool,
}: Pick<AppDependencies, 'settings' | 'pool'>): Promise<void> {
  if (!settings.DRUG_CATALOGUE_SOURCE) {
    const rows = await buildDrugRows(SAMPLE_DRUGS, format(new Date(), 'yyyy-MM'));
    await seedCatalogue(pool, 'drugs', rows);
  }
  if (!settings.FOOD_CATALOGUE_SOURCE) {
    await seedCatalogue(pool, 'foods', await buildFoodRows(SAMPLE_FOODS));
  }
}
