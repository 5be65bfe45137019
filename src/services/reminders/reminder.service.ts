import type { RecordType } from '@/domain/records';
import { subscribeToForeground } from '@/platform/appState';
import { getDependencies, reportError } from '@/platform/dependencies';
import type { NotificationResponse } from '@/platform/notifications/notifier';
import { subscribeToRecords } from '@/stores/record.store';
import {
  useNotificationTargetStore,
  useReminderPreferenceStore,
  useSnoozeStore,
} from '@/stores/reminder.store';
import { useSyncHistoryStore } from '@/stores/sync.store';
import { logDoses, snoozeDoses } from '../dose.service';
import { requestSync } from '../sync/sync.service';
import { resetReconciler } from './notificationReconciler';
import { updateReminders } from './reminderUpdate';

const PLAN_RECORD_TYPES: RecordType[] = [
  'medication',
  'medicationSchedule',
  'doseLog',
  'bpReading',
];

function requestUpdate(): void {
  void updateReminders();
}

/** Android lists an alarm as scheduled even after a permission change has cancelled or delayed it. */
export function rescheduleAllReminders(): void {
  resetReconciler();
  requestUpdate();
}

/** Reminders come first because they must not wait for the network. */
async function updateAndSync(): Promise<void> {
  await updateReminders();
  await requestSync();
  await updateReminders();
}

async function handleResponse({
  data: { kind, doseIds },
  action,
  opensApp,
}: NotificationResponse): Promise<void> {
  if (opensApp) {
    useNotificationTargetStore.setState({
      target: kind === 'measurement' ? 'measurement' : 'doses',
    });
  }
  if (action === 'snooze') snoozeDoses(doseIds);
  else if (action) logDoses(doseIds, action);
  await updateAndSync();
}

/** Keeps the reminders of the open account up to date until the returned function is called. */
export function startReminders(): () => void {
  const { notifier, backgroundScheduler } = getDependencies();
  useNotificationTargetStore.setState({ target: null });
  const unsubscribers = [
    subscribeToRecords(PLAN_RECORD_TYPES, requestUpdate),
    useReminderPreferenceStore.subscribe(requestUpdate),
    useSnoozeStore.subscribe(requestUpdate),
    useSyncHistoryStore.subscribe(requestUpdate),
    subscribeToForeground(rescheduleAllReminders),
    notifier.subscribeToResponses((response) => handleResponse(response).catch(reportError)),
  ];
  backgroundScheduler.registerTask(updateAndSync).catch(reportError);
  rescheduleAllReminders();
  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

/**
 * Call it after the account is closed. It waits for an update in progress, then applies the empty
 * plan, which leaves nothing scheduled or delivered.
 */
export function cancelAllReminders(): Promise<void> {
  return updateReminders();
}
