import type { BpReading } from '@/domain/records';
import type { ReportInput } from '@/domain/report';
import { buildDish, buildMeal, buildProfile, buildReading } from './builders';

/** By default, 1 to 14 May 2027 without records, on the evening of the last date. */
export function buildReportInput(overrides: Partial<ReportInput> = {}): ReportInput {
  return {
    range: { start: '2027-05-01', end: '2027-05-14' },
    now: new Date('2027-05-14T23:30:00Z'),
    profile: buildProfile(),
    readings: [],
    meals: [],
    weightEntries: [],
    latestWeightEntry: null,
    stepDays: [],
    medications: [],
    schedules: [],
    logs: [],
    ...overrides,
  };
}

/** `dateTime` is `yyyy-MM-ddTHH:mm` in UTC. */
export function buildReadingAt(
  dateTime: string,
  systolic: number,
  diastolic: number,
  overrides: Partial<BpReading> = {},
) {
  return buildReading({ measuredAt: `${dateTime}:00.000Z`, systolic, diastolic, ...overrides });
}

export function buildMealOn(date: string, saltG: number) {
  return buildMeal({ eatenAt: `${date}T12:00:00.000Z`, dishes: [buildDish({ saltG })] });
}
