import { Cron } from 'croner';
import type { AppDependencies } from '../../dependencies.js';
import { updateCatalogue } from './catalogueStore.js';
import { readRxTermsRelease } from './drugs/rxTermsRelease.js';
import { readFnddsRelease } from './foods/fnddsRelease.js';

type UpdateDependencies = Pick<AppDependencies, 'settings' | 'pool' | 'logger'>;

const DAILY_SCHEDULE = '17 4 * * *';

const CATALOGUES = [
  { catalogue: 'drugs', setting: 'DRUG_CATALOGUE_SOURCE', readRelease: readRxTermsRelease },
  { catalogue: 'foods', setting: 'FOOD_CATALOGUE_SOURCE', readRelease: readFnddsRelease },
] as const;

/** Updates each catalogue that has a source. A failure is logged and changes nothing. */
export async function updateCatalogues(
  { settings, pool, logger }: UpdateDependencies,
  signal: AbortSignal = new AbortController().signal,
): Promise<void> {
  for (const { catalogue, setting, readRelease } of CATALOGUES) {
    const source = settings[setting];
    if (!source || signal.aborted) continue;
    try {
      const release = await updateCatalogue(pool, catalogue, (loadedVersion) =>
        readRelease(source, loadedVersion, signal),
      );
      if (release) {
        const { version, rows } = release;
        logger.info({ catalogue, version, rowCount: rows.length }, 'catalogue loaded');
      }
    } catch (error) {
      if (!signal.aborted)
        logger.error({ catalogue, reason: String(error) }, 'catalogue update failed');
    }
  }
}

/** Updates the catalogues in the background, now and daily. Returns a function that stops it. */
export function startCatalogueUpdates(dependencies: UpdateDependencies): () => void {
  const controller = new AbortController();
  const job = new Cron(DAILY_SCHEDULE, { timezone: 'UTC', protect: true }, () =>
    updateCatalogues(dependencies, controller.signal),
  );
  void job.trigger();
  return () => {
    job.stop();
    controller.abort();
  };
}
