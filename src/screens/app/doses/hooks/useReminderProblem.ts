import { useReminderPreferenceStore, useReminderStatusStore } from '@/stores/reminder.store';

export type ReminderProblem = 'disabled' | 'undetermined' | 'denied' | 'failed';

/** Returns why reminders will not arrive, or null when they will. */
export function useReminderProblem(): ReminderProblem | null {
  const areRemindersEnabled = useReminderPreferenceStore((state) => state.areRemindersEnabled);
  const permissionState = useReminderStatusStore((state) => state.permissionState);
  const hasSchedulingFailed = useReminderStatusStore((state) => state.hasSchedulingFailed);
  if (!areRemindersEnabled) return 'disabled';
  if (permissionState === 'undetermined' || permissionState === 'denied') return permissionState;
  return hasSchedulingFailed ? 'failed' : null;
}
