import { z } from '@hono/zod-openapi';
import { createTextSchema, LocalDateSchema, PastInstantSchema } from './common.schema.js';
import { DiastolicSchema, SystolicSchema, WeightKgSchema } from './measurement.schema.js';

export const ProfileDataSchema = z
  .object({
    name: createTextSchema(100),
    birthDate: LocalDateSchema,
    sex: z.enum(['female', 'male', 'other']).openapi('Sex'),
    heightCm: z.number().min(100).max(250),
    weightKg: WeightKgSchema,
    activityLevel: z.enum(['low', 'moderate', 'high']).openapi('ActivityLevel'),
    saltTargetG: z.number().min(1).max(20),
    targetSystolic: SystolicSchema.nullable(),
    targetDiastolic: DiastolicSchema.nullable(),
    disclaimerAcceptedAt: PastInstantSchema,
    healthLinked: z.boolean(),
    createdAt: PastInstantSchema,
  })
  .refine((profile) => profile.targetSystolic !== null || profile.targetDiastolic === null, {
    path: ['targetSystolic'],
    error: 'is required when targetDiastolic is set',
  })
  .refine((profile) => profile.targetDiastolic !== null || profile.targetSystolic === null, {
    path: ['targetDiastolic'],
    error: 'is required when targetSystolic is set',
  })
  .refine(
    ({ targetSystolic, targetDiastolic }) =>
      targetSystolic === null || targetDiastolic === null || targetSystolic > targetDiastolic,
    { path: ['targetSystolic'], error: 'must exceed targetDiastolic' },
  )
  .openapi('ProfileData');
