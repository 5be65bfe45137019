import { failWritesAfter } from '@test/support/storageFaults';
import { act, screen } from '@testing-library/react-native';
import type { BpReading } from '@/domain/records';
import { getRecords, saveRecords } from '@/stores/record.store';
import { buildReading } from '@test/support/builders';
import { fillField, pickDateTime, pressControl, renderApp } from '@test/support/renderApp';
import { startTestApp } from '@test/support/testApp';

const NOW = '2027-01-09T09:00:00Z';
const TOKYO_MORNING = { measuredAt: '2027-01-07T22:00:42.000Z', utcOffsetMinutes: 540 };

async function openFilledForm() {
  const app = await startTestApp({ now: NOW });
  await renderApp();
  await pressControl('Add BP');
  await fillField('Systolic', '132/84');
  return app;
}

async function openSavedReading(reading: BpReading) {
  await startTestApp({ now: NOW });
  saveRecords('bpReading', [reading]);
  await renderApp();
  await pressControl(/^Blood pressure/);
  await pressControl(/^Morning/);
  await pressControl(/^132\/84/);
}

function listReadings() {
  return getRecords('bpReading').listAll();
}

it('names an empty field when Save is pressed', async () => {
  await openFilledForm();

  await fillField('Diastolic', '');
  await pressControl('Save');

  expect(screen.getByText('Enter the bottom number')).toBeOnTheScreen();
});

it('stores one reading when a save fails halfway and is repeated', async () => {
  const app = await openFilledForm();
  failWritesAfter(app.beforeStorageWrite, 1);
  await pressControl('Save');
  app.beforeStorageWrite.mockReset();

  await pressControl('Save');

  expect(app.session.store.listChanges().filter(({ type }) => type === 'bpReading')).toHaveLength(
    1,
  );
});

it('refuses a time later than now', async () => {
  await openFilledForm();

  await pressControl(/^Time/);
  await pickDateTime(new Date('2027-01-09T09:05:00Z'));
  await pressControl('Save');

  expect(screen.getByText('The time cannot be later than now')).toBeOnTheScreen();
  expect(listReadings()).toEqual([]);
});

it('records the time of saving when the form stays open past midnight', async () => {
  await openFilledForm();

  jest.setSystemTime(new Date('2027-01-10T00:10:00Z'));
  await pressControl('Save');

  expect(listReadings()[0]?.measuredAt).toMatch(/^2027-01-10T00:10/);
});

it('keeps the typed values when the storage write fails', async () => {
  const app = await openFilledForm();
  app.beforeStorageWrite.mockImplementationOnce(() => {
    throw new Error('no space left on device');
  });

  await pressControl('Save');

  expect(screen.getAllByText(/Could not save/)).not.toHaveLength(0);
  expect(screen.getByLabelText('Diastolic')).toHaveDisplayValue('84');
});

it('turns the microphone off when going back opens the discard dialog', async () => {
  const app = await openFilledForm();
  await pressControl('Say it instead');
  expect(app.speechRecognizer.isListening).toBe(true);

  await pressControl('Close');

  expect(app.speechRecognizer.isListening).toBe(false);
});

it('stores the source manual when a spoken pressure is typed over', async () => {
  const app = await openFilledForm();
  await pressControl('Say it instead');
  await act(async () => app.speechRecognizer.emitUtterance(['150 over 90']));

  await fillField('Systolic', '115');
  await pressControl('Save');

  expect(listReadings()).toMatchObject([{ systolic: 115, diastolic: 90, source: 'manual' }]);
});

it('keeps the recorded instant and offset when the picker confirms the same time', async () => {
  await openSavedReading(buildReading(TOKYO_MORNING));

  await fillField('Pulse', '66');
  await pressControl(/^Time/);
  await pickDateTime(new Date('2027-01-08T07:00:00Z'));
  await pressControl('Save');

  expect(listReadings()).toMatchObject([{ ...TOKYO_MORNING, pulse: 66 }]);
});

it('uses the offset of the phone when the time is changed', async () => {
  await openSavedReading(buildReading(TOKYO_MORNING));

  await pressControl(/^Time/);
  await pickDateTime(new Date('2027-01-08T07:30:00Z'));
  await pressControl('Save');

  expect(listReadings()).toMatchObject([
    { measuredAt: '2027-01-08T07:30:00.000Z', utcOffsetMinutes: 0 },
  ]);
});
