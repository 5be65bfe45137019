import type { Change } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';
import type { sync } from '@/i18n/en/sync';
import { formatDate } from '@/i18n/formatDate';
import { formatNumber, formatPressure, formatWeight } from '@/i18n/formatNumber';
import { joinDetails } from '@/i18n/joinDetails';
import { locateRecord } from '@/stores/database/partitions';
import type { RecordReader } from '@/stores/database/recordReader';

/** By the last segment of the rejected field's path. */
const REASONS: Record<string, keyof typeof sync.reasons> = {
  updatedAt: 'clock',
  createdAt: 'futureTime',
  disclaimerAcceptedAt: 'futureTime',
  savedAt: 'futureTime',
  loggedAt: 'futureTime',
  measuredAt: 'futureTime',
  eatenAt: 'futureTime',
  birthDate: 'date',
  date: 'date',
  effectiveDate: 'date',
  startDate: 'date',
  systolic: 'pressure',
  diastolic: 'pressure',
  targetSystolic: 'pressure',
  targetDiastolic: 'pressure',
  pulse: 'pulse',
  kg: 'weight',
  weightKg: 'weight',
  saltG: 'salt',
  dose: 'dose',
  unit: 'dose',
  name: 'name',
  note: 'note',
};

export function getRejectionReason(field: string): keyof typeof sync.reasons {
  return REASONS[field.slice(field.lastIndexOf('.') + 1)] ?? 'other';
}

function describeValue(
  { type, data }: Change,
  medications: RecordReader<'medication'>,
): string | undefined {
  if (data === null) return i18n.t('sync.deletedRecord');
  switch (type) {
    case 'bpReading':
      return formatPressure(data);
    case 'weightEntry':
      return formatWeight(data.kg);
    case 'stepDay':
      return formatNumber(data.steps);
    case 'meal':
      return data.dishes.map(({ name }) => name).join(', ');
    case 'profile':
    case 'medication':
      return data.name;
    case 'medicationSchedule':
    case 'doseLog':
      return medications.findById(data.medicationId)?.name;
  }
}

/** Returns what lets the user recognise a record: "132/84 · Jan 8, 2027". */
export function describeChange(change: Change, medications: RecordReader<'medication'>): string {
  const date = change.data && locateRecord(change.type, change.data).date;
  return joinDetails(describeValue(change, medications), date && formatDate(date, 'monthDayYear'));
}
