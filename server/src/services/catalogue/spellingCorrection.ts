import type { Pool } from 'pg';
import type { CatalogueName } from './catalogue.js';
import { isNumber } from './searchWords.js';

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 40;

/** Kept low so that an unlisted name finds nothing instead of a different product. */
function getMaxEditDistance(word: string): number {
  return word.length <= 5 ? 1 : 2;
}

/** Swapped neighbours are one typing error, but two Levenshtein edits and up to four trigrams. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

/** Returns the nearest catalogue word, or `word` if it begins a catalogue word or none is near. */
export async function correctSpelling(
  pool: Pool,
  catalogue: CatalogueName,
  word: string,
): Promise<string> {
  if (isNumber(word) || word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return word;
  const { rows } = await pool.query<{ word: string }>(
    `SELECT word FROM catalogue_words
     WHERE catalogue = $1
       AND (word = ANY($3) OR (word % $2 AND levenshtein(word, $2) <= $4))
       AND NOT EXISTS (SELECT FROM catalogue_words WHERE catalogue = $1 AND word LIKE $2 || '%')
     ORDER BY word = ANY($3) DESC, levenshtein(word, $2), similarity(word, $2) DESC, row_count DESC
     LIMIT 1`,
    [catalogue, word, listTranspositions(word), getMaxEditDistance(word)],
  );
  return rows[0]?.word ?? word;
}
