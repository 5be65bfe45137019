import { clamp } from 'es-toolkit/math';
import { listOverTargetIndexes, type Series } from '@/domain/chart';
import type { ValueAxis } from '@/domain/chartAxes';

/** Keeps a recorded zero visible, unlike a date without a record. */
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 24;
const MAX_POINT_RADIUS = 4.5;
const TRIANGLE_GAP = 2;

export const LEGEND_SYMBOL_SIZE = 14;
export const LEGEND_SYMBOL_PATHS = {
  square: 'M2.5 2.5h9v9h-9Z',
  circle: 'M2 7a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z',
  bar: 'M3 13V4a3 3 0 0 1 3 -3h2a3 3 0 0 1 3 3V13Z',
  triangle: 'M1 12H13L7 2Z',
  dashes: 'M0 6h5.5v2H0ZM8.5 6H14v2H8.5Z',
};

/** The rectangle in which the series of one panel are drawn. Each date has a column in it. */
export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
  dayWidth: number;
  axis: ValueAxis;
}

/** Returns the centre of the column of the date at `index`. */
export function getDateX(
  { left, dayWidth }: Pick<Plot, 'left' | 'dayWidth'>,
  index: number,
): number {
  return left + (index + 0.5) * dayWidth;
}

export function getValueY({ top, height, axis }: Plot, value: number): number {
  return top + (height * (axis.max - value)) / (axis.max - axis.min);
}

export function getBarWidth(plot: Plot): number {
  return Math.min(plot.dayWidth * 0.66, MAX_BAR_WIDTH);
}

export function getBarHeight(plot: Plot, value: number): number {
  return Math.max((plot.height * value) / plot.axis.max, MIN_BAR_HEIGHT);
}

/** The two lines that share a panel differ in shape too, so that they need no colour. */
export function getPointShape({ name }: Series): 'circle' | 'square' {
  return name === 'diastolic' ? 'square' : 'circle';
}

/** Returns the side of a square point with the same area as a round one. */
export function getSquareSide(radius: number): number {
  return radius * Math.sqrt(Math.PI);
}

/** A point without neighbours has no line, so it is drawn larger. */
export function getPointRadius(plot: Plot, { values }: Series, index: number): number {
  if (values.filter((value) => value !== null).length === 1) return MAX_POINT_RADIUS;
  const isIsolated = (values[index - 1] ?? values[index + 1] ?? null) === null;
  return isIsolated
    ? clamp(plot.dayWidth * 0.36, 2.5, MAX_POINT_RADIUS)
    : clamp(plot.dayWidth * 0.3, 1, MAX_POINT_RADIUS);
}

/** Returns an SVG path with a triangle above each bar that is over its target. */
export function buildOverTargetPath(plot: Plot, series: Series): string {
  const size = clamp(plot.dayWidth * 0.8, 4, 9);
  return listOverTargetIndexes(series)
    .map((index) => {
      const x = getDateX(plot, index);
      const y = getValueY(plot, series.values[index] ?? 0) - TRIANGLE_GAP;
      return `M${x - size / 2} ${y}H${x + size / 2}L${x} ${y - size * 0.8}Z`;
    })
    .join('');
}
