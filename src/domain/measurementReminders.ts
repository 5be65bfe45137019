import { EVENING_START, getReadingPeriod, MORNING_END, MORNING_START } from './bloodPressure';
import type { LocalDate } from './localDate';
import { toInstant, type ClockTime } from './localTime';
import type { BpReading } from './records';
import { getNightDateTime } from './schedules';

export const MEASUREMENT_PERIODS = ['morning', 'evening'] as const;

export type MeasurementPeriod = (typeof MEASUREMENT_PERIODS)[number];

export interface MeasurementReminder {
  isEnabled: boolean;
  time: ClockTime;
}

export type MeasurementReminders = Record<MeasurementPeriod, MeasurementReminder>;

/** A reminder outside its period would prompt a reading that does not count for the period. */
export function isTimeInPeriod(time: ClockTime, period: MeasurementPeriod): boolean {
  if (period === 'morning') return time >= MORNING_START && time <= MORNING_END;
  return time >= EVENING_START || time < MORNING_START;
}

/** Returns when to remind on `dates`. A period that has a reading gets no reminder. */
export function listMeasurementInstants(
  dates: readonly LocalDate[],
  reminders: MeasurementReminders,
  readings: readonly BpReading[],
): Date[] {
  const measuredPeriods = readings.filter(({ hidden }) => !hidden).map(getReadingPeriod);
  return MEASUREMENT_PERIODS.flatMap((period) => {
    const { isEnabled, time } = reminders[period];
    if (!isEnabled) return [];
    return dates
      .filter(
        (date) =>
          !measuredPeriods.some((measured) => measured.date === date && measured.period === period),
      )
      .map((date) => toInstant(getNightDateTime(date, time)));
  });
}
