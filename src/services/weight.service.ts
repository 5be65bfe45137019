import { shiftDate, type LocalDate } from '@/domain/localDate';
import {
  getMeasurementDateTime,
  toMeasurementTime,
  type MeasurementTime,
} from '@/domain/measurementTime';
import type { WeightEntry } from '@/domain/records';
import { generateId } from '@/platform/ids';
import type { RecordReader } from '@/stores/database/recordReader';
import { saveRecords } from '@/stores/record.store';

const MAX_DATE = '9999-12-31';

type WeightReader = RecordReader<'weightEntry'>;

export interface WeightValues {
  kg: number;
  /** Null stands for the time of saving. */
  time: MeasurementTime | null;
}

export interface WeightMonth {
  firstDate: LocalDate;
  /** The newest first, hidden ones included. */
  entries: WeightEntry[];
}

/** Creates an entry, or replaces the one with `id`. */
export function saveWeight({ kg, time }: WeightValues, id = generateId()): void {
  saveRecords('weightEntry', [
    {
      id,
      ...(time ?? toMeasurementTime(new Date())),
      kg,
      source: 'manual',
      sourceName: null,
      externalId: null,
      hidden: false,
    },
  ]);
}

export function findLatestWeight(reader: WeightReader, endDate: LocalDate): WeightEntry | null {
  return reader.findLatest(endDate, ({ hidden }) => !hidden);
}

/** Returns the last `monthCount` months that have entries, the newest first. */
export function listWeightMonths(reader: WeightReader, monthCount: number): WeightMonth[] {
  const months: WeightMonth[] = [];
  let end = MAX_DATE;
  while (months.length < monthCount) {
    const lastEntry = reader.findLatest(end, () => true);
    if (!lastEntry) break;
    const firstDate = `${getMeasurementDateTime(lastEntry).date.slice(0, 7)}-01`;
    months.push({ firstDate, entries: reader.listInRange({ start: firstDate, end }).reverse() });
    end = shiftDate(firstDate, -1);
  }
  return months;
}
