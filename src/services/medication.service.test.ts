import { computeAdherence } from '@/domain/adherence';
import { listDates } from '@/domain/localDate';
import { listMedicationChanges } from '@/domain/medicationChanges';
import { getMedicationRecords } from '@/stores/medicationRecords';
import { getRecords, saveRecords } from '@/stores/record.store';
import { buildDoseLog } from '@test/support/builders';
import {
  buildMedicationValues,
  getPrescription,
  listStoredDoses,
  startAppWithMedications,
} from '@test/support/medicationApp';
import { buildTimings } from '@test/support/medications';
import {
  addMedication,
  deleteMedication,
  editMedication,
  restartMedication,
  stopMedication,
} from './medication.service';

describe('after 10 days on 5 mg, a change to 10 mg twice a day and a rename', () => {
  const earlierRange = { start: '2027-05-01', end: '2027-05-10' };
  const newRegimen = {
    dose: 10,
    unit: 'mg',
    startDate: '2027-05-01',
    ...buildTimings({ morning: '08:00', evening: '19:00' }),
  };

  beforeEach(async () => {
    await startAppWithMedications('2027-05-11T07:00Z', {
      Amlodipin: { effectiveDate: '2027-05-01', dose: 5, unit: 'mg' },
    });
    const takenDates = listDates(earlierRange).slice(1);
    saveRecords(
      'doseLog',
      takenDates.map((date) =>
        buildDoseLog({ medicationId: 'Amlodipin', date, dose: 5, unit: 'mg' }),
      ),
    );
    editMedication(getPrescription('Amlodipin'), buildMedicationValues('Amlodipin', newRegimen));
    editMedication(getPrescription('Amlodipin'), buildMedicationValues('Amlodipine', newRegimen));
  });

  it('the earlier days have ten doses of 5 mg', () => {
    const doses = listDates(earlierRange).flatMap(listStoredDoses);

    expect(doses.map(({ dose }) => dose)).toEqual(Array(10).fill(5));
  });

  it('the earlier days have 90% adherence', () => {
    const { overall } = computeAdherence(
      earlierRange,
      getMedicationRecords(earlierRange),
      new Date(),
    );

    expect(overall.ratio).toBe(0.9);
  });

  it('the earlier days show the new name', () => {
    expect(listStoredDoses('2027-05-02')).toMatchObject([{ medication: { name: 'Amlodipine' } }]);
  });

  it('today has two doses of 10 mg', () => {
    expect(listStoredDoses('2027-05-11')).toMatchObject([{ dose: 10 }, { dose: 10 }]);
  });

  it('the change is listed for today', () => {
    const range = { start: '2027-05-02', end: '2027-05-11' };

    const changes = listMedicationChanges(range, getMedicationRecords(range));

    expect(changes).toMatchObject([{ kind: 'changed', date: '2027-05-11' }]);
  });
});

it('leaves the doses before today untracked when the start date is in the past', async () => {
  await startAppWithMedications('2027-01-10T07:00Z', {});

  addMedication(buildMedicationValues('A', { startDate: '2027-01-01' }));

  expect(listStoredDoses('2027-01-05')).toMatchObject([{ state: 'untracked' }]);
});

it('writes no schedule for a rename', async () => {
  await startAppWithMedications('2027-01-10T07:00Z', { A: {} });

  editMedication(getPrescription('A'), buildMedicationValues('B'));

  expect(getRecords('medicationSchedule').listAll()).toMatchObject([{ id: 'A_2027-01-08' }]);
});

it('keeps a dose missed when the medication is edited later that day', async () => {
  await startAppWithMedications('2027-01-08T07:00Z', { A: {} });
  jest.setSystemTime(new Date('2027-01-08T15:00Z'));

  editMedication(getPrescription('A'), buildMedicationValues('A', { dose: 2 }));

  expect(listStoredDoses('2027-01-08')).toMatchObject([{ state: 'missed' }]);
});

it('has no doses between a stop and a restart', async () => {
  await startAppWithMedications('2027-01-09T07:00Z', { A: {} });

  stopMedication(getPrescription('A'));
  jest.setSystemTime(new Date('2027-01-11T07:00Z'));
  restartMedication(getPrescription('A'), buildMedicationValues('A'));

  const doses = listDates({ start: '2027-01-08', end: '2027-01-11' }).flatMap(listStoredDoses);
  expect(doses.map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-11']);
});

it('stops a medication whose schedule is dated tomorrow', async () => {
  await startAppWithMedications('2027-01-07T20:00Z', { A: { effectiveDate: '2027-01-08' } });

  stopMedication(getPrescription('A'));

  expect(listStoredDoses('2027-01-08')).toEqual([]);
});

it.each(['medication', 'medicationSchedule', 'doseLog'] as const)(
  'deletes only the %s records of the deleted medication',
  async (type) => {
    await startAppWithMedications('2027-01-08T12:00Z', { A: {}, B: {} });

    deleteMedication('A');

    expect(getRecords(type).listAll()).toMatchObject([{ id: expect.stringMatching(/^B/) }]);
  },
);
