import { getPastDate, openApp, openTab, pickDateTime, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { openReport, pushLongReportRecords } from '../e2e/support/report';
import { captureScreen } from './capture';

test('Report tab', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await openTab(page, 'Report');
  await captureScreen(page, 'report-tab');
  await pressButton(page, /^From/);
  await pickDateTime(page, getPastDate(119));
  await captureScreen(page, 'report-tab-too-long');
});

test('Report with records', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await openReport(page, '30 days');
  await captureScreen(page, 'report');
});

test('Report without records', async ({ page, session }) => {
  await openApp(page, session);
  await openReport(page, '14 days');
  await captureScreen(page, 'report-empty');
});

test('Report with long text', async ({ page, session }) => {
  await pushLongReportRecords(session);
  await openApp(page, session);
  await openReport(page, '7 days');
  await captureScreen(page, 'report-long-text');
});
