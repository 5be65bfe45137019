import { getRecords, saveRecords } from '@/stores/record.store';
import { buildWeightEntry } from '@test/support/builders';
import { startTestApp } from '@test/support/testApp';
import { findLatestWeight, listWeightMonths, saveWeight } from './weight.service';

const march = buildWeightEntry({ measuredAt: '2025-03-31T07:00:00.000Z' });
const earlyJanuary = buildWeightEntry({ measuredAt: '2027-01-01T07:00:00.000Z' });
const hiddenJanuary = buildWeightEntry({ measuredAt: '2027-01-08T07:00:00.000Z', hidden: true });

beforeEach(async () => {
  await startTestApp({ now: '2027-01-09T09:00:00Z' });
  saveRecords('weightEntry', [march, earlyJanuary, hiddenJanuary]);
});

it('skips a hidden entry when it finds the latest weight', () => {
  expect(findLatestWeight(getRecords('weightEntry'), '2027-01-09')).toEqual(earlyJanuary);
});

it('lists only the months that have entries, the newest first', () => {
  expect(listWeightMonths(getRecords('weightEntry'), 6)).toEqual([
    { firstDate: '2027-01-01', entries: [hiddenJanuary, earlyJanuary] },
    { firstDate: '2025-03-01', entries: [march] },
  ]);
});

it('lists at most monthCount months', () => {
  expect(listWeightMonths(getRecords('weightEntry'), 1)).toHaveLength(1);
});

it('moves an edited entry to its new month', () => {
  saveWeight({ kg: 70, time: null }, march.id);

  const entries = getRecords('weightEntry').listAll();

  expect(entries.map(({ id }) => id)).toEqual([earlyJanuary.id, hiddenJanuary.id, march.id]);
});
