import { sortBy } from 'es-toolkit/array';
import { createDoseLog, isResolved, listDoses, type MedicationRecords } from './doses';
import { listDates, toLocalDate } from './localDate';
import type { DoseLog } from './records';

/**
 * Returns a log for every taken, skipped and missed dose, oldest first. Missed doses are computed,
 * as in adherence: a stored `missed` log can be absent, or outdated by an edit.
 */
export function listDoseHistory(records: MedicationRecords, now: Date): DoseLog[] {
  const today = toLocalDate(now);
  const [start = today] = records.schedules.map(({ effectiveDate }) => effectiveDate).sort();
  const missedLogs = listDoses(listDates({ start, end: today }), records, now)
    .filter(({ state }) => state === 'missed')
    .map((dose) => createDoseLog(dose, 'missed', now));
  return sortBy([...records.logs.filter(isResolved), ...missedLogs], ['date']);
}
