import { format, subMonths } from 'date-fns';
import { strToU8, zipSync } from 'fflate';

const COLUMNS = (
  'RXCUI|GENERIC_RXCUI|TTY|FULL_NAME|RXN_DOSE_FORM|FULL_GENERIC_NAME|BRAND_NAME|DISPLAY_NAME|ROUTE|' +
  'NEW_DOSE_FORM|STRENGTH|SUPPRESS_FOR|DISPLAY_NAME_SYNONYM|IS_RETIRED|SXDG_RXCUI|SXDG_TTY|SXDG_NAME|PSN'
).split('|');

let nextCode = 1;

/** `fullName` is an RxNorm name, such as "amlodipine 5 MG Oral Tablet [Norvasc]". */
export function buildRxTermsRecord(fullName: string, overrides: Record<string, string> = {}) {
  return {
    RXCUI: String(nextCode++),
    FULL_NAME: fullName,
    FULL_GENERIC_NAME: fullName.replace(/ \[.+\]$/, ''),
    RXN_DOSE_FORM: fullName.match(/ ([A-Z][a-z][A-Za-z -]+?)(?: \[.+\])?$/)?.[1] ?? '',
    ROUTE: 'Oral Pill',
    STRENGTH: '',
    DISPLAY_NAME: '',
    DISPLAY_NAME_SYNONYM: '',
    ...overrides,
  };
}

export function formatRxTermsText(records: Record<string, string>[]) {
  const lines = records.map((record) => COLUMNS.map((column) => record[column] ?? ''));
  return [COLUMNS, ...lines].map((cells) => `${cells.join('|')}\r\n`).join('');
}

/** Returns the YYYYMM version of the release `monthCount` months before now. */
export function getPastVersion(monthCount: number) {
  return format(subMonths(new Date(), monthCount), 'yyyyMM');
}

/** Returns the release's uncompressed zip by its file name. Like NLM's, it holds other files too. */
export function buildRxTermsFiles(version: string, text: string) {
  const entries = {
    [`RxTermsIngredients${version}.txt`]: strToU8('RXCUI|INGREDIENT|ING_RXCUI\r\n'),
    [`RxTerms${version}.txt`]: strToU8(text),
  };
  return { [`RxTerms${version}.zip`]: Buffer.from(zipSync(entries, { level: 0 })) };
}
