import { buildDoseLog } from '@test/support/builders';
import { buildPrescriptions, buildTimings } from '@test/support/medications';
import { findTakenTime, listAsNeededEntries, listLastNightDoses } from './doseChecklist';

describe('listLastNightDoses', () => {
  const records = buildPrescriptions({ A: buildTimings({ bedtime: '23:00' }) });

  it.each([
    ['02:00', 1],
    ['02:01', 0],
  ])('at %s, lists %i dose that was due at 23:00', (time, expectedCount) => {
    expect(listLastNightDoses(records, new Date(`2027-01-09T${time}Z`))).toHaveLength(
      expectedCount,
    );
  });

  it('omits a dose that was taken before midnight', () => {
    const logs = [
      buildDoseLog({
        medicationId: 'A',
        timing: 'bedtime',
        reminderTime: '23:00',
        loggedAt: '2027-01-08T23:05:00Z',
      }),
    ];

    expect(listLastNightDoses({ ...records, logs }, new Date('2027-01-09T00:20Z'))).toEqual([]);
  });
});

describe('listAsNeededEntries', () => {
  it('keeps the logs of a medication that was stopped later that day', () => {
    const records = buildPrescriptions({ A: { frequency: 'asNeeded', stopped: true } });
    const logs = [buildDoseLog({ medicationId: 'A', timing: 'asNeeded' })];

    expect(listAsNeededEntries('2027-01-08', { ...records, logs })).toMatchObject([
      { schedule: null, logs },
    ]);
  });
});

describe('findTakenTime', () => {
  it('returns the time that the clock showed where the dose was logged', () => {
    const log = buildDoseLog({ loggedAt: '2027-01-08T07:04:00Z', utcOffsetMinutes: 60 });

    expect(findTakenTime(log)).toBe('08:04');
  });

  it('returns null for a dose that was corrected after its deadline', () => {
    const log = buildDoseLog({ date: '2027-01-08', loggedAt: '2027-01-08T11:30:00Z' });

    expect(findTakenTime(log)).toBeNull();
  });
});
