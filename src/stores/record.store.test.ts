import { buildReading, buildWeightEntry } from '@test/support/builders';
import { createMemoryStorage } from '@test/support/memoryStorage';
import {
  deleteRecords,
  getRecords,
  loadDatabase,
  saveRecords,
  subscribeToRecords,
} from './record.store';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

function openDatabaseWithReadings(...dates: string[]) {
  const { openStorage } = createMemoryStorage();
  loadDatabase(openStorage);
  saveRecords(
    'bpReading',
    dates.map((date) => buildReading({ id: date, measuredAt: `${date}T07:00:00.000Z` })),
  );
  return openStorage;
}

it('lists the records of a range in time order', () => {
  openDatabaseWithReadings('2027-01-02', '2026-12-30', '2026-12-31', '2027-01-03');

  const readings = getRecords('bpReading').listInRange({ start: '2026-12-31', end: '2027-01-02' });

  expect(readings.map(({ id }) => id)).toEqual(['2026-12-31', '2027-01-02']);
});

it('dates a record by the offset at which it was made', () => {
  openDatabaseWithReadings();
  const reading = buildReading({ measuredAt: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 });

  saveRecords('bpReading', [reading]);

  expect(getRecords('bpReading').listInRange(JANUARY)).toEqual([reading]);
});

it('finds the latest record up to a date in an earlier month', () => {
  openDatabaseWithReadings('2026-10-01', '2026-10-02', '2027-01-09');

  const reading = getRecords('bpReading').findLatest('2027-01-08', () => true);

  expect(reading?.id).toBe('2026-10-02');
});

it('skips an emptied month for the earliest date', () => {
  openDatabaseWithReadings('2026-10-01', '2027-01-09');

  deleteRecords('bpReading', ['2026-10-01']);

  expect(getRecords('bpReading').findEarliestDate()).toBe('2027-01-09');
});

it('opens no file of an earlier year to launch, read and save', () => {
  const openStorage = jest.fn(openDatabaseWithReadings('2026-10-01', '2027-01-09'));
  openStorage('outbox').clearAll();

  loadDatabase(openStorage);
  getRecords('bpReading').listInRange(JANUARY);
  saveRecords('bpReading', [buildReading()]);

  expect(openStorage).toHaveBeenCalledWith('records.2027');
  expect(openStorage).not.toHaveBeenCalledWith('records.2026');
});

it('notifies a subscriber only of its record types', () => {
  openDatabaseWithReadings();
  const listener = jest.fn();
  subscribeToRecords(['bpReading'], listener);

  saveRecords('weightEntry', [buildWeightEntry()]);
  saveRecords('bpReading', [buildReading()]);

  expect(listener).toHaveBeenCalledTimes(1);
});
