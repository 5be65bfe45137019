import {
  getButton,
  getPastDate,
  getText,
  openApp,
  pickDateTime,
  pressButton,
  selectOption,
} from '../e2e/support/actions';
import { expect, test } from '../e2e/support/fixtures';
import { addPhotoMeal, fillDish, holdEstimates } from '../e2e/support/meals';
import { captureScreen } from './capture';

const SEAWEED = {
  name: 'Seaweed, dried',
  portion: '1 sheet',
  grams: 3,
  sodiumMg: 15,
  potassiumMg: 40,
  energyKcal: 9,
  proteinG: 1,
  fatG: 0,
  carbG: 1,
};

test('saved meals', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(1));
  await getButton(page, /^Dinner/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-list');
  await pressButton(page, /^Dinner/);
  await captureScreen(page, 'meal-detail');
  await getButton(page, /Food table/)
    .first()
    .click();
  await captureScreen(page, 'meal-detail-dish');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete meal');
  await captureScreen(page, 'meal-delete');
});

test('Add meal and the camera', async ({ page, context, demoSession }) => {
  await openApp(page, demoSession);
  await pressButton(page, 'Add meal');
  await captureScreen(page, 'meal-add');
  await pressButton(page, 'Take photo');
  await getText(page, 'Saltline needs your camera').waitFor();
  await captureScreen(page, 'meal-camera-denied');
  await context.grantPermissions(['camera']);
  await pressButton(page, 'Allow camera');
  await expect(getButton(page, 'Shutter')).toBeEnabled();
  await captureScreen(page, 'meal-camera');
});

test('meal review', async ({ page, session }) => {
  await openApp(page, session);
  await addPhotoMeal(page, [{ name: 'Ramen bowl' }, SEAWEED]);
  await getButton(page, 'Save meal').waitFor();
  await captureScreen(page, 'meal-review');
  await pressButton(page, /^Ramen bowl/);
  await captureScreen(page, 'meal-dish');
});

test('meal review with long text and a clamped dish', async ({ page, session }) => {
  await openApp(page, session);
  const name = 'Slow-braised pork belly with pickled mustard greens';
  await addPhotoMeal(page, [
    { name, sodiumMg: 30_000, potassiumMg: 4800, energyKcal: 1850 },
    SEAWEED,
  ]);
  await getButton(page, 'Save meal').waitFor();
  await captureScreen(page, 'meal-review-long');
});

test('meal queue', async ({ page, context, session }) => {
  await openApp(page, session);
  await addPhotoMeal(page);
  await getButton(page, 'Save meal').waitFor();
  await pressButton(page, 'Close');
  const releaseEstimates = await holdEstimates(page);
  await addPhotoMeal(page, 'refusal');
  await getButton(page, 'Check later').waitFor();
  await captureScreen(page, 'meal-estimating');
  releaseEstimates();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'meal-failed');
  await pressButton(page, 'Close');
  await context.setOffline(true);
  await addPhotoMeal(page);
  await getButton(page, 'Check later').waitFor();
  await captureScreen(page, 'meal-waiting');
  await pressButton(page, 'Check later');
  await getButton(page, /Waiting for connection/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meal-queue');
});

test('manual meal', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Add meal');
  await captureScreen(page, 'meal-add-empty');
  await pressButton(page, 'Enter manually');
  await captureScreen(page, 'meal-manual');
  await fillDish(page, 'Canned soup', '800');
  await pressButton(page, 'Save meal');
  await captureScreen(page, 'meal-manual-invalid');
  await selectOption(page, 'Sodium in mg');
  await captureScreen(page, 'meal-manual-sodium');
});

test('Add dish', async ({ page, context, demoSession }) => {
  await openApp(page, demoSession);
  await pressButton(page, 'Add meal');
  await pressButton(page, 'Enter manually');
  await pressButton(page, 'Add dish');
  await captureScreen(page, 'dish-recent');
  await page.getByRole('searchbox').fill('soup');
  await getButton(page, /^Soup, miso/).waitFor();
  await captureScreen(page, 'dish-search');
  await pressButton(page, /^Soup, miso/);
  await captureScreen(page, 'dish-food');
  await pressButton(page, 'Close');
  await page.getByRole('searchbox').fill('zzzz');
  await getText(page, 'No food found').waitFor();
  await captureScreen(page, 'dish-no-match');
  await context.setOffline(true);
  await captureScreen(page, 'dish-offline');
});
