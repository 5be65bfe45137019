import { buildDoseLog } from '../support/builders';
import {
  countTaps,
  getField,
  getPastDate,
  getText,
  openApp,
  openTab,
  pressButton,
  runInDeveloperMenu,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pushMedication, searchDrugs } from './support/medications';

test('a search result becomes a medication in three taps', async ({ page, session }) => {
  await openApp(page, session);
  await searchDrugs(page, 'exforge');

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, /^Amlodipine 5 mg . Valsartan 160 mg Exforge/);
    await expect(getField(page, 'Dose')).toBeFocused();
    await page.keyboard.press('1');
    await pressButton(page, 'Save');
  });

  await expect(getText(page, 'Exforge · 1 tablet daily')).toBeVisible();
  expect(tapCount).toBe(3);
});

test('an as-needed medication that is typed and logged offline reaches the server', async ({
  page,
  context,
  session,
}) => {
  await openApp(page, session);
  await context.setOffline(true);
  await searchDrugs(page, 'Paracetamol 500 mg');
  await pressButton(page, 'Use this name');
  await getField(page, 'Dose').fill('0,5');
  await selectOption(page, 'As needed');
  await pressButton(page, 'Save');
  await openTab(page, 'Today');
  await pressButton(page, 'Log a dose: Paracetamol 500 mg');

  await context.setOffline(false);

  await expect
    .poll(() => session.pullRecords('doseLog'))
    .toMatchObject([{ timing: 'asNeeded', dose: 0.5 }]);
  expect(await session.pullRecords('medicationSchedule')).toMatchObject([
    { frequency: 'asNeeded' },
  ]);
});

test.describe('a medication with 60 logged doses', () => {
  test.beforeEach(async ({ page, session }) => {
    const medicationId = await pushMedication(session, 'Amlodipine', {
      effectiveDate: getPastDate(59),
    });
    const logs = Array.from({ length: 60 }, (_, index) =>
      buildDoseLog({ medicationId, date: getPastDate(index) }),
    );
    await session.pushRecords('doseLog', logs);
    await openApp(page, session);
    await openTab(page, 'Medications');
    await pressButton(page, /^Amlodipine/);
  });

  test('Delete names the doses and offers Stop', async ({ page }) => {
    await pressButton(page, 'Delete medication');

    await expect(getText(page, /deletes its 60 logged doses/)).toBeVisible();
    await expect(getText(page, 'Stop and keep history')).toBeVisible();
  });

  test('Stop keeps the history and cancels the alerts', async ({ page, session }) => {
    await pressButton(page, 'Stop medication');
    await pressButton(page, 'Stop');

    await expect.poll(() => session.pullRecords('medicationSchedule')).toHaveLength(2);
    expect(await session.pullRecords('doseLog')).toHaveLength(60);
    await runInDeveloperMenu(page, () => expect(getText(page, '0 scheduled')).toBeVisible());
  });

  test('Restart schedules the alerts again', async ({ page }) => {
    await pressButton(page, 'Stop medication');
    await pressButton(page, 'Stop');

    await pressButton(page, 'Restart');
    await pressButton(page, 'Save');

    await runInDeveloperMenu(page, () => expect(getText(page, '64 scheduled')).toBeVisible());
  });

  test('Delete removes the doses from the server', async ({ page, session }) => {
    await pressButton(page, 'Delete medication');
    await pressButton(page, 'Delete');

    await expect(getText(page, 'No medications yet')).toBeVisible();
    await expect.poll(() => session.pullRecords('doseLog')).toEqual([]);
  });
});
