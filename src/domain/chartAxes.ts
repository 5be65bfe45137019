import { range } from 'es-toolkit/math';
import { QUANTITIES, type ChartPanel } from './chart';

const DATE_TICK_STEPS = [1, 2, 3, 7, 14, 21, 28, 42];

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

/** Returns the step after `step` in 1, 2, 3, 4, 5, 10, 20, 30, 40, 50, 100 and so on. */
function getNextStep(step: number): number {
  const magnitude = 10 ** (String(step).length - 1);
  return step < 5 * magnitude ? step + magnitude : 10 * magnitude;
}

/**
 * Returns the axis with the smallest round step that holds the values and targets of `panel` in
 * `maxSectionCount` sections. `panel` must have a value, and `maxSectionCount` must be at least 1.
 */
export function computeValueAxis(panel: ChartPanel, maxSectionCount: number): ValueAxis {
  const { mark, minStep } = QUANTITIES[panel.quantity];
  const values = panel.series
    .flatMap((series) => [...series.values, series.target])
    .filter((value) => value !== null);
  // The margin keeps a line off the edges, and gives a flat line an axis.
  const lowest = mark === 'bar' ? 0 : Math.min(...values) - minStep / 2;
  const highest = mark === 'bar' ? Math.max(...values, minStep) : Math.max(...values) + minStep / 2;

  let step: number = minStep;
  while (Math.ceil(highest / step) - Math.floor(lowest / step) > maxSectionCount) {
    step = getNextStep(step);
  }
  const min = Math.floor(lowest / step) * step;
  const max = Math.ceil(highest / step) * step;
  return { min, max, ticks: range(min, max + step, step) };
}

/** Returns evenly spaced date indexes that end on the last date, at least `minStep` days apart. */
export function listDateTickIndexes(dayCount: number, minStep: number): number[] {
  const step = DATE_TICK_STEPS.find((candidate) => candidate >= minStep) ?? dayCount;
  return range((dayCount - 1) % step, dayCount, step);
}

/** Moves ascending `positions` until they are `gap` apart, or as far apart as 0 to `max` allows. */
export function spreadPositions(positions: number[], gap: number, max: number): number[] {
  const fittingGap = Math.min(gap, max / positions.length);
  let previous = -Infinity;
  return positions.map((position, index) => {
    const upperLimit = max - (positions.length - 1 - index) * fittingGap;
    previous = Math.min(Math.max(position, previous + fittingGap), upperLimit);
    return previous;
  });
}
