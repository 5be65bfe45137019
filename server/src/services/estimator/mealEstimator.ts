import type { Dish } from '../../schemas/meal.schema.js';

/** A dish as estimated, before its values are clamped to their valid ranges. */
export type EstimatedDish = Omit<Dish, 'id' | 'portionScale' | 'edited' | 'clamped'>;

export interface MealEstimator {
  /** Resolves to an empty array when the photo shows no food. Rejects with an `ApiError`. */
  estimateDishes(jpeg: Buffer, signal: AbortSignal): Promise<EstimatedDish[]>;
}
