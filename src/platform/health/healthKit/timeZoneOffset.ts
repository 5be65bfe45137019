import { millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit/function';

/** Matches `MM/dd/yyyy, HH:mm`. */
const FORMATTED_PATTERN = /^(\d+)\D+(\d+)\D+(\d+)\D+(\d+)\D+(\d+)$/;

const getZoneFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

/** Returns the minutes east of UTC in `timeZone` at `instant`, or null for an unknown zone. */
export function getTimeZoneOffsetMinutes(timeZone: string, instant: Date): number | null {
  try {
    const text = getZoneFormat(timeZone).format(instant);
    const wallClockTimestamp = Date.parse(text.replace(FORMATTED_PATTERN, '$3-$1-$2T$4:$5:00Z'));
    const offsetMinutes =
      wallClockTimestamp / millisecondsInMinute -
      Math.floor(instant.getTime() / millisecondsInMinute);
    return Number.isInteger(offsetMinutes) ? offsetMinutes : null;
  } catch {
    return null;
  }
}
