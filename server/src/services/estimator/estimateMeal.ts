import { randomUUID } from 'node:crypto';
import { ApiError } from '../../errors.js';
import {
  type Dish,
  MAX_DISH_COUNT,
  MAX_DISH_GRAMS,
  MAX_DISH_NUTRIENTS,
  MAX_DISH_TEXT_LENGTH,
} from '../../schemas/meal.schema.js';
import type { EstimatedDish, MealEstimator } from './mealEstimator.js';

const DEFAULT_DISH_NAME = 'Dish';

/** Returns one line that `DishSchema` accepts, or null when `text` has nothing printable. */
function sanitizeText(text: string | null): string | null {
  const line = (text ?? '').replace(/[\p{Cc}\s]+/gu, ' ').trim();
  // The cut can split a surrogate pair, so lone surrogates are removed after it.
  return (
    line
      .slice(0, MAX_DISH_TEXT_LENGTH)
      .replace(/\p{Cs}/gu, '')
      .trim() || null
  );
}

function buildDish(estimate: EstimatedDish): Dish {
  let clamped = false;
  const clampValue = (value: number, max: number): number => {
    clamped ||= value < 0 || value > max;
    // Six decimals remove floating-point noise and nothing else.
    return Number(Math.min(Math.max(value, 0), max).toFixed(6));
  };
  const clampNullable = (value: number | null, max: number): number | null =>
    value === null ? null : clampValue(value, max);

  const amounts = {
    grams: clampNullable(estimate.grams, MAX_DISH_GRAMS),
    saltG: clampValue(estimate.saltG, MAX_DISH_NUTRIENTS.saltG),
    potassiumMg: clampNullable(estimate.potassiumMg, MAX_DISH_NUTRIENTS.potassiumMg),
    energyKcal: clampNullable(estimate.energyKcal, MAX_DISH_NUTRIENTS.energyKcal),
    proteinG: clampNullable(estimate.proteinG, MAX_DISH_NUTRIENTS.proteinG),
    fatG: clampNullable(estimate.fatG, MAX_DISH_NUTRIENTS.fatG),
    carbG: clampNullable(estimate.carbG, MAX_DISH_NUTRIENTS.carbG),
  };
  const foodName = sanitizeText(estimate.foodName);
  return {
    id: randomUUID(),
    name: sanitizeText(estimate.name) ?? foodName ?? DEFAULT_DISH_NAME,
    portion: sanitizeText(estimate.portion),
    portionScale: 1,
    ...amounts,
    source: estimate.source,
    foodName,
    edited: false,
    clamped,
  };
}

/** Resolves to 1 to `MAX_DISH_COUNT` dishes that satisfy `DishSchema`. */
export async function estimateMeal(
  estimator: MealEstimator,
  jpeg: Buffer,
  { timeoutMs, requestSignal }: { timeoutMs: number; requestSignal: AbortSignal },
): Promise<Dish[]> {
  const deadline = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  // The race also bounds the steps that take no signal, such as food table queries.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError('estimator_timeout', `no estimate within ${timeoutMs} ms`));
      deadline.abort();
    }, timeoutMs);
  });
  const estimates = await Promise.race([
    estimator.estimateDishes(jpeg, AbortSignal.any([deadline.signal, requestSignal])),
    timeout,
  ]).finally(() => clearTimeout(timer));

  if (estimates.length === 0) throw new ApiError('no_food_found', 'the photo shows no food');
  return estimates.slice(0, MAX_DISH_COUNT).map(buildDish);
}
