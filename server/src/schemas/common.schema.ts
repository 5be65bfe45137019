import { z } from '@hono/zod-openapi';

const MIN_DATE = '1900-01-01';
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

/** PostgreSQL cannot store NUL or a lone surrogate, although both are valid in JSON. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL or a lone surrogate',
    );
}

export const RecordIdSchema = z
  .string()
  .regex(/^[\w.:-]{1,128}$/)
  .openapi({ description: 'Assigned by the client: a UUID or a natural key.' });

export const LocalDateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE, `must not be before ${MIN_DATE}`);

export const ClockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
  .openapi({ description: 'Local wall-clock time as HH:mm.', example: '08:00' });

export const InstantSchema = z.iso
  .datetime({ offset: true })
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'must have a UTC offset of at most 14 hours')
  .max(35)
  .refine(
    (instant) => Date.parse(instant) >= Date.parse(MIN_DATE),
    `must not be before ${MIN_DATE}`,
  )
  .openapi({ type: 'string', format: 'date-time' });

export const PastInstantSchema = InstantSchema.refine(
  (instant) => Date.parse(instant) <= Date.now() + MAX_CLOCK_SKEW_MS,
  'must not be more than 24 hours after the server time',
).openapi({ type: 'string', format: 'date-time' });

export const UtcOffsetMinutesSchema = z
  .int()
  .min(-840)
  .max(840)
  .openapi({ description: 'Minutes east of UTC where the record was made.', example: 60 });
