import { screen } from '@testing-library/react-native';
import { getProfile } from '@/services/profile.service';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { startTestApp } from '@test/support/testApp';

async function openProfile() {
  const app = await startTestApp({ now: '2027-01-09T09:00:00Z' });
  await renderApp();
  await pressControl('Settings');
  await pressControl(/Profile/);
  return app;
}

it('shows an edited salt target on Today', async () => {
  await openProfile();

  await fillField('Daily salt target', '5,5');
  await pressControl('Save');

  expect(await screen.findByText('0 g / 5.5 g')).toBeOnTheScreen();
});

it('names the valid range when a value is outside it', async () => {
  await openProfile();

  await fillField('Height', '1.62');
  await pressControl('Save');

  expect(screen.getByText('Height must be between 100 and 250 cm')).toBeOnTheScreen();
  expect(getProfile()?.heightCm).toBe(162);
});

it('asks before unsaved changes are discarded', async () => {
  await openProfile();

  await fillField('Name', 'Another Name');
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the typed values when the storage write fails', async () => {
  const app = await openProfile();
  await fillField('Name', 'Another Name');
  app.beforeStorageWrite.mockImplementationOnce(() => {
    throw new Error('no space left on device');
  });

  await pressControl('Save');

  expect(screen.getAllByText(/Could not save/)).not.toHaveLength(0);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Another Name');
});
