import type { Drug } from '@/api/generated/types.gen';
import type { PlanInput } from '@/domain/notificationPlan';
import type { MedicationSchedule } from '@/domain/records';
import { buildMedication, buildSchedule } from './builders';

/** Builds a medication with one schedule for each key, which is both its id and its name. */
export function buildPrescriptions(schedulesByName: Record<string, Partial<MedicationSchedule>>) {
  const entries = Object.entries(schedulesByName);
  return {
    medications: entries.map(([name]) => buildMedication({ id: name, name })),
    schedules: entries.map(([name, overrides]) =>
      buildSchedule({ medicationId: name, ...overrides }),
    ),
    logs: [],
  };
}

/** Returns the schedule fields for a dose at each of `reminderTimes`. */
export function buildTimings(reminderTimes: MedicationSchedule['reminderTimes']) {
  return { timings: Object.keys(reminderTimes) as MedicationSchedule['timings'], reminderTimes };
}

export function buildDrug(overrides: Partial<Drug> = {}): Drug {
  return {
    code: '212549',
    brandName: 'Norvasc',
    genericName: 'Amlodipine',
    strength: '5 mg',
    form: 'Oral tablet',
    updatedAt: '2026-11-01T00:00:00.000Z',
    ...overrides,
  };
}

/** By default, there is nothing to remind of. */
export function buildPlanInput(overrides: Partial<PlanInput>): PlanInput {
  return {
    ...buildPrescriptions({}),
    snoozes: {},
    readings: [],
    measurementReminders: buildMeasurementReminders(false),
    ...overrides,
  };
}

export function buildMeasurementReminders(isEnabled: boolean) {
  return { morning: { isEnabled, time: '07:00' }, evening: { isEnabled, time: '21:00' } };
}
