import { sortBy } from 'es-toolkit/array';
import { computeAdherence, type Adherence } from './adherence';
import type { MedicationRecords } from './doses';
import { isDateInRange, type DateRange } from './localDate';
import {
  listMedicationChanges,
  listMedicationHistory,
  type MedicationChange,
} from './medicationChanges';
import type { Medication, MedicationSchedule } from './records';
import { listMedicationSchedules } from './schedules';

export interface ReportMedication {
  medication: Medication;
  /** The schedule on the last date of the report. */
  schedule: MedicationSchedule | null;
  /** Null when no dose was scheduled. */
  adherence: Adherence | null;
  asNeededDoseCount: number;
}

export interface ReportChange extends MedicationChange {
  previousSchedule: MedicationSchedule | null;
}

export interface MedicationSummary {
  adherence: Adherence;
  medications: ReportMedication[];
  medicationChanges: ReportChange[];
}

function isInUse(
  { schedule, adherence, asNeededDoseCount }: ReportMedication,
  range: DateRange,
): boolean {
  const isActive = schedule !== null && !schedule.stopped && schedule.startDate <= range.end;
  return isActive || adherence !== null || asNeededDoseCount > 0;
}

/** Scheduled medications come first, then as-needed ones, then stopped ones. */
function getSortRank({ schedule }: ReportMedication): number {
  if (!schedule || schedule.stopped) return 2;
  return schedule.frequency === 'asNeeded' ? 1 : 0;
}

function addPreviousSchedule(
  change: MedicationChange,
  schedules: readonly MedicationSchedule[],
): ReportChange {
  const history = listMedicationHistory(change.medication, schedules);
  const previousChange = history.findLast(({ date }) => date < change.date);
  return { ...change, previousSchedule: previousChange?.schedule ?? null };
}

/** Summarizes the medications that were in use during `range`, as-needed ones included. */
export function summarizeMedications(
  records: MedicationRecords,
  range: DateRange,
  now: Date,
): MedicationSummary {
  const { overall, byMedication } = computeAdherence(range, records, now);
  const asNeededLogs = records.logs.filter(
    (log) => log.timing === 'asNeeded' && isDateInRange(log.date, range),
  );
  const medications = records.medications.map((medication) => {
    const schedules = listMedicationSchedules(medication.id, records.schedules);
    return {
      medication,
      schedule: schedules.findLast(({ effectiveDate }) => effectiveDate <= range.end) ?? null,
      adherence: byMedication.find((entry) => entry.medication.id === medication.id) ?? null,
      asNeededDoseCount: asNeededLogs.filter((log) => log.medicationId === medication.id).length,
    };
  });
  const usedMedications = medications.filter((medication) => isInUse(medication, range));
  return {
    adherence: overall,
    medications: sortBy(usedMedications, [getSortRank]),
    medicationChanges: listMedicationChanges(range, records).map((change) =>
      addPreviousSchedule(change, records.schedules),
    ),
  };
}
