import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useState } from 'react';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { subscribeToForeground } from '@/platform/appState';
import { useToday } from '@/stores/clock.store';

/** Long enough for a visit to the photo picker, after which the app returns to the foreground. */
const SELECTION_TIMEOUT_MINUTES = 15;

interface Selection {
  date: LocalDate;
  selectedAt: Date;
}

function dropExpiredSelection(selection: Selection | null): Selection | null {
  const isRecent =
    selection && differenceInMinutes(new Date(), selection.selectedAt) < SELECTION_TIMEOUT_MINUTES;
  return isRecent ? selection : null;
}

/**
 * The date that Today shows. It is today again after midnight and on a later return to the app, so
 * that a forgotten selection does not misdate a new record.
 */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const today = useToday();
  const [selection, setSelection] = useState<Selection | null>(null);

  useEffect(() => subscribeToForeground(() => setSelection(dropExpiredSelection)), []);

  function selectDate(date: LocalDate): void {
    setSelection(date < today ? { date, selectedAt: new Date() } : null);
  }

  const isSelectionCurrent = selection && toLocalDate(selection.selectedAt) === today;
  return [isSelectionCurrent ? selection.date : today, selectDate];
}
