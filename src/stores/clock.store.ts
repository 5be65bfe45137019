import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { subscribeToForeground } from '@/platform/appState';

const useClockStore = create<{ now: Date }>(() => ({ now: new Date() }));

/**
 * Updates the clock at the start of every minute and on each return to the foreground, until the
 * returned function is called.
 */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateClock(): void {
    useClockStore.setState({ now: new Date() });
    clearTimeout(timer);
    timer = setTimeout(updateClock, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }

  const unsubscribe = subscribeToForeground(updateClock);
  updateClock();
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Returns the time for rendering, up to a minute old. Event handlers use `new Date()`. */
export function useNow(): Date {
  return useClockStore((state) => state.now);
}

export function useToday(): LocalDate {
  return useClockStore((state) => toLocalDate(state.now));
}
