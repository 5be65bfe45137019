import { getField, openApp, pressButton } from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { getPastInstant, IMPORTED_FIELDS } from '../e2e/support/readings';
import { buildWeightEntry } from '../support/builders';
import { captureScreen } from './capture';

test('the weight sheet', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await pressButton(page, 'Add weight');
  await getField(page, 'Weight').fill('71.2');
  await captureScreen(page, 'weight-add');
  await getField(page, 'Weight').fill('712');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weight-invalid');
  await getField(page, 'Weight').fill('157');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weight-implausible');
});

test('weight history without entries', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, /^Weight/);
  await captureScreen(page, 'weight-history-empty');
});

test('weight history', async ({ page, session }) => {
  await session.pushRecords('weightEntry', [
    buildWeightEntry({ measuredAt: getPastInstant(1, '07:10'), kg: 108.4 }),
    buildWeightEntry({ measuredAt: getPastInstant(3, '07:25'), kg: 108.9, ...IMPORTED_FIELDS }),
    buildWeightEntry({
      measuredAt: getPastInstant(4, '18:40'),
      kg: 58,
      ...IMPORTED_FIELDS,
      hidden: true,
    }),
    buildWeightEntry({ measuredAt: getPastInstant(35, '07:05'), kg: 110.2 }),
  ]);
  await openApp(page, session);
  await pressButton(page, /^Weight/);
  await captureScreen(page, 'weight-history');
  await pressButton(page, /108\.4/);
  await captureScreen(page, 'weight-edit');
  await pressButton(page, 'Close');
  await pressButton(page, /108\.9/);
  await captureScreen(page, 'weight-imported');
});
