import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `yyyy-MM-dd`. Such strings compare in date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** Returns the date of `instant` in the phone's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the phone's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T00:00:00`);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns the number of days from `start` to `end`: 0 when they are equal. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

export function getRangeEndingOn(end: LocalDate, dayCount: number): DateRange {
  return { start: shiftDate(end, 1 - dayCount), end };
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns the dates of `range` in ascending order, or none when `start` is after `end`. */
export function listDates({ start, end }: DateRange): LocalDate[] {
  if (start > end) return [];
  return eachDayOfInterval({ start: parseLocalDate(start), end: parseLocalDate(end) }).map(
    toLocalDate,
  );
}
