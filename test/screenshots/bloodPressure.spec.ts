import {
  getButton,
  getField,
  getPastDate,
  openApp,
  pickDateTime,
  pressButton,
  runInDeveloperMenu,
  selectOption,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import {
  addReading,
  getPastInstant,
  IMPORTED_FIELDS,
  openNotebook,
  speakTranscript,
  typeReading,
} from '../e2e/support/readings';
import { buildReading } from '../support/builders';
import { captureScreen } from './capture';

const LONG_NOTE =
  'Slept badly and woke with a headache. Had two cups of coffee before measuring, then remembered that I had not taken the evening tablet yesterday. Will measure again after breakfast and a short rest.';

function buildBusyDay(dayCount: number) {
  const at = (time: string) => ({ measuredAt: getPastInstant(dayCount, time) });
  return [
    buildReading({
      ...at('07:00'),
      systolic: 188,
      diastolic: 112,
      pulse: 104,
      irregularPulse: true,
      arm: 'left',
      note: LONG_NOTE,
    }),
    buildReading({ ...at('07:06'), systolic: 182, diastolic: 108, pulse: 100, source: 'voice' }),
    buildReading({ ...at('13:30'), systolic: 151, diastolic: 94 }),
    buildReading({ ...at('21:00'), ...IMPORTED_FIELDS, pulse: null }),
    buildReading(at('21:01')),
    buildReading({
      ...at('21:30'),
      ...IMPORTED_FIELDS,
      systolic: 109,
      diastolic: 68,
      hidden: true,
    }),
  ];
}

test('the reading form', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Add BP');
  await captureScreen(page, 'reading-empty');
  await typeReading(page, '1328470');
  await selectOption(page, 'Left');
  await captureScreen(page, 'reading');
  await getField(page, 'Systolic').fill('80');
  await captureScreen(page, 'reading-invalid');
  await getField(page, 'Systolic').fill('270');
  await captureScreen(page, 'reading-above-range');
  await pressButton(page, 'How to measure');
  await captureScreen(page, 'measuring-guide');
});

test('after saving a reading', async ({ page, session }) => {
  await openApp(page, session);
  await addReading(page, '188112104');
  await captureScreen(page, 'reading-very-high');
  await pressButton(page, 'Close');
  await addReading(page, '1328470');
  await captureScreen(page, 'reading-saved');
});

test('voice entry', async ({ page, session }) => {
  await openApp(page, session);
  await pressButton(page, 'Add BP');
  await pressButton(page, 'Say it instead');
  await captureScreen(page, 'voice-listening');
  await speakTranscript(page, 'one forty over', { isInterim: true });
  await captureScreen(page, 'voice-transcript');
  await pressButton(page, 'Done');
  await captureScreen(page, 'voice-not-understood');
  await speakTranscript(page, 'one forty over ninety pulse seventy-two');
  await pressButton(page, 'Say it again');
  await captureScreen(page, 'voice-recognized');
  await runInDeveloperMenu(page, () => selectOption(page, 'Speech denied'));
  await pressButton(page, 'Say it again');
  await captureScreen(page, 'voice-denied');
});

test('the notebook', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await openNotebook(page);
  await captureScreen(page, 'notebook');
});

test('the notebook without readings', async ({ page, session }) => {
  await openApp(page, session);
  await openNotebook(page);
  await captureScreen(page, 'notebook-empty');
});

test('a day with every kind of reading', async ({ page, session }) => {
  await session.pushRecords('bpReading', [...buildBusyDay(7), ...buildBusyDay(28)]);
  await openApp(page, session);
  await pressButton(page, 'Calendar');
  await pickDateTime(page, getPastDate(7));
  await openNotebook(page);
  await captureScreen(page, 'notebook-sparse');
  await getButton(page, /^Morning/)
    .first()
    .click();
  await captureScreen(page, 'notebook-day');
  await pressButton(page, /^188\/112/);
  await captureScreen(page, 'reading-edit');
  await pressButton(page, 'Close');
  await pressButton(page, /Duplicate/);
  await captureScreen(page, 'reading-imported');
});
