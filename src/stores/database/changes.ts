import type { Change } from '@/api/generated/types.gen';
import type { RecordKey, RecordType, StoredRecord } from '@/domain/records';

export function serializeRecordKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

export function parseRecordKey(text: string): RecordKey {
  const [type, id] = text.split('/');
  return { type, id } as RecordKey;
}

export function buildChange<Type extends RecordType>(
  type: Type,
  record: StoredRecord<Type>,
  updatedAt: string,
): Change {
  const { id, ...data }: StoredRecord<RecordType> = record;
  return { type, id, updatedAt, data } as Change;
}

export function buildDeletion({ type, id }: RecordKey, updatedAt: string): Change {
  return { type, id, updatedAt, data: null };
}
