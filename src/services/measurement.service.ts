import type { StoredRecord } from '@/domain/records';
import { deleteRecords, getRecords, saveRecords } from '@/stores/record.store';

/** The record types that are either entered by the user or imported from a health platform. */
export type MeasurementType = 'bpReading' | 'weightEntry';
export type Measurement = StoredRecord<MeasurementType>;

export function deleteMeasurement(type: MeasurementType, id: string): void {
  deleteRecords(type, [id]);
}

export function restoreMeasurement(type: MeasurementType, measurement: Measurement): void {
  saveRecords(type, [measurement]);
}

/** Does nothing when an import or a sync has deleted the record. */
export function setMeasurementHidden(type: MeasurementType, id: string, hidden: boolean): void {
  const measurement = getRecords(type).findById(id);
  if (measurement) saveRecords(type, [{ ...measurement, hidden }]);
}
