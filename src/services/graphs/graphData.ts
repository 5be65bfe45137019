import type { Chart } from '@/domain/chart';
import { summarizeDays, type DailyRecords } from '@/domain/daySummaries';
import { buildCharts, type GraphKind, type ReadingFilter } from '@/domain/graphs';
import { shiftDate, type DateRange } from '@/domain/localDate';
import {
  compareMorningsBySalt,
  listSaltiestDishes,
  type DishSalt,
  type SaltComparison,
} from '@/domain/saltAnalysis';
import type { RecordReader } from '@/stores/database/recordReader';

export interface GraphReaders {
  profile: RecordReader<'profile'>;
  bpReading: RecordReader<'bpReading'>;
  meal: RecordReader<'meal'>;
  weightEntry: RecordReader<'weightEntry'>;
  stepDay: RecordReader<'stepDay'>;
}

export interface GraphData {
  charts: Record<GraphKind, Chart>;
  saltComparison: SaltComparison;
  saltiestDishes: DishSalt[];
}

export function loadDailyRecords(readers: GraphReaders, range: DateRange): DailyRecords {
  return {
    readings: readers.bpReading.listInRange({ ...range, end: shiftDate(range.end, 1) }),
    meals: readers.meal.listInRange(range),
    weightEntries: readers.weightEntry.listInRange(range),
    stepDays: readers.stepDay.listInRange(range),
  };
}

/** Returns the data of all seven graphs, or null when there is no profile. */
export function loadGraphData(
  readers: GraphReaders,
  range: DateRange,
  readingFilter: ReadingFilter = 'all',
): GraphData | null {
  const [profile] = readers.profile.listAll();
  if (!profile) return null;

  const days = summarizeDays(loadDailyRecords(readers, range), range);
  return {
    charts: buildCharts(days, profile, readingFilter),
    saltComparison: compareMorningsBySalt(days, profile.saltTargetG),
    saltiestDishes: listSaltiestDishes(days.flatMap((day) => day.dishes)),
  };
}
