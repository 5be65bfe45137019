import { createDraft } from '@/services/meals/mealDraft.service';
import { act, screen } from '@testing-library/react-native';
import { saveRecords } from '@/stores/record.store';
import { buildDish, buildMeal } from '@test/support/builders';
import { pickDateTime, pressControl, renderApp } from '@test/support/renderApp';
import { startTestApp } from '@test/support/testApp';

function saveMeal(eatenAt: string, saltG: number) {
  saveRecords('meal', [buildMeal({ eatenAt, dishes: [buildDish({ saltG })] })]);
}

beforeEach(() => startTestApp({ now: '2027-01-09T23:59:30Z' }));

it('states the excess when the salt total is over the target', async () => {
  saveMeal('2027-01-09T08:00:00.000Z', 2.5);
  saveMeal('2027-01-09T19:00:00.000Z', 4.7);

  await renderApp();

  expect(screen.getByText('7.2 g / 6 g')).toBeOnTheScreen();
  expect(screen.getByText('1.2 g over')).toBeOnTheScreen();
});

it('opens an unsaved meal from the salt card', async () => {
  await createDraft(buildMeal({ eatenAt: '2027-01-09T12:00:00.000Z' }), 'file:///photo.jpg');
  await renderApp();

  await pressControl('1 meal is not in this total yet');

  expect(await screen.findByText('Check your meal')).toBeOnTheScreen();
});

it('shows the total of the date that is tapped in the strip', async () => {
  saveMeal('2027-01-07T08:00:00.000Z', 1.8);
  await renderApp();

  await pressControl('Thursday, January 7', 'tab');

  expect(screen.getByText('1.8 g / 6 g')).toBeOnTheScreen();
});

it('moves the strip to a date that is picked in the calendar', async () => {
  await renderApp();

  await pressControl('Calendar');
  await pickDateTime(new Date('2026-11-30T00:00:00Z'));

  expect(screen.getByRole('tab', { name: 'Monday, November 30' })).toBeSelected();
});

it('selects the new date after midnight', async () => {
  await renderApp();

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByRole('tab', { name: 'Sunday, January 10' })).toBeSelected();
});
