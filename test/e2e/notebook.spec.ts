import type { Page } from '@playwright/test';
import type { BpReading } from '@/domain/records';
import { buildReading } from '../support/builders';
import {
  getButton,
  getField,
  getText,
  openApp,
  pickDateTime,
  pressButton,
} from './support/actions';
import type { ApiSession } from './support/api';
import { expect, test } from './support/fixtures';
import { IMPORTED_FIELDS, openNotebook, typeReading } from './support/readings';

/** A Saturday, the last day of a week in en-US. */
const NOW = '2025-03-15T13:00:00Z';
const FRIDAY_MORNING = { measuredAt: '2025-03-14T07:00:00.000Z' };

async function openNotebookWith(page: Page, session: ApiSession, readings: BpReading[]) {
  await session.pushRecords('bpReading', readings);
  await page.clock.setSystemTime(NOW);
  await openApp(page, session);
  await openNotebook(page);
}

async function openFridayReading(page: Page) {
  await pressButton(page, /^Morning, Friday/);
  await pressButton(page, /^132\/84/);
}

function getMorningAverage(page: Page) {
  return page.getByRole('group', { name: /^Morning average/ });
}

test('a week averages each day first, then the days', async ({ page, session }) => {
  await openNotebookWith(page, session, [
    buildReading({ measuredAt: '2025-03-13T07:00:00.000Z', systolic: 142, diastolic: 90 }),
    buildReading({ measuredAt: '2025-03-13T07:02:00.000Z', systolic: 134, diastolic: 86 }),
    buildReading({ measuredAt: '2025-03-14T07:10:00.000Z', systolic: 130, diastolic: 80 }),
  ]);

  await expect(getMorningAverage(page)).toHaveText(/134\/84.*2 days/);
});

test('an Add cell saves to its date and period', async ({ page, session }) => {
  await openNotebookWith(page, session, [buildReading(FRIDAY_MORNING)]);

  await pressButton(page, 'Add a reading: Evening, Thursday, March 13');
  await typeReading(page, '12478');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Evening, Thursday, March 13: 124 over 78')).toBeVisible();
});

test('daytime, hidden and duplicate readings are reachable', async ({ page, session }) => {
  await openNotebookWith(page, session, [
    buildReading({ measuredAt: '2025-03-14T13:01:00.000Z' }),
    buildReading({ measuredAt: '2025-03-14T13:00:00.000Z', ...IMPORTED_FIELDS }),
    buildReading({ ...FRIDAY_MORNING, ...IMPORTED_FIELDS, hidden: true }),
  ]);

  await pressButton(page, /Daytime 132\/84 · 1\shidden · 1\sduplicate/);

  await expect(getButton(page, /^132\/84/)).toHaveText([/Hidden/, /Duplicate/, /Typed/]);
});

test('an edit shows in the notebook', async ({ page, session }) => {
  await openNotebookWith(page, session, [buildReading(FRIDAY_MORNING)]);
  await openFridayReading(page);

  await getField(page, 'Systolic').fill('123');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Morning, Friday/)).toContainText('123/84');
});

test('Undo restores a reading after its deletion has synced', async ({ page, session }) => {
  const reading = buildReading({ ...FRIDAY_MORNING, note: 'After a walk' });
  await openNotebookWith(page, session, [reading]);
  await openFridayReading(page);
  await pressButton(page, 'Delete reading');
  await expect.poll(() => session.pullRecords('bpReading')).toEqual([]);

  await pressButton(page, 'Undo');

  await expect.poll(() => session.pullRecords('bpReading')).toEqual([reading]);
});

test('an imported reading shows its source and can only be hidden', async ({ page, session }) => {
  await openNotebookWith(page, session, [buildReading({ ...FRIDAY_MORNING, ...IMPORTED_FIELDS })]);

  await openFridayReading(page);

  await expect(getText(page, 'From Cuff Companion')).toBeVisible();
  await expect(getButton(page, /^(Save|Delete reading|Hide reading)$/)).toHaveText([
    'Hide reading',
  ]);
});

test('a hidden reading leaves the average', async ({ page, session }) => {
  await openNotebookWith(page, session, [
    buildReading({ ...FRIDAY_MORNING, ...IMPORTED_FIELDS }),
    buildReading({ ...FRIDAY_MORNING, systolic: 120, diastolic: 76 }),
  ]);
  await openFridayReading(page);

  await pressButton(page, 'Hide reading');
  await pressButton(page, 'Back');

  await expect(getMorningAverage(page)).toContainText('120/76');
});

test('a reading that is shown again returns to the average', async ({ page, session }) => {
  await openNotebookWith(page, session, [
    buildReading({ ...FRIDAY_MORNING, ...IMPORTED_FIELDS, hidden: true }),
  ]);
  await pressButton(page, /1\shidden/);
  await pressButton(page, /^132\/84/);

  await pressButton(page, 'Show again');
  await pressButton(page, 'Back');

  await expect(getMorningAverage(page)).toContainText('132/84');
});

test('the calendar reaches a reading from ten years ago', async ({ page, session }) => {
  await openNotebookWith(page, session, [
    buildReading({ measuredAt: '2014-01-06T07:00:00.000Z' }),
    buildReading({ measuredAt: '2015-03-13T07:00:00.000Z' }),
  ]);

  await pressButton(page, 'Go to a date');
  await pickDateTime(page, '2015-03-13');

  await expect(getButton(page, /^Morning, Friday, March 13/)).toBeInViewport();
});

test('scrolling reaches the first week', async ({ page, session }) => {
  await openNotebookWith(page, session, [buildReading({ measuredAt: '2024-09-02T07:00:00.000Z' })]);
  await getText(page, 'Average').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);

    await expect(getButton(page, /^Morning, Monday, September 2/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
