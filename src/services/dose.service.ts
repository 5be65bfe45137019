import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { uniq } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import {
  createDoseLog,
  getDoseDate,
  isResolved,
  listDoses,
  type ScheduledDose,
} from '@/domain/doses';
import { getRangeEndingOn, listDates, toLocalDate, type DateRange } from '@/domain/localDate';
import { getUtcOffsetMinutes } from '@/domain/localTime';
import type { MedicationSchedule } from '@/domain/records';
import { addSnoozes } from '@/domain/snoozes';
import { generateId } from '@/platform/ids';
import { getMedicationRecords } from '@/stores/medicationRecords';
import { deleteRecords, getRecords, saveRecords } from '@/stores/record.store';
import { useSnoozeStore } from '@/stores/reminder.store';

/** An older dose without a log is still computed as missed. */
const SWEEP_DAY_COUNT = 30;

function readDoses(range: DateRange, now: Date): ScheduledDose[] {
  return listDoses(listDates(range), getMedicationRecords(range), now);
}

/** Ids come from notifications too, so a dose may have been logged or unscheduled since. */
function findUnresolvedDoses(doseIds: readonly string[], now: Date): ScheduledDose[] {
  return uniq(doseIds.map(getDoseDate))
    .flatMap((date) => readDoses({ start: date, end: date }, now))
    .filter((dose) => doseIds.includes(dose.id) && !isResolved(dose));
}

/** Every button and notification action logs through here. A logged dose keeps its state and time. */
export function logDoses(doseIds: readonly string[], state: 'taken' | 'skipped'): void {
  const now = new Date();
  const logs = findUnresolvedDoses(doseIds, now).map((dose) => createDoseLog(dose, state, now));
  saveRecords('doseLog', logs);
}

/** A second log within a minute is a repeated tap, and is ignored. */
export function logAsNeededDose(
  { medicationId, dose, unit }: MedicationSchedule,
  takenAt: Date,
): void {
  const date = toLocalDate(takenAt);
  const isRepeated = getRecords('doseLog')
    .listInRange({ start: date, end: date })
    .filter((log) => log.medicationId === medicationId && log.timing === 'asNeeded')
    .some(({ loggedAt }) => loggedAt !== null && differenceInMinutes(takenAt, loggedAt) === 0);
  if (isRepeated) return;

  saveRecords('doseLog', [
    {
      id: generateId(),
      medicationId,
      date,
      timing: 'asNeeded',
      reminderTime: null,
      scheduledFor: null,
      state: 'taken',
      loggedAt: takenAt.toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(takenAt),
      dose,
      unit,
    },
  ]);
}

/** Returns each scheduled dose to the state that its schedule and the clock give it. */
export function undoDoseLogs(logIds: readonly string[]): void {
  deleteRecords('doseLog', logIds);
}

export function snoozeDoses(doseIds: readonly string[]): void {
  const now = new Date();
  const doses = findUnresolvedDoses(doseIds, now);
  useSnoozeStore.setState(({ snoozes }) => ({ snoozes: addSnoozes(snoozes, doses, now) }));
}

export function undoSnooze(doseId: string): void {
  useSnoozeStore.setState(({ snoozes }) => ({ snoozes: omit(snoozes, [doseId]) }));
}

/** Stores a log for each recently missed dose that has none. */
export function sweepMissedDoses(): void {
  const now = new Date();
  const logs = readDoses(getRangeEndingOn(toLocalDate(now), SWEEP_DAY_COUNT), now)
    .filter(({ state, log }) => state === 'missed' && log === null)
    .map((dose) => createDoseLog(dose, 'missed', now));
  saveRecords('doseLog', logs, 'automatic');
}
