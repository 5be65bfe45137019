import { daysInWeek } from 'date-fns/constants';
import { clamp } from 'es-toolkit/math';
import type { Chart, ChartPanel } from '@/domain/chart';
import { computeValueAxis, listDateTickIndexes, spreadPositions } from '@/domain/chartAxes';
import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/formatNumber';
import { buildOverTargetPath, getDateX, getValueY, type Plot } from './chartGeometry';
import { formatChartDate, formatValue } from './chartText';

/** The width of a digit as a share of the font size. Labels are estimated, not measured. */
const CHARACTER_WIDTH_RATIO = 0.62;
const LABEL_GAP = 6;
const DATE_TICK_LENGTH = 4;
const MAX_SECTION_COUNT = 5;
/** The height of each further panel, as a share of the first one's. */
const LOWER_PANEL_RATIO = 0.5;

export interface ChartSize {
  width: number;
  /** The height of the first panel. */
  plotHeight: number;
  fontSize: number;
}

export interface ChartLabel {
  kind: 'axis' | 'target' | 'marker';
  text: string;
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

export interface PanelLayout {
  panel: ChartPanel;
  plot: Plot;
}

/** The rectangle around all plots. */
interface PlotArea extends Pick<Plot, 'left' | 'top' | 'width' | 'dayWidth'> {
  bottom: number;
}

/** Where everything in a chart goes, for the screen and the PDF alike. Paths are SVG paths. */
export interface ChartLayout {
  width: number;
  height: number;
  area: PlotArea;
  panels: PanelLayout[];
  labels: ChartLabel[];
  markerRadius: number;
  paths: { grid: string; targets: string; overTarget: string; markers: string };
}

interface Annotations {
  labels: ChartLabel[];
  path: string;
}

function estimateWidth(texts: string[], fontSize: number): number {
  return Math.max(0, ...texts.map((text) => text.length)) * fontSize * CHARACTER_WIDTH_RATIO;
}

function listTargets(panel: ChartPanel): number[] {
  return panel.series.map((series) => series.target).filter((target) => target !== null);
}

/** Stacks the panels. Ticks are labelled on a panel's axis side, and targets on the other. */
function layOutPanels(
  chart: Chart,
  { width, plotHeight, fontSize }: ChartSize,
): Pick<ChartLayout, 'area' | 'panels'> {
  const scales = chart.panels.map((panel, index) => {
    const height = index === 0 ? plotHeight : plotHeight * LOWER_PANEL_RATIO;
    const sectionCount = clamp(Math.floor(height / (fontSize * 1.5)), 2, MAX_SECTION_COUNT);
    return { panel, height, axis: computeValueAxis(panel, sectionCount) };
  });

  function getMargin(side: ChartPanel['axisSide']): number {
    const texts = scales.flatMap(({ panel, axis }) =>
      panel.axisSide === side
        ? axis.ticks.map((tick) => formatNumber(tick))
        : listTargets(panel).map((target) => formatValue(panel.quantity, target)),
    );
    return estimateWidth(texts, fontSize) + LABEL_GAP;
  }

  const left = getMargin('left');
  const plotWidth = width - left - getMargin('right');
  const columns = { left, width: plotWidth, dayWidth: plotWidth / chart.dates.length };
  const areaTop = fontSize * 2.5;
  const panels: PanelLayout[] = [];
  let bottom = 0;
  for (const { panel, height, axis } of scales) {
    const top = panels.length === 0 ? areaTop : bottom + fontSize * 3.4;
    panels.push({ panel, plot: { ...columns, top, height, axis } });
    bottom = top + height;
  }
  return { panels, area: { ...columns, top: areaTop, bottom } };
}

function buildRulePath(plot: Plot, values: number[]): string {
  return values.map((value) => `M${plot.left} ${getValueY(plot, value)}h${plot.width}`).join('');
}

function getAxisTitle(panel: ChartPanel): string {
  return i18n.t(`graphs.quantities.${panel.quantity}.axis`);
}

function listValueLabels({ panel, plot }: PanelLayout, size: ChartSize): ChartLabel[] {
  const leftSide = { x: plot.left - LABEL_GAP, anchor: 'end' } as const;
  const rightSide = { x: plot.left + plot.width + LABEL_GAP, anchor: 'start' } as const;
  const isAxisLeft = panel.axisSide === 'left';
  return [
    {
      kind: 'axis',
      text: getAxisTitle(panel),
      x: isAxisLeft ? 0 : size.width,
      y: plot.top - size.fontSize * 1.5,
      anchor: isAxisLeft ? 'start' : 'end',
    },
    ...plot.axis.ticks.map<ChartLabel>((tick) => ({
      ...(isAxisLeft ? leftSide : rightSide),
      kind: 'axis',
      text: formatNumber(tick),
      y: getValueY(plot, tick),
    })),
    ...listTargets(panel).map<ChartLabel>((target) => ({
      ...(isAxisLeft ? rightSide : leftSide),
      kind: 'target',
      text: formatValue(panel.quantity, target),
      y: getValueY(plot, target),
    })),
  ];
}

function layOutDateAxis(chart: Chart, area: PlotArea, { width, fontSize }: ChartSize): Annotations {
  const dayCount = chart.dates.length;
  const style = dayCount === daysInWeek ? 'weekday' : 'monthDay';
  // One character is added because the last date can have a one-digit day.
  const lastText = formatChartDate(chart, dayCount - 1, style);
  const labelWidth = estimateWidth([style === 'weekday' ? lastText : `${lastText}0`], fontSize);
  const maxX = width - labelWidth / 2;
  const lastLabelShift = Math.max(0, getDateX(area, dayCount - 1) - maxX);
  const minStep = (labelWidth + lastLabelShift + LABEL_GAP) / area.dayWidth;
  const indexes = listDateTickIndexes(dayCount, minStep);
  return {
    labels: indexes.map((index) => ({
      kind: 'axis',
      text: formatChartDate(chart, index, style),
      x: Math.min(getDateX(area, index), maxX),
      y: area.bottom + fontSize * 1.4,
      anchor: 'middle',
    })),
    path: indexes
      .map((index) => `M${getDateX(area, index)} ${area.bottom}v${DATE_TICK_LENGTH}`)
      .join(''),
  };
}

/** Markers share a row with the axis title. Close ones move apart and point at their dates. */
function layOutMarkers(chart: Chart, area: PlotArea, size: ChartSize, radius: number): Annotations {
  const dateXs = chart.markedDates.map((date) => getDateX(area, chart.dates.indexOf(date)));
  const minX = estimateWidth([getAxisTitle(chart.panels[0])], size.fontSize) + 2.5 * radius;
  const y = area.top - size.fontSize * 1.5;
  const markerXs = spreadPositions(
    dateXs.map((x) => Math.max(0, x - minX)),
    2 * radius + 1,
    size.width - radius - minX,
  ).map((offset) => minX + offset);
  return {
    labels: markerXs.map((x, index) => ({
      kind: 'marker',
      text: formatNumber(index + 1),
      x,
      y,
      anchor: 'middle',
    })),
    path: markerXs
      .map((x, index) => `M${x} ${y + radius}L${dateXs[index]} ${area.top}V${area.bottom}`)
      .join(''),
  };
}

/** Every panel of `chart` must have a value. */
export function layOutChart(chart: Chart, size: ChartSize): ChartLayout {
  const { area, panels } = layOutPanels(chart, size);
  const markerRadius = size.fontSize * 0.75;
  const dateAxis = layOutDateAxis(chart, area, size);
  const markers = layOutMarkers(chart, area, size, markerRadius);
  const valueLabels = panels.flatMap((panel) => listValueLabels(panel, size));
  return {
    width: size.width,
    height: area.bottom + size.fontSize * 2.2,
    area,
    panels,
    labels: [...valueLabels, ...dateAxis.labels, ...markers.labels],
    markerRadius,
    paths: {
      grid: panels.map(({ plot }) => buildRulePath(plot, plot.axis.ticks)).join('') + dateAxis.path,
      targets: panels.map(({ panel, plot }) => buildRulePath(plot, listTargets(panel))).join(''),
      overTarget: panels
        .map(({ panel, plot }) => buildOverTargetPath(plot, panel.series[0]))
        .join(''),
      markers: markers.path,
    },
  };
}
