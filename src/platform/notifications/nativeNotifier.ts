import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import { DO_ACTIONS_OPEN_APP, registerActionTask, subscribeToResponses } from './nativeResponses';
import { NOTIFICATION_ACTIONS, type LocalNotification, type Notifier } from './notifier';

/** Separate, so that silencing measuring reminders in Android's settings leaves doses audible. */
const CHANNEL_IDS = ['doses', 'measurements'] as const;

let isConfigured = false;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function registerChannels(): Promise<void> {
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t(`reminders.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function registerCategories(): Promise<void> {
  for (const [kind, actions] of Object.entries(NOTIFICATION_ACTIONS)) {
    // Android rejects a category without actions.
    if (actions.length === 0) continue;
    await Notifications.setNotificationCategoryAsync(
      kind,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: i18n.t(`reminders.actions.${action}`),
        options: { opensAppToForeground: DO_ACTIONS_OPEN_APP },
      })),
    );
  }
}

/** Must precede scheduling, and the permission request: Android prompts only once a channel exists. */
async function configureNotifications(): Promise<void> {
  if (isConfigured) return;
  if (Platform.OS === 'android') {
    await registerChannels();
    await registerActionTask();
  }
  await registerCategories();
  isConfigured = true;
}

/** iOS's calendar trigger follows a time zone change. Android has none, and a snooze needs none. */
function createTrigger({
  triggerAt,
  data: { kind },
}: LocalNotification): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') {
    return {
      type: DATE,
      date: triggerAt,
      channelId: kind === 'measurement' ? 'measurements' : 'doses',
    };
  }
  if (kind === 'snoozedDose') return { type: DATE, date: triggerAt };
  return {
    type: CALENDAR,
    year: triggerAt.getFullYear(),
    month: triggerAt.getMonth() + 1,
    day: triggerAt.getDate(),
    hour: triggerAt.getHours(),
    minute: triggerAt.getMinutes(),
  };
}

export const nativeNotifier: Notifier = {
  async scheduleNotification(notification) {
    const { id, title, body, data } = notification;
    await configureNotifications();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      trigger: createTrigger(notification),
      content: {
        title,
        body,
        data: { ...data },
        sound: true,
        interruptionLevel: data.kind === 'measurement' ? 'active' : 'timeSensitive',
        ...(NOTIFICATION_ACTIONS[data.kind].length > 0 && { categoryIdentifier: data.kind }),
      },
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async getPermissionState() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // Android 13 reports `denied` before its first prompt. It also does so, with `granted` true,
    // when notifications are switched off in its settings, where a prompt cannot help.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await configureNotifications();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async listNotificationIds() {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const delivered = await Notifications.getPresentedNotificationsAsync();
    return {
      scheduledIds: scheduled.map(({ identifier }) => identifier),
      deliveredIds: delivered.map(({ request }) => request.identifier),
    };
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  subscribeToResponses,
};
