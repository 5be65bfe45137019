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

  /** Replays the inbox and the outbox, which completes what the last process left half written. */
  constructor(
    private readonly openStorage: OpenStorage,
    onChange: (types: RecordType[]) => void,
  ) {
    this.tables = new RecordTables(openStorage, onChange);
    this.outbox = new Outbox(openStorage('outbox'));
    this.applyInbox();
    this.tables.writeChanges(this.outbox.listEntries().map(({ change }) => change));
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

  /** Queues a rejected change again as an edit made at `editedAt`. */
  retryRejectedChange(key: RecordKey, editedAt: Date): void {
    const entry = this.outbox.findEntry(key);
    if (!entry?.rejection) return;
    this.commitChanges([{ ...entry.change, updatedAt: this.getNextUpdatedAt(key, editedAt) }]);
  }

  /** Replaces a rejected change with the server's version, or removes a record that has none. */
  discardRejectedChange(key: RecordKey): void {
    const rejection = this.outbox.findEntry(key)?.rejection;
    if (!rejection) return;
    const storedChange = rejection.stored ?? buildDeletion(key, new Date(0).toISOString());
    this.commitChanges([storedChange]);
    this.outbox.acknowledgeChange(storedChange);
  }

  /**
   * Stores each of `changes` unless the phone has a later version. The inbox is their redo log:
   * without it, an interruption could pair a record's old data with its new `updatedAt`.
   */
  mergeServerChanges(changes: readonly Change[]): void {
    if (changes.length === 0) return;
    writeJson(this.openStorage('inbox'), 'changes', changes);
    this.applyInbox();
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

  private applyInbox(): void {
    const inbox = this.openStorage('inbox');
    const changes = readJson<Change[]>(inbox, 'changes', []);
    if (changes.length === 0) return;
    for (const change of changes) this.outbox.acknowledgeChange(change);
    this.tables.mergeChanges(changes);
    inbox.clearAll();
  }

  /** An edit always outranks the version that it replaces, even when the clock is behind. */
  private getNextUpdatedAt(key: RecordKey, editedAt: Date): string {
    // A rejected change does not count: its `updatedAt` can come from a clock that was years ahead.
    const rejection = this.outbox.findEntry(key)?.rejection;
    const updatedAt = rejection ? rejection.stored?.updatedAt : this.tables.getUpdatedAt(key);
    const minTimestamp = updatedAt ? Date.parse(updatedAt) + 1 : 0;
    return new Date(Math.max(editedAt.getTime(), minTimestamp)).toISOString();
  }
}
