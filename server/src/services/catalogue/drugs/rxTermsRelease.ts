import { readdir } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { format, subMonths } from 'date-fns';
import { fromBufferPromise } from 'yauzl';
import { z } from 'zod';
import type { CatalogueRelease, CatalogueRow } from '../catalogue.js';
import { isUrl, readSourceFile } from '../catalogueSource.js';
import { buildDrugRows } from './drugRows.js';
import { type RxTermsRecord, RxTermsRecordSchema } from './rxTermsRecord.js';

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

async function* selectCurrentRecords(
  lines: AsyncIterable<Record<string, string>>,
): AsyncIterable<RxTermsRecord> {
  for await (const line of lines) {
    if (line.SUPPRESS_FOR || line.IS_RETIRED) continue;
    const result = RxTermsRecordSchema.safeParse(line);
    if (!result.success) {
      throw new Error(
        `invalid RxTerms record, RXCUI ${line.RXCUI}: ${z.prettifyError(result.error)}`,
      );
    }
    yield result.data;
  }
}

async function readArchive(archive: Buffer, version: string): Promise<CatalogueRow[]> {
  const fileName = `RxTerms${version}.txt`;
  const releaseMonth = `${version.slice(0, 4)}-${version.slice(4)}`;
  const zipFile = await fromBufferPromise(archive);
  for await (const entry of zipFile.eachEntry()) {
    if (entry.fileName.split('/').at(-1) !== fileName) continue;
    return pipeline(
      await zipFile.openReadStreamPromise(entry),
      parse({
        delimiter: '|',
        quote: false,
        columns: true,
        bom: true,
        trim: true,
        skipEmptyLines: true,
      }),
      (lines: AsyncIterable<Record<string, string>>) =>
        buildDrugRows(selectCurrentRecords(lines), releaseMonth),
    );
  }
  throw new Error(`RxTerms${version}.zip does not contain ${fileName}`);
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
    if (archive) return { version, rows: await readArchive(archive, version) };
  }
  throw new Error('DRUG_CATALOGUE_SOURCE has no RxTerms<YYYYMM>.zip');
}
