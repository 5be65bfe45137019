import { readdir } from 'node:fs/promises';
import { format, subMonths } from 'date-fns';
import type { CatalogueRelease } from '../catalogue.js';
import { isUrl, readSourceFile } from '../catalogueSource.js';
import { buildDrugRows } from './drugRows.js';
import { readRxTermsArchive } from './rxTermsArchive.js';

const PROBED_MONTH_COUNT = 24;

/** Lists YYYYMM versions, newest first. A URL has no listing, so recent months are probed. */
async function listCandidateVersions(source: string): Promise<string[]> {
  if (isUrl(source)) {
    return Array.from({ length: PROBED_MONTH_COUNT }, (_, monthCount) =>
      format(subMonths(new Date(), monthCount), 'yyyyMM'),
    );
  }
  const fileNames = await readdir(source);
  return fileNames
    .flatMap((fileName) => /^RxTerms(\d{6})\.zip$/.exec(fileName)?.[1] ?? [])
    .sort()
    .reverse();
}

/** Reads the newest RxTerms release in `source`. Null when none is newer than `loadedVersion`. */
export async function readRxTermsRelease(
  source: string,
  loadedVersion: string | null,
  signal: AbortSignal,
): Promise<CatalogueRelease | null> {
  for (const version of await listCandidateVersions(source)) {
    if (loadedVersion !== null && version <= loadedVersion) return null;
    const archive = await readSourceFile(source, `RxTerms${version}.zip`, signal);
    if (!archive) continue;

    const records = await readRxTermsArchive(archive, `RxTerms${version}.txt`);
    const releaseMonth = `${version.slice(0, 4)}-${version.slice(4)}`;
    return { version, rows: await buildDrugRows(records, releaseMonth) };
  }
  throw new Error('DRUG_CATALOGUE_SOURCE has no RxTerms<YYYYMM>.zip');
}
