import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { deleteRecords, saveRecords } from '@/stores/record.store';
import {
  buildDish,
  buildDoseLog,
  buildMeal,
  buildMedication,
  buildProfile,
  buildReading,
  buildSchedule,
  buildStepDay,
  buildWeightEntry,
} from '@test/support/builders';
import { startTestApp } from '@test/support/testApp';
import { shareExport } from './export.service';

const NOTE = 'After coffee, a "café crème"\nRested 5 minutes';
const RECORDS = {
  profile: [buildProfile()],
  bpReading: [
    buildReading({
      id: 'reading',
      measuredAt: '2027-01-08T02:00:00.000Z',
      utcOffsetMinutes: -210,
      pulse: null,
      note: NOTE,
    }),
  ],
  meal: [
    buildMeal({
      dishes: [buildDish({ name: 'Toast', saltG: 0.1 }), buildDish({ name: 'Egg', saltG: 0.2 })],
    }),
  ],
  weightEntry: [buildWeightEntry()],
  stepDay: [buildStepDay()],
  medication: [buildMedication()],
  medicationSchedule: [buildSchedule()],
  doseLog: [buildDoseLog()],
};

let app;

beforeEach(async () => {
  app = await startTestApp({ now: '2027-01-08T09:00:00Z' });
  app.networkMonitor.setOnline(false);
  for (const [type, records] of Object.entries(RECORDS)) saveRecords(type, records);
});

async function exportFiles() {
  await shareExport();
  return unzipSync(app.fileSharer.shareFile.mock.lastCall[0].bytes);
}

async function exportRows(fileName: string) {
  const files = await exportFiles();
  return parse(strFromU8(files[fileName]), { header: true }).data;
}

it('writes the date, time and offset at which a reading was recorded', async () => {
  const [row] = await exportRows('blood-pressure.csv');

  expect(row).toMatchObject({ Date: '2027-01-07', Time: '22:30', 'Time zone': 'UTC-03:30' });
});

it('leaves the cell of a missing pulse empty', async () => {
  const [row] = await exportRows('blood-pressure.csv');

  expect(row['Pulse (per minute)']).toBe('');
});

it('keeps a note with a comma, quotation marks, accents and two lines', async () => {
  const [row] = await exportRows('blood-pressure.csv');

  expect(row.Note).toBe(NOTE);
});

it.each([
  ['profile.csv', [{ Name: 'Test Patient', 'Daily salt target (g)': '6' }]],
  ['weight.csv', [{ 'Weight (kg)': '71.4', Hidden: 'no' }]],
  ['steps.csv', [{ Date: '2027-01-08', Steps: '8000' }]],
  ['meals.csv', [{ Dishes: 'Toast / Egg', 'Salt (g)': '0.3', 'Potassium (mg)': '' }]],
  ['dishes.csv', [{ Name: 'Toast' }, { Name: 'Egg', Meal: 'breakfast', 'Salt (g)': '0.2' }]],
  ['medications.csv', [{ Name: 'Amlodipine 5 mg' }]],
  ['medication-schedules.csv', [{ Medication: 'Amlodipine 5 mg', Times: 'morning 08:00' }]],
  ['doses.csv', [{ Medication: 'Amlodipine 5 mg', 'Logged at': '2027-01-08 08:04' }]],
])('writes %s', async (fileName, expectedRows) => {
  expect(await exportRows(fileName)).toMatchObject(expectedRows);
});

it('writes only the header when every record of a type is deleted', async () => {
  deleteRecords('stepDay', ['2027-01-08']);

  const files = await exportFiles();

  expect(strFromU8(files['steps.csv']).trim()).toBe('Date,Steps');
});

it('writes every field of every record as JSON', async () => {
  const files = await exportFiles();

  expect(JSON.parse(strFromU8(files['records.json'])).records).toEqual(RECORDS);
});
