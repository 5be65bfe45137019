import { listDoses } from '@/domain/doses';
import { getRegimen, listPrescriptions, type Regimen } from '@/domain/schedules';
import { updateReminders } from '@/services/reminders/reminderUpdate';
import { getMedicationRecords } from '@/stores/medicationRecords';
import { getRecords, saveRecords } from '@/stores/record.store';
import type { FakeNotifier } from '@dev/standIns/fakeNotifier';
import { buildSchedule } from './builders';
import { buildPrescriptions } from './medications';
import { startTestApp } from './testApp';

/** Starts the app at `now` with the medications of `buildPrescriptions` and their reminders. */
export async function startAppWithMedications(
  now: string,
  schedulesByName: Parameters<typeof buildPrescriptions>[0],
) {
  const app = await startTestApp({ now });
  const { medications, schedules } = buildPrescriptions(schedulesByName);
  saveRecords('medication', medications);
  saveRecords('medicationSchedule', schedules);
  await updateReminders();
  return app;
}

/** Waits for the work that an edit started, without starting any. */
export async function waitForPendingWork() {
  await jest.advanceTimersByTimeAsync(0);
}

export function listStoredDoses(date: string) {
  return listDoses([date], getMedicationRecords({ start: date, end: date }), new Date());
}

export function getPrescription(name: string) {
  const prescription = listPrescriptions(
    getRecords('medication').listAll(),
    getRecords('medicationSchedule').listAll(),
  ).find(({ medication }) => medication.name === name);
  if (!prescription) throw new Error(`no medication is named ${name}`);
  return prescription;
}

/** Returns what the medication form submits. */
export function buildMedicationValues(name: string, regimen: Partial<Regimen> = {}) {
  return {
    medication: { name, brandName: null, drugCode: null },
    regimen: getRegimen(buildSchedule(regimen)),
  };
}

/** Moves the clock to `instant` and returns the one notification that has come due. */
export function receiveNotification(notifier: FakeNotifier, instant: string) {
  jest.setSystemTime(new Date(instant));
  const [notification, ...others] = notifier.deliverUntil(new Date());
  if (!notification || others.length > 0)
    throw new Error(`expected one notification by ${instant}`);
  return notification;
}
