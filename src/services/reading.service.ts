import type { Arm } from '@/api/generated/types.gen';
import { getReadingPeriod } from '@/domain/bloodPressure';
import { selectCountedReadings } from '@/domain/countedReadings';
import {
  getRangeEndingOn,
  shiftDate,
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '@/domain/localDate';
import {
  getMeasurementDateTime,
  toMeasurementTime,
  type MeasurementTime,
} from '@/domain/measurementTime';
import { buildNotebookEntries, padRange, type NotebookEntry } from '@/domain/notebook';
import type { BpReading } from '@/domain/records';
import { generateId } from '@/platform/ids';
import type { RecordReader } from '@/stores/database/recordReader';
import { getRecords, saveRecords } from '@/stores/record.store';

/** A reading made in a time zone further east can be dated after the phone's today. */
const MAX_DAYS_AHEAD = 2;

type ReadingReader = RecordReader<'bpReading'>;

export interface ReadingValues extends Pick<
  BpReading,
  'systolic' | 'diastolic' | 'pulse' | 'irregularPulse' | 'arm' | 'note' | 'source'
> {
  /** Null stands for the time of saving. */
  time: MeasurementTime | null;
}

/** Creates a reading, or replaces the one with `id`. */
export function saveReading({ time, ...values }: ReadingValues, id = generateId()): void {
  const reading = {
    id,
    ...values,
    ...(time ?? toMeasurementTime(new Date())),
    sourceName: null,
    externalId: null,
    hidden: false,
  };
  saveRecords('bpReading', [reading]);
}

/** Returns the arm of the last reading that the user entered. */
export function getLastArm(): Arm | null {
  const today = toLocalDate(new Date());
  const reading = getRecords('bpReading').findLatest(today, ({ source }) => source !== 'health');
  return reading?.arm ?? null;
}

/** Returns the last counted reading up to `endDate`. */
export function findLatestReading(reader: ReadingReader, endDate: LocalDate): BpReading | null {
  const lastVisible = reader.findLatest(endDate, ({ hidden }) => !hidden);
  if (!lastVisible) return null;
  // `lastVisible` can be the duplicate of a reading from just before midnight.
  const range = getRangeEndingOn(getMeasurementDateTime(lastVisible).date, 2);
  return selectCountedReadings(reader.listInRange(range)).at(-1) ?? null;
}

/** Returns the dates that cover today and every reading, or null without readings. */
export function findNotebookRange(reader: ReadingReader, today: LocalDate): DateRange | null {
  const earliestDate = reader.findEarliestDate();
  if (!earliestDate) return null;
  const outermostReadings = [
    ...reader.listInRange({ start: earliestDate, end: earliestDate }),
    ...reader.listInRange({ start: today, end: shiftDate(today, MAX_DAYS_AHEAD) }),
  ];
  const dates = [today, ...outermostReadings.map((reading) => getReadingPeriod(reading).date)];
  dates.sort();
  return { start: dates[0] ?? today, end: dates.at(-1) ?? today };
}

export function listNotebookEntries(reader: ReadingReader, range: DateRange): NotebookEntry[] {
  return buildNotebookEntries(reader.listInRange(padRange(range)), range);
}
