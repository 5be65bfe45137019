import type { Page } from '@playwright/test';
import { pressButton, runInDeveloperMenu, selectOption } from './actions';

/** Presses the developer menu's buttons that act as a partner app. */
export async function editHealthStore(page: Page, ...buttonNames: string[]) {
  await runInDeveloperMenu(page, async () => {
    for (const name of buttonNames) await pressButton(page, name);
  });
}

export async function returnToForeground(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Acts as a visit to the platform's settings, after which the app returns to the foreground. */
export async function setHealthAccess(page: Page, presetName: string) {
  await runInDeveloperMenu(page, () => selectOption(page, presetName));
  await returnToForeground(page);
}
