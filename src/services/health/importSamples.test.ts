import { computePeriodAverages } from '@/domain/bloodPressure';
import { selectCountedReadings } from '@/domain/countedReadings';
import { buildChange } from '@/stores/database/changes';
import { getRecords, saveRecords, subscribeToLocalEdits } from '@/stores/record.store';
import { buildReading } from '@test/support/builders';
import { NOW, startConnectedApp } from '@test/support/healthTestApp';
import { requestSync } from '../sync/sync.service';
import { importHealthData } from './healthImport.service';

const listReadings = () => getRecords('bpReading').listAll();

let app;
let source;

beforeEach(async () => {
  app = await startConnectedApp();
  source = app.healthSource;
});

it('imports a reading and a weight once across two imports', async () => {
  source.writePressure({ systolic: 128, diastolic: 79 });
  source.writeWeight({ kg: 70.8 });

  await importHealthData();
  await importHealthData();

  expect(listReadings()).toMatchObject([{ systolic: 128, diastolic: 79, source: 'health' }]);
  expect(getRecords('weightEntry').listAll()).toMatchObject([{ kg: 70.8, source: 'health' }]);
});

it('imports readings that were written after the last import but measured before it', async () => {
  const dates = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
  jest.setSystemTime(new Date('2027-01-08T10:00:00Z'));
  for (const date of dates) source.writePressure({ measuredAt: new Date(`${date}T07:00:00Z`) });

  await importHealthData();

  expect(listReadings().map(({ measuredAt }) => measuredAt.slice(0, 10))).toEqual(dates);
});

it('imports a history of several pages', async () => {
  for (let index = 0; index < 250; index++) source.writePressure();

  const { counts } = await importHealthData();

  expect(counts.readings).toBe(250);
  expect(listReadings()).toHaveLength(250);
});

it('skips and counts samples that are out of range', async () => {
  source.writePressure({ systolic: 300 });
  source.writePressure({ systolic: 128 });
  source.writeWeight({ kg: 4 });

  const { counts } = await importHealthData();

  expect(counts).toMatchObject({ readings: 1, weights: 0, skipped: 2 });
});

it('updates a reading that the partner app corrected', async () => {
  source.writePressure({ externalId: 'A1', systolic: 128 });
  await importHealthData();
  source.writePressure({ externalId: 'A1', systolic: 138 });

  await importHealthData();

  expect(listReadings()).toMatchObject([{ systolic: 138 }]);
});

describe('deletions', () => {
  it('deletes the records of deleted samples', async () => {
    source.writePressure();
    source.writeWeight();
    await importHealthData();
    source.pressures.deleteAllSamples();
    source.weights.deleteAllSamples();

    const { counts } = await importHealthData();

    expect(counts.deleted).toBe(2);
    expect([...listReadings(), ...getRecords('weightEntry').listAll()]).toEqual([]);
  });

  it('ignores the deletion of a sample that was never imported', async () => {
    source.writePressure();
    source.pressures.deleteAllSamples();

    const { counts } = await importHealthData();

    expect(counts.deleted).toBe(0);
  });

  it('keeps a sample that one page both deletes and writes', async () => {
    const page = {
      samples: [source.writePressure({ externalId: 'A1' })],
      deletedExternalIds: ['A1'],
    };
    jest.spyOn(source, 'readPressureChanges').mockImplementationOnce(async (_cursor, onPage) => {
      await onPage(page);
      return 'cursor';
    });

    await importHealthData();

    expect(listReadings()).toMatchObject([{ externalId: 'A1' }]);
  });
});

describe('cursors', () => {
  it('imports what was written while the cursor was expired', async () => {
    source.pressures.expireCursors();
    source.writePressure();

    await importHealthData();

    expect(listReadings()).toHaveLength(1);
  });

  it('writes nothing for a synced sample that is read again unchanged', async () => {
    source.writePressure();
    source.writeHeartRate();
    await importHealthData();
    await requestSync();
    source.pressures.expireCursors();
    const onEdit = jest.fn();
    subscribeToLocalEdits(onEdit);

    await importHealthData();

    expect(onEdit).not.toHaveBeenCalled();
  });

  it('continues from the stored cursor after a restart', async () => {
    const readChanges = jest.spyOn(source, 'readPressureChanges');

    app.restartApp();
    await importHealthData();

    expect(readChanges.mock.calls[0][0]).toEqual(expect.any(String));
  });

  it('reads a sample again when saving it failed', async () => {
    source.writePressure();
    jest.spyOn(source, 'readPressureChanges').mockImplementationOnce((cursor, onPage) => {
      app.beforeStorageWrite.mockImplementationOnce(() => {
        throw new Error('no space left on device');
      });
      return source.readPressureChanges(cursor, onPage);
    });
    const failedResult = await importHealthData();

    await importHealthData();

    expect(failedResult.status).toBe('failed');
    expect(listReadings()).toHaveLength(1);
  });

  it('reads history that was hidden while the cursor advanced', async () => {
    source.permissions.bloodPressure = 'unknown';
    source.writePressure();
    await importHealthData();
    source.permissions.bloodPressure = 'granted';

    const { counts } = await importHealthData();

    expect(counts.readings).toBe(1);
  });
});

describe('with 132/84 typed at 07:01, and 132/84 at 07:00 and 130/82 at 07:02 in the store', () => {
  beforeEach(async () => {
    saveRecords('bpReading', [buildReading({ measuredAt: '2027-01-08T07:01:00.000Z' })]);
    source.writePressure({
      measuredAt: new Date('2027-01-08T07:00Z'),
      systolic: 132,
      diastolic: 84,
    });
    source.writePressure({
      measuredAt: new Date('2027-01-08T07:02Z'),
      systolic: 130,
      diastolic: 82,
    });
    await importHealthData();
  });

  it('counts each pressure once after a second import', async () => {
    await importHealthData();

    expect(selectCountedReadings(listReadings())).toMatchObject([
      { systolic: 132, source: 'manual' },
      { systolic: 130, source: 'health' },
    ]);
  });

  it('keeps a hidden 130/82 out of the average when all history is read again', async () => {
    saveRecords('bpReading', [{ ...listReadings().at(-1), hidden: true }]);
    source.pressures.expireCursors();

    await importHealthData();

    const { morning } = computePeriodAverages(listReadings());
    expect(morning).toMatchObject({ systolic: 132, diastolic: 84, readingCount: 1 });
  });
});

it('does not show a reading that the user hid on another phone before this one synced', async () => {
  app.networkMonitor.setOnline(false);
  const hiddenReading = buildReading({ id: 'health_A1', source: 'health', hidden: true });
  app.session.store.pushChanges([
    buildChange('bpReading', hiddenReading, new Date(NOW).toISOString()),
  ]);
  jest.setSystemTime(new Date('2027-01-08T10:00:00Z'));
  source.writePressure({ externalId: 'A1' });

  await importHealthData();
  app.networkMonitor.setOnline(true);
  await requestSync();

  expect(listReadings()).toMatchObject([{ id: 'health_A1', hidden: true }]);
});
