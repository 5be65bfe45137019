import { normalizeDigits } from './decimal';

const UNITS = 'zero one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Spellings that have only one meaning in a spoken reading. */
const ALTERNATIVE_SPELLINGS = {
  '/': 'over',
  slash: 'over',
  o: 'oh',
  owe: 'oh',
  too: 'to',
  won: '1',
  tree: '3',
  free: '3',
  fore: '4',
  sex: '6',
  ate: '8',
  fourty: '40',
  ninty: '90',
  polls: 'pulse',
  poles: 'pulse',
  pulls: 'pulse',
  plus: 'pulse',
};

const TOKENS_BY_WORD = new Map<string, string>([
  ...[...UNITS, ...TEENS].map((word, index) => [word, String(index)] as const),
  ...TENS.map((word, index) => [word, String(20 + 10 * index)] as const),
  ...Object.entries(ALTERNATIVE_SPELLINGS),
]);

/** Valid values are 30 to 260, so the first digit gives the length: 1 and 2 start three digits. */
const VALUE_PATTERN = /[12]\d\d|[3-9]\d/g;

/** Keeps digits, words and commas, one space apart: "$1:30/eighty-four" gives "1 30 over 80 4". */
function normalizeTokens(transcript: string): string {
  const text = normalizeDigits(transcript)
    .toLowerCase()
    .replace(/(\d),(?=\d{3}\b)/g, '$1');
  const words = text.match(/\d+|[a-z]+|[/,]/g) ?? [];
  return words.map((word) => TOKENS_BY_WORD.get(word) ?? word).join(' ');
}

/** "oh", "to" and "for" are digits only inside a number: "130 to 80" stays two numbers. */
function resolveHomophones(text: string): string {
  return text
    .replace(/\b\d( oh\b)+/g, (digits) => digits.replaceAll('oh', '0'))
    .replace(/0 to(?= over| pulse| ,|$)/g, '0 2')
    .replace(/0 for(?= over| pulse| ,|$)/g, '0 4')
    .replace(/^to (?=hundred|[1-5]\d\b)/, '2 ');
}

/**
 * "80 4" gives 84 and "130 2" gives 132. A 1 or 2 starts the next number instead when what follows
 * it cannot start one: "60 1 10" is 60 and 110.
 */
function joinTensAndUnits(text: string): string {
  return text.replace(/([2-9])0 (?![12] (?:hundred|0|[012]\d)\b)([1-9])\b/g, '$1$2');
}

/** "over 1 hundred 72" at the end is a diastolic of 100 and a pulse, since 172 is out of range. */
function separateTrailingPulse(text: string): string {
  return text.replace(/over (?:1 |a )?hundred (6[1-9]|[7-9]\d)$/, 'over 100 , $1');
}

/** "100 70" is two numbers, but "100 and 32", "100 12" and "100 32 over" are one each. */
function expandNumericHundreds(text: string): string {
  return text.replace(/\b([12])00 (?=and \d\d?\b|[12]?\d\b|\d\d over)/g, '$1 hundred ');
}

/** "2 hundred and 5" gives 205, and "hundred 12" gives 112. */
function joinHundreds(text: string): string {
  return text.replace(
    /\b(?:([1-3]) )?hundred(?: (?:and )?(\d\d?)\b)?/g,
    (_match, hundreds = '1', remainder = '0') => String(Number(hundreds) * 100 + Number(remainder)),
  );
}

/** "1 3 2", "1 32" and "13 2" give 132, and "8 4" gives 84. */
function joinDigitGroups(text: string): string {
  return text.replace(/\b(?:[12] \d \d|[1-3] \d\d|1\d \d|[3-9] \d)\b/g, (digits) =>
    digits.replaceAll(' ', ''),
  );
}

/** "13284" gives 132 and 84. Digits that do not divide into such values stay one number. */
function splitJoinedValues(digits: string): string[] {
  const values = digits.match(VALUE_PATTERN) ?? [];
  return values.join('') === digits ? values : [digits];
}

/** Each step relies on those before it. */
const REWRITE_STEPS = [
  normalizeTokens,
  resolveHomophones,
  joinTensAndUnits,
  separateTrailingPulse,
  expandNumericHundreds,
  joinHundreds,
  joinDigitGroups,
];

/** Returns the numbers in an English transcript of a blood pressure reading, in order. */
export function extractSpokenNumbers(transcript: string): number[] {
  const text = REWRITE_STEPS.reduce((result, rewrite) => rewrite(result), transcript);
  return (text.match(/\d+/g) ?? []).flatMap(splitJoinedValues).map(Number);
}
