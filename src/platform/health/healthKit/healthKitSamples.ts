import type {
  CorrelationSampleTyped,
  QuantitySampleTyped,
  QuantityTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import type { HealthSample, PressureSample, WeightSample } from '@/domain/health/samples';
import { getTimeZoneOffsetMinutes } from './timeZoneOffset';

type BodyMassSample = QuantitySampleTyped<'HKQuantityTypeIdentifierBodyMass'>;

/** A correlation query takes no unit; it answers in the one that the user chose in Health. */
const MMHG_PER_UNIT: Record<string, number> = { mmHg: 1, kPa: 7.50062 };

function convertSample(sample: CorrelationSampleTyped | BodyMassSample): HealthSample {
  const { uuid, startDate, sourceRevision, metadata } = sample;
  return {
    externalId: uuid,
    measuredAt: startDate,
    utcOffsetMinutes: metadata.HKTimeZone
      ? getTimeZoneOffsetMinutes(metadata.HKTimeZone, startDate)
      : null,
    sourceId: sourceRevision.source.bundleIdentifier,
    sourceName: sourceRevision.source.name,
  };
}

/** Returns NaN for a missing quantity or an unknown unit, so that the import skips the sample. */
function getMmHg({ objects }: CorrelationSampleTyped, identifier: QuantityTypeIdentifier): number {
  const sample = objects
    .filter((object) => 'quantityType' in object)
    .find(({ quantityType }) => quantityType === identifier);
  return sample ? sample.quantity * (MMHG_PER_UNIT[sample.unit] ?? NaN) : NaN;
}

export function convertPressureCorrelation(correlation: CorrelationSampleTyped): PressureSample {
  return {
    ...convertSample(correlation),
    systolic: getMmHg(correlation, 'HKQuantityTypeIdentifierBloodPressureSystolic'),
    diastolic: getMmHg(correlation, 'HKQuantityTypeIdentifierBloodPressureDiastolic'),
    arm: null,
  };
}

/** `sample` must have been queried in kilograms. */
export function convertBodyMassSample(sample: BodyMassSample): WeightSample {
  return { ...convertSample(sample), kg: sample.quantity };
}
