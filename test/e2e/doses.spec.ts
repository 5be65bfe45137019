import type { Page } from '@playwright/test';
import { buildDoseLog } from '../support/builders';
import {
  countTaps,
  getButton,
  getField,
  getPastDate,
  getText,
  openApp,
  openTab,
  pickDateTime,
  pressButton,
  runInDeveloperMenu,
  setLargeText,
  setPhoneTime,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pushMedication, searchDrugs } from './support/medications';

/** The date on the phone. */
const DATE = getPastDate(1);

async function respondToNextNotification(page: Page, expectedText: string, buttonName: string) {
  await runInDeveloperMenu(page, async () => {
    await pressButton(page, 'Fire next notification');
    const notification = page.getByTestId('delivered-notification');
    await expect(notification).toContainText(expectedText);
    await notification.getByRole('button', { name: buttonName }).click();
  });
}

test.beforeEach(({ page }) => page.clock.setSystemTime(`${DATE}T06:00Z`));

test(
  'a new morning medication alerts at 08:00, and Taken logs its dose',
  { tag: '@acceptance' },
  async ({ page, session }) => {
    await openApp(page, session);
    await searchDrugs(page, 'norvasc 5');
    await pressButton(page, /^Amlodipine 5 mg Norvasc/);
    await getField(page, 'Dose').fill('1');
    await pressButton(page, 'Save');
    await expect(getText(page, 'Morning 8:00 AM')).toBeVisible();
    await openTab(page, 'Today');

    await setPhoneTime(page, `${DATE}T08:00Z`);
    await respondToNextNotification(page, `${DATE} 08:00 Time for your medicine`, 'Taken');

    await expect(getText(page, '1 tablet · Taken 8:00 AM')).toBeVisible();
    await expect
      .poll(() => session.pullRecords('doseLog'))
      .toMatchObject([{ date: DATE, state: 'taken' }]);
  },
);

test(
  'an untouched 08:00 dose is missed at 11:01, and adherence reflects it',
  { tag: '@acceptance' },
  async ({ page, session }) => {
    const medicationId = await pushMedication(session, 'Amlodipine', {
      effectiveDate: getPastDate(2),
    });
    await session.pushRecords('doseLog', [buildDoseLog({ medicationId, date: getPastDate(2) })]);
    await openApp(page, session);
    await setPhoneTime(page, `${DATE}T11:00Z`);
    await expect(getText(page, /Due now/)).toBeVisible();

    await setPhoneTime(page, `${DATE}T11:01Z`);

    await expect(getText(page, 'Missed')).toBeVisible();
    await openTab(page, 'Medications');
    await expect(getText(page, '50%')).toBeVisible();
    await expect
      .poll(() => session.pullRecords('doseLog'))
      .toContainEqual(expect.objectContaining({ date: DATE, state: 'missed' }));
  },
);

test.describe('with three doses due', () => {
  test.beforeEach(async ({ page, session }) => {
    for (const name of ['Amlodipine', 'Losartan', 'Metformin']) {
      await pushMedication(session, name, { effectiveDate: DATE });
    }
    await page.clock.setSystemTime(`${DATE}T08:05Z`);
    await openApp(page, session);
  });

  test('one tap takes all of them, without scrolling', async ({ page }) => {
    const button = getButton(page, 'All taken: 3 doses due now');
    await expect(button).toBeInViewport({ ratio: 1 });

    const tapCount = await countTaps(page, () => button.click());

    await expect(getText(page, '3 of 3 taken')).toBeVisible();
    expect(tapCount).toBe(1);
  });

  test('Undo ignores the second tap of a double tap on All taken', async ({ page }) => {
    await page.clock.pauseAt(`${DATE}T08:10Z`);

    await pressButton(page, 'All taken');
    await page.clock.runFor(400);

    await expect(getButton(page, 'Undo')).toBeDisabled();
  });
});

test('a 50-character name and Taken fit at 320 dp and 200% text', async ({ page, session }) => {
  const name = 'Hydrochlorothiazide 12.5 mg / Candesartan 32 mg XL';
  await pushMedication(session, name, { effectiveDate: DATE });
  await openApp(page, session);

  await setLargeText(page);

  for (const element of [getText(page, name), getButton(page, /^Taken/)]) {
    await element.scrollIntoViewIfNeeded();
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});

test('adherence follows the correction of a missed dose and its undo', async ({
  page,
  session,
}) => {
  const medicationId = await pushMedication(session, 'Amlodipine', {
    effectiveDate: getPastDate(10),
  });
  const logs = Array.from({ length: 9 }, (_, index) =>
    buildDoseLog({ medicationId, date: getPastDate(index + 1) }),
  );
  await session.pushRecords('doseLog', logs);
  async function expectAdherence(percentage: string) {
    await openTab(page, 'Medications');
    await expect(getText(page, percentage)).toBeVisible();
    await openTab(page, 'Today');
  }
  await openApp(page, session);
  await expectAdherence('90%');

  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(10));
  await pressButton(page, 'Taken: Amlodipine · Morning');
  await expectAdherence('100%');

  await pressButton(page, /^Amlodipine.*Taken/);
  await pressButton(page, 'Undo: Amlodipine');
  await expectAdherence('90%');
});

test('a tap on a dose notification shows the checklist', async ({ page, session }) => {
  await pushMedication(session, 'Amlodipine', { effectiveDate: DATE });
  await openApp(page, session);
  await openTab(page, 'Medications');
  await pressButton(page, 'Settings');

  await respondToNextNotification(page, 'Time for your medicine', 'Open');

  await expect(getButton(page, 'Taken: Amlodipine · Morning')).toBeInViewport();
});

test('a tap on a measuring reminder opens the reading form', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Morning reading' }).click();

  await respondToNextNotification(page, `${DATE} 07:00 Time to measure`, 'Open');

  await expect(getField(page, 'Systolic')).toBeVisible();
});
