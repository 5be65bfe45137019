import { Platform } from 'react-native';
import { setTimeZone } from '@test/support/timeZone';
import { nativeNotifier } from './nativeNotifier';
import type { LocalNotification } from './notifier';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'dose-2' }],
  getPresentedNotificationsAsync: async () => [{ request: { identifier: 'dose-1' } }],
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const NOTIFICATION: LocalNotification = {
  id: 'dose-1',
  triggerAt: new Date('2027-01-08T07:00Z'),
  title: 'Title',
  body: 'Body',
  data: { kind: 'dose', doseIds: ['A_2027-01-08_morning'] },
};
const { data } = NOTIFICATION;

function buildResponse(actionIdentifier: string, content: object = { data }) {
  return { actionIdentifier, notification: { request: { content } } };
}

describe('scheduleNotification', () => {
  it('uses a local calendar trigger on iOS, and a date trigger with a channel on Android', async () => {
    setTimeZone('Europe/Berlin');

    await nativeNotifier.scheduleNotification(NOTIFICATION);

    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(
      Platform.select<object>({
        ios: { type: 'calendar', year: 2027, month: 1, day: 8, hour: 8, minute: 0 },
        android: { type: 'date', date: NOTIFICATION.triggerAt, channelId: 'doses' },
      }),
    );
  });

  it('gives a dose three actions, which open the app on iOS only', async () => {
    const options = { opensAppToForeground: Platform.OS === 'ios' };

    await nativeNotifier.scheduleNotification(NOTIFICATION);

    const { categoryIdentifier } = library.scheduleNotificationAsync.mock.lastCall[0].content;
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(categoryIdentifier, [
      { identifier: 'taken', buttonTitle: 'Taken', options },
      { identifier: 'skipped', buttonTitle: 'Skip', options },
      { identifier: 'snooze', buttonTitle: 'Snooze 15 min', options },
    ]);
  });

  it('registers the action task on Android only', async () => {
    await nativeNotifier.scheduleNotification(NOTIFICATION);

    expect(library.registerTaskAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (permission, expectedState) => {
  library.getPermissionsAsync.mockResolvedValue(permission);

  expect(await nativeNotifier.getPermissionState()).toBe(expectedState);
});

it('lists the ids of scheduled and delivered notifications', async () => {
  expect(await nativeNotifier.listNotificationIds()).toEqual({
    scheduledIds: ['dose-2'],
    deliveredIds: ['dose-1'],
  });
});

describe('subscribeToResponses', () => {
  function emitResponse(response: object) {
    library.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  }

  it('forwards the response that launched the app to the first subscriber only', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(buildResponse('taken'));
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );

    nativeNotifier.subscribeToResponses(listener)();
    nativeNotifier.subscribeToResponses(listener);

    expect(listener.mock.calls).toMatchObject([[{ data, action: 'taken' }]]);
  });

  it('forwards a tap on the notification itself with a null action', () => {
    const listener = jest.fn();
    nativeNotifier.subscribeToResponses(listener);

    emitResponse(buildResponse('expo.modules.notifications.actions.DEFAULT'));

    expect(listener).toHaveBeenCalledWith({ data, action: null, opensApp: true });
  });

  it('ignores a notification with other data', () => {
    const listener = jest.fn();
    nativeNotifier.subscribeToResponses(listener);

    emitResponse(buildResponse('taken', { data: {} }));

    expect(listener).not.toHaveBeenCalled();
  });

  it('reads the data of a headless action from dataString', async () => {
    const listener = jest.fn();
    nativeNotifier.subscribeToResponses(listener);
    const [, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

    await runTask({ data: buildResponse('snooze', { dataString: JSON.stringify(data) }) });

    expect(listener.mock.calls).toMatchObject([[{ data, action: 'snooze' }]]);
  });
});
