import { daysInWeek } from 'date-fns/constants';
import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { computeAdherence, type Adherence } from './adherence';
import { computePeriodAverages, getReadingPeriod, type PeriodAverages } from './bloodPressure';
import { hasValues, type Chart } from './chart';
import { summarizeDays, type DailyRecords, type DaySummary } from './daySummaries';
import type { MedicationRecords } from './doses';
import { buildCharts } from './graphs';
import {
  countDaysBetween,
  isDateInRange,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './localDate';
import type { BpReading, Profile, WeightEntry } from './records';
import { summarizeMedications, type MedicationSummary } from './reportMedications';

export const MAX_REPORT_DAY_COUNT = 90;

export type ReportRangeError = 'reversed' | 'tooLong';

export interface ReportInput extends DailyRecords, MedicationRecords {
  range: DateRange;
  now: Date;
  profile: Profile;
  /** The last visible entry up to the end of `range`. It can be older than `range`. */
  latestWeightEntry: WeightEntry | null;
}

export interface ReportDay extends DaySummary {
  adherence: Adherence;
}

interface PressureSummary {
  averages: PeriodAverages;
  /** Null when the whole period is 7 days or fewer. */
  lastWeekAverages: PeriodAverages | null;
  readingCount: number;
  /** By systolic pressure, then by diastolic. */
  highestReading: BpReading | null;
  lowestReading: BpReading | null;
  irregularCount: number;
  /** The number of readings that say whether the pulse was irregular. Imported ones do not. */
  rhythmCheckCount: number;
}

export interface Report extends PressureSummary, MedicationSummary {
  range: DateRange;
  createdOn: LocalDate;
  profile: Profile;
  weightKg: number;
  hiddenReadingCount: number;
  charts: Record<'pressureAndPulse' | 'salt' | 'weight' | 'steps', Chart>;
  days: ReportDay[];
}

export function countDates({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

export function validateReportRange(range: DateRange): ReportRangeError | null {
  if (range.start > range.end) return 'reversed';
  return countDates(range) > MAX_REPORT_DAY_COUNT ? 'tooLong' : null;
}

function summarizePressure(days: DaySummary[]): PressureSummary {
  const readings = days.flatMap((day) => day.readings);
  const lastWeekReadings = days.slice(-daysInWeek).flatMap((day) => day.readings);
  const ascendingReadings = sortBy(readings, ['systolic', 'diastolic']);
  return {
    averages: computePeriodAverages(readings),
    lastWeekAverages: days.length > daysInWeek ? computePeriodAverages(lastWeekReadings) : null,
    readingCount: readings.length,
    highestReading: ascendingReadings.at(-1) ?? null,
    lowestReading: ascendingReadings.at(0) ?? null,
    irregularCount: readings.filter((reading) => reading.irregularPulse).length,
    rhythmCheckCount: readings.filter((reading) => reading.irregularPulse !== null).length,
  };
}

function buildReportCharts(
  days: DaySummary[],
  profile: Profile,
  markedDates: LocalDate[],
): Report['charts'] {
  const { pressure, pulse, salt, weight, steps } = buildCharts(days, profile, 'all');
  const panels: Chart['panels'] = [...pressure.panels, ...pulse.panels.filter(hasValues)];
  return { pressureAndPulse: { dates: pressure.dates, panels, markedDates }, salt, weight, steps };
}

function addDailyAdherence(days: DaySummary[], input: ReportInput): ReportDay[] {
  const { medications, schedules, now } = input;
  const logsByDate = groupBy(input.logs, (log) => log.date);
  return days.map((day) => {
    const records = { medications, schedules, logs: logsByDate[day.date] ?? [] };
    const { overall } = computeAdherence({ start: day.date, end: day.date }, records, now);
    return { ...day, adherence: overall };
  });
}

/** Computes every figure of the report, for the screen and the PDF alike. */
export function buildReport(input: ReportInput): Report {
  const { range, now, profile } = input;
  const days = summarizeDays(input, range);
  const medicationSummary = summarizeMedications(input, range, now);
  const changeDates = uniq(medicationSummary.medicationChanges.map((change) => change.date));
  const hiddenReadings = input.readings.filter(
    (reading) => reading.hidden && isDateInRange(getReadingPeriod(reading).date, range),
  );
  return {
    range,
    createdOn: toLocalDate(now),
    profile,
    weightKg: input.latestWeightEntry?.kg ?? profile.weightKg,
    ...summarizePressure(days),
    ...medicationSummary,
    hiddenReadingCount: hiddenReadings.length,
    charts: buildReportCharts(days, profile, changeDates),
    days: addDailyAdherence(days, input),
  };
}
