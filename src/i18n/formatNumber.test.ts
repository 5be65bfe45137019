import { formatInputNumber, formatPressure, formatSalt } from './formatNumber';

it.each([
  [0, '0'],
  [0.04, '<0.1'],
  [2.032, '2'],
  [2.45, '2.5'],
  [0.1 + 0.2, '0.3'],
])('formats %d g of salt as %s g', (saltG, expected) => {
  expect(formatSalt(saltG)).toBe(`${expected}\u00a0g`);
});

it('rounds a mean pressure to whole numbers', () => {
  expect(formatPressure({ systolic: 131.5, diastolic: 84.4 })).toBe('132/84');
});

it('omits the group separator in the text of a number field', () => {
  expect(formatInputNumber(1200.5)).toBe('1200.5');
});

it('leaves a number field empty for a missing value', () => {
  expect(formatInputNumber(null)).toBe('');
});
