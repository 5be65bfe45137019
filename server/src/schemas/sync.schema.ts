import { z } from '@hono/zod-openapi';
import { PastInstantSchema, RecordIdSchema } from './common.schema.js';
import { ErrorResponseSchema } from './error.schema.js';
import { MealDataSchema } from './meal.schema.js';
import {
  BpReadingDataSchema,
  StepDayDataSchema,
  WeightEntryDataSchema,
} from './measurement.schema.js';
import {
  DoseLogDataSchema,
  MedicationDataSchema,
  MedicationScheduleDataSchema,
} from './medication.schema.js';
import { ProfileDataSchema } from './profile.schema.js';

export const MAX_PUSH_SIZE = 500;

type TypedChangeSchema<Type extends string, Data extends z.ZodType> = z.ZodObject<{
  type: z.ZodLiteral<Type>;
  id: typeof RecordIdSchema;
  updatedAt: typeof PastInstantSchema;
  data: z.ZodUnion<readonly [Data, z.ZodNull]>;
}>;

function createChangeSchema<Type extends string, Data extends z.ZodType>(
  type: Type,
  dataSchema: Data,
): TypedChangeSchema<Type, Data> {
  return z.object({
    type: z.literal(type),
    id: RecordIdSchema,
    updatedAt: PastInstantSchema,
    data: z.union([dataSchema, z.null()]),
  });
}

export const ChangeSchema = z
  .discriminatedUnion('type', [
    createChangeSchema('profile', ProfileDataSchema),
    createChangeSchema('bpReading', BpReadingDataSchema),
    createChangeSchema('meal', MealDataSchema),
    createChangeSchema('weightEntry', WeightEntryDataSchema),
    createChangeSchema('stepDay', StepDayDataSchema),
    createChangeSchema('medication', MedicationDataSchema),
    createChangeSchema('medicationSchedule', MedicationScheduleDataSchema),
    createChangeSchema('doseLog', DoseLogDataSchema),
  ])
  .openapi('Change', { description: 'One version of a record. Null data is a deletion.' });

export const RECORD_TYPES = ChangeSchema.options.map((option) => option.shape.type.value);

export const RecordKeySchema = z.object({ type: z.enum(RECORD_TYPES), id: RecordIdSchema });

/** Items are validated one by one in the service, so that one invalid item blocks no other. */
export const PushRequestSchema = z
  .object({
    changes: z
      .array(z.unknown())
      .max(MAX_PUSH_SIZE)
      .openapi({ items: { $ref: '#/components/schemas/Change' } }),
  })
  .openapi('PushRequest');

export const RejectionSchema = z
  .object({
    index: z.int().min(0).max(MAX_PUSH_SIZE).openapi({ description: 'Index in `changes`.' }),
    field: z.string().openapi({ example: 'data.systolic' }),
    message: z.string(),
    stored: z
      .union([ChangeSchema, z.null()])
      .openapi({ description: 'The version that the server holds, if any.' }),
  })
  .openapi('Rejection');

const SyncGenerationSchema = z
  .string()
  .openapi({ description: 'Changes when the database is restored from a backup.' });

export const PushResultSchema = z
  .object({
    syncGeneration: SyncGenerationSchema,
    rejected: z.array(RejectionSchema),
    superseded: z
      .array(ChangeSchema)
      .openapi({ description: 'Stored versions with an equal or later updatedAt.' }),
  })
  .openapi('PushResult');

export const PushErrorSchema = z
  .object({ ...ErrorResponseSchema.shape, ...PushResultSchema.partial().shape })
  .openapi('PushError');

export const PullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).openapi({ type: 'integer', minimum: 0 }),
});

export const PullPageSchema = z
  .object({
    syncGeneration: SyncGenerationSchema,
    changes: z.array(ChangeSchema),
    cursor: z.int().min(0).openapi({ description: 'The `since` value of the next pull.' }),
    latestCursor: z.int().min(0).openapi({ description: 'The cursor after the last page.' }),
    hasMore: z.boolean(),
  })
  .openapi('PullPage');

export type Change = z.infer<typeof ChangeSchema>;
export type RecordType = Change['type'];
export type ChangeOf<Type extends RecordType> = Extract<Change, { type: Type }>;
export type RecordData<Type extends RecordType> = NonNullable<ChangeOf<Type>['data']>;
export type RecordKey = z.infer<typeof RecordKeySchema>;
export type Rejection = z.infer<typeof RejectionSchema>;
export type PushResult = z.infer<typeof PushResultSchema>;
export type PullPage = z.infer<typeof PullPageSchema>;
