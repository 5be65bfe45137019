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

/** `fetch` gives the reason for a network failure only as `cause`. */
function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeFailure(error.cause)}` : error.message;
}

/** Updates each catalogue that has a source. A failure is logged and changes nothing. */
export async function updateCatalogues(
  { settings, pool, logger }: UpdateDependencies,
  signal: AbortSignal,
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
      if (signal.aborted) return;
      logger.error({ catalogue, reason: describeFailure(error) }, 'catalogue update failed');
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
