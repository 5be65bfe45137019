import {
  getPastDate,
  getText,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from '../e2e/support/actions';
import { test } from '../e2e/support/fixtures';
import { getGraph } from '../e2e/support/graphs';
import { buildDish, buildMeal, buildReading, buildWeightEntry } from '../support/builders';
import { captureScreen } from './capture';

const GRAPH_NAMES = [
  'Blood pressure',
  'Salt and pressure',
  'Salt',
  'Pulse',
  'Potassium',
  'Weight',
  'Steps',
];

for (const name of GRAPH_NAMES) {
  test(`${name} graph`, async ({ page, demoSession }) => {
    await openApp(page, demoSession);
    await openTab(page, 'Graphs');
    await selectOption(page, name);
    await captureScreen(page, `graph-${name.toLowerCase().replaceAll(' ', '-')}`);
  });
}

test('Graphs over 7 and 90 days', async ({ page, demoSession }) => {
  await openApp(page, demoSession);
  await openTab(page, 'Graphs');
  await selectOption(page, 'Salt and pressure');
  await selectOption(page, '90 days');
  await captureScreen(page, 'graph-90-days');
  await selectOption(page, '7 days');
  await getGraph(page).getByRole('img').click();
  await captureScreen(page, 'graph-7-days-selected');
});

test('Graphs without records', async ({ page, session }) => {
  await openApp(page, session);
  await openTab(page, 'Graphs');
  await captureScreen(page, 'graph-empty');
  await pressButton(page, 'Previous period');
  await captureScreen(page, 'graph-empty-past');
});

test('Graph with one point', async ({ page, session }) => {
  await session.pushRecords('bpReading', [buildReading({ measuredAt: new Date().toISOString() })]);
  await openApp(page, session);
  await openTab(page, 'Graphs');
  await captureScreen(page, 'graph-one-point');
});

test('Graphs with sparse, flat and extreme values', async ({ page, session }) => {
  const instants = [27, 26, 25, 20, 18, 11, 10, 3].map(
    (age) => `${getPastDate(age)}T07:00:00.000Z`,
  );
  const saltyDish = buildDish({
    name: 'Slow-cooked pork ramen with kimchi and pickled egg',
    saltG: 19.5,
  });
  await session.pushRecords('bpReading', [
    ...instants.map((measuredAt) => buildReading({ measuredAt })),
    buildReading({ measuredAt: `${getPastDate(2)}T07:00:00.000Z`, systolic: 260, diastolic: 160 }),
  ]);
  await session.pushRecords('meal', [
    ...instants.map((eatenAt) => buildMeal({ eatenAt })),
    buildMeal({ eatenAt: `${getPastDate(3)}T19:00:00.000Z`, dishes: [saltyDish] }),
  ]);
  await session.pushRecords(
    'weightEntry',
    instants.map((measuredAt) => buildWeightEntry({ measuredAt })),
  );
  await openApp(page, session);
  await openTab(page, 'Graphs');
  await selectOption(page, 'Salt and pressure');
  await captureScreen(page, 'graph-extreme');
  await selectOption(page, 'Salt');
  await getText(page, saltyDish.name).scrollIntoViewIfNeeded();
  await captureScreen(page, 'graph-long-dish-name');
  await selectOption(page, 'Weight');
  await captureScreen(page, 'graph-flat');
});
