import { create } from 'zustand';
import type { MeasurementReminders } from '@/domain/measurementReminders';
import type { Snoozes } from '@/domain/snoozes';
import type { PermissionState } from '@/platform/notifications/notifier';
import { createAccountStore } from './persistedStore';

interface ReminderPreferences {
  areRemindersEnabled: boolean;
  areDrugNamesShown: boolean;
  measurementReminders: MeasurementReminders;
  isExactAlarmHintDismissed: boolean;
}

export const useReminderPreferenceStore = createAccountStore<ReminderPreferences>(
  'reminderPreferences',
  {
    areRemindersEnabled: true,
    areDrugNamesShown: false,
    measurementReminders: {
      morning: { isEnabled: false, time: '07:00' },
      evening: { isEnabled: false, time: '21:00' },
    },
    isExactAlarmHintDismissed: false,
  },
);

export const useSnoozeStore = createAccountStore<{ snoozes: Snoozes }>('snoozes', { snoozes: {} });

interface ReminderStatus {
  /** Null until it has been read from the system. */
  permissionState: PermissionState | null;
  hasSchedulingFailed: boolean;
}

export const useReminderStatusStore = create<ReminderStatus>(() => ({
  permissionState: null,
  hasSchedulingFailed: false,
}));

/** Holds where a tapped notification leads until a screen has shown it. */
export const useNotificationTargetStore = create<{ target: 'doses' | 'measurement' | null }>(
  () => ({ target: null }),
);
