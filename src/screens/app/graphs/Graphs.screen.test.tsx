import { act, screen, within } from '@testing-library/react-native';
import { deleteRecords, saveRecords } from '@/stores/record.store';
import { pressControl, renderApp } from '@test/support/renderApp';
import { buildMealOn, buildReadingAt } from '@test/support/reportInput';
import { startTestApp } from '@test/support/testApp';

const MEAL = buildMealOn('2027-05-12', 7.5);

function getGraph() {
  return within(screen.getByTestId('graph-card'));
}

beforeEach(async () => {
  await startTestApp({ now: '2027-05-14T09:00:00Z' });
  saveRecords('meal', [MEAL]);
  saveRecords('bpReading', [
    buildReadingAt('2027-05-05T07:00', 150, 92),
    buildReadingAt('2027-05-12T21:00', 120, 76),
    buildReadingAt('2027-05-13T07:00', 132, 84),
  ]);
  await renderApp();
  await pressControl('Graphs', 'tab');
});

it('speaks the latest, highest and lowest day of the graph', () => {
  expect(getGraph().getByRole('img')).toHaveAccessibleName(
    'Blood pressure graph with 3 days. Latest: May 13, 132/84 mmHg. Highest: May 5, 150/92 mmHg. Lowest: May 12, 120/76 mmHg.',
  );
});

it('averages only the mornings when Morning is selected', async () => {
  await pressControl('Morning', 'radio');

  expect(getGraph().getByText('141/88')).toBeOnTheScreen();
});

it('moves back by the length of the period', async () => {
  await pressControl('7 days', 'radio');

  await pressControl('Previous period');

  expect(getGraph().getByText('May 1 – May 7')).toBeOnTheScreen();
  expect(getGraph().getByText('150/92')).toBeOnTheScreen();
});

it('says how many mornings the salt comparison needs', async () => {
  await pressControl('Salt and pressure', 'radio');

  expect(screen.getByText('The averages appear once each side has 5 mornings.')).toBeOnTheScreen();
});

it('shows the caution with the potassium graph', async () => {
  await pressControl('Potassium', 'radio');

  expect(screen.getByText(/^More potassium is not right for everyone/)).toBeOnTheScreen();
});

it('empties the salt graph when its only meal is deleted', async () => {
  await pressControl('Salt', 'radio');

  await act(async () => deleteRecords('meal', [MEAL.id]));

  expect(getGraph().getByText('No records in this period')).toBeOnTheScreen();
});
