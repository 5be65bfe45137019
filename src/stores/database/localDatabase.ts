import type { Change } from '@/api/generated/types.gen';
import type { RecordKey, RecordType, StoredRecord } from '@/domain/records';
import { readJson, writeJson, type OpenStorage } from '@/platform/keyValueStorage';
import { buildChange, buildDeletion } from './changes';
import { Outbox } from './outbox';
import { RecordTables } from './recordTables';

export interface SyncPosition {
  /** Null until the first page is pulled. */
  syncGeneration: string | null;
  cursor: number;
}

const INITIAL_SYNC_POSITION: SyncPosition = { syncGeneration: null, cursor: 0 };

/** One account's records, outbox and sync position. */
export class LocalDatabase {
  readonly tables: RecordTables;
  readonly outbox: Outbox;

  /** Replays the outbox, which completes any edit that the last process left half written. */
  constructor(
    private readonly openStorage: OpenStorage,
    onChange: (types: RecordType[]) => void,
  ) {
    this.tables = new RecordTables(openStorage, onChange);
    this.outbox = new Outbox(openStorage('outbox'));
    this.tables.mergeChanges(this.outbox.listEntries().map(({ change }) => change));
  }

  saveRecords<Type extends RecordType>(
    type: Type,
    records: readonly StoredRecord<Type>[],
    editedAt: Date,
  ): void {
    this.commitChanges(
      records.map((record) =>
        buildChange(type, record, this.getNextUpdatedAt({ type, id: record.id }, editedAt)),
      ),
    );
  }

  deleteRecords(keys: readonly RecordKey[], editedAt: Date): void {
    this.commitChanges(keys.map((key) => buildDeletion(key, this.getNextUpdatedAt(key, editedAt))));
  }

  readSyncPosition(): SyncPosition {
    return readJson(this.openStorage('state'), 'syncPosition', INITIAL_SYNC_POSITION);
  }

  writeSyncPosition(position: SyncPosition): void {
    writeJson(this.openStorage('state'), 'syncPosition', position);
  }

  /** MMKV has no transactions, so the outbox is written first and serves as the redo log. */
  private commitChanges(changes: Change[]): void {
    for (const change of changes) this.outbox.enqueueChange(change);
    this.tables.writeChanges(changes);
  }

  /** An edit always outranks the version that it replaces, even when the clock is behind. */
  private getNextUpdatedAt(key: RecordKey, editedAt: Date): string {
    const updatedAt = this.tables.getUpdatedAt(key);
    const minTimestamp = updatedAt === null ? 0 : Date.parse(updatedAt) + 1;
    return new Date(Math.max(editedAt.getTime(), minTimestamp)).toISOString();
  }
}
