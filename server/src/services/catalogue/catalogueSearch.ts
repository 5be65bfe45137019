import type { Pool } from 'pg';
import { ApiError } from '../../errors.js';
import type { CatalogueName } from './catalogue.js';
import { listInflections, splitWords, STOP_WORDS } from './searchWords.js';
import { correctSpelling } from './spellingCorrection.js';

/** Builds a `tsquery` that matches `word` and its inflections. */
export function buildExactQuery(word: string): string {
  return `(${listInflections(word).join(' | ')})`;
}

/** Builds a `tsquery` that also matches the words that begin with `word`. */
export function buildPrefixQuery(word: string): string {
  return `(${word}:* | ${buildExactQuery(word)})`;
}

/** Passes the words of `query` to `findMatches`, then their corrections if nothing matched. */
export async function searchCatalogue<Match>(
  pool: Pool,
  catalogue: CatalogueName,
  query: string,
  findMatches: (words: string[]) => Promise<Match[]>,
): Promise<Match[]> {
  const allWords = [...new Set(splitWords(query))];
  const keywords = allWords.filter((word) => !STOP_WORDS.has(word));
  // On its own a stop word is the start of a name, as "on" is of "onion".
  const words = keywords.length > 0 ? keywords : allWords;
  if (words.length === 0) return [];

  const matches = await findMatches(words);
  if (matches.length > 0) return matches;

  const correctedWords: string[] = [];
  for (const word of words) correctedWords.push(await correctSpelling(pool, catalogue, word));
  const hasCorrection = correctedWords.some((word) => !words.includes(word));
  return hasCorrection ? findMatches(correctedWords) : [];
}

/** Rejects with `service_unavailable` when `catalogue` is empty, which is not "no match". */
export async function assertCatalogueLoaded(pool: Pool, catalogue: CatalogueName): Promise<void> {
  const { rowCount } = await pool.query(`SELECT FROM ${catalogue} LIMIT 1`);
  if (rowCount === 0) {
    throw new ApiError('service_unavailable', `catalogue "${catalogue}" is not loaded`);
  }
}
