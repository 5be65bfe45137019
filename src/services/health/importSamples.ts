import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { HealthDataType } from '@/domain/health/access';
import {
  buildImportedReading,
  buildImportedWeightEntry,
  getImportedRecordId,
} from '@/domain/health/importedRecords';
import type { HealthSample } from '@/domain/health/samples';
import type { StoredRecord } from '@/domain/records';
import type { ChangePage } from '@/platform/health/healthSource';
import { useHealthImportStore } from '@/stores/health.store';
import { deleteRecords, getRecords, saveRecords } from '@/stores/record.store';
import { saveCheckpoint, throwIfAborted, type ImportContext } from './importContext';
import { importPulses } from './importPulses';

const TALLY_KEYS = { bpReading: 'readings', weightEntry: 'weights' } as const;

function savePage<Type extends keyof typeof TALLY_KEYS, Sample extends HealthSample>(
  { signal, tally }: ImportContext,
  type: Type,
  { samples, deletedExternalIds }: ChangePage<Sample>,
  buildRecord: (
    sample: Sample,
    stored: StoredRecord<Type> | null,
    now: Date,
  ) => StoredRecord<Type> | null,
): void {
  throwIfAborted(signal);
  const records = getRecords(type);

  const changedRecords: StoredRecord<Type>[] = [];
  for (const sample of samples) {
    const stored = records.findById(getImportedRecordId(sample.externalId));
    const record = buildRecord(sample, stored, new Date());
    if (!record) tally.skipped.add(sample.externalId);
    else if (!isEqual(record, stored)) changedRecords.push(record);
  }
  saveRecords(type, changedRecords, 'automatic');
  for (const { id } of changedRecords) tally[TALLY_KEYS[type]].add(id);

  // A sample in both lists was deleted and then written again under the same id.
  const writtenExternalIds = samples.map(({ externalId }) => externalId);
  const deletedIds = difference(deletedExternalIds, writtenExternalIds)
    .map(getImportedRecordId)
    .filter((id) => records.findById(id) !== null);
  deleteRecords(type, deletedIds, 'automatic');
  for (const id of deletedIds) tally.deleted.add(id);
}

/** `importSince` stores the changes since a cursor and resolves with the next one. */
async function importFromCheckpoint(
  context: ImportContext,
  type: HealthDataType,
  importSince: (cursor: string | null) => Promise<string>,
): Promise<void> {
  const checkpoint = useHealthImportStore.getState().checkpoints[type];
  let cursor = await importSince(checkpoint?.cursor ?? null);
  // The old cursor has delivered its deletions, but not the history that a new scope reveals.
  if (checkpoint && checkpoint.scope !== context.access.scope) cursor = await importSince(null);
  saveCheckpoint(context, type, cursor);
}

export function importReadings(context: ImportContext): Promise<void> {
  return importFromCheckpoint(context, 'bloodPressure', (cursor) =>
    context.source.readPressureChanges(cursor, async (page) => {
      savePage(context, 'bpReading', page, buildImportedReading);
      await importPulses(context, page.samples);
    }),
  );
}

export function importWeights(context: ImportContext): Promise<void> {
  return importFromCheckpoint(context, 'weight', (cursor) =>
    context.source.readWeightChanges(cursor, (page) =>
      savePage(context, 'weightEntry', page, buildImportedWeightEntry),
    ),
  );
}
