// Strengths in the thousands are round, so "1,250" is 1250 and carvedilol's "3,125" is 3.125.
const GROUPED_NUMBER = /(?<![\d.,])[1-9]\d{0,2}(?:,\d{3})+(?<=0)(?!\d)/g;
const NUMBER_OR_WORD = /\d+(?:[.,]\d+)?|(?<![\p{L}\d])[.,]\d+|\p{L}+/gu;

export const STOP_WORDS = new Set(['and', 'in', 'of', 'on', 'or', 'the', 'with']);

export function isNumber(word: string): boolean {
  return /\d/.test(word);
}

/**
 * Splits a catalogue name or a query into unaccented lower-case words and canonical numbers:
 * "Amlodipíne 2,50mg" gives "amlodipine", "2.5", "mg". No result contains `tsquery` syntax.
 */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’\0]/gu, '')
    .replace(GROUPED_NUMBER, (number) => number.replaceAll(',', ''));
  return (plainText.match(NUMBER_OR_WORD) ?? []).map((word) =>
    isNumber(word) ? String(Number(word.replace(',', '.'))) : word,
  );
}

/** Lists each pair of neighbours as one word, the way people type "icecream" and "klorcon". */
export function joinAdjacentWords(words: string[]): string[] {
  return words
    .slice(1)
    .map((word, index) => `${words[index]}${word}`)
    .filter((compound) => !/\d/.test(compound));
}

export function formatTsvector(words: string[]): string {
  return [...new Set(words)].join(' ');
}

/** Lists `word` with its possible singular, plural and past participle. Non-words match no row. */
export function listInflections(word: string): string[] {
  if (isNumber(word) || word.length < 3) return [word];
  const inflections = [
    word,
    `${word}s`,
    word.replace(/(o|s|x|ch|sh)$/, '$1es'),
    word.replace(/y$/, 'ies'),
    word.replace(/(?<=..[^s])s$/, ''),
    word.replace(/(o|s|x|ch|sh)es$/, '$1'),
    word.replace(/ies$/, 'y'),
    word.replace(/e?$/, 'ed'),
  ];
  return [...new Set(inflections)];
}
