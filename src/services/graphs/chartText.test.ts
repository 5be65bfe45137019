import type { Chart } from '@/domain/chart';
import { describeHeadline } from './chartText';

const TODAY = '2027-01-09';

function buildChart(quantity: 'steps' | 'pulse', values: (number | null)[]): Chart {
  return {
    dates: ['2027-01-07', '2027-01-08', TODAY],
    panels: [
      {
        quantity,
        axisSide: 'left',
        targetKind: null,
        series: [{ name: quantity, values, target: null }],
      },
    ],
    markedDates: [],
  };
}

it('leaves the unfinished total of today out of an average', () => {
  const headline = describeHeadline(buildChart('steps', [6000, 8000, 400]), TODAY);

  expect(headline).toMatchObject({ figure: '7,000', coverage: 'Average of 2 days before today' });
});

it('shows the total of today when it is the only one', () => {
  const headline = describeHeadline(buildChart('steps', [null, null, 400]), TODAY);

  expect(headline).toMatchObject({ figure: '400', coverage: 'Average of 1 day' });
});

it('includes a measurement of today in an average', () => {
  const headline = describeHeadline(buildChart('pulse', [60, 70, 80]), TODAY);

  expect(headline).toMatchObject({ figure: '70', coverage: 'Average of 3 days' });
});
