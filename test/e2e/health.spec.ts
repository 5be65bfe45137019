import { getButton, getText, launchApp, openApp, pressButton } from './support/actions';
import { createApiSession } from './support/api';
import { expect, test } from './support/fixtures';
import { editHealthStore, returnToForeground, setHealthAccess } from './support/health';
import { fillBodyStep, fillPersonalStep } from './support/profileSetup';

async function connectFromToday(page) {
  await pressButton(page, /^Steps/);
  await pressButton(page, 'Connect health data');
}

test(
  'a refresh imports a reading and 8,000 steps once',
  { tag: '@acceptance' },
  async ({ page, session }) => {
    await openApp(page, session);
    await connectFromToday(page);
    await pressButton(page, 'Back');
    await editHealthStore(page, 'Write 128/79, pulse 66', 'Write 8,000 steps');
    await pressButton(page, 'Settings');

    await pressButton(page, /^Import now/);
    await expect(getText(page, 'Imported 1 reading, 1 day of steps').first()).toBeVisible();
    await pressButton(page, /^Import now/);
    await expect(getText(page, 'Nothing new in Health Connect').first()).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getButton(page, /128\/79|128 over 79/)).toBeVisible();
    await expect(getButton(page, /^Steps/)).toContainText('8,000');
    await expect
      .poll(() => session.pullRecords('bpReading'))
      .toMatchObject([{ systolic: 128, diastolic: 79, pulse: 66, source: 'health' }]);
    await expect.poll(() => session.pullRecords('stepDay')).toMatchObject([{ steps: 8000 }]);
  },
);

test('a reading deleted in the health store leaves the account', async ({ page, session }) => {
  await openApp(page, session);
  await editHealthStore(page, 'Write 128/79, pulse 66');
  await connectFromToday(page);
  await expect.poll(() => session.pullRecords('bpReading')).toHaveLength(1);

  await editHealthStore(page, 'Delete written readings');
  await returnToForeground(page);

  await expect.poll(() => session.pullRecords('bpReading')).toEqual([]);
});

test('the import starts when the user returns from granting access', async ({ page, session }) => {
  await openApp(page, session);
  await editHealthStore(page, 'Write 70.8 kg');
  await setHealthAccess(page, 'Denied on Android');
  await connectFromToday(page);
  await expect(getButton(page, 'Open Health Connect')).toBeVisible();

  await setHealthAccess(page, 'All granted');

  await expect(getText(page, 'Connected to Health Connect')).toBeVisible();
  await expect.poll(() => session.pullRecords('weightEntry')).toMatchObject([{ kg: 70.8 }]);
});

test('connecting during profile setup links the new profile', async ({ page }) => {
  const session = await createApiSession();
  await launchApp(page, session);
  await fillPersonalStep(page);
  await pressButton(page, 'Continue');
  await fillBodyStep(page);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Connect health data');
  await expect(getText(page, 'Connected to Health Connect')).toBeVisible();
  await pressButton(page, 'Save');

  await expect.poll(() => session.pullRecords('profile')).toMatchObject([{ healthLinked: true }]);
});
