import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import * as z from 'zod';
import { NOTIFICATION_ACTIONS, type NotificationData, type ResponseListener } from './notifier';

const ACTION_TASK_NAME = 'notification-action';

/** iOS runs no task for an action, so a killed app learns of it only by being opened. */
export const DO_ACTIONS_OPEN_APP = Platform.OS === 'ios';

const dataSchema: z.ZodType<NotificationData> = z.object({
  kind: z.enum(['dose', 'snoozedDose', 'measurement', 'renewal']),
  doseIds: z.array(z.string()),
});

let responseListener: ResponseListener | null = null;

/** Android's task receives the data as JSON in `dataString`. */
function readData({ request: { content } }: Notifications.Notification): unknown {
  if (content.data) return content.data;
  return 'dataString' in content ? JSON.parse(String(content.dataString)) : null;
}

async function forwardResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): Promise<void> {
  if (!responseListener) return;
  // Otherwise the next subscriber would receive the response again, after the user may have undone it.
  Notifications.clearLastNotificationResponse();
  const { data } = dataSchema.safeParse(readData(notification));
  if (!data) return;
  const action = NOTIFICATION_ACTIONS[data.kind].find((name) => name === actionIdentifier) ?? null;
  await responseListener({ data, action, opensApp: action === null || DO_ACTIONS_OPEN_APP });
}

// A background launch mounts no views, so the task is defined when the bundle loads.
defineTask<Notifications.NotificationTaskPayload>(ACTION_TASK_NAME, async ({ data }) => {
  if ('actionIdentifier' in data) await forwardResponse(data);
});

/** For Android only: iOS rejects it without the `remote-notification` background mode. */
export async function registerActionTask(): Promise<void> {
  await Notifications.registerTaskAsync(ACTION_TASK_NAME);
}

export function subscribeToResponses(listener: ResponseListener): () => void {
  responseListener = listener;
  const subscription = Notifications.addNotificationResponseReceivedListener(
    (response) => void forwardResponse(response),
  );
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void forwardResponse(launchResponse);
  return () => {
    subscription.remove();
    responseListener = null;
  };
}
