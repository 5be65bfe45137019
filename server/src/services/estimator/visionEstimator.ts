import type { Pool } from 'pg';
import { type Food, MAX_QUERY_LENGTH } from '../../schemas/catalogue.schema.js';
import { MAX_DISH_COUNT } from '../../schemas/meal.schema.js';
import type { FoodNutrients } from '../catalogue/foods/foodRows.js';
import { searchFoods } from '../catalogue/foods/foodSearch.js';
import { convertSodiumToSaltG } from '../catalogue/foods/salt.js';
import type { EstimatedDish, MealEstimator } from './mealEstimator.js';
import type { ModelClient } from './modelClient.js';
import {
  buildMatchingRequest,
  buildRecognitionRequest,
  type DishCandidates,
  type RecognizedDish,
} from './modelRequests.js';

const CANDIDATE_COUNT_PER_QUERY = 6;

async function findCandidates(pool: Pool, dish: RecognizedDish): Promise<Food[]> {
  const foodsByCode = new Map<string, Food>();
  for (const query of [dish.name, dish.searchTerm]) {
    const foods = await searchFoods(pool, query.slice(0, MAX_QUERY_LENGTH));
    for (const food of foods.slice(0, CANDIDATE_COUNT_PER_QUERY)) foodsByCode.set(food.code, food);
  }
  return [...foodsByCode.values()];
}

function buildEstimate(dish: RecognizedDish, food: Food | undefined): EstimatedDish {
  const getAmount = (nutrient: keyof FoodNutrients): number =>
    food ? (food.nutrientsPer100g[nutrient] * dish.grams) / 100 : dish[nutrient];
  return {
    name: dish.name,
    portion: dish.portion,
    grams: dish.grams,
    saltG: convertSodiumToSaltG(getAmount('sodiumMg')),
    potassiumMg: getAmount('potassiumMg'),
    energyKcal: getAmount('energyKcal'),
    proteinG: getAmount('proteinG'),
    fatG: getAmount('fatG'),
    carbG: getAmount('carbG'),
    source: food ? 'foodTable' : 'model',
    foodName: food?.name ?? null,
  };
}

/**
 * Vision models name foods better than they guess sodium. The model therefore names and weighs the
 * dishes, then picks the food table entry that supplies each one's nutrients.
 */
export function createVisionEstimator(client: ModelClient, pool: Pool): MealEstimator {
  return {
    async estimateDishes(jpeg, signal) {
      const { dishes } = await client.requestJson(buildRecognitionRequest(jpeg), signal);

      const dishCandidates: DishCandidates[] = [];
      for (const dish of dishes.slice(0, MAX_DISH_COUNT)) {
        dishCandidates.push({ dish, candidates: await findCandidates(pool, dish) });
      }
      const { matches } = dishCandidates.some(({ candidates }) => candidates.length > 0)
        ? await client.requestJson(buildMatchingRequest(dishCandidates), signal)
        : { matches: [] };

      return dishCandidates.map(({ dish, candidates }, dishIndex) => {
        const foodCode = matches.find((match) => match.dishIndex === dishIndex)?.foodCode;
        const food = candidates.find(({ code }) => code === foodCode);
        return buildEstimate(dish, food);
      });
    },
  };
}
