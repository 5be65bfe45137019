import { expect, type Page } from '@playwright/test';
import { APP_URL } from './addresses';
import { readSignInCode, type ApiSession } from './api';

/** Opens the app on a stored token, as a phone that has signed in but not yet synced. */
export async function launchApp(page: Page, { account, token }: ApiSession) {
  await page.addInitScript(
    (session) => {
      if (localStorage.length > 0) return;
      localStorage.setItem('device\\account', JSON.stringify({ account: session.account }));
      localStorage.setItem('secrets\\sessionToken', session.token);
    },
    { account, token },
  );
  await page.goto(APP_URL);
}

/** Launches the app and waits for Today. */
export async function openApp(page: Page, session: ApiSession) {
  await launchApp(page, session);
  await expect(getButton(page, 'Add BP')).toBeVisible();
}

/** Signs in from Welcome through the server's pages, as a user does. */
export async function signIn(page: Page, email: string) {
  await page.getByRole('checkbox', { name: 'I understand and accept' }).click();
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Sign in with email'),
  ]);
  await popup.getByLabel('Email address').fill(email);
  await pressButton(popup, 'Send code');
  const codeField = popup.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(email));
  // The app closes the popup as soon as it redirects, so the click must not wait for the page.
  await getButton(popup, 'Sign in').click({ noWaitAfter: true });
}

// Screens below the top one, and a measuring copy of each sheet, stay in the DOM but hidden.
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Confirms `value` (`yyyy-MM-dd`, `HH:mm` or both, joined by `T`) in the open picker. */
export async function pickDateTime(page: Page, value: string) {
  await page.getByTestId('date-time-input').fill(value);
  await pressButton(page, 'Done');
}

/** Sets the phone's clock, which keeps running, and brings the app to the foreground. */
export async function setPhoneTime(page: Page, instant: string) {
  await page.clock.setSystemTime(instant);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Switches to a 320 dp phone with 200% text. */
export async function setLargeText(page: Page, height = 844) {
  await page.addStyleTag({ content: 'html:root { --font-scale: 2 !important }' });
  await page.setViewportSize({ width: 320, height });
}

export async function runInDeveloperMenu(page: Page, steps: () => Promise<void>) {
  await getButton(page, 'Developer menu').dispatchEvent('click');
  await steps();
  await pressButton(page, 'Close menu');
}

/** Counts the touches and key presses that `steps` make outside the developer menu. */
export async function countTaps(page: Page, steps: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const countEvent = (event: Event) => {
      if (!(event.target as Element).closest('[data-testid=developer-menu]')) state.tapCount++;
    };
    window.addEventListener('pointerdown', countEvent, true);
    window.addEventListener('keydown', countEvent, true);
    return state;
  });
  await steps();
  return counter.evaluate((state) => state.tapCount);
}

/** Returns the date `dayCount` days before today. The browser and the server run in UTC. */
export function getPastDate(dayCount: number) {
  return new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
}
