import {
  countRecordedDays,
  listOverTargetIndexes,
  QUANTITIES,
  type Chart,
  type Series,
} from '@/domain/chart';
import {
  getBarHeight,
  getBarWidth,
  getDateX,
  getPointRadius,
  getPointShape,
  getSquareSide,
  getValueY,
  LEGEND_SYMBOL_PATHS,
  LEGEND_SYMBOL_SIZE,
  type Plot,
} from '../graphs/chartGeometry';
import { layOutChart, type ChartLabel, type PanelLayout } from '../graphs/chartLayout';
import { listLegendItems } from '../graphs/chartText';
import { html, type Markup } from './markup';

const FONT_SIZE = 9;
/** Points are smaller on paper, like the text. */
const POINT_SCALE = 0.75;
/** Bars within their target are pale, so that those over it stand out in greyscale. */
const WITHIN_TARGET_OPACITY = 0.5;

const LABEL_STYLES = {
  axis: 'fill: var(--muted)',
  target: 'fill: var(--foreground); font-weight: bold',
  marker: 'fill: var(--surface); font-weight: bold',
};

function renderPoint(series: Series, x: number, y: number, radius: number): Markup {
  if (getPointShape(series) === 'circle') return html`<circle cx="${x}" cy="${y}" r="${radius}" />`;
  const side = getSquareSide(radius);
  return html`<rect x="${x - side / 2}" y="${y - side / 2}" width="${side}" height="${side}" />`;
}

function renderLine(series: Series, plot: Plot): Markup {
  const points = series.values.flatMap((value, index) =>
    value === null ? [] : { index, x: getDateX(plot, index), y: getValueY(plot, value) },
  );
  const commands = points.map(({ index, x, y }) => {
    const continuesLine = typeof series.values[index - 1] === 'number';
    return `${continuesLine ? 'L' : 'M'}${x} ${y}`;
  });
  const dots = points.map(({ index, x, y }) =>
    renderPoint(series, x, y, getPointRadius(plot, series, index) * POINT_SCALE),
  );
  return html`<g style="color: var(--${series.name})" fill="currentColor">
    <path
      d="${commands}"
      fill="none"
      stroke="currentColor"
      stroke-width="1.4"
      stroke-linejoin="round"
    />
    ${dots}
  </g>`;
}

function renderBars(series: Series, plot: Plot): Markup[] {
  const overTargetIndexes = listOverTargetIndexes(series);
  const width = getBarWidth(plot);
  return series.values.flatMap((value, index) => {
    if (value === null) return [];
    const height = getBarHeight(plot, value);
    const x = getDateX(plot, index) - width / 2;
    const y = plot.top + plot.height - height;
    const style = overTargetIndexes.includes(index)
      ? 'fill: var(--salt-over)'
      : `fill: var(--${series.name}); fill-opacity: ${WITHIN_TARGET_OPACITY}`;
    return html`<rect x="${x}" y="${y}" width="${width}" height="${height}" style="${style}" />`;
  });
}

function renderPanel({ panel, plot }: PanelLayout): Markup[] {
  const renderSeries = QUANTITIES[panel.quantity].mark === 'bar' ? renderBars : renderLine;
  return panel.series.flatMap((series) => renderSeries(series, plot));
}

function renderLabel({ kind, text, x, y, anchor }: ChartLabel, markerRadius: number): Markup {
  const disc = html`<circle
    cx="${x}"
    cy="${y}"
    r="${markerRadius}"
    style="fill: var(--medication)"
  />`;
  return html`${kind === 'marker' && disc}
    <text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}" style="${LABEL_STYLES[kind]}"
      >${text}</text
    >`;
}

/** Returns null for a chart without values. */
export function renderChart(chart: Chart, width: number, plotHeight: number): Markup | null {
  if (countRecordedDays(chart) === 0) return null;
  const { height, panels, labels, markerRadius, paths } = layOutChart(chart, {
    width,
    plotHeight,
    fontSize: FONT_SIZE,
  });
  return html`<svg class="chart" viewBox="0 0 ${width} ${height}" font-size="${FONT_SIZE}">
    <path d="${paths.grid}" style="stroke: var(--separator)" />
    <path d="${paths.markers}" fill="none" opacity="0.5" style="stroke: var(--medication)" />
    ${panels.map(renderPanel)}
    <path d="${paths.targets}" stroke-dasharray="3 3" style="stroke: var(--muted)" />
    <path d="${paths.overTarget}" style="fill: var(--salt-over)" />
    ${labels.map((label) => renderLabel(label, markerRadius))}
  </svg>`;
}

/** Returns null for a chart without values. */
export function renderLegend(chart: Chart): Markup | null {
  if (countRecordedDays(chart) === 0) return null;
  const items = listLegendItems(chart).map(
    ({ symbol, color, label }) => html`
      <svg viewBox="0 0 ${LEGEND_SYMBOL_SIZE} ${LEGEND_SYMBOL_SIZE}">
        <path d="${LEGEND_SYMBOL_PATHS[symbol]}" style="fill: var(--${color})" />
      </svg>
      ${label}
    `,
  );
  return html`<small class="legend">${items}</small>`;
}
