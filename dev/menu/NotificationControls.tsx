import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { BadgeButton } from '@/components/BadgeButton';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { NOTIFICATION_ACTIONS, type LocalNotification } from '@/platform/notifications/notifier';
import { fakes } from '../previewDependencies';

const LISTED_COUNT = 5;
const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'undetermined', label: 'Not asked' },
  { value: 'denied', label: 'Denied' },
] as const;

const { notifier, backgroundScheduler } = fakes;

function formatNotification({ triggerAt, title }: LocalNotification): string {
  return `${format(triggerAt, 'yyyy-MM-dd HH:mm')} ${title}`;
}

function DeliveredNotification({
  notification,
}: {
  notification: LocalNotification;
}): ReactElement {
  return (
    <View testID="delivered-notification" className="rounded-2xl bg-background px-3 pt-3">
      <Text className="font-semibold">{formatNotification(notification)}</Text>
      <Text variant="secondary">{notification.body}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {[...NOTIFICATION_ACTIONS[notification.data.kind], null].map((action) => (
          <BadgeButton
            key={action ?? 'open'}
            label={action ? i18n.t(`reminders.actions.${action}`) : 'Open'}
            onPress={() => void notifier.sendResponse(notification, action)}
          />
        ))}
      </View>
    </View>
  );
}

export function NotificationControls(): ReactElement {
  const { permissionState, scheduled, delivered } = useStore(notifier.store);
  const [next] = scheduled;
  return (
    <Card>
      <Text variant="strong">Notifications</Text>
      <SegmentedControl
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permissionState}
        onChange={(state) => {
          notifier.setPermissionState(state);
          // On a phone, the app returns to the foreground after a permission has changed.
          document.dispatchEvent(new Event('visibilitychange'));
        }}
      />
      {delivered.map((notification) => (
        <DeliveredNotification key={notification.id} notification={notification} />
      ))}
      <View>
        <Text className="font-semibold">{`${scheduled.length} scheduled`}</Text>
        {scheduled.slice(0, LISTED_COUNT).map((notification) => (
          <Text key={notification.id} variant="secondary">
            {formatNotification(notification)}
          </Text>
        ))}
      </View>
      {next && (
        <Button
          size="md"
          variant="tertiary"
          label="Fire next notification"
          onPress={() => notifier.deliverUntil(next.triggerAt)}
        />
      )}
      <Button
        size="md"
        variant="tertiary"
        label="Run background sweep"
        onPress={() => void backgroundScheduler.runTask()}
      />
    </Card>
  );
}
