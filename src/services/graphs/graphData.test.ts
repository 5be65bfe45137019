import { getRecords, saveRecords } from '@/stores/record.store';
import { buildMealOn, buildReadingAt } from '@test/support/reportInput';
import { startTestApp } from '@test/support/testApp';
import { loadGraphData } from './graphData';

it('reads the morning after the range, also from the next month', async () => {
  await startTestApp({ now: '2027-06-02T09:00:00Z' });
  saveRecords('meal', [buildMealOn('2027-05-31', 7)]);
  saveRecords('bpReading', [buildReadingAt('2027-06-01T07:00', 142, 90)]);
  const types = ['profile', 'bpReading', 'meal', 'weightEntry', 'stepDay'];
  const readers = Object.fromEntries(types.map((type) => [type, getRecords(type)]));

  const { charts } = loadGraphData(readers, { start: '2027-05-30', end: '2027-05-31' });

  expect(charts.saltAndPressure.panels[0].series[0].values).toEqual([null, 142]);
});
