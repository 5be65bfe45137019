import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { countRecordedDays, type Chart } from '@/domain/chart';
import { useColor } from '@/hooks/useColor';
import { layOutChart, type ChartLayout, type ChartSize } from '@/services/graphs/chartLayout';
import { describeChart } from '@/services/graphs/chartText';
import { ChartCursor } from './ChartCursor';
import { ChartLabels } from './ChartLabels';
import { ChartLegend } from './ChartLegend';
import { MeasuredWidth } from './MeasuredWidth';
import { PanelSeries } from './PanelSeries';

/** The default and the largest size of the `caption` text variant. */
const LABEL_FONT_SIZE = 12;
const MAX_LABEL_FONT_SIZE = 15;

function Grid({ layout }: { layout: ChartLayout }): ReactElement {
  const gridColor = useColor('separator');
  const markerColor = useColor('medication');
  const markers = layout.labels.filter((label) => label.kind === 'marker');
  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <Path d={layout.paths.grid} stroke={gridColor} />
      <Path d={layout.paths.markers} stroke={markerColor} strokeOpacity={0.6} fill="none" />
      {markers.map(({ text, x, y }) => (
        <Circle key={text} cx={x} cy={y} r={layout.markerRadius} fill={markerColor} />
      ))}
    </Svg>
  );
}

function Targets({ layout }: { layout: ChartLayout }): ReactElement {
  const targetColor = useColor('muted');
  const overTargetColor = useColor('salt-over');
  return (
    <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
      <Path d={layout.paths.targets} stroke={targetColor} strokeDasharray="4 4" />
      <Path d={layout.paths.overTarget} fill={overTargetColor} />
    </Svg>
  );
}

function Drawing({
  chart,
  width,
  plotHeight,
  fontSize,
}: ChartSize & { chart: Chart }): ReactElement {
  const layout = layOutChart(chart, { width, plotHeight, fontSize });
  return (
    <View aria-hidden style={{ height: layout.height }}>
      <Grid layout={layout} />
      {layout.panels.map(({ panel, plot }) => (
        <PanelSeries key={panel.quantity} panel={panel} plot={plot} />
      ))}
      <Targets layout={layout} />
      <ChartLabels labels={layout.labels} />
      <ChartCursor key={chart.panels[0].quantity} chart={chart} layout={layout} />
    </View>
  );
}

interface DailyChartProps {
  chart: Chart;
  /** Names the chart in its spoken summary. */
  title: string;
  plotHeight: number;
}

/** A chart with its axes, legend, spoken summary and a value on touch. Nothing without values. */
export function DailyChart({ chart, title, plotHeight }: DailyChartProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const fontSize = clamp(LABEL_FONT_SIZE * fontScale, MAX_LABEL_FONT_SIZE);
  if (countRecordedDays(chart) === 0) return null;
  return (
    <View className="gap-2">
      <View accessible role="img" aria-label={describeChart(chart, title)}>
        <MeasuredWidth minHeight={plotHeight}>
          {(width) => (
            <Drawing chart={chart} width={width} plotHeight={plotHeight} fontSize={fontSize} />
          )}
        </MeasuredWidth>
      </View>
      <ChartLegend chart={chart} />
    </View>
  );
}
