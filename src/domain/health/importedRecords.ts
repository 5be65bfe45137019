import { millisecondsInHour } from 'date-fns/constants';
import { round } from 'es-toolkit/math';
import { zBpReadingData, zChange, zStepDayData, zWeightEntryData } from '@/api/generated/zod.gen';
import { getMaxLength } from '../limits';
import { getRangeEndingOn, shiftDate, type DateRange, type LocalDate } from '../localDate';
import { getUtcOffsetMinutes } from '../localTime';
import type { BpReading, StepDay, WeightEntry } from '../records';
import { normalizeText } from '../text';
import type { HealthSample, PressureSample, StepTotal, WeightSample } from './samples';

/** A monitor has its own clock, which drifts and misses DST changes. */
const MAX_CLOCK_SKEW_MS = 12 * millisecondsInHour;
const MAX_SOURCE_NAME_LENGTH = getMaxLength(zBpReadingData.shape.sourceName.unwrap());
const STEP_HISTORY_DAY_COUNT = 365;
/** A watch can deliver its steps days late. */
const STEP_OVERLAP_DAY_COUNT = 14;

const idSchema = zChange.options[0].shape.id;
const readingSchema = zBpReadingData
  .extend({ id: idSchema })
  .refine(({ systolic, diastolic }) => systolic > diastolic);
const weightEntrySchema = zWeightEntryData.extend({ id: idSchema });

type ImportedFields = Omit<WeightEntry, 'kg'>;

/** The id is a natural key, so two phones that import one sample write one record. */
export function getImportedRecordId(externalId: string): string {
  return `health_${externalId}`;
}

function hasPlausibleTime({ measuredAt }: HealthSample, now: Date): boolean {
  return measuredAt.getTime() > 0 && measuredAt.getTime() <= now.getTime() + MAX_CLOCK_SKEW_MS;
}

function buildImportedFields(
  sample: HealthSample,
  stored: BpReading | WeightEntry | null,
): ImportedFields {
  const measuredAt = sample.measuredAt.toISOString();
  // Reading a sample again in another time zone must not move it.
  const storedOffset = stored?.measuredAt === measuredAt ? stored.utcOffsetMinutes : null;
  return {
    id: getImportedRecordId(sample.externalId),
    measuredAt,
    utcOffsetMinutes:
      sample.utcOffsetMinutes ?? storedOffset ?? getUtcOffsetMinutes(sample.measuredAt),
    source: 'health',
    sourceName: normalizeText(sample.sourceName.slice(0, MAX_SOURCE_NAME_LENGTH)) || null,
    externalId: sample.externalId,
    hidden: stored?.hidden ?? false,
  };
}

/** `stored` is the record from an earlier import of `sample`. Returns null for an invalid sample. */
export function buildImportedReading(
  sample: PressureSample,
  stored: BpReading | null,
  now: Date,
): BpReading | null {
  if (!hasPlausibleTime(sample, now)) return null;
  const reading: BpReading = {
    ...buildImportedFields(sample, stored),
    systolic: Math.round(sample.systolic),
    diastolic: Math.round(sample.diastolic),
    pulse: stored?.pulse ?? null,
    irregularPulse: null,
    arm: sample.arm,
    note: null,
  };
  return readingSchema.safeParse(reading).success ? reading : null;
}

/** `stored` is the record from an earlier import of `sample`. Returns null for an invalid sample. */
export function buildImportedWeightEntry(
  sample: WeightSample,
  stored: WeightEntry | null,
  now: Date,
): WeightEntry | null {
  if (!hasPlausibleTime(sample, now)) return null;
  const entry: WeightEntry = { ...buildImportedFields(sample, stored), kg: round(sample.kg, 1) };
  return weightEntrySchema.safeParse(entry).success ? entry : null;
}

/** Returns null for a total that is out of range. */
export function buildImportedStepDay({ date, steps }: StepTotal): StepDay | null {
  const stepDay: StepDay = { id: date, date, steps: Math.round(steps), source: 'health' };
  return zStepDayData.safeParse(stepDay).success ? stepDay : null;
}

/** Returns the dates whose steps to read. `lastImportDate` is null for a first import. */
export function getStepImportRange(lastImportDate: LocalDate | null, today: LocalDate): DateRange {
  const history = getRangeEndingOn(today, STEP_HISTORY_DAY_COUNT);
  if (lastImportDate === null || lastImportDate > today) return history;
  const start = shiftDate(lastImportDate, -STEP_OVERLAP_DAY_COUNT);
  return start > history.start ? { start, end: today } : history;
}
