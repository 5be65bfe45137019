import { useState } from 'react';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/stores/clock.store';

/** The date that Today shows. A selection lasts until midnight; then it is today again. */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });

  function selectDate(date: LocalDate): void {
    setSelection({ date: date < today ? date : today, selectedOn: today });
  }

  return [selection.selectedOn === today ? selection.date : today, selectDate];
}
