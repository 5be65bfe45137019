import { union } from 'es-toolkit/array';
import type { Change } from '@/api/generated/types.gen';
import type { RecordKey, RecordType, StoredRecord } from '@/domain/records';
import { readJson, writeJson, type OpenStorage } from '@/platform/keyValueStorage';
import { buildChange, buildDeletion, parseRecordKey, serializeRecordKey } from './changes';
import { getPartitionName, locateRecord } from './partitions';
import { PartitionStorage } from './partitionStorage';

interface RecordVersion {
  updatedAt: string;
  /** Every partition that has held the record, so that a repeated write finds an old copy. */
  partitions: string[];
}

interface PartitionUpdate {
  type: RecordType;
  partition: string;
  /** Null removes the record from this partition. */
  recordsById: Map<string, StoredRecord<RecordType> | null>;
}

/**
 * The working copy: records by month, and an index of their versions that includes deletions.
 * After an interrupted `writeChanges`, writing the same changes again completes it.
 */
export class RecordTables {
  readonly partitions: PartitionStorage;

  constructor(
    private readonly openStorage: OpenStorage,
    private readonly onChange: (types: RecordType[]) => void,
  ) {
    this.partitions = new PartitionStorage(openStorage);
  }

  findRecord<Type extends RecordType>(type: Type, id: string): StoredRecord<Type> | null {
    const partitions = this.readVersion({ type, id })?.partitions ?? [];
    const records = partitions.flatMap((partition) =>
      this.partitions.readPartition(type, partition),
    );
    return records.find((record) => record.id === id) ?? null;
  }

  /** Returns null for a record that was never written. A deleted record keeps its `updatedAt`. */
  getUpdatedAt(key: RecordKey): string | null {
    return this.readVersion(key)?.updatedAt ?? null;
  }

  /** Returns the current version of every record and deletion. Reads all history. */
  listAllChanges(): Change[] {
    const keys = this.openStorage('versions').getAllKeys().map(parseRecordKey);
    return keys.flatMap((key) => {
      const updatedAt = this.getUpdatedAt(key);
      if (updatedAt === null) return [];
      const record = this.findRecord(key.type, key.id);
      return record ? buildChange(key.type, record, updatedAt) : buildDeletion(key, updatedAt);
    });
  }

  /** Writes each change that is at least as recent as the stored version. */
  mergeChanges(changes: readonly Change[]): void {
    this.writeChanges(
      changes.filter((change) => change.updatedAt >= (this.getUpdatedAt(change) ?? '')),
    );
  }

  /** Writes `changes` whatever their `updatedAt`, with one write per affected partition. */
  writeChanges(changes: readonly Change[]): void {
    const updates = new Map<string, PartitionUpdate>();
    for (const change of changes) {
      const { type, id, data } = change;
      const target = data && getPartitionName(locateRecord(type, data).date);
      for (const partition of this.writeVersion(change, target).partitions) {
        const key = `${type}/${partition}`;
        const update: PartitionUpdate = updates.get(key) ?? {
          type,
          partition,
          recordsById: new Map(),
        };
        update.recordsById.set(id, data && partition === target ? { id, ...data } : null);
        updates.set(key, update);
      }
    }
    for (const update of updates.values()) this.updatePartition(update);
    if (updates.size > 0) this.onChange([...updates.values()].map(({ type }) => type));
  }

  private updatePartition({ type, partition, recordsById }: PartitionUpdate): void {
    const keptRecords = this.partitions
      .readPartition(type, partition)
      .filter(({ id }) => !recordsById.has(id));
    const writtenRecords = [...recordsById.values()].filter((record) => record !== null);
    this.partitions.writePartition(type, partition, [...keptRecords, ...writtenRecords]);
  }

  private readVersion(key: RecordKey): RecordVersion | null {
    return readJson<RecordVersion | null>(
      this.openStorage('versions'),
      serializeRecordKey(key),
      null,
    );
  }

  private writeVersion(change: Change, partition: string | null): RecordVersion {
    const partitions = union(
      this.readVersion(change)?.partitions ?? [],
      partition ? [partition] : [],
    );
    const version = { updatedAt: change.updatedAt, partitions };
    writeJson(this.openStorage('versions'), serializeRecordKey(change), version);
    return version;
  }
}
