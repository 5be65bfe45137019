import type { Page } from '@playwright/test';
import {
  buildDish,
  buildDoseLog,
  buildMeal,
  buildMedication,
  buildProfile,
  buildReading,
  buildSchedule,
  buildStepDay,
  buildWeightEntry,
} from '../../support/builders';
import { getPastDate, openTab, pressButton, selectOption } from './actions';
import type { ApiSession } from './api';

const LONG_PATIENT_NAME =
  'Patient With A Very Long Given Name And Several Middle Names Before A Double-Barrelled Family Name X';
const MEDICATION_NAMES = [
  'Amlodipine 5 mg / Valsartan 160 mg / HCTZ 12.5 mg',
  'Metoprolol succinate extended-release 100 mg',
  'Spironolactone 25 mg',
  'Atorvastatin 40 mg',
  'Metformin extended-release 500 mg',
  'Empagliflozin 10 mg',
  'Doxazosin 4 mg',
  'Aspirin delayed-release 81 mg',
];

export async function openReport(page: Page, preset: string) {
  await openTab(page, 'Report');
  await selectOption(page, preset);
  await pressButton(page, 'Open report');
}

/** Shares the open report as a PDF, and returns a new page that shows the printed document. */
export async function openPrintedDocument(page: Page) {
  await pressButton(page, 'Share PDF');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html ?? '');
  return documentPage;
}

/**
 * Adds the same records to each of `dates`: 132/84 in the morning, 126/78 in the evening, 6.5 g of
 * salt, 71.4 kg and 8,000 steps.
 */
export async function pushDailyRecords(session: ApiSession, dates: string[]) {
  const mornings = dates.map((date) => `${date}T07:00:00.000Z`);
  const evenings = dates.map((date) => `${date}T20:00:00.000Z`);
  await session.pushRecords('bpReading', [
    ...mornings.map((measuredAt) => buildReading({ measuredAt })),
    ...evenings.map((measuredAt) => buildReading({ measuredAt, systolic: 126, diastolic: 78 })),
  ]);
  await session.pushRecords(
    'meal',
    mornings.map((eatenAt) => buildMeal({ eatenAt, dishes: [buildDish({ saltG: 6.5 })] })),
  );
  await session.pushRecords(
    'weightEntry',
    mornings.map((measuredAt) => buildWeightEntry({ measuredAt })),
  );
  await session.pushRecords(
    'stepDay',
    dates.map((date) => buildStepDay({ date })),
  );
}

/** Adds a 100-character name, a very high reading with a long note, and 8 new medications. */
export async function pushLongReportRecords(session: ApiSession) {
  const medications = MEDICATION_NAMES.map((name, index) =>
    buildMedication({ id: `medication-${index}`, name }),
  );
  const schedules = medications.map(({ id }, index) =>
    buildSchedule({
      medicationId: id,
      effectiveDate: getPastDate(index + 2),
      timings: ['morning', 'evening'],
      reminderTimes: { morning: '08:00', evening: '19:00' },
    }),
  );
  await session.pushRecords('profile', [buildProfile({ name: LONG_PATIENT_NAME })]);
  await session.pushRecords('medication', medications);
  await session.pushRecords('medicationSchedule', schedules);
  await session.pushRecords(
    'doseLog',
    schedules.map(({ medicationId, effectiveDate }) =>
      buildDoseLog({ medicationId, date: effectiveDate }),
    ),
  );
  await pushDailyRecords(session, [12, 11, 10, 8].map(getPastDate));
  await session.pushRecords('bpReading', [
    buildReading({
      measuredAt: `${getPastDate(3)}T07:00:00.000Z`,
      systolic: 188,
      diastolic: 112,
      pulse: 104,
      irregularPulse: true,
      note: 'Slept badly & felt dizzy <after> the stairs. '.repeat(5).slice(0, 200),
    }),
  ]);
}
