import { setTimeZone } from '@test/support/timeZone';
import { getInitialMeasurementTime, getRepeatTarget } from './measurementTime';

const now = new Date('2027-01-09T09:30:00Z');

describe('getInitialMeasurementTime', () => {
  it('returns null for today', () => {
    expect(getInitialMeasurementTime({ date: '2027-01-09' }, now)).toBeNull();
  });

  it('returns null for a time after now', () => {
    expect(getInitialMeasurementTime({ date: '2027-01-09', time: '09:31' }, now)).toBeNull();
  });

  it('uses the current time of day on a past date', () => {
    const time = getInitialMeasurementTime({ date: '2027-01-05' }, now);

    expect(time?.measuredAt).toBe('2027-01-05T09:30:00.000Z');
  });

  it('uses the offset that applied on the target date', () => {
    setTimeZone('Europe/Berlin');

    const time = getInitialMeasurementTime({ date: '2026-07-01', time: '07:00' }, now);

    expect(time).toEqual({ measuredAt: '2026-07-01T05:00:00.000Z', utcOffsetMinutes: 120 });
  });
});

describe('getRepeatTarget', () => {
  it('returns today after a measurement that was saved as now', () => {
    expect(getRepeatTarget(null, now)).toEqual({ date: '2027-01-09' });
  });

  it('returns the next minute after a back-dated measurement', () => {
    const firstTime = { measuredAt: '2027-01-05T21:00:00.000Z', utcOffsetMinutes: 0 };

    expect(getRepeatTarget(firstTime, now)).toEqual({ date: '2027-01-05', time: '21:01' });
  });
});
