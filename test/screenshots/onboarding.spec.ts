import { getText, openApp, pressButton, signIn } from '../e2e/support/actions';
import { APP_URL } from '../e2e/support/addresses';
import { generateEmail } from '../e2e/support/api';
import { test } from '../e2e/support/fixtures';
import { fillBodyStep, fillPersonalStep } from '../e2e/support/profileSetup';
import { captureScreen } from './capture';

test('Welcome', async ({ page, context }) => {
  await page.goto(APP_URL);
  await getText(page, 'Saltline').waitFor();
  await captureScreen(page, 'welcome');
  await pressButton(page, /Show next page/);
  await pressButton(page, 'Sign in with email');
  await captureScreen(page, 'welcome-not-accepted');
  await pressButton(page, /Show next page/);
  await page.getByRole('checkbox').click();
  await context.setOffline(true);
  await captureScreen(page, 'welcome-offline');
});

test('profile setup', async ({ page }) => {
  await page.goto(APP_URL);
  await signIn(page, generateEmail());
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-personal-invalid');
  await fillPersonalStep(page);
  await captureScreen(page, 'setup-personal');
  await pressButton(page, 'Continue');
  await fillBodyStep(page);
  await captureScreen(page, 'setup-body');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'setup-targets');
});

test('profile', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await pressButton(page, 'Settings');
  await pressButton(page, /Profile/);
  await captureScreen(page, 'profile');
  await page.getByRole('textbox', { name: 'Height' }).fill('1.62');
  await pressButton(page, 'Back');
  await captureScreen(page, 'profile-discard');
});
