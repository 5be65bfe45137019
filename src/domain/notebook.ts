import { daysInWeek } from 'date-fns/constants';
import {
  getPeriodAt,
  getReadingPeriod,
  type DatedPeriod,
  type DayPeriod,
  type PeriodAverages,
} from './bloodPressure';
import { selectCountedReadings } from './countedReadings';
import {
  countDaysBetween,
  getRangeEndingOn,
  isDateInRange,
  parseLocalDate,
  shiftDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from './localDate';
import { toClockTime, toInstant, type ClockTime } from './localTime';
import type { EntryTarget } from './measurementTime';
import type { BpReading } from './records';

/** The periods that have a column in the notebook. */
export type ColumnPeriod = keyof PeriodAverages;

export const COLUMN_PERIODS: readonly ColumnPeriod[] = ['morning', 'evening'];
export const DAY_PERIODS: readonly DayPeriod[] = ['morning', 'daytime', 'evening'];

const DEFAULT_TIMES: Record<ColumnPeriod, ClockTime> = { morning: '07:00', evening: '21:00' };

type ReadingStatus = 'counted' | 'hidden' | 'duplicate';

export interface NotebookEntry extends DatedPeriod {
  reading: BpReading;
  status: ReadingStatus;
}

/** Adds a day at each end: an evening and a pair of duplicates can both cross midnight. */
export function padRange({ start, end }: DateRange): DateRange {
  return { start: shiftDate(start, -1), end: shiftDate(end, 1) };
}

/** Returns every reading that belongs to a date of `range`. `readings` cover `padRange(range)`. */
export function buildNotebookEntries(
  readings: readonly BpReading[],
  range: DateRange,
): NotebookEntry[] {
  const countedReadings = new Set(selectCountedReadings(readings));

  function getStatus(reading: BpReading): ReadingStatus {
    if (reading.hidden) return 'hidden';
    return countedReadings.has(reading) ? 'counted' : 'duplicate';
  }

  return readings
    .map((reading) => ({ reading, status: getStatus(reading), ...getReadingPeriod(reading) }))
    .filter(({ date }) => isDateInRange(date, range));
}

export function listCountedReadings(entries: readonly NotebookEntry[]): BpReading[] {
  return entries.filter(({ status }) => status === 'counted').map(({ reading }) => reading);
}

/** `firstWeekdayIndex` is from 0 for Sunday to 6 for Saturday. */
export function getWeekEnd(date: LocalDate, firstWeekdayIndex: number): LocalDate {
  const dayIndex = (parseLocalDate(date).getDay() - firstWeekdayIndex + daysInWeek) % daysInWeek;
  return shiftDate(date, daysInWeek - 1 - dayIndex);
}

/** Weeks are numbered backwards: the one that ends on `lastWeekEnd` has index 0. */
export function getWeekIndex(date: LocalDate, lastWeekEnd: LocalDate): number {
  return Math.floor(countDaysBetween(date, lastWeekEnd) / daysInWeek);
}

export function getWeekRange(weekIndex: number, lastWeekEnd: LocalDate): DateRange {
  return getRangeEndingOn(shiftDate(lastWeekEnd, -weekIndex * daysInWeek), daysInWeek);
}

function getCurrentPeriod(now: Date): DatedPeriod {
  return getPeriodAt({ date: toLocalDate(now), time: toClockTime(now) });
}

/** Returns where a cell's Add button opens the form, or null when the period has not begun. */
export function getCellTarget(
  date: LocalDate,
  period: ColumnPeriod,
  now: Date,
): EntryTarget | null {
  const current = getCurrentPeriod(now);
  if (current.date === date && current.period === period) return { date: toLocalDate(now) };
  const target = { date, time: DEFAULT_TIMES[period] };
  return toInstant(target) < now ? target : null;
}

/** Between midnight and 04:00, the current time of day on `date` would count to the day before. */
export function getDayTarget(date: LocalDate, now: Date): EntryTarget {
  const isAfterMidnight = getCurrentPeriod(now).date !== toLocalDate(now);
  const eveningTarget = isAfterMidnight ? getCellTarget(date, 'evening', now) : null;
  return eveningTarget ?? { date };
}
