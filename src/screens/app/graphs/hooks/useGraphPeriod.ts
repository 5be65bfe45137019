import { useState } from 'react';
import { getRangeEndingOn, shiftDate, type DateRange, type LocalDate } from '@/domain/localDate';
import { useToday } from '@/stores/clock.store';

const DEFAULT_DAY_COUNT = 30;

export interface GraphPeriod {
  range: DateRange;
  dayCount: number;
  /** Whether the period ends today. */
  isLatest: boolean;
  setDayCount: (dayCount: number) => void;
  showPrevious: () => void;
  showNext: () => void;
  showLatest: () => void;
}

export function useGraphPeriod(): GraphPeriod {
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  // Null for the latest period, so that it follows the clock across midnight.
  const [pastEnd, setPastEnd] = useState<LocalDate | null>(null);
  const end = pastEnd ?? today;

  function shiftPeriod(offsetDays: number): void {
    const shiftedEnd = shiftDate(end, offsetDays);
    setPastEnd(shiftedEnd < today ? shiftedEnd : null);
  }

  return {
    range: getRangeEndingOn(end, dayCount),
    dayCount,
    isLatest: pastEnd === null,
    setDayCount,
    showPrevious: () => shiftPeriod(-dayCount),
    showNext: () => shiftPeriod(dayCount),
    showLatest: () => setPastEnd(null),
  };
}
