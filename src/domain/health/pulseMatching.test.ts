import { findPulse } from './pulseMatching';

const MEASURED_AT = '2027-01-08T07:00:00.000Z';

function buildHeartRate(time, beatsPerMinute) {
  return { measuredAt: new Date(`2027-01-08T${time}Z`), beatsPerMinute };
}

it('returns the nearest heart rate, rounded', () => {
  const samples = [buildHeartRate('06:59:20', 80), buildHeartRate('07:00:10', 65.6)];

  expect(findPulse(MEASURED_AT, samples)).toBe(66);
});

it.each([
  ['06:58:59', null],
  ['06:59:00', 70],
  ['07:01:00', 70],
  ['07:01:01', null],
])('for a reading at 07:00:00 and a heart rate of 70 at %s returns %s', (time, expected) => {
  const samples = [buildHeartRate(time, 70)];

  expect(findPulse(MEASURED_AT, samples)).toBe(expected);
});

it('ignores a heart rate outside the valid range', () => {
  const samples = [buildHeartRate('07:00:00', 0), buildHeartRate('07:00:30', 72)];

  expect(findPulse(MEASURED_AT, samples)).toBe(72);
});
