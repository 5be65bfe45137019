import fc from 'fast-check';
import {
  buildDoseLog,
  buildMedication,
  buildSchedule,
  buildWeightEntry,
} from '@test/support/builders';
import { buildReadingAt, buildReportInput } from '@test/support/reportInput';
import { listDates } from './localDate';
import { buildReport, validateReportRange } from './report';

describe('validateReportRange', () => {
  it.each([
    ['2027-01-01', '2027-01-01', null],
    ['2027-01-01', '2027-03-31', null],
    ['2027-01-01', '2027-04-01', 'tooLong'],
    ['2027-01-02', '2027-01-01', 'reversed'],
  ])('gives %s to %s the error %s', (start, end, expected) => {
    expect(validateReportRange({ start, end })).toBe(expected);
  });
});

describe('pressure', () => {
  it('has the morning average that integer arithmetic gives', () => {
    const dayArbitrary = fc.array(fc.integer({ min: 90, max: 260 }), {
      minLength: 1,
      maxLength: 2,
    });
    const property = fc.property(fc.array(dayArbitrary, { minLength: 1, maxLength: 9 }), (days) => {
      const readings = days.flatMap((values, dayIndex) =>
        values.map((systolic, minute) =>
          buildReadingAt(`2027-05-0${dayIndex + 1}T07:0${minute}`, systolic, 80),
        ),
      );
      const doubledTotal = days.reduce((total, values) => total + values[0] + values.at(-1), 0);

      const { averages } = buildReport(buildReportInput({ readings }));

      expect(averages.morning.systolic).toBe(
        Math.floor((doubledTotal + days.length) / (2 * days.length)),
      );
    });

    fc.assert(property, { seed: 1 });
  });

  it('averages the last 7 dates of the period separately', () => {
    const readings = [
      buildReadingAt('2027-05-07T07:00', 160, 100),
      buildReadingAt('2027-05-08T07:00', 130, 80),
      buildReadingAt('2027-05-14T07:00', 120, 76),
    ];

    const { lastWeekAverages } = buildReport(buildReportInput({ readings }));

    expect(lastWeekAverages.morning).toMatchObject({ systolic: 125, diastolic: 78, dayCount: 2 });
  });

  it('has no separate last week in a period of 7 days', () => {
    const range = { start: '2027-05-01', end: '2027-05-07' };

    expect(buildReport(buildReportInput({ range })).lastWeekAverages).toBeNull();
  });

  it('counts the night after the last date, but not the morning after it', () => {
    const readings = [
      buildReadingAt('2027-05-15T00:30', 124, 78),
      buildReadingAt('2027-05-15T07:00', 150, 90),
    ];

    const { averages } = buildReport(buildReportInput({ readings }));

    expect(averages).toMatchObject({ morning: null, evening: { systolic: 124 } });
  });

  it('ranks the highest and lowest reading by systolic, then diastolic pressure', () => {
    const readings = [
      buildReadingAt('2027-05-01T07:00', 150, 95),
      buildReadingAt('2027-05-02T07:00', 150, 88),
      buildReadingAt('2027-05-03T14:00', 98, 70),
      buildReadingAt('2027-05-04T07:00', 120, 60),
    ];

    const report = buildReport(buildReportInput({ readings }));

    expect(report).toMatchObject({ highestReading: readings[0], lowestReading: readings[2] });
  });

  it('counts a hidden reading only as hidden', () => {
    const readings = [
      buildReadingAt('2027-05-02T07:00', 200, 110, { hidden: true, irregularPulse: true }),
      buildReadingAt('2027-05-15T07:00', 200, 110, { hidden: true }),
    ];

    const report = buildReport(buildReportInput({ readings }));

    expect(report).toMatchObject({
      hiddenReadingCount: 1,
      readingCount: 0,
      irregularCount: 0,
      highestReading: null,
    });
  });

  it('has no pulse panel when no reading has a pulse', () => {
    const readings = [buildReadingAt('2027-05-02T07:00', 128, 79, { pulse: null })];

    const { charts } = buildReport(buildReportInput({ readings }));

    expect(charts.pressureAndPulse.panels.map((panel) => panel.quantity)).toEqual(['pressure']);
  });
});

describe('medications', () => {
  const medications = ['a', 'b', 'c'].map((id) => buildMedication({ id }));

  it('computes overall adherence from all doses, not from the ratios', () => {
    const schedules = [
      buildSchedule({ medicationId: 'a', effectiveDate: '2027-05-01' }),
      buildSchedule({ medicationId: 'b', effectiveDate: '2027-05-13' }),
    ];
    const logs = listDates({ start: '2027-05-01', end: '2027-05-14' }).map((date) =>
      buildDoseLog({ medicationId: 'a', date }),
    );

    const report = buildReport(buildReportInput({ medications, schedules, logs }));

    expect(report).toMatchObject({
      adherence: { ratio: 14 / 16 },
      medications: [{ adherence: { ratio: 1 } }, { adherence: { ratio: 0 } }],
    });
  });

  it('has the adherence of each date', () => {
    const schedules = [buildSchedule({ medicationId: 'a', effectiveDate: '2027-05-13' })];
    const logs = [buildDoseLog({ medicationId: 'a', date: '2027-05-14' })];

    const { days } = buildReport(buildReportInput({ medications, schedules, logs }));

    expect(days.slice(-3).map((day) => day.adherence.ratio)).toEqual([null, 0, 1]);
  });

  it('omits a medication that stopped before the period or starts after it', () => {
    const schedules = [
      buildSchedule({ medicationId: 'a', effectiveDate: '2027-04-01' }),
      buildSchedule({ medicationId: 'a', effectiveDate: '2027-04-20', stopped: true }),
      buildSchedule({ medicationId: 'b', effectiveDate: '2027-05-14', startDate: '2027-05-20' }),
    ];

    const report = buildReport(buildReportInput({ medications, schedules }));

    expect(report.medications).toEqual([]);
  });

  it('lists scheduled, then as-needed, then stopped medications', () => {
    const schedules = [
      buildSchedule({ medicationId: 'a' }),
      buildSchedule({ medicationId: 'a', effectiveDate: '2027-05-05', stopped: true }),
      buildSchedule({ medicationId: 'b', frequency: 'asNeeded', timings: ['asNeeded'] }),
      buildSchedule({ medicationId: 'c' }),
    ];

    const report = buildReport(buildReportInput({ medications, schedules }));

    expect(report.medications.map(({ medication }) => medication.id)).toEqual(['c', 'b', 'a']);
  });

  it('marks a date with two changes once', () => {
    const schedules = ['a', 'b'].map((medicationId) =>
      buildSchedule({ medicationId, effectiveDate: '2027-05-11' }),
    );

    const { charts } = buildReport(buildReportInput({ medications, schedules }));

    expect(charts.pressureAndPulse.markedDates).toEqual(['2027-05-11']);
  });
});

it('prefers the latest weight entry to the weight in the profile', () => {
  const latestWeightEntry = buildWeightEntry({ kg: 68.2 });

  expect(buildReport(buildReportInput({ latestWeightEntry })).weightKg).toBe(68.2);
});
