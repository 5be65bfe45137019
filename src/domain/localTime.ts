import { millisecondsInMinute } from 'date-fns/constants';
import { toLocalDate, type LocalDate } from './localDate';

/** A wall-clock time as `HH:mm`. Such strings compare in time order. */
export type ClockTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: ClockTime;
}

/** Returns the offset of the phone's time zone at `instant`, in minutes east of UTC. */
export function getUtcOffsetMinutes(instant: Date): number {
  // Unary minus would give -0 in UTC.
  return 0 - instant.getTimezoneOffset();
}

/** Returns the date and time that the clock showed where a record was made. */
export function getRecordedDateTime(instant: string, utcOffsetMinutes: number): LocalDateTime {
  const text = new Date(
    Date.parse(instant) + utcOffsetMinutes * millisecondsInMinute,
  ).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns the time of `instant` in the phone's time zone. */
export function toClockTime(instant: Date): ClockTime {
  return getRecordedDateTime(instant.toISOString(), getUtcOffsetMinutes(instant)).time;
}

/**
 * Returns the instant of a wall-clock time in the phone's time zone. A time skipped by a DST
 * change moves forward; a repeated time is its first occurrence.
 */
export function toInstant({ date, time }: LocalDateTime): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns the default instant of a record added for `date`: that date at the current time. */
export function getDefaultEntryInstant(date: LocalDate, now: Date): Date {
  return date >= toLocalDate(now) ? now : toInstant({ date, time: toClockTime(now) });
}
