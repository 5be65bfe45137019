import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { type Options, parse } from 'csv-parse';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';
import { z } from 'zod';
import { type RxTermsRecord, RxTermsRecordSchema } from './rxTermsRecord.js';

const REQUIRED_COLUMNS = [...Object.keys(RxTermsRecordSchema.shape), 'SUPPRESS_FOR', 'IS_RETIRED'];

function checkHeader(columns: string[]): string[] {
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`line 1 must be a "|"-separated header with ${missingColumns.join(', ')}`);
  }
  return columns;
}

const TEXT_FORMAT: Options = {
  delimiter: '|',
  quote: false,
  columns: checkHeader,
  bom: true,
  trim: true,
  skipEmptyLines: true,
};

/** yauzl checks an entry's size but leaves its checksum to the caller. */
async function* readVerifiedChunks(zipFile: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  const chunks: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its CRC-32 check`);
}

async function collectCurrentRecords(
  lines: AsyncIterable<Record<string, string>>,
): Promise<RxTermsRecord[]> {
  const records: RxTermsRecord[] = [];
  for await (const line of lines) {
    if (line.SUPPRESS_FOR || line.IS_RETIRED) continue;
    const result = RxTermsRecordSchema.safeParse(line);
    if (!result.success) {
      throw new Error(`invalid record with RXCUI ${line.RXCUI}: ${z.prettifyError(result.error)}`);
    }
    records.push(result.data);
  }
  return records;
}

/** Reads the records of `fileName` in a zip archive, except suppressed and retired ones. */
export async function readRxTermsArchive(
  archive: Buffer,
  fileName: string,
): Promise<RxTermsRecord[]> {
  const zipFile = await fromBufferPromise(archive);
  for await (const entry of zipFile.eachEntry()) {
    if (entry.fileName.split('/').at(-1) !== fileName) continue;
    // Awaited here because leaving the loop closes `zipFile`.
    return await pipeline(
      readVerifiedChunks(zipFile, entry),
      parse(TEXT_FORMAT),
      collectCurrentRecords,
    );
  }
  throw new Error(`archive does not contain ${fileName}`);
}
