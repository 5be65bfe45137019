import { buildReport } from '@/domain/report';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  buildStepDay,
  buildWeightEntry,
} from '@test/support/builders';
import { buildMealOn, buildReadingAt, buildReportInput } from '@test/support/reportInput';
import { describeReport } from './reportText';

/** Returns the report's text, with ordinary spaces in place of no-break ones. */
function describeRecords(records) {
  const text = describeReport(buildReport(buildReportInput(records)));
  return JSON.parse(JSON.stringify(text).replaceAll('\u00a0', ' '));
}

it('summarizes the profile', () => {
  expect(describeRecords({}).profile).toBe(
    'Female, 68 · Born Jun 15, 1958 · 162 cm · 71.4 kg · Moderate activity',
  );
});

it('averages repeated readings by date first, and states both counts', () => {
  const readings = [
    buildReadingAt('2027-05-01T07:00', 142, 90),
    buildReadingAt('2027-05-01T07:02', 134, 86),
    buildReadingAt('2027-05-02T07:10', 130, 80),
  ];

  const { averages } = describeRecords({ readings });

  expect(averages[0]).toMatchObject({ value: '134/84', detail: '3 readings on 2 days' });
});

it('omits the pulse of an average whose readings have none', () => {
  const readings = [buildReadingAt('2027-05-01T07:00', 128, 79, { pulse: null })];

  expect(describeRecords({ readings }).averages[0].unitAndPulse).toBe('mmHg');
});

it.each([
  [[true, false, null], { value: '1', detail: 'Of 2 readings' }],
  [[null], { value: '–', detail: 'Not recorded' }],
])('counts irregular pulses %j among the readings that record one', (flags, expected) => {
  const readings = flags.map((irregularPulse) =>
    buildReadingAt('2027-05-01T07:00', 128, 79, { irregularPulse }),
  );

  expect(describeRecords({ readings }).extremes[2]).toMatchObject(expected);
});

it('averages salt over the logged dates only', () => {
  const meals = [
    buildMealOn('2027-05-01', 3.1),
    buildMealOn('2027-05-01', 4.2),
    buildMealOn('2027-05-09', 5.5),
  ];

  const { salt } = describeRecords({ meals });

  expect(salt).toMatchObject({
    value: '6.4 g',
    detail: 'Average of 2 days · 1 over target',
  });
});

it('averages steps over the recorded dates only', () => {
  const stepDays = [
    buildStepDay({ date: '2027-05-01', steps: 8000 }),
    buildStepDay({ date: '2027-05-05', steps: 5701 }),
  ];

  expect(describeRecords({ stepDays }).steps).toMatchObject({
    value: '6,851',
    detail: 'Average of 2 days',
  });
});

it.each([
  [71.4, 'Down 0.9 kg since May 2'],
  [73, 'Up 0.7 kg since May 2'],
  [72.32, 'Same as on May 2'],
])('describes a weight that goes from 72.3 to %d kg', (kg, expected) => {
  const weightEntries = [
    buildWeightEntry({ measuredAt: '2027-05-02T07:00:00.000Z', kg: 72.3 }),
    buildWeightEntry({ measuredAt: '2027-05-12T07:00:00.000Z', kg }),
  ];

  expect(describeRecords({ weightEntries }).weight.detail).toBe(`Weighed on 2 days · ${expected}`);
});

it('lists a dose change on its date, with both regimens', () => {
  const medications = [buildMedication({ name: 'Amlodipine' })];
  const schedules = [
    buildSchedule({ effectiveDate: '2027-05-01', dose: 5, unit: 'mg' }),
    buildSchedule({
      effectiveDate: '2027-05-11',
      dose: 10,
      unit: 'mg',
      timings: ['morning', 'evening'],
    }),
  ];

  const { medicationChanges } = describeRecords({ medications, schedules });

  expect(medicationChanges).toEqual([
    { marker: '1', date: 'May 1', descriptions: ['Started Amlodipine'] },
    {
      marker: '2',
      date: 'May 11',
      descriptions: [
        'Changed Amlodipine from 5 mg daily (Morning) to 10 mg, 2 times a day (Morning, Evening)',
      ],
    },
  ]);
});

it('states adherence with its taken, skipped and missed doses', () => {
  const schedules = [buildSchedule({ effectiveDate: '2027-05-12' })];
  const logs = [
    buildDoseLog({ date: '2027-05-12' }),
    buildDoseLog({ date: '2027-05-13', state: 'skipped' }),
  ];

  const { adherence } = describeRecords({ medications: [buildMedication()], schedules, logs });

  expect(adherence).toMatchObject({ value: '33%', detail: '1 of 3 taken · 1 skipped · 1 missed' });
});

it('counts as-needed doses without an adherence', () => {
  const schedules = [buildSchedule({ frequency: 'asNeeded', timings: ['asNeeded'] })];
  const logs = [buildDoseLog({ date: '2027-05-03', timing: 'asNeeded' })];

  const { medications } = describeRecords({ medications: [buildMedication()], schedules, logs });

  expect(medications).toMatchObject([
    { value: '–', detail: '1 tablet as needed · 1 as-needed dose' },
  ]);
});

it('shows a dash for adherence when no dose was due', () => {
  expect(describeRecords({}).adherence).toMatchObject({
    value: '–',
    detail: 'No doses due in this period',
  });
});

it.each(['salt', 'weight', 'steps'])('says that the %s section has no records', (section) => {
  expect(describeRecords({})[section]).toMatchObject({
    value: '–',
    detail: 'No records in this period',
  });
});
