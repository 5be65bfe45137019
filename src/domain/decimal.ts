/** Code points of zero in the full-width, Arabic-Indic, Persian, Devanagari and Bengali digits. */
const ZERO_CODE_POINTS = [0xff10, 0x0660, 0x06f0, 0x0966, 0x09e6];
const ASCII_SEPARATORS: Record<string, string> = { '．': '.', '，': ',', '٫': '.', '٬': ',' };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
/** "11/2" does not match: a whole number needs a space before a typed fraction. */
const FRACTION_PATTERN = /^(?:(\d+)\b\s*)?([¼½¾]|\d\/\d)$/;
const DECIMALS_BY_FRACTION: Record<string, string> = {
  '¼': '25',
  '1/4': '25',
  '½': '5',
  '1/2': '5',
  '¾': '75',
  '3/4': '75',
};

function convertCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? (ASCII_SEPARATORS[character] ?? character) : String(codePoint - zero);
}

/** Replaces the digits and separators of other keypads with their ASCII forms. */
export function normalizeDigits(text: string): string {
  return [...text].map(convertCharacter).join('');
}

/** Rewrites the fractions of a tablet: "1/2" gives "0.5" and "1½" gives "1.5". Keeps other text. */
export function convertFractionToDecimal(text: string): string {
  const [, whole = '0', fraction = ''] = FRACTION_PATTERN.exec(normalizeDigits(text.trim())) ?? [];
  const decimals = DECIMALS_BY_FRACTION[fraction];
  return decimals ? `${whole}.${decimals}` : text;
}

/**
 * Parses a non-negative number as typed. Either `.` or `,` is a decimal separator, except where
 * the text also reads as thousands (`1,200`): there `locale` decides. Returns null for malformed
 * text, and for ambiguous text that `locale` does not decide.
 */
export function parseDecimal(text: string, locale: string): number | null {
  const input = normalizeDigits(text.trim());
  const sample = normalizeDigits(new Intl.NumberFormat(locale).format(10_000.5));
  const [groupSeparator, groupedPattern] = sample.endsWith(',5')
    ? ['.', POINT_GROUPED_PATTERN]
    : [',', COMMA_GROUPED_PATTERN];

  if (groupedPattern.test(input)) {
    if (!sample.includes(groupSeparator)) return null;
    return Number(input.replaceAll(groupSeparator, '').replace(',', '.'));
  }
  return DECIMAL_PATTERN.test(input) ? Number(input.replace(',', '.')) : null;
}
