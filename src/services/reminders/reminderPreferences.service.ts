import type { MeasurementPeriod, MeasurementReminder } from '@/domain/measurementReminders';
import { getDependencies, reportError } from '@/platform/dependencies';
import { useReminderPreferenceStore, useReminderStatusStore } from '@/stores/reminder.store';
import { updateReminders } from './reminderUpdate';

/** Shows the system's prompt, unless reminders are off or the user has given a final answer. */
export async function requestReminderPermission(): Promise<void> {
  if (!useReminderPreferenceStore.getState().areRemindersEnabled) return;
  if (useReminderStatusStore.getState().permissionState !== 'undetermined') return;
  await getDependencies().notifier.requestPermission().catch(reportError);
  await updateReminders();
}

export function setRemindersEnabled(areRemindersEnabled: boolean): void {
  useReminderPreferenceStore.setState({ areRemindersEnabled });
  void requestReminderPermission();
}

export function setDrugNamesShown(areDrugNamesShown: boolean): void {
  useReminderPreferenceStore.setState({ areDrugNamesShown });
}

export function setMeasurementReminder(
  period: MeasurementPeriod,
  reminder: MeasurementReminder,
): void {
  useReminderPreferenceStore.setState(({ measurementReminders }) => ({
    measurementReminders: { ...measurementReminders, [period]: reminder },
  }));
  if (reminder.isEnabled) void requestReminderPermission();
}

export function dismissExactAlarmHint(): void {
  useReminderPreferenceStore.setState({ isExactAlarmHintDismissed: true });
}
