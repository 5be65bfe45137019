import { getTimeZoneOffsetMinutes } from './timeZoneOffset';

it.each([
  ['Europe/Berlin', '2027-01-08T07:00:45Z', 60],
  ['Europe/Berlin', '2027-07-08T22:00:00Z', 120],
  ['America/Los_Angeles', '2027-01-01T03:00:00Z', -480],
  ['Asia/Kathmandu', '2027-01-08T07:00:00Z', 345],
  ['UTC', '2027-01-08T00:00:00Z', 0],
  ['Not a zone', '2027-01-08T07:00:00Z', null],
])('for %s at %s returns %s', (timeZone, instant, expected) => {
  expect(getTimeZoneOffsetMinutes(timeZone, new Date(instant))).toBe(expected);
});
