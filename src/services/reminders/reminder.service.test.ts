import { useReminderStatusStore } from '@/stores/reminder.store';
import { getRecords, saveRecords } from '@/stores/record.store';
import type { FakeNotifier } from '@dev/standIns/fakeNotifier';
import { buildReading } from '@test/support/builders';
import {
  getPrescription,
  listStoredDoses,
  startAppWithMedications,
  waitForPendingWork,
} from '@test/support/medicationApp';
import { buildTimings } from '@test/support/medications';
import { setTimeZone } from '@test/support/timeZone';
import { closeAccount } from '../account/accountLifecycle';
import { expireSession } from '../account/session.service';
import { logDoses, snoozeDoses } from '../dose.service';
import { stopMedication } from '../medication.service';
import { cancelAllReminders } from './reminder.service';
import {
  setDrugNamesShown,
  setMeasurementReminder,
  setRemindersEnabled,
} from './reminderPreferences.service';

const NOW = '2027-01-08T06:00Z';
const DOSE_A = 'A_2027-01-08_morning';
const DOSE_B = 'B_2027-01-08_morning';
const DOSE_C = 'C_2027-01-08_morning';

/** Moves the clock to `instant` and returns the one notification that has come due. */
function receiveNotification(notifier: FakeNotifier, instant: string) {
  jest.setSystemTime(new Date(instant));
  const [notification, ...others] = notifier.deliverUntil(new Date());
  if (!notification || others.length > 0)
    throw new Error(`expected one notification by ${instant}`);
  return notification;
}

describe('three medicines at 08:00', () => {
  async function takeFirstAndSnoozeRest() {
    const { notifier } = await startAppWithMedications(NOW, { A: {}, B: {}, C: {} });
    const notification = receiveNotification(notifier, '2027-01-08T08:00Z');
    logDoses([DOSE_A], 'taken');
    await notifier.sendResponse(notification, 'snooze');
    return notifier;
  }

  it('share one notification', async () => {
    const { notifier } = await startAppWithMedications(NOW, { A: {}, B: {}, C: {} });

    const { data } = receiveNotification(notifier, '2027-01-08T08:00Z');

    expect(data.doseIds).toEqual([DOSE_A, DOSE_B, DOSE_C]);
  });

  it('alert at 08:15 only for the snoozed two', async () => {
    const notifier = await takeFirstAndSnoozeRest();

    const notification = receiveNotification(notifier, '2027-01-08T08:15Z');

    expect(notification).toMatchObject({
      triggerAt: new Date('2027-01-08T08:15Z'),
      data: { doseIds: [DOSE_B, DOSE_C] },
    });
  });

  it('keep the time of the first when the rest are taken at 08:15', async () => {
    const notifier = await takeFirstAndSnoozeRest();

    await notifier.sendResponse(receiveNotification(notifier, '2027-01-08T08:15Z'), 'taken');

    expect(listStoredDoses('2027-01-08').map(({ log }) => log?.loggedAt)).toEqual([
      '2027-01-08T08:00:00.000Z',
      '2027-01-08T08:15:00.000Z',
      '2027-01-08T08:15:00.000Z',
    ]);
  });

  it('cannot be snoozed a second time', async () => {
    const notifier = await takeFirstAndSnoozeRest();
    receiveNotification(notifier, '2027-01-08T08:15Z');

    snoozeDoses([DOSE_B, DOSE_C]);
    await waitForPendingWork();

    expect(notifier.scheduled[0]?.triggerAt).toEqual(new Date('2027-01-09T08:00Z'));
  });
});

describe('Taken at 00:20 on the notification of a 23:00 dose', () => {
  async function takeAfterMidnight() {
    const { notifier } = await startAppWithMedications(NOW, {
      A: buildTimings({ bedtime: '23:00' }),
    });
    await notifier.sendResponse(receiveNotification(notifier, '2027-01-09T00:20Z'), 'taken');
    return notifier;
  }

  it('logs the dose of the previous date', async () => {
    await takeAfterMidnight();

    expect(getRecords('doseLog').listAll()).toMatchObject([{ date: '2027-01-08', state: 'taken' }]);
  });

  it('leaves the alert of the next dose', async () => {
    const notifier = await takeAfterMidnight();

    expect(notifier.scheduled[0]?.triggerAt).toEqual(new Date('2027-01-09T23:00Z'));
  });
});

