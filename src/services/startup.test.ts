import { writeJson } from '@/platform/keyValueStorage';
import { getRecords } from '@/stores/record.store';
import { useSessionStore } from '@/stores/session.store';
import { useSyncHistoryStore, useSyncStore } from '@/stores/sync.store';
import storageFormat1 from '@test/fixtures/storageFormat1.json';
import { listStoredValues } from '@test/support/storageFaults';
import { createTestApp, startTestApp } from '@test/support/testApp';
import { getProfile } from './profile.service';

it.each([{ version: 1, files: storageFormat1 }])(
  'opens storage format $version offline',
  ({ files }) => {
    const app = createTestApp();
    app.networkMonitor.setOnline(false);
    for (const [name, values] of Object.entries(files)) {
      app.storage.files.set(name, new Map(Object.entries(values)));
    }

    app.restartApp();

    expect(getRecords('bpReading').listAll()).toHaveLength(100);
    expect(getRecords('bpReading').findById('reading-0')).toMatchObject({ note: 'Edited offline' });
    expect(getProfile()?.saltTargetG).toBe(5);
    expect(useSyncStore.getState().pendingCount).toBe(3);
    expect(useSyncHistoryStore.getState().lastSyncedAt).toBe('2027-01-09T09:00:00.000Z');
  },
);

it('ignores a token that survived a reinstall', async () => {
  const app = await startTestApp();
  app.storage.files.clear();

  app.restartApp();

  expect(useSessionStore.getState().token).toBeNull();
});

it('fails without changing storage when a value is unreadable', async () => {
  const app = await startTestApp();
  app.openStorage(`${app.session.account.id}.v1.outbox`).set('bpReading/a', '{"change":');
  const storedValues = listStoredValues(app.storage);

  app.restartApp();

  expect(useSessionStore.getState().startupFailure).toBe('unreadableStorage');
  expect(listStoredValues(app.storage)).toEqual(storedValues);
});

it('fails when a newer app wrote the storage', async () => {
  const app = await startTestApp();
  const manifestFile = app.openStorage(`${app.session.account.id}.manifest`);
  writeJson(manifestFile, 'manifest', { version: 99, names: [] });

  app.restartApp();

  expect(useSessionStore.getState().startupFailure).toBe('newerStorage');
});
