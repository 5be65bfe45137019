import { buildChange } from '@/stores/database/changes';
import {
  queueChanges,
  revokeSession,
  saveSaltTarget,
  simulateDatabaseOutage,
} from '../e2e/support/account';
import { getButton, getText, launchApp, openApp, pressButton } from '../e2e/support/actions';
import { API_URL } from '../e2e/support/addresses';
import { test } from '../e2e/support/fixtures';
import { buildMedication, buildProfile, buildReading } from '../support/builders';
import { captureScreen } from './capture';

test('Settings', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');
  for (const [button, name] of [
    [/^Sync/, 'sync'],
    ['Privacy and disclaimer', 'privacy'],
    ['Data sources', 'data-sources'],
    ['Delete account', 'delete-account'],
  ] as const) {
    await pressButton(page, button);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('Settings offline', async ({ context, page, session }) => {
  const name = 'Test Patient With A Long Double-Barrelled Surname';
  await session.pushRecords('profile', [buildProfile({ name })]);
  await openApp(page, session);
  await context.setOffline(true);
  await saveSaltTarget(page, '5');
  await getText(page, '1 record waiting to sync').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-sync-waiting');
  await pressButton(page, 'Settings');
  await getText(page, '1 record waiting to sync').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-offline');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sign-out-unsynced');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account-offline');
});

test('rejected records', async ({ page, session }) => {
  const medication = buildMedication({
    name: 'Amlodipine 5 mg / Hydrochlorothiazide 12.5 mg tablet',
  });
  await openApp(page, session);
  await queueChanges(page, session, [
    buildChange(
      'bpReading',
      buildReading({ systolic: 188, diastolic: 112, pulse: 999 }),
      new Date().toISOString(),
    ),
    buildChange('medication', medication, '2999-01-01T00:00:00.000Z'),
  ]);
  await getButton(page, 'Review').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-sync-rejected');
  await pressButton(page, 'Review');
  await captureScreen(page, 'sync-rejected');
});

test('restore', async ({ context, page, session }) => {
  const firstPage = {
    syncGeneration: 'first',
    changes: [],
    cursor: 2,
    latestCursor: 5,
    hasMore: true,
  };
  await page.route(`${API_URL}/sync?since=0`, (route) => route.fulfill({ json: firstPage }));
  await page.route(`${API_URL}/sync?since=2`, () => {});
  await launchApp(page, session);
  await getText(page, '40%').waitFor();
  await captureScreen(page, 'restore');
  await simulateDatabaseOutage(page);
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'restore-failed');
  await context.setOffline(true);
  await captureScreen(page, 'restore-offline');
});

test('expired session', async ({ page, session }) => {
  await revokeSession(session);
  await launchApp(page, session);
  await getText(page, 'Please sign in again').waitFor();
  await captureScreen(page, 'welcome-expired-session');
});

test('startup failure', async ({ page, pageErrors, session }) => {
  await openApp(page, session);
  await page.evaluate(
    (id) => localStorage.setItem(`${id}.manifest\\manifest`, '{'),
    session.account.id,
  );
  await page.reload();
  await getText(page, 'Could not open your records').waitFor();
  await captureScreen(page, 'startup-failure');
  pageErrors.length = 0;
});
