import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { saveMeal } from '@/services/meals/meal.service';
import { getRecords } from '@/stores/record.store';
import { buildDish, buildMeal } from '@test/support/builders';
import { fillField, pickDateTime, pressControl, renderApp } from '@test/support/renderApp';
import { startTestApp } from '@test/support/testApp';

jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

async function openAddMeal(recentDishes = [buildDish({ name: 'Toast' })]) {
  const app = await startTestApp({ now: '2027-01-09T12:30:00Z' });
  saveMeal(buildMeal({ dishes: recentDishes }));
  await renderApp();
  await pressControl('Add meal');
  return app;
}

function listTodayMeals() {
  return getRecords('meal').listInRange({ start: '2027-01-09', end: '2027-01-09' });
}

async function typeDish() {
  await pressControl('Enter manually');
  await fillField('Dish name', 'Miso soup');
  await fillField('Salt', '1.5');
}

it('repeats a meal in the slot of the current time, without an estimate request', async () => {
  const app = await openAddMeal();

  await pressControl(/Toast/);
  await pressControl('Save meal');

  expect(listTodayMeals()).toMatchObject([{ slot: 'lunch', dishes: [{ name: 'Toast' }] }]);
  expect(app.server.requests.filter((request) => request.includes('/meals/'))).toEqual([]);
});

it('saves one meal when Save is tapped twice', async () => {
  await openAddMeal();
  await typeDish();
  const saveButton = screen.getByRole('button', { name: 'Save meal' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listTodayMeals()).toMatchObject([{ dishes: [{ saltG: 1.5 }] }]);
});

it('keeps the typed dish when the storage write fails', async () => {
  const app = await openAddMeal();
  await typeDish();
  app.beforeStorageWrite.mockImplementationOnce(() => {
    throw new Error('no space left on device');
  });

  await pressControl('Save meal');

  expect(screen.getAllByText(/Could not save/)).not.toHaveLength(0);
  expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('Miso soup');
});

it('refuses a meal time later than now', async () => {
  await openAddMeal();
  await pressControl(/Toast/);

  await pressControl(/^Time/);
  await pickDateTime(new Date('2027-01-09T18:00:00Z'));

  expect(screen.getByRole('alert')).toHaveTextContent(/later than now/);
});

it('refuses a 31st dish', async () => {
  await openAddMeal(Array.from({ length: 30 }, () => buildDish({ name: 'Toast' })));
  await pressControl(/Toast/);

  fireEvent.press(screen.getByText('Add dish'));

  expect(screen.getAllByText('A meal can have at most 30 dishes.')).not.toHaveLength(0);
});

it('links to the settings when the camera permission is blocked', async () => {
  const permission = { granted: false, canAskAgain: false };
  (useCameraPermissions as jest.Mock).mockReturnValue([permission, jest.fn(), jest.fn()]);
  await openAddMeal();

  await pressControl('Take photo');
  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
