import { sortBy } from 'es-toolkit/array';
import type { RecordType, StoredRecord } from '@/domain/records';
import { readJson, writeJson, type OpenStorage } from '@/platform/keyValueStorage';
import { getPartitionStorageName, locateRecord } from './partitions';

/** Stores the records of one type and month as one JSON array, and caches what it has read. */
export class PartitionStorage {
  private readonly cache = new Map<string, readonly unknown[]>();

  constructor(private readonly openStorage: OpenStorage) {}

  /** Returns partition names in ascending order. A listed partition may be empty. */
  listPartitions(type: RecordType): readonly string[] {
    return this.readList('partitions', type);
  }

  readPartition<Type extends RecordType>(
    type: Type,
    partition: string,
  ): readonly StoredRecord<Type>[] {
    if (!this.listPartitions(type).includes(partition)) return [];
    return this.readList(getPartitionStorageName(partition), `${type}/${partition}`);
  }

  writePartition<Type extends RecordType>(
    type: Type,
    partition: string,
    records: StoredRecord<Type>[],
  ): void {
    const partitions = this.listPartitions(type);
    if (!partitions.includes(partition)) {
      this.writeList('partitions', type, [...partitions, partition].sort());
    }
    const entries = records.map((record) => ({ record, ...locateRecord(type, record) }));
    const sortedRecords = sortBy(entries, ['sortKey']).map(({ record }) => record);
    this.writeList(getPartitionStorageName(partition), `${type}/${partition}`, sortedRecords);
  }

  private readList<Item>(storageName: string, key: string): readonly Item[] {
    const items = this.cache.get(key) ?? readJson(this.openStorage(storageName), key, []);
    this.cache.set(key, items);
    return items as readonly Item[];
  }

  private writeList(storageName: string, key: string, items: readonly unknown[]): void {
    writeJson(this.openStorage(storageName), key, items);
    this.cache.set(key, items);
  }
}
