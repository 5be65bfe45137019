import { normalizeText } from './text';

it('removes NUL and lone surrogates', () => {
  expect(normalizeText('a\0b\uD83Dc')).toBe('abc');
});

it('keeps emoji, accents and inner line breaks', () => {
  expect(normalizeText(' café 🍜\nsecond line ')).toBe('café 🍜\nsecond line');
});
