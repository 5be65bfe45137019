import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { getDependencies } from '@/platform/dependencies';
import type { LocalNotification } from '@/platform/notifications/notifier';

/** What has been scheduled since the last reset, so that logging a dose does not reschedule all. */
const scheduledById = new Map<string, LocalNotification>();

/** Makes the next run schedule every notification again. */
export function resetReconciler(): void {
  scheduledById.clear();
}

/**
 * Makes the system hold exactly `notifications`. Those in `dueIds` are left alone: cancelling one
 * would lose a reminder that Android is delivering late. Runs must not overlap.
 */
export async function reconcileNotifications(
  notifications: LocalNotification[],
  dueIds: string[],
): Promise<void> {
  const { notifier } = getDependencies();
  const { scheduledIds, deliveredIds } = await notifier.listNotificationIds();
  const keptIds = [...dueIds, ...notifications.map(({ id }) => id)];

  // Cancelling comes first, so that the pending count never exceeds the limit.
  for (const id of difference(scheduledIds, keptIds)) await notifier.cancelNotification(id);
  for (const id of difference(deliveredIds, keptIds)) await notifier.dismissNotification(id);
  for (const notification of notifications) {
    const { id } = notification;
    if (scheduledIds.includes(id) && isEqual(scheduledById.get(id), notification)) continue;
    await notifier.scheduleNotification(notification);
    scheduledById.set(id, notification);
  }
}
