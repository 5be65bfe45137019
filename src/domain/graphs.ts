import type { PressureValues } from './bloodPressure';
import type { Chart, ChartPanel, Quantity, SeriesName } from './chart';
import type { DaySummary } from './daySummaries';
import type { Profile } from './records';
import { getSaltPair } from './saltAnalysis';

export const GRAPH_KINDS = [
  'pressure',
  'saltAndPressure',
  'salt',
  'pulse',
  'potassium',
  'weight',
  'steps',
] as const;
export const READING_FILTERS = ['all', 'morning', 'evening'] as const;

export type GraphKind = (typeof GRAPH_KINDS)[number];
export type ReadingFilter = (typeof READING_FILTERS)[number];

const HOME_REFERENCE = { systolic: 135, diastolic: 85 };

function buildPanel(
  name: Quantity & SeriesName,
  values: (number | null)[],
  target: number | null = null,
): ChartPanel {
  return {
    quantity: name,
    axisSide: 'left',
    series: [{ name, values, target }],
    targetKind: target === null ? null : 'personal',
  };
}

function buildPressurePanel(
  quantity: Quantity,
  pressures: (PressureValues | null)[],
  { targetSystolic, targetDiastolic }: Profile,
): ChartPanel {
  return {
    quantity,
    axisSide: 'left',
    series: [
      {
        name: 'systolic',
        values: pressures.map((pressure) => pressure?.systolic ?? null),
        target: targetSystolic ?? HOME_REFERENCE.systolic,
      },
      {
        name: 'diastolic',
        values: pressures.map((pressure) => pressure?.diastolic ?? null),
        target: targetDiastolic ?? HOME_REFERENCE.diastolic,
      },
    ],
    targetKind: targetSystolic === null ? 'reference' : 'personal',
  };
}

function buildSaltAndPressurePanels(days: DaySummary[], profile: Profile): Chart['panels'] {
  const pairs = days.map(getSaltPair);
  const pressures = pairs.map((pair) => pair?.pressure ?? null);
  const saltValues = pairs.map((pair) => pair?.saltG ?? null);
  return [
    buildPressurePanel('nextMorningPressure', pressures, profile),
    { ...buildPanel('salt', saltValues, profile.saltTargetG), axisSide: 'right' },
  ];
}

/** `readingFilter` applies to the pressure chart only. */
export function buildCharts(
  days: DaySummary[],
  profile: Profile,
  readingFilter: ReadingFilter,
): Record<GraphKind, Chart> {
  const dates = days.map((day) => day.date);
  const pressures = days.map((day) => day.meanPressure[readingFilter]);
  const pulses = days.map((day) => day.meanPressure.all?.pulse ?? null);
  const saltTotals = days.map((day) => day.saltG);
  const potassiumTotals = days.map((day) => day.potassiumMg);
  const weights = days.map((day) => day.weightKg);
  const stepCounts = days.map((day) => day.steps);

  function buildChart(panels: Chart['panels']): Chart {
    return { dates, panels, markedDates: [] };
  }

  return {
    pressure: buildChart([buildPressurePanel('pressure', pressures, profile)]),
    saltAndPressure: buildChart(buildSaltAndPressurePanels(days, profile)),
    salt: buildChart([buildPanel('salt', saltTotals, profile.saltTargetG)]),
    pulse: buildChart([buildPanel('pulse', pulses)]),
    potassium: buildChart([buildPanel('potassium', potassiumTotals)]),
    weight: buildChart([buildPanel('weight', weights)]),
    steps: buildChart([buildPanel('steps', stepCounts)]),
  };
}
