import {
  countTaps,
  getButton,
  getField,
  getPastDate,
  getText,
  openApp,
  pickDateTime,
  pressButton,
  selectOption,
  setLargeText,
  setPhoneTime,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getGraphPoints, openGraph } from './support/graphs';
import { addReading, expectNumbers, typeReading } from './support/readings';

const VERY_HIGH_MESSAGE = /^This reading is very high\./;

test.beforeEach(({ page, session }) => openApp(page, session));

test('a new account shows no salt and no readings', { tag: '@acceptance' }, async ({ page }) => {
  await expect(getText(page, '0 g / 6 g')).toBeVisible();
  await expect(getText(page, 'No readings yet')).toBeVisible();
});

test(
  'a valid reading shows on Today and as one graph point',
  { tag: '@acceptance' },
  async ({ page }) => {
    await addReading(page, '1328470');

    await expect(getText(page, '132/84')).toBeVisible();
    await openGraph(page, 'Blood pressure');
    await expect(getGraphPoints(page)).toHaveCount(1);
  },
);

test('80/90 blocks Save with a message', { tag: '@acceptance' }, async ({ page }) => {
  await pressButton(page, 'Add BP');

  await typeReading(page, '8090');

  await expect(getText(page, 'Systolic must exceed diastolic')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('correcting the diastolic of 80/90 enables Save', async ({ page }) => {
  await pressButton(page, 'Add BP');
  await typeReading(page, '8090');

  await getField(page, 'Diastolic').fill('50');

  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('132/84/70 takes 9 taps from Today', async ({ page, session }) => {
  const tapCount = await countTaps(page, () => addReading(page, '1328470'));

  expect(tapCount).toBe(9);
  await expect
    .poll(() => session.pullRecords('bpReading'))
    .toMatchObject([{ systolic: 132, diastolic: 84, pulse: 70, source: 'manual' }]);
});

for (const [keys, systolic, diastolic, pulse] of [
  ['9862104', '98', '62', '104'],
  ['260160', '260', '160', ''],
  ['102/68 55', '102', '68', '55'],
] as const) {
  test(`the keys "${keys}" advance through the fields`, async ({ page }) => {
    await pressButton(page, 'Add BP');

    await typeReading(page, keys);

    await expectNumbers(page, systolic, diastolic, pulse);
  });
}

test('a pasted 132/84 fills both fields and moves to the pulse', async ({ page }) => {
  await pressButton(page, 'Add BP');

  await getField(page, 'Systolic').fill('132/84');

  await expectNumbers(page, '132', '84', '');
  await expect(getField(page, 'Pulse')).toBeFocused();
});

test('no error shows while a valid reading is half typed', async ({ page }) => {
  await pressButton(page, 'Add BP');
  await typeReading(page, '');

  for (const key of '188112104') {
    await page.keyboard.press(key);

    expect(await page.getByRole('alert').count()).toBe(0);
  }
});

test('a double tap on Save stores one reading', async ({ page, session }) => {
  await pressButton(page, 'Add BP');
  await typeReading(page, '13284');

  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect.poll(() => session.pullRecords('bpReading')).toMatchObject([{ pulse: null }]);
});

test('a second reading starts empty, on the same arm', async ({ page }) => {
  await pressButton(page, 'Add BP');
  await typeReading(page, '1429070');
  await selectOption(page, 'Right');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add a second reading');

  await expectNumbers(page, '', '', '');
  await expect(page.getByRole('radio', { name: 'Right' })).toBeChecked();
});

test('saving a current very high reading shows the safety message', async ({ page }) => {
  await addReading(page, '18095');

  await expect(getText(page, VERY_HIGH_MESSAGE)).toBeVisible();
});

test('a value above the range shows the safety message beside its error', async ({ page }) => {
  await pressButton(page, 'Add BP');

  await typeReading(page, '270');

  await expect(getText(page, 'Systolic must be between 60 and 260')).toBeVisible();
  await expect(getText(page, VERY_HIGH_MESSAGE)).toBeVisible();
});

test('a reading added while a past date is selected belongs to that date', async ({
  page,
  session,
}) => {
  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(3));

  await addReading(page, '1328470');

  await expect
    .poll(() => session.pullRecords('bpReading'))
    .toMatchObject([{ measuredAt: expect.stringContaining(getPastDate(3)) }]);
});

test('a past date is no longer selected when the app is reopened later', async ({ page }) => {
  await setPhoneTime(page, `${getPastDate(1)}T12:00Z`);
  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(3));
  await expect(getButton(page, 'Back to today')).toBeVisible();

  await setPhoneTime(page, `${getPastDate(1)}T20:00Z`);

  await expect(getButton(page, 'Back to today')).toBeHidden();
});

test('188/112/104 and Save fit above the keyboard at 320 dp and 200% text', async ({ page }) => {
  await setLargeText(page, 480);
  await pressButton(page, 'Add BP');

  await typeReading(page, '188112104');

  for (const name of ['Systolic', 'Diastolic', 'Pulse']) {
    const overflow = await getField(page, name).evaluate(
      (input) => input.scrollWidth - input.clientWidth,
    );
    expect(overflow).toBe(0);
  }
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
