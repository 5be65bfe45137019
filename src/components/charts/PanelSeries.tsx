import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { listOverTargetIndexes, QUANTITIES, type Series } from '@/domain/chart';
import { useColor } from '@/hooks/useColor';
import {
  getBarHeight,
  getBarWidth,
  getPointRadius,
  getPointShape,
  getSquareSide,
  type Plot,
} from '@/services/graphs/chartGeometry';
import type { PanelLayout } from '@/services/graphs/chartLayout';

/** gifted-charts clips at its edges, so it gets this much room around the plot for whole points. */
const OVERFLOW = 8;
/** gifted-charts draws lines 1 dp higher than bars. */
const LINE_OFFSET = 1;
const MAX_BAR_RADIUS = 6;

/** The axes come from `layOutChart`, which the PDF shares, so gifted-charts draws none. */
const SERIES_ONLY_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: OVERFLOW,
  endSpacing: OVERFLOW,
  noOfSections: 1,
  noOfSectionsBelowXAxis: 0,
  mostNegativeValue: 0,
};

interface SeriesProps {
  series: Series;
  plot: Plot;
}

function getFrameStyle(plot: Plot): ViewStyle {
  return {
    position: 'absolute',
    pointerEvents: 'none',
    overflow: 'hidden',
    left: plot.left - OVERFLOW,
    top: plot.top - OVERFLOW,
    width: plot.width + 2 * OVERFLOW,
    height: plot.height + 2 * OVERFLOW,
  };
}

/** Replaces the empty text view that gifted-charts would mount for every date. */
function renderNoLabel(): null {
  return null;
}

function LineSeries({ series, plot }: SeriesProps): ReactElement {
  const color = useColor(series.name);
  const points = series.values.map((value, index) => {
    const radius = getPointRadius(plot, series, index);
    return {
      value: value === null ? undefined : value - plot.axis.min,
      dataPointRadius: radius,
      dataPointWidth: getSquareSide(radius),
      dataPointHeight: getSquareSide(radius),
      labelComponent: renderNoLabel,
    };
  });
  return (
    <View testID="line-series" style={[getFrameStyle(plot), { paddingTop: LINE_OFFSET }]}>
      <LineChart
        {...SERIES_ONLY_PROPS}
        data={points}
        interpolateMissingValues={false}
        width={plot.width + 2 * OVERFLOW}
        height={plot.height}
        maxValue={plot.axis.max - plot.axis.min}
        initialSpacing={OVERFLOW + plot.dayWidth / 2}
        spacing={plot.dayWidth}
        thickness={2}
        color={color}
        dataPointsColor={color}
        dataPointsShape={getPointShape(series) === 'square' ? 'rectangular' : 'circular'}
      />
    </View>
  );
}

function BarSeries({ series, plot }: SeriesProps): ReactElement {
  const color = useColor(series.name);
  const overTargetColor = useColor('salt-over');
  const overTargetIndexes = listOverTargetIndexes(series);
  const barWidth = getBarWidth(plot);
  const radius = Math.min(barWidth / 2, MAX_BAR_RADIUS);
  const bars = series.values.map((value, index) => ({
    value: value === null ? 0 : getBarHeight(plot, value),
    frontColor: overTargetIndexes.includes(index) ? overTargetColor : color,
    labelComponent: renderNoLabel,
  }));
  // Not BarChart's `initialSpacing`, which applies once or twice depending on the layout engine.
  const paddingLeft = OVERFLOW + (plot.dayWidth - barWidth) / 2;
  return (
    <View testID="bar-series" style={[getFrameStyle(plot), { paddingLeft }]}>
      <BarChart
        {...SERIES_ONLY_PROPS}
        data={bars}
        disablePress
        width={plot.width + 2 * OVERFLOW}
        height={plot.height}
        maxValue={plot.height}
        initialSpacing={0}
        spacing={plot.dayWidth - barWidth}
        barWidth={barWidth}
        barBorderTopLeftRadius={radius}
        barBorderTopRightRadius={radius}
      />
    </View>
  );
}

/** Draws the lines or bars of `panel` at the position of `plot` in the parent view. */
export function PanelSeries({ panel, plot }: PanelLayout): ReactElement[] {
  const SeriesComponent = QUANTITIES[panel.quantity].mark === 'bar' ? BarSeries : LineSeries;
  return panel.series.map((series) => (
    <SeriesComponent key={series.name} series={series} plot={plot} />
  ));
}
