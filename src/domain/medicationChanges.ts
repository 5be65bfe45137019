import { sortBy, xor } from 'es-toolkit/array';
import type { MedicationRecords } from './doses';
import { isDateInRange, type DateRange, type LocalDate } from './localDate';
import type { Medication, MedicationSchedule } from './records';
import { listMedicationSchedules, type Regimen } from './schedules';

export type MedicationChangeKind = 'started' | 'changed' | 'stopped' | 'restarted';

export interface MedicationChange {
  kind: MedicationChangeKind;
  date: LocalDate;
  medication: Medication;
  /** The schedule that applies from `date`. */
  schedule: MedicationSchedule;
}

/** A schedule that is saved before its start date takes effect on the start date. */
function getFirstDate({ effectiveDate, startDate, stopped }: MedicationSchedule): LocalDate {
  return !stopped && startDate > effectiveDate ? startDate : effectiveDate;
}

/** A later edit can correct the start of a medication to an earlier date. */
function getStartDate(first: MedicationSchedule, schedules: MedicationSchedule[]): LocalDate {
  return schedules.reduce(
    (earliest, { startDate }) => (startDate < earliest ? startDate : earliest),
    getFirstDate(first),
  );
}

/** A new reminder time is not a change of treatment. */
function isSameTreatment(first: Regimen, second: Regimen): boolean {
  return (
    first.dose === second.dose &&
    first.unit === second.unit &&
    first.frequency === second.frequency &&
    xor(first.timings, second.timings).length === 0
  );
}

function getChangeKind(
  previous: MedicationSchedule | undefined,
  schedule: MedicationSchedule,
): MedicationChangeKind | null {
  if (!previous) return schedule.stopped ? null : 'started';
  if (previous.stopped) return schedule.stopped ? null : 'restarted';
  if (schedule.stopped) return 'stopped';
  return isSameTreatment(previous, schedule) ? null : 'changed';
}

/** Returns every change of one medication, oldest first. */
export function listMedicationHistory(
  medication: Medication,
  allSchedules: readonly MedicationSchedule[],
): MedicationChange[] {
  const schedules = listMedicationSchedules(medication.id, allSchedules);
  const appliedSchedules = schedules.filter((schedule, index) => {
    const next = schedules.at(index + 1);
    return !next || getFirstDate(schedule) < next.effectiveDate;
  });
  return appliedSchedules.flatMap((schedule, index) => {
    const kind = getChangeKind(appliedSchedules[index - 1], schedule);
    const date = kind === 'started' ? getStartDate(schedule, schedules) : getFirstDate(schedule);
    return kind ? { kind, date, medication, schedule } : [];
  });
}

/** Returns the changes of all medications within `range`, oldest first. */
export function listMedicationChanges(
  range: DateRange,
  { medications, schedules }: Pick<MedicationRecords, 'medications' | 'schedules'>,
): MedicationChange[] {
  const changes = medications
    .flatMap((medication) => listMedicationHistory(medication, schedules))
    .filter(({ date }) => isDateInRange(date, range));
  return sortBy(changes, ['date']);
}
