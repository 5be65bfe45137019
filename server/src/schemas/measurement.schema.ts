import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  LocalDateSchema,
  PastInstantSchema,
  UtcOffsetMinutesSchema,
} from './common.schema.js';

export const SystolicSchema = z.int().min(60).max(260);
export const DiastolicSchema = z.int().min(30).max(160);
export const WeightKgSchema = z.number().min(25).max(350);

const importFields = {
  sourceName: createTextSchema(200).nullable(),
  externalId: createTextSchema(100).nullable(),
  hidden: z.boolean(),
};

export const BpReadingDataSchema = z
  .object({
    measuredAt: PastInstantSchema,
    utcOffsetMinutes: UtcOffsetMinutesSchema,
    systolic: SystolicSchema,
    diastolic: DiastolicSchema,
    pulse: z.int().min(30).max(220).nullable(),
    irregularPulse: z.boolean().nullable(),
    arm: z.union([z.enum(['left', 'right']).openapi('Arm'), z.null()]),
    note: createTextSchema(500).nullable(),
    source: z.enum(['manual', 'voice', 'health']),
    ...importFields,
  })
  .refine((reading) => reading.systolic > reading.diastolic, {
    path: ['systolic'],
    error: 'must exceed diastolic',
  })
  .openapi('BpReadingData');

export const WeightEntryDataSchema = z
  .object({
    measuredAt: PastInstantSchema,
    utcOffsetMinutes: UtcOffsetMinutesSchema,
    kg: WeightKgSchema,
    source: z.enum(['manual', 'health']),
    ...importFields,
  })
  .openapi('WeightEntryData');

export const StepDayDataSchema = z
  .object({
    date: LocalDateSchema,
    steps: z.int().min(0).max(300_000),
    source: z.enum(['health']),
  })
  .openapi('StepDayData');
