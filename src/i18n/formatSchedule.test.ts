import { buildSchedule } from '@test/support/builders';
import { formatDose, formatSchedule } from './formatSchedule';

it.each([
  [0.5, 'tablet', '0.5\u00a0tablet'],
  [1.5, 'tablet', '1.5\u00a0tablets'],
  [0.0625, 'mg', '0.0625\u00a0mg'],
  [2, 'puffs', '2\u00a0puffs'],
])('formats a dose of %d %s', (dose, unit, expectedText) => {
  expect(formatDose({ dose, unit })).toBe(expectedText);
});

it('states the number of doses a day when there are several', () => {
  const schedule = buildSchedule({ timings: ['morning', 'evening'] });

  expect(formatSchedule(schedule)).toBe('1\u00a0tablet, 2 times a day');
});
