import { buildMedication, buildSchedule } from '@test/support/builders';
import { listMedicationChanges } from './medicationChanges';
import type { MedicationSchedule } from './records';

function listJanuaryChanges(...schedules: Partial<MedicationSchedule>[]) {
  return listMedicationChanges(
    { start: '2027-01-01', end: '2027-01-31' },
    { medications: [buildMedication()], schedules: schedules.map(buildSchedule) },
  ).map(({ date, kind }) => `${date} ${kind}`);
}

it('lists a start, a change, a stop and a restart in date order', () => {
  const changes = listJanuaryChanges(
    { effectiveDate: '2027-01-20' },
    { effectiveDate: '2027-01-02' },
    { effectiveDate: '2027-01-05', dose: 2 },
    { effectiveDate: '2027-01-10', stopped: true },
  );

  expect(changes).toEqual([
    '2027-01-02 started',
    '2027-01-05 changed',
    '2027-01-10 stopped',
    '2027-01-20 restarted',
  ]);
});

it('compares a schedule with one from before the range', () => {
  const changes = listJanuaryChanges(
    { effectiveDate: '2026-06-01' },
    { effectiveDate: '2027-01-05', frequency: 'weekly' },
  );

  expect(changes).toEqual(['2027-01-05 changed']);
});

it('does not list a new reminder time', () => {
  const changes = listJanuaryChanges(
    { effectiveDate: '2026-06-01' },
    { effectiveDate: '2027-01-05', reminderTimes: { morning: '09:00' } },
  );

  expect(changes).toEqual([]);
});

it('lists only the start of a medication that was edited before its start date', () => {
  const changes = listJanuaryChanges(
    { effectiveDate: '2027-01-02', startDate: '2027-01-10' },
    { effectiveDate: '2027-01-05', startDate: '2027-01-10', dose: 2 },
  );

  expect(changes).toEqual(['2027-01-10 started']);
});

it('lists nothing for a medication that was stopped before its start date', () => {
  const changes = listJanuaryChanges(
    { effectiveDate: '2027-01-02', startDate: '2027-01-10' },
    { effectiveDate: '2027-01-05', stopped: true },
  );

  expect(changes).toEqual([]);
});

it('lists no start in the range once an edit has moved the start date before it', () => {
  const changes = listJanuaryChanges(
    { effectiveDate: '2027-01-02' },
    { effectiveDate: '2027-01-05', startDate: '2020-03-01' },
  );

  expect(changes).toEqual([]);
});
