import {
  countTaps,
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getGraph, openGraph } from './support/graphs';
import { drawMealPhoto } from './support/mealPhoto';
import {
  addPhotoMeal,
  chooseFile,
  choosePhoto,
  DISH_WITH_2_4_G_SALT,
  fetchStatus,
  fillDish,
  waitForPhotoUpload,
  type ModelReply,
} from './support/meals';

test.beforeEach(({ page, session }) => openApp(page, session));

test(
  'a saved lunch photo raises the day total by its estimate',
  { tag: '@acceptance' },
  async ({ page }) => {
    await pressButton(page, 'Add meal');
    await selectOption(page, 'Lunch');

    await choosePhoto(page, [DISH_WITH_2_4_G_SALT]);
    await pressButton(page, 'Save meal');

    await expect(getText(page, '2.4 g / 6 g')).toBeVisible();
    await expect(getButton(page, /^Lunch Noodle soup/)).toBeVisible();
  },
);

test(
  'a manual dish is saved when the estimator is unreachable',
  { tag: '@acceptance' },
  async ({ page, session }) => {
    await addPhotoMeal(page, 'disconnect');
    await expect(getText(page, 'Estimates are not available now')).toBeVisible();

    await pressButton(page, 'Enter manually');
    await fillDish(page, 'Miso soup', '1.5');
    await pressButton(page, 'Save meal');

    await expect(getText(page, '1.5 g / 6 g')).toBeVisible();
    await expect
      .poll(() => session.pullRecords('meal'))
      .toMatchObject([{ hasPhoto: true, dishes: [{ name: 'Miso soup', saltG: 1.5 }] }]);
  },
);

test(
  'deleting a meal removes it from the graphs and deletes its photo',
  { tag: '@acceptance' },
  async ({ page, session }) => {
    const [photoPath] = await Promise.all([waitForPhotoUpload(page), addPhotoMeal(page)]);
    await pressButton(page, 'Save meal');
    await openGraph(page, 'Salt');
    await expect(getGraph(page)).toContainText('2.4 g');
    expect(await fetchStatus(session, photoPath)).toBe(200);

    await openTab(page, 'Today');
    await pressButton(page, /Noodle soup/);
    await pressButton(page, 'Delete meal');
    await pressButton(page, 'Delete');

    await openGraph(page, 'Salt');
    await expect(getGraph(page)).toContainText('No records in this period');
    await expect.poll(() => fetchStatus(session, photoPath)).toBe(404);
  },
);

test('a photo meal takes 4 taps from Today', async ({ page, context }) => {
  await context.grantPermissions(['camera']);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Add meal');
    await pressButton(page, 'Take photo');
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await pressButton(page, 'Shutter');
    await pressButton(page, 'Save meal');
  });

  await expect(getText(page, '2.4 g / 6 g')).toBeVisible();
  expect(tapCount).toBe(4);
});

test('a photo can be chosen when the camera permission is denied', async ({ page }) => {
  await pressButton(page, 'Add meal');
  await pressButton(page, 'Take photo');
  await expect(getText(page, 'Saltline needs your camera')).toBeVisible();

  await choosePhoto(page, [DISH_WITH_2_4_G_SALT]);

  await expect(getText(page, '2.4 g salt')).toBeVisible();
});

test('a large photo is shrunk to 1600 px on the phone', async ({ page }) => {
  await pressButton(page, 'Add meal');

  await chooseFile(page, await drawMealPhoto(page, 2000));

  await expect(page.getByAltText('Photo of the meal')).toHaveJSProperty('naturalWidth', 1600);
});

test('a file that is not an image gets a message', async ({ page }) => {
  await pressButton(page, 'Add meal');

  await chooseFile(page, Buffer.from('not an image'));

  await expect(getText(page, /^Could not use this photo/).first()).toBeVisible();
});

test('a matched dish is saved with table sodium × grams × 2.54', async ({ page, session }) => {
  await addPhotoMeal(page, [{ name: 'Ramen bowl', grams: 500, sodiumMg: 1 }]);

  await pressButton(page, 'Save meal');

  const expectedSaltG = ((380 / 100) * 500 * 2.54) / 1000;
  await expect
    .poll(() => session.pullRecords('meal'))
    .toMatchObject([
      { dishes: [{ source: 'foodTable', saltG: expect.closeTo(expectedSaltG, 3) }] },
    ]);
});

test('an estimate above the range is clamped and flagged', async ({ page }) => {
  await addPhotoMeal(page, [{ sodiumMg: 30_000 }]);

  await expect(getText(page, '20 g salt')).toBeVisible();
  await expect(getText(page, /out of range/)).toBeVisible();
});

const FAILURES: [cause: string, reply: ModelReply, message: string][] = [
  ['a timeout', 'timeout', 'The estimate took too long'],
  ['a refusal', 'refusal', 'Could not estimate this photo'],
  ['truncated output', 'truncated', 'Could not estimate this photo'],
  ['a 429 from the model', 'busy', 'Estimates are not available now'],
  ['a photo without food', [], 'No food found in this photo'],
];

for (const [cause, reply, message] of FAILURES) {
  test(`${cause} is explained, with manual entry and a retry`, async ({ page }) => {
    await addPhotoMeal(page, reply);

    await expect(getText(page, message)).toBeVisible();
    await expect(getButton(page, 'Enter manually')).toBeVisible();
    await expect(getButton(page, 'Try again')).toBeVisible();
  });
}
