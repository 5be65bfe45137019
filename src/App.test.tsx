import { act, screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { requestSync } from '@/services/sync/sync.service';
import { RecordReader } from '@/stores/database/recordReader';
import { saveRecords } from '@/stores/record.store';
import { useThemeStore } from '@/stores/theme.store';
import { buildReading } from '@test/support/builders';
import { pressControl, renderApp } from '@test/support/renderApp';
import { startTestApp } from '@test/support/testApp';

const NOW = '2027-01-09T09:00:00Z';

function throwError(): never {
  throw new Error('injected failure');
}

function findTodayTab() {
  return screen.findByRole('tab', { name: 'Today' });
}

it('applies the stored theme at launch', async () => {
  const app = await startTestApp({ now: NOW });
  useThemeStore.setState({ theme: 'dark' });
  app.restartApp();

  await renderApp();

  expect(Uniwind.currentTheme).toBe('dark');
});

it('opens the account on a retry after the keystore was locked', async () => {
  const app = await startTestApp({ now: NOW });
  jest.spyOn(app.secretStore, 'getSecret').mockImplementationOnce(throwError);
  app.restartApp();
  await renderApp();
  await screen.findByText('Could not open your records');

  await pressControl('Try again');

  expect(await findTodayTab()).toBeOnTheScreen();
});

it('returns to Welcome when the user removes unreadable data', async () => {
  const app = await startTestApp({ now: NOW });
  app.openStorage(`${app.session.account.id}.v1.outbox`).set('bpReading/a', '{');
  app.restartApp();
  await renderApp();

  await pressControl('Remove my data from this phone');
  await pressControl('Remove my data');

  expect(await screen.findByText('Sign in with email')).toBeOnTheScreen();
});

it('reports a render error and recovers on a retry', async () => {
  const app = await startTestApp({ now: NOW });
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const listInRange = jest
    .spyOn(RecordReader.prototype, 'listInRange')
    .mockImplementation(throwError);
  await renderApp();
  await screen.findByText('Something went wrong');
  listInRange.mockRestore();
  logError.mockRestore();

  await pressControl('Try again');

  expect(await findTodayTab()).toBeOnTheScreen();
  expect(app.crashReporter.recordError).toHaveBeenCalledWith(new Error('injected failure'));
});

it('shows no sync notice while an online save is being sent', async () => {
  const app = await startTestApp({ now: NOW });
  await renderApp();
  jest.spyOn(app.server, 'routeRequest').mockReturnValue(new Promise(() => {}));

  await act(async () => saveRecords('bpReading', [buildReading()]));

  expect(screen.queryByText(/sync/i)).not.toBeOnTheScreen();
});

it('closes an open dialog when the session ends', async () => {
  const app = await startTestApp({ now: NOW });
  await renderApp();
  await pressControl('Settings');
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  app.server.usersByToken.clear();

  await act(requestSync);

  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
});

it('hides a toast when the session ends', async () => {
  const app = await startTestApp({ now: NOW });
  app.fileSharer.shareFile.mockImplementation(throwError);
  await renderApp();
  await pressControl('Settings');
  await pressControl(/Export my records/);
  await screen.findAllByText(/Could not export/);
  app.server.usersByToken.clear();

  await act(requestSync);

  expect(screen.queryAllByText(/Could not export/)).toEqual([]);
});
