import { getButton, getField, getText, pressButton, signIn } from './support/actions';
import { APP_URL } from './support/addresses';
import { createApiSession, generateEmail } from './support/api';
import { expect, SAFE_AREA_INSETS, test } from './support/fixtures';
import { completeProfileSetup, fillPersonalStep } from './support/profileSetup';

test.beforeEach(async ({ page }) => {
  await page.goto(APP_URL);
});

test('does not start sign-in before the disclaimer is accepted', async ({ page, context }) => {
  await pressButton(page, 'Sign in with email');

  await expect(getText(page, 'Tick the box to continue')).toBeVisible();
  expect(context.pages()).toHaveLength(1);
});

test('keeps the sign-in button above the bottom inset when an error shows', async ({
  page,
  context,
}) => {
  await getButton(page, 'Sign in with email').waitFor();
  await context.setOffline(true);

  await pressButton(page, 'Sign in with email');
  await getText(page, 'Tick the box to continue').waitFor();

  const bottomMargin = await getButton(page, 'Sign in with email').evaluate(
    (button) => window.innerHeight - button.getBoundingClientRect().bottom,
  );
  expect(bottomMargin).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.bottom);
});

test('stores the profile of a new user on the server', async ({ page }) => {
  const email = generateEmail();
  await signIn(page, email);

  await completeProfileSetup(page);

  await expect(getButton(page, 'Add BP')).toBeVisible();
  const session = await createApiSession(email);
  await expect
    .poll(() => session.pullRecords('profile'))
    .toMatchObject([
      { name: 'Test Patient', birthDate: '1958-06-15', weightKg: 71.4, saltTargetG: 6 },
    ]);
});

test('keeps the values of a setup step after going back to it', async ({ page }) => {
  await signIn(page, generateEmail());
  await fillPersonalStep(page);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Back');

  await expect(getField(page, 'Name')).toHaveValue('Test Patient');
});

test('deletes an account that has no profile yet', async ({ page }) => {
  const session = await createApiSession();
  await signIn(page, session.account.email);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete everything');

  await expect(getButton(page, 'Sign in with email')).toBeVisible();
  expect((await session.sendRequest('/account')).status).toBe(401);
});
