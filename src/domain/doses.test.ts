import { buildDoseLog, buildSchedule } from '@test/support/builders';
import { buildPrescriptions, buildTimings } from '@test/support/medications';
import { setTimeZone } from '@test/support/timeZone';
import { listDoses, previewDoses } from './doses';
import { listDates } from './localDate';

const DATE = '2027-01-08';
const AFTERNOON = new Date('2027-01-08T15:00:00Z');

describe('listDoses', () => {
  it.each([
    ['00:00:00', 'pending'],
    ['11:00:59', 'pending'],
    ['11:01:00', 'missed'],
  ])('at %s, an 08:00 dose without a log is %s', (time, state) => {
    const records = buildPrescriptions({ A: {} });

    const doses = listDoses([DATE], records, new Date(`${DATE}T${time}Z`));

    expect(doses).toMatchObject([{ id: 'A_2027-01-08_morning', state }]);
  });

  it('does not count a dose as missed when its schedule was saved after the deadline', () => {
    const records = buildPrescriptions({ A: { savedAt: '2027-01-08T11:01:00Z' } });

    expect(listDoses([DATE], records, AFTERNOON)).toMatchObject([{ state: 'untracked' }]);
  });

  it('keeps a dose untracked after a time zone change', () => {
    const records = buildPrescriptions({ A: { savedAt: '2027-01-08T12:00:00Z' } });
    setTimeZone('America/Los_Angeles');

    const doses = listDoses([DATE], records, new Date('2027-01-10T00:00:00Z'));

    expect(doses).toMatchObject([{ state: 'untracked' }]);
  });

  it.each([
    ['everyOtherDay', ['2027-01-09', '2027-01-11', '2027-01-13', '2027-01-15']],
    ['weekly', ['2027-01-09', '2027-01-16']],
    ['asNeeded', []],
  ] as const)('counts %s doses from the start date', (frequency, expectedDates) => {
    const records = buildPrescriptions({ A: { frequency, startDate: '2027-01-09' } });

    const doses = listDoses(
      listDates({ start: '2027-01-01', end: '2027-01-16' }),
      records,
      AFTERNOON,
    );

    expect(doses.map(({ date }) => date)).toEqual(expectedDates);
  });

  it.each([
    ['03:59', '2027-01-09T03:59:00Z'],
    ['04:00', '2027-01-08T04:00:00Z'],
  ])('schedules the bedtime dose at %s for %s', (bedtime, expectedInstant) => {
    const records = buildPrescriptions({ A: buildTimings({ bedtime }) });

    const doses = listDoses([DATE], records, AFTERNOON);

    expect(doses).toMatchObject([{ date: DATE, scheduledFor: new Date(expectedInstant) }]);
  });

  it('adds no second dose on the date when a taken dose moves to another timing', () => {
    const records = buildPrescriptions({ A: buildTimings({ evening: '19:00' }) });
    const logs = [buildDoseLog({ medicationId: 'A', timing: 'morning' })];

    const doses = listDoses([DATE], { ...records, logs }, AFTERNOON);

    expect(doses).toMatchObject([{ timing: 'morning', state: 'taken' }]);
  });

  it('schedules the new timing on the date when a skipped dose moves to it', () => {
    const records = buildPrescriptions({ A: buildTimings({ evening: '19:00' }) });
    const logs = [buildDoseLog({ medicationId: 'A', timing: 'morning', state: 'skipped' })];

    const doses = listDoses([DATE], { ...records, logs }, AFTERNOON);

    expect(doses).toMatchObject([{ state: 'skipped' }, { timing: 'evening', state: 'pending' }]);
  });

  it('keeps the amount and time of a taken dose when the schedule changes on its date', () => {
    const records = buildPrescriptions({ A: { dose: 2, ...buildTimings({ morning: '09:30' }) } });
    const logs = [buildDoseLog({ medicationId: 'A', dose: 1, reminderTime: '08:00' })];

    const doses = listDoses([DATE], { ...records, logs }, AFTERNOON);

    expect(doses).toMatchObject([{ state: 'taken', dose: 1, reminderTime: '08:00' }]);
  });

  it.each([
    ['taken', 1],
    ['skipped', 1],
    ['missed', 0],
  ] as const)('on the date of a stop, a %s log gives %i dose', (state, expectedCount) => {
    const records = buildPrescriptions({ A: { stopped: true } });
    const logs = [buildDoseLog({ medicationId: 'A', state })];

    expect(listDoses([DATE], { ...records, logs }, AFTERNOON)).toHaveLength(expectedCount);
  });

  it('returns a missed dose to pending when its time is moved to later that day', () => {
    const records = buildPrescriptions({ A: buildTimings({ morning: '16:00' }) });
    const logs = [buildDoseLog({ medicationId: 'A', state: 'missed' })];

    expect(listDoses([DATE], { ...records, logs }, AFTERNOON)).toMatchObject([
      { state: 'pending' },
    ]);
  });

  it.each(['2027-03-28', '2027-10-31'])('has one 02:30 dose on the DST change of %s', (date) => {
    setTimeZone('Europe/Berlin');
    const records = buildPrescriptions({ C: buildTimings({ waking: '02:30' }) });

    expect(listDoses([date], records, AFTERNOON)).toHaveLength(1);
  });
});

describe('previewDoses', () => {
  it('omits a dose that was taken today before it was moved', () => {
    const schedule = buildSchedule(buildTimings({ evening: '19:00' }));
    const logs = [buildDoseLog({ date: DATE, timing: 'morning' })];

    expect(previewDoses(schedule, logs, 1, AFTERNOON)).toEqual([
      { date: '2027-01-09', time: '19:00' },
    ]);
  });

  it('starts with the first dose whose deadline has not passed', () => {
    const schedule = buildSchedule({
      frequency: 'everyOtherDay',
      ...buildTimings({ morning: '08:00', evening: '19:00' }),
    });

    expect(previewDoses(schedule, [], 3, AFTERNOON)).toEqual([
      { date: '2027-01-08', time: '19:00' },
      { date: '2027-01-10', time: '08:00' },
      { date: '2027-01-10', time: '19:00' },
    ]);
  });
});
