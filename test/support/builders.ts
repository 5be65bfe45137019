import { randomUUID } from 'node:crypto';
import type { Dish } from '@/api/generated/types.gen';
import type {
  BpReading,
  DoseLog,
  Meal,
  Medication,
  MedicationSchedule,
  Profile,
  StepDay,
  WeightEntry,
} from '@/domain/records';

const DEFAULT_DATE = '2027-01-08';
const DEFAULT_INSTANT = '2027-01-08T07:00:00.000Z';
const MANUAL_ENTRY = {
  measuredAt: DEFAULT_INSTANT,
  utcOffsetMinutes: 0,
  source: 'manual',
  sourceName: null,
  externalId: null,
  hidden: false,
} as const;

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile',
    name: 'Test Patient',
    birthDate: '1958-06-15',
    sex: 'female',
    heightCm: 162,
    weightKg: 71.4,
    activityLevel: 'moderate',
    saltTargetG: 6,
    targetSystolic: null,
    targetDiastolic: null,
    disclaimerAcceptedAt: DEFAULT_INSTANT,
    healthLinked: false,
    createdAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildReading(overrides: Partial<BpReading> = {}): BpReading {
  return {
    id: randomUUID(),
    ...MANUAL_ENTRY,
    systolic: 132,
    diastolic: 84,
    pulse: 70,
    irregularPulse: false,
    arm: null,
    note: null,
    ...overrides,
  };
}

export function buildWeightEntry(overrides: Partial<WeightEntry> = {}): WeightEntry {
  return { id: randomUUID(), ...MANUAL_ENTRY, kg: 71.4, ...overrides };
}

export function buildStepDay({
  date = DEFAULT_DATE,
  steps = 8000,
}: Partial<StepDay> = {}): StepDay {
  return { id: date, date, steps, source: 'health' };
}

export function buildDish(overrides: Partial<Dish> = {}): Dish {
  return {
    id: randomUUID(),
    name: 'Miso soup',
    portion: null,
    portionScale: 1,
    grams: null,
    saltG: 1.5,
    potassiumMg: null,
    energyKcal: null,
    proteinG: null,
    fatG: null,
    carbG: null,
    source: 'manual',
    foodName: null,
    edited: false,
    clamped: false,
    ...overrides,
  };
}

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    id: randomUUID(),
    eatenAt: DEFAULT_INSTANT,
    utcOffsetMinutes: 0,
    slot: 'breakfast',
    hasPhoto: false,
    dishes: [buildDish()],
    ...overrides,
  };
}

export function buildMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    id: 'medication-1',
    name: 'Amlodipine 5 mg',
    brandName: null,
    drugCode: null,
    ...overrides,
  };
}

/** By default, one tablet daily at 08:00, saved at the start of its effective date. */
export function buildSchedule(overrides: Partial<MedicationSchedule> = {}): MedicationSchedule {
  const { medicationId = 'medication-1', effectiveDate = DEFAULT_DATE } = overrides;
  return {
    id: `${medicationId}_${effectiveDate}`,
    medicationId,
    effectiveDate,
    startDate: effectiveDate,
    savedAt: `${effectiveDate}T00:00:00.000Z`,
    utcOffsetMinutes: 0,
    stopped: false,
    dose: 1,
    unit: 'tablet',
    frequency: 'daily',
    timings: ['morning'],
    reminderTimes: { morning: '08:00' },
    ...overrides,
  };
}

export function buildDoseLog(overrides: Partial<DoseLog> = {}): DoseLog {
  const { medicationId = 'medication-1', date = DEFAULT_DATE, timing = 'morning' } = overrides;
  return {
    id: `${medicationId}_${date}_${timing}`,
    medicationId,
    date,
    timing,
    reminderTime: '08:00',
    scheduledFor: `${date}T08:00:00.000Z`,
    state: 'taken',
    loggedAt: `${date}T08:04:00.000Z`,
    utcOffsetMinutes: 0,
    dose: 1,
    unit: 'tablet',
    ...overrides,
  };
}
