import { buildReading } from '@test/support/builders';
import { setTimeZone, TIME_ZONES } from '@test/support/timeZone';
import {
  computePeriodAverages,
  getReadingPeriod,
  isValidPressure,
  needsVeryHighMessage,
} from './bloodPressure';

describe('getReadingPeriod', () => {
  it.each([
    ['03:59', '2027-01-07', 'evening'],
    ['04:00', '2027-01-08', 'morning'],
    ['11:00', '2027-01-08', 'morning'],
    ['11:01', '2027-01-08', 'daytime'],
    ['16:59', '2027-01-08', 'daytime'],
    ['17:00', '2027-01-08', 'evening'],
  ])('assigns %s on January 8 to %s, %s', (time, date, period) => {
    const reading = buildReading({ measuredAt: `2027-01-08T${time}:00Z` });

    expect(getReadingPeriod(reading)).toEqual({ date, period });
  });

  it.each(TIME_ZONES)('uses the recorded offset when the phone is in %s', (timeZone) => {
    setTimeZone(timeZone);
    const reading = buildReading({ measuredAt: '2027-01-07T22:00:00Z', utcOffsetMinutes: 540 });

    expect(getReadingPeriod(reading)).toEqual({ date: '2027-01-08', period: 'morning' });
  });
});

describe('computePeriodAverages', () => {
  it('averages each date first, then the dates', () => {
    const readings = [
      buildReading({ measuredAt: '2027-01-07T07:00:00Z', systolic: 142, diastolic: 90 }),
      buildReading({ measuredAt: '2027-01-07T07:02:00Z', systolic: 134, diastolic: 86 }),
      buildReading({ measuredAt: '2027-01-08T07:10:00Z', systolic: 130, diastolic: 80 }),
    ];

    const { morning } = computePeriodAverages(readings);

    expect(morning).toEqual({
      systolic: 134,
      diastolic: 84,
      pulse: 70,
      readingCount: 3,
      dayCount: 2,
    });
  });

  it('rounds only the final mean', () => {
    const readings = [
      buildReading({ measuredAt: '2027-01-07T07:00:00Z', systolic: 130 }),
      buildReading({ measuredAt: '2027-01-07T07:02:00Z', systolic: 131 }),
      buildReading({ measuredAt: '2027-01-08T07:00:00Z', systolic: 130 }),
    ];

    expect(computePeriodAverages(readings).morning?.systolic).toBe(130);
  });

  it('counts an evening that crosses midnight as one day', () => {
    const readings = [
      buildReading({ measuredAt: '2027-01-07T23:50:00Z' }),
      buildReading({ measuredAt: '2027-01-08T00:20:00Z' }),
    ];

    expect(computePeriodAverages(readings).evening).toMatchObject({ readingCount: 2, dayCount: 1 });
  });

  it('leaves a missing pulse out of the pulse average', () => {
    const readings = [buildReading({ pulse: 64 }), buildReading({ pulse: null })];

    expect(computePeriodAverages(readings).morning?.pulse).toBe(64);
  });

  it('returns a null pulse when no reading has one', () => {
    expect(computePeriodAverages([buildReading({ pulse: null })]).morning?.pulse).toBeNull();
  });

  it('ignores hidden and daytime readings', () => {
    const readings = [
      buildReading({ hidden: true }),
      buildReading({ measuredAt: '2027-01-08T13:00:00Z' }),
    ];

    expect(computePeriodAverages(readings)).toEqual({ morning: null, evening: null });
  });
});

describe('isValidPressure', () => {
  it.each([
    [60, 30, 30, true],
    [260, 160, 220, true],
    [132, 84, null, true],
    [59, 30, null, false],
    [261, 84, null, false],
    [200, 161, null, false],
    [132, 84, 29, false],
    [90, 90, null, false],
  ])('for %s/%s with pulse %s returns %s', (systolic, diastolic, pulse, expected) => {
    expect(isValidPressure({ systolic, diastolic, pulse })).toBe(expected);
  });
});

describe('needsVeryHighMessage', () => {
  const now = new Date('2027-01-09T09:00:00Z');

  it.each([
    [179, 119, false],
    [180, 90, true],
    [170, 120, true],
  ])('for %s/%s measured now returns %s', (systolic, diastolic, expected) => {
    expect(needsVeryHighMessage({ systolic, diastolic, pulse: null }, null, now)).toBe(expected);
  });

  it.each([
    ['08:00', true],
    ['07:59', false],
  ])('at 09:00, for a very high reading from %s returns %s', (clockTime, expected) => {
    const pressure = { systolic: 188, diastolic: 112, pulse: null };
    const time = { measuredAt: `2027-01-09T${clockTime}:00Z`, utcOffsetMinutes: 0 };

    expect(needsVeryHighMessage(pressure, time, now)).toBe(expected);
  });
});
