import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Chart, ChartPanel, Series } from '@/domain/chart';
import { computeValueAxis } from '@/domain/chartAxes';
import { computeMean } from '@/domain/statistics';
import type { PanelLayout } from '@/services/graphs/chartLayout';
import { MeasuredWidth } from './MeasuredWidth';
import { PanelSeries } from './PanelSeries';

const HEIGHT = 48;
const MAX_POINT_COUNT = 15;
/** No ticks are drawn, so the axis can have many sections and fit the values closely. */
const MAX_SECTION_COUNT = 20;

function downsampleSeries(series: Series): Series {
  const daysPerPoint = Math.ceil(series.values.length / MAX_POINT_COUNT);
  return { ...series, target: null, values: chunk(series.values, daysPerPoint).map(computeMean) };
}

function layOutSparkline({ panels }: Chart, width: number): PanelLayout[] {
  const height = HEIGHT / panels.length;
  return panels.map((fullPanel, index) => {
    const [firstSeries, ...otherSeries] = fullPanel.series;
    // A panel that shares the height has room for one series.
    const extraSeries = panels.length === 1 ? otherSeries : [];
    const panel: ChartPanel = {
      ...fullPanel,
      series: [downsampleSeries(firstSeries), ...extraSeries.map(downsampleSeries)],
    };
    const dayWidth = width / panel.series[0].values.length;
    const axis = computeValueAxis(panel, MAX_SECTION_COUNT);
    return { panel, plot: { left: 0, top: index * height, width, height, dayWidth, axis } };
  });
}

/** The decorative outline of a chart, without axes. `chart` must have a value in every panel. */
export function Sparkline({ chart }: { chart: Chart }): ReactElement {
  return (
    <View aria-hidden>
      <MeasuredWidth minHeight={HEIGHT}>
        {(width) =>
          layOutSparkline(chart, width).map(({ panel, plot }) => (
            <PanelSeries key={panel.quantity} panel={panel} plot={plot} />
          ))
        }
      </MeasuredWidth>
    </View>
  );
}
