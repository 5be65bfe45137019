import { buildReading } from '@test/support/builders';
import {
  buildMeasurementReminders,
  buildPlanInput,
  buildPrescriptions,
  buildTimings,
} from '@test/support/medications';
import { setTimeZone } from '@test/support/timeZone';
import { toLocalDate } from './localDate';
import { toClockTime } from './localTime';
import { planNotifications, type PlanInput } from './notificationPlan';

/** `now` and the results are in the phone's time zone. */
function listUpcomingAlerts(input: Partial<PlanInput>, now: string) {
  return planNotifications(buildPlanInput(input), new Date(now)).upcomingAlerts.map(
    ({ kind, triggerAt }) => `${toLocalDate(triggerAt)} ${toClockTime(triggerAt)} ${kind}`,
  );
}

describe('across DST changes in Europe/Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it.each([
    ['2027-03-27', '2027-03-28', '2027-03-29'],
    ['2027-10-30', '2027-10-31', '2027-11-01'],
  ])('alerts a daily dose at 08:00 on %s, %s and %s', (...dates) => {
    const alerts = listUpcomingAlerts(buildPrescriptions({ A: {} }), `${dates[0]}T00:00`);

    expect(alerts.slice(0, 3)).toEqual(dates.map((date) => `${date} 08:00 dose`));
  });

  it('alerts an every-other-day dose on alternate dates', () => {
    const records = buildPrescriptions({
      B: { frequency: 'everyOtherDay', effectiveDate: '2027-03-26' },
    });

    const alerts = listUpcomingAlerts(records, '2027-03-26T06:00');

    expect(alerts.slice(0, 3)).toEqual([
      '2027-03-26 08:00 dose',
      '2027-03-28 08:00 dose',
      '2027-03-30 08:00 dose',
    ]);
  });

  it.each([
    ['2027-03-28', '03:30'],
    ['2027-10-31', '02:30'],
  ])('alerts a 02:30 dose once on %s, at %s', (date, time) => {
    const records = buildPrescriptions({ C: buildTimings({ waking: '02:30' }) });

    const alerts = listUpcomingAlerts(records, `${date}T00:00`);

    expect(alerts.filter((alert) => alert.startsWith(date))).toEqual([`${date} ${time} dose`]);
  });
});

describe('the limit of 64', () => {
  it('ends with a renewal at the time of the first alert that has no room', () => {
    const records = buildPrescriptions({
      A: buildTimings({ morning: '08:00', evening: '19:00' }),
      B: buildTimings({ morning: '08:00', evening: '19:00' }),
      C: buildTimings({ morning: '08:00' }),
      D: buildTimings({ noon: '12:00' }),
    });

    const alerts = listUpcomingAlerts(records, '2027-01-08T06:00');

    expect(alerts.slice(62)).toEqual(['2027-01-28 19:00 dose', '2027-01-29 08:00 renewal']);
  });

  it('is reached by a weekly medication that starts in six months', () => {
    const records = buildPrescriptions({ A: { frequency: 'weekly', startDate: '2027-07-08' } });

    expect(listUpcomingAlerts(records, '2027-01-08T06:00')).toHaveLength(64);
  });

  it('is shared with measuring reminders', () => {
    const input = {
      ...buildPrescriptions({ A: {} }),
      measurementReminders: buildMeasurementReminders(true),
    };

    expect(listUpcomingAlerts(input, '2027-01-08T06:00')).toHaveLength(64);
  });
});

it('alerts at the end of a snooze that runs past the deadline', () => {
  const input = {
    ...buildPrescriptions({ A: {} }),
    snoozes: { 'A_2027-01-08_morning': '2027-01-08T11:10:00Z' },
  };

  expect(listUpcomingAlerts(input, '2027-01-08T11:05')[0]).toBe('2027-01-08 11:10 snoozedDose');
});

describe('measuring reminders', () => {
  const measurementReminders = buildMeasurementReminders(true);

  it.each([
    ['a morning reading', { measuredAt: '2027-01-08T05:30:00Z' }, '21:00'],
    ['a hidden morning reading', { measuredAt: '2027-01-08T05:30:00Z', hidden: true }, '07:00'],
    ['a reading at 03:00', { measuredAt: '2027-01-08T03:00:00Z' }, '07:00'],
  ])(
    'after %s, the next is at the first period without a reading',
    (_title, reading, expectedTime) => {
      const alerts = listUpcomingAlerts(
        { measurementReminders, readings: [buildReading(reading)] },
        '2027-01-08T06:00',
      );

      expect(alerts[0]).toBe(`2027-01-08 ${expectedTime} measurement`);
    },
  );
});
