import { setTimeZone, TIME_ZONES } from '@test/support/timeZone';
import { countDaysBetween, getRangeEndingOn, listDates, shiftDate, toLocalDate } from './localDate';

it.each([
  ['America/Los_Angeles', '2027-01-08'],
  ['Pacific/Auckland', '2027-01-09'],
])('returns the date of an instant in %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toLocalDate(new Date('2027-01-09T02:00:00Z'))).toBe(expected);
});

it('includes both ends in a range of 7 days', () => {
  expect(getRangeEndingOn('2027-01-03', 7)).toEqual({ start: '2026-12-28', end: '2027-01-03' });
});

it('lists no dates when start is after end', () => {
  expect(listDates({ start: '2027-01-09', end: '2027-01-08' })).toEqual([]);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  const year = { start: '2027-01-01', end: '2027-12-31' };
  beforeEach(() => setTimeZone(timeZone));

  it('lists 365 distinct dates in a year', () => {
    expect(new Set(listDates(year)).size).toBe(365);
  });

  it('shifts each date of a year to the next', () => {
    const dates = listDates(year);

    const shiftedDates = dates.map((date) => shiftDate(date, 1));

    expect(shiftedDates).toEqual([...dates.slice(1), '2028-01-01']);
  });

  it('counts whole days across a DST change', () => {
    expect(countDaysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });
});
