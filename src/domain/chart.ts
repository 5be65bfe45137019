import { minBy } from 'es-toolkit/array';
import type { LocalDate } from './localDate';
import { isOverSaltTarget } from './nutrition';

export type SeriesName =
  'systolic' | 'diastolic' | 'pulse' | 'salt' | 'potassium' | 'weight' | 'steps';

export interface Series {
  name: SeriesName;
  /** One value for each date of the chart; null where nothing was recorded. */
  values: (number | null)[];
  target: number | null;
}

/** Daily totals are bars from zero; measurements are lines. `minStep` is between axis ticks. */
export const QUANTITIES = {
  pressure: { mark: 'line', minStep: 10 },
  nextMorningPressure: { mark: 'line', minStep: 10 },
  pulse: { mark: 'line', minStep: 5 },
  weight: { mark: 'line', minStep: 1 },
  salt: { mark: 'bar', minStep: 1 },
  potassium: { mark: 'bar', minStep: 100 },
  steps: { mark: 'bar', minStep: 100 },
} as const;

export type Quantity = keyof typeof QUANTITIES;

/** The series that share one value axis. */
export interface ChartPanel {
  quantity: Quantity;
  axisSide: 'left' | 'right';
  series: [Series, ...Series[]];
  /** Whether the targets of the series are the user's own or a common reference. */
  targetKind: 'personal' | 'reference' | null;
}

/** Panels, from top to bottom, that share one date axis. */
export interface Chart {
  dates: LocalDate[];
  panels: [ChartPanel, ...ChartPanel[]];
  /** Ascending dates that get a numbered marker, from 1. */
  markedDates: LocalDate[];
}

export function hasValues(panel: ChartPanel): boolean {
  return panel.series[0].values.some((value) => value !== null);
}

/** Returns the indexes of the dates on which the first series has a value. */
export function listRecordedIndexes(chart: Chart): number[] {
  return chart.panels[0].series[0].values.flatMap((value, index) => (value === null ? [] : index));
}

export function countRecordedDays(chart: Chart): number {
  return listRecordedIndexes(chart).length;
}

/** Today's total is still growing, so it would lower an average. It stays when it is the only one. */
export function omitUnfinishedTotal(chart: Chart, today: LocalDate): Chart {
  const [panel] = chart.panels;
  if (QUANTITIES[panel.quantity].mark !== 'bar' || countRecordedDays(chart) === 1) return chart;
  const [series] = panel.series;
  const values = series.values.map((value, index) => (chart.dates[index] === today ? null : value));
  return { ...chart, panels: [{ ...panel, series: [{ ...series, values }] }] };
}

/** `position` is a fractional date index. Returns null for a chart without values. */
export function findNearestRecordedIndex(chart: Chart, position: number): number | null {
  return minBy(listRecordedIndexes(chart), (index) => Math.abs(index - position)) ?? null;
}

/** Only salt is compared with its target: the app gives no verdict on a reading. */
export function listOverTargetIndexes({ name, values, target }: Series): number[] {
  if (name !== 'salt' || target === null) return [];
  return values.flatMap((value, index) =>
    value !== null && isOverSaltTarget(value, target) ? index : [],
  );
}
