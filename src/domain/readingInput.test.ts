import { range } from 'es-toolkit/math';
import { PRESSURE_FIELDS, PRESSURE_RANGES } from './bloodPressure';
import {
  findNextField,
  isPartialNumber,
  normalizeFieldText,
  parseWrittenReading,
} from './readingInput';

describe('findNextField', () => {
  it.each([
    ['systolic', '98', 'diastolic'],
    ['systolic', '102', 'diastolic'],
    ['systolic', '260', 'diastolic'],
    ['systolic', '10', null],
    ['systolic', '26', null],
    ['systolic', '30', null],
    ['systolic', '261', null],
    ['systolic', '', null],
    ['diastolic', '84', 'pulse'],
    ['diastolic', '112', 'pulse'],
    ['diastolic', '11', null],
    ['pulse', '70', null],
  ] as const)('after %s "%s" returns %s', (field, text, expected) => {
    expect(findNextField(field, text)).toBe(expected);
  });
});

describe('isPartialNumber', () => {
  it.each(PRESSURE_FIELDS)('is true before the last digit of every valid %s', (field) => {
    const { min, max } = PRESSURE_RANGES[field];
    const prefixes = range(min, max + 1).map((value) => String(value).slice(0, -1));

    expect(prefixes.filter((prefix) => !isPartialNumber(field, prefix))).toEqual([]);
  });

  it.each(['98', '132', '45', '1x'])('is false for systolic "%s"', (text) => {
    expect(isPartialNumber('systolic', text)).toBe(false);
  });
});

describe('normalizeFieldText', () => {
  it.each([
    ['１３２', '132'],
    [' 84', '84'],
    ['/', ''],
  ])('converts "%s" to "%s"', (text, expected) => {
    expect(normalizeFieldText(text)).toBe(expected);
  });
});

describe('parseWrittenReading', () => {
  it.each([
    ['132/84', null],
    ['132 / 84 mmHg', null],
    ['132 over 84', null],
    ['132/84/70', 70],
    ['132\t84\t70\n', 70],
    ['BP: 132/84 mmHg, pulse 70', 70],
  ])('parses %j', (text, pulse) => {
    expect(parseWrittenReading(text)).toEqual({ systolic: 132, diastolic: 84, pulse });
  });

  it.each(['132', '132/', '132/8', '132.50', '132,50', '1328', '10/12/2026'])(
    'returns null for "%s"',
    (text) => {
      expect(parseWrittenReading(text)).toBeNull();
    },
  );
});
