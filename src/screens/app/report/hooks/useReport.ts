import type { DateRange } from '@/domain/localDate';
import { buildReport, type Report } from '@/domain/report';
import { loadReportInput } from '@/services/report/reportInput';
import { useNow } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';
import { useGraphReaders } from '../../graphs/hooks/useGraphReaders';

/** Returns null while screens close after a sign-out. */
export function useReport(range: DateRange): Report | null {
  const readers = {
    ...useGraphReaders(),
    medication: useRecords('medication'),
    medicationSchedule: useRecords('medicationSchedule'),
    doseLog: useRecords('doseLog'),
  };
  const input = loadReportInput(readers, range, useNow());
  return input && buildReport(input);
}
