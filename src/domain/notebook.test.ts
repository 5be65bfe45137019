import { buildReading } from '@test/support/builders';
import { setTimeZone, TIME_ZONES } from '@test/support/timeZone';
import {
  buildNotebookEntries,
  getCellTarget,
  getDayTarget,
  getWeekEnd,
  getWeekIndex,
  getWeekRange,
} from './notebook';

describe('buildNotebookEntries', () => {
  const range = { start: '2027-01-08', end: '2027-01-08' };

  it('gives every reading a status', () => {
    const readings = [
      buildReading(),
      buildReading({ source: 'health' }),
      buildReading({ source: 'health', hidden: true }),
    ];

    const entries = buildNotebookEntries(readings, range);

    expect(entries.map(({ status }) => status)).toEqual(['counted', 'duplicate', 'hidden']);
  });

  it('selects readings by the date on which their evening began', () => {
    const previousEvening = buildReading({ measuredAt: '2027-01-08T01:00:00Z' });
    const evening = buildReading({ measuredAt: '2027-01-09T01:00:00Z' });

    const entries = buildNotebookEntries([previousEvening, evening], range);

    expect(entries.map(({ reading }) => reading)).toEqual([evening]);
  });
});

describe('weeks', () => {
  it.each([
    ['2027-01-09', 0, '2027-01-09'],
    ['2027-01-10', 0, '2027-01-16'],
    ['2027-01-10', 1, '2027-01-10'],
    ['2027-01-09', 6, '2027-01-15'],
  ])('ends the week of %s, with first weekday %s, on %s', (date, firstWeekdayIndex, expected) => {
    expect(getWeekEnd(date, firstWeekdayIndex)).toBe(expected);
  });

  it.each(TIME_ZONES)('finds the week of a date ten years back in %s', (timeZone) => {
    setTimeZone(timeZone);

    const week = getWeekRange(getWeekIndex('2017-07-02', '2027-01-09'), '2027-01-09');

    expect(week).toEqual({ start: '2017-07-02', end: '2017-07-08' });
  });
});

describe('getCellTarget', () => {
  const morning = new Date('2027-01-09T06:30:00Z');
  const afterMidnight = new Date('2027-01-09T00:30:00Z');

  it.each([
    ['morning', '07:00'],
    ['evening', '21:00'],
  ] as const)('opens a past %s at %s', (period, time) => {
    expect(getCellTarget('2027-01-08', period, morning)).toEqual({ date: '2027-01-08', time });
  });

  it('opens the current period at the current time', () => {
    expect(getCellTarget('2027-01-09', 'morning', morning)).toEqual({ date: '2027-01-09' });
  });

  it('treats the previous evening as current after midnight', () => {
    expect(getCellTarget('2027-01-08', 'evening', afterMidnight)).toEqual({ date: '2027-01-09' });
  });

  it('returns null for a period that has not begun', () => {
    expect(getCellTarget('2027-01-09', 'evening', morning)).toBeNull();
  });
});

describe('getDayTarget', () => {
  it('opens a past date at the current time of day', () => {
    expect(getDayTarget('2027-01-05', new Date('2027-01-09T13:00:00Z'))).toEqual({
      date: '2027-01-05',
    });
  });

  it('opens a past date in its evening when the current time is before 04:00', () => {
    const target = getDayTarget('2027-01-05', new Date('2027-01-09T01:00:00Z'));

    expect(target).toEqual({ date: '2027-01-05', time: '21:00' });
  });
});
