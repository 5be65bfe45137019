import { buildChange } from '@/stores/database/changes';
import { useReminderStatusStore } from '@/stores/reminder.store';
import { getRecords, saveRecords } from '@/stores/record.store';
import { buildDoseLog, buildReading } from '@test/support/builders';
import {
  getPrescription,
  receiveNotification,
  startAppWithMedications,
  waitForPendingWork,
} from '@test/support/medicationApp';
import { setTimeZone } from '@test/support/timeZone';
import { closeAccount } from '../account/accountLifecycle';
import { expireSession } from '../account/session.service';
import { logDoses } from '../dose.service';
import { stopMedication } from '../medication.service';
import { cancelAllReminders } from './reminder.service';
import {
  setDrugNamesShown,
  setMeasurementReminder,
  setRemindersEnabled,
} from './reminderPreferences.service';

const NOW = '2027-01-08T06:00Z';
const DOSE_A = 'A_2027-01-08_morning';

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

  it('keeps a notification that is delivered just after the plan was made', async () => {
    jest.setSystemTime(new Date('2027-01-08T07:59:59.999Z'));
    app.notifier.deliverUntil(new Date('2027-01-08T08:00Z'));

    await app.backgroundScheduler.runTask();

    expect(app.notifier.delivered).toHaveLength(1);
  });

  it('cancels the alert of a dose that was logged on another phone', async () => {
    const log = buildDoseLog({ medicationId: 'A' });
    app.session.store.pushChanges([buildChange('doseLog', log, new Date().toISOString())]);

    await app.backgroundScheduler.runTask();

    expect(app.notifier.scheduled[0]?.triggerAt).toEqual(new Date('2027-01-09T08:00Z'));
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
