import { range } from 'es-toolkit/math';
import { getRecords, saveRecords } from '@/stores/record.store';
import { useSessionStore } from '@/stores/session.store';
import { buildMeal, buildReading } from '@test/support/builders';
import { startAppWithMedications } from '@test/support/medicationApp';
import { failWritesAfter, listStoredValues } from '@test/support/storageFaults';
import { startTestApp } from '@test/support/testApp';
import { createDraft } from '../meals/mealDraft.service';
import { requestSync } from '../sync/sync.service';
import { countUnsyncedData, deleteAccount, signOut } from './signOut.service';
import { readStoredToken } from './storedToken';

async function startAppWithReading() {
  const app = await startTestApp({ now: '2027-01-09T07:30:00Z' });
  saveRecords('bpReading', [buildReading()]);
  await requestSync();
  return { ...app, accountId: app.session.account.id };
}

function expectErasedAccount({ storage, accountId }) {
  expect(listStoredValues(storage, accountId)).toEqual([]);
  expect(listStoredValues(storage).join()).not.toContain(accountId);
  expect(readStoredToken()).toBeNull();
}

describe('signOut', () => {
  it('revokes the token', async () => {
    const app = await startAppWithReading();

    await signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.server.usersByToken.size).toBe(0);
  });

  it('erases the account while the server is unreachable', async () => {
    const app = await startAppWithReading();
    app.server.isReachable = false;

    await signOut();

    expectErasedAccount(app);
  });

  it('erases photos, image caches and shared files', async () => {
    const { accountId, photoStore, fileSharer } = await startAppWithReading();
    await photoStore.storePhoto({ accountId, mealId: 'meal' }, 'file:///meal.jpg');

    await signOut();

    expect(await photoStore.listMealIds(accountId)).toEqual([]);
    expect(photoStore.clearImageCaches).toHaveBeenCalled();
    expect(fileSharer.deleteSharedFiles).toHaveBeenCalled();
  });

  it('cancels the reminders', async () => {
    const { notifier } = await startAppWithMedications('2027-01-09T07:30:00Z', { A: {} });
    expect(notifier.scheduled).not.toEqual([]);

    await signOut();

    expect(notifier.scheduled).toEqual([]);
  });

  it('stores nothing from a sync that is in progress', async () => {
    const app = await startAppWithReading();
    const fullPage = app.session.store.pullPage(0);
    jest.spyOn(app.session.store, 'pullPage').mockImplementation(() => {
      void signOut();
      return fullPage;
    });

    await requestSync();
    await jest.advanceTimersByTimeAsync(0);

    expectErasedAccount(app);
  });

  it.each(range(1, 10))(
    'is completed by the next launch if it stops after %i writes',
    async (writeCount) => {
      const app = await startAppWithReading();
      failWritesAfter(app.beforeStorageWrite, writeCount);
      await signOut();
      app.beforeStorageWrite.mockReset();

      app.restartApp();
      await jest.advanceTimersByTimeAsync(0);

      expectErasedAccount(app);
    },
  );
});

it('counts waiting and rejected records as unsynced', async () => {
  const app = await startAppWithReading();
  saveRecords('bpReading', [buildReading({ pulse: 999 })]);
  await requestSync();
  app.networkMonitor.setOnline(false);

  saveRecords('bpReading', [buildReading(), buildReading()]);

  expect(countUnsyncedData().recordCount).toBe(3);
});

it('counts an unsaved meal photo as unsynced', async () => {
  await startAppWithReading();

  await createDraft(buildMeal(), 'file:///meal.jpg');

  expect(countUnsyncedData().mealCount).toBe(1);
});

describe('deleteAccount', () => {
  it('erases the account from the server and the phone', async () => {
    const app = await startAppWithReading();

    await deleteAccount();

    expect(app.server.usersByEmail.size).toBe(0);
    expectErasedAccount(app);
  });

  it('keeps the session and the records when the server fails', async () => {
    const app = await startAppWithReading();
    app.server.isDatabaseAvailable = false;

    await expect(deleteAccount()).rejects.toThrow('HTTP 503');

    expect(useSessionStore.getState().token).toBe(app.session.token);
    expect(getRecords('bpReading').listAll()).toHaveLength(1);
  });
});
