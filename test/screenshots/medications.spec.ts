import type { Page } from '@playwright/test';
import {
  getButton,
  getPastDate,
  getText,
  openApp,
  openTab,
  pressButton,
  runInDeveloperMenu,
  selectOption,
  setPhoneTime,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { pushMedication, searchDrugs } from '../e2e/support/medications';
import { buildTimings } from '../support/medications';
import { captureScreen } from './capture';

const DATE = getPastDate(2);
const LONG_NAME = 'Hydrochlorothiazide 12.5 mg / Losartan potassium 100 mg';

async function captureChecklist(page: Page, name: string) {
  await page.getByTestId('dose-checklist').evaluate((element) => {
    element.style.scrollMarginTop = '32px';
    element.scrollIntoView();
  });
  await captureScreen(page, name);
}

async function setPermission(page: Page, name: string) {
  const choices = page.getByRole('radiogroup', { name: 'Notification permission' });
  await runInDeveloperMenu(page, () => choices.getByRole('radio', { name }).click());
}

test('Medications and one medication', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications');
  await pressButton(page, /^Lisinopril/);
  await captureScreen(page, 'medication-stopped');
  await pressButton(page, 'Back');
  await pressButton(page, /^Amlodipine/);
  await captureScreen(page, 'medication-detail');
  await pressButton(page, 'Delete medication');
  await captureScreen(page, 'medication-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'medication-edit');
});

test('Drug search', async ({ page, context, session }) => {
  await openApp(page, session);
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications-empty');
  await pressButton(page, 'Add medication');
  await captureScreen(page, 'drug-search-idle');
  await page.getByRole('searchbox').fill('losarten');
  await getText(page, /RxTerms/).waitFor();
  await captureScreen(page, 'drug-search');
  await page.getByRole('searchbox').fill('zzzz');
  await getText(page, 'No match').waitFor();
  await captureScreen(page, 'drug-search-no-match');
  await page.route('**/drugs?*', (route) => route.abort());
  await page.getByRole('searchbox').fill('ramipril');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'drug-search-failed');
  await page.route('**/drugs?*', () => undefined);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'drug-search-loading');
  await context.setOffline(true);
  await captureScreen(page, 'drug-search-offline');
});

test('A medication that is already listed', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await searchDrugs(page, 'norvasc 5');
  await pressButton(page, /^Amlodipine 5 mg/);
  await captureScreen(page, 'medication-duplicate');
});

test('The medication form', async ({ page, session }) => {
  await openApp(page, session);
  await searchDrugs(page, 'hyzaar');
  await pressButton(page, /100 mg Hyzaar/);
  await captureScreen(page, 'medication-add');
  await selectOption(page, 'Other');
  await page.getByRole('checkbox', { name: 'Morning' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'medication-add-errors');
});

test('The dose checklist', async ({ page, session }) => {
  await pushMedication(session, 'Amlodipine 5 mg', { effectiveDate: DATE });
  await pushMedication(session, LONG_NAME, { effectiveDate: DATE, dose: 0.5 });
  await pushMedication(session, 'Metformin 500 mg', {
    effectiveDate: DATE,
    dose: 2,
    ...buildTimings({ morning: '08:00', bedtime: '23:00' }),
  });
  await page.clock.setSystemTime(`${DATE}T08:04Z`);
  await openApp(page, session);
  await captureScreen(page, 'today-doses-due');
  await captureChecklist(page, 'doses-due');
  await pressButton(page, 'Taken: Amlodipine 5 mg · Morning');
  await pressButton(page, `Skipped: ${LONG_NAME} · Morning`);
  await pressButton(page, 'Snooze 15 min: Metformin 500 mg · Morning');
  await captureChecklist(page, 'doses-snoozed');
  await setPhoneTime(page, `${DATE}T12:00Z`);
  await pressButton(page, /^Amlodipine.*Taken/);
  await captureChecklist(page, 'doses-missed');
  await setPhoneTime(page, `${getPastDate(1)}T00:20Z`);
  await captureChecklist(page, 'doses-last-night');
});

test('Reminder permission and settings', async ({ page, session }) => {
  await pushMedication(session, LONG_NAME, {
    effectiveDate: DATE,
    startDate: getPastDate(-3),
    ...buildTimings({ waking: '06:30', noon: '12:00', bedtime: '22:00' }),
  });
  await openApp(page, session);
  await setPermission(page, 'Denied');
  await openTab(page, 'Medications');
  await captureScreen(page, 'medications-denied');
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Morning reading' }).click();
  await captureScreen(page, 'reminder-settings');
});

test('As-needed doses and the permission request on Today', async ({ page, session }) => {
  await pushMedication(session, 'Amlodipine 5 mg', {
    effectiveDate: DATE,
    savedAt: `${DATE}T13:00:00.000Z`,
  });
  await pushMedication(session, 'Acetaminophen 500 mg', {
    effectiveDate: DATE,
    frequency: 'asNeeded',
    timings: ['asNeeded'],
  });
  await page.clock.setSystemTime(`${DATE}T14:10Z`);
  await openApp(page, session);
  await setPermission(page, 'Not asked');
  await pressButton(page, 'Log a dose: Acetaminophen 500 mg');
  await captureChecklist(page, 'doses-as-needed');
});
