import { getDatabase, getRecords } from '@/stores/record.store';
import { buildSchedule } from '@test/support/builders';
import { listStoredDoses, startAppWithMedications } from '@test/support/medicationApp';
import {
  logAsNeededDose,
  logDoses,
  snoozeDoses,
  sweepMissedDoses,
  undoDoseLogs,
} from './dose.service';

const NOW = '2027-01-08T08:00:00.000Z';
const DOSE_ID = 'A_2027-01-08_morning';

beforeEach(() => startAppWithMedications(NOW, { A: {} }));

it('keeps the state and time of a dose that is logged again', () => {
  logDoses([DOSE_ID], 'taken');
  jest.setSystemTime(new Date('2027-01-08T09:00Z'));

  logDoses([DOSE_ID], 'skipped');

  expect(getRecords('doseLog').listAll()).toMatchObject([{ state: 'taken', loggedAt: NOW }]);
});

it('logs nothing for a dose that is no longer scheduled', () => {
  logDoses(['A_2027-01-08_evening'], 'taken');

  expect(getRecords('doseLog').listAll()).toEqual([]);
});

it('returns an undone dose to pending', () => {
  logDoses([DOSE_ID], 'skipped');

  undoDoseLogs([DOSE_ID]);

  expect(listStoredDoses('2027-01-08')).toMatchObject([{ state: 'pending', log: null }]);
});

it('does not move the deadline of a snoozed dose', () => {
  jest.setSystemTime(new Date('2027-01-08T10:55Z'));

  snoozeDoses([DOSE_ID]);
  jest.setSystemTime(new Date('2027-01-08T11:01Z'));

  expect(listStoredDoses('2027-01-08')).toMatchObject([{ state: 'missed' }]);
});

it.each([
  ['08:00:01', 1],
  ['08:01:00', 2],
])('after as-needed taps at 08:00:00 and %s, stores %i logs', (time, expectedCount) => {
  const schedule = buildSchedule({ frequency: 'asNeeded' });

  logAsNeededDose(schedule, new Date(NOW));
  logAsNeededDose(schedule, new Date(`2027-01-08T${time}Z`));

  expect(getRecords('doseLog').listAll()).toHaveLength(expectedCount);
});

it('dates a missed log at the epoch, so that a tap on another phone outranks it', () => {
  jest.setSystemTime(new Date('2027-01-08T11:01Z'));

  sweepMissedDoses();

  expect(getDatabase().tables.getUpdatedAt({ type: 'doseLog', id: DOSE_ID })).toBe(
    '1970-01-01T00:00:00.000Z',
  );
});

it('sweeps only the last 30 days after a long absence', () => {
  jest.setSystemTime(new Date('2030-01-08T12:00Z'));

  sweepMissedDoses();

  expect(getRecords('doseLog').listAll()).toHaveLength(30);
});
