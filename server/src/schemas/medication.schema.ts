import { z } from '@hono/zod-openapi';
import {
  ClockTimeSchema,
  createTextSchema,
  InstantSchema,
  LocalDateSchema,
  PastInstantSchema,
  RecordIdSchema,
  UtcOffsetMinutesSchema,
} from './common.schema.js';

const TimingSchema = z
  .enum(['waking', 'morning', 'noon', 'evening', 'bedtime', 'asNeeded'])
  .openapi('Timing');

const doseFields = {
  dose: z.number().min(0.001).max(100_000),
  unit: createTextSchema(30),
};

export const MedicationDataSchema = z
  .object({
    name: createTextSchema(200),
    brandName: createTextSchema(200).nullable(),
    drugCode: createTextSchema(20).nullable(),
  })
  .openapi('MedicationData');

export const MedicationScheduleDataSchema = z
  .object({
    medicationId: RecordIdSchema,
    effectiveDate: LocalDateSchema.openapi({
      description: 'First local date of this schedule. It applies until the next schedule does.',
    }),
    startDate: LocalDateSchema.openapi({
      description: 'Date of the first dose. Every-other-day and weekly doses count from it.',
    }),
    savedAt: PastInstantSchema,
    utcOffsetMinutes: UtcOffsetMinutesSchema,
    stopped: z.boolean(),
    ...doseFields,
    frequency: z.enum(['daily', 'everyOtherDay', 'weekly', 'asNeeded']).openapi('Frequency'),
    timings: z.array(TimingSchema).min(1).max(5),
    reminderTimes: z
      .object({
        waking: ClockTimeSchema,
        morning: ClockTimeSchema,
        noon: ClockTimeSchema,
        evening: ClockTimeSchema,
        bedtime: ClockTimeSchema,
      })
      .partial()
      .openapi('ReminderTimes'),
  })
  .refine(({ timings }) => new Set(timings).size === timings.length, {
    path: ['timings'],
    error: 'must not repeat a timing',
  })
  .refine(
    ({ frequency, timings }) =>
      frequency === 'asNeeded'
        ? timings.every((timing) => timing === 'asNeeded')
        : !timings.includes('asNeeded'),
    {
      path: ['timings'],
      error: 'must be only asNeeded when frequency is asNeeded, and exclude it otherwise',
    },
  )
  .refine(
    ({ timings, reminderTimes }) =>
      timings.every((timing) => timing === 'asNeeded' || timing in reminderTimes),
    { path: ['reminderTimes'], error: 'must have a time for each scheduled timing' },
  )
  .openapi('MedicationScheduleData');

export const DoseLogDataSchema = z
  .object({
    medicationId: RecordIdSchema,
    date: LocalDateSchema,
    timing: TimingSchema,
    reminderTime: ClockTimeSchema.nullable(),
    scheduledFor: z.union([InstantSchema, z.null()]),
    state: z.enum(['taken', 'skipped', 'missed']),
    loggedAt: z.union([PastInstantSchema, z.null()]),
    utcOffsetMinutes: UtcOffsetMinutesSchema,
    ...doseFields,
  })
  .openapi('DoseLogData', { description: 'A pending dose has no log.' });
