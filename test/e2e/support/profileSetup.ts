import type { Page } from '@playwright/test';
import { getField, pickDateTime, pressButton, selectOption } from './actions';

export async function fillPersonalStep(page: Page) {
  await getField(page, 'Name').fill('Test Patient');
  await pressButton(page, /^Date of birth/);
  await pickDateTime(page, '1958-06-15');
  await selectOption(page, 'Female');
}

export async function fillBodyStep(page: Page) {
  await getField(page, 'Height').fill('162');
  await getField(page, 'Weight').fill('71,4');
  await selectOption(page, 'Moderate');
}

export async function completeProfileSetup(page: Page) {
  await fillPersonalStep(page);
  await pressButton(page, 'Continue');
  await fillBodyStep(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save');
}
