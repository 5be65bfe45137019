export const INSTANT = '2025-03-01T08:00:00.000Z';
export const LATER_INSTANT = '2025-03-02T08:00:00.000Z';

export const DISH = {
  id: 'dish',
  name: 'Ramen',
  portion: '1 bowl',
  portionScale: 1.5,
  grams: 520,
  saltG: 3.4,
  potassiumMg: 460,
  energyKcal: 497,
  proteinG: 22,
  fatG: 17,
  carbG: null,
  source: 'foodTable',
  foodName: 'Ramen bowl',
  edited: true,
  clamped: false,
};

const MEASUREMENT = {
  measuredAt: INSTANT,
  utcOffsetMinutes: -210,
  source: 'health',
  sourceName: 'Home monitor',
  externalId: 'sample',
  hidden: true,
};
const DOSE = { medicationId: 'medication', utcOffsetMinutes: 60, dose: 0.5, unit: 'tablet' };

const DEFAULT_DATA = {
  profile: {
    name: 'Test Patient',
    birthDate: '1958-02-28',
    sex: 'female',
    heightCm: 162.5,
    weightKg: 71.4,
    activityLevel: 'moderate',
    saltTargetG: 5.5,
    targetSystolic: 130,
    targetDiastolic: 80,
    disclaimerAcceptedAt: INSTANT,
    healthLinked: true,
    createdAt: LATER_INSTANT,
  },
  bpReading: {
    ...MEASUREMENT,
    systolic: 132,
    diastolic: 84,
    pulse: 70,
    irregularPulse: false,
    arm: 'left',
    note: 'After coffee',
  },
  meal: { eatenAt: INSTANT, utcOffsetMinutes: 60, slot: 'lunch', hasPhoto: true, dishes: [DISH] },
  weightEntry: { ...MEASUREMENT, kg: 71.4 },
  stepDay: { date: '2025-03-01', steps: 8000, source: 'health' },
  medication: { name: 'Amlodipine 5 mg', brandName: 'Norvasc', drugCode: '212549' },
  medicationSchedule: {
    ...DOSE,
    effectiveDate: '2025-03-01',
    startDate: '2025-02-20',
    savedAt: INSTANT,
    stopped: false,
    frequency: 'daily',
    timings: ['bedtime', 'morning'],
    reminderTimes: { morning: '08:00', bedtime: '22:30' },
  },
  doseLog: {
    ...DOSE,
    date: '2025-03-01',
    timing: 'morning',
    reminderTime: '09:00',
    scheduledFor: INSTANT,
    state: 'taken',
    loggedAt: LATER_INSTANT,
  },
};

const DEFAULT_IDS = {
  profile: 'profile',
  bpReading: 'reading',
  meal: 'meal',
  weightEntry: 'weight',
  stepDay: '2025-03-01',
  medication: 'medication',
  medicationSchedule: 'medication_2025-03-01',
  doseLog: 'medication_2025-03-01_morning',
};

/** Builds a valid change. Overrides other than `id` and `updatedAt` apply to its data. */
export function buildChange(
  type: keyof typeof DEFAULT_DATA,
  overrides: Record<string, unknown> = {},
) {
  const { id = DEFAULT_IDS[type], updatedAt = INSTANT, ...data } = overrides;
  return { type, id, updatedAt, data: { ...DEFAULT_DATA[type], ...data } };
}

export function buildTombstone(type: keyof typeof DEFAULT_DATA, updatedAt = LATER_INSTANT) {
  return { type, id: DEFAULT_IDS[type], updatedAt, data: null };
}

export function buildReadings(count: number, idPrefix = 'reading') {
  return Array.from({ length: count }, (_, index) =>
    buildChange('bpReading', { id: `${idPrefix}-${index}` }),
  );
}
