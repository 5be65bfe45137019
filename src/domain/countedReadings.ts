import { millisecondsInMinute } from 'date-fns/constants';
import { groupBy, partition } from 'es-toolkit/array';
import type { BpReading } from './records';

const DUPLICATE_WINDOW_MS = 5 * millisecondsInMinute;

function isImported(reading: BpReading): boolean {
  return reading.source === 'health';
}

/** Typed and spoken readings share one origin, the user. Each partner app is another origin. */
function getOrigin(reading: BpReading): string {
  return isImported(reading) ? `app:${reading.sourceName}` : 'user';
}

/** `readings` have equal pressures. A measurement is reported at most once by each origin. */
function findDuplicates(readings: BpReading[]): BpReading[] {
  const [importedReadings, enteredReadings] = partition(readings, isImported);
  const measurements: { timestamp: number; origins: string[] }[] = [];
  const duplicates: BpReading[] = [];

  for (const reading of [...enteredReadings, ...importedReadings]) {
    const timestamp = Date.parse(reading.measuredAt);
    const origin = getOrigin(reading);
    const original = measurements.find(
      (measurement) =>
        Math.abs(measurement.timestamp - timestamp) <= DUPLICATE_WINDOW_MS &&
        !measurement.origins.includes(origin),
    );
    if (original) {
      original.origins.push(origin);
      duplicates.push(reading);
    } else {
      measurements.push({ timestamp, origins: [origin] });
    }
  }
  return duplicates;
}

/**
 * Omits hidden readings and duplicates, and keeps the order. Readings from different origins with
 * equal pressures within 5 minutes count once; the one that the user entered is kept.
 */
export function selectCountedReadings(readings: readonly BpReading[]): BpReading[] {
  const visibleReadings = readings.filter((reading) => !reading.hidden);
  const readingsByPressure = groupBy(
    visibleReadings,
    ({ systolic, diastolic }) => `${systolic}/${diastolic}`,
  );
  const duplicates = new Set(Object.values(readingsByPressure).flatMap(findDuplicates));
  return visibleReadings.filter((reading) => !duplicates.has(reading));
}
