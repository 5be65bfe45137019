import { partition, uniqBy } from 'es-toolkit/array';
import type { Dish, MealSlot } from '@/api/generated/types.gen';
import { toLocalDate, type LocalDate } from './localDate';
import {
  getRecordedDateTime,
  getUtcOffsetMinutes,
  toInstant,
  type ClockTime,
  type LocalDateTime,
} from './localTime';
import type { Meal } from './records';

/** The API's limit on the dishes of one meal. */
export const MAX_DISH_COUNT = 30;
/** How far back recent meals and dishes reach, and how long the phone keeps a meal's photo. */
export const RECENT_DAY_COUNT = 30;

const SLOT_START_TIMES: [ClockTime, MealSlot][] = [
  ['04:00', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['22:00', 'snack'],
];

const TYPICAL_SLOT_TIMES: Record<MealSlot, ClockTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '15:30',
  dinner: '19:00',
};

export type MealTime = Pick<Meal, 'eatenAt' | 'utcOffsetMinutes'>;
/** What is known about a meal before its photo or dishes. */
export type MealContext = MealTime & Pick<Meal, 'slot'>;

export function getDefaultSlot(time: ClockTime): MealSlot {
  return SLOT_START_TIMES.findLast(([startTime]) => startTime <= time)?.[1] ?? 'snack';
}

/** A meal added for today is eaten now; one for an earlier date, at its slot's typical time. */
export function getDefaultMealTime(date: LocalDate, slot: MealSlot, now: Date): MealTime {
  const instant =
    date < toLocalDate(now) ? toInstant({ date, time: TYPICAL_SLOT_TIMES[slot] }) : now;
  return { eatenAt: instant.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(instant) };
}

export function getMealDateTime({ eatenAt, utcOffsetMinutes }: MealTime): LocalDateTime {
  return getRecordedDateTime(eatenAt, utcOffsetMinutes);
}

function getDishKey({ name }: Dish): string {
  return name.toLowerCase();
}

/**
 * Returns the latest meal for each set of dish names: those of `slot` first, then newest first.
 * `meals` is in ascending time order.
 */
export function listRecentMeals(meals: readonly Meal[], slot: MealSlot): Meal[] {
  const rankedMeals = partition([...meals].reverse(), (meal) => meal.slot === slot).flat();
  return uniqBy(rankedMeals, ({ dishes }) => JSON.stringify(dishes.map(getDishKey).sort()));
}

/** Returns the latest dish of each name that contains every word of `query`, newest first. */
export function listRecentDishes(meals: readonly Meal[], query: string): Dish[] {
  const words = query.toLowerCase().split(/\s+/);
  const dishes = [...meals].reverse().flatMap((meal) => meal.dishes);
  return uniqBy(dishes, getDishKey).filter((dish) =>
    words.every((word) => getDishKey(dish).includes(word)),
  );
}
