import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '../../config/database.js';
import type { CatalogueName, CatalogueRelease, CatalogueRow } from './catalogue.js';

const INSERT_BATCH_SIZE = 1000;
/** A release with a smaller share of the loaded release's rows is taken to be truncated. */
const MIN_ROW_COUNT_RATIO = 0.8;

interface LoadedRelease {
  version: string;
  rowCount: number;
}

/** Runs `operation` in a transaction that excludes other writers of `catalogue`, not readers. */
export async function lockCatalogue<Result>(
  pool: Pool,
  catalogue: CatalogueName,
  operation: (client: PoolClient, loadedRelease: LoadedRelease | null) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`catalogue:${catalogue}`]);
    const { rows } = await client.query<LoadedRelease>(
      'SELECT version, row_count AS "rowCount" FROM catalogue_releases WHERE catalogue = $1',
      [catalogue],
    );
    return operation(client, rows[0] ?? null);
  });
}

export async function replaceRows(
  client: PoolClient,
  catalogue: CatalogueName,
  rows: CatalogueRow[],
): Promise<void> {
  // TRUNCATE would block searches until the commit.
  await client.query(`DELETE FROM ${catalogue}`);
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await client.query(
      `INSERT INTO ${catalogue} SELECT * FROM jsonb_populate_recordset(NULL::${catalogue}, $1)`,
      [JSON.stringify(rows.slice(offset, offset + INSERT_BATCH_SIZE))],
    );
  }
  await client.query('DELETE FROM catalogue_words WHERE catalogue = $1', [catalogue]);
  await client.query(
    `INSERT INTO catalogue_words (catalogue, word, row_count)
     SELECT $1, word, count(*) FROM ${catalogue}, unnest(tsvector_to_array(search_words)) AS word
     GROUP BY word`,
    [catalogue],
  );
  await client.query(`ANALYZE ${catalogue}, catalogue_words`);
}

/**
 * Atomically replaces `catalogue` with the result of `readNewerRelease`, and returns that result.
 * Nothing changes when it is null or when any step fails.
 */
export async function updateCatalogue(
  pool: Pool,
  catalogue: CatalogueName,
  readNewerRelease: (loadedVersion: string | null) => Promise<CatalogueRelease | null>,
): Promise<CatalogueRelease | null> {
  return lockCatalogue(pool, catalogue, async (client, loadedRelease) => {
    const release = await readNewerRelease(loadedRelease?.version ?? null);
    if (!release) return null;

    const { version, rows } = release;
    const minRowCount = Math.ceil((loadedRelease?.rowCount ?? 1) * MIN_ROW_COUNT_RATIO);
    if (rows.length < minRowCount) {
      throw new Error(
        `${catalogue} release ${version} has ${rows.length} rows, expected at least ${minRowCount}`,
      );
    }
    await replaceRows(client, catalogue, rows);
    await client.query(
      `INSERT INTO catalogue_releases (catalogue, version, row_count) VALUES ($1, $2, $3)
       ON CONFLICT (catalogue) DO UPDATE SET version = $2, row_count = $3, loaded_at = now()`,
      [catalogue, version, rows.length],
    );
    return release;
  });
}
