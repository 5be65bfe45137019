import { groupBy, sortBy } from 'es-toolkit/array';
import { hasDeadlinePassed, listDoses, type MedicationRecords, type ScheduledDose } from './doses';
import { shiftDate, toLocalDate, type LocalDate } from './localDate';
import { getRecordedDateTime, type ClockTime } from './localTime';
import type { DoseLog, Medication, MedicationSchedule } from './records';
import { findActiveSchedule, listMedicationSchedules } from './schedules';

/** The doses of one date that are due at one time. */
export interface DoseGroup {
  id: string;
  date: LocalDate;
  scheduledFor: Date;
  doses: ScheduledDose[];
}

export interface AsNeededEntry {
  medication: Medication;
  /** Null when the medication has logs on the date but is no longer taken as needed. */
  schedule: MedicationSchedule | null;
  logs: DoseLog[];
}

/** `doses` must be in time order. */
export function groupDoses(doses: readonly ScheduledDose[]): DoseGroup[] {
  const dosesByGroupId = groupBy(
    doses,
    ({ date, scheduledFor }) => `${date}_${scheduledFor.getTime()}`,
  );
  return Object.entries(dosesByGroupId).flatMap(([id, members]) => {
    const [first] = members;
    return first ? { id, date: first.date, scheduledFor: first.scheduledFor, doses: members } : [];
  });
}

/** Returns yesterday's doses that were pending at midnight, until their deadline. */
export function listLastNightDoses(records: MedicationRecords, now: Date): ScheduledDose[] {
  const today = toLocalDate(now);
  return listDoses([shiftDate(today, -1)], records, now)
    .filter(({ scheduledFor }) => !hasDeadlinePassed(scheduledFor, now))
    .filter(({ log }) => !log?.loggedAt || toLocalDate(new Date(log.loggedAt)) === today);
}

/** Returns the doses whose time has come and that are still pending. */
export function listDueDoses(records: MedicationRecords, now: Date): ScheduledDose[] {
  const today = toLocalDate(now);
  return listDoses([shiftDate(today, -1), today], records, now).filter(
    ({ state, scheduledFor }) => state === 'pending' && scheduledFor <= now,
  );
}

export function listAsNeededEntries(date: LocalDate, records: MedicationRecords): AsNeededEntry[] {
  const asNeededLogs = sortBy(
    records.logs.filter((log) => log.date === date && log.timing === 'asNeeded'),
    ['loggedAt'],
  );
  return records.medications.flatMap((medication) => {
    const schedules = listMedicationSchedules(medication.id, records.schedules);
    const activeSchedule = findActiveSchedule(schedules, date);
    const schedule = activeSchedule?.frequency === 'asNeeded' ? activeSchedule : null;
    const logs = asNeededLogs.filter((log) => log.medicationId === medication.id);
    return schedule || logs.length > 0 ? { medication, schedule, logs } : [];
  });
}

/** Null for a dose corrected after its deadline, because its log holds the correction's time. */
export function findTakenTime({
  state,
  loggedAt,
  scheduledFor,
  utcOffsetMinutes,
}: DoseLog): ClockTime | null {
  if (state !== 'taken' || loggedAt === null) return null;

  const isAfterDeadline =
    scheduledFor !== null && hasDeadlinePassed(new Date(scheduledFor), new Date(loggedAt));
  return isAfterDeadline ? null : getRecordedDateTime(loggedAt, utcOffsetMinutes).time;
}
