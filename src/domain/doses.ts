import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { groupBy, sortBy } from 'es-toolkit/array';
import { toLocalDate, type LocalDate } from './localDate';
import {
  getRecordedDateTime,
  getUtcOffsetMinutes,
  toInstant,
  type LocalDateTime,
} from './localTime';
import type { DoseLog, Medication, MedicationSchedule } from './records';
import {
  findActiveSchedule,
  getDoseDateTime,
  isDoseDate,
  listDoseDates,
  listDoseTimes,
  listMedicationSchedules,
  type DoseTime,
  type Regimen,
} from './schedules';

const DEADLINE_MINUTES = 180;

/** `untracked`: the deadline had passed when the schedule was saved, so the dose is not missed. */
export type DoseState = DoseLog['state'] | 'pending' | 'untracked';

export interface MedicationRecords {
  medications: readonly Medication[];
  schedules: readonly MedicationSchedule[];
  /** Must cover the dates in question. Other logs are ignored. */
  logs: readonly DoseLog[];
}

export interface ScheduledDose extends DoseTime {
  /** `<medicationId>_<date>_<timing>`, which is also the id of its log. */
  id: string;
  medication: Medication;
  date: LocalDate;
  scheduledFor: Date;
  dose: number;
  unit: string;
  state: DoseState;
  log: DoseLog | null;
}

export function getDoseDate(doseId: string): LocalDate {
  const date = doseId.split('_').at(-2);
  if (!date) throw new Error('doseId must have the form <medicationId>_<date>_<timing>');
  return date;
}

/** Whether the user has marked the dose taken or skipped. */
export function isResolved({ state }: { state: DoseState }): boolean {
  return state === 'taken' || state === 'skipped';
}

/** Counts whole minutes: the deadline of 08:00 has not passed at 11:00:59, and has at 11:01. */
export function hasDeadlinePassed(scheduledFor: Date, now: Date): boolean {
  return differenceInMinutes(now, scheduledFor) > DEADLINE_MINUTES;
}

function getUnresolvedState(
  scheduledFor: Date,
  schedule: MedicationSchedule,
  hasMissedLog: boolean,
  now: Date,
): DoseState {
  if (!hasDeadlinePassed(scheduledFor, now)) return 'pending';
  if (hasMissedLog) return 'missed';
  // Compared as wall-clock times, so that a later time zone change does not alter the state.
  const savedAt = toInstant(getRecordedDateTime(schedule.savedAt, schedule.utcOffsetMinutes));
  return hasDeadlinePassed(scheduledFor, savedAt) ? 'untracked' : 'missed';
}

/** A resolved dose is read from its log alone, so no schedule edit changes it. */
function listResolvedDoses(medication: Medication, logs: DoseLog[]): ScheduledDose[] {
  return logs.filter(isResolved).flatMap((log) => {
    const { id, date, timing, reminderTime, dose, unit, state } = log;
    if (timing === 'asNeeded' || reminderTime === null) return [];
    const scheduledFor = toInstant(getDoseDateTime(date, { timing, reminderTime }));
    return { id, medication, date, timing, reminderTime, scheduledFor, dose, unit, state, log };
  });
}

/**
 * Returns the dose times that one date's `logs` leave open. A dose taken at a timing that an edit
 * has since removed stands for the earliest open one, so moving a dose never asks for it twice.
 */
function listOpenDoseTimes(
  regimen: Pick<Regimen, 'timings' | 'reminderTimes'>,
  logs: readonly DoseLog[],
): DoseTime[] {
  const resolvedTimings = logs.filter(isResolved).map(({ timing }) => timing);
  const movedLogs = logs.filter(
    (log) =>
      log.state === 'taken' && log.timing !== 'asNeeded' && !regimen.timings.includes(log.timing),
  );
  return listDoseTimes(regimen)
    .filter(({ timing }) => !resolvedTimings.includes(timing))
    .slice(movedLogs.length);
}

function listMedicationDoses(
  medication: Medication,
  dates: ReadonlySet<LocalDate>,
  records: MedicationRecords,
  now: Date,
): ScheduledDose[] {
  const schedules = listMedicationSchedules(medication.id, records.schedules);
  const logs = records.logs.filter(
    (log) => log.medicationId === medication.id && dates.has(log.date),
  );
  const logsByDate = groupBy(logs, (log) => log.date);
  const doses = listResolvedDoses(medication, logs);

  for (const date of dates) {
    const schedule = findActiveSchedule(schedules, date);
    if (!schedule || !isDoseDate(schedule, date)) continue;
    const { dose, unit } = schedule;
    const dateLogs = logsByDate[date] ?? [];
    for (const doseTime of listOpenDoseTimes(schedule, dateLogs)) {
      const id = `${medication.id}_${date}_${doseTime.timing}`;
      const log = dateLogs.find(({ timing }) => timing === doseTime.timing) ?? null;
      const scheduledFor = toInstant(getDoseDateTime(date, doseTime));
      const state = getUnresolvedState(scheduledFor, schedule, log !== null, now);
      doses.push({ id, medication, date, ...doseTime, scheduledFor, dose, unit, state, log });
    }
  }
  return doses;
}

/** Returns the scheduled doses that belong to `dates` in time order, with their state at `now`. */
export function listDoses(
  dates: readonly LocalDate[],
  records: MedicationRecords,
  now: Date,
): ScheduledDose[] {
  const uniqueDates = new Set(dates);
  const doses = records.medications.flatMap((medication) =>
    listMedicationDoses(medication, uniqueDates, records, now),
  );
  return sortBy(doses, [({ scheduledFor }) => scheduledFor.getTime()]);
}

/** Returns when a medication's next `count` doses would be due if `regimen` were saved at `now`. */
export function previewDoses(
  regimen: Omit<Regimen, 'dose' | 'unit'>,
  logs: readonly DoseLog[],
  count: number,
  now: Date,
): LocalDateTime[] {
  const logsByDate = groupBy(logs, (log) => log.date);
  // One more date than `count`, because all of today's deadlines may have passed.
  const dateTimes = listDoseDates(regimen, toLocalDate(now), count + 1)
    .flatMap((date) =>
      listOpenDoseTimes(regimen, logsByDate[date] ?? []).map((doseTime) =>
        getDoseDateTime(date, doseTime),
      ),
    )
    .filter((dateTime) => !hasDeadlinePassed(toInstant(dateTime), now));
  return sortBy(dateTimes, ['date', 'time']).slice(0, count);
}

export function createDoseLog(dose: ScheduledDose, state: DoseLog['state'], now: Date): DoseLog {
  const isMissed = state === 'missed';
  return {
    id: dose.id,
    medicationId: dose.medication.id,
    date: dose.date,
    timing: dose.timing,
    reminderTime: dose.reminderTime,
    scheduledFor: dose.scheduledFor.toISOString(),
    state,
    loggedAt: isMissed ? null : now.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(isMissed ? dose.scheduledFor : now),
    dose: dose.dose,
    unit: dose.unit,
  };
}
