import {
  getButton,
  getPastDate,
  getText,
  openApp,
  pickDateTime,
  pressButton,
  runInDeveloperMenu,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addPhotoMeal, fetchStatus, holdEstimates, waitForPhotoUpload } from './support/meals';

test.beforeEach(({ page, session }) => openApp(page, session));

test('a photo taken offline waits on Today and is estimated on reconnect', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await addPhotoMeal(page);
  await pressButton(page, 'Check later');
  await expect(getButton(page, /Waiting for connection/)).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, /Ready to check/)).toBeVisible();
  await expect(getText(page, '0 g / 6 g')).toBeVisible();
});

test('a queued photo survives a restart', async ({ page }) => {
  await runInDeveloperMenu(page, () => page.getByRole('switch', { name: 'Offline' }).click());
  await addPhotoMeal(page);
  await expect(getText(page, 'Your photo is kept')).toBeVisible();

  await page.reload();
  await pressButton(page, /Ready to check/);

  await expect(getText(page, '2.4 g salt')).toBeVisible();
});

test('leaving the screen during an estimate loses nothing', async ({ page }) => {
  const releaseEstimates = await holdEstimates(page);
  await addPhotoMeal(page);
  await pressButton(page, 'Check later');
  await expect(getButton(page, /Estimating/)).toBeVisible();

  releaseEstimates();
  await pressButton(page, /Ready to check/);

  await expect(getText(page, '2.4 g salt')).toBeVisible();
});

test('a correction to a draft survives a restart', async ({ page }) => {
  await addPhotoMeal(page);
  await selectOption(page, 'Half');

  await page.reload();
  await pressButton(page, /Ready to check/);

  await expect(getText(page, '1.2 g salt')).toBeVisible();
});

test('a failed estimate stays on Today and can be tried again', async ({ page }) => {
  await runInDeveloperMenu(page, () => selectOption(page, 'Rate limit'));
  await addPhotoMeal(page);
  await expect(getText(page, 'Too many photos for now')).toBeVisible();
  await pressButton(page, 'Close');
  await runInDeveloperMenu(page, () => selectOption(page, 'Working'));

  await pressButton(page, /Estimate failed/);
  await pressButton(page, 'Try again');

  await expect(getText(page, '2.4 g salt')).toBeVisible();
});

test('a draft from an earlier date is listed on Today', async ({ page }) => {
  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(1));
  await addPhotoMeal(page);
  await expect(getText(page, '2.4 g salt')).toBeVisible();

  await pressButton(page, 'Close');
  await pressButton(page, 'Back to today');

  await expect(getButton(page, /Yesterday.*Ready to check/)).toBeVisible();
});

test('discarding a draft deletes its uploaded photo', async ({ page, session }) => {
  const [photoPath] = await Promise.all([waitForPhotoUpload(page), addPhotoMeal(page)]);
  await expect(getText(page, '2.4 g salt')).toBeVisible();

  await pressButton(page, 'Discard meal');
  await pressButton(page, 'Discard');

  await expect(getText(page, 'No meals on this day')).toBeVisible();
  await expect.poll(() => fetchStatus(session, photoPath)).toBe(404);
});
