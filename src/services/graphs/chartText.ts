import { sortBy } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import type { PressureValues } from '@/domain/bloodPressure';
import {
  countRecordedDays,
  listOverTargetIndexes,
  listRecordedIndexes,
  omitUnfinishedTotal,
  QUANTITIES,
  type Chart,
  type ChartPanel,
  type Quantity,
  type Series,
  type SeriesName,
} from '@/domain/chart';
import type { LocalDate } from '@/domain/localDate';
import { computeMean } from '@/domain/statistics';
import { i18n } from '@/i18n';
import { formatDate, type DateStyle } from '@/i18n/formatDate';
import {
  formatNumber,
  formatPressure,
  formatQuantity,
  formatSalt,
  formatWeight,
  MISSING_VALUE,
} from '@/i18n/formatNumber';
import { getPointShape, type LEGEND_SYMBOL_PATHS } from './chartGeometry';

export interface Headline {
  figure: string;
  unit: string;
  /** Says which days `figure` covers. */
  coverage: string;
  detail: string | null;
}

export interface LegendItem {
  symbol: keyof typeof LEGEND_SYMBOL_PATHS;
  color: SeriesName | 'salt-over' | 'muted';
  label: string;
}

/** Includes the unit where it is a short one: g, mg or kg. */
export function formatValue(quantity: Quantity, value: number | null | undefined): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  if (quantity === 'salt') return formatSalt(value);
  if (quantity === 'weight') return formatWeight(value);
  if (quantity === 'potassium') return formatQuantity(value, 'mg');
  return formatNumber(Math.round(value));
}

export function formatMeanPressure(pressure: PressureValues | null): string {
  if (!pressure) return MISSING_VALUE;
  return formatPressure({
    systolic: Math.round(pressure.systolic),
    diastolic: Math.round(pressure.diastolic),
  });
}

/** Formats one value of each series of `panel`: "132/84" or "6.4 g". */
function formatPanel(
  panel: ChartPanel,
  selectValue: (series: Series) => number | null | undefined,
): string {
  return panel.series.map((series) => formatValue(panel.quantity, selectValue(series))).join('/');
}

function formatPanelMean(panel: ChartPanel): string {
  return formatPanel(panel, (series) => computeMean(series.values));
}

export function formatChartDate(chart: Chart, index: number, style: DateStyle): string {
  const date = chart.dates[index];
  if (date === undefined) throw new RangeError(`index ${index} is outside the chart's dates`);
  return formatDate(date, style);
}

/** Returns "28 of 30 days" or "No records". */
export function describeRecordedDays(chart: Chart): string {
  const recordedCount = countRecordedDays(chart);
  if (recordedCount === 0) return i18n.t('graphs.noRecordsShort');
  return i18n.t('graphs.recordedDays', { recordedCount, count: chart.dates.length });
}

function describeWeightChange(chart: Chart): string | null {
  const [firstIndex = 0] = listRecordedIndexes(chart);
  const [firstKg, ...laterWeights] = chart.panels[0].series[0].values.filter((kg) => kg !== null);
  const lastKg = laterWeights.at(-1);
  if (firstKg === undefined || lastKg === undefined) return null;

  const changeKg = round(round(lastKg, 1) - round(firstKg, 1), 1);
  const date = formatChartDate(chart, firstIndex, 'monthDay');
  if (changeKg === 0) return i18n.t('graphs.weightUnchanged', { date });
  const amount = formatWeight(Math.abs(changeKg));
  return i18n.t(changeKg > 0 ? 'graphs.weightUp' : 'graphs.weightDown', { amount, date });
}

/** The headline is the latest value for weight, and the mean otherwise. Null without values. */
export function describeHeadline(chart: Chart, today: LocalDate): Headline | null {
  const averagedChart = omitUnfinishedTotal(chart, today);
  const count = countRecordedDays(averagedChart);
  if (count === 0) return null;

  const [panel] = chart.panels;
  const omitsToday = count < countRecordedDays(chart);
  const headline = {
    figure: formatPanelMean(averagedChart.panels[0]),
    unit: i18n.t(`graphs.quantities.${panel.quantity}.unit`),
    coverage: i18n.t(omitsToday ? 'graphs.averageBeforeToday' : 'graphs.averageOfDays', { count }),
    detail: null,
  };
  switch (panel.quantity) {
    case 'nextMorningPressure':
      return { ...headline, coverage: i18n.t('graphs.averageOfMornings', { count }) };
    case 'salt': {
      const overTargetCount = listOverTargetIndexes(panel.series[0]).length;
      return { ...headline, detail: i18n.t('graphs.daysOverTarget', { count: overTargetCount }) };
    }
    case 'weight':
      return {
        ...headline,
        figure: formatPanel(panel, (series) => series.values.findLast((kg) => kg !== null)),
        coverage: i18n.t('graphs.weighedOnDays', { count }),
        detail: describeWeightChange(chart),
      };
    default:
      return headline;
  }
}

/** Describes each panel's value on the date at `index`: "7.2 g salt, over target". */
export function describeDay(chart: Chart, index: number): string[] {
  const panelsInTimeOrder = sortBy(chart.panels, [
    (panel) => Number(panel.quantity === 'nextMorningPressure'),
  ]);
  return panelsInTimeOrder.map((panel) => {
    const value = i18n.t(`graphs.quantities.${panel.quantity}.value`, {
      value: formatPanel(panel, (series) => series.values[index]),
    });
    const isOverTarget = listOverTargetIndexes(panel.series[0]).includes(index);
    return isOverTarget ? i18n.t('graphs.valueOverTarget', { value }) : value;
  });
}

/** Returns what a screen reader says in place of the drawing. `chart` must have a value. */
export function describeChart(chart: Chart, title: string): string {
  const { values } = chart.panels[0].series[0];
  const recordedValues = values.filter((value) => value !== null);

  function describeIndex(index: number): string {
    return [formatChartDate(chart, index, 'monthDay'), ...describeDay(chart, index)].join(', ');
  }

  return i18n.t('graphs.summary', {
    title,
    count: recordedValues.length,
    latest: describeIndex(values.findLastIndex((value) => value !== null)),
    highest: describeIndex(values.indexOf(Math.max(...recordedValues))),
    lowest: describeIndex(values.indexOf(Math.min(...recordedValues))),
  });
}

function listTargetItems(panel: ChartPanel): LegendItem[] {
  if (panel.targetKind === null) return [];
  const target = formatPanel(panel, (series) => series.target);
  const targetItem: LegendItem = {
    symbol: 'dashes',
    color: 'muted',
    label: i18n.t(`graphs.targets.${panel.targetKind}`, { target }),
  };
  if (listOverTargetIndexes(panel.series[0]).length === 0) return [targetItem];
  return [
    targetItem,
    { symbol: 'triangle', color: 'salt-over', label: i18n.t('graphs.overTarget') },
  ];
}

/** A single series is named by the chart's title, so it gets no item. */
export function listLegendItems({ panels }: Chart): LegendItem[] {
  const seriesItems = panels.flatMap((panel) =>
    panel.series.map<LegendItem>((series) => ({
      symbol: QUANTITIES[panel.quantity].mark === 'bar' ? 'bar' : getPointShape(series),
      color: series.name,
      label: i18n.t(`graphs.series.${series.name}`),
    })),
  );
  return [...(seriesItems.length > 1 ? seriesItems : []), ...panels.flatMap(listTargetItems)];
}
