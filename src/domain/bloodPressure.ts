import { millisecondsInHour } from 'date-fns/constants';
import { groupBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { zBpReadingData } from '@/api/generated/zod.gen';
import { selectCountedReadings } from './countedReadings';
import { getNumberRange, type NumberRange } from './limits';
import { shiftDate, type LocalDate } from './localDate';
import type { LocalDateTime } from './localTime';
import { getMeasurementDateTime, type MeasurementTime } from './measurementTime';
import type { BpReading } from './records';
import { computeMean } from './statistics';

export const MORNING_START = '04:00';
export const MORNING_END = '11:00';
export const EVENING_START = '17:00';
const VERY_HIGH_SYSTOLIC = 180;
const VERY_HIGH_DIASTOLIC = 120;
const CURRENT_READING_MAX_AGE_MS = millisecondsInHour;

export type DayPeriod = 'morning' | 'daytime' | 'evening';

export interface PressureValues {
  systolic: number;
  diastolic: number;
  pulse: number | null;
}

export interface PeriodAverage extends PressureValues {
  readingCount: number;
  dayCount: number;
}

export interface PeriodAverages {
  morning: PeriodAverage | null;
  evening: PeriodAverage | null;
}

export interface DatedPeriod {
  date: LocalDate;
  period: DayPeriod;
}

export type PressureField = keyof PressureValues;

/** In the order in which a monitor shows them. */
export const PRESSURE_FIELDS: readonly PressureField[] = ['systolic', 'diastolic', 'pulse'];

export const PRESSURE_RANGES: Record<PressureField, NumberRange> = {
  systolic: getNumberRange(zBpReadingData.shape.systolic),
  diastolic: getNumberRange(zBpReadingData.shape.diastolic),
  pulse: getNumberRange(zBpReadingData.shape.pulse.unwrap()),
};

export function isValidFieldValue(field: PressureField, value: number | null): boolean {
  return zBpReadingData.shape[field].safeParse(value).success;
}

export function isValidPressure(values: PressureValues): boolean {
  return (
    values.systolic > values.diastolic &&
    PRESSURE_FIELDS.every((field) => isValidFieldValue(field, values[field]))
  );
}

/** The message says what to do now, so it applies only to a current reading. A null `time` is now. */
export function needsVeryHighMessage(
  { systolic, diastolic }: PressureValues,
  time: MeasurementTime | null,
  now: Date,
): boolean {
  const ageMs = time ? now.getTime() - Date.parse(time.measuredAt) : 0;
  const isVeryHigh = systolic >= VERY_HIGH_SYSTOLIC || diastolic >= VERY_HIGH_DIASTOLIC;
  return isVeryHigh && ageMs <= CURRENT_READING_MAX_AGE_MS;
}

/** An evening lasts until 03:59 and counts to the date on which it began. */
export function getPeriodAt({ date, time }: LocalDateTime): DatedPeriod {
  if (time < MORNING_START) return { date: shiftDate(date, -1), period: 'evening' };
  if (time <= MORNING_END) return { date, period: 'morning' };
  return { date, period: time < EVENING_START ? 'daytime' : 'evening' };
}

export function getReadingPeriod(reading: BpReading): DatedPeriod {
  return getPeriodAt(getMeasurementDateTime(reading));
}

/** Returns unrounded means. `values` must not be empty. */
export function computeMeanPressure(values: readonly PressureValues[]): PressureValues {
  return {
    systolic: meanBy(values, ({ systolic }) => systolic),
    diastolic: meanBy(values, ({ diastolic }) => diastolic),
    pulse: computeMean(values.map(({ pulse }) => pulse)),
  };
}

function computePeriodAverage(readings: BpReading[], period: DayPeriod): PeriodAverage | null {
  const periodReadings = readings.filter((reading) => getReadingPeriod(reading).period === period);
  if (periodReadings.length === 0) return null;

  const readingsByDate = groupBy(periodReadings, (reading) => getReadingPeriod(reading).date);
  const dailyMeans = Object.values(readingsByDate).map(computeMeanPressure);
  const { systolic, diastolic, pulse } = computeMeanPressure(dailyMeans);
  return {
    systolic: Math.round(systolic),
    diastolic: Math.round(diastolic),
    pulse: pulse === null ? null : Math.round(pulse),
    readingCount: periodReadings.length,
    dayCount: dailyMeans.length,
  };
}

/** Averages each date's period first, then the dates, and rounds once at the end. */
export function computePeriodAverages(readings: readonly BpReading[]): PeriodAverages {
  const countedReadings = selectCountedReadings(readings);
  return {
    morning: computePeriodAverage(countedReadings, 'morning'),
    evening: computePeriodAverage(countedReadings, 'evening'),
  };
}
