/** With the `u` flag, the surrogate range matches lone surrogates only. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Trims `text` and removes the invisible characters that the server cannot store. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}
