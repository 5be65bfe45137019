import { getRegimen } from '@/domain/schedules';
import { buildMedication, buildSchedule } from '@test/support/builders';
import {
  createEditInput,
  createNewInput,
  createRestartInput,
  medicationFormSchema,
  type MedicationFormInput,
} from './medicationForm';

const medication = buildMedication();

function parseInput(overrides: Partial<MedicationFormInput>) {
  return medicationFormSchema.safeParse({
    ...createEditInput({ medication, schedule: buildSchedule() }),
    ...overrides,
  });
}

it.each(['0.5', '0,5', '.5', '1/2', '½'])('reads the dose "%s" as a half', (dose) => {
  expect(parseInput({ dose }).data?.regimen.dose).toBe(0.5);
});

it.each(['1 1/2', '1½'])('reads the dose "%s" as one and a half', (dose) => {
  expect(parseInput({ dose }).data?.regimen.dose).toBe(1.5);
});

it.each([
  ['tablet', false],
  ['mg', true],
])('for a dose of 50 with the unit %s, success is %s', (unit, expected) => {
  expect(parseInput({ dose: '50', unit }).success).toBe(expected);
});

it.each<[keyof MedicationFormInput, unknown]>([
  ['dose', ''],
  ['dose', '0'],
  ['dose', '1.2.3'],
  ['dose', '11/2'],
  ['name', ' '],
  ['name', 'a'.repeat(201)],
  ['unit', ''],
  ['timings', []],
])('refuses the %s %j', (field, value) => {
  expect(parseInput({ [field]: value }).error?.issues).toMatchObject([{ path: [field] }]);
});

it('reports missing timings together with a missing dose', () => {
  const { error } = parseInput({ dose: '', timings: [] });

  expect(error?.issues).toMatchObject([{ path: ['dose'] }, { path: ['timings'] }]);
});

it('drops the other timings of an as-needed medication', () => {
  const { data } = parseInput({ frequency: 'asNeeded', timings: ['morning'] });

  expect([data?.regimen.timings, data?.regimen.reminderTimes]).toEqual([['asNeeded'], {}]);
});

it('returns the same regimen when nothing is edited', () => {
  const schedule = buildSchedule({ dose: 0.0625, unit: 'mg' });

  const { regimen } = medicationFormSchema.parse(createEditInput({ medication, schedule }));

  expect(regimen).toStrictEqual(getRegimen(schedule));
});

it('suggests the reminder time of another medication', () => {
  const other = { medication, schedule: buildSchedule({ reminderTimes: { morning: '06:45' } }) };

  const input = createNewInput({ medication, unit: 'tablet' }, [other], '2027-01-09');

  expect(input.reminderTimes.morning).toBe('06:45');
});

it.each([
  ['2027-01-08', '2026-12-01'],
  ['2027-01-09', '2027-01-09'],
])('after a stop on 2027-01-08, a restart on %s counts from %s', (today, expectedStartDate) => {
  const schedule = buildSchedule({
    stopped: true,
    effectiveDate: '2027-01-08',
    startDate: '2026-12-01',
  });

  expect(createRestartInput({ medication, schedule }, today).startDate).toBe(expectedStartDate);
});
