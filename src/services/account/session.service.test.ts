import { range } from 'es-toolkit/math';
import { findDraft } from '@/stores/mealQueue.store';
import { getRecords, saveRecords } from '@/stores/record.store';
import { useSessionStore } from '@/stores/session.store';
import { buildMeal, buildReading } from '@test/support/builders';
import { startAppWithMedications } from '@test/support/medicationApp';
import { failWritesAfter, listStoredValues } from '@test/support/storageFaults';
import { startTestApp } from '@test/support/testApp';
import { createDraft } from '../meals/mealDraft.service';
import { updateReminders } from '../reminders/reminderUpdate';
import { requestSync } from '../sync/sync.service';
import { expireSession } from './session.service';

const OTHER_EMAIL = 'other@example.com';

function listRecordTypes(session) {
  return session.store.listChanges().map(({ type }) => type);
}

/** Starts an app that got a 401 with one reading in its outbox. */
async function startExpiredApp() {
  const app = await startTestApp();
  app.server.usersByToken.clear();
  saveRecords('bpReading', [buildReading()]);
  await requestSync();
  return app;
}

it('stays signed in after a 503', async () => {
  const app = await startTestApp();
  app.server.isDatabaseAvailable = false;

  await requestSync();

  expect(useSessionStore.getState().token).toBe(app.session.token);
});

describe('after a 401', () => {
  it('has no token at the next launch', async () => {
    const app = await startExpiredApp();

    app.restartApp();

    expect(useSessionStore.getState().token).toBeNull();
  });

  it('uploads the outbox when the same account signs in', async () => {
    const app = await startExpiredApp();

    const session = await app.signIn();

    expect(listRecordTypes(session)).toContain('bpReading');
  });

  it('neither shows nor uploads the records to another account', async () => {
    const app = await startExpiredApp();

    const session = await app.signIn(OTHER_EMAIL);

    expect(getRecords('bpReading').listAll()).toEqual([]);
    expect(listRecordTypes(session)).toEqual(['profile']);
  });

  it('keeps the reminders', async () => {
    const app = await startAppWithMedications('2027-01-09T07:30:00Z', { A: {} });
    expireSession();

    app.restartApp();
    await updateReminders();

    expect(app.notifier.scheduled).not.toEqual([]);
  });

  it('cancels the reminders when another account signs in', async () => {
    const app = await startAppWithMedications('2027-01-09T07:30:00Z', { A: {} });
    expireSession();

    await app.signIn(OTHER_EMAIL);

    expect(app.notifier.scheduled).toEqual([]);
  });

  it('shows no meal draft to another account', async () => {
    const app = await startExpiredApp();
    const mealId = await createDraft(buildMeal(), 'file:///meal.jpg');

    await app.signIn(OTHER_EMAIL);

    expect(findDraft(mealId)).toBeNull();
  });

  it('clears the image caches and shared files for another account', async () => {
    const app = await startExpiredApp();

    await app.signIn(OTHER_EMAIL);

    expect(app.photoStore.clearImageCaches).toHaveBeenCalled();
    expect(app.fileSharer.deleteSharedFiles).toHaveBeenCalled();
  });

  it('keeps the outbox while another account uses the phone', async () => {
    const app = await startExpiredApp();
    await app.signIn(OTHER_EMAIL);

    const session = await app.signIn();

    expect(listRecordTypes(session)).toContain('bpReading');
  });

  it('erases an account that was deleted elsewhere when its address signs in again', async () => {
    const app = await startExpiredApp();
    app.server.usersByEmail.clear();

    await app.signIn();

    expect(listStoredValues(app.storage, app.session.account.id)).toEqual([]);
  });

  it.each(range(4))(
    'uploads nothing to another account if the switch stops after %i writes',
    async (writeCount) => {
      const app = await startExpiredApp();
      failWritesAfter(app.beforeStorageWrite, writeCount);
      await Promise.allSettled([app.signIn(OTHER_EMAIL)]);
      app.beforeStorageWrite.mockReset();

      app.restartApp();
      await requestSync();

      expect(listRecordTypes(app.server.usersByEmail.get(OTHER_EMAIL))).toEqual(['profile']);
    },
  );
});
