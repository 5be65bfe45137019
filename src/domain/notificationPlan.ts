import { groupBy, partition, sortBy } from 'es-toolkit/array';
import {
  hasDeadlinePassed,
  isResolved,
  listDoses,
  type MedicationRecords,
  type ScheduledDose,
} from './doses';
import { listDates, shiftDate, toLocalDate } from './localDate';
import { listMeasurementInstants, type MeasurementReminders } from './measurementReminders';
import type { BpReading } from './records';
import { listDoseDates, listPrescriptions } from './schedules';
import { getAlertInstant, isSnoozed, type Snoozes } from './snoozes';

/** iOS drops pending notifications beyond this number. */
const MAX_PENDING_COUNT = 64;

/** `renewal` is the last alert of a plan. It asks the user to open the app, which plans again. */
export type AlertKind = 'dose' | 'snoozedDose' | 'measurement' | 'renewal';

export interface Alert {
  /** The same in every plan, for the same kind and instant. */
  id: string;
  kind: AlertKind;
  triggerAt: Date;
  /** Empty unless the kind is `dose` or `snoozedDose`. */
  doses: ScheduledDose[];
}

export interface NotificationPlan {
  /** The alerts to schedule, in time order. */
  upcomingAlerts: Alert[];
  /** Alerts whose time has come and that still apply, whether delivered or delayed by the system. */
  dueAlerts: Alert[];
}

export interface PlanInput extends MedicationRecords {
  snoozes: Snoozes;
  measurementReminders: MeasurementReminders;
  /** Like `logs`, must cover yesterday and all later dates. */
  readings: readonly BpReading[];
}

function createAlert(kind: AlertKind, triggerAt: Date, doses: ScheduledDose[] = []): Alert {
  return { id: `${kind}-${triggerAt.getTime()}`, kind, triggerAt, doses };
}

/** Lists enough doses of each medication to fill a plan alone, however sparse its schedule is. */
function listUnresolvedDoses(records: MedicationRecords, now: Date): ScheduledDose[] {
  const today = toLocalDate(now);
  return listPrescriptions(records.medications, records.schedules)
    .filter(({ schedule }) => !schedule.stopped)
    .flatMap(({ medication, schedule }) => {
      const laterDates = listDoseDates(schedule, shiftDate(today, 2), MAX_PENDING_COUNT);
      const dates = [shiftDate(today, -1), today, shiftDate(today, 1), ...laterDates];
      return listDoses(dates, { ...records, medications: [medication] }, now);
    })
    .filter((dose) => !isResolved(dose));
}

function listDoseAlerts(input: PlanInput, now: Date): Alert[] {
  const { snoozes } = input;
  // A snooze that ends after the deadline still alerts, because the user asked for it.
  const alertingDoses = listUnresolvedDoses(input, now).filter(
    (dose) => dose.state === 'pending' || isSnoozed(dose, snoozes),
  );
  const dosesByInstant = groupBy(alertingDoses, (dose) =>
    getAlertInstant(dose, snoozes).toISOString(),
  );
  return Object.entries(dosesByInstant).map(([instant, doses]) => {
    const kind = doses.every((dose) => isSnoozed(dose, snoozes)) ? 'snoozedDose' : 'dose';
    return createAlert(kind, new Date(instant), doses);
  });
}

function listMeasurementAlerts({ measurementReminders, readings }: PlanInput, now: Date): Alert[] {
  const today = toLocalDate(now);
  const dates = listDates({
    start: shiftDate(today, -1),
    end: shiftDate(today, MAX_PENDING_COUNT + 1),
  });
  return listMeasurementInstants(dates, measurementReminders, readings).map((instant) =>
    createAlert('measurement', instant),
  );
}

/** Keeps the earliest alerts, so a snooze always has room. The last slot holds the renewal. */
function limitAlerts(sortedAlerts: Alert[]): Alert[] {
  const keptAlerts = sortedAlerts.slice(0, MAX_PENDING_COUNT - 1);
  const firstOmitted = sortedAlerts[keptAlerts.length];
  return firstOmitted
    ? [...keptAlerts, createAlert('renewal', firstOmitted.triggerAt)]
    : keptAlerts;
}

export function planNotifications(input: PlanInput, now: Date): NotificationPlan {
  const alerts = sortBy(
    [...listDoseAlerts(input, now), ...listMeasurementAlerts(input, now)],
    [({ triggerAt }) => triggerAt.getTime()],
  );
  const [futureAlerts, pastAlerts] = partition(alerts, ({ triggerAt }) => triggerAt > now);
  return {
    upcomingAlerts: limitAlerts(futureAlerts),
    dueAlerts: pastAlerts.filter(({ triggerAt }) => !hasDeadlinePassed(triggerAt, now)),
  };
}
