import { setTimeZone, TIME_ZONES } from '@test/support/timeZone';
import { formatDate, formatDateRange, formatRelativeDate } from './formatDate';

it.each(TIME_ZONES)('formats a local date as the same day in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2027-01-09', 'long')).toBe('Saturday, January 9');
});

it.each([
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-02', 'Jan 2'],
  ['2026-12-30', 'Dec 30, 2026'],
])('formats %s relative to 2027-01-09 as %j', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-09')).toBe(expected);
});

it('formats a range of one day as that day', () => {
  expect(formatDateRange({ start: '2027-01-09', end: '2027-01-09' }, 'monthDay')).toBe('Jan 9');
});
