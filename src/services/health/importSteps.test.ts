import { getDatabase, getRecords } from '@/stores/record.store';
import { startConnectedApp } from '@test/support/healthTestApp';
import { importHealthData } from './healthImport.service';

let source;

beforeEach(async () => {
  source = (await startConnectedApp()).healthSource;
  source.writeSteps('2027-01-02', 8000);
  await importHealthData();
});

it('writes a record only for dates that have steps', () => {
  expect(getRecords('stepDay').listAll()).toEqual([
    { id: '2027-01-02', date: '2027-01-02', steps: 8000, source: 'health' },
  ]);
});

it('stamps a step day with the real time', () => {
  const updatedAt = getDatabase().tables.getUpdatedAt({ type: 'stepDay', id: '2027-01-02' });

  expect(updatedAt).toBe('2027-01-08T09:00:00.000Z');
});

it('replaces the total of an earlier date when it changes', async () => {
  source.writeSteps('2027-01-02', 9500);

  await importHealthData();

  expect(getRecords('stepDay').listAll()).toMatchObject([{ steps: 9500 }]);
});

it('does not write an unchanged total again', async () => {
  const { counts } = await importHealthData();

  expect(counts.stepDays).toBe(0);
});

it('keeps the stored total when the aggregate is empty', async () => {
  source.writeSteps('2027-01-02', 0);

  await importHealthData();

  expect(getRecords('stepDay').listAll()).toMatchObject([{ steps: 8000 }]);
});

it('skips and counts a total above 300,000', async () => {
  source.writeSteps('2027-01-08', 300_001);

  const { counts } = await importHealthData();

  expect(counts).toMatchObject({ stepDays: 0, skipped: 1 });
});

it('fills the dates since an import three months ago', async () => {
  source.writeSteps('2027-01-09', 6000);
  jest.setSystemTime(new Date('2027-04-01T09:00:00Z'));

  await importHealthData();

  expect(getRecords('stepDay').findById('2027-01-09')?.steps).toBe(6000);
});
