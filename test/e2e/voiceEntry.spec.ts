import {
  countTaps,
  getButton,
  getField,
  getText,
  openApp,
  pressButton,
  runInDeveloperMenu,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { expectNumbers, speakTranscript } from './support/readings';

test.beforeEach(({ page, session }) => openApp(page, session));

test(
  'a spoken reading fills the fields and has the source voice',
  { tag: '@acceptance' },
  async ({ page, session }) => {
    await pressButton(page, 'Add BP');
    await pressButton(page, 'Say it instead');

    await speakTranscript(page, 'one forty over ninety pulse seventy-two');

    await expectNumbers(page, '140', '90', '72');
    await pressButton(page, 'Save');
    await expect
      .poll(() => session.pullRecords('bpReading'))
      .toMatchObject([{ systolic: 140, diastolic: 90, pulse: 72, source: 'voice' }]);
  },
);

test('a spoken reading takes 3 taps from Today', async ({ page }) => {
  await speakTranscript(page, 'one thirty-two over eighty-four');

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Add BP');
    await pressButton(page, 'Say it instead');
    await pressButton(page, 'Save');
  });

  expect(tapCount).toBe(3);
  await expect(getText(page, '132/84')).toBeVisible();
});

test('the transcript shows while the app listens', async ({ page }) => {
  await pressButton(page, 'Add BP');
  await pressButton(page, 'Say it instead');

  await speakTranscript(page, 'one forty over', { isInterim: true });

  await expect(getText(page, 'one forty over')).toBeVisible();
});

test('typing stops the listening', async ({ page }) => {
  await pressButton(page, 'Add BP');
  await pressButton(page, 'Say it instead');
  await expect(getText(page, 'Listening…')).toBeVisible();

  await getField(page, 'Systolic').fill('1');

  await expect(getText(page, 'Listening…')).toBeHidden();
});

test('fewer than two numbers asks the user to type', async ({ page }) => {
  await pressButton(page, 'Add BP');
  await pressButton(page, 'Say it instead');

  await speakTranscript(page, 'one forty');

  await expect(getText(page, 'Could not understand, please type')).toBeVisible();
});

test('a denied permission links to the settings of the phone', async ({ page }) => {
  await runInDeveloperMenu(page, () => selectOption(page, 'Speech denied'));
  await pressButton(page, 'Add BP');

  await pressButton(page, 'Say it instead');

  await expect(getButton(page, 'Open settings')).toBeVisible();
});
