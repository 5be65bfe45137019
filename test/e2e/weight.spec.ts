import type { Page } from '@playwright/test';
import type { WeightEntry } from '@/domain/records';
import { buildWeightEntry } from '../support/builders';
import { getButton, getField, getText, openApp, pressButton } from './support/actions';
import type { ApiSession } from './support/api';
import { expect, test } from './support/fixtures';
import { getPastInstant, IMPORTED_FIELDS } from './support/readings';

/** Stores an entry of 71.4 kg and opens it from the weight history. */
async function openEntry(page: Page, session: ApiSession, overrides: Partial<WeightEntry> = {}) {
  const entry = buildWeightEntry({
    measuredAt: getPastInstant(2, '07:00'),
    kg: 71.4,
    ...overrides,
  });
  await session.pushRecords('weightEntry', [entry]);
  await openApp(page, session);
  await pressButton(page, /^Weight/);
  await pressButton(page, /71\.4/);
  return entry;
}

test('a weight typed with a decimal comma shows on Today', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Add weight');
  await expect(getField(page, 'Weight')).toBeFocused();

  await page.keyboard.type('70,4');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Weight/)).toContainText('70.4 kg');
});

test('a weight outside the range is refused with the range', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Add weight');

  await getField(page, 'Weight').fill('704');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Weight must be between 25 and 350 kg')).toBeVisible();
});

test('a corrected weight keeps its time and offset', async ({ page, session }) => {
  const entry = await openEntry(page, session, { utcOffsetMinutes: 120 });

  await getField(page, 'Weight').fill('70.9');
  await pressButton(page, 'Save');

  await expect.poll(() => session.pullRecords('weightEntry')).toEqual([{ ...entry, kg: 70.9 }]);
});

test('Undo restores a deleted weight', async ({ page, session }) => {
  await openEntry(page, session);
  await pressButton(page, 'Delete weight');
  await expect(getText(page, 'No weights yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getButton(page, /71\.4/)).toBeVisible();
});

test('a hidden imported weight leaves Today', async ({ page, session }) => {
  await openEntry(page, session, IMPORTED_FIELDS);

  await pressButton(page, 'Hide weight');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Weight –')).toBeVisible();
});

test('a weight that may be in pounds is saved only after a question', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Add weight');
  await getField(page, 'Weight').fill('157');

  await pressButton(page, 'Save');
  await expect(getText(page, 'Is 157 kg right?')).toBeVisible();
  await pressButton(page, 'Yes, save it');

  await expect.poll(() => session.pullRecords('weightEntry')).toMatchObject([{ kg: 157 }]);
});

test.describe('in de-DE', () => {
  test.use({ locale: 'de-DE' });

  test('a weight typed with a decimal point shows with a comma', async ({ page, session }) => {
    await openApp(page, session);
    await pressButton(page, 'Add weight');

    await getField(page, 'Weight').fill('70.4');
    await pressButton(page, 'Save');

    await expect(getText(page, '70,4 kg')).toBeVisible();
  });
});
