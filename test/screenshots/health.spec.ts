import { getButton, getText, openApp, pressButton } from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { editHealthStore, setHealthAccess } from '../e2e/support/health';
import { captureScreen } from './capture';

const SCREEN_NAMES_BY_PRESET = {
  'Steps only': 'health-partly-granted',
  'Denied on Android': 'health-denied',
  'Denied on iOS': 'health-no-data',
  'Not installed': 'health-not-installed',
  'Update required': 'health-update-required',
  'Unsupported device': 'health-unsupported',
};

/** Resolves once the toast with the result has gone. */
async function connectAndWaitForToast(page) {
  const toast = getText(page, /^(Imported|Nothing new)/).first();
  await pressButton(page, 'Connect health data');
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

test.beforeEach(({ page, session }) => openApp(page, session));

test('connecting health data', async ({ page }) => {
  await editHealthStore(page, 'Write the past week', 'Write 70.8 kg', 'Write 300/79');
  await pressButton(page, /^Steps/);
  await captureScreen(page, 'health-disconnected');
  await connectAndWaitForToast(page);
  await captureScreen(page, 'health-connected');
  await pressButton(page, 'Stop importing');
  await captureScreen(page, 'health-disconnect');
});

test('health data in Settings and Profile', async ({ page }) => {
  await pressButton(page, 'Settings');
  await pressButton(page, /Profile/);
  await getButton(page, 'Connect health data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'health-profile');
  await connectAndWaitForToast(page);
  await pressButton(page, 'Back');
  await getButton(page, /^Import now/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'health-settings');
});

for (const [presetName, screenName] of Object.entries(SCREEN_NAMES_BY_PRESET)) {
  test(`health data with the preset "${presetName}"`, async ({ page }) => {
    await pressButton(page, /^Steps/);
    await connectAndWaitForToast(page);
    // A preset can change the platform's name, which a mounted screen does not follow.
    await pressButton(page, 'Back');
    await setHealthAccess(page, presetName);
    await pressButton(page, /^Steps/);
    await captureScreen(page, screenName);
  });
}

test('a failed health import', async ({ page, pageErrors }) => {
  await pressButton(page, /^Steps/);
  await connectAndWaitForToast(page);
  await setHealthAccess(page, 'Store fails');
  await captureScreen(page, 'health-failed');

  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('health store is failing')]);
});
