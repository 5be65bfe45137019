import { setTimeZone, TIME_ZONES } from '@test/support/timeZone';
import {
  getDefaultEntryInstant,
  getRecordedDateTime,
  getUtcOffsetMinutes,
  toClockTime,
  toInstant,
} from './localTime';

it.each(TIME_ZONES)('keeps the recorded date and time when the phone is in %s', (timeZone) => {
  setTimeZone(timeZone);

  const dateTime = getRecordedDateTime('2027-01-08T22:12:00.000Z', 540);

  expect(dateTime).toEqual({ date: '2027-01-09', time: '07:12' });
});

it.each([
  ['UTC', 0],
  ['Asia/Kathmandu', 345],
  ['America/Los_Angeles', -480],
])('returns the offset of %s as %d minutes east of UTC', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(getUtcOffsetMinutes(new Date('2027-01-09T00:00:00Z'))).toBe(expected);
});

it('moves a time that DST skips forward by an hour', () => {
  setTimeZone('Europe/Berlin');

  const instant = toInstant({ date: '2027-03-28', time: '02:30' });

  expect(toClockTime(instant)).toBe('03:30');
});

it('uses the first occurrence of a time that DST repeats', () => {
  setTimeZone('Europe/Berlin');

  const instant = toInstant({ date: '2027-10-31', time: '02:30' });

  expect(instant.toISOString()).toBe('2027-10-31T00:30:00.000Z');
});

it.each([
  ['a past date', '2027-01-05', '2027-01-05T07:12:00.000Z'],
  ['today', '2027-01-09', '2027-01-09T07:12:30.000Z'],
  ['a future date', '2027-01-10', '2027-01-09T07:12:30.000Z'],
])('returns a default entry instant for %s that is not after now', (_title, date, expected) => {
  const instant = getDefaultEntryInstant(date, new Date('2027-01-09T07:12:30Z'));

  expect(instant.toISOString()).toBe(expected);
});
