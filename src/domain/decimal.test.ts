import fc from 'fast-check';
import { parseDecimal } from './decimal';

describe.each(['en-US', 'de-DE'])('in %s', (locale) => {
  it.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['1,5', 1.5],
    ['70,4', 70.4],
    ['70.', 70],
    [' 132 ', 132],
    ['0,125', 0.125],
    ['１３２', 132],
    ['０．５', 0.5],
    ['٧٠٫٤', 70.4],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  it.each(['', '.', '1.2.3', '1,2,3', '1 2', '-5', '1e3', '0x10', '5g', '1½', '2²', 'Infinity'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text, locale)).toBeNull();
    },
  );
});

it.each([
  ['1,200', 'en-US', 1200],
  ['1.200', 'en-US', 1.2],
  ['1,200.5', 'en-US', 1200.5],
  ['1.200', 'de-DE', 1200],
  ['1,200', 'de-DE', 1.2],
  ['1.200,5', 'de-DE', 1200.5],
])('reads %j by the separators of %s as %d', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

it('returns null for a possible group separator that the locale does not use', () => {
  expect(parseDecimal('1.200', 'fr-FR')).toBeNull();
});

it('parses every number that the locale formats without grouping', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-ES', 'ja-JP', 'ar-EG');
  const values = fc.nat(5_000_000).map((thousandths) => thousandths / 1000);

  fc.assert(
    fc.property(values, locales, (value, locale) => {
      expect(parseDecimal(value.toLocaleString(locale, { useGrouping: false }), locale)).toBe(
        value,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
