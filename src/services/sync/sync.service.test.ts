import { buildChange } from '@/stores/database/changes';
import { getRecords, saveRecords } from '@/stores/record.store';
import { useSyncStore } from '@/stores/sync.store';
import { buildDoseLog, buildReading } from '@test/support/builders';
import { startTestApp } from '@test/support/testApp';
import { discardRejectedChange, requestSync, retryRejectedChange } from './sync.service';

const NOW = '2027-01-09T09:00:00.000Z';
const KEY = { type: 'bpReading', id: 'a' } as const;
const READING = buildReading({ id: 'a' });
const INVALID_READING = { ...READING, pulse: 999 };

async function startApp() {
  const app = await startTestApp({ now: NOW });
  const { store } = app.session;
  store.serverTimestamp = Date.parse(NOW);
  const listServerReadings = () =>
    store
      .listChanges()
      .flatMap(({ type, id, data }) => (type === 'bpReading' ? { id, ...data } : []));
  return { ...app, store, listServerReadings };
}

async function saveAndSync(...readings) {
  saveRecords('bpReading', readings);
  await requestSync();
}

async function saveWithClockAhead(reading) {
  jest.setSystemTime(new Date('2037-01-09T09:00:00Z'));
  await saveAndSync(reading);
  jest.setSystemTime(new Date(NOW));
}

it('pushes a record saved offline after a restart and a reconnect', async () => {
  const app = await startApp();
  app.networkMonitor.setOnline(false);
  saveRecords('bpReading', [READING]);
  app.restartApp();
  await jest.advanceTimersByTimeAsync(0);

  app.networkMonitor.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.listServerReadings()).toEqual([READING]);
});

it('keeps the outbox while the server is unreachable', async () => {
  const app = await startApp();
  app.server.isReachable = false;

  await saveAndSync(READING);

  expect(useSyncStore.getState()).toMatchObject({ hasFailed: true, pendingCount: 1 });
});

it('prefers an earlier edit by the user to an automatic write', async () => {
  const app = await startApp();
  const takenLog = buildDoseLog({ state: 'taken' });
  app.store.pushChanges([buildChange('doseLog', takenLog, '2027-01-08T08:04:00.000Z')]);

  saveRecords('doseLog', [buildDoseLog({ state: 'missed' })], 'automatic');
  await requestSync();

  expect(getRecords('doseLog').listAll()).toEqual([takenLog]);
});

describe('a rejected record', () => {
  it('is listed with its invalid field after a restart', async () => {
    const app = await startApp();
    await saveAndSync(INVALID_READING);

    app.restartApp();

    expect(useSyncStore.getState().rejectedChanges).toMatchObject([
      { change: KEY, field: 'data.pulse' },
    ]);
  });

  it('does not block other records', async () => {
    const app = await startApp();
    const validReading = buildReading();

    await saveAndSync(INVALID_READING, validReading);

    expect(app.listServerReadings()).toEqual([validReading]);
  });

  it('syncs once it is corrected', async () => {
    const app = await startApp();
    await saveAndSync(INVALID_READING);

    await saveAndSync(READING);

    expect(app.listServerReadings()).toEqual([READING]);
    expect(useSyncStore.getState().rejectedChanges).toEqual([]);
  });

  it('returns to the stored version when it is discarded', async () => {
    await startApp();
    await saveAndSync(READING);
    await saveAndSync(INVALID_READING);

    discardRejectedChange(KEY);

    expect(getRecords('bpReading').listAll()).toEqual([READING]);
  });

  it('is removed when it is discarded and has no stored version', async () => {
    await startApp();
    await saveAndSync(INVALID_READING);

    discardRejectedChange(KEY);

    expect(getRecords('bpReading').listAll()).toEqual([]);
    expect(useSyncStore.getState()).toMatchObject({ pendingCount: 0, rejectedChanges: [] });
  });
});

describe('a record saved while the clock was years ahead', () => {
  it('syncs when it is retried with a corrected clock', async () => {
    const app = await startApp();
    await saveWithClockAhead(READING);

    retryRejectedChange(KEY);
    await requestSync();

    expect(app.listServerReadings()).toEqual([READING]);
  });

  it('returns to the version that another phone saved since, when it is discarded', async () => {
    const app = await startApp();
    const otherVersion = { ...READING, pulse: 64 };
    await saveWithClockAhead(READING);
    app.store.pushChanges([buildChange('bpReading', otherVersion, NOW)]);
    await requestSync();

    discardRejectedChange(KEY);

    expect(getRecords('bpReading').listAll()).toEqual([otherVersion]);
  });
});
