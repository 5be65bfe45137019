import { act, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { PermissionState } from '@/platform/notifications/notifier';
import { setMeasurementReminder } from '@/services/reminders/reminderPreferences.service';
import { updateReminders } from '@/services/reminders/reminderUpdate';
import { deleteRecords } from '@/stores/record.store';
import { getPrescription, startAppWithMedications } from '@test/support/medicationApp';
import { buildDrug } from '@test/support/medications';
import { fillField, pickDateTime, pressControl, renderApp } from '@test/support/renderApp';

jest.mock('expo-application', () => ({ applicationId: 'app.saltline' }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(async () => undefined),
}));

async function openMedications(schedulesByName = {}, permissionState: PermissionState = 'granted') {
  const app = await startAppWithMedications('2027-01-09T07:00Z', schedulesByName);
  app.server.drugs = [buildDrug()];
  app.notifier.setPermissionState(permissionState);
  await updateReminders();
  await renderApp();
  await pressControl('Medications', 'tab');
  return app;
}

async function searchCatalogue(text: string) {
  await pressControl('Add medication');
  await fillField('Medicine name', text);
}

it('leaves the dose of a catalogue medicine empty', async () => {
  await openMedications();
  await searchCatalogue('amlo');

  await pressControl(/Amlodipine 5 mg/);

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('');
});

it('asks for notification permission when the first scheduled medication is saved', async () => {
  const { notifier } = await openMedications({}, 'undetermined');
  await searchCatalogue('amlo');
  await pressControl(/Amlodipine 5 mg/);
  await fillField('Dose', '1');

  await pressControl('Save');

  expect(await notifier.getPermissionState()).toBe('granted');
});

it('repeats a failed search on "Try again"', async () => {
  const { server } = await openMedications();
  server.isReachable = false;
  await searchCatalogue('amlo');
  await screen.findByText('Search is not working');
  server.isReachable = true;

  await pressControl('Try again');

  expect(await screen.findByText('Norvasc · Oral tablet')).toBeOnTheScreen();
});

it('keeps a medication stopped when it is renamed', async () => {
  await openMedications({ Losartn: { stopped: true } });
  await pressControl(/Losartn/);
  await pressControl('Edit name');

  await fillField('Name', 'Losartan');
  await pressControl('Save');

  expect(getPrescription('Losartan').schedule).toMatchObject({
    stopped: true,
    effectiveDate: '2027-01-08',
  });
});

it('says so when the open medication is deleted on another phone', async () => {
  await openMedications({ Losartan: {} });
  await pressControl(/^Losartan/);
  await pressControl('Edit');

  await act(async () => deleteRecords('medication', ['Losartan']));

  expect(screen.getByText('This medication was deleted')).toBeOnTheScreen();
});

it('links to the system settings when notifications are denied', async () => {
  await openMedications({ A: {} }, 'denied');

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

it('refuses a morning measuring reminder at noon', async () => {
  await openMedications();
  await pressControl('Settings');
  await pressControl('Morning reading', 'switch');

  await pressControl(/Morning measuring time/);
  await pickDateTime(new Date('2027-01-09T12:00Z'));

  expect(screen.getByText('Choose a time between 4:00 AM and 11:00 AM')).toBeOnTheScreen();
});

it('opens the reading form when a measuring reminder launches the app', async () => {
  const { notifier } = await startAppWithMedications('2027-01-09T06:00Z', {});
  setMeasurementReminder('morning', { isEnabled: true, time: '07:00' });
  await updateReminders();
  await notifier.sendResponse(notifier.scheduled[0], null);

  await renderApp();

  expect(await screen.findByLabelText('Systolic')).toBeOnTheScreen();
});

describe('the exact alarm hint', () => {
  function setAndroidApiLevel(apiLevel: number) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  afterEach(() => jest.restoreAllMocks());

  it('is absent before Android 12', async () => {
    setAndroidApiLevel(30);

    await openMedications({ A: {} });

    expect(screen.queryByText('Keep reminders on time')).toBeNull();
  });

  it('opens the "Alarms & reminders" page of this app', async () => {
    setAndroidApiLevel(31);
    await openMedications({ A: {} });

    await pressControl('Alarms & reminders');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.saltline' },
    );
  });

  it('can be dismissed', async () => {
    setAndroidApiLevel(31);
    await openMedications({ A: {} });

    await pressControl('Dismiss');

    expect(screen.queryByText('Keep reminders on time')).toBeNull();
  });

  it('leaves its link in Settings once dismissed', async () => {
    setAndroidApiLevel(31);
    await openMedications({ A: {} });
    await pressControl('Dismiss');

    await pressControl('Settings');

    expect(screen.getByRole('button', { name: /Alarms & reminders/ })).toBeOnTheScreen();
  });
});
