import type { LocalDate } from '@/domain/localDate';
import { getRecordedDateTime } from '@/domain/localTime';
import type { RecordDataByType, RecordType } from '@/domain/records';

/** The single partition of a record type without a date. Other partitions are `yyyy-MM`. */
const UNDATED_PARTITION = 'undated';

interface RecordPosition {
  date: LocalDate | null;
  /** Records of a partition are stored in ascending order of this value. */
  sortKey: string;
}

function locateInstant(instant: string, utcOffsetMinutes: number): RecordPosition {
  return { date: getRecordedDateTime(instant, utcOffsetMinutes).date, sortKey: instant };
}

const LOCATORS: { [Type in RecordType]: (data: RecordDataByType[Type]) => RecordPosition } = {
  bpReading: (data) => locateInstant(data.measuredAt, data.utcOffsetMinutes),
  weightEntry: (data) => locateInstant(data.measuredAt, data.utcOffsetMinutes),
  meal: (data) => locateInstant(data.eatenAt, data.utcOffsetMinutes),
  stepDay: (data) => ({ date: data.date, sortKey: data.date }),
  doseLog: (data) => ({ date: data.date, sortKey: data.date }),
  profile: (data) => ({ date: null, sortKey: data.createdAt }),
  medication: (data) => ({ date: null, sortKey: data.name.toLowerCase() }),
  medicationSchedule: (data) => ({ date: null, sortKey: data.effectiveDate }),
};

export function locateRecord<Type extends RecordType>(
  type: Type,
  data: RecordDataByType[Type],
): RecordPosition {
  return LOCATORS[type](data);
}

export function getPartitionName(date: LocalDate | null): string {
  return date === null ? UNDATED_PARTITION : date.slice(0, 7);
}

/** MMKV decrypts a whole file when it opens, so each year has its own file. */
export function getPartitionStorageName(partition: string): string {
  return `records.${partition === UNDATED_PARTITION ? partition : partition.slice(0, 4)}`;
}
