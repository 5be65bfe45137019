import { searchFoods } from '@/api/generated/sdk.gen';
import type { Dish, Food } from '@/api/generated/types.gen';
import type { MealContext } from '@/domain/meals';
import type { Meal } from '@/domain/records';
import { generateId } from '@/platform/ids';
import { deleteRecords, saveRecords } from '@/stores/record.store';

export function copyDish(dish: Dish): Dish {
  return { ...dish, id: generateId() };
}

/** Returns an unsaved meal without a photo, with its own copies of `dishes`. */
export function createMeal(context: MealContext, dishes: readonly Dish[]): Meal {
  return { ...context, id: generateId(), hasPhoto: false, dishes: dishes.map(copyDish) };
}

/** Saves a new meal, a draft or an edit. */
export function saveMeal(meal: Meal): void {
  saveRecords('meal', [meal]);
}

/** When the deletion syncs, the server deletes the photo too. */
export function deleteMeal(mealId: string): void {
  deleteRecords('meal', [mealId]);
}

export async function fetchFoods(query: string, signal: AbortSignal): Promise<Food[]> {
  return (await searchFoods({ query: { q: query }, signal })).data;
}
