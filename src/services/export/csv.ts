import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses text that has a second line. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Spreadsheets in a `locale` with a decimal comma expect that comma, and semicolons as delimiter. */
export function formatCsv(rows: CsvCell[][], locale: string): string {
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(',');
  const localizeCell = (cell: CsvCell): CsvCell =>
    hasDecimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell;

  const text = unparse(
    rows.map((row) => row.map(localizeCell)),
    { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN },
  );
  return BYTE_ORDER_MARK + text;
}
