import { fireEvent, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { buildReport } from '@/domain/report';
import { buildMealOn, buildReadingAt, buildReportInput } from '@test/support/reportInput';
import { DailyChart } from './DailyChart';

function renderChart(name, records) {
  const { charts } = buildReport(buildReportInput(records));
  render(<DailyChart chart={charts[name]} title="Chart" plotHeight={160} />);
  fireEvent(
    screen.getByRole('img').find((node) => 'onLayout' in node.props),
    'layout',
    { nativeEvent: { layout: { width: 320 } } },
  );
}

beforeEach(() => jest.useFakeTimers());

it('draws a systolic point for each recorded date, and none for the gaps', () => {
  const readings = ['01', '02', '09'].map((day) =>
    buildReadingAt(`2027-05-${day}T07:00`, 132, 84, { pulse: null }),
  );

  renderChart('pressureAndPulse', { readings });

  expect(screen.root.findAllByType(Circle)).toHaveLength(3);
});

it('names 135/85 as a reference, not as a target', () => {
  renderChart('pressureAndPulse', { readings: [buildReadingAt('2027-05-01T07:00', 132, 84)] });

  expect(screen.getByText('135/85, a common home reference')).toBeOnTheScreen();
});

it.each([
  [6, 0],
  [6.1, 1],
])('gives %d g of salt %i over-target legend items', (saltG, expectedCount) => {
  renderChart('salt', { meals: [buildMealOn('2027-05-01', saltG)] });

  expect(screen.queryAllByText('Over target')).toHaveLength(expectedCount);
});
