import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import type { Timing } from '@/api/generated/types.gen';
import { countDaysBetween, shiftDate, type LocalDate } from './localDate';
import type { ClockTime, LocalDateTime } from './localTime';
import type { Medication, MedicationSchedule } from './records';

export type ScheduledTiming = Exclude<Timing, 'asNeeded'>;

/** In the order of the day. */
export const SCHEDULED_TIMINGS = ['waking', 'morning', 'noon', 'evening', 'bedtime'] as const;

const REGIMEN_FIELDS = [
  'dose',
  'unit',
  'frequency',
  'timings',
  'reminderTimes',
  'startDate',
] as const;
const INTERVAL_DAYS = { daily: 1, everyOtherDay: 2, weekly: 7 };
const NIGHT_END: ClockTime = '04:00';

/** The part of a schedule that the user enters. */
export type Regimen = Pick<MedicationSchedule, (typeof REGIMEN_FIELDS)[number]>;
type Recurrence = Pick<Regimen, 'frequency' | 'startDate'>;

export interface DoseTime {
  timing: ScheduledTiming;
  reminderTime: ClockTime;
}

/** A medication with its latest schedule. */
export interface Prescription {
  medication: Medication;
  schedule: MedicationSchedule;
}

export function getRegimen(schedule: MedicationSchedule): Regimen {
  return pick(schedule, REGIMEN_FIELDS);
}

/** Returns the schedules of one medication, oldest first. */
export function listMedicationSchedules(
  medicationId: string,
  schedules: readonly MedicationSchedule[],
): MedicationSchedule[] {
  return sortBy(
    schedules.filter((schedule) => schedule.medicationId === medicationId),
    ['effectiveDate'],
  );
}

/** `schedules` are those of one medication, oldest first. Null before its start or after its stop. */
export function findActiveSchedule(
  schedules: readonly MedicationSchedule[],
  date: LocalDate,
): MedicationSchedule | null {
  const schedule = schedules.findLast(({ effectiveDate }) => effectiveDate <= date);
  return schedule && !schedule.stopped && schedule.startDate <= date ? schedule : null;
}

/** Omits a medication that has synced before its first schedule. */
export function listPrescriptions(
  medications: readonly Medication[],
  schedules: readonly MedicationSchedule[],
): Prescription[] {
  return medications.flatMap((medication) => {
    const schedule = listMedicationSchedules(medication.id, schedules).at(-1);
    return schedule ? { medication, schedule } : [];
  });
}

export function hasScheduledDoses({ schedule }: Prescription): boolean {
  return !schedule.stopped && schedule.frequency !== 'asNeeded';
}

/** Empty for an as-needed regimen. */
export function listDoseTimes({
  timings,
  reminderTimes,
}: Pick<Regimen, 'timings' | 'reminderTimes'>): DoseTime[] {
  return SCHEDULED_TIMINGS.flatMap((timing) => {
    const reminderTime = reminderTimes[timing];
    return reminderTime && timings.includes(timing) ? { timing, reminderTime } : [];
  });
}

export function isDoseDate({ frequency, startDate }: Recurrence, date: LocalDate): boolean {
  if (frequency === 'asNeeded') return false;
  return (
    frequency === 'daily' || countDaysBetween(startDate, date) % INTERVAL_DAYS[frequency] === 0
  );
}

/** Returns the first `count` dose dates on or after `minDate`. */
export function listDoseDates(
  { frequency, startDate }: Recurrence,
  minDate: LocalDate,
  count: number,
): LocalDate[] {
  if (frequency === 'asNeeded') return [];
  const intervalDays = INTERVAL_DAYS[frequency];
  const firstIndex = Math.max(0, Math.ceil(countDaysBetween(startDate, minDate) / intervalDays));
  return range(count).map((index) => shiftDate(startDate, (firstIndex + index) * intervalDays));
}

/** Places `time` in the night that begins on `date`: before 04:00 it is on the next date. */
export function getNightDateTime(date: LocalDate, time: ClockTime): LocalDateTime {
  return { date: time < NIGHT_END ? shiftDate(date, 1) : date, time };
}

/** Returns when the dose that belongs to `date` is due. */
export function getDoseDateTime(
  date: LocalDate,
  { timing, reminderTime }: DoseTime,
): LocalDateTime {
  return timing === 'bedtime' ? getNightDateTime(date, reminderTime) : { date, time: reminderTime };
}
