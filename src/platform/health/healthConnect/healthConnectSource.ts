import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array';
import {
  aggregateGroupByPeriod,
  getChanges,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import type { HeartRateSample, StepTotal, TimeInterval } from '@/domain/health/samples';
import { parseLocalDate, shiftDate, type DateRange } from '@/domain/localDate';
import {
  SAMPLE_PAGE_SIZE,
  type HealthSource,
  type PageHandler,
  type ReadChanges,
} from '../healthSource';
import { getAccess, openSettings, requestAccess } from './healthConnectAccess';
import { convertPressureRecord, convertWeightRecord } from './healthConnectRecords';

type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter'];

const ALL_TIME: TimeRangeFilter = { operator: 'after', startTime: new Date(0).toISOString() };
/** Reads count against a quota, so heart-rate intervals this close share one. */
const MAX_MERGED_GAP_MS = 3 * millisecondsInDay;

function buildTimeRangeFilter({ start, end }: TimeInterval): TimeRangeFilter {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

async function readRecordPages<Type extends RecordType>(
  recordType: Type,
  options: ReadRecordsOptions,
  onRecords: (records: RecordResult<Type>[]) => Promise<void> | void,
): Promise<void> {
  const { records, pageToken } = await readRecords(recordType, options);
  await onRecords(records);
  if (pageToken) await readRecordPages(recordType, { ...options, pageToken }, onRecords);
}

/** Each record type has its own changes token, because a deletion does not name its type. */
function createChangeReader<Type extends RecordType, Sample>(
  recordType: Type,
  convertRecord: (record: RecordResult<Type>) => Sample,
): ReadChanges<Sample> {
  async function readHistory(onPage: PageHandler<Sample>): Promise<string> {
    // A new token starts now. Taking it first catches what is written during the backfill.
    const { nextChangesToken } = await getChanges({ recordTypes: [recordType] });
    await readRecordPages(
      recordType,
      { timeRangeFilter: ALL_TIME, pageSize: SAMPLE_PAGE_SIZE },
      (records) => onPage({ samples: records.map(convertRecord), deletedExternalIds: [] }),
    );
    return nextChangesToken;
  }

  return async function readChanges(changesToken, onPage): Promise<string> {
    if (changesToken === null) return readHistory(onPage);
    const changes = await getChanges({ changesToken });
    if (changes.changesTokenExpired) return readHistory(onPage);

    await onPage({
      samples: changes.upsertionChanges.map(({ record }) =>
        convertRecord(record as Extract<typeof record, { recordType: Type }>),
      ),
      deletedExternalIds: changes.deletionChanges.map(({ recordId }) => recordId),
    });
    return changes.hasMore
      ? readChanges(changes.nextChangesToken, onPage)
      : changes.nextChangesToken;
  };
}

/** `intervals` have equal lengths. */
function mergeNearbyIntervals(intervals: TimeInterval[]): TimeInterval[] {
  const mergedIntervals: TimeInterval[] = [];
  for (const { start, end } of sortBy(intervals, ['start'])) {
    const previous = mergedIntervals.at(-1);
    if (previous && start.getTime() - previous.end.getTime() <= MAX_MERGED_GAP_MS) {
      previous.end = end;
    } else {
      mergedIntervals.push({ start, end });
    }
  }
  return mergedIntervals;
}

function overlapsAnyInterval(
  record: RecordResult<'HeartRate'>,
  intervals: TimeInterval[],
): boolean {
  const startTimestamp = Date.parse(record.startTime);
  const endTimestamp = Date.parse(record.endTime);
  return intervals.some(
    ({ start, end }) => startTimestamp < end.getTime() && endTimestamp >= start.getTime(),
  );
}

async function readHeartRates(
  sourceId: string,
  intervals: TimeInterval[],
): Promise<HeartRateSample[]> {
  const matchingRecords: RecordResult<'HeartRate'>[] = [];
  for (const interval of mergeNearbyIntervals(intervals)) {
    const options = {
      timeRangeFilter: buildTimeRangeFilter(interval),
      dataOriginFilter: [sourceId],
    };
    await readRecordPages('HeartRate', options, (records) => {
      // The same app may also write a watch's heart rate all day.
      matchingRecords.push(...records.filter((record) => overlapsAnyInterval(record, intervals)));
    });
  }
  return matchingRecords
    .flatMap(({ samples }) => samples)
    .map(({ time, beatsPerMinute }) => ({ measuredAt: new Date(time), beatsPerMinute }));
}

async function readStepTotals({ start, end }: DateRange): Promise<StepTotal[]> {
  const buckets = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: buildTimeRangeFilter({
      start: parseLocalDate(start),
      end: parseLocalDate(shiftDate(end, 1)),
    }),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date and time without an offset.
  return buckets.map(({ startTime, result }) => ({
    date: startTime.slice(0, 10),
    steps: result.COUNT_TOTAL,
  }));
}

export const healthConnectSource: HealthSource = {
  platform: 'healthConnect',
  getAccess,
  requestAccess,
  openSettings,
  readPressureChanges: createChangeReader('BloodPressure', convertPressureRecord),
  readWeightChanges: createChangeReader('Weight', convertWeightRecord),
  readHeartRates,
  readStepTotals,
};