describe('with one medicine at 08:00', () => {
  let app: Awaited<ReturnType<typeof startAppWithMedications>>;

  beforeEach(async () => {
    app = await startAppWithMedications(NOW, { A: {} });
  });

  it('omits its name from the notification by default', () => {
    expect(app.notifier.scheduled[0]?.body).toBe('Morning · 1 medicine');
  });

  it('names it in the notification when the user turns names on', async () => {
    setDrugNamesShown(true);
    await waitForPendingWork();

    expect(app.notifier.scheduled[0]?.body).toBe('A · 1\u00a0tablet');
  });

  it('dismisses the delivered notification when the dose is logged in the app', async () => {
    receiveNotification(app.notifier, '2027-01-08T08:00Z');

    logDoses([DOSE_A], 'skipped');
    await waitForPendingWork();

    expect(app.notifier.delivered).toEqual([]);
  });

  it('keeps a notification that the system is delivering late', async () => {
    jest.setSystemTime(new Date('2027-01-08T08:20Z'));

    await app.backgroundScheduler.runTask();

    expect(app.notifier.scheduled[0]?.data.doseIds).toEqual([DOSE_A]);
  });

  it('schedules only the end of the plan again after a dose is logged', async () => {
    const scheduleNotification = jest.spyOn(app.notifier, 'scheduleNotification');

    logDoses([DOSE_A], 'taken');
    await waitForPendingWork();

    expect(scheduleNotification.mock.calls.map(([{ data }]) => data.kind)).toEqual([
      'dose',
      'renewal',
    ]);
  });

  it('schedules every notification again at launch', async () => {
    const scheduleNotification = jest.spyOn(app.notifier, 'scheduleNotification');

    app.restartApp();
    await waitForPendingWork();

    expect(scheduleNotification).toHaveBeenCalledTimes(64);
  });

  it('moves the alerts to local time after a time zone change', async () => {
    setTimeZone('America/Los_Angeles');

    await app.backgroundScheduler.runTask();

    expect(app.notifier.scheduled[0]?.triggerAt).toEqual(new Date('2027-01-08T16:00Z'));
  });

  it('stores a missed log in a background run', async () => {
    jest.setSystemTime(new Date('2027-01-08T11:01Z'));

    await app.backgroundScheduler.runTask();

    expect(getRecords('doseLog').findById(DOSE_A)).toMatchObject({
      state: 'missed',
      loggedAt: null,
    });
  });

  it.each([
    ['it is stopped', () => stopMedication(getPrescription('A'))],
    ['reminders are turned off', () => setRemindersEnabled(false)],
  ])('cancels its alerts when %s', async (_title, applyChange) => {
    applyChange();
    await waitForPendingWork();

    expect(app.notifier.scheduled).toEqual([]);
  });

  it('still logs from a notification after a 401', async () => {
    expireSession();

    await app.notifier.sendResponse(
      receiveNotification(app.notifier, '2027-01-08T08:00Z'),
      'skipped',
    );

    expect(getRecords('doseLog').findById(DOSE_A)?.state).toBe('skipped');
  });

  it('flags a failure to schedule', async () => {
    jest
      .spyOn(app.notifier, 'scheduleNotification')
      .mockRejectedValue(new Error('alarm limit reached'));

    logDoses([DOSE_A], 'taken');
    await waitForPendingWork();

    expect(useReminderStatusStore.getState().hasSchedulingFailed).toBe(true);
  });

  it('leaves no notification when the account closes during an update', async () => {
    const { notifier } = app;
    receiveNotification(notifier, '2027-01-08T08:00Z');
    const scheduleNotification = notifier.scheduleNotification.bind(notifier);
    jest.spyOn(notifier, 'scheduleNotification').mockImplementationOnce(async (notification) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      await scheduleNotification(notification);
    });
    setDrugNamesShown(true);
    await waitForPendingWork();

    closeAccount();
    await Promise.all([cancelAllReminders(), jest.advanceTimersByTimeAsync(1000)]);

    expect([...notifier.scheduled, ...notifier.delivered]).toEqual([]);
  });
});

it('cancels the measuring reminder of a period once it has a reading', async () => {
  const { notifier } = await startAppWithMedications(NOW, {});
  setMeasurementReminder('morning', { isEnabled: true, time: '07:00' });
  await waitForPendingWork();

  saveRecords('bpReading', [buildReading({ measuredAt: '2027-01-08T06:00:00.000Z' })]);
  await waitForPendingWork();

  expect(notifier.scheduled[0]?.triggerAt).toEqual(new Date('2027-01-09T07:00Z'));
});
