import { range } from 'es-toolkit/math';
import { getDatabase, getRecords, saveRecords } from '@/stores/record.store';
import { buildReading } from '@test/support/builders';
import { startTestApp } from '@test/support/testApp';
import {
  findLatestReading,
  findNotebookRange,
  getLastArm,
  listNotebookEntries,
} from './reading.service';

const TODAY = '2027-01-09';

beforeEach(() => startTestApp({ now: `${TODAY}T09:00:00Z` }));

it('remembers the last arm across a later import', () => {
  saveRecords('bpReading', [
    buildReading({ measuredAt: '2027-01-08T07:00:00.000Z', arm: 'right' }),
    buildReading({ measuredAt: '2027-01-09T07:00:00.000Z', source: 'health' }),
  ]);

  expect(getLastArm()).toBe('right');
});

describe('findLatestReading', () => {
  it.each([
    ['hidden', { hidden: true, systolic: 150 }],
    ['a duplicate', {}],
  ])('skips a later import that is %s', (_status, overrides) => {
    const typed = buildReading({ measuredAt: '2027-01-08T23:59:00.000Z' });
    const imported = buildReading({
      measuredAt: '2027-01-09T00:01:00.000Z',
      source: 'health',
      ...overrides,
    });
    saveRecords('bpReading', [typed, imported]);

    expect(findLatestReading(getRecords('bpReading'), TODAY)).toEqual(typed);
  });

  it('ignores readings after endDate', () => {
    saveRecords('bpReading', [buildReading({ measuredAt: '2027-01-08T07:00:00.000Z' })]);

    expect(findLatestReading(getRecords('bpReading'), '2027-01-07')).toBeNull();
  });
});

describe('findNotebookRange', () => {
  it('starts a day earlier when the first reading was made after midnight', () => {
    saveRecords('bpReading', [buildReading({ measuredAt: '2027-01-03T01:00:00.000Z' })]);

    expect(findNotebookRange(getRecords('bpReading'), TODAY)?.start).toBe('2027-01-02');
  });

  it('ends after today when a reading was made across the date line', () => {
    saveRecords('bpReading', [
      buildReading({ measuredAt: '2027-01-09T18:00:00.000Z', utcOffsetMinutes: 780 }),
    ]);

    expect(findNotebookRange(getRecords('bpReading'), TODAY)?.end).toBe('2027-01-10');
  });
});

it('reads only the first and the current month to open a ten-year notebook', () => {
  saveRecords(
    'bpReading',
    range(2017, 2028).map((year) => buildReading({ measuredAt: `${year}-01-05T07:00:00.000Z` })),
  );
  const readPartition = jest.spyOn(getDatabase().tables.partitions, 'readPartition');

  findNotebookRange(getRecords('bpReading'), TODAY);
  listNotebookEntries(getRecords('bpReading'), { start: '2027-01-03', end: TODAY });

  const months = new Set(readPartition.mock.calls.map(([, month]) => month));
  expect(months).toEqual(new Set(['2017-01', '2027-01']));
});
