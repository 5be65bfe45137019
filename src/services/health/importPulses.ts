import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import { groupBy, takeRight, uniqBy } from 'es-toolkit/array';
import { getImportedRecordId } from '@/domain/health/importedRecords';
import { findPulse, getPulseInterval } from '@/domain/health/pulseMatching';
import type { PressureSample } from '@/domain/health/samples';
import type { BpReading } from '@/domain/records';
import { useHealthImportStore, type PulseLookup } from '@/stores/health.store';
import { getRecords, saveRecords } from '@/stores/record.store';
import { throwIfAborted, type ImportContext } from './importContext';

// Some monitors never write a heart rate, so retries are bounded in time and in number.
const RETRY_DAY_COUNT = 7;
const MAX_PENDING_LOOKUP_COUNT = 60;

function findUnmatchedReading({ readingId }: PulseLookup): BpReading | null {
  const reading = getRecords('bpReading').findById(readingId);
  return reading?.pulse === null ? reading : null;
}

function listUnmatchedReadings(lookups: PulseLookup[]): BpReading[] {
  return lookups.flatMap((lookup) => findUnmatchedReading(lookup) ?? []);
}

/** Reads heart rates once for each partner app in `lookups`, and saves the pulses that match. */
async function matchPulses(
  { source, signal, tally }: ImportContext,
  lookups: PulseLookup[],
): Promise<void> {
  const lookupsBySource = groupBy(lookups, ({ sourceId }) => sourceId);
  for (const [sourceId, sourceLookups] of Object.entries(lookupsBySource)) {
    const intervals = listUnmatchedReadings(sourceLookups).map(({ measuredAt }) =>
      getPulseInterval(measuredAt),
    );
    if (intervals.length === 0) continue;
    const heartRates = await source.readHeartRates(sourceId, intervals);
    throwIfAborted(signal);

    // The readings are listed again because the user may have hidden one during the read.
    const matchedReadings = listUnmatchedReadings(sourceLookups)
      .map((reading) => ({ ...reading, pulse: findPulse(reading.measuredAt, heartRates) }))
      .filter(({ pulse }) => pulse !== null);
    saveRecords('bpReading', matchedReadings, 'automatic');
    for (const { id } of matchedReadings) tally.readings.add(id);
  }
}

/** Adds `newLookups` to the pending ones, and drops all that are matched or expired. */
function updatePendingLookups(signal: AbortSignal, newLookups: PulseLookup[]): void {
  throwIfAborted(signal);
  const { pendingPulseLookups } = useHealthImportStore.getState();
  const lookups = [...pendingPulseLookups, ...newLookups].filter(
    (lookup) => isFuture(lookup.expiresAt) && findUnmatchedReading(lookup) !== null,
  );
  const uniqueLookups = uniqBy(lookups, ({ readingId }) => readingId);
  useHealthImportStore.setState({
    pendingPulseLookups: takeRight(uniqueLookups, MAX_PENDING_LOOKUP_COUNT),
  });
}

/** Adds pulses to the saved readings of `samples`. Neither platform stores them together. */
export async function importPulses(
  context: ImportContext,
  samples: PressureSample[],
): Promise<void> {
  // A later grant changes the access scope, which brings every reading here again.
  if (context.access.permissions.heartRate !== 'granted') return;
  const expiresAt = addDays(new Date(), RETRY_DAY_COUNT).toISOString();
  const lookups = samples.map(({ externalId, sourceId }) => ({
    readingId: getImportedRecordId(externalId),
    sourceId,
    expiresAt,
  }));
  await matchPulses(context, lookups);
  updatePendingLookups(context.signal, lookups);
}

/** A partner app can write the heart rate after the pressure. */
export async function retryPendingPulses(context: ImportContext): Promise<void> {
  await matchPulses(context, useHealthImportStore.getState().pendingPulseLookups);
  updatePendingLookups(context.signal, []);
}
