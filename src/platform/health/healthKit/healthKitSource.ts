import {
  queryCorrelationSamplesWithAnchor,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryStatisticsCollectionForQuantity,
  type DeletedSample,
  type QueryOptionsWithAnchor,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import type {
  HeartRateSample,
  PressureSample,
  StepTotal,
  TimeInterval,
  WeightSample,
} from '@/domain/health/samples';
import {
  isDateInRange,
  parseLocalDate,
  shiftDate,
  toLocalDate,
  type DateRange,
} from '@/domain/localDate';
import { SAMPLE_PAGE_SIZE, type HealthSource, type PageHandler } from '../healthSource';
import { getAccess, requestAccess } from './healthKitAccess';
import { convertBodyMassSample, convertPressureCorrelation } from './healthKitSamples';

/** An app's health permissions are in the Health app, not on its own page in Settings. */
const HEALTH_APP_URL = 'x-apple-health://';
const NO_LIMIT = 0;

interface AnchoredPage<Sample> {
  samples: Sample[];
  deletedSamples: readonly DeletedSample[];
  newAnchor: string;
}

async function queryPressurePage(
  options: QueryOptionsWithAnchor,
): Promise<AnchoredPage<PressureSample>> {
  const { correlations, ...page } = await queryCorrelationSamplesWithAnchor(
    'HKCorrelationTypeIdentifierBloodPressure',
    options,
  );
  return { ...page, samples: correlations.map(convertPressureCorrelation) };
}

async function queryWeightPage(
  options: QueryOptionsWithAnchor,
): Promise<AnchoredPage<WeightSample>> {
  const page = await queryQuantitySamplesWithAnchor('HKQuantityTypeIdentifierBodyMass', {
    ...options,
    unit: 'kg',
  });
  return { ...page, samples: page.samples.map(convertBodyMassSample) };
}

/** HealthKit does not say whether more pages follow, so this reads until one is empty. */
async function readChanges<Sample>(
  queryPage: (options: QueryOptionsWithAnchor) => Promise<AnchoredPage<Sample>>,
  anchor: string | null,
  onPage: PageHandler<Sample>,
): Promise<string> {
  const { samples, deletedSamples, newAnchor } = await queryPage({
    anchor: anchor ?? undefined,
    limit: SAMPLE_PAGE_SIZE,
  });
  if (samples.length === 0 && deletedSamples.length === 0) return newAnchor;

  await onPage({ samples, deletedExternalIds: deletedSamples.map(({ uuid }) => uuid) });
  return readChanges(queryPage, newAnchor, onPage);
}

async function readHeartRates(
  sourceId: string,
  intervals: TimeInterval[],
): Promise<HeartRateSample[]> {
  const filters = intervals.map(({ start, end }) => ({ date: { startDate: start, endDate: end } }));
  const samples = await queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', {
    // The library warns about an OR of one filter.
    filter: filters.length === 1 ? filters[0] : { OR: filters },
    limit: NO_LIMIT,
    unit: 'count/min',
  });
  return samples
    .filter(({ sourceRevision }) => sourceRevision.source.bundleIdentifier === sourceId)
    .map(({ startDate, quantity }) => ({ measuredAt: startDate, beatsPerMinute: quantity }));
}

async function readStepTotals({ start, end }: DateRange): Promise<StepTotal[]> {
  const date = { startDate: parseLocalDate(start), endDate: parseLocalDate(shiftDate(end, 1)) };
  const buckets = await queryStatisticsCollectionForQuantity(
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    date.startDate,
    { day: 1 },
    { filter: { date }, unit: 'count' },
  );
  const totals = buckets.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity ? { date: toLocalDate(startDate), steps: sumQuantity.quantity } : [],
  );
  // A sample that spans the first midnight adds a partial bucket for the date before the range.
  return totals.filter((total) => isDateInRange(total.date, { start, end }));
}

export const healthKitSource: HealthSource = {
  platform: 'appleHealth',
  getAccess,
  requestAccess,
  async openSettings() {
    await openURL(HEALTH_APP_URL);
  },
  readPressureChanges: (cursor, onPage) => readChanges(queryPressurePage, cursor, onPage),
  readWeightChanges: (cursor, onPage) => readChanges(queryWeightPage, cursor, onPage),
  readHeartRates,
  readStepTotals,
};
