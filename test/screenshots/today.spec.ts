import { getPastDate, openApp, pickDateTime, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';

test('Today without records', async ({ page, session }) => {
  await openApp(page, session);
  await captureScreen(page, 'today-empty');
});

test('Today with records', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await captureScreen(page, 'today');
  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(40));
  await captureScreen(page, 'today-past-date');
});
