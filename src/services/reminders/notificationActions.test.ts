import { getRecords } from '@/stores/record.store';
import {
  listStoredDoses,
  receiveNotification,
  startAppWithMedications,
  waitForPendingWork,
} from '@test/support/medicationApp';
import { buildTimings } from '@test/support/medications';
import { logDoses, snoozeDoses } from '../dose.service';

const NOW = '2027-01-08T06:00Z';
const DOSE_A = 'A_2027-01-08_morning';
const DOSE_B = 'B_2027-01-08_morning';
const DOSE_C = 'C_2027-01-08_morning';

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
