import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { buildProfile, buildReading } from '../support/builders';
import { revokeSession, saveSaltTarget } from './support/account';
import { getButton, getText, openApp, pressButton, selectOption, signIn } from './support/actions';
import { createApiSession, type ApiSession } from './support/api';
import { expect, test } from './support/fixtures';

/** Ends on Welcome, with a salt target of 5 g in the outbox. */
async function saveAfterRevocation(page: Page, session: ApiSession) {
  await openApp(page, session);
  await revokeSession(session);
  await saveSaltTarget(page, '5');
  await getText(page, 'Please sign in again').waitFor();
}

async function expectSignedOutAndErased(page: Page, session: ApiSession) {
  await expect(getButton(page, 'Sign in with email')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(session.account.id);
  await expect.poll(async () => (await session.sendRequest('/account')).status).toBe(401);
}

test('after a 401, the same account gets its unsynced edit back', async ({ page, session }) => {
  await saveAfterRevocation(page, session);

  await signIn(page, session.account.email);

  await expect(getText(page, '0 g / 5 g')).toBeVisible();
});

test('after a 401, another account neither sees nor uploads the edit', async ({
  page,
  session,
}) => {
  const otherSession = await createApiSession();
  await otherSession.pushRecords('profile', [buildProfile({ saltTargetG: 7 })]);
  await saveAfterRevocation(page, session);

  await signIn(page, otherSession.account.email);

  await expect(getText(page, '0 g / 7 g')).toBeVisible();
  expect(await otherSession.pullRecords('profile')).toMatchObject([{ saltTargetG: 7 }]);
});

test('after a 401, Welcome can remove the data from the phone', async ({ page, session }) => {
  await saveAfterRevocation(page, session);

  await pressButton(page, 'Remove my data from this phone');
  await pressButton(page, 'Remove my data');

  await expectSignedOutAndErased(page, session);
});

test('sign-out revokes the token and erases the phone', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await expectSignedOutAndErased(page, session);
});

test('sign-out works offline, after a warning of unsynced records', async ({
  context,
  page,
  session,
}) => {
  await openApp(page, session);
  await context.setOffline(true);
  await saveSaltTarget(page, '5');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');
  await getText(page, /1 unsynced record/).waitFor();
  await pressButton(page, 'Sign out anyway');

  await expect(getButton(page, 'Sign in with email')).toBeVisible();
});

test('deleting the account erases it from the server and the phone', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(getText(page, 'Your account has been deleted').first()).toBeVisible();
  await expectSignedOutAndErased(page, session);
  const newSession = await createApiSession(session.account.email);
  expect(await newSession.pullRecords('profile')).toEqual([]);
});

test('export works offline', async ({ context, page, session }) => {
  await session.pushRecords('bpReading', [buildReading()]);
  await openApp(page, session);
  await context.setOffline(true);
  await pressButton(page, 'Settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export my records/),
  ]);

  const files = unzipSync(readFileSync(await download.path()));
  expect(strFromU8(files['blood-pressure.csv'])).toContain('2027-01-08,07:00,UTC+00:00,132,84,70');
});

test('the chosen theme survives a restart', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Settings');

  await selectOption(page, 'Dark');
  await page.reload();

  await expect(getText(page, 'Saltline')).toHaveCSS('color', 'rgb(252, 252, 252)');
});
