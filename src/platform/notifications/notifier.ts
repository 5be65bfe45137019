import type { AlertKind } from '@/domain/notificationPlan';

/** `undetermined` means that the system will still show its prompt. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

export type NotificationAction = 'taken' | 'skipped' | 'snooze';

/** The buttons on each kind of notification. */
export const NOTIFICATION_ACTIONS: Record<AlertKind, NotificationAction[]> = {
  dose: ['taken', 'skipped', 'snooze'],
  snoozedDose: ['taken', 'skipped'],
  measurement: [],
  renewal: [],
};

export interface NotificationData {
  kind: AlertKind;
  doseIds: string[];
}

export interface LocalNotification {
  id: string;
  triggerAt: Date;
  title: string;
  body: string;
  data: NotificationData;
}

export interface NotificationResponse {
  data: NotificationData;
  /** Null for a tap on the notification itself. */
  action: NotificationAction | null;
  opensApp: boolean;
}

/** A background launch stays alive until the promise settles. */
export type ResponseListener = (response: NotificationResponse) => Promise<void>;

export interface Notifier {
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  /** Returns what the system holds, to be cancelled or dismissed when it no longer applies. */
  listNotificationIds(): Promise<{ scheduledIds: string[]; deliveredIds: string[] }>;
  dismissNotification(id: string): Promise<void>;
  /**
   * Includes the response that launched the app. One response can arrive twice. Returns the
   * unsubscriber.
   */
  subscribeToResponses(listener: ResponseListener): () => void;
}
