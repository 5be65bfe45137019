import type { Page } from '@playwright/test';
import { buildDish, buildMeal } from '../support/builders';
import {
  countTaps,
  getButton,
  getField,
  getPastDate,
  getText,
  openApp,
  pickDateTime,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { fillDish } from './support/meals';

test.beforeEach(async ({ page, session }) => {
  const dishes = [
    buildDish({ name: 'Toast', grams: 60, saltG: 0.6, potassiumMg: 80, source: 'model' }),
    buildDish({ name: 'Ham', saltG: 1.2 }),
  ];
  await session.pushRecords('meal', [
    buildMeal({ eatenAt: `${getPastDate(1)}T07:00:00.000Z`, dishes }),
  ]);
  await openApp(page, session);
});

async function repeatBreakfast(page: Page) {
  await pressButton(page, 'Add meal');
  await pressButton(page, /^Toast, Ham/);
}

async function openManualEntry(page: Page) {
  await pressButton(page, 'Add meal');
  await pressButton(page, 'Enter manually');
}

async function openYesterday(page: Page) {
  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(1));
}

test('a meal is repeated offline in 3 taps', async ({ page, context }) => {
  await context.setOffline(true);

  const tapCount = await countTaps(page, async () => {
    await repeatBreakfast(page);
    await pressButton(page, 'Save meal');
  });

  await expect(getText(page, '1.8 g / 6 g')).toBeVisible();
  expect(tapCount).toBe(3);
});

test('editing a repeated meal leaves the original as it was', async ({ page }) => {
  await repeatBreakfast(page);
  await pressButton(page, 'Save meal');

  await pressButton(page, /Toast, Ham/);
  await pressButton(page, 'Edit meal');
  await pressButton(page, /^Ham/);
  await getField(page, 'Salt').fill('0,6');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save meal');

  await expect(getText(page, '1.2 g / 6 g')).toBeVisible();
  await openYesterday(page);
  await expect(getText(page, '1.8 g / 6 g')).toBeVisible();
});

test('a repeated meal survives the deletion of the original', async ({ page }) => {
  await repeatBreakfast(page);
  await pressButton(page, 'Save meal');

  await openYesterday(page);
  await pressButton(page, /Toast, Ham/);
  await pressButton(page, 'Delete meal');
  await pressButton(page, 'Delete');

  await expect(getText(page, '0 g / 6 g')).toBeVisible();
  await pressButton(page, 'Back to today');
  await expect(getText(page, '1.8 g / 6 g')).toBeVisible();
});

test('800 is refused as salt and accepted as sodium', async ({ page }) => {
  await openManualEntry(page);
  await fillDish(page, 'Canned soup', '800');
  await pressButton(page, 'Save meal');
  await expect(getText(page, /If this is sodium from a label/)).toBeVisible();

  await selectOption(page, 'Sodium in mg');
  await expect(getText(page, 'That is 2 g of salt.')).toBeVisible();
  await pressButton(page, 'Save meal');

  await expect(getText(page, '2 g / 6 g')).toBeVisible();
});

test('a food is added by search, in the chosen amount', async ({ page }) => {
  await openManualEntry(page);
  await pressButton(page, /^Find a food/);

  await page.getByRole('searchbox').fill('soy sauce');
  await pressButton(page, /^Soy sauce 1 tablespoon/);
  await selectOption(page, 'Half');
  await pressButton(page, 'Add to meal');
  await pressButton(page, 'Save meal');

  await expect(getText(page, '1.1 g / 6 g')).toBeVisible();
});

test('a recent dish is added offline', async ({ page, context }) => {
  await context.setOffline(true);
  await openManualEntry(page);

  await pressButton(page, 'Add dish');
  await page.getByRole('searchbox').fill('ham');
  await pressButton(page, /^Ham/);

  await expect(getText(page, '1.2 g salt')).toBeVisible();
});

test('Add dish keeps the dish that is already typed', async ({ page }) => {
  await openManualEntry(page);
  await fillDish(page, 'Miso soup', '1,5');

  await pressButton(page, 'Add dish');
  await pressButton(page, /^Type the values/);
  await fillDish(page, 'Pickles', '.5');
  await pressButton(page, 'Add to meal');

  await expect(getText(page, '2 g salt')).toBeVisible();
});

test('each dish shows its share of the salt', async ({ page }) => {
  await repeatBreakfast(page);

  await expect(getText(page, '33% of the salt')).toBeVisible();
  await expect(getText(page, '67% of the salt')).toBeVisible();
});

test('a new weight scales the values that were not typed', async ({ page }) => {
  await repeatBreakfast(page);
  await pressButton(page, /^Toast/);
  await getField(page, 'Potassium').fill('100');

  await getField(page, 'Weight').fill('90');

  await expect(getField(page, 'Salt')).toHaveValue('0.9');
  await expect(getField(page, 'Potassium')).toHaveValue('100');
});

test('removing a dish can be undone', async ({ page }) => {
  await repeatBreakfast(page);
  await pressButton(page, /^Toast/);
  await pressButton(page, 'Remove');
  await expect(getText(page, '1.2 g salt')).toBeVisible();

  await getButton(page, 'Undo').last().click();

  await expect(getText(page, '1.8 g salt')).toBeVisible();
});

test('a meal counts on the date of its edited time', async ({ page }) => {
  await repeatBreakfast(page);

  await pressButton(page, /^Time/);
  await pickDateTime(page, `${getPastDate(1)}T12:30`);
  await pressButton(page, 'Save meal');

  await openYesterday(page);
  await expect(getText(page, '3.6 g / 6 g')).toBeVisible();
});

test('closing with a typed dish asks first', async ({ page }) => {
  await openManualEntry(page);
  await fillDish(page, 'Miso soup', '1.5');

  await pressButton(page, 'Close');

  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});
