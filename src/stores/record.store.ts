import { pick } from 'es-toolkit/object';
import { create } from 'zustand';
import type { RecordType, StoredRecord } from '@/domain/records';
import type { OpenStorage } from '@/platform/keyValueStorage';
import { LocalDatabase } from './database/localDatabase';
import { RecordReader } from './database/recordReader';

type RecordReaders = { [Type in RecordType]: RecordReader<Type> };

interface RecordState {
  database: LocalDatabase | null;
  /** A type's reader is replaced whenever its records change, which re-renders its users. */
  readers: RecordReaders;
  localEditCount: number;
}

/** An automatic write (an import, a missed dose) never outranks a user's edit on another phone. */
export type WriteOrigin = 'user' | 'automatic';

function createReaders(database: LocalDatabase | null): RecordReaders {
  const tables = database?.tables ?? null;
  return {
    profile: new RecordReader('profile', tables),
    bpReading: new RecordReader('bpReading', tables),
    meal: new RecordReader('meal', tables),
    weightEntry: new RecordReader('weightEntry', tables),
    stepDay: new RecordReader('stepDay', tables),
    medication: new RecordReader('medication', tables),
    medicationSchedule: new RecordReader('medicationSchedule', tables),
    doseLog: new RecordReader('doseLog', tables),
  };
}

const useRecordStore = create<RecordState>(() => ({
  database: null,
  readers: createReaders(null),
  localEditCount: 0,
}));

function replaceReaders(types: RecordType[]): void {
  useRecordStore.setState(({ database, readers }) => ({
    readers: { ...readers, ...pick(createReaders(database), types) },
  }));
}

function getEditTime(origin: WriteOrigin): Date {
  return origin === 'user' ? new Date() : new Date(0);
}

function countLocalEdit(): void {
  useRecordStore.setState((state) => ({ localEditCount: state.localEditCount + 1 }));
}

/** Opens the database in an account's files. With null, closes it. */
export function loadDatabase(openStorage: OpenStorage | null): void {
  const database = openStorage && new LocalDatabase(openStorage, replaceReaders);
  useRecordStore.setState({ database, readers: createReaders(database) });
}

export function getDatabase(): LocalDatabase {
  const { database } = useRecordStore.getState();
  if (!database) throw new Error('no account database is open');
  return database;
}

export function getRecords<Type extends RecordType>(type: Type): RecordReader<Type> {
  return useRecordStore.getState().readers[type];
}

export function useRecords<Type extends RecordType>(type: Type): RecordReader<Type> {
  return useRecordStore((state) => state.readers[type]);
}

/** Creates or replaces `records` on the phone and queues them for sync. */
export function saveRecords<Type extends RecordType>(
  type: Type,
  records: readonly StoredRecord<Type>[],
  origin: WriteOrigin = 'user',
): void {
  if (records.length === 0) return;
  getDatabase().saveRecords(type, records, getEditTime(origin));
  countLocalEdit();
}

export function deleteRecords(
  type: RecordType,
  ids: readonly string[],
  origin: WriteOrigin = 'user',
): void {
  if (ids.length === 0) return;
  const keys = ids.map((id) => ({ type, id }));
  getDatabase().deleteRecords(keys, getEditTime(origin));
  countLocalEdit();
}

/** Calls `listener` after an edit or a sync changes one of `types`. Returns the unsubscriber. */
export function subscribeToRecords(types: RecordType[], listener: () => void): () => void {
  return useRecordStore.subscribe((state, previous) => {
    if (types.some((type) => state.readers[type] !== previous.readers[type])) listener();
  });
}

/** Calls `listener` after each edit made on this phone. Returns the unsubscriber. */
export function subscribeToLocalEdits(listener: () => void): () => void {
  return useRecordStore.subscribe((state, previous) => {
    if (state.localEditCount !== previous.localEditCount) listener();
  });
}
