import { buildMeal, buildProfile, buildWeightEntry } from '@test/support/builders';
import { buildMealOn, buildReadingAt, buildReportInput } from '@test/support/reportInput';
import { setTimeZone, TIME_ZONES } from '@test/support/timeZone';
import { summarizeDays } from './daySummaries';
import { buildCharts, GRAPH_KINDS } from './graphs';

const RANGE = { start: '2027-05-01', end: '2027-05-03' };

function buildPanels(kind, records, readingFilter = 'all') {
  const input = buildReportInput(records);
  return buildCharts(summarizeDays(input, RANGE), input.profile, readingFilter)[kind].panels;
}

/** Returns the daily values of each series of a graph, by series name. */
function buildValues(kind, records, readingFilter?) {
  const series = buildPanels(kind, records, readingFilter).flatMap((panel) => panel.series);
  return Object.fromEntries(series.map(({ name, values }) => [name, values]));
}

it.each(GRAPH_KINDS)('has null, not 0, for each date without records in the %s graph', (kind) => {
  const values = buildValues(kind, {});

  expect(new Set(Object.values(values).flat())).toEqual(new Set([null]));
});

describe('pressure', () => {
  it.each([
    ['all', 130],
    ['morning', 140],
    ['evening', 126],
  ])('has the mean of %s readings for each date', (readingFilter, expected) => {
    const readings = [
      buildReadingAt('2027-05-01T07:00', 140, 90),
      buildReadingAt('2027-05-01T14:00', 124, 80),
      buildReadingAt('2027-05-01T21:00', 126, 82),
    ];

    const { systolic } = buildValues('pressure', { readings }, readingFilter);

    expect(systolic).toEqual([expected, null, null]);
  });

  it('counts a reading at 03:59 to the previous date', () => {
    const readings = [
      buildReadingAt('2027-05-01T03:59', 150, 90),
      buildReadingAt('2027-05-04T03:59', 128, 80),
    ];

    const { systolic } = buildValues('pressure', { readings });

    expect(systolic).toEqual([null, null, 128]);
  });

  it('omits hidden readings and imported duplicates', () => {
    const readings = [
      buildReadingAt('2027-05-01T07:00', 132, 84, { source: 'health' }),
      buildReadingAt('2027-05-01T07:01', 132, 84),
      buildReadingAt('2027-05-01T07:02', 120, 80),
      buildReadingAt('2027-05-01T07:03', 200, 110, { source: 'health', hidden: true }),
    ];

    const { systolic } = buildValues('pressure', { readings });

    expect(systolic).toEqual([126, null, null]);
  });

  it('has 135/85 as a reference when the profile has no target', () => {
    const [panel] = buildPanels('pressure', {});

    expect(panel).toMatchObject({
      targetKind: 'reference',
      series: [{ target: 135 }, { target: 85 }],
    });
  });

  it('has the target of the profile', () => {
    const profile = buildProfile({ targetSystolic: 125, targetDiastolic: 75 });

    const [panel] = buildPanels('pressure', { profile });

    expect(panel).toMatchObject({
      targetKind: 'personal',
      series: [{ target: 125 }, { target: 75 }],
    });
  });
});

describe('salt and pressure', () => {
  it('pairs salt with the first of repeated readings on the next morning', () => {
    const meals = [buildMealOn('2027-05-01', 7)];
    const readings = [
      buildReadingAt('2027-05-02T07:00', 142, 90),
      buildReadingAt('2027-05-02T07:02', 134, 86),
    ];

    const values = buildValues('saltAndPressure', { meals, readings });

    expect(values).toEqual({
      systolic: [142, null, null],
      diastolic: [90, null, null],
      salt: [7, null, null],
    });
  });

  it('omits a date that lacks either its salt or a reading on the next morning', () => {
    const meals = [buildMealOn('2027-05-01', 7)];
    const readings = [
      buildReadingAt('2027-05-02T11:01', 142, 90),
      buildReadingAt('2027-05-03T07:00', 134, 86),
    ];

    const values = buildValues('saltAndPressure', { meals, readings });

    expect(values).toMatchObject({ systolic: [null, null, null], salt: [null, null, null] });
  });
});

it('averages the pulse of the readings that have one', () => {
  const readings = [
    buildReadingAt('2027-05-01T07:00', 128, 79, { pulse: null }),
    buildReadingAt('2027-05-01T21:00', 130, 80, { pulse: 66 }),
    buildReadingAt('2027-05-02T07:00', 128, 79, { pulse: null }),
  ];

  const { pulse } = buildValues('pulse', { readings });

  expect(pulse).toEqual([66, null, null]);
});

it('sums the salt of each date, and keeps a logged 0 g', () => {
  const meals = [
    buildMealOn('2027-05-01', 1.5),
    buildMealOn('2027-05-01', 2),
    buildMealOn('2027-05-03', 0),
  ];

  const { salt } = buildValues('salt', { meals });

  expect(salt).toEqual([3.5, null, 0]);
});

it('has no potassium for a date whose dishes have none', () => {
  const { potassium } = buildValues('potassium', { meals: [buildMealOn('2027-05-01', 2)] });

  expect(potassium).toEqual([null, null, null]);
});

it('has the last visible weight of each date', () => {
  const weightEntries = [
    buildWeightEntry({ measuredAt: '2027-05-02T07:00:00.000Z', kg: 71 }),
    buildWeightEntry({ measuredAt: '2027-05-02T20:00:00.000Z', kg: 72 }),
    buildWeightEntry({ measuredAt: '2027-05-02T21:00:00.000Z', kg: 95, hidden: true }),
  ];

  const { weight } = buildValues('weight', { weightEntries });

  expect(weight).toEqual([null, 72, null]);
});

it.each(TIME_ZONES)('keeps a meal on its recorded date when the phone is in %s', (timeZone) => {
  setTimeZone(timeZone);
  const meals = [buildMeal({ eatenAt: '2027-05-01T22:30:00.000Z', utcOffsetMinutes: 540 })];

  const { salt } = buildValues('salt', { meals });

  expect(salt).toEqual([null, 1.5, null]);
});
