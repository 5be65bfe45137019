import type { DateRange } from '@/domain/localDate';
import type { ReportInput } from '@/domain/report';
import type { RecordReader } from '@/stores/database/recordReader';
import { loadDailyRecords, type GraphReaders } from '../graphs/graphData';

export interface ReportReaders extends GraphReaders {
  medication: RecordReader<'medication'>;
  medicationSchedule: RecordReader<'medicationSchedule'>;
  doseLog: RecordReader<'doseLog'>;
}

/** Returns the input of `buildReport`, or null when there is no profile. */
export function loadReportInput(
  readers: ReportReaders,
  range: DateRange,
  now: Date,
): ReportInput | null {
  const [profile] = readers.profile.listAll();
  if (!profile) return null;
  return {
    range,
    now,
    profile,
    ...loadDailyRecords(readers, range),
    latestWeightEntry: readers.weightEntry.findLatest(range.end, (entry) => !entry.hidden),
    medications: readers.medication.listAll(),
    schedules: readers.medicationSchedule.listAll(),
    logs: readers.doseLog.listInRange(range),
  };
}
