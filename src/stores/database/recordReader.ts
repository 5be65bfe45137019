import { isDateInRange, type DateRange, type LocalDate } from '@/domain/localDate';
import type { RecordType, StoredRecord } from '@/domain/records';
import { getPartitionName, locateRecord } from './partitions';
import type { RecordTables } from './recordTables';

/** Queries one record type. Lists are in ascending time order; without `tables` they are empty. */
export class RecordReader<Type extends RecordType> {
  constructor(
    private readonly type: Type,
    private readonly tables: RecordTables | null,
  ) {}

  findById(id: string): StoredRecord<Type> | null {
    return this.tables?.findRecord(this.type, id) ?? null;
  }

  /** Reads all history. For a dated type, prefer `listInRange`. */
  listAll(): StoredRecord<Type>[] {
    return this.listPartitions().flatMap((partition) => this.readPartition(partition));
  }

  /** Reads only the months that `range` touches. */
  listInRange(range: DateRange): StoredRecord<Type>[] {
    const first = getPartitionName(range.start);
    const last = getPartitionName(range.end);
    return this.listPartitions()
      .filter((partition) => partition >= first && partition <= last)
      .flatMap((partition) => this.readPartition(partition))
      .filter((record) => isDateInRange(this.getDate(record), range));
  }

  /** Returns the last record up to `endDate` that satisfies `predicate`. */
  findLatest(
    endDate: LocalDate,
    predicate: (record: StoredRecord<Type>) => boolean,
  ): StoredRecord<Type> | null {
    const last = getPartitionName(endDate);
    const partitions = this.listPartitions().filter((partition) => partition <= last);
    for (const partition of partitions.reverse()) {
      const match = this.readPartition(partition).findLast(
        (record) => this.getDate(record) <= endDate && predicate(record),
      );
      if (match) return match;
    }
    return null;
  }

  findEarliestDate(): LocalDate | null {
    for (const partition of this.listPartitions()) {
      const [earliestDate] = this.readPartition(partition)
        .map((record) => this.getDate(record))
        .sort();
      if (earliestDate) return earliestDate;
    }
    return null;
  }

  private getDate(record: StoredRecord<Type>): LocalDate {
    const { date } = locateRecord(this.type, record);
    if (date === null) throw new Error(`record type ${this.type} has no date`);
    return date;
  }

  private listPartitions(): readonly string[] {
    return this.tables?.partitions.listPartitions(this.type) ?? [];
  }

  private readPartition(partition: string): readonly StoredRecord<Type>[] {
    return this.tables?.partitions.readPartition(this.type, partition) ?? [];
  }
}
