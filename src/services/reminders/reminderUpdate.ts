import { shiftDate, toLocalDate } from '@/domain/localDate';
import { planNotifications, type NotificationPlan } from '@/domain/notificationPlan';
import { getDependencies, reportError } from '@/platform/dependencies';
import { getMedicationRecords } from '@/stores/medicationRecords';
import { getRecords } from '@/stores/record.store';
import {
  useReminderPreferenceStore,
  useReminderStatusStore,
  useSnoozeStore,
} from '@/stores/reminder.store';
import { useSyncHistoryStore } from '@/stores/sync.store';
import { sweepMissedDoses } from '../dose.service';
import { createSerialTask } from '../serialTask';
import { createNotification } from './notificationContent';
import { reconcileNotifications } from './notificationReconciler';

const EMPTY_PLAN: NotificationPlan = { upcomingAlerts: [], dueAlerts: [] };

/** The plan is empty when no account is open. */
function createCurrentPlan(): NotificationPlan {
  const now = new Date();
  const today = toLocalDate(now);
  // Tomorrow can have records after a journey west.
  const range = { start: shiftDate(today, -1), end: shiftDate(today, 1) };
  return planNotifications(
    {
      ...getMedicationRecords(range),
      readings: getRecords('bpReading').listInRange(range),
      snoozes: useSnoozeStore.getState().snoozes,
      measurementReminders: useReminderPreferenceStore.getState().measurementReminders,
    },
    now,
  );
}

async function updateNotifications(): Promise<void> {
  const permissionState = await getDependencies().notifier.getPermissionState();
  useReminderStatusStore.setState({ permissionState });

  const { areRemindersEnabled, areDrugNamesShown } = useReminderPreferenceStore.getState();
  const plan =
    areRemindersEnabled && permissionState === 'granted' ? createCurrentPlan() : EMPTY_PLAN;
  await reconcileNotifications(
    plan.upcomingAlerts.map((alert) => createNotification(alert, areDrugNamesShown)),
    plan.dueAlerts.map(({ id }) => id),
  );
}

const runUpdate = createSerialTask(async (): Promise<void> => {
  try {
    await updateNotifications();
    useReminderStatusStore.setState({ hasSchedulingFailed: false });
  } catch (error) {
    reportError(error);
    useReminderStatusStore.setState({ hasSchedulingFailed: true });
  }
  // During the first restore, a dose's log may not have arrived yet.
  if (useSyncHistoryStore.getState().lastSyncedAt !== null) sweepMissedDoses();
});

/** Brings notifications and `missed` logs up to date. Never rejects. */
export function updateReminders(): Promise<void> {
  return runUpdate().catch(reportError);
}
