import type { Pool } from 'pg';
import type { Drug } from '../../../schemas/catalogue.schema.js';
import { buildExactQuery, buildPrefixQuery, searchCatalogue } from '../catalogueSearch.js';
import { isNumber } from '../searchWords.js';

const MAX_RESULT_COUNT = 50;

/** Salts that a label names and RxNorm can omit, as in "amlodipine besylate". */
const OPTIONAL_SALTS =
  /^(bes[iy]late|bisulfate|calcium|fumarate|hcl|hydrochloride|magnesium|maleate|mesylate|oxalate|potassium|sodium|sulfate)$/;

async function findDrugs(pool: Pool, words: string[]): Promise<Drug[]> {
  const { rows } = await pool.query<Omit<Drug, 'updatedAt'> & { releasedAt: Date }>(
    `SELECT code, brand_name AS "brandName", generic_name AS "genericName", strength, form,
            released_at AS "releasedAt"
     FROM drugs
     WHERE search_words @@ $1::tsquery AND name_words @@ $2::tsquery
     ORDER BY leading_words @@ $2::tsquery DESC, search_words @@ $3::tsquery DESC, sort_order
     LIMIT $4`,
    [
      words.map(buildPrefixQuery).join(' & '),
      words
        .filter((word) => !isNumber(word))
        .map(buildPrefixQuery)
        .join(' | '),
      words.map(buildExactQuery).join(' & '),
      MAX_RESULT_COUNT,
    ],
  );
  return rows.map(({ releasedAt, ...drug }) => ({ ...drug, updatedAt: releasedAt.toISOString() }));
}

export async function searchDrugs(pool: Pool, query: string): Promise<Drug[]> {
  return searchCatalogue(pool, 'drugs', query, async (words) => {
    const drugs = await findDrugs(pool, words);
    const saltlessWords = words.filter((word, index) => index === 0 || !OPTIONAL_SALTS.test(word));
    const canRetry = drugs.length === 0 && saltlessWords.length < words.length;
    return canRetry ? findDrugs(pool, saltlessWords) : drugs;
  });
}
