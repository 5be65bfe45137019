import { expect, type Page } from '@playwright/test';
import { getField, getPastDate, pressButton, runInDeveloperMenu } from './actions';

/** The fields that mark a reading or a weight as imported. */
export const IMPORTED_FIELDS = {
  source: 'health',
  sourceName: 'Cuff Companion',
  externalId: 'sample-1',
} as const;

/** Returns the instant of `time` (`HH:mm`), `dayCount` days before today. */
export function getPastInstant(dayCount: number, time: string) {
  return `${getPastDate(dayCount)}T${time}:00.000Z`;
}

/** Presses `keys` in the form that has just opened, and leaves moving between fields to it. */
export async function typeReading(page: Page, keys: string) {
  await expect(getField(page, 'Systolic')).toBeFocused();
  await page.keyboard.type(keys);
}

/** Saves a reading from Today. `keys` is such as `1328470`. */
export async function addReading(page: Page, keys: string) {
  await pressButton(page, 'Add BP');
  await typeReading(page, keys);
  await pressButton(page, 'Save');
}

export async function expectNumbers(
  page: Page,
  systolic: string,
  diastolic: string,
  pulse: string,
) {
  await expect(getField(page, 'Systolic')).toHaveValue(systolic);
  await expect(getField(page, 'Diastolic')).toHaveValue(diastolic);
  await expect(getField(page, 'Pulse')).toHaveValue(pulse);
}

/** The app hears `transcript` now if it is listening, or else the next time that it listens. */
export async function speakTranscript(page: Page, transcript: string, { isInterim = false } = {}) {
  await runInDeveloperMenu(page, async () => {
    await getField(page, 'Transcript').fill(transcript);
    await pressButton(page, isInterim ? 'Send as interim result' : 'Speak transcript');
  });
}

export async function openNotebook(page: Page) {
  await pressButton(page, /^Blood pressure/);
}
