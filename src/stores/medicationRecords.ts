import type { MedicationRecords } from '@/domain/doses';
import type { DateRange } from '@/domain/localDate';
import { listPrescriptions, type Prescription } from '@/domain/schedules';
import { getRecords, useRecords } from './record.store';

/** Returns all medications and schedules, and the dose logs of `range`. */
export function getMedicationRecords(range: DateRange): MedicationRecords {
  return {
    medications: getRecords('medication').listAll(),
    schedules: getRecords('medicationSchedule').listAll(),
    logs: getRecords('doseLog').listInRange(range),
  };
}

export function useMedicationRecords(range: DateRange): MedicationRecords {
  return {
    medications: useRecords('medication').listAll(),
    schedules: useRecords('medicationSchedule').listAll(),
    logs: useRecords('doseLog').listInRange(range),
  };
}

export function usePrescriptions(): Prescription[] {
  return listPrescriptions(
    useRecords('medication').listAll(),
    useRecords('medicationSchedule').listAll(),
  );
}

export function usePrescription(medicationId: string): Prescription | null {
  return usePrescriptions().find(({ medication }) => medication.id === medicationId) ?? null;
}
