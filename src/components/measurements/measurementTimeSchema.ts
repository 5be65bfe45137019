import { zBpReadingData } from '@/api/generated/zod.gen';
import { i18n } from '@/i18n';

/** The value of a `MeasurementTimeField`. Null stands for the time of saving. */
export const measurementTimeSchema = zBpReadingData
  .pick({ measuredAt: true, utcOffsetMinutes: true })
  .refine(
    ({ measuredAt }) => Date.parse(measuredAt) <= Date.now(),
    i18n.t('bloodPressure.measurement.futureTime'),
  )
  .nullable();
