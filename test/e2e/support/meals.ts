import type { Page } from '@playwright/test';
import { getField, pressButton } from './actions';
import { PORTS } from './addresses';
import type { ApiSession } from './api';
import { drawMealPhoto } from './mealPhoto';

/** A dish that has exactly the name of a sample food takes its values from the food table. */
export type ModelReply =
  Record<string, string | number>[] | 'disconnect' | 'timeout' | 'refusal' | 'truncated' | 'busy';

export const DISH_WITH_2_4_G_SALT = { name: 'Noodle soup', sodiumMg: 945 };

/** Presses "Choose photo" and answers the picker with `buffer`. */
export async function chooseFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose photo'),
  ]);
  await chooser.setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
}

/** Chooses a photo that the mock model answers with `reply`. */
export async function choosePhoto(page: Page, reply: ModelReply) {
  const response = await fetch(`http://127.0.0.1:${PORTS.estimator}/replies`, {
    method: 'POST',
    body: JSON.stringify(reply),
  });
  const { photoWidth } = await response.json();
  await chooseFile(page, await drawMealPhoto(page, photoWidth));
}

export async function addPhotoMeal(page: Page, reply: ModelReply = [DISH_WITH_2_4_G_SALT]) {
  await pressButton(page, 'Add meal');
  await choosePhoto(page, reply);
}

export async function fillDish(page: Page, name: string, salt: string) {
  await getField(page, 'Dish name').fill(name);
  await getField(page, 'Salt').fill(salt);
}

/** Holds the app's estimate requests until the returned function is called. */
export async function holdEstimates(page: Page) {
  let releaseEstimates = () => {};
  const released = new Promise<void>((resolve) => (releaseEstimates = resolve));
  await page.route('**/estimate', (route) => released.then(() => route.continue()));
  return releaseEstimates;
}

/** Resolves to the path of the next photo that the app uploads. */
export async function waitForPhotoUpload(page: Page) {
  const response = await page.waitForResponse(
    (candidate) => candidate.url().endsWith('/photo') && candidate.request().method() === 'POST',
  );
  return new URL(response.url()).pathname;
}

export async function fetchStatus(session: ApiSession, path: string) {
  return (await session.sendRequest(path)).status;
}
