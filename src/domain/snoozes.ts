import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { pickBy } from 'es-toolkit/object';
import { getDoseDate, type ScheduledDose } from './doses';
import { shiftDate, toLocalDate } from './localDate';

const SNOOZE_MINUTES = 15;

/** The instant of each snoozed alert, by dose id. */
export type Snoozes = Partial<Record<string, string>>;

export function isSnoozed(dose: ScheduledDose, snoozes: Snoozes): boolean {
  return dose.id in snoozes;
}

/** An edit can move `scheduledFor` past an earlier snooze. */
export function getAlertInstant(dose: ScheduledDose, snoozes: Snoozes): Date {
  const snoozedUntil = snoozes[dose.id];
  return snoozedUntil ? max([snoozedUntil, dose.scheduledFor]) : dose.scheduledFor;
}

/**
 * Snoozes each of `doses` that has not been snoozed, and drops snoozes from before yesterday.
 * Snoozes end on a whole minute, so doses snoozed one after another share an alert.
 */
export function addSnoozes(snoozes: Snoozes, doses: readonly ScheduledDose[], now: Date): Snoozes {
  const yesterday = shiftDate(toLocalDate(now), -1);
  const result = pickBy(snoozes, (_instant, doseId) => getDoseDate(doseId) >= yesterday);
  // `startOfMinute` would move a time in a repeated DST hour back to its first occurrence.
  const currentMinute = now.getTime() - (now.getTime() % millisecondsInMinute);
  for (const { id, scheduledFor } of doses) {
    const start = max([currentMinute, scheduledFor]);
    result[id] ??= addMinutes(start, SNOOZE_MINUTES).toISOString();
  }
  return result;
}
