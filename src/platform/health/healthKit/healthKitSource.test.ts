import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import { setTimeZone } from '@test/support/timeZone';
import { healthKitSource } from './healthKitSource';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  queryCorrelationSamplesWithAnchor: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
}));

const MEASURED_AT = new Date('2027-01-08T07:00:00Z');

function buildSample(overrides = {}, bundleIdentifier = 'com.example.monitor') {
  return {
    uuid: '5B1D7A52-0C5E-4B7B-9E0A-3F6C2D8E1A47',
    startDate: MEASURED_AT,
    endDate: MEASURED_AT,
    sourceRevision: { source: { name: 'Home monitor', bundleIdentifier } },
    metadata: {},
    ...overrides,
  };
}

/** `objects` comes from a Swift set, so its order is arbitrary. */
function buildCorrelation({ systolic = 128, diastolic = 79, unit = 'mmHg', ...overrides } = {}) {
  const objects = [
    { quantityType: 'HKQuantityTypeIdentifierBloodPressureDiastolic', quantity: diastolic, unit },
    { quantityType: 'HKQuantityTypeIdentifierBloodPressureSystolic', quantity: systolic, unit },
  ];
  return buildSample({ objects, ...overrides });
}

/** The anchors are `anchor-1`, `anchor-2` and so on; an empty page follows the last of `pages`. */
function mockCorrelationPages(...pages) {
  [...pages, {}].forEach((page, index) =>
    HealthKit.queryCorrelationSamplesWithAnchor.mockResolvedValueOnce({
      correlations: [],
      deletedSamples: [],
      newAnchor: `anchor-${index + 1}`,
      ...page,
    }),
  );
}

async function readCorrelation(correlation) {
  const onPage = jest.fn();
  mockCorrelationPages({ correlations: [correlation] });
  await healthKitSource.readPressureChanges(null, onPage);
  return onPage.mock.calls[0][0].samples[0];
}

beforeEach(() => jest.clearAllMocks());

describe('readPressureChanges', () => {
  it('converts a correlation', async () => {
    const sample = await readCorrelation(buildCorrelation({ systolic: 128, diastolic: 79 }));

    expect(sample).toEqual({
      externalId: '5B1D7A52-0C5E-4B7B-9E0A-3F6C2D8E1A47',
      measuredAt: MEASURED_AT,
      utcOffsetMinutes: null,
      sourceId: 'com.example.monitor',
      sourceName: 'Home monitor',
      systolic: 128,
      diastolic: 79,
      arm: null,
    });
  });

  it('converts kilopascals to mmHg', async () => {
    const sample = await readCorrelation(buildCorrelation({ systolic: 16, unit: 'kPa' }));

    expect(sample.systolic).toBeCloseTo(120, 1);
  });

  it.each([
    ['an unknown unit', { unit: 'atm' }],
    ['a missing quantity', { objects: [] }],
  ])('returns NaN for %s', async (_description, overrides) => {
    const sample = await readCorrelation(buildCorrelation(overrides));

    expect(sample.systolic).toBeNaN();
  });

  it('takes the offset from the time zone in the metadata', async () => {
    const sample = await readCorrelation(
      buildCorrelation({ metadata: { HKTimeZone: 'Asia/Tokyo' } }),
    );

    expect(sample.utcOffsetMinutes).toBe(540);
  });

  it('reports deletions', async () => {
    const onPage = jest.fn();
    mockCorrelationPages({ deletedSamples: [{ uuid: 'A1' }] });

    await healthKitSource.readPressureChanges('anchor-0', onPage);

    expect(onPage).toHaveBeenCalledWith({ samples: [], deletedExternalIds: ['A1'] });
  });

  it('follows anchors until a page is empty', async () => {
    mockCorrelationPages(
      { correlations: [buildCorrelation()] },
      { deletedSamples: [{ uuid: 'A1' }] },
    );

    const cursor = await healthKitSource.readPressureChanges('anchor-0', jest.fn());

    const { calls } = HealthKit.queryCorrelationSamplesWithAnchor.mock;
    expect(calls.map(([, { anchor }]) => anchor)).toEqual(['anchor-0', 'anchor-1', 'anchor-2']);
    expect(cursor).toBe('anchor-3');
  });
});

describe('readWeightChanges', () => {
  it("reads kilograms whatever the user's preferred unit", async () => {
    const onPage = jest.fn();
    HealthKit.queryQuantitySamplesWithAnchor.mockImplementation(
      async (_type, { anchor, unit }) => ({
        samples: anchor ? [] : [buildSample({ quantity: unit === 'kg' ? 70.8 : 156 })],
        deletedSamples: [],
        newAnchor: 'anchor-1',
      }),
    );

    await healthKitSource.readWeightChanges(null, onPage);

    expect(onPage.mock.calls[0][0].samples).toMatchObject([{ kg: 70.8 }]);
  });
});

describe('readHeartRates', () => {
  const morning = { start: new Date('2027-01-08T06:59Z'), end: new Date('2027-01-08T07:01Z') };
  const evening = { start: new Date('2027-01-08T19:59Z'), end: new Date('2027-01-08T20:01Z') };

  it('reads all intervals in one query, in beats per minute', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([]);

    await healthKitSource.readHeartRates('com.example.monitor', [morning, evening]);

    const OR = [
      { date: { startDate: morning.start, endDate: morning.end } },
      { date: { startDate: evening.start, endDate: evening.end } },
    ];
    expect(HealthKit.queryQuantitySamples.mock.calls).toEqual([
      ['HKQuantityTypeIdentifierHeartRate', { filter: { OR }, limit: 0, unit: 'count/min' }],
    ]);
  });

  it('omits samples from other apps', async () => {
    HealthKit.queryQuantitySamples.mockResolvedValue([
      buildSample({ quantity: 90 }, 'com.example.watch'),
      buildSample({ quantity: 66 }, 'com.example.monitor'),
    ]);

    const samples = await healthKitSource.readHeartRates('com.example.monitor', [morning]);

    expect(samples).toEqual([{ measuredAt: MEASURED_AT, beatsPerMinute: 66 }]);
  });
});

describe('readStepTotals', () => {
  const range = { start: '2027-03-27', end: '2027-03-28' };

  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('sums by day between local midnights, across a DST change', async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);

    await healthKitSource.readStepTotals(range);

    const date = {
      startDate: new Date('2027-03-26T23:00Z'),
      endDate: new Date('2027-03-28T22:00Z'),
    };
    expect(HealthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierStepCount',
      ['cumulativeSum'],
      date.startDate,
      { day: 1 },
      { filter: { date }, unit: 'count' },
    );
  });

  it('returns the buckets in the range that have a sum, by local date', async () => {
    HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
      { startDate: new Date('2027-03-25T23:00Z'), sumQuantity: { quantity: 12, unit: 'count' } },
      { startDate: new Date('2027-03-26T23:00Z'), sumQuantity: { quantity: 8000, unit: 'count' } },
      { startDate: new Date('2027-03-27T23:00Z') },
    ]);

    const totals = await healthKitSource.readStepTotals(range);

    expect(totals).toEqual([{ date: '2027-03-27', steps: 8000 }]);
  });
});

it('opens the Health app as its settings', async () => {
  await healthKitSource.openSettings();

  expect(openURL).toHaveBeenCalledWith('x-apple-health://');
});
