import { buildChange } from '@/stores/database/changes';
import { buildDish, buildMeal, buildReading } from '../support/builders';
import { queueChanges, saveSaltTarget, simulateDatabaseOutage } from './support/account';
import {
  getButton,
  getField,
  getText,
  launchApp,
  openApp,
  pressButton,
  signIn,
} from './support/actions';
import { API_URL, APP_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { addReading } from './support/readings';

test('a record made offline reaches a second signed-in phone', async ({
  browser,
  context,
  page,
  session,
}) => {
  const secondPage = await browser.newPage();
  await openApp(secondPage, session);
  await openApp(page, session);
  await context.setOffline(true);
  await addReading(page, '1328470');
  await getText(page, '1 record waiting to sync').waitFor();

  await context.setOffline(false);
  await expect.poll(() => session.pullRecords('bpReading')).toHaveLength(1);
  await secondPage.reload();

  await expect(getText(secondPage, /^132\/84/)).toBeVisible();
  await secondPage.close();
});

test('the app launches on its stored token while the server is unreachable', async ({
  page,
  session,
}) => {
  await openApp(page, session);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await saveSaltTarget(page, '5');

  await page.reload();

  await expect(getText(page, '0 g / 5 g')).toBeVisible();
  await expect(getText(page, '1 record waiting to sync')).toBeVisible();
});

test('a 503 signs nobody out, and sync resumes by itself', async ({ page, session }) => {
  await openApp(page, session);
  await simulateDatabaseOutage(page);
  await saveSaltTarget(page, '5');
  await getText(page, '1 record waiting to sync').waitFor();

  await page.unrouteAll();

  await expect(getText(page, '1 record waiting to sync')).toBeHidden();
  await expect(getButton(page, 'Add BP')).toBeVisible();
  expect(await session.pullRecords('profile')).toMatchObject([{ saltTargetG: 5 }]);
});

test('a returning user gets their records on a new phone', async ({ page, session }) => {
  await session.pushRecords('meal', [buildMeal({ eatenAt: new Date().toISOString() })]);
  await page.goto(APP_URL);

  await signIn(page, session.account.email);

  await expect(getText(page, '1.5 g / 6 g')).toBeVisible();
});

test('a failed restore offers a retry instead of profile setup', async ({ page, session }) => {
  await simulateDatabaseOutage(page);

  await launchApp(page, session);

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getText(page, 'Set up your profile')).toBeHidden();
});

test('discarding a rejected edit restores the stored version', async ({ page, session }) => {
  const meal = buildMeal({ eatenAt: new Date().toISOString() });
  const invalidMeal = { ...meal, dishes: [buildDish({ saltG: 25 })] };
  await session.pushRecords('meal', [meal]);
  await openApp(page, session);
  await queueChanges(page, session, [buildChange('meal', invalidMeal, new Date().toISOString())]);
  await pressButton(page, 'Review');
  await getText(page, 'The salt of a dish is out of range.').waitFor();

  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard change');
  await pressButton(page, 'Back');

  await expect(getText(page, '1.5 g / 6 g')).toBeVisible();
});

test('fixing a rejected reading syncs it', async ({ page, session }) => {
  const reading = buildReading({ pulse: 700 });
  await openApp(page, session);
  await queueChanges(page, session, [buildChange('bpReading', reading, new Date().toISOString())]);
  await pressButton(page, 'Review');

  await pressButton(page, 'Fix');
  await getField(page, 'Pulse').fill('70');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect(await session.pullRecords('bpReading')).toMatchObject([{ pulse: 70 }]);
});
