import type { EstimatedDish, MealEstimator } from '../src/services/estimator/mealEstimator.js';

const FIXED_DISH: EstimatedDish = {
  name: 'Salmon rice bowl',
  portion: '1 bowl',
  grams: 420,
  saltG: 2.4,
  potassiumMg: 780,
  energyKcal: 610,
  proteinG: 32,
  fatG: 19,
  carbG: 76,
  source: 'model',
  foodName: null,
};

/** Returns the same dish for every photo. */
export function createFakeEstimator(): MealEstimator {
  return { estimateDishes: () => Promise.resolve([FIXED_DISH]) };
}
