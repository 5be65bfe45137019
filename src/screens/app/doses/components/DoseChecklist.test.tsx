import { screen } from '@testing-library/react-native';
import { getRecords } from '@/stores/record.store';
import { startAppWithMedications } from '@test/support/medicationApp';
import { buildTimings } from '@test/support/medications';
import { pickDateTime, pressControl, renderApp } from '@test/support/renderApp';

async function openToday(...setup: Parameters<typeof startAppWithMedications>) {
  await startAppWithMedications(...setup);
  await renderApp();
}

it('shows a dose taken after midnight under "Last night"', async () => {
  await openToday('2027-01-09T00:20Z', {
    A: { frequency: 'weekly', ...buildTimings({ bedtime: '23:00' }) },
  });

  await pressControl('Taken: A · Bedtime');

  expect(screen.getByTestId('dose-checklist')).toHaveTextContent(
    /Last night · 11:00 PM.*Taken 12:20 AM/,
  );
});

it('leaves a skipped dose skipped when the rest of its group is taken', async () => {
  await openToday('2027-01-08T07:50Z', { A: {}, B: {}, C: {} });
  await pressControl('Skipped: A · Morning');

  await pressControl('All taken');

  expect(screen.getByText('2 of 3 taken')).toBeOnTheScreen();
});

it('undoes "All taken" in one tap', async () => {
  await openToday('2027-01-08T08:00Z', { A: {}, B: {} });
  await pressControl('All taken: 2 doses due now');

  await pressControl('Undo');

  expect(screen.getByText('0 of 2 taken')).toBeOnTheScreen();
});

it('shows when a snoozed dose will alert', async () => {
  await openToday('2027-01-08T08:02:30Z', { A: {} });

  await pressControl('Snooze 15 min: A · Morning');

  expect(screen.getByText('1 tablet · Snoozed until 8:17 AM')).toBeOnTheScreen();
});

it('offers the snooze again after it is undone', async () => {
  await openToday('2027-01-08T08:00Z', { A: {} });
  await pressControl('Snooze 15 min: A · Morning');

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'Snooze 15 min: A · Morning' })).toBeEnabled();
});

it('logs an as-needed dose on a past date at the chosen time', async () => {
  await openToday('2027-01-09T08:00Z', { A: { frequency: 'asNeeded', timings: ['asNeeded'] } });
  await pressControl('Friday, January 8', 'tab');

  await pressControl('Log a dose: A');
  await pickDateTime(new Date('2027-01-08T21:30Z'));

  expect(getRecords('doseLog').listAll()).toMatchObject([
    { date: '2027-01-08', loggedAt: '2027-01-08T21:30:00.000Z' },
  ]);
});
