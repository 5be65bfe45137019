import { getRangeEndingOn } from '@/domain/localDate';
import { RECENT_DAY_COUNT } from '@/domain/meals';
import type { Meal } from '@/domain/records';
import { useToday } from '@/stores/clock.store';
import { useRecords } from '@/stores/record.store';

/** Returns every meal of the last `RECENT_DAY_COUNT` days, in ascending time order. */
export function useRecentMeals(): Meal[] {
  const today = useToday();
  return useRecords('meal').listInRange(getRangeEndingOn(today, RECENT_DAY_COUNT));
}
