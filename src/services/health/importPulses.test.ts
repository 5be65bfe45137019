import { getRecords, saveRecords } from '@/stores/record.store';
import { startConnectedApp } from '@test/support/healthTestApp';
import { importHealthData } from './healthImport.service';

const listReadings = () => getRecords('bpReading').listAll();

let source;

beforeEach(async () => {
  source = (await startConnectedApp()).healthSource;
});

it('takes the pulse from a heart rate that the same app wrote', async () => {
  source.writePressure();
  source.writeHeartRate({ beatsPerMinute: 66 });

  const { counts } = await importHealthData();

  expect(listReadings()).toMatchObject([{ pulse: 66 }]);
  expect(counts.readings).toBe(1);
});

it('saves a reading without a pulse when there is no heart rate', async () => {
  source.writePressure({ systolic: 128, diastolic: 79 });

  await importHealthData();

  expect(listReadings()).toMatchObject([{ systolic: 128, diastolic: 79, pulse: null }]);
});

it('ignores a heart rate from another app', async () => {
  source.writePressure();
  source.writeHeartRate({ sourceId: 'com.example.watch' });

  await importHealthData();

  expect(listReadings()).toMatchObject([{ pulse: null }]);
});

it('adds a pulse that arrives after its reading', async () => {
  source.writePressure();
  await importHealthData();
  source.writeHeartRate({ beatsPerMinute: 66 });

  await importHealthData();

  expect(listReadings()).toMatchObject([{ pulse: 66 }]);
});

it('stops looking for a pulse 7 days after the import', async () => {
  source.writePressure();
  await importHealthData();
  jest.setSystemTime(new Date('2027-01-15T09:01:00Z'));
  await importHealthData();
  const readHeartRates = jest.spyOn(source, 'readHeartRates');

  await importHealthData();

  expect(readHeartRates).not.toHaveBeenCalled();
});

it('adds pulses to earlier readings once heart rate is granted', async () => {
  source.permissions.heartRate = 'denied';
  source.writePressure();
  source.writeHeartRate({ beatsPerMinute: 66 });
  await importHealthData();
  source.permissions.heartRate = 'granted';

  const { counts } = await importHealthData();

  expect(listReadings()).toMatchObject([{ pulse: 66 }]);
  expect(counts.readings).toBe(1);
});

it('adds the pulse at the next import when the heart-rate read fails', async () => {
  source.writePressure();
  source.writeHeartRate({ beatsPerMinute: 66 });
  jest.spyOn(source, 'readHeartRates').mockRejectedValueOnce(new Error('quota exceeded'));
  await importHealthData();

  await importHealthData();

  expect(listReadings()).toMatchObject([{ pulse: 66 }]);
});

it('reads the heart rates for a page of readings in one call', async () => {
  for (let index = 0; index < 100; index++) source.writePressure();
  const readHeartRates = jest.spyOn(source, 'readHeartRates');

  await importHealthData();

  expect(readHeartRates).toHaveBeenCalledTimes(1);
});

it('keeps a reading hidden that the user hides during the heart-rate read', async () => {
  const { measuredAt } = source.writePressure();
  jest.spyOn(source, 'readHeartRates').mockImplementationOnce(async () => {
    saveRecords('bpReading', [{ ...listReadings()[0], hidden: true }]);
    return [{ measuredAt, beatsPerMinute: 66 }];
  });

  await importHealthData();

  expect(listReadings()).toMatchObject([{ pulse: 66, hidden: true }]);
});
