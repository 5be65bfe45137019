import type { Download, Page } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { buildDoseLog, buildMedication, buildSchedule } from '../support/builders';
import {
  getPastDate,
  getText,
  openApp,
  openTab,
  pickDateTime,
  pressButton,
} from './support/actions';
import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import {
  openPrintedDocument,
  openReport,
  pushDailyRecords,
  pushLongReportRecords,
} from './support/report';

/** In CSS px on iOS, which has less room on a page than Android. */
const PRINTABLE_AREAS = { A4: { width: 654, height: 962 }, Letter: { width: 675, height: 900 } };

function readTopLeftColor(page: Page, image: Download) {
  return page.evaluate(async (url) => {
    const context = new OffscreenCanvas(4, 4).getContext('2d');
    context?.drawImage(await createImageBitmap(await (await fetch(url)).blob()), 0, 0);
    return context?.getImageData(2, 2, 1, 1).data.join(' ');
  }, image.url());
}

test(
  'a report over 14 days of records fills every section',
  { tag: '@acceptance' },
  async ({ page, session }) => {
    const dates = range(1, 15).map(getPastDate);
    await pushDailyRecords(session, dates);
    await session.pushRecords('medication', [buildMedication()]);
    await session.pushRecords('medicationSchedule', [
      buildSchedule({ effectiveDate: getPastDate(14) }),
    ]);
    await session.pushRecords(
      'doseLog',
      dates.slice(1).map((date) => buildDoseLog({ date })),
    );
    await page.clock.setSystemTime(`${getPastDate(1)}T22:00:00Z`);
    await openApp(page, session);

    await openReport(page, '14 days');

    await expect(getText(page, 'Test Patient')).toBeVisible();
    await expect(getText(page, 'Last 7 days 132/84')).toBeVisible();
    await expect(getText(page, 'Last 7 days 126/78')).toBeVisible();
    await expect(getText(page, '14 readings on 14 days')).toHaveCount(2);
    await expect(page.getByRole('img', { name: /graph with 14 days/ })).toHaveCount(3);
    await expect(getText(page, 'Started Amlodipine 5 mg')).toBeVisible();
    await expect(
      page.getByRole('heading', { name: 'Dose adherence 93% 13 of 14 taken' }),
    ).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Daily salt (estimate) 6.5 g' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Weight 71.4 kg' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Average steps 8,000' })).toBeVisible();
    await expect(getText(page, /It does not diagnose or treat/)).toBeVisible();
  },
);

test('a report covers the custom dates only', async ({ page, session }) => {
  await pushDailyRecords(session, range(1, 10).map(getPastDate));
  await openApp(page, session);
  await openTab(page, 'Report');

  await pressButton(page, /^From:/);
  await pickDateTime(page, getPastDate(6));
  await pressButton(page, /^To:/);
  await pickDateTime(page, getPastDate(4));
  await pressButton(page, 'Open report');

  await expect(getText(page, '3 readings on 3 days')).toHaveCount(2);
});

test.describe('without a server, on a phone in the dark theme', () => {
  test.use({ colorScheme: 'dark' });
  test.beforeEach(async ({ page, context, session }) => {
    await pushDailyRecords(session, [getPastDate(1)]);
    await openApp(page, session);
    await context.route(`${API_URL}/**`, (route) => route.abort());
    await openReport(page, '7 days');
  });

  test('the shared image is light', async ({ page }) => {
    const [image] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, 'Share image'),
    ]);

    expect(await readTopLeftColor(page, image)).toBe('244 244 245 255');
  });

  test('the PDF has dark text', async ({ page }) => {
    const documentPage = await openPrintedDocument(page);

    await expect(documentPage.locator('body')).toHaveCSS('color', 'rgb(24, 24, 27)');
  });
});

for (const [paper, printableArea] of Object.entries(PRINTABLE_AREAS)) {
  test(`the summary with 8 medications and a long name fits one ${paper} page`, async ({
    page,
    session,
  }) => {
    await pushLongReportRecords(session);
    await openApp(page, session);
    await openReport(page, '90 days');

    const documentPage = await openPrintedDocument(page);
    await documentPage.setViewportSize(printableArea);

    await expect(documentPage.locator('footer')).toBeInViewport({ ratio: 1 });
  });
}
