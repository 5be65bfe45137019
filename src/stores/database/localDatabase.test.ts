import { range } from 'es-toolkit/math';
import { buildReading } from '@test/support/builders';
import { SimulatedPhone } from '@test/support/simulatedPhone';
import { buildChange, buildDeletion } from './changes';

const EARLIER = '2027-01-09T08:00:00.000Z';
const SAVED_AT = '2027-01-09T09:00:00.000Z';
const LATER = '2027-01-09T10:00:00.000Z';
const KEY = { type: 'bpReading', id: 'a' } as const;
const READING = buildReading({ id: 'a', measuredAt: '2027-01-05T07:00:00.000Z' });
const MOVED_READING = { ...READING, measuredAt: '2026-12-05T07:00:00.000Z' };

function createPhoneWithReading() {
  const phone = new SimulatedPhone();
  phone.database.saveRecords('bpReading', [READING], new Date(SAVED_AT));
  return phone;
}

it('stamps an edit 1 ms after the replaced version when the clock is behind', () => {
  const { database } = createPhoneWithReading();

  database.saveRecords('bpReading', [MOVED_READING], new Date(EARLIER));

  expect(database.tables.getUpdatedAt(KEY)).toBe('2027-01-09T09:00:00.001Z');
});

it('keeps an edit queued when an earlier version of its record is acknowledged', () => {
  const { database } = createPhoneWithReading();
  database.deleteRecords([KEY], new Date(LATER));

  database.outbox.acknowledgeChange(buildChange('bpReading', READING, SAVED_AT));

  expect(database.outbox.findEntry(KEY)?.change).toEqual(buildDeletion(KEY, LATER));
});

it.each([
  ['ignores an earlier server version', EARLIER, READING],
  ['takes the server version on a tie', SAVED_AT, MOVED_READING],
  ['takes a later server version', LATER, MOVED_READING],
])('%s', (_title, updatedAt, expectedReading) => {
  const phone = createPhoneWithReading();

  phone.database.mergeServerChanges([buildChange('bpReading', MOVED_READING, updatedAt)]);

  expect(phone.listReadings()).toEqual([expectedReading]);
});

describe.each(range(1, 7))('after a restart at storage write %i', (writeCount) => {
  it('completes an edit that moves a record to another year', async () => {
    const phone = createPhoneWithReading();

    await phone.runWithWriteLimit(writeCount, () =>
      phone.database.saveRecords('bpReading', [MOVED_READING], new Date(LATER)),
    );

    expect(phone.listReadings()).toEqual([MOVED_READING]);
  });

  it('completes the merge of a server change without the network', async () => {
    const phone = createPhoneWithReading();

    await phone.runWithWriteLimit(writeCount, () =>
      phone.database.mergeServerChanges([buildChange('bpReading', MOVED_READING, LATER)]),
    );

    expect(phone.listReadings()).toEqual([MOVED_READING]);
  });

  it('completes the discarding of a rejected edit', async () => {
    const phone = createPhoneWithReading();
    const stored = buildChange('bpReading', MOVED_READING, EARLIER);
    phone.database.outbox.rejectChange(buildChange('bpReading', READING, SAVED_AT), {
      field: 'data.note',
      stored,
    });

    await phone.runWithWriteLimit(writeCount, () => phone.database.discardRejectedChange(KEY));

    expect(phone.listReadings()).toEqual([MOVED_READING]);
  });
});
