import { aggregateGroupByPeriod, getChanges, readRecords } from 'react-native-health-connect';
import { setTimeZone } from '@test/support/timeZone';
import { healthConnectSource } from './healthConnectSource';

jest.mock('react-native-health-connect');

const PACKAGE_NAME = 'com.withings.wiscale2';
const RECORD_FIELDS = {
  time: '2027-01-08T07:00:00.123456789Z',
  zoneOffset: { id: '+01:00', totalSeconds: 3600 },
  metadata: { id: '0b9c1c1e-6f0a-3c55-8d52-7a1f4e2b9d30', dataOrigin: PACKAGE_NAME },
};
const PRESSURE_RECORD = {
  ...RECORD_FIELDS,
  systolic: { inMillimetersOfMercury: 128 },
  diastolic: { inMillimetersOfMercury: 79 },
  measurementLocation: 3,
  bodyPosition: 2,
};

function buildChanges(overrides = {}) {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    nextChangesToken: 'new-token',
    changesTokenExpired: false,
    hasMore: false,
    ...overrides,
  };
}

async function collectChanges(readChanges, changesToken) {
  const pages = [];
  const cursor = await readChanges(changesToken, (page) => pages.push(page));
  return {
    cursor,
    samples: pages.flatMap((page) => page.samples),
    deletedExternalIds: pages.flatMap((page) => page.deletedExternalIds),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  getChanges.mockResolvedValue(buildChanges());
  readRecords.mockResolvedValue({ records: [], pageToken: null });
  aggregateGroupByPeriod.mockResolvedValue([]);
});

describe('without a changes token', () => {
  it('converts a blood pressure record', async () => {
    readRecords.mockResolvedValue({ records: [PRESSURE_RECORD], pageToken: null });

    const { samples } = await collectChanges(healthConnectSource.readPressureChanges, null);

    expect(samples).toEqual([
      {
        externalId: '0b9c1c1e-6f0a-3c55-8d52-7a1f4e2b9d30',
        measuredAt: new Date('2027-01-08T07:00:00.123Z'),
        utcOffsetMinutes: 60,
        sourceId: PACKAGE_NAME,
        sourceName: 'Withings',
        systolic: 128,
        diastolic: 79,
        arm: 'left',
      },
    ]);
  });

  it('converts a weight record that has no zone offset', async () => {
    const record = { ...RECORD_FIELDS, zoneOffset: null, weight: { inKilograms: 70.8 } };
    readRecords.mockResolvedValue({ records: [record], pageToken: null });

    const { samples } = await collectChanges(healthConnectSource.readWeightChanges, null);

    expect(samples).toMatchObject([{ kg: 70.8, utcOffsetMinutes: null }]);
  });

  it('takes a token for the one type before the backfill', async () => {
    const { cursor } = await collectChanges(healthConnectSource.readWeightChanges, null);

    expect(cursor).toBe('new-token');
    expect(getChanges).toHaveBeenCalledWith({ recordTypes: ['Weight'] });
    expect(getChanges.mock.invocationCallOrder[0]).toBeLessThan(
      readRecords.mock.invocationCallOrder[0],
    );
  });

  it('follows page tokens until one is empty', async () => {
    readRecords.mockImplementation(async (_type, { pageToken }) => ({
      records: [PRESSURE_RECORD],
      pageToken: pageToken === 'page-2' ? '' : 'page-2',
    }));

    const { samples } = await collectChanges(healthConnectSource.readPressureChanges, null);

    expect(samples).toHaveLength(2);
  });
});

describe('with a changes token', () => {
  it('reports upsertions and deletions', async () => {
    getChanges.mockResolvedValue(
      buildChanges({
        upsertionChanges: [{ record: { ...PRESSURE_RECORD, recordType: 'BloodPressure' } }],
        deletionChanges: [{ recordId: 'A1' }],
      }),
    );

    const changes = await collectChanges(healthConnectSource.readPressureChanges, 'token-1');

    expect(changes).toMatchObject({ samples: [{ systolic: 128 }], deletedExternalIds: ['A1'] });
  });

  it('continues while hasMore is true', async () => {
    getChanges.mockResolvedValueOnce(buildChanges({ nextChangesToken: 'token-2', hasMore: true }));
    getChanges.mockResolvedValueOnce(buildChanges({ nextChangesToken: 'token-3' }));

    const { cursor } = await collectChanges(healthConnectSource.readPressureChanges, 'token-1');

    expect(getChanges).toHaveBeenLastCalledWith({ changesToken: 'token-2' });
    expect(cursor).toBe('token-3');
  });

  it('takes a new token and backfills when the token has expired', async () => {
    getChanges.mockResolvedValueOnce(
      buildChanges({ nextChangesToken: '', changesTokenExpired: true }),
    );
    readRecords.mockResolvedValue({ records: [PRESSURE_RECORD], pageToken: null });

    const changes = await collectChanges(healthConnectSource.readPressureChanges, 'token-1');

    expect(changes).toMatchObject({ samples: [{ systolic: 128 }], cursor: 'new-token' });
  });
});

describe('readHeartRates', () => {
  function buildInterval(date) {
    return { start: new Date(`${date}T06:59Z`), end: new Date(`${date}T07:01Z`) };
  }

  function buildHeartRateRecord(time, beatsPerMinute) {
    return { startTime: time, endTime: time, samples: [{ time, beatsPerMinute }] };
  }

  it("reads the app's records once for each group of nearby intervals", async () => {
    const intervals = ['2027-01-08', '2026-06-01', '2027-01-06'].map(buildInterval);

    await healthConnectSource.readHeartRates(PACKAGE_NAME, intervals);

    const expectedRanges = [
      { startTime: '2026-06-01T06:59:00.000Z', endTime: '2026-06-01T07:01:00.000Z' },
      { startTime: '2027-01-06T06:59:00.000Z', endTime: '2027-01-08T07:01:00.000Z' },
    ];
    expect(readRecords.mock.calls).toEqual(
      expectedRanges.map((range) => [
        'HeartRate',
        { timeRangeFilter: { operator: 'between', ...range }, dataOriginFilter: [PACKAGE_NAME] },
      ]),
    );
  });

  it('omits the records between the intervals', async () => {
    const intervals = ['2027-01-07', '2027-01-08'].map(buildInterval);
    const records = [
      buildHeartRateRecord('2027-01-07T07:00:00Z', 66),
      buildHeartRateRecord('2027-01-07T15:00:00Z', 110),
    ];
    readRecords.mockResolvedValue({ records, pageToken: null });

    const samples = await healthConnectSource.readHeartRates(PACKAGE_NAME, intervals);

    expect(samples).toEqual([{ measuredAt: new Date('2027-01-07T07:00Z'), beatsPerMinute: 66 }]);
  });
});

describe('readStepTotals', () => {
  const range = { start: '2027-03-27', end: '2027-03-28' };

  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('aggregates by day between local midnights, across a DST change', async () => {
    await healthConnectSource.readStepTotals(range);

    expect(aggregateGroupByPeriod).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-03-26T23:00:00.000Z',
        endTime: '2027-03-28T22:00:00.000Z',
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
  });

  it('dates a bucket by its local start time', async () => {
    aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-03-27T00:00', endTime: '2027-03-28T00:00', result: { COUNT_TOTAL: 8000 } },
    ]);

    const totals = await healthConnectSource.readStepTotals(range);

    expect(totals).toEqual([{ date: '2027-03-27', steps: 8000 }]);
  });
});
