import { listDoses, type DoseState, type MedicationRecords, type ScheduledDose } from './doses';
import { listDates, type DateRange } from './localDate';
import type { Medication } from './records';

export interface Adherence {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
  /** The sum of the three counts. Pending, untracked and as-needed doses are in none of them. */
  dueCount: number;
  /** `takenCount / dueCount`, or null when no dose was due. */
  ratio: number | null;
}

export interface MedicationAdherence extends Adherence {
  medication: Medication;
}

export interface AdherenceSummary {
  overall: Adherence;
  /** Has an entry for each medication with a scheduled dose in the range. */
  byMedication: MedicationAdherence[];
}

function summarizeDoses(doses: readonly ScheduledDose[]): Adherence {
  const countDoses = (state: DoseState): number =>
    doses.filter((dose) => dose.state === state).length;
  const takenCount = countDoses('taken');
  const skippedCount = countDoses('skipped');
  const missedCount = countDoses('missed');
  const dueCount = takenCount + skippedCount + missedCount;
  const ratio = dueCount > 0 ? takenCount / dueCount : null;
  return { takenCount, skippedCount, missedCount, dueCount, ratio };
}

export function computeAdherence(
  range: DateRange,
  records: MedicationRecords,
  now: Date,
): AdherenceSummary {
  const doses = listDoses(listDates(range), records, now);
  const byMedication = records.medications.flatMap((medication) => {
    const medicationDoses = doses.filter((dose) => dose.medication.id === medication.id);
    return medicationDoses.length > 0 ? { medication, ...summarizeDoses(medicationDoses) } : [];
  });
  return { overall: summarizeDoses(doses), byMedication };
}
