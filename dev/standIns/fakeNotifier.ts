import { partition, sortBy, unionBy } from 'es-toolkit/array';
import { createStore } from 'zustand';
import type {
  LocalNotification,
  NotificationAction,
  Notifier,
  PermissionState,
  ResponseListener,
} from '@/platform/notifications/notifier';

interface FakeNotifierState {
  permissionState: PermissionState;
  /** In time order. */
  scheduled: LocalNotification[];
  delivered: LocalNotification[];
}

function omitNotification(notifications: LocalNotification[], id: string): LocalNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

/** Records scheduled notifications and delivers them on demand. Its prompt always grants. */
export class FakeNotifier implements Notifier {
  readonly store = createStore<FakeNotifierState>(() => ({
    permissionState: 'granted',
    scheduled: [],
    delivered: [],
  }));
  private listener: ResponseListener | null = null;

  get scheduled(): LocalNotification[] {
    return this.store.getState().scheduled;
  }

  get delivered(): LocalNotification[] {
    return this.store.getState().delivered;
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    const scheduled = [...omitNotification(this.scheduled, notification.id), notification];
    this.store.setState({ scheduled: sortBy(scheduled, [({ triggerAt }) => triggerAt.getTime()]) });
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.store.setState({ scheduled: omitNotification(this.scheduled, id) });
    return Promise.resolve();
  }

  getPermissionState(): Promise<PermissionState> {
    return Promise.resolve(this.store.getState().permissionState);
  }

  requestPermission(): Promise<void> {
    this.setPermissionState('granted');
    return Promise.resolve();
  }

  listNotificationIds(): ReturnType<Notifier['listNotificationIds']> {
    return Promise.resolve({
      scheduledIds: this.scheduled.map(({ id }) => id),
      deliveredIds: this.delivered.map(({ id }) => id),
    });
  }

  dismissNotification(id: string): Promise<void> {
    this.store.setState({ delivered: omitNotification(this.delivered, id) });
    return Promise.resolve();
  }

  subscribeToResponses(listener: ResponseListener): () => void {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }

  setPermissionState(permissionState: PermissionState): void {
    this.store.setState({ permissionState });
  }

  /** Delivers and returns the notifications that are scheduled for `instant` or earlier. */
  deliverUntil(instant: Date): LocalNotification[] {
    const [due, scheduled] = partition(this.scheduled, ({ triggerAt }) => triggerAt <= instant);
    this.store.setState({ scheduled, delivered: unionBy(this.delivered, due, ({ id }) => id) });
    return due;
  }

  /** Presses a button of `notification`, or with a null `action`, the notification itself. */
  async sendResponse(
    { data }: LocalNotification,
    action: NotificationAction | null,
  ): Promise<void> {
    await this.listener?.({ data, action, opensApp: action === null });
  }
}
