import { groupBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { selectCountedReadings } from './countedReadings';
import { shiftDate, type LocalDate } from './localDate';
import { getRecordedDateTime } from './localTime';
import type { BpReading } from './records';
import { computeMean } from './statistics';

const MORNING_START = '04:00';
const MORNING_END = '11:00';
const EVENING_START = '17:00';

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

/** An evening lasts until 03:59 and counts to the date on which it began. */
export function getReadingPeriod(reading: BpReading): { date: LocalDate; period: DayPeriod } {
  const { date, time } = getRecordedDateTime(reading.measuredAt, reading.utcOffsetMinutes);
  if (time < MORNING_START) return { date: shiftDate(date, -1), period: 'evening' };
  if (time <= MORNING_END) return { date, period: 'morning' };
  return { date, period: time < EVENING_START ? 'daytime' : 'evening' };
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
