import type { Change, Rejection } from '@/api/generated/types.gen';
import type { RecordKey } from '@/domain/records';
import { readJson, writeJson, type KeyValueStorage } from '@/platform/keyValueStorage';
import { serializeRecordKey } from './changes';

export interface OutboxEntry {
  change: Change;
  /** Set when the server answered 422. The entry then waits for the user to fix or discard it. */
  rejection: Pick<Rejection, 'field' | 'stored'> | null;
}

/** The latest unacknowledged change of each record. */
export class Outbox {
  constructor(private readonly storage: KeyValueStorage) {}

  listEntries(): OutboxEntry[] {
    return this.storage
      .getAllKeys()
      .flatMap((key) => readJson<OutboxEntry | null>(this.storage, key, null) ?? []);
  }

  findEntry(key: RecordKey): OutboxEntry | null {
    return readJson<OutboxEntry | null>(this.storage, serializeRecordKey(key), null);
  }

  enqueueChange(change: Change): void {
    this.writeEntry({ change, rejection: null });
  }

  /** Records that the server holds `change`. Only an entry for a later edit stays. */
  acknowledgeChange(change: Change): void {
    const entry = this.findEntry(change);
    if (!entry) return;
    if (entry.change.updatedAt <= change.updatedAt) {
      this.storage.remove(serializeRecordKey(change));
    } else if (entry.rejection) {
      this.writeEntry({ ...entry, rejection: { ...entry.rejection, stored: change } });
    }
  }

  /** Flags the entry for `change`, unless the record was edited again after it. */
  rejectChange(change: Change, { field, stored }: Rejection): void {
    if (this.findEntry(change)?.change.updatedAt === change.updatedAt) {
      this.writeEntry({ change, rejection: { field, stored } });
    }
  }

  private writeEntry(entry: OutboxEntry): void {
    writeJson(this.storage, serializeRecordKey(entry.change), entry);
  }
}
