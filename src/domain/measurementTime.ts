import { addMinutes } from 'date-fns/addMinutes';
import { toLocalDate, type LocalDate } from './localDate';
import {
  getDefaultEntryInstant,
  getRecordedDateTime,
  getUtcOffsetMinutes,
  toInstant,
  type ClockTime,
  type LocalDateTime,
} from './localTime';

/** When a reading or a weight was measured, and in which time zone. */
export interface MeasurementTime {
  measuredAt: string;
  utcOffsetMinutes: number;
}

/** The date for which a form opens. Without `time`, it opens at the current time of day. */
export type EntryTarget = { date: LocalDate; time?: ClockTime };

export function toMeasurementTime(instant: Date): MeasurementTime {
  return { measuredAt: instant.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(instant) };
}

export function getMeasurementDateTime(time: MeasurementTime): LocalDateTime {
  return getRecordedDateTime(time.measuredAt, time.utcOffsetMinutes);
}

/** Returns null for "now": such a form follows the clock until it is saved. */
export function getInitialMeasurementTime(
  { date, time }: EntryTarget,
  now: Date,
): MeasurementTime | null {
  const instant = time ? toInstant({ date, time }) : getDefaultEntryInstant(date, now);
  return instant < now ? toMeasurementTime(instant) : null;
}

/** A repeat of a measurement saved as "now" (null) is made now; any other, a minute after it. */
export function getRepeatTarget(firstTime: MeasurementTime | null, now: Date): EntryTarget {
  if (!firstTime) return { date: toLocalDate(now) };
  return getMeasurementDateTime(toMeasurementTime(addMinutes(firstTime.measuredAt, 1)));
}
