import { mapValues } from 'es-toolkit/object';
import { getConnectionStatus, type HealthDataType } from '@/domain/health/access';
import type { ImportCounts, ImportResult } from '@/domain/health/importResult';
import { isInBackground } from '@/platform/appState';
import { getDependencies, reportError } from '@/platform/dependencies';
import { useHealthImportStore, useHealthStatusStore } from '@/stores/health.store';
import { throwIfAborted, type ImportContext, type ImportTally } from './importContext';
import { retryPendingPulses } from './importPulses';
import { importReadings, importWeights } from './importSamples';
import { importSteps } from './importSteps';

/** Pending pulses come first, so that one run does not look up a new reading twice. */
const IMPORTERS: [HealthDataType, (context: ImportContext) => Promise<void>][] = [
  ['heartRate', retryPendingPulses],
  ['bloodPressure', importReadings],
  ['weight', importWeights],
  ['steps', importSteps],
];

/** Imports every type that is not denied, even after one fails. Rejects with the first error. */
async function importAllTypes(context: ImportContext): Promise<void> {
  const errors: unknown[] = [];
  for (const [type, importType] of IMPORTERS) {
    throwIfAborted(context.signal);
    if (context.access.permissions[type] === 'denied') continue;
    await importType(context).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

function countTally(tally: ImportTally): ImportCounts {
  return mapValues(tally, (ids) => ids.size);
}

function saveImportHistory(counts: ImportCounts): void {
  const now = new Date().toISOString();
  const hasChanges = Object.values(counts).some((count) => count > 0);
  useHealthImportStore.setState({
    lastCheckedAt: now,
    ...(hasChanges && { lastImport: { importedAt: now, counts } }),
  });
}

/**
 * Checks access and, if the account is connected, imports into `tally`. Never prompts and never
 * rejects. Resolves with null when `signal` aborts.
 */
export async function runImport(
  signal: AbortSignal,
  tally: ImportTally,
): Promise<ImportResult | null> {
  const source = getDependencies().healthSource;
  const { isEnabled } = useHealthImportStore.getState();
  let hasFailed = false;
  useHealthStatusStore.setState({ isImporting: isEnabled });
  try {
    const access = await source.getAccess();
    throwIfAborted(signal);
    useHealthStatusStore.setState({ access });
    if (isEnabled && access.availability === 'available') {
      await importAllTypes({ source, access, signal, tally });
      throwIfAborted(signal);
      saveImportHistory(countTally(tally));
    }
  } catch (error) {
    if (signal.aborted) return null;
    // Both platforms can refuse reads once the user has left the app; that is not a fault.
    if (!isInBackground()) reportError(error);
    hasFailed = true;
  }
  useHealthStatusStore.setState({ isImporting: false, hasFailed });
  const status = getConnectionStatus({ ...useHealthStatusStore.getState(), isEnabled });
  return { status, counts: countTally(tally) };
}
