import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { NOW, startConnectedApp } from '@test/support/healthTestApp';
import { pressControl, renderApp } from '@test/support/renderApp';
import { startTestApp } from '@test/support/testApp';

async function openHealthScreen() {
  const { healthSource } = await startTestApp({ now: NOW });
  await renderApp();
  await pressControl(/Steps/);
  return healthSource;
}

it('shows a dash for a date without steps', async () => {
  await startConnectedApp();

  await renderApp();

  expect(await screen.findByRole('button', { name: /Steps/ })).toHaveTextContent('Steps–');
});

it('imports and shows the result on a pull to refresh', async () => {
  const { healthSource } = await startConnectedApp();
  await renderApp();
  healthSource.writePressure();
  healthSource.writeSteps('2027-01-08', 8000);

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findAllByText('Imported 1 reading, 1 day of steps')).not.toHaveLength(0);
  expect(screen.getByText('8,000')).toBeOnTheScreen();
});

it("links to the platform's settings when permission is denied", async () => {
  const source = await openHealthScreen();
  const openSettings = jest.spyOn(source, 'openSettings');
  source.setAllPermissions('denied');

  await pressControl('Connect health data');
  await pressControl('Open Health Connect');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('marks the types that are not allowed', async () => {
  const source = await openHealthScreen();
  source.permissions.weight = 'denied';

  await pressControl('Connect health data');

  expect(await screen.findAllByText('Allowed')).toHaveLength(3);
  expect(screen.getAllByText('Not allowed')).toHaveLength(1);
});

it('says so when the permission prompt cannot open', async () => {
  const source = await openHealthScreen();
  jest.spyOn(source, 'requestAccess').mockRejectedValue(new Error('no activity'));

  await pressControl('Connect health data');

  expect(await screen.findAllByText('Could not open Health Connect. Try again.')).not.toHaveLength(
    0,
  );
});
