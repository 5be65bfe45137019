import { isEqual } from 'es-toolkit/predicate';
import type { MedicationData } from '@/api/generated/types.gen';
import { isResolved } from '@/domain/doses';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { getUtcOffsetMinutes } from '@/domain/localTime';
import { getRegimen, type Prescription, type Regimen } from '@/domain/schedules';
import { generateId } from '@/platform/ids';
import { deleteRecords, getRecords, saveRecords } from '@/stores/record.store';
import { sweepMissedDoses } from './dose.service';

export interface MedicationValues {
  medication: MedicationData;
  regimen: Regimen;
}

type ScheduleValues = Regimen & { stopped: boolean };

function saveSchedule(
  medicationId: string,
  effectiveDate: LocalDate,
  values: ScheduleValues,
): void {
  const now = new Date();
  saveRecords('medicationSchedule', [
    {
      id: `${medicationId}_${effectiveDate}`,
      medicationId,
      effectiveDate,
      savedAt: now.toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(now),
      ...values,
    },
  ]);
}

function replaceScheduleFromToday(medicationId: string, values: ScheduleValues): void {
  const today = toLocalDate(new Date());
  // Without its log, a dose missed earlier today would be untracked under the new schedule.
  sweepMissedDoses();
  saveSchedule(medicationId, today, values);

  // A schedule saved in a time zone further east can be dated tomorrow, and would undo this one.
  const laterScheduleIds = getRecords('medicationSchedule')
    .listAll()
    .filter((schedule) => schedule.medicationId === medicationId && schedule.effectiveDate > today)
    .map(({ id }) => id);
  deleteRecords('medicationSchedule', laterScheduleIds);
}

export function addMedication({ medication, regimen }: MedicationValues): void {
  const id = generateId();
  const today = toLocalDate(new Date());
  const effectiveDate = regimen.startDate < today ? regimen.startDate : today;
  saveSchedule(id, effectiveDate, { ...regimen, stopped: false });
  saveRecords('medication', [{ id, ...medication }]);
}

function updateNames({ medication }: Prescription, names: MedicationData): void {
  const updatedMedication = { ...medication, ...names };
  if (!isEqual(updatedMedication, medication)) saveRecords('medication', [updatedMedication]);
}

/** Writes only what changed, so a rename never undoes a stop made on another phone. */
export function editMedication(
  prescription: Prescription,
  { medication, regimen }: MedicationValues,
): void {
  const { schedule } = prescription;
  updateNames(prescription, medication);
  if (isEqual(regimen, getRegimen(schedule))) return;
  replaceScheduleFromToday(schedule.medicationId, { ...regimen, stopped: schedule.stopped });
}

export function stopMedication({ schedule }: Prescription): void {
  replaceScheduleFromToday(schedule.medicationId, { ...getRegimen(schedule), stopped: true });
}

export function restartMedication(
  prescription: Prescription,
  { medication, regimen }: MedicationValues,
): void {
  updateNames(prescription, medication);
  replaceScheduleFromToday(prescription.medication.id, { ...regimen, stopped: false });
}

/** Reads all history. */
function listChildIds(type: 'medicationSchedule' | 'doseLog', medicationId: string): string[] {
  return getRecords(type)
    .listAll()
    .filter((record) => record.medicationId === medicationId)
    .map(({ id }) => id);
}

/** Counts the doses that the user marked taken or skipped. Reads all history. */
export function countDoseLogs(medicationId: string): number {
  return getRecords('doseLog')
    .listAll()
    .filter((log) => log.medicationId === medicationId && isResolved(log)).length;
}

/** Deletes a medication with its schedules and dose logs. */
export function deleteMedication(medicationId: string): void {
  deleteRecords('medication', [medicationId]);
  deleteRecords('medicationSchedule', listChildIds('medicationSchedule', medicationId));
  deleteRecords('doseLog', listChildIds('doseLog', medicationId));
}
